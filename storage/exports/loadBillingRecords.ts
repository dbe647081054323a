import { and, eq, lt, or, sql } from 'drizzle-orm';

import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import { toAmount } from '../../data/money/arithmetic';
import { invoices, payments } from '../tables/invoiceTables';
import { clients } from '../tables/projectTables';
import { IS_ISSUED, isInvoiceInScope } from './exportSources';

import type { Condition } from './exportSources';
import type {
  ExportScope,
  ExportedInvoice,
  ExportedPayment,
  Receivable,
} from '../../data/exports/types';
import type { Amount } from '../../models/money';
import type { Reader } from '../database/types';

const MISSING_CLIENT = { name: '', email: '', address: '' };

/** The current name, so that a renamed client stays one account. */
const CLIENT_NAME = sql<string>`coalesce(${clients.record} ->> '$.name', ${invoices.sentClientName}, '')`;
/** The most that an invoice's payments can settle. The rest is an overpayment. */
const OWED_AMOUNT = sql<number>`iif(${IS_ISSUED}, max(${invoices.total}, 0), 0)`;

/** `condition` refers to each summed payment as `paid`. */
function sumInvoicePayments(condition = sql`true`) {
  return sql<Amount>`(select coalesce(sum(paid.amount), 0) from ${payments} as paid
    where paid.invoiceId = ${invoices.id} and ${condition})`;
}

export function loadInvoices(
  { orm }: Reader,
  condition: Condition,
): ExportedInvoice[] {
  return orm
    .select({
      invoice: invoices.record,
      client: clients.record,
      isIssued: sql`${IS_ISSUED}`.mapWith(Boolean),
      paid: sumInvoicePayments(),
    })
    .from(invoices)
    .leftJoin(clients, eq(clients.id, invoices.clientId))
    .where(condition)
    .orderBy(invoices.issueDate, invoices.number)
    .all()
    .map(({ invoice, client, ...state }) => ({
      ...state,
      invoice,
      content: getInvoiceContent(invoice),
      number: invoice.sent?.number ?? invoice.number,
      client: client ?? invoice.sent?.client ?? MISSING_CLIENT,
    }));
}

/** An invoice's payments settle it in date order. A payment can arrive before its invoice. */
export function loadPayments(
  { orm }: Reader,
  condition: Condition,
): ExportedPayment[] {
  return orm
    .select({
      record: payments.record,
      clientName: CLIENT_NAME,
      invoiceNumber: sql<
        number | null
      >`coalesce(${invoices.sentNumber}, ${invoices.number})`,
      owed: OWED_AMOUNT,
      paidBefore: sumInvoicePayments(
        sql`(paid.date, paid.id) < (${payments.date}, ${payments.id})`,
      ),
    })
    .from(payments)
    .leftJoin(invoices, eq(invoices.id, payments.invoiceId))
    .leftJoin(clients, eq(clients.id, invoices.clientId))
    .where(condition)
    .orderBy(payments.date, payments.id)
    .all()
    .map(({ owed, paidBefore, ...payment }) => {
      const balance = Math.max(owed - paidBefore, 0);
      const applied = toAmount(Math.min(payment.record.amount, balance));
      return { ...payment, applied };
    });
}

/** What was owed on each invoice as the scope's dates begin. A deposit makes it negative. */
export function loadOpeningReceivables(
  { orm }: Reader,
  scope: ExportScope,
): Receivable[] {
  const { from } = scope.range;
  const isEarlier = lt(invoices.issueDate, from);
  const paidBefore = sumInvoicePayments(sql`paid.date < ${from}`);
  return orm
    .select({
      clientName: CLIENT_NAME,
      amount: sql<number>`iif(${isEarlier}, ${invoices.total}, 0) - min(${paidBefore}, ${OWED_AMOUNT})`,
    })
    .from(invoices)
    .leftJoin(clients, eq(clients.id, invoices.clientId))
    .where(
      and(
        IS_ISSUED,
        or(isEarlier, sql`${paidBefore} <> 0`),
        isInvoiceInScope(scope),
      ),
    )
    .orderBy(invoices.issueDate, invoices.number)
    .all();
}
