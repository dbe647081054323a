import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import BackupRow from '../backup/BackupRow';
import ExportRow from '../exports/ExportRow';
import ImportRow from '../imports/ImportRow';
import BusinessProfileCard from '../invoices/settings/BusinessProfileCard';
import InvoiceSettingsSection from '../invoices/settings/InvoiceSettingsSection';
import UnlockRow from '../purchase/UnlockRow';
import SyncBanner from '../sync/SyncBanner';
import SyncRow from '../sync/SyncRow';
import AutomationRow from '../automation/AutomationRow';
import PaySettingsSection from './PaySettingsSection';
import SettingsLinkRow from './SettingsLinkRow';

export default function SettingsScreen() {
  const navigation = useNavigation();

  return (
    <Screen variant="tab" title="Settings">
      <BusinessProfileCard />
      <SyncBanner />
      <InvoiceSettingsSection />
      <PaySettingsSection />
      <Section title="Projects">
        <Card>
          <SettingsLinkRow
            icon="users"
            color="blue"
            title="Clients"
            onPress={() => navigation.navigate('Clients')}
          />
          <SettingsLinkRow
            icon="folder"
            color="orange"
            title="Groups"
            onPress={() => navigation.navigate('Groups')}
          />
        </Card>
      </Section>
      <Section title="Your data">
        <Card>
          <SyncRow />
          <BackupRow />
          <ExportRow />
          <ImportRow />
        </Card>
      </Section>
      <Section title="This device">
        <Card>
          <AutomationRow />
          <SettingsLinkRow
            icon="bell"
            color="pink"
            title="Permissions"
            onPress={() => navigation.navigate('Permissions')}
          />
          <SettingsLinkRow
            icon="shield"
            color="green"
            title="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <UnlockRow />
        </Card>
      </Section>
    </Screen>
  );
}
