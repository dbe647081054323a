import AmountRow from '../../components/AmountRow';
import { useFormatter } from '../../context/useFormatter';
import { listSubtotalTexts } from '../../data/invoices/labels';
import type { TotalsContent } from '../../data/invoices/labels';

type Props = { content: TotalsContent };

/** The subtotal, discount, sales tax and total, for a padded card. */
export default function TotalRows({ content }: Props) {
  const formatter = useFormatter();

  return (
    <>
      {listSubtotalTexts(formatter, content).map(text => (
        <AmountRow key={text.label} {...text} />
      ))}
      <AmountRow
        label="Total"
        value={formatter.formatAmount(content.total)}
        isTotal
      />
    </>
  );
}
