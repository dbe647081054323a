import HeroCard from '../../components/HeroCard';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { toWallClock } from '../../utils/wallClock';
import WorkedTimeText from '../timer/WorkedTimeText';
import type { ActiveTimer } from '../../models/activeTimer';

type Props = { timer: ActiveTimer; projectName: string | null };

export default function TimerSummary({ timer, projectName }: Props) {
  const { formatDate, formatTime } = useFormatter();
  const start = toWallClock(timer.start, timer.startOffsetMinutes);

  return (
    <HeroCard>
      <Stack gap="xs" align="center">
        <Text variant="cardTitle" align="center">
          {projectName ?? 'On the clock'}
        </Text>
        <WorkedTimeText timer={timer} variant="timer" align="center" />
        <Text align="center">
          Since {formatDate(start.date, 'weekday')}{' '}
          {formatTime(start.minuteOfDay)}
        </Text>
      </Stack>
    </HeroCard>
  );
}
