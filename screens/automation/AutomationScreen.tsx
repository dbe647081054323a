import Card from '../../components/Card';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useServices } from '../../context/useServices';
import GeofenceSection from '../geofence/GeofenceSection';
import PermissionRow from '../settings/PermissionRow';
import { GUIDES } from './guides';

export default function AutomationScreen() {
  const { widgets, shortcutsTitle, shortcuts } = GUIDES[useServices().platform];

  return (
    <Screen variant="pushed" title="Automation">
      <GeofenceSection />
      <Section title="At a glance">
        <Card>
          <PermissionRow
            permission="notifications"
            glyph={{ icon: 'bell', color: 'orange' }}
            title="Shift alerts"
            subtitle="Overtime, double time, meals and a timer left running."
          />
          {widgets.map(guide => (
            <Row key={guide.title} {...guide} />
          ))}
        </Card>
      </Section>
      <Section title={shortcutsTitle}>
        <Card>
          {shortcuts.map(guide => (
            <Row key={guide.title} {...guide} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
