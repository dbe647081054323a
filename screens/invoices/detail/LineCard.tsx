import { useState } from 'react';
import ActionRow from '../../../components/ActionRow';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import { useFormatter } from '../../../context/useFormatter';
import {
  formatLineDetail,
  formatProduct,
} from '../../../data/invoices/formatLine';
import type { InvoiceLine } from '../../../models/records/invoiceContent';

const INITIAL_ROW_COUNT = 12;

type Props = { lines: InvoiceLine[] };

export default function LineCard({ lines }: Props) {
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownLines = isExpanded ? lines : lines.slice(0, INITIAL_ROW_COUNT);

  return (
    <Card>
      {shownLines.map((line, index) => (
        <Row
          // eslint-disable-next-line react/no-array-index-key -- Lines have no id, and two can be equal.
          key={index}
          title={line.description}
          subtitle={formatLineDetail(formatter, line)}
          value={formatter.formatAmount(line.amount)}
          valueCaption={formatProduct(formatter, line)}
        />
      ))}
      {shownLines.length < lines.length && (
        <ActionRow
          label={`Show all ${lines.length} lines`}
          isCentered
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
