import Card from '../../components/Card';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import BackgroundLocationRow from '../geofence/BackgroundLocationRow';
import PermissionCard from './PermissionCard';

export default function PermissionsScreen() {
  return (
    <Screen variant="pushed" title="Permissions">
      <Section footnote="Without these you can still type in your hours, expenses and trips.">
        <PermissionCard />
        <Card>
          <BackgroundLocationRow />
        </Card>
      </Section>
    </Screen>
  );
}
