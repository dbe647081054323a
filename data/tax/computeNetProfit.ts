import { sumBy } from '../../utils/arithmetic';
import { groupBy } from '../../utils/collections';
import { scaleAmount, sumAmounts, toAmount } from '../money/arithmetic';
import type { Amount } from '../../models/money';
import type { TaxRecord } from '../../models/records/taxRecord';

/** What one invoice was paid in the tax year. */
export type InvoiceReceipt = {
  clientId: string;
  total: Amount;
  salesTax: Amount;
  paidEarlier: Amount;
  amount: Amount;
};

export type TaxYearRecords = {
  receipts: InvoiceReceipt[];
  /** Imported work that was marked as paid, by client. */
  importedIncome: { clientId: string; amount: Amount }[];
  /** Deductible expenses other than `ownMeals`. */
  expenses: Amount;
  /** Deductible meals that no client reimburses. */
  ownMeals: Amount;
  mileage: Amount;
  taxRecords: TaxRecord[];
};

export type NetProfit = Record<
  | 'payments'
  | 'importedIncome'
  | 'extra1099Income'
  | 'salesTax'
  | 'expenses'
  | 'mealDeduction'
  | 'mileage'
  | 'depreciation'
  | 'netProfit',
  Amount
>;

/** Each payment carries its share of the tax. Cumulative, so the years sum to the whole. */
function computeCollectedSalesTax(receipt: InvoiceReceipt): number {
  const { total, salesTax, paidEarlier, amount } = receipt;
  const getShare = (paid: number) =>
    total > 0 ? scaleAmount(salesTax, Math.min(paid, total), total) : 0;
  return getShare(paidEarlier + amount) - getShare(paidEarlier);
}

/** A client's 1099s count only where they exceed what that client paid. */
function computeExtra1099Income(records: TaxYearRecords): Amount {
  const incomeByClient = groupBy<
    { clientId: string; amount: Amount },
    string | null
  >(
    [...records.receipts, ...records.importedIncome],
    income => income.clientId,
  );
  const formsByClient = groupBy(
    records.taxRecords.filter(record => record.type === 'form1099'),
    form => form.clientId,
  );
  return toAmount(
    sumBy([...formsByClient], ([clientId, forms]) =>
      Math.max(
        sumAmounts(forms) - sumAmounts(incomeByClient.get(clientId) ?? []),
        0,
      ),
    ),
  );
}

/** Net profit on the cash basis. */
export function computeNetProfit(records: TaxYearRecords): NetProfit {
  const income = {
    payments: sumAmounts(records.receipts),
    importedIncome: sumAmounts(records.importedIncome),
    extra1099Income: computeExtra1099Income(records),
  };
  const deductions = {
    salesTax: toAmount(sumBy(records.receipts, computeCollectedSalesTax)),
    expenses: records.expenses,
    mealDeduction: scaleAmount(records.ownMeals, 1, 2),
    mileage: records.mileage,
    depreciation: sumAmounts(
      records.taxRecords.filter(record => record.type === 'depreciation'),
    ),
  };
  const sumLines = (lines: Record<string, Amount>) =>
    sumBy(Object.values(lines), amount => amount);
  return {
    ...income,
    ...deductions,
    netProfit: toAmount(sumLines(income) - sumLines(deductions)),
  };
}
