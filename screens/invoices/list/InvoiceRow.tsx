import { useNavigation } from '@react-navigation/native';
import Row from '../../../components/Row';
import { useFormatter } from '../../../context/useFormatter';
import { getInitials } from '../../../data/format/text';
import {
  describeProgress,
  getHeadlineAmount,
  getStatusTag,
} from '../../../data/invoices/describeSummary';
import SendReminderRow from './SendReminderRow';
import type { InvoiceSummary } from '../../../models/invoiceSummary';

type Props = { invoice: InvoiceSummary };

export default function InvoiceRow({ invoice }: Props) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { id, number, clientName, color, total } = invoice;

  return (
    <>
      <Row
        title={clientName}
        subtitle={`#${number} · ${describeProgress(formatter, invoice)}`}
        glyph={{ initials: getInitials(clientName), color }}
        value={formatter.formatAmount(getHeadlineAmount(invoice, total))}
        tag={getStatusTag(invoice)}
        accessibilityLabel={`Invoice ${number}, ${clientName}`}
        onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: id })}
      />
      {invoice.overdueDayCount > 0 && (
        <SendReminderRow key={id} invoiceId={id} number={number} />
      )}
    </>
  );
}
