import { buildProjectPerDiem } from '../../test/expenseFactories';
import { toAmount } from '../money/arithmetic';
import { findDailyRate } from './findDailyRate';
import { findPerDiemAreas } from './findPerDiemAreas';
import { loadBundledPerDiemFile } from './loadBundledPerDiemFile';
import type { DailyRateResult } from '../../models/perDiem';
import type { ProjectPerDiem } from '../../models/records/projectPerDiem';

const FILES = [loadBundledPerDiemFile()];

function findRate(
  fields: Partial<ProjectPerDiem>,
  date = '2027-03-10',
): DailyRateResult {
  return findDailyRate(FILES, buildProjectPerDiem(fields), date);
}

test.each([
  ['90210', '2025-03-10', 191, 86],
  ['90210', '2027-03-10', 199, 86],
  ['10001', '2027-03-10', 296, 92],
  ['30301', '2027-03-10', 207, 86],
  ['59001', '2027-03-10', 113, 68],
])('ZIP %s on %s is lodging $%d and M&IE $%d', (zip, date, lodging, mie) => {
  expect(findPerDiemAreas(FILES, zip, date)).toMatchObject([
    { lodging: lodging * 100, mie: mie * 100 },
  ]);
});

test('the bundled table has 40,426 ZIPs', () => {
  const zips = Array.from({ length: 100_000 }, (_, index) =>
    String(index).padStart(5, '0'),
  );

  expect(
    zips.filter(zip => findPerDiemAreas(FILES, zip, '2027-03-10')?.length),
  ).toHaveLength(40_426);
});

test.each([
  ['2024-09-30', { reason: 'dateNotCovered' }],
  ['2024-10-01', { amount: 86_00, placeName: 'Los Angeles, CA' }],
  ['2027-09-30', { amount: 86_00, placeName: 'Los Angeles, CA' }],
  ['2027-10-01', { reason: 'dateNotCovered' }],
])('fiscal years start on October 1, so %s gives %j', (date, expected) => {
  expect(findRate({}, date)).toEqual(expected);
});

test.each(['96813', '99501', '00901', '9021', 'abcde'])(
  'ZIP %s has no rate',
  zip => {
    expect(findRate({ zip })).toEqual({ reason: 'zipNotFound' });
  },
);

test('a ZIP in several areas needs a choice', () => {
  expect(findRate({ zip: '01054' })).toEqual({ reason: 'areaNotChosen' });
});

test('a ZIP in several areas uses the chosen one', () => {
  expect(findRate({ zip: '01054', areaId: 'standard' })).toEqual({
    amount: 68_00,
    placeName: 'Standard rate',
  });
});

test('an agreed amount replaces the GSA rate', () => {
  expect(findRate({ agreedAmount: toAmount(60_00) })).toEqual({
    amount: 60_00,
    placeName: null,
  });
});
