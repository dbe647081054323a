import type { InvoiceDetail } from '../../models/invoiceSummary';
import type { Formatter } from '../format/createFormatter';

/** The sentence under an invoice's headline amount. */
export function describeBalance(
  { formatAmount, formatDate }: Formatter,
  { snapshot, state, payments, replacement }: InvoiceDetail,
): string {
  const { dueDate, issueDate } = snapshot.content;
  const dueText = `${state.overdueDayCount > 0 ? 'Was due' : 'Due'} ${formatDate(dueDate, 'full')}`;
  switch (state.status) {
    case 'draft':
      return 'Not sent yet';
    case 'sent':
    case 'partial':
      return dueText;
    case 'paid':
      return state.overpayment > 0
        ? `Overpaid by ${formatAmount(state.overpayment)}`
        : `Paid in full on ${formatDate(payments.at(-1)?.date ?? issueDate, 'full')}`;
    case 'void':
      return replacement
        ? 'Nothing is due. Its work is on another invoice.'
        : 'Nothing is due. Its work can be billed again.';
  }
}
