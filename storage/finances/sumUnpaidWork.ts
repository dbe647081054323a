import { eq } from 'drizzle-orm';
import { scaleAmount, sumAmounts } from '../../data/money/arithmetic';
import { listUnbilledAmounts } from '../projectSummaries';
import { invoices, openInvoices } from '../tables/invoiceTables';
import type { Amount } from '../../models/money';
import type { Reader } from '../database/types';

/** Unbilled work, plus the balances of drafts and sent invoices without their sales tax. */
export function sumUnpaidWork(reader: Reader): Amount {
  const balances = reader.orm
    .select({
      total: invoices.total,
      salesTax: invoices.salesTax,
      balance: openInvoices.balance,
    })
    .from(openInvoices)
    .innerJoin(invoices, eq(invoices.id, openInvoices.invoiceId))
    .all()
    .map(({ total, salesTax, balance }) => ({
      amount: scaleAmount(balance, total - salesTax, total),
    }));
  return sumAmounts([...listUnbilledAmounts(reader), ...balances]);
}
