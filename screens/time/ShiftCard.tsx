import Card from '../../components/Card';
import DateRow from '../../components/DateRow';
import TimeRow from '../../components/TimeRow';
import { useFormatter } from '../../context/useFormatter';
import { useServices } from '../../context/useServices';
import { ERROR_TEXTS } from '../../data/errors/errorTexts';
import { explainSkippedTime } from '../../data/time/shiftTexts';
import { toShiftTimes } from '../../data/time/shiftTimes';
import { toWallClock } from '../../utils/wallClock';
import ContinuationRow from './ContinuationRow';
import type { EntryValues } from '../../data/time/entryForm';
import type { ShiftProblem } from '../../data/time/findShiftProblem';
import type { TimeEntry } from '../../models/records/timeEntry';

type Props = {
  /** The entry that `values` produce. */
  entry: TimeEntry;
  values: EntryValues;
  problem: ShiftProblem | null;
  onChange: (fields: Partial<EntryValues>) => void;
};

export default function ShiftCard({ entry, values, problem, onChange }: Props) {
  const formatter = useFormatter();
  const { clock } = useServices();
  const { shift } = entry;
  const stored = toShiftTimes(shift, clock.getUtcOffset);
  const endDate = toWallClock(shift.endMs, shift.endOffsetMinutes).date;
  const nextDay =
    endDate > values.date
      ? `Next day, ${formatter.formatDate(endDate, 'weekdayMonthDay')}`
      : undefined;

  return (
    <Card>
      <DateRow
        label="Date"
        value={values.date}
        onChange={date => onChange({ date, isContinuation: false })}
      />
      <TimeRow
        label="Start"
        description={explainSkippedTime(
          formatter,
          values.startMinuteOfDay,
          stored.startMinuteOfDay,
        )}
        value={values.startMinuteOfDay}
        onChange={startMinuteOfDay => onChange({ startMinuteOfDay })}
      />
      <TimeRow
        label="End"
        description={
          explainSkippedTime(
            formatter,
            values.endMinuteOfDay,
            stored.endMinuteOfDay,
          ) ?? nextDay
        }
        value={values.endMinuteOfDay}
        error={
          problem?.breakIndex === null ? ERROR_TEXTS[problem.code] : undefined
        }
        onChange={endMinuteOfDay => onChange({ endMinuteOfDay })}
      />
      <ContinuationRow
        entry={entry}
        onChange={isContinuation => onChange({ isContinuation })}
      />
    </Card>
  );
}
