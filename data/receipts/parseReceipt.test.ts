import * as fc from 'fast-check';
import {
  createSampleReceipt,
  layOutReceipt,
} from '../../dev/fakes/expenses/sampleReceipt';
import { parseReceipt } from './parseReceipt';
import type { ReceiptRow } from '../../dev/fakes/expenses/sampleReceipt';
import type { ReceiptFields } from '../../models/receipt';

const US_OPTIONS = { latestDate: '2027-01-15', isDayFirst: false };

function parseRows(...rows: ReceiptRow[]): ReceiptFields {
  return parseReceipt(layOutReceipt(rows), US_OPTIONS);
}

test('reads 53.47 from subtotal 42.00, tax 3.47, tip 8.00, total 53.47 and cash 60.00', () => {
  expect(parseRows(...createSampleReceipt('2027-01-12'))).toEqual({
    amount: 53_47,
    date: '2027-01-12',
    merchant: 'Sunset Grill',
    category: 'meals',
  });
});

test('reads lines in any order, as a reader returns labels and amounts in separate blocks', () => {
  const lines = layOutReceipt(createSampleReceipt('2027-01-12')).reverse();

  expect(parseReceipt(lines, US_OPTIONS).amount).toBe(53_47);
});

test('leaves every field empty without text', () => {
  expect(parseRows()).toEqual({
    amount: null,
    date: null,
    merchant: null,
    category: null,
  });
});

test('never throws on arbitrary text', () => {
  const row = fc.oneof(fc.string(), fc.stringMatching(/^[\d.,/:$()total -]*$/));

  fc.assert(
    fc.property(fc.array(row), rows => {
      expect(() => parseRows(...rows)).not.toThrow();
    }),
    { seed: 4, numRuns: 50 },
  );
});

describe('amount', () => {
  test.each<[string, string[], number | null]>([
    ['a lone total', ['Total $18.40'], 18_40],
    ['thousands', ['TOTAL 1,204.50'], 1204_50],
    ['a decimal comma', ['TOTAL 1.204,50'], 1204_50],
    ['a misread label', ['T0TA1 18.40'], 18_40],
    ['an amount below its label', ['Amount due', '$18.40'], 18_40],
    [
      'a total before a larger saving',
      ['Total 9.00', 'Total savings 14.00'],
      9_00,
    ],
    ['a total before its tax', ['Total 21.60', 'Total tax 1.60'], 21_60],
    [
      'a total before a zero balance',
      ['Total 21.60', 'Balance due 0.00'],
      21_60,
    ],
    [
      'the total after a tip',
      ['Subtotal 20.00', 'Tax 1.60', 'Total 21.60', 'Tip 4.00', 'Total 25.60'],
      25_60,
    ],
    ['no suggested tip', ['Total 20.00', '18% tip 3.60 total 23.60'], 20_00],
    [
      'a total after a discount',
      ['Subtotal 30.00', 'Coupon 5.00-', 'Total 25.00'],
      25_00,
    ],
    [
      'amounts shifted up a row',
      ['40.00', 'Subtotal 3.20', 'Tax 43.20', 'Total'],
      43_20,
    ],
    [
      'amounts shifted down a row',
      ['Subtotal', 'Tax 40.00', 'Total 3.20', '43.20'],
      43_20,
    ],
    ['cash less change', ['Tape 12.40', 'Cash 20.00', 'Change 7.60'], 12_40],
    ['a Discover slip', ['DISCOVER 31.10'], 31_10],
    ['a total after savings', ['Total after savings 25.00'], 25_00],
    ['a balance beside its tax', ['TAX 1.60 BAL 21.60'], 21_60],
    ['no gift card balance', ['Total 9.00', 'Balance left 41.00'], 9_00],
    ['letters as digits', ['Total 1S.l0'], 15_10],
    ['a total without its decimal point', ['Total $21 60'], 21_60],
    ['no time as a total', ['Total time 2:30'], null],
    [
      'subtotal plus tax for an illegible total',
      ['Subtotal 20.00', 'Tax 1.60', 'Total #?'],
      21_60,
    ],
    [
      'nothing from a photo cut above the total',
      ['Subtotal 20.00', 'Tax 1.60'],
      null,
    ],
    [
      'no shifted tax as the total',
      ['Subtotal 4.00', 'Tax 40.00', 'Total 3.20'],
      null,
    ],
    ['a total in whole dollars', ['Total $25'], 25_00],
    ['the only amount', ['Lane 4', 'Toll $7.00'], 7_00],
    ['no item as an illegible total', ['Tape 12.40', 'Total #?'], null],
    ['an unsigned refund as negative', ['Refund total 21.64'], -21_64],
    [
      'no total below a suggested tip',
      [
        'Total 20.00',
        '15% tip 3.00',
        'Total 23.00',
        '20% tip 4.00',
        'Total 24.00',
      ],
      20_00,
    ],
    [
      'the total below a paid tip rate',
      ['Total 20.00', 'Tip 15% 3.00', 'Total 23.00'],
      23_00,
    ],
    ['a card slip', ['VISA ****0000', 'Amount: $31.10'], 31_10],
    ['a refund as negative', ['Total ($12.99)'], -12_99],
    ['no refund from a dotted leader', ['Total-----12.99'], 12_99],
    ['no refund from a negative payment', ['VISA -12.99'], 12_99],
    ['nothing from items alone', ['Tape 12.40', 'Gloves 8.00'], null],
    ['nothing from a subtotal alone', ['Subtotal 20.40'], null],
    ['nothing from cash that got change', ['Cash 20.00', 'Change 3.10'], null],
  ])('reads %s', (_name, rows, expected) => {
    expect(parseRows(...rows).amount).toBe(expected);
  });
});

describe('date', () => {
  test.each([
    ['1/5/27', '2027-01-05'],
    ['01/05/2027 9:14 PM', '2027-01-05'],
    ['01/05/202709:14PM', '2027-01-05'],
    ['01/05/2712:14', '2027-01-05'],
    ['01-05-27', '2027-01-05'],
    ['2027-01-05', '2027-01-05'],
    ['January 5, 2027', '2027-01-05'],
    ["Jan05'27 09:14PM", '2027-01-05'],
    ['5 Jan 2027', '2027-01-05'],
    ['05 Jan 27 08:01', '2027-01-05'],
    ['Jan 5 10:30', null],
    ['24.12.2026', '2026-12-24'],
    ['01/0512027', '2027-01-05'],
    ['O1/O5/2O27', '2027-01-05'],
    ['Drive Thru 01/05/27', '2027-01-05'],
    ['Decaf 2.25', null],
    ['2 Margaritas 18.00', null],
    ['02/30/2026', null],
    ['03/01/2027', null],
    ['Offer expires 01/10/2027', null],
    ['Ref 0412-03-1127-4410', null],
  ])('reads %s as %s', (text, expected) => {
    expect(parseRows(text).date).toBe(expected);
  });

  test('prefers the date beside a time', () => {
    expect(parseRows('Opened 12/01/26', '01/05/27 9:14').date).toBe(
      '2027-01-05',
    );
  });

  test('prefers any other date to an expiry with a time', () => {
    expect(parseRows('01/05/27', 'Expires 01/10/27 11:59 PM').date).toBe(
      '2027-01-05',
    );
  });

  test('reads the day first where that is the custom', () => {
    const options = { ...US_OPTIONS, isDayFirst: true };

    expect(parseReceipt(layOutReceipt(['03/04/26']), options).date).toBe(
      '2026-04-03',
    );
  });
});

describe('merchant', () => {
  test.each<[string, string[], string | null]>([
    [
      'the name above the address',
      ['Customer copy', 'Pier Deli', '12 Example St'],
      'Pier Deli',
    ],
    ['a name without its greeting', ['Welcome to Pier Deli'], 'Pier Deli'],
    ['a name without its store number', ['PIER BBQ #204'], 'Pier BBQ'],
    [
      'a chain from the small print',
      ['Store 12', 'Nails 4.00', 'www.homedepot.com'],
      'Home Depot',
    ],
    ['no chain from an item', ['Pier Deli', 'Starbucks can 3.00'], 'Pier Deli'],
    ['no chain from a street', ['Pier Deli', '9 Marriott Drive'], 'Pier Deli'],
    ['no chain from the end of a name', ['Smith & Sears'], 'Smith & Sears'],
    [
      'no chain from the start of a name',
      ['Ross Street Cafe'],
      'Ross Street Cafe',
    ],
    [
      'no chain from an item without a price',
      ['Pier Deli', '12 Example St', 'Cola 2.00', 'Tea 3.00', 'Starbucks can'],
      'Pier Deli',
    ],
    [
      'no chain from a delivery service',
      ['Pier Deli', 'Uber Eats'],
      'Pier Deli',
    ],
    [
      'no chain from a similar surname',
      ['Marshall Hardware'],
      'Marshall Hardware',
    ],
    ['a chain with one misread letter', ['WALGRFENS'], 'Walgreens'],
    [
      'a common word with one misread letter',
      ['Pier Reslaurant'],
      'Pier Restaurant',
    ],
    ['letters for misread digits', ['C0RNER De1i'], 'CORNER Deli'],
    ['nothing from an address', ['12 Example St', 'Burbank, CA 91505'], null],
  ])('reads %s', (_name, rows, expected) => {
    expect(parseRows(...rows).merchant).toBe(expected);
  });
});

describe('category', () => {
  test.each([
    ['meals', ['The Anchor', 'Server: 12', 'Fish tacos 14.00']],
    ['travel', ['Quick Stop', 'Pump 4', 'Unleaded 41.00']],
    ['lodging', ['Canyon Motor Inn', 'Breakfast 9.00', 'Room 120.00']],
    ['equipment', ['Photo Shop', 'Tripod 140.00']],
    ['supplies', ['Grip House', 'Gaffer tape 24.00']],
    ['other', ['Main Florist', 'Total 30.00']],
  ])('reads %s', (expected, rows) => {
    expect(parseRows(...rows).category).toBe(expected);
  });
});
