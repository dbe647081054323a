import type { Amount } from './money';
import type {
  Invoice,
  InvoiceSnapshot,
  InvoiceStatus,
} from './records/invoice';
import type { Payment } from './records/payment';
import type { ProjectColor } from './records/project';
import type { CalendarDate } from './time';

export type InvoiceState = {
  status: InvoiceStatus;
  paid: Amount;
  /** What is left to pay. Never negative, and zero on a void invoice. */
  balance: Amount;
  overpayment: Amount;
  /** Zero unless the invoice is overdue. */
  overdueDayCount: number;
};

export type InvoiceFilter = 'all' | 'overdue' | InvoiceStatus;

/** An invoice as lists show it. */
export type InvoiceSummary = InvoiceState & {
  id: string;
  number: number;
  clientName: string;
  color: ProjectColor;
  issueDate: CalendarDate;
  dueDate: CalendarDate;
  total: Amount;
  lastPaymentDate: CalendarDate | null;
  reminderDays: number[];
};

export type InvoiceDetail = {
  invoice: Invoice;
  /** Frozen once the invoice is sent; until then, built from the current settings. */
  snapshot: InvoiceSnapshot;
  state: InvoiceState;
  /** In date order. */
  payments: Payment[];
  /** The client's current address, or else the frozen one. */
  recipientEmail: string;
  /** Set on a void invoice whose records are all billed again. */
  replacement: { id: string; number: number } | null;
};
