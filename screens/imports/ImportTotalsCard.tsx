import AmountRow from '../../components/AmountRow';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import { useFormatter } from '../../context/useFormatter';
import { formatDuration } from '../../data/format/text';
import { splitByBilling } from '../../data/imports/importPlan';
import { useTransferTexts } from '../transfer/useTransferTexts';

import type { ImportSummary } from '../../data/imports/importPlan';
import type { ImportBilling } from '../../data/imports/types';

type Props = { summary: ImportSummary; billing: ImportBilling };

export default function ImportTotalsCard({ summary, billing }: Props) {
  const { formatAmount } = useFormatter();
  const { formatCount } = useTransferTexts();
  const { totals, nonBillable } = summary;
  const { billed, unbilled } = splitByBilling(summary, billing);
  const parts = [
    { label: billing.isPaid ? 'Billed and paid' : 'Already billed', ...billed },
    { label: 'Ready to invoice', ...unbilled },
    { label: 'Not billable', ...nonBillable },
  ].filter(({ entryCount }) => entryCount > 0);

  return (
    <Card isPadded>
      {parts.map(({ label, entryCount, amount }) => (
        <AmountRow
          key={label}
          label={label}
          detail={formatCount(entryCount, 'entry', 'entries')}
          value={formatAmount(amount)}
        />
      ))}
      <Divider />
      <AmountRow
        label="To add"
        detail={formatDuration(totals.workedMinutes)}
        value={formatAmount(totals.amount)}
        isTotal
      />
    </Card>
  );
}
