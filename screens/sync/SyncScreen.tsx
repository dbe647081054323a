import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import {
  useGetSyncStatusQuery,
  useRefreshSyncMutation,
} from '../../store/syncApi';
import QueryView from '../shared/QueryView';
import SyncDevicesSection from './SyncDevicesSection';
import SyncManagementSection from './SyncManagementSection';
import SyncProblemsSection from './SyncProblemsSection';
import SyncReviewSection from './SyncReviewSection';
import SyncStatusCard from './SyncStatusCard';

export default function SyncScreen() {
  const navigation = useNavigation();
  const statusQuery = useGetSyncStatusQuery();
  const [refreshSync] = useRefreshSyncMutation();

  useFocusEffect(
    useCallback(() => {
      refreshSync();
    }, [refreshSync]),
  );

  return (
    <Screen variant="pushed" title="Sync">
      <QueryView query={statusQuery}>
        {status =>
          status.phase === 'off' ? (
            <>
              <SyncReviewSection isHiddenWhenEmpty />
              <EmptyState
                icon="refresh-cw"
                title="Phone and tablet, in step"
                message="Sync goes through a server that you run, with no account. Until you turn it on, nothing leaves this device."
                action={{
                  label: 'Turn on sync',
                  onPress: () => navigation.navigate('SyncSetup'),
                }}
                secondaryAction={{
                  label: 'I have a pairing code',
                  onPress: () => navigation.navigate('SyncPairing'),
                }}
              />
            </>
          ) : (
            <>
              <SyncStatusCard status={status} />
              <SyncProblemsSection />
              <SyncDevicesSection status={status} />
              <SyncReviewSection />
              <SyncManagementSection status={status} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
