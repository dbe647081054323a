import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../components/showToast';
import { useServices } from '../../context/useServices';
import { formatDuration } from '../../data/format/text';
import { getPaidMinutes } from '../../data/pay/getPaidMinutes';
import { findRunningBreak } from '../../data/timer/timerDurations';
import {
  useClockInMutation,
  useClockOutMutation,
  useResumeTimerMutation,
} from '../../store/timerApi';
import { useRequireUnlock } from '../purchase/useRequireUnlock';
import { useAction } from '../shared/useAction';
import type { ActiveTimer } from '../../models/activeTimer';
import type { TimeEntry } from '../../models/records/timeEntry';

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

function describeClockIn(previousEntry?: TimeEntry | null): string {
  return previousEntry
    ? `Switched projects. Saved ${formatDuration(getPaidMinutes(previousEntry))}`
    : 'Clocked in';
}

export function useTimerActions(): TimerActions {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const requireUnlock = useRequireUnlock();
  const { run } = useAction();
  const [clockIn] = useClockInMutation();
  const [clockOut] = useClockOutMutation();
  const [resumeTimer] = useResumeTimerMutation();

  const askForEnd = ({ id, projectId }: TimeEntry) =>
    navigation.navigate('EntryEdit', { projectId, entryId: id });

  const startTimer = (projectId: string) =>
    run(() => clockIn({ projectId }).unwrap(), {
      errorTitle: 'Couldn’t clock in',
      onSuccess: ({ previous }) => {
        haptics.play('impact');
        if (previous?.entry?.needsReview) {
          askForEnd(previous.entry);
        } else {
          showToast(describeClockIn(previous?.entry));
        }
      },
    });

  const undoClockOut = (timer: ActiveTimer) =>
    run(() => resumeTimer(timer).unwrap(), {
      errorTitle: 'Couldn’t undo that',
    });

  const handleClockOut = () =>
    run(() => clockOut().unwrap(), {
      errorTitle: 'Couldn’t clock out',
      onSuccess: stopped => {
        haptics.play(stopped?.entry?.needsReview ? 'warning' : 'success');
        if (stopped?.entry?.needsReview) {
          askForEnd(stopped.entry);
        } else if (stopped) {
          showToast(describeClockOut(stopped.timer, stopped.entry), {
            label: 'Undo',
            onPress: () => undoClockOut(stopped.timer),
          });
        }
      },
    });

  return {
    handleClockIn: projectId => requireUnlock(() => startTimer(projectId)),
    handleClockOut,
  };
}
