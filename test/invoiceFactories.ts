import { createLine } from '../data/invoices/createLines';
import { computeInvoiceTotals } from '../data/invoices/invoiceTotals';
import { toAmount } from '../data/money/arithmetic';
import type { Invoice, InvoiceSnapshot } from '../models/records/invoice';
import type {
  InvoiceContent,
  InvoiceLine,
} from '../models/records/invoiceContent';
import type { Payment } from '../models/records/payment';

/** One item of $1,000. */
export function buildInvoiceLine(
  fields: Partial<InvoiceLine> = {},
): InvoiceLine {
  return createLine({
    kind: 'custom',
    description: 'Camera operator',
    amount: toAmount(1000_00),
    ...fields,
  });
}

/** Issued January 8 and due February 7, 2027. The totals follow the lines unless given. */
export function buildInvoiceContent(
  fields: Partial<InvoiceContent> = {},
): InvoiceContent {
  const content = {
    clientId: 'client',
    projectId: null,
    issueDate: '2027-01-08',
    dueDate: '2027-02-07',
    poNumber: '',
    notes: '',
    recordIds: [],
    recordFingerprints: {},
    payLines: [],
    payRules: [],
    perDiemDays: [],
    perDiemAdjustments: [],
    timeSheet: [],
    projects: [],
    lines: [buildInvoiceLine({ amount: fields.total ?? toAmount(1000_00) })],
    discountRule: null,
    salesTaxThousandths: 0,
    ...fields,
  };
  return { ...computeInvoiceTotals(content), ...content };
}

export function buildInvoiceSnapshot(
  fields: Partial<InvoiceSnapshot> = {},
): InvoiceSnapshot {
  return {
    number: 1,
    content: buildInvoiceContent(),
    currency: 'USD',
    business: {
      name: 'Focus Pull LLC',
      email: 'billing@example.com',
      address: '12 Example Street, Los Angeles, CA 90026',
      phone: '',
      taxId: '',
    },
    client: {
      name: 'Harbor Light Films',
      email: 'accounts@example.com',
      address: '400 Sample Avenue\nBurbank, CA 91505',
    },
    logoMediaId: null,
    paymentInstructions: '',
    color: 'blue',
    layout: 'classic',
    paperSize: 'letter',
    hasTimeSheet: true,
    ...fields,
  };
}

type InvoiceOptions = Partial<Omit<Invoice, 'draftContent' | 'sent'>> & {
  content?: Partial<InvoiceContent>;
};

export function buildDraftInvoice({
  content,
  ...fields
}: InvoiceOptions = {}): Invoice {
  return {
    id: 'invoice',
    number: 1,
    draftContent: buildInvoiceContent(content),
    sent: null,
    isVoid: false,
    reminderDays: [1, 7, 14],
    pdfMediaId: null,
    lastReminderAtMs: null,
    ...fields,
  };
}

export function buildSentInvoice(options: InvoiceOptions = {}): Invoice {
  const draft = buildDraftInvoice(options);
  const content = draft.draftContent;
  const sentAtMs = Date.parse(`${content.issueDate}T20:00:00Z`);
  const snapshot = buildInvoiceSnapshot({ number: draft.number, content });
  return { ...draft, sent: { ...snapshot, sentAtMs } };
}

export function buildPayment(fields: Partial<Payment> = {}): Payment {
  return {
    id: 'payment',
    invoiceId: 'invoice',
    amount: toAmount(400_00),
    date: '2027-01-12',
    method: 'bankTransfer',
    ...fields,
  };
}
