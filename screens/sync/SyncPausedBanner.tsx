import Banner from '../../components/Banner';
import { describeSyncStatus } from '../../data/sync/syncStatus';
import { useGetSyncStatusQuery } from '../../store/syncApi';

/** Renders nothing unless Reset Sync has paused the app. */
export default function SyncPausedBanner() {
  const { data: status } = useGetSyncStatusQuery();

  return status?.phase === 'paused' ? (
    <Banner tone="warning" icon="pause" {...describeSyncStatus(status)} />
  ) : null;
}
