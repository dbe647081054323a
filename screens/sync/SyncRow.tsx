import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../data/format/text';
import { useGetSyncStatusQuery } from '../../store/syncApi';
import SettingsLinkRow from '../settings/SettingsLinkRow';
import type { SyncStatus } from '../../data/sync/syncStatus';

function getDetail({ phase, deviceCount }: SyncStatus): string {
  return {
    off: 'Off',
    paused: 'Paused',
    syncing: 'Syncing',
    synced: formatCount(deviceCount, 'device'),
    error: 'Not synced',
  }[phase];
}

export default function SyncRow() {
  const navigation = useNavigation();
  const { data: status } = useGetSyncStatusQuery();

  return (
    <SettingsLinkRow
      icon="refresh-cw"
      color="blue"
      title="Sync"
      detail={status && getDetail(status)}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
