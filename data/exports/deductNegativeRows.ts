import { sortBy } from '../../utils/collections';
import { formatDecimal } from '../format/decimal';
import { formatPlainAmount } from './csv';
import { ONE_UNIT } from './listAccountingRows';

import type { AccountingRow } from './listAccountingRows';

/** Returns `row` as one item of the lower amount, with its figures in the description. */
function deductFromRow(
  row: AccountingRow,
  amount: number,
  reason: string,
  currency: string,
): AccountingRow {
  const details = [
    row.description,
    row.quantityHundredths !== ONE_UNIT &&
      `${formatDecimal(row.quantityHundredths, 2)} x ${formatPlainAmount(row.unitAmount, currency)}`,
    `less ${formatPlainAmount(amount, currency)} (${reason})`,
  ];
  return {
    ...row,
    description: details.filter(Boolean).join(' - '),
    quantityHundredths: ONE_UNIT,
    unitAmount: row.amount - amount,
    amount: row.amount - amount,
  };
}

/** Rows of the same item go first, then services, then reimbursements and sales tax. */
function rankRow(row: AccountingRow, negativeRow: AccountingRow): number {
  if (row.item === negativeRow.item) {
    return 0;
  }
  return row.isTaxable ? 1 : 2;
}

/**
 * Returns rows with the same sum and no negative amount. Each discount, refund
 * or negative adjustment is deducted from other rows. The sum must not be negative.
 */
export function deductNegativeRows(
  rows: AccountingRow[],
  currency: string,
): AccountingRow[] {
  const keptRows = rows.filter(({ amount }) => amount >= 0);
  for (const negativeRow of rows.filter(({ amount }) => amount < 0)) {
    let remainingAmount = -negativeRow.amount;
    const candidates = sortBy([...keptRows.entries()], ([, row]) =>
      rankRow(row, negativeRow),
    );
    for (const [index, row] of candidates) {
      const amount = Math.min(remainingAmount, row.amount);
      if (amount > 0) {
        keptRows[index] = deductFromRow(
          row,
          amount,
          negativeRow.description,
          currency,
        );
        remainingAmount -= amount;
      }
    }
  }
  return keptRows;
}
