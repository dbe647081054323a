import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner';
import { describeSyncStatus, isFinalFailure } from '../../data/sync/syncStatus';
import {
  useGetSyncStatusQuery,
  useRequestSyncMutation,
} from '../../store/syncApi';
import SyncConflictsBanner from './SyncConflictsBanner';
import SyncPausedBanner from './SyncPausedBanner';

/** Renders nothing unless sync needs the user's attention. */
export default function SyncBanner() {
  const navigation = useNavigation();
  const { data: status } = useGetSyncStatusQuery();
  const [requestSync] = useRequestSyncMutation();

  if (status?.phase === 'error') {
    const isRetryable = status.failure && !isFinalFailure(status.failure);
    return (
      <Banner
        tone="danger"
        icon="cloud-off"
        {...describeSyncStatus(status)}
        action={
          isRetryable
            ? {
                label: status.isRequested ? 'Trying…' : 'Retry',
                onPress: requestSync,
              }
            : { label: 'View', onPress: () => navigation.navigate('Sync') }
        }
      />
    );
  }
  return (
    <>
      <SyncPausedBanner />
      <SyncConflictsBanner />
    </>
  );
}
