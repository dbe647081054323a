import Card from '../../components/Card';
import DateRow from '../../components/DateRow';
import Pager from '../../components/Pager';
import SegmentedControl from '../../components/SegmentedControl';
import Stack from '../../components/Stack';
import { useFormatter } from '../../context/useFormatter';
import { useSettings } from '../../context/useSettings';
import { useToday } from '../../context/useToday';
import { describePeriod } from '../../data/finances/chartLabels';
import { createPeriod, shiftPeriod } from '../../data/finances/periods';
import type { Option } from '../../components/types';
import type { Period, PeriodKind } from '../../models/finances';

const KIND_OPTIONS: Option<PeriodKind>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
  { value: 'custom', label: 'Custom' },
];

type Props = { period: Period; onChange: (period: Period) => void };

export default function PeriodPicker({ period, onChange }: Props) {
  const formatter = useFormatter();
  const today = useToday();
  const { weekStartDay } = useSettings();
  const { kind, from, to } = period;

  return (
    <Stack gap="xs">
      <SegmentedControl
        accessibilityLabel="Period"
        options={KIND_OPTIONS}
        value={kind}
        onChange={value => onChange(createPeriod(value, today, weekStartDay))}
      />
      <Pager
        title={describePeriod(formatter, period, today)}
        unitName="period"
        onChange={direction => onChange(shiftPeriod(period, direction))}
      />
      {kind === 'custom' && (
        <Card>
          <DateRow
            label="From"
            value={from}
            onChange={date =>
              onChange({ kind, from: date, to: date > to ? date : to })
            }
          />
          <DateRow
            label="To"
            value={to}
            onChange={date =>
              onChange({ kind, from: date < from ? date : from, to: date })
            }
          />
        </Card>
      )}
    </Stack>
  );
}
