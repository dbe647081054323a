import { scaleHalfUp } from '../../utils/arithmetic';
import { MINUTES_PER_HOUR } from '../../utils/duration';
import { formatDecimal } from '../format/decimal';
import { formatClockHours } from '../invoices/formatLine';
import { isReimbursement } from '../invoices/invoiceTotals';
import { RATE_UNITS_PER_MINOR_UNIT } from '../money/arithmetic';
import { toRateCell, toSingleLine } from './csv';
import { INVOICE_LINE_LABELS } from './labels';

import type { ExportedInvoice } from './types';
import type { InvoiceLine } from '../../models/records/invoice';
import type { CalendarDate } from '../../models/time';

export const ONE_UNIT = 100;

/** `quantityHundredths` × `unitAmount` is exactly `amount`, with no rounding. */
export type AccountingRow = {
  source: ExportedInvoice;
  item: string;
  description: string;
  quantityHundredths: number;
  unitAmount: number;
  amount: number;
  serviceDate: CalendarDate | null;
  isTaxable: boolean;
};

export function createFlatRow(
  source: ExportedInvoice,
  item: string,
  amount: number,
): AccountingRow {
  return {
    source,
    item,
    description: item,
    quantityHundredths: ONE_UNIT,
    unitAmount: amount,
    amount,
    serviceDate: null,
    isTaxable: false,
  };
}

/**
 * The receiving software multiplies again, by its own rounding. A line that
 * needed rounding becomes one item, with its figures in the description.
 */
function toRow(
  source: ExportedInvoice,
  line: InvoiceLine,
  currency: string,
): AccountingRow {
  const { unit, quantity, rate, amount, dates } = line;
  const isHourly = unit === 'hour';
  const quantityHundredths = isHourly
    ? scaleHalfUp(quantity, ONE_UNIT, MINUTES_PER_HOUR)
    : quantity;
  const unitAmount = rate / RATE_UNITS_PER_MINOR_UNIT;
  const isExact =
    Number.isInteger(unitAmount) &&
    quantityHundredths > 0 &&
    quantityHundredths * unitAmount === amount * ONE_UNIT;
  const quantityText = isHourly
    ? formatClockHours(quantity)
    : formatDecimal(quantity, 2);
  const details = [
    source.content.projects.find(({ id }) => id === line.projectId)?.name,
    line.description,
    line.detail,
    !isExact && `${quantityText} x ${toRateCell(rate, currency).numeric}`,
  ];
  return {
    ...createFlatRow(source, INVOICE_LINE_LABELS[line.kind], amount),
    ...(isExact && { quantityHundredths, unitAmount }),
    description: toSingleLine(details.filter(Boolean).join(' - ')),
    serviceDate: dates[0] ?? null,
    isTaxable: !isReimbursement(line),
  };
}

/** The lines and the discount of an invoice. They sum to its total before sales tax. */
export function listAccountingRows(
  source: ExportedInvoice,
  currency: string,
): AccountingRow[] {
  const { lines, discount } = source.content;
  const rows = lines.map(line => toRow(source, line, currency));
  if (discount !== 0) {
    const row = createFlatRow(source, 'Discount', -discount);
    rows.push({ ...row, isTaxable: true });
  }
  return rows;
}
