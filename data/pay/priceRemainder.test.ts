import { buildTerms, buildTimeEntry } from '../../test/factories';
import {
  buildDayRateTerms,
  buildWorkDay,
  DAY_TYPE_PERCENTS,
  getTotal,
  MEAL_PENALTY,
  priceEntries,
  summarizeLines,
} from '../../test/payFactories';
import { toAmount, toRate } from '../money/arithmetic';

const day = buildTimeEntry({ start: '09:00', end: '17:00' });
const evening = buildTimeEntry({ start: '19:00', end: '21:00' });
const both = [day, evening];

test('bills 2 hours added to 8 billed ones as overtime', () => {
  expect(getTotal(both, { billedLines: priceEntries([day]) })).toBe(150_00);
});

test('gives the remainder to an entry that starts before the billed one', () => {
  const lines = priceEntries(both, { billedLines: priceEntries([evening]) });

  expect(summarizeLines(lines)).toEqual([
    ['regular', 360, 300_00],
    ['overtime', 120, 150_00],
  ]);
});

test('bills the day rate and the kit fee once', () => {
  const terms = buildDayRateTerms({ kitFee: toAmount(75_00) });
  const billedLines = priceEntries([evening], { terms });

  expect(summarizeLines(priceEntries(both, { terms, billedLines }))).toEqual([
    ['dayRate', 480, 0],
  ]);
});

test('bills only the meal penalties that added work causes', () => {
  const terms = buildDayRateTerms({ mealPenalty: MEAL_PENALTY });
  const morning = buildTimeEntry({ start: '07:00', end: '13:30' });
  const extension = buildTimeEntry({ start: '13:30', end: '14:00' });
  const billedLines = priceEntries([morning], { terms });

  expect(getTotal([morning, extension], { terms, billedLines })).toBe(11_00);
});

test('carries the premium of a short turnaround that was found after billing', () => {
  const night = buildTimeEntry({
    date: '2027-01-03',
    start: '20:00',
    end: '01:00',
  });

  const lines = priceEntries([night, ...both], {
    billedLines: priceEntries([day]),
  });

  expect(summarizeLines(lines.filter(it => it.entryId === evening.id))).toEqual(
    [
      ['overtime', 120, 150_00],
      ['turnaround', 0, 200_00],
      ['turnaround', 0, 75_00],
    ],
  );
});

test('does not reprice billed hours after a raise', () => {
  const terms = buildTerms({ hourlyRate: toRate(100_0000) });

  expect(getTotal(both, { terms, billedLines: priceEntries([day]) })).toBe(
    300_00,
  );
});

test('bills the last hours of the date after its thresholds were lowered', () => {
  const lines = priceEntries(both, {
    terms: buildTerms({
      overtimeAfterMinutes: 360,
      doubleTimeAfterMinutes: 540,
    }),
    billedLines: priceEntries([day]),
  });

  expect(summarizeLines(lines)).toEqual([
    ['overtime', 60, 75_00],
    ['doubleTime', 60, 100_00],
  ]);
});

test('bills the other half when a billed half day becomes a full day', () => {
  const terms = buildDayRateTerms({ dayTypePercents: DAY_TYPE_PERCENTS });
  const billedLines = priceEntries([evening], {
    terms,
    workDays: [buildWorkDay({ dayType: 'half' })],
  });

  expect(getTotal(both, { terms, billedLines })).toBe(250_00);
});

test('bills nothing when a billed full day becomes a half day', () => {
  const terms = buildDayRateTerms({ dayTypePercents: DAY_TYPE_PERCENTS });
  const billedLines = priceEntries([evening], { terms });
  const workDays = [buildWorkDay({ dayType: 'half' })];

  expect(getTotal(both, { terms, billedLines, workDays })).toBe(0);
});

test('counts billed hours toward a day rate that replaced hourly pay', () => {
  const billedLines = priceEntries([day]);

  expect(getTotal(both, { terms: buildDayRateTerms(), billedLines })).toBe(
    100_00,
  );
});

test('counts the billed hours of an entry that another device deleted', () => {
  expect(getTotal([evening], { billedLines: priceEntries([day]) })).toBe(
    150_00,
  );
});
