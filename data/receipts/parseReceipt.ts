import { toAmount } from '../money/arithmetic';
import { findCategory } from './findCategory';
import { findChain } from './findChain';
import { findDate } from './findDate';
import { findPrintedName } from './findMerchant';
import { findTotal } from './findTotal';
import { groupIntoRows } from './groupIntoRows';
import type { DateOptions } from './findDate';
import type { ReceiptFields, RecognizedLine } from '../../models/receipt';

/** `amount` is in hundredths, so it suits only a currency with two decimals. */
export function parseReceipt(
  lines: RecognizedLine[],
  dateOptions: DateOptions,
): ReceiptFields {
  const rows = groupIntoRows(lines);
  const total = findTotal(rows);
  const chain = findChain(rows);
  const merchant = chain?.name ?? findPrintedName(rows);
  const category = chain?.category ?? findCategory(rows, merchant);
  return {
    amount: total === null ? null : toAmount(total),
    date: findDate(rows, dateOptions),
    merchant,
    category: category ?? (total === null ? null : 'other'),
  };
}
