import {
  buildInvoiceContent,
  buildInvoiceLine,
} from '../../test/invoiceFactories';
import { testFormatter } from '../../test/testFormatter';
import { toAmount } from '../money/arithmetic';
import { listSubtotalTexts } from './labels';

const SERVICE = buildInvoiceLine({ amount: toAmount(2000_00) });
const PARKING = buildInvoiceLine({ kind: 'expense', amount: toAmount(100_00) });
const DISCOUNT_AND_TAX = {
  discountRule: { kind: 'percent', percentThousandths: 10_000 },
  salesTaxThousandths: 8250,
} as const;

test('applies the discount before sales tax', () => {
  expect(
    buildInvoiceContent({ lines: [SERVICE], ...DISCOUNT_AND_TAX }),
  ).toMatchObject({ discount: 200_00, salesTax: 148_50, total: 1948_50 });
});

test.each(['expense', 'mileage', 'perDiem'] as const)(
  'neither discounts nor taxes a line of kind %s',
  kind => {
    const lines = [SERVICE, { ...PARKING, kind }];

    expect(buildInvoiceContent({ lines, ...DISCOUNT_AND_TAX }).total).toBe(
      2048_50,
    );
  },
);

test('limits a fixed discount to the services', () => {
  const content = buildInvoiceContent({
    lines: [SERVICE, PARKING],
    discountRule: { kind: 'amount', amount: toAmount(5000_00) },
  });

  expect(content).toMatchObject({ discount: 2000_00, total: 100_00 });
});

test('rounds half a cent of sales tax up', () => {
  const lines = [buildInvoiceLine({ amount: toAmount(10_10) })];

  expect(
    buildInvoiceContent({ lines, salesTaxThousandths: 5000 }).salesTax,
  ).toBe(51);
});

test('names the base of a percentage that excludes reimbursements', () => {
  const content = buildInvoiceContent({
    lines: [SERVICE, PARKING],
    ...DISCOUNT_AND_TAX,
  });

  expect(listSubtotalTexts(testFormatter, content)).toEqual([
    { label: 'Subtotal', value: '$2,100.00' },
    { label: 'Discount, 10% of $2,000.00', value: '−$200.00' },
    { label: 'Sales tax, 8.25% of $1,800.00', value: '$148.50' },
  ]);
});
