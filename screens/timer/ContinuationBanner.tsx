import Banner from '../../components/Banner';
import { useFormatter } from '../../context/useFormatter';
import { useContinuePreviousShiftMutation } from '../../store/timerApi';
import { toWallClock } from '../../utils/wallClock';
import { useAction } from '../shared/useAction';
import { useContinuation } from '../time/useContinuation';
import type { TimeEntry } from '../../models/records/timeEntry';

type Props = { runningEntry: TimeEntry };

/** Offers to count the timer toward the previous date, or says that it does. */
export default function ContinuationBanner({ runningEntry }: Props) {
  const { formatDate, formatTime } = useFormatter();
  const { run } = useAction();
  const [continuePreviousShift] = useContinuePreviousShiftMutation();
  const { previousDate, isContinuation, previousEntry } =
    useContinuation(runningEntry);

  if (isContinuation) {
    const workDate = formatDate(previousDate, 'weekdayMonthDay');
    return (
      <Banner
        tone="info"
        icon="moon"
        title={`Continues the shift of ${workDate}`}
      />
    );
  }
  if (!previousEntry) {
    return null;
  }
  const { endMs, endOffsetMinutes } = previousEntry.shift;
  const end = toWallClock(endMs, endOffsetMinutes);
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
