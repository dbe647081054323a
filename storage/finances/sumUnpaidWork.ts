import { eq, gt } from 'drizzle-orm';
import { scaleAmount, sumAmounts, toAmount } from '../../data/money/arithmetic';
import { listUnbilledAmounts } from '../projectSummaries';
import { sumColumn } from '../sqlExpressions';
import { invoices, payments } from '../tables/invoiceTables';
import type { Amount } from '../../models/money';
import type { Reader } from '../database/types';

/** Unbilled work, plus the balances of drafts and sent invoices without their sales tax. */
export function sumUnpaidWork(reader: Reader): Amount {
  const paidAmount = sumColumn(payments.amount);
  const balances = reader.orm
    .select({
      total: invoices.total,
      salesTax: invoices.salesTax,
      paid: paidAmount,
    })
    .from(invoices)
    .leftJoin(payments, eq(payments.invoiceId, invoices.id))
    .where(eq(invoices.isVoid, false))
    .groupBy(invoices.id)
    .having(gt(invoices.total, paidAmount))
    .all()
    .map(({ total, salesTax, paid }) => ({
      amount: scaleAmount(toAmount(total - paid), total - salesTax, total),
    }));
  return sumAmounts([...listUnbilledAmounts(reader), ...balances]);
}
