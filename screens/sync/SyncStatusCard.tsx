import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import Divider from '../../components/Divider';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { useServices } from '../../context/useServices';
import { formatInstant } from '../../data/sync/formatInstant';
import { isFinalFailure } from '../../data/sync/syncStatus';
import { useRequestSyncMutation } from '../../store/syncApi';
import { useAction } from '../shared/useAction';
import SyncStatusSummary from './SyncStatusSummary';
import type { SyncStatus } from '../../data/sync/syncStatus';

type Props = { status: SyncStatus };

export default function SyncStatusCard({ status }: Props) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { clock } = useServices();
  const { run } = useAction();
  const [requestSync] = useRequestSyncMutation();
  const { phase, failure, lastSyncedAtMs: timeMs, waitingCount } = status;
  const isFullSync = status.progress !== null;
  // After Reset Sync, the queued records are the ones that are being pulled.
  const recordCount = Math.max(
    waitingCount,
    isFullSync ? status.remainingCount : 0,
  );
  const hasButton = phase === 'error' || (phase !== 'paused' && !isFullSync);
  const figures = {
    'Last synced':
      timeMs === null
        ? 'Not yet'
        : formatInstant(formatter, timeMs, clock.getUtcOffset(timeMs)),
    [isFullSync ? 'Records to check' : 'Waiting changes']:
      recordCount === 0 ? 'None' : formatter.formatNumber(recordCount),
  };

  return (
    <Card isPadded>
      <SyncStatusSummary status={status} />
      <Divider />
      <Columns gap="md">
        {Object.entries(figures).map(([label, value]) => (
          <Stack key={label} gap="xxs">
            <Text variant="secondary" color="muted">
              {label}
            </Text>
            <Text variant="label">{value}</Text>
          </Stack>
        ))}
      </Columns>
      {hasButton &&
        (isFinalFailure(failure) ? (
          <Button
            label="Pair again"
            isCompact
            onPress={() => navigation.navigate('SyncPairing')}
          />
        ) : (
          <Button
            label={phase === 'error' ? 'Retry' : 'Sync now'}
            variant={phase === 'error' ? 'primary' : 'secondary'}
            isCompact
            isLoading={status.isRequested}
            onPress={() => run(() => requestSync().unwrap())}
          />
        ))}
    </Card>
  );
}
