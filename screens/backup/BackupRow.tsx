import { useNavigation } from '@react-navigation/native';

import SettingsLinkRow from '../settings/SettingsLinkRow';
import { useLastBackup } from './useLastBackup';

export default function BackupRow() {
  const navigation = useNavigation();
  const lastBackup = useLastBackup();

  return (
    <SettingsLinkRow
      icon="archive"
      color="gray"
      title="Backup and restore"
      detail={lastBackup === null ? 'None yet' : lastBackup?.ageText}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
