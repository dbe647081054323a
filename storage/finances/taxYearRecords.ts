import { and, between, eq, inArray, lte, sql } from 'drizzle-orm';
import { getYearRange } from '../../data/finances/periods';
import { sumAmounts } from '../../data/money/arithmetic';
import { sortBy } from '../../utils/collections';
import { sumColumn } from '../sqlExpressions';
import { expenses, trips } from '../tables/expenseTables';
import { invoices, payments } from '../tables/invoiceTables';
import { payLines } from '../tables/payTables';
import { projects } from '../tables/projectTables';
import { taxRecords } from '../tables/taxTables';
import { timeEntries } from '../tables/timeTables';
import type {
  InvoiceReceipt,
  TaxYearRecords,
} from '../../data/tax/computeNetProfit';
import type { Amount } from '../../models/money';
import type { TaxRecord } from '../../models/records/taxRecord';
import type { DateRange } from '../../models/time';
import type { Reader } from '../database/types';

export function listTaxRecords({ orm }: Reader, taxYear: number): TaxRecord[] {
  const rows = orm
    .select()
    .from(taxRecords)
    .where(eq(taxRecords.taxYear, taxYear))
    .all();
  return sortBy(
    rows.map(row => row.record),
    record => record.paidDate ?? record.description,
  );
}

/** A payment counts even while its invoice has not reached this device. */
function listReceipts(
  { orm }: Reader,
  { from, to }: DateRange,
): InvoiceReceipt[] {
  const paidInvoiceIds = orm
    .select({ id: payments.invoiceId })
    .from(payments)
    .where(between(payments.date, from, to));
  return orm
    .select({
      clientId: sql<string>`coalesce(${invoices.clientId}, '')`,
      total: sql<Amount>`coalesce(${invoices.total}, 0)`,
      salesTax: sql<Amount>`coalesce(${invoices.salesTax}, 0)`,
      paidEarlier: sql<Amount>`sum(iif(${payments.date} < ${from}, ${payments.amount}, 0))`,
      amount: sql<Amount>`sum(iif(${payments.date} < ${from}, 0, ${payments.amount}))`,
    })
    .from(payments)
    .leftJoin(invoices, eq(invoices.id, payments.invoiceId))
    .where(
      and(inArray(payments.invoiceId, paidInvoiceIds), lte(payments.date, to)),
    )
    .groupBy(payments.invoiceId)
    .all();
}

function listImportedIncome(
  { orm }: Reader,
  { from, to }: DateRange,
): TaxYearRecords['importedIncome'] {
  return orm
    .select({ clientId: projects.clientId, amount: sumColumn(payLines.amount) })
    .from(payLines)
    .innerJoin(timeEntries, eq(timeEntries.id, payLines.entryId))
    .innerJoin(projects, eq(projects.id, payLines.projectId))
    .where(
      and(
        between(payLines.workDate, from, to),
        eq(payLines.kind, 'imported'),
        eq(timeEntries.importStatus, 'paid'),
      ),
    )
    .groupBy(projects.clientId)
    .all();
}

export function loadTaxYearRecords(
  reader: Reader,
  taxYear: number,
): TaxYearRecords {
  const range = getYearRange(taxYear);
  const isOwnMeal = sql<number>`${expenses.category} = 'meals' and not ${expenses.isReimbursable}`;
  const expenseTotals = reader.orm
    .select({ isOwnMeal, amount: sumColumn(expenses.amount) })
    .from(expenses)
    .where(
      and(
        between(expenses.date, range.from, range.to),
        eq(expenses.isDeductible, true),
      ),
    )
    .groupBy(isOwnMeal)
    .all();
  const mileageTotals = reader.orm
    .select({ amount: sumColumn(trips.amount) })
    .from(trips)
    .where(between(trips.date, range.from, range.to))
    .all();
  return {
    receipts: listReceipts(reader, range),
    importedIncome: listImportedIncome(reader, range),
    expenses: sumAmounts(expenseTotals.filter(total => !total.isOwnMeal)),
    ownMeals: sumAmounts(expenseTotals.filter(total => total.isOwnMeal)),
    mileage: sumAmounts(mileageTotals),
    taxRecords: listTaxRecords(reader, taxYear),
  };
}
