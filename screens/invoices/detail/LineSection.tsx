import { useState } from 'react';
import ActionRow from '../../../components/ActionRow';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import RowFrame from '../../../components/RowFrame';
import Section from '../../../components/Section';
import Stack from '../../../components/Stack';
import { useFormatter } from '../../../context/useFormatter';
import {
  formatLineDetail,
  formatQuantity,
} from '../../../data/invoices/formatLine';
import TotalRows from '../TotalRows';
import type {
  InvoiceContent,
  InvoiceLine,
} from '../../../models/records/invoiceContent';

const INITIAL_ROW_COUNT = 12;

type Props = { content: InvoiceContent };

export default function LineSection({ content }: Props) {
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { lines, projects } = content;
  const shownLines = isExpanded ? lines : lines.slice(0, INITIAL_ROW_COUNT);

  const getSubtitle = (line: InvoiceLine): string =>
    [
      projects.length > 1 &&
        projects.find(({ id }) => id === line.projectId)?.name,
      formatLineDetail(formatter, line),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Section title="Lines">
      <Card>
        {shownLines.map((line, index) => (
          <Row
            // eslint-disable-next-line react/no-array-index-key -- Lines have no id, and two can be equal.
            key={index}
            title={line.description}
            subtitle={getSubtitle(line)}
            value={formatter.formatAmount(line.amount)}
            valueCaption={`${formatQuantity(formatter, line)} × ${formatter.formatShortRate(line.rate)}`}
          />
        ))}
        {shownLines.length < lines.length && (
          <ActionRow
            label={`Show all ${lines.length} lines`}
            isCentered
            onPress={() => setIsExpanded(true)}
          />
        )}
        <RowFrame>
          <Stack gap="sm" isFlexible>
            <TotalRows content={content} />
          </Stack>
        </RowFrame>
      </Card>
    </Section>
  );
}
