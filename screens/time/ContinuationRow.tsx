import SwitchRow from '../../components/SwitchRow';
import { useFormatter } from '../../context/useFormatter';
import { useFindContinuableEntryQuery } from '../../store/entriesApi';
import { addDays } from '../../utils/calendarDate';
import { toWallClock } from '../../utils/wallClock';
import type { TimeEntry } from '../../models/records/timeEntry';

type Props = {
  entry: TimeEntry;
  onChange: (isContinuation: boolean) => void;
};

/** Shown while it is on, or when the previous date's work ended shortly before `entry`. */
export default function ContinuationRow({ entry, onChange }: Props) {
  const { formatDate } = useFormatter();
  const { id, projectId, shift } = entry;
  const { date } = toWallClock(shift.startMs, shift.startOffsetMinutes);
  const { data: previous } = useFindContinuableEntryQuery({
    id,
    projectId,
    date,
    startMs: shift.startMs,
  });
  const isContinuation = shift.workDate < date;

  if (!previous && !isContinuation) {
    return null;
  }
  const previousDate = formatDate(addDays(date, -1), 'weekdayMonthDay');
  return (
    <SwitchRow
      label="Continues yesterday’s shift"
      description={`Count these hours toward ${previousDate}`}
      value={isContinuation}
      onChange={onChange}
    />
  );
}
