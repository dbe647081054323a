import Banner from '../../components/Banner';
import { useClockTick } from '../../context/useClockTick';
import { useFormatter } from '../../context/useFormatter';
import { useServices } from '../../context/useServices';
import { useToday } from '../../context/useToday';
import { formatDuration } from '../../data/format/text';
import { countMinutes } from '../../data/pay/getPaidMinutes';
import { useFindEarliestCallQuery } from '../../store/payApi';
import { MS_PER_MINUTE } from '../../utils/duration';
import { toWallClock } from '../../utils/wallClock';

type Props = { projectId: string };

/** After clock-out, says when the next day can start without a short turnaround. */
export default function EarliestCallBanner({ projectId }: Props) {
  const { clock } = useServices();
  const { formatDate, formatTime } = useFormatter();
  const today = useToday();
  const nowMs = useClockTick(MS_PER_MINUTE);
  const { currentData: call } = useFindEarliestCallQuery(projectId);

  // The rest ends with time, which does not run the query again.
  if (!call || call.timeMs <= nowMs) {
    return null;
  }

  const { date, minuteOfDay } = toWallClock(
    call.timeMs,
    clock.getUtcOffset(call.timeMs),
  );
  const day = date === today ? 'today' : formatDate(date, 'longWeekday');
  const rest = countMinutes({ startMs: call.lastEndMs, endMs: call.timeMs });
  return (
    <Banner
      tone="info"
      icon="moon"
      title={`Earliest start: ${formatTime(minuteOfDay)} ${day}`}
      message={`A new day with less than ${formatDuration(rest)} of rest is a short turnaround.`}
    />
  );
}
