import { useState } from 'react';

import Card from '../../components/Card';
import DateRow from '../../components/DateRow';
import { SOURCE_LABELS } from '../../data/imports/columns';
import ChoiceStep from '../transfer/ChoiceStep';
import { useTransferTexts } from '../transfer/useTransferTexts';

import type { ImportSummary } from '../../data/imports/importPlan';
import type { CalendarDate, DateRange } from '../../models/time';

type Extent = 'all' | 'part' | 'none';

function getExtent(
  billedThrough: CalendarDate | null,
  range: DateRange,
): Extent {
  if (billedThrough === null) {
    return 'none';
  }
  return billedThrough >= range.to ? 'all' : 'part';
}

type Props = {
  summary: ImportSummary;
  range: DateRange;
  billedThrough: CalendarDate | null;
  onContinue: (billedThrough: CalendarDate | null) => void;
};

export default function BilledStep({
  summary,
  range,
  billedThrough,
  onContinue,
}: Props) {
  const { formatCount, formatRange } = useTransferTexts();
  const [extent, setExtent] = useState(getExtent(billedThrough, range));
  const [date, setDate] = useState(billedThrough ?? range.to);
  const entries = formatCount(summary.totals.entryCount, 'entry', 'entries');
  const hasInvoicedRows = summary.billableDays.some(day => day.isInvoiced);

  return (
    <ChoiceStep<Extent>
      title="Have you billed this work?"
      message={`${SOURCE_LABELS[summary.source]}: ${entries}, ${formatRange(range)}.`}
      options={[
        {
          value: 'all',
          label: 'Yes, all of it',
          description: 'It’s history, and won’t appear on new invoices.',
        },
        {
          value: 'part',
          label: 'Up to a date',
          description: 'Later work is ready to invoice.',
        },
        {
          value: 'none',
          label: hasInvoicedRows ? 'Only what’s marked invoiced' : 'Not yet',
          description: hasInvoicedRows
            ? 'The rest of the file is ready to invoice.'
            : 'All of it is ready to invoice.',
        },
      ]}
      value={extent}
      onChange={setExtent}
      onContinue={() =>
        onContinue({ all: range.to, part: date, none: null }[extent])
      }
    >
      {extent === 'part' && (
        <Card>
          <DateRow label="Last date billed" value={date} onChange={setDate} />
        </Card>
      )}
    </ChoiceStep>
  );
}
