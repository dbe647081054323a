import { useNavigation } from '@react-navigation/native';
import SettingsLinkRow from '../settings/SettingsLinkRow';

export default function WidgetSettingsRow() {
  const navigation = useNavigation();

  return (
    <SettingsLinkRow
      icon="grid"
      color="blue"
      title="Widgets and automation"
      onPress={() => navigation.navigate('WidgetSettings')}
    />
  );
}
