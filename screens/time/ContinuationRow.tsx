import SwitchRow from '../../components/SwitchRow';
import { useFormatter } from '../../context/useFormatter';
import { useContinuation } from './useContinuation';
import type { TimeEntry } from '../../models/records/timeEntry';

type Props = {
  entry: TimeEntry;
  onChange: (isContinuation: boolean) => void;
};

/** Shown while it is on, or when the previous date's work ended shortly before `entry`. */
export default function ContinuationRow({ entry, onChange }: Props) {
  const { formatDate } = useFormatter();
  const { previousDate, isContinuation, previousEntry } =
    useContinuation(entry);

  if (!previousEntry && !isContinuation) {
    return null;
  }
  return (
    <SwitchRow
      label="Continues yesterday’s shift"
      description={`Count these hours toward ${formatDate(previousDate, 'weekdayMonthDay')}`}
      value={isContinuation}
      onChange={onChange}
    />
  );
}
