import { buildTerms, buildTimeEntry } from '../../test/factories';
import { buildDayRateTerms, priceEntries } from '../../test/payFactories';
import { testFormatter } from '../../test/testFormatter';
import { toAmount, toRate } from '../money/arithmetic';
import { listBreakdownRows } from './listBreakdownRows';
import type { PayLine } from '../../models/payLine';

const morning = buildTimeEntry({ start: '09:00', end: '09:30' });
const noon = buildTimeEntry({ start: '12:00', end: '12:30' });

function listDetails(lines: PayLine[]): string[] {
  return listBreakdownRows(lines, testFormatter).map(row => row.detail);
}

test('shows decimal hours only where they are exact', () => {
  const lines = priceEntries([buildTimeEntry({ end: '17:40' })]);

  expect(listDetails(lines)).toEqual(['8 h × $50', '40 min × $75']);
});

test('shows no product that differs from the amount', () => {
  const terms = buildTerms({ hourlyRate: toRate(40_2500) });

  expect(listDetails(priceEntries([morning, noon], { terms }))).toEqual([
    '1 h',
  ]);
});

test('says that another entry carries the day rate', () => {
  const lines = priceEntries([morning, noon], { terms: buildDayRateTerms() });

  expect(listDetails(lines.slice(1))).toEqual([
    '0.5 h, paid with another entry',
  ]);
});

test('counts a day rate once per date', () => {
  const entries = [morning, noon, buildTimeEntry({ date: '2027-01-05' })];

  expect(
    listDetails(priceEntries(entries, { terms: buildDayRateTerms() })),
  ).toEqual(['2 days × $500']);
});

test('leaves out a tier whose minutes an adjustment has moved', () => {
  const lines = priceEntries([morning]);
  const reversal = lines.map(line => ({
    ...line,
    quantity: -30,
    amount: toAmount(-25_00),
  }));

  expect(listDetails([...lines, ...reversal])).toEqual([]);
});
