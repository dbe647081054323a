import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../components/showToast';
import { useServices } from '../../context/useServices';
import { formatDuration } from '../../data/format/text';
import { getPaidMinutes } from '../../data/pay/getPaidMinutes';
import { findRunningBreak } from '../../data/timer/timerDurations';
import { isEndUncertain } from '../../data/timer/timerEntries';
import { useRequestUndeterminedPermissionMutation } from '../../store/coreApi';
import {
  useClockInMutation,
  useClockOutMutation,
  useGetActiveTimerQuery,
  useResumeTimerMutation,
  useUndoSwitchMutation,
} from '../../store/timerApi';
import { useRequireUnlock } from '../purchase/useRequireUnlock';
import { useAction } from '../shared/useAction';
import type { ActiveTimer } from '../../models/activeTimer';
import type { TimeEntry } from '../../models/records/timeEntry';

const DOUBLE_TAP_MS = 600;

type TimerActions = {
  handleClockIn: (projectId: string) => void;
  handleClockOut: () => void;
};

function describeClockOut(timer: ActiveTimer, entry: TimeEntry | null): string {
  if (!entry) {
    return 'Under a minute, so nothing was saved';
  }
  const text = findRunningBreak(timer) ? 'Clocked out on break' : 'Clocked out';
  return `${text}. Saved ${formatDuration(getPaidMinutes(entry))}`;
}

function describeSwitch(previousEntry: TimeEntry | null): string {
  return previousEntry
    ? `Switched projects. Saved ${formatDuration(getPaidMinutes(previousEntry))}`
    : 'Switched projects';
}

export function useTimerActions(): TimerActions {
  const navigation = useNavigation();
  const { clock, haptics } = useServices();
  const requireUnlock = useRequireUnlock();
  const { run } = useAction();
  const { data: runningTimer } = useGetActiveTimerQuery();
  const [clockIn] = useClockInMutation();
  // The key shares the last result among all timer controls.
  const [clockOut, { data: lastStopped }] = useClockOutMutation({
    fixedCacheKey: 'clockOut',
  });
  const [requestPermission] = useRequestUndeterminedPermissionMutation();
  const [resumeTimer] = useResumeTimerMutation();
  const [undoSwitch] = useUndoSwitchMutation();

  const offerUndo = (message: string, undo: () => Promise<unknown>) =>
    showToast(message, {
      label: 'Undo',
      onPress: () => run(undo, { errorTitle: 'Couldn’t undo that' }),
    });

  const openEntry = ({ id, projectId }: TimeEntry) =>
    navigation.navigate('EntryEdit', { projectId, entryId: id });

  const startTimer = (projectId: string) =>
    run(() => clockIn({ projectId }).unwrap(), {
      errorTitle: 'Couldn’t clock in',
      onSuccess: ({ timer, previous }) => {
        haptics.play('impact');
        // Shift alerts and Android's live status are notifications.
        requestPermission('notifications');
        if (previous?.entry && isEndUncertain(previous.entry)) {
          openEntry(previous.entry);
        } else if (previous) {
          offerUndo(describeSwitch(previous.entry), () =>
            undoSwitch({
              timerId: timer.id,
              previous: previous.timer,
            }).unwrap(),
          );
        } else {
          showToast('Clocked in');
        }
      },
    });

  const stopTimer = () =>
    run(() => clockOut().unwrap(), {
      errorTitle: 'Couldn’t clock out',
      onSuccess: stopped => {
        haptics.play(stopped?.entry?.needsReview ? 'warning' : 'success');
        if (stopped?.entry && isEndUncertain(stopped.entry)) {
          openEntry(stopped.entry);
        } else if (stopped) {
          offerUndo(describeClockOut(stopped.timer, stopped.entry), () =>
            resumeTimer(stopped.timer).unwrap(),
          );
        }
      },
    });

  // Starting or stopping the timer renders another timer control at the tapped position.
  const ignoreDoubleTap = (action: () => void) => {
    const lastTapMs =
      runningTimer?.start ?? lastStopped?.stoppedAtMs ?? -Infinity;
    const isDoubleTap = Math.abs(clock.getTimeMs() - lastTapMs) < DOUBLE_TAP_MS;
    if (!isDoubleTap) {
      action();
    }
  };

  return {
    handleClockIn: projectId =>
      ignoreDoubleTap(() => requireUnlock(() => startTimer(projectId))),
    handleClockOut: () => ignoreDoubleTap(stopTimer),
  };
}
