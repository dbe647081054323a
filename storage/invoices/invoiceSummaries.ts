import { and, asc, desc, eq, inArray, isNotNull, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { MAXIMUM_NAME_LENGTH } from '../../data/forms/fieldSchemas';
import { computeInvoiceState } from '../../data/invoices/invoiceStatus';
import { invoices, openInvoices, payments } from '../tables/invoiceTables';
import { clients, projects } from '../tables/projectTables';
import type {
  InvoiceFilter,
  InvoiceSummary,
} from '../../models/invoiceSummary';
import type { Amount } from '../../models/money';
import type { Page } from '../../models/page';
import type { ProjectColor } from '../../models/records/project';
import type { CalendarDate } from '../../models/time';
import type { Reader } from '../database/types';

// These expressions filter and sum by the rule of `computeInvoiceState`.
// Columns are qualified by hand where drizzle would leave their table out.

const PAID = sql<Amount>`(select coalesce(sum(amount), 0) from ${payments} where invoiceId = invoices.id)`;
const BALANCE = sql`(${invoices.total} - ${PAID})`;
const STATUS = sql`case
  when ${invoices.isVoid} then 'void'
  when ${invoices.sentAtMs} is null then 'draft'
  when ${BALANCE} <= 0 then 'paid'
  when ${PAID} > 0 then 'partial'
  else 'sent' end`;
const IS_OPEN = sql`${invoices.id} in (select invoiceId from ${openInvoices})`;
const IS_AWAITING_PAYMENT = sql`(${IS_OPEN} and ${isNotNull(invoices.sentAtMs)})`;
const NEWEST_FIRST = [
  desc(invoices.issueDate),
  desc(invoices.number),
  asc(invoices.id),
];
const CLIENT_NAME = sql<string>`coalesce(${invoices.sentClientName}, ${clients.name}, 'Unknown client')`;

const SUMMARY_COLUMNS = {
  id: invoices.id,
  number: invoices.number,
  clientName: CLIENT_NAME,
  color: sql<ProjectColor>`coalesce((select projects.record ->> '$.color' from ${projects} where projects.clientId = invoices.clientId order by projects.name collate nocase limit 1), 'gray')`,
  issueDate: invoices.issueDate,
  dueDate: invoices.dueDate,
  total: invoices.total,
  paid: PAID,
  lastPaymentDate: sql<CalendarDate | null>`(select max(date) from ${payments} where invoiceId = invoices.id)`,
  reminderDaysJson: invoices.reminderDaysJson,
  sentAtMs: invoices.sentAtMs,
  isVoid: invoices.isVoid,
};

export type InvoiceQuery = {
  today: CalendarDate;
  filter: InvoiceFilter | 'awaitingPayment';
  search?: string;
};

function isOverdue(today: CalendarDate): SQL {
  return sql`(${invoices.dueDate} < ${today} and ${IS_AWAITING_PAYMENT})`;
}

function matchesFilter({ filter, today }: InvoiceQuery): SQL | undefined {
  switch (filter) {
    case 'all':
      return undefined;
    case 'overdue':
      return isOverdue(today);
    case 'awaitingPayment':
      return IS_AWAITING_PAYMENT;
    default:
      return sql`${STATUS} = ${filter}`;
  }
}

/** SQLite folds the case of ASCII only, so each letter is a class of both its cases. */
function toGlobPattern(text: string): string {
  const classes = [...text].map(character =>
    /[\p{L}*?[]/u.test(character)
      ? `[${character.toLowerCase()}${character.toUpperCase()}]`
      : character,
  );
  return `*${classes.join('')}*`;
}

function matchesSearch(search: string): SQL | undefined {
  const text = search.trim().replace(/^#/, '').slice(0, MAXIMUM_NAME_LENGTH);
  if (text === '') {
    return undefined;
  }
  const pattern = toGlobPattern(text);
  return or(
    ...[CLIENT_NAME, clients.name, invoices.number, invoices.poNumber].map(
      column => sql`${column} glob ${pattern}`,
    ),
    sql`exists (select 1 from json_each(${invoices.projectsJson}) where value ->> '$.name' glob ${pattern})`,
  );
}

/** Overdue invoices come first, longest overdue on top, and then the newest. */
export function listInvoiceSummaries(
  { orm }: Reader,
  query: InvoiceQuery,
  { offset, limit }: Page = { offset: 0, limit: Number.MAX_SAFE_INTEGER },
): InvoiceSummary[] {
  const overdueDate = sql`case when ${isOverdue(query.today)} then ${invoices.dueDate} end`;
  const isMatch = and(matchesFilter(query), matchesSearch(query.search ?? ''));
  // A page holds only open invoices and the newest, so no other is sorted.
  const newestIds = orm
    .select({ id: invoices.id })
    .from(invoices)
    .leftJoin(clients, eq(clients.id, invoices.clientId))
    .where(isMatch)
    .orderBy(...NEWEST_FIRST)
    .limit(offset + limit);
  return orm
    .select(SUMMARY_COLUMNS)
    .from(invoices)
    .leftJoin(clients, eq(clients.id, invoices.clientId))
    .where(and(isMatch, or(IS_OPEN, inArray(invoices.id, newestIds))))
    .orderBy(sql`${overdueDate} nulls last`, ...NEWEST_FIRST)
    .limit(limit)
    .offset(offset)
    .all()
    .map(({ reminderDaysJson, sentAtMs, isVoid, ...row }) => ({
      ...row,
      ...computeInvoiceState(
        { ...row, isVoid, isSent: sentAtMs !== null },
        query.today,
      ),
      reminderDays: JSON.parse(reminderDaysJson) as number[],
    }));
}

export type Receivables = {
  invoiceCount: number;
  owed: Amount;
  overdue: Amount;
};

export function getReceivables(
  { orm }: Reader,
  today: CalendarDate,
): Receivables | null {
  const sumBalances = (condition: SQL): SQL<Amount> =>
    sql`coalesce(sum(${openInvoices.balance}) filter (where ${condition}), 0)`;
  return (
    orm
      .select({
        invoiceCount: sql<number>`(select count(*) from ${invoices})`,
        owed: sumBalances(IS_AWAITING_PAYMENT),
        overdue: sumBalances(isOverdue(today)),
      })
      .from(openInvoices)
      .innerJoin(invoices, eq(invoices.id, openInvoices.invoiceId))
      .get() ?? null
  );
}
