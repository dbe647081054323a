import Text from '../../components/Text';
import {
  findRunningBreak,
  getLastRecordedMs,
  getTimerWorkedMs,
} from '../../data/timer/timerDurations';
import { formatElapsed } from '../../data/timer/timerStatus';
import ElapsedText from './ElapsedText';
import type { ActiveTimer } from '../../models/activeTimer';

type Props = {
  timer: ActiveTimer;
  variant: 'timer' | 'amount';
  align?: 'center';
};

/** The time worked, less breaks. It is constant during a break. */
export default function WorkedTimeText({ timer, ...textProps }: Props) {
  const recordedMs = getLastRecordedMs(timer);
  const workedMs = getTimerWorkedMs(timer, recordedMs);

  return findRunningBreak(timer) ? (
    <Text role="timer" isTabular isFitted {...textProps}>
      {formatElapsed(workedMs)}
    </Text>
  ) : (
    <ElapsedText originMs={recordedMs - workedMs} {...textProps} />
  );
}
