import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import InvoiceSettingsSection from '../invoices/settings/InvoiceSettingsSection';
import PaySettingsSection from './PaySettingsSection';
import SettingsLinkRow from './SettingsLinkRow';

export default function SettingsScreen() {
  const navigation = useNavigation();

  return (
    <Screen variant="tab" title="Settings">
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
      <Section title="This device">
        <Card>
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
        </Card>
      </Section>
    </Screen>
  );
}
