import type { Amount } from '../../models/money';
import type { PayLine } from '../../models/payLine';
import type { Expense } from '../../models/records/expense';
import type { FlatItem } from '../../models/records/flatItem';
import type { Invoice, InvoiceContent } from '../../models/records/invoice';
import type { Payment } from '../../models/records/payment';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { Trip } from '../../models/records/trip';
import type { CalendarDate, DateRange } from '../../models/time';

export type ExportScope = {
  range: DateRange;
  clientId: string | null;
  /** An invoice is in scope, whole, when any of its lines is for this project. */
  projectId: string | null;
};

/** The names are empty for a record with no project. */
export type NamedRecord<Value> = {
  record: Value;
  clientName: string;
  projectName: string;
  invoiceNumber: number | null;
};

export type ExportedEntry = NamedRecord<TimeEntry> & { lines: PayLine[] };

export type ExportedInvoice = {
  invoice: Invoice;
  content: InvoiceContent;
  number: number;
  client: { name: string; email: string; address: string };
  /** Sent and not void. */
  isIssued: boolean;
  paid: Amount;
};

export type ExportedPayment = {
  record: Payment;
  clientName: string;
  invoiceNumber: number | null;
  /** The part that reduces the invoice's balance; the rest is an overpayment. */
  applied: Amount;
};

export type XeroOptions = {
  accountCode: string;
  untaxedType: string;
  taxedType: string;
};

export type Receivable = { clientName: string; amount: number };

/** Each list is in date order and within the scope. */
export type ExportRecords = {
  entries: ExportedEntry[];
  paidImportedEntries: ExportedEntry[];
  flatItems: NamedRecord<FlatItem>[];
  expenses: NamedRecord<Expense>[];
  trips: NamedRecord<Trip>[];
  invoices: ExportedInvoice[];
  issuedInvoices: ExportedInvoice[];
  payments: ExportedPayment[];
};

export type ExportSource = keyof ExportRecords;
export type ExportCounts = Record<ExportSource, number>;

export type ExportOptions = {
  currency: string;
  range: DateRange;
  nowMs: number;
  today: CalendarDate;
  xeroOptions: XeroOptions;
  /** What was owed as `range` begins. */
  openingReceivables: Receivable[];
};

/** Text that must stay in one file, such as the rows of one invoice. */
export type TextBlock = { text: string; rowCount: number };

export type ExportWriter = {
  header: string;
  footer?: string;
  /** The most that the receiving software takes in one file, besides the header. */
  limits?: { blockCount: number; rowCount: number };
  /** Is called with consecutive periods, so its blocks must be in date order. */
  formatRecords: (records: ExportRecords) => TextBlock[];
};
