import Text from '../../components/Text';
import { useServices } from '../../context/useServices';
import { DAY_TYPE_LABELS } from '../../data/pay/labels';
import {
  explainClockChange,
  explainPaidTime,
  explainPricing,
  explainTimeZone,
} from '../../data/time/shiftTexts';
import PayBreakdown from '../pay/PayBreakdown';
import type { EntryPreview } from '../../models/entryPreview';
import type { PayLine } from '../../models/payLine';
import type { TimeEntry } from '../../models/records/timeEntry';

type Props = {
  entry: TimeEntry;
  lines: PayLine[];
  dayType?: EntryPreview['dayType'];
};

/** An entry's pay, with the reason for anything that its clock times do not explain. */
export default function EntryPayCard({ entry, lines, dayType = null }: Props) {
  const { clock } = useServices();
  const explanations = [
    dayType &&
      `${DAY_TYPE_LABELS[dayType.name]}: ${dayType.percent}% of your rate.`,
    explainPricing(entry),
    explainClockChange(entry.shift),
    explainTimeZone(entry.shift, clock.getUtcOffset),
  ].filter(text => text !== null);

  return (
    <PayBreakdown lines={lines} caption={explainPaidTime(entry) ?? undefined}>
      {explanations.map(text => (
        <Text key={text} variant="secondary" color="muted">
          {text}
        </Text>
      ))}
    </PayBreakdown>
  );
}
