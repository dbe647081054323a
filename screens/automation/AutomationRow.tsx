import { useNavigation } from '@react-navigation/native';
import SettingsLinkRow from '../settings/SettingsLinkRow';

export default function AutomationRow() {
  const navigation = useNavigation();

  return (
    <SettingsLinkRow
      icon="grid"
      color="blue"
      title="Automation"
      subtitle="Widgets, shortcuts, clock-in on arrival"
      onPress={() => navigation.navigate('Automation')}
    />
  );
}
