import { useState } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DateRow from '../../components/DateRow';
import OptionRow from '../../components/OptionRow';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import { summarizeTerms } from '../../data/pay/labels';
import { listReplacedDates } from '../../data/pay/termsHistory';
import type { PayTerms } from '../../models/records/payTerms';
import type { CalendarDate } from '../../models/time';

type Props = {
  history: PayTerms[];
  terms: PayTerms;
  /** `null` applies the terms to all work. */
  onConfirm: (effectiveFrom: CalendarDate | null) => void;
  onClose: () => void;
};

export default function EffectiveDateSheet({
  history,
  terms,
  onConfirm,
  onClose,
}: Props) {
  const formatter = useFormatter();
  const today = useToday();
  const latestDate = history.at(-1)?.effectiveFrom ?? today;
  const [date, setDate] = useState(latestDate > today ? latestDate : today);
  const [isDated, setIsDated] = useState(true);
  const effectiveFrom = isDated ? date : null;
  const replacedDates = listReplacedDates(history, effectiveFrom).map(it =>
    formatter.formatDate(it, 'full'),
  );

  return (
    <Sheet
      isOpen
      title="From when?"
      subtitle={`New terms: ${summarizeTerms(terms, formatter)}`}
      onClose={onClose}
    >
      <Card>
        <OptionRow
          label="From a date"
          description="Earlier work keeps its terms"
          isSelected={isDated}
          onPress={() => setIsDated(true)}
        />
        <OptionRow
          label="From the start"
          description="Corrects the terms of all work"
          isSelected={!isDated}
          onPress={() => setIsDated(false)}
        />
        {isDated && (
          <DateRow label="First day" value={date} onChange={setDate} />
        )}
      </Card>
      {replacedDates.length > 0 && (
        <Banner
          tone="warning"
          title={`Replaces the terms from ${replacedDates.join(' and ')}`}
        />
      )}
      <Text variant="secondary" color="muted" align="center">
        Work that is on an invoice keeps its amounts.
      </Text>
      <Button label="Apply terms" onPress={() => onConfirm(effectiveFrom)} />
    </Sheet>
  );
}
