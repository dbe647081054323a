import Banner from '../../components/Banner';
import { useFormatter } from '../../context/useFormatter';
import { useFindContinuableEntryQuery } from '../../store/entriesApi';
import { useContinuePreviousShiftMutation } from '../../store/timerApi';
import { toWallClock } from '../../utils/wallClock';
import { useAction } from '../shared/useAction';
import type { TimeEntry } from '../../models/records/timeEntry';

type Props = { runningEntry: TimeEntry };

/** Offers to count the timer toward the previous date, or says that it does. */
export default function ContinuationBanner({ runningEntry }: Props) {
  const { formatDate, formatTime } = useFormatter();
  const { run } = useAction();
  const [continuePreviousShift] = useContinuePreviousShiftMutation();
  const { id, projectId, shift } = runningEntry;
  const { date } = toWallClock(shift.startMs, shift.startOffsetMinutes);
  const { data: previous } = useFindContinuableEntryQuery({
    id,
    projectId,
    date,
    startMs: shift.startMs,
  });

  if (shift.workDate < date) {
    const workDate = formatDate(shift.workDate, 'weekdayMonthDay');
    return (
      <Banner
        tone="info"
        icon="moon"
        title={`Continues the shift of ${workDate}`}
      />
    );
  }
  if (!previous) {
    return null;
  }
  const end = toWallClock(
    previous.shift.endMs,
    previous.shift.endOffsetMinutes,
  );
  return (
    <Banner
      tone="info"
      icon="moon"
      title="Continues yesterday’s shift?"
      message={`It ended at ${formatTime(end.minuteOfDay)}. If so, these hours count toward that day.`}
      action={{
        label: 'Yes',
        onPress: () => run(() => continuePreviousShift().unwrap()),
      }}
    />
  );
}
