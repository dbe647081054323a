import { buildInvoiceLine } from '../../test/invoiceFactories';
import { testFormatter } from '../../test/testFormatter';
import { formatLineDetail, formatQuantity } from './formatLine';

test.each([
  ['hour', 40, '0:40'],
  ['hour', 481, '8:01'],
  ['hour', 330, '5.5 h'],
  ['hour', 63, '1.05 h'],
  ['day', 100, '1 day'],
  ['day', 400, '4 days'],
  ['mile', 1840, '18.4 mi'],
  ['item', 250, '2.5'],
] as const)('prints %s quantity %i as %s', (unit, quantity, expected) => {
  expect(formatQuantity(testFormatter, { unit, quantity })).toBe(expected);
});

test('joins consecutive dates into ranges', () => {
  const dates = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-11'];

  expect(formatLineDetail(testFormatter, buildInvoiceLine({ dates }))).toBe(
    'Jan 4 – 6, Jan 11',
  );
});

test('counts scattered dates instead of listing them', () => {
  const dates = ['02', '04', '06', '08', '10'].map(day => `2027-01-${day}`);

  expect(formatLineDetail(testFormatter, buildInvoiceLine({ dates }))).toBe(
    '5 days, Jan 2 – 10',
  );
});
