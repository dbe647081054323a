import { findInvoiceDates } from './findStaleDates';
import { priceWeeks } from './priceWeeks';
import type { PricedLine } from '../../data/pay/types';
import type { Invoice } from '../../models/records/invoice';
import type { Reader } from '../database/types';

/** The unbilled lines that the weeks of `invoice` would have if it did not exist. */
export function listPayLinesWithoutInvoice(
  reader: Reader,
  invoice: Invoice,
): PricedLine[] {
  return priceWeeks(reader, findInvoiceDates(reader, [invoice]), invoice.id)
    .flatMap(weeks => weeks.lines)
    .filter(line => line.isUnbilled);
}
