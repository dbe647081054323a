import ActionRow from '../../../components/ActionRow';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { useFormatter } from '../../../context/useFormatter';
import { PAYMENT_METHOD_LABELS } from '../../../data/invoices/labels';
import type { InvoiceDetail } from '../../../models/invoiceSummary';
import type { Payment } from '../../../models/records/payment';

type Props = {
  detail: InvoiceDetail;
  /** `null` starts a new payment. */
  onOpen: (payment: Payment | null) => void;
};

export default function PaymentSection({ detail, onOpen }: Props) {
  const { formatAmount, formatDate } = useFormatter();

  return (
    <Section title="Payments" trailing={formatAmount(detail.state.paid)}>
      <Card>
        {detail.payments.map(payment => (
          <Row
            key={payment.id}
            title={PAYMENT_METHOD_LABELS[payment.method]}
            subtitle={formatDate(payment.date, 'full')}
            glyph={{ icon: 'arrow-down-left', color: 'green' }}
            value={formatAmount(payment.amount)}
            accessibilityLabel={`Payment of ${formatAmount(payment.amount)}`}
            hasChevron
            onPress={() => onOpen(payment)}
          />
        ))}
        {detail.state.status === 'paid' && (
          <ActionRow
            label="Add another payment"
            icon="plus"
            onPress={() => onOpen(null)}
          />
        )}
      </Card>
    </Section>
  );
}
