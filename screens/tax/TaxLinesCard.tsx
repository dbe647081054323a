import AmountRow from '../../components/AmountRow';
import Card from '../../components/Card';
import { useFormatter } from '../../context/useFormatter';
import type { TaxLine } from '../../data/tax/taxTexts';

type Props = { lines: TaxLine[] };

export default function TaxLinesCard({ lines }: Props) {
  const { formatAmount } = useFormatter();

  return (
    <Card isPadded>
      {lines.map(({ amount, ...line }) => (
        <AmountRow key={line.label} {...line} value={formatAmount(amount)} />
      ))}
    </Card>
  );
}
