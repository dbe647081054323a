import { useNavigation } from '@react-navigation/native';
import ActionRow from '../../components/ActionRow';
import Card from '../../components/Card';
import Section from '../../components/Section';
import { useServices } from '../../context/useServices';
import { SYNC_ERROR_TEXTS } from '../../data/errors/syncErrorTexts';
import { formatCount } from '../../data/format/text';
import { isFinalFailure } from '../../data/sync/syncStatus';
import {
  useDeleteServerCopyMutation,
  useIsSyncResetBlockedQuery,
  useResetSyncMutation,
  useTurnOffSyncMutation,
} from '../../store/syncApi';
import { useAction } from '../shared/useAction';
import type { SyncStatus } from '../../data/sync/syncStatus';
import type { ConfirmationRequest } from '../../models/services/uiServices';

type Props = { status: SyncStatus };

export default function SyncManagementSection({ status }: Props) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { run, isRunning } = useAction();
  const { data: isResetBlocked } = useIsSyncResetBlockedQuery();
  const [resetSync] = useResetSyncMutation();
  const [turnOffSync] = useTurnOffSyncMutation();
  const [deleteServerCopy] = useDeleteServerCopyMutation();
  const hasServerCopy = !isFinalFailure(status.failure);
  const unsentText =
    status.waitingCount > 0
      ? ` ${formatCount(status.waitingCount, 'change')} won’t reach your other devices.`
      : '';

  const confirmAction = (request: ConfirmationRequest, act: () => unknown) => {
    dialogs.confirm(request).then(isConfirmed => isConfirmed && act());
  };

  const handleBlockedReset = () =>
    confirmAction(
      {
        title: 'End your trip first',
        message: SYNC_ERROR_TEXTS.syncResetDuringTrip,
        confirmLabel: 'Open trip',
      },
      () => navigation.navigate('TripRecording'),
    );

  const handleReset = () =>
    confirmAction(
      {
        title: 'Reset sync?',
        message:
          'Clocking in and reminders pause until you reopen the app. Then every record is compared with your server. Nothing is deleted.',
        confirmLabel: 'Reset',
      },
      () =>
        run(() => resetSync().unwrap(), {
          successMessage: 'Now close and reopen the app',
        }),
    );

  const turnOff = () =>
    run(() => turnOffSync().unwrap(), { successMessage: 'Sync is off' });

  const handleTurnOff = () =>
    confirmAction(
      {
        title: 'Turn off sync on this device?',
        message: `Your records stay here and on the server.${unsentText} To join again, you need a code from a paired device.`,
        confirmLabel: 'Turn off',
        isDestructive: true,
      },
      turnOff,
    );

  const handleDelete = () =>
    confirmAction(
      {
        title: 'Delete the server’s copy?',
        message:
          'Sync stops on all your devices. Each keeps the records that it has now. This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      () =>
        run(() => deleteServerCopy().unwrap(), {
          successMessage: 'The server’s copy is deleted',
          errorTitle: 'Couldn’t delete the server’s copy',
        }),
    );

  return (
    <Section
      title="Manage"
      footnote={
        hasServerCopy
          ? undefined
          : 'If none of your devices syncs any more, turn sync off and then on again.'
      }
    >
      <Card>
        {hasServerCopy && (
          <ActionRow
            label="Reset Sync"
            isDisabled={status.phase === 'paused'}
            onPress={isResetBlocked ? handleBlockedReset : handleReset}
          />
        )}
        <ActionRow
          label="Turn off sync"
          onPress={hasServerCopy ? handleTurnOff : turnOff}
        />
        {hasServerCopy && (
          <ActionRow
            label="Delete the server’s copy"
            isDestructive
            isDisabled={isRunning}
            onPress={handleDelete}
          />
        )}
      </Card>
    </Section>
  );
}
