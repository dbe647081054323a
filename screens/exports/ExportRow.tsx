import { useNavigation } from '@react-navigation/native';

import SettingsLinkRow from '../settings/SettingsLinkRow';

export default function ExportRow() {
  const navigation = useNavigation();

  return (
    <SettingsLinkRow
      icon="share"
      color="green"
      title="Export"
      onPress={() => navigation.navigate('Export')}
    />
  );
}
