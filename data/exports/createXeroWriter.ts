import { scaleHalfUp, sumBy } from '../../utils/arithmetic';
import {
  createCsvWriter,
  toAmountCell,
  toDecimalCell,
  toSingleLine,
} from './csv';
import { listAccountingRows } from './listAccountingRows';

import type { Column } from './csv';
import type { AccountingRow } from './listAccountingRows';
import type { ExportOptions, ExportWriter, ExportedInvoice } from './types';

const INVOICE_LIMIT = 500;
const ADDRESS_LINE_COUNT = 4;

/** `tax` is `null` on an untaxed row. */
type XeroRow = AccountingRow & { tax: number | null };

/** Shares the sales tax among the taxable rows. Rounding the running sum keeps the total exact. */
function listRows(invoice: ExportedInvoice, currency: string): XeroRow[] {
  const rows = listAccountingRows(invoice, currency);
  const { salesTax } = invoice.content;
  const taxBase = sumBy(rows, row => (row.isTaxable ? row.amount : 0));
  let runningBase = 0;
  return rows.map(row => {
    if (!row.isTaxable || salesTax === 0) {
      return { ...row, tax: null };
    }
    const earlierTax = scaleHalfUp(salesTax, runningBase, taxBase);
    runningBase += row.amount;
    return {
      ...row,
      tax: scaleHalfUp(salesTax, runningBase, taxBase) - earlierTax,
    };
  });
}

/** The last column takes the remaining lines. */
function createAddressColumn(index: number): Column<XeroRow> {
  const end = index === ADDRESS_LINE_COUNT - 1 ? undefined : index + 1;
  return [
    `POAddressLine${index + 1}`,
    ({ source }) =>
      toSingleLine(
        source.client.address.split('\n').slice(index, end).join(', '),
      ),
  ];
}

function createEmptyColumns(...headers: string[]): Column<XeroRow>[] {
  return headers.map(header => [header, () => null]);
}

export function createXeroWriter({
  currency,
  xeroOptions,
}: ExportOptions): ExportWriter {
  const { accountCode, taxedType, untaxedType } = xeroOptions;
  const columns: Column<XeroRow>[] = [
    ['*ContactName', ({ source }) => toSingleLine(source.client.name)],
    ['EmailAddress', ({ source }) => source.client.email],
    ...Array.from({ length: ADDRESS_LINE_COUNT }, (_, index) =>
      createAddressColumn(index),
    ),
    ...createEmptyColumns('POCity', 'PORegion', 'POPostalCode', 'POCountry'),
    ['*InvoiceNumber', ({ source }) => source.number],
    ['Reference', ({ source }) => toSingleLine(source.content.poNumber)],
    ['*InvoiceDate', ({ source }) => source.content.issueDate],
    ['*DueDate', ({ source }) => source.content.dueDate],
    ['Total', ({ source }) => toAmountCell(source.content.total, currency)],
    ...createEmptyColumns('InventoryItemCode'),
    ['*Description', row => row.description],
    ['*Quantity', row => toDecimalCell(row.quantityHundredths, 2)],
    ['*UnitAmount', row => toAmountCell(row.unitAmount, currency)],
    ...createEmptyColumns('Discount'),
    ['*AccountCode', () => accountCode],
    ['*TaxType', ({ tax }) => (tax === null ? untaxedType : taxedType)],
    ['TaxAmount', ({ tax }) => toAmountCell(tax ?? 0, currency)],
    ...createEmptyColumns('TrackingName1', 'TrackingOption1'),
    ...createEmptyColumns('TrackingName2', 'TrackingOption2'),
    ['Currency', () => currency],
    ...createEmptyColumns('BrandingTheme'),
  ];
  return {
    ...createCsvWriter(columns, ({ issuedInvoices }) =>
      issuedInvoices.map(invoice => listRows(invoice, currency)),
    ),
    limits: { blockCount: INVOICE_LIMIT, rowCount: Infinity },
  };
}
