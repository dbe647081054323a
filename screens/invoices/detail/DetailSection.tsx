import ActionRow from '../../../components/ActionRow';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { useFormatter } from '../../../context/useFormatter';
import { useServices } from '../../../context/useServices';
import { formatTerms, getTermsDays } from '../../../data/invoices/labels';
import { useShareSentPdfMutation } from '../../../store/invoicesApi';
import { toWallClock } from '../../../utils/wallClock';
import { useAction } from '../../shared/useAction';
import type { InvoiceDetail } from '../../../models/invoiceSummary';

type Props = { detail: InvoiceDetail };

export default function DetailSection({ detail }: Props) {
  const { formatDate } = useFormatter();
  const { clock } = useServices();
  const [shareSentPdf] = useShareSentPdfMutation();
  const { run } = useAction();
  const { invoice, snapshot } = detail;
  const { content } = snapshot;

  const formatInstant = (timeMs: number | null | undefined): string =>
    timeMs
      ? formatDate(toWallClock(timeMs, clock.getUtcOffset(timeMs)).date, 'full')
      : '';
  const facts = {
    Project: content.projects.map(project => project.name).join(', '),
    Issued: formatDate(content.issueDate, 'full'),
    Terms: formatTerms(getTermsDays(content)),
    'PO number': content.poNumber,
    'Sent on': formatInstant(invoice.sent?.sentAtMs),
    'Last reminder': formatInstant(invoice.lastReminderAtMs),
  };

  return (
    <Section title="Details">
      <Card>
        {Object.entries(facts).map(
          ([title, text]) =>
            text !== '' && <Row key={title} title={title} detail={text} />,
        )}
        {content.notes !== '' && <Row title="Notes" subtitle={content.notes} />}
        {invoice.pdfMediaId !== null && (
          <ActionRow
            label="Share the PDF as it was sent"
            icon="paperclip"
            onPress={() => run(() => shareSentPdf(invoice.id).unwrap())}
          />
        )}
      </Card>
    </Section>
  );
}
