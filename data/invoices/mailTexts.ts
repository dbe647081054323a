import type { InvoiceDetail } from '../../models/invoiceSummary';
import type { MailMessage } from '../../models/services/invoiceServices';
import type { Formatter } from '../format/createFormatter';

export type MailText = Omit<MailMessage, 'attachmentUris'>;

function createMail(
  { snapshot, recipientEmail }: InvoiceDetail,
  subjectPrefix: string,
  message: string,
): MailText {
  const { number, business, content, paymentInstructions } = snapshot;
  const sender = business.name && ` from ${business.name}`;
  const purchaseOrder = content.poNumber && ` (PO ${content.poNumber})`;
  const subject = `${subjectPrefix}Invoice ${number}${sender}${purchaseOrder}`;
  const paragraphs = [
    'Hello,',
    message,
    paymentInstructions && `How to pay:\n${paymentInstructions}`,
    business.name ? `Thank you,\n${business.name}` : 'Thank you',
  ];
  return {
    recipients: recipientEmail ? [recipientEmail] : [],
    subject: subject.replace(/\s+/g, ' '),
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}

export function createInvoiceMail(
  { formatAmount, formatDate }: Formatter,
  detail: InvoiceDetail,
): MailText {
  const { number, content } = detail.snapshot;
  const projectNames = content.projects.map(({ name }) => name).join(', ');
  const status =
    detail.state.status === 'paid'
      ? 'It is paid in full.'
      : `${formatAmount(detail.state.balance)} is due by ${formatDate(content.dueDate, 'full')}.`;
  return createMail(
    detail,
    '',
    `Invoice ${number}${projectNames && ` for ${projectNames}`} is attached. ${status}`,
  );
}

export function createReminderMail(
  { formatAmount, formatDate }: Formatter,
  detail: InvoiceDetail,
): MailText {
  const { number, content } = detail.snapshot;
  const { paid, balance, overdueDayCount } = detail.state;
  const verb = overdueDayCount > 0 ? 'was' : 'is';
  const sentences = [
    `This is a friendly reminder that invoice ${number} ${verb} due on ${formatDate(content.dueDate, 'full')}.`,
    paid > 0 && `Thank you for the ${formatAmount(paid)} paid so far.`,
    `The balance is ${formatAmount(balance)}, and a copy is attached.`,
  ];
  return createMail(detail, 'Reminder: ', sentences.filter(Boolean).join(' '));
}
