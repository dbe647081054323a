import { useState } from 'react';
import Card from '../../components/Card';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import { formatDuration } from '../../data/format/text';
import { priceSampleDay } from '../../data/pay/priceSampleDay';
import PayBreakdown from '../pay/PayBreakdown';
import type { PayTerms } from '../../models/records/payTerms';

const ORDINARY_DAY_MINUTES = 480;
const LONG_DAY_MINUTES = 840;
const DAY_LENGTHS = [ORDINARY_DAY_MINUTES, 600, 720, LONG_DAY_MINUTES].map(
  minutes => ({ value: minutes, label: formatDuration(minutes) }),
);

type Props = {
  /** `null` while a field cannot be read. */
  terms: PayTerms | null;
};

export default function SampleDay({ terms }: Props) {
  const [chosenMinutes, setChosenMinutes] = useState<number | null>(null);
  if (!terms) {
    return (
      <Card isPadded>
        <Text variant="secondary" color="muted">
          Fill in your rate and terms to see what a day pays.
        </Text>
      </Card>
    );
  }

  const hasOvertime = terms.overtimeAfterMinutes !== null;
  const paidMinutes =
    chosenMinutes ?? (hasOvertime ? LONG_DAY_MINUTES : ORDINARY_DAY_MINUTES);
  return (
    <PayBreakdown
      lines={priceSampleDay(terms, paidMinutes)}
      caption={
        terms.mealPenalty
          ? `A sample day with one meal, after ${formatDuration(terms.mealPenalty.afterMinutes)}`
          : 'A sample day'
      }
    >
      <SegmentedControl
        accessibilityLabel="Sample day length"
        options={DAY_LENGTHS}
        value={paidMinutes}
        onChange={setChosenMinutes}
      />
    </PayBreakdown>
  );
}
