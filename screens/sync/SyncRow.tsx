import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../data/format/text';
import {
  useCountReplacedEditsQuery,
  useGetSyncStatusQuery,
} from '../../store/syncApi';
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
  const { data: editCount = 0 } = useCountReplacedEditsQuery();

  return (
    <SettingsLinkRow
      icon="refresh-cw"
      color="blue"
      title="Sync"
      subtitle={
        editCount > 0 ? formatCount(editCount, 'replaced edit') : undefined
      }
      detail={status && getDetail(status)}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
