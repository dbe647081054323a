import Button from '../../components/Button';
import Columns from '../../components/Columns';
import HeroCard from '../../components/HeroCard';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { useServices } from '../../context/useServices';
import { LINE_LABELS } from '../../data/pay/labels';
import { findRunningBreak } from '../../data/timer/timerDurations';
import { formatFirstTier, formatPaySoFar } from '../../data/timer/timerStatus';
import {
  useEndBreakMutation,
  useStartBreakMutation,
} from '../../store/timerApi';
import { toWallClock } from '../../utils/wallClock';
import { useAction } from '../shared/useAction';
import ElapsedText from './ElapsedText';
import MealCountdown from './MealCountdown';
import TimerBar from './TimerBar';
import TimerPayTags from './TimerPayTags';
import TimerStartButton from './TimerStartButton';
import TimerTag from './TimerTag';
import { useTimerActions } from './useTimerActions';
import WorkedTimeText from './WorkedTimeText';
import type { TierChange } from '../../data/pay/getForecast';
import type { TimerStatus } from '../../data/timer/timerStatus';

type Props = { status: TimerStatus };

export default function TimerCard({ status }: Props) {
  const formatter = useFormatter();
  const { clock, haptics } = useServices();
  const { handleClockOut } = useTimerActions();
  const { run } = useAction();
  const [startBreak] = useStartBreakMutation();
  const [endBreak] = useEndBreakMutation();
  const { timer, entry, tierChanges } = status;
  const runningBreak = findRunningBreak(timer);
  const paySoFar = formatPaySoFar(status, formatter);
  const firstTier = formatFirstTier(status, formatter);

  const formatTierChange = ({ tier, timeMs }: TierChange) => {
    const { minuteOfDay } = toWallClock(timeMs, clock.getUtcOffset(timeMs));
    return `${LINE_LABELS[tier]} at ${formatter.formatTime(minuteOfDay)}`;
  };

  const handleToggleBreak = () =>
    run(() => (runningBreak ? endBreak() : startBreak()).unwrap(), {
      onSuccess: () => haptics.play('selection'),
    });

  return (
    <HeroCard>
      <Stack gap="lg">
        <Stack direction="row" justify="space-between" gap="sm" isWrapping>
          <TimerStartButton shift={entry.shift} />
          <TimerTag status={status} />
        </Stack>
        <Stack gap="xs" align="center">
          <WorkedTimeText timer={timer} variant="timer" align="center" />
          {!!paySoFar && (
            <Text variant="cardTitle" align="center">
              {paySoFar}
            </Text>
          )}
          <Stack direction="row" justify="center" gap="xs" isWrapping>
            <TimerPayTags status={status} />
            <MealCountdown status={status} />
          </Stack>
        </Stack>
        {runningBreak ? (
          <Stack direction="row" justify="center" gap="sm">
            <Text>Unpaid break</Text>
            <ElapsedText originMs={runningBreak.startMs} variant="label" />
          </Stack>
        ) : (
          !!firstTier && (
            <Stack gap="sm">
              <TimerBar status={status} />
              <Stack
                direction="row"
                justify="space-between"
                gap="sm"
                isWrapping
              >
                <Text variant="caption">{firstTier}</Text>
                {tierChanges[0] && (
                  <Text variant="caption">
                    {formatTierChange(tierChanges[0])}
                  </Text>
                )}
              </Stack>
            </Stack>
          )
        )}
        <Columns weights={[2, 3]}>
          <Button
            label={runningBreak ? 'Resume' : 'Break'}
            icon={runningBreak ? 'play' : 'coffee'}
            variant="secondary"
            onPress={handleToggleBreak}
          />
          <Button label="Clock Out" icon="stop" onPress={handleClockOut} />
        </Columns>
      </Stack>
    </HeroCard>
  );
}
