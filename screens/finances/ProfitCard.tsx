import AmountRow from '../../components/AmountRow';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import StatTile from '../../components/StatTile';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import { describeRange } from '../../data/finances/chartLabels';
import { formatDuration } from '../../data/format/text';
import { negateAmount } from '../../data/money/arithmetic';
import type { ProfitSummary } from '../../models/finances';
import type { DateRange } from '../../models/time';

type Props = { summary: ProfitSummary; range: DateRange };

export default function ProfitCard({ summary, range }: Props) {
  const formatter = useFormatter();
  const today = useToday();
  const { formatAmount } = formatter;
  const { earnings, expenses, mileage, profit, minutes, hourlyProfit } =
    summary;

  return (
    <Card isPadded>
      <Text variant="secondary" color="muted">
        {describeRange(formatter, range, today)}
      </Text>
      <AmountRow label="Earned" value={formatAmount(earnings)} />
      <AmountRow
        label="Expenses"
        detail="not reimbursed"
        value={formatAmount(negateAmount(expenses))}
      />
      <AmountRow
        label="Mileage"
        detail="not reimbursed"
        value={formatAmount(negateAmount(mileage))}
      />
      <AmountRow label="Profit" value={formatAmount(profit)} isTotal />
      <Columns>
        <StatTile label="Hours" value={formatDuration(minutes)} />
        <StatTile
          label="Effective rate"
          value={
            hourlyProfit === null ? '–' : `${formatAmount(hourlyProfit)} / h`
          }
        />
      </Columns>
    </Card>
  );
}
