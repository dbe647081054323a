import * as fc from 'fast-check';

import { sumBy } from '../../utils/arithmetic';
import { deductNegativeRows } from './deductNegativeRows';
import { createFlatRow } from './listAccountingRows';

import type { ExportedInvoice } from './types';

function buildRow(item: string, amount: number, isTaxable = true) {
  return { ...createFlatRow({} as ExportedInvoice, item, amount), isTaxable };
}

test('deducts a refund from a service before the sales tax', () => {
  const rows = [
    buildRow('Expense', -30_00, false),
    buildRow('Sales tax', 40_00, false),
    buildRow('Regular', 500_00),
  ];

  expect(deductNegativeRows(rows, 'USD')).toMatchObject([
    { item: 'Sales tax', amount: 40_00 },
    { item: 'Regular', amount: 470_00 },
  ]);
});

test('keeps the sum of any rows, with no negative amount', () => {
  const rowArbitrary = fc
    .tuple(
      fc.constantFrom('Regular', 'Overtime', 'Expense'),
      fc.integer({ min: -500_00, max: 900_00 }),
      fc.boolean(),
    )
    .map(fields => buildRow(...fields));

  fc.assert(
    fc.property(fc.array(rowArbitrary), rows => {
      const total = sumBy(rows, row => row.amount);
      fc.pre(total >= 0);

      const deductedRows = deductNegativeRows(rows, 'USD');

      expect(sumBy(deductedRows, row => row.amount)).toBe(total);
      expect(deductedRows.filter(row => row.amount < 0)).toEqual([]);
    }),
    { seed: 1 },
  );
});
