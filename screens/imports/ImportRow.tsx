import { useNavigation } from '@react-navigation/native';

import SettingsLinkRow from '../settings/SettingsLinkRow';

export default function ImportRow() {
  const navigation = useNavigation();

  return (
    <SettingsLinkRow
      icon="download"
      color="purple"
      title="Import from another app"
      onPress={() => navigation.navigate('Import')}
    />
  );
}
