import { getYear } from '../../utils/calendarDate';
import { groupBy } from '../../utils/collections';
import { formatCount } from '../format/text';
import { convertAmountToRate } from '../money/arithmetic';
import { isAwaitingPayment } from './invoiceStatus';
import { STATUS_LABELS } from './labels';
import type { InvoiceState, InvoiceSummary } from '../../models/invoiceSummary';
import type { Amount } from '../../models/money';
import type { CalendarDate } from '../../models/time';
import type { Formatter } from '../format/createFormatter';

const MAXIMUM_PROGRESS_LENGTH = 20;

const STATUS_TONES = {
  draft: 'neutral',
  sent: 'info',
  partial: 'warning',
  paid: 'success',
  void: 'neutral',
} as const;

type StatusTag = {
  label: string;
  tone: (typeof STATUS_TONES)[keyof typeof STATUS_TONES] | 'danger' | 'accent';
};

export function getStatusTag(state: InvoiceState): StatusTag {
  if (state.overdueDayCount > 0) {
    const label = `${formatCount(state.overdueDayCount, 'day')} late`;
    return { label, tone: 'danger' };
  }
  return state.status === 'paid' && state.overpayment > 0
    ? { label: 'Overpaid', tone: 'accent' }
    : { label: STATUS_LABELS[state.status], tone: STATUS_TONES[state.status] };
}

/** The balance while one is owed, and otherwise the total. */
export function getHeadlineAmount(state: InvoiceState, total: Amount): Amount {
  return isAwaitingPayment(state.status) ? state.balance : total;
}

/** Leaves the total out where it would make the row wrap. */
function describePartialPayment(
  { formatShortRate }: Formatter,
  { paid, total }: InvoiceSummary,
): string {
  const formatShortAmount = (amount: Amount): string =>
    formatShortRate(convertAmountToRate(amount));
  const text = `${formatShortAmount(paid)} of ${formatShortAmount(total)} paid`;
  return text.length <= MAXIMUM_PROGRESS_LENGTH
    ? text
    : `${formatShortAmount(paid)} paid`;
}

/** `due Feb 10`, `$400 of $1,000 paid`, `paid Jan 8` */
export function describeProgress(
  formatter: Formatter,
  invoice: InvoiceSummary,
): string {
  const { formatDate } = formatter;
  switch (invoice.status) {
    case 'draft':
      return 'not sent yet';
    case 'sent':
      return `due ${formatDate(invoice.dueDate, 'monthDay')}`;
    case 'partial':
      return describePartialPayment(formatter, invoice);
    case 'paid':
      return `paid ${formatDate(invoice.lastPaymentDate ?? invoice.issueDate, 'monthDay')}`;
    case 'void':
      return `issued ${formatDate(invoice.issueDate, 'monthDay')}`;
  }
}

/** Groups overdue invoices together, and the others by the month of issue. */
export function groupSummaries(
  { formatDate }: Formatter,
  invoices: InvoiceSummary[],
  today: CalendarDate,
): { key: string; title: string; items: InvoiceSummary[] }[] {
  const groups = groupBy(invoices, ({ overdueDayCount, issueDate }) =>
    overdueDayCount > 0 ? null : `${issueDate.slice(0, 7)}-01`,
  );
  const formatMonth = (date: CalendarDate): string =>
    formatDate(
      date,
      getYear(date) === getYear(today) ? 'longMonth' : 'monthYear',
    );
  return [...groups].map(([month, items]) => ({
    key: month ?? 'overdue',
    title: month === null ? 'Overdue' : formatMonth(month),
    items,
  }));
}
