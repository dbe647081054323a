import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useFormatter } from '../../context/useFormatter';
import { useServices } from '../../context/useServices';
import { formatClockInterval } from '../../data/time/shiftTexts';
import { toShiftTimes } from '../../data/time/shiftTimes';
import BilledBanner from '../shared/BilledBanner';
import EntryActionsCard from './EntryActionsCard';
import EntryPayCard from './EntryPayCard';
import type { Amount } from '../../models/money';
import type { PayLine } from '../../models/payLine';
import type { TimeEntry } from '../../models/records/timeEntry';

type Props = {
  entry: TimeEntry;
  lines: PayLine[];
  invoice: { id: string; number: number };
  unbilledAdjustment: Amount;
};

export default function BilledEntryView({
  entry,
  lines,
  invoice,
  unbilledAdjustment,
}: Props) {
  const formatter = useFormatter();
  const { clock } = useServices();
  const times = toShiftTimes(entry.shift, clock.getUtcOffset);
  const { workDate } = entry.shift;

  return (
    <Screen variant="modal" title="Billed entry" cancelLabel="Close">
      <BilledBanner invoice={invoice} />
      {unbilledAdjustment > 0 && (
        <Banner
          tone="success"
          icon="plus-circle"
          title={`${formatter.formatAmount(unbilledAdjustment)} more is due`}
          message="Other work raised this day’s pay after it was billed. The difference goes on your next invoice."
        />
      )}
      <EntryPayCard entry={entry} lines={lines} />
      <Card>
        <Row title="Date" detail={formatter.formatDate(times.date, 'full')} />
        {workDate !== times.date && (
          <Row
            title="Counts toward"
            detail={formatter.formatDate(workDate, 'full')}
          />
        )}
        <Row title="Time" detail={formatClockInterval(formatter, times)} />
        {times.breaks.map(interval => (
          <Row
            key={interval.startMinuteOfDay}
            title="Break"
            detail={formatClockInterval(formatter, interval)}
          />
        ))}
        {entry.hasPerDiem && <Row title="Per diem" detail="Yes" />}
        {!!entry.notes && <Row title="Notes" subtitle={entry.notes} />}
      </Card>
      <EntryActionsCard entry={entry} />
    </Screen>
  );
}
