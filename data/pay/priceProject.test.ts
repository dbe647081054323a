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
import type { TimeEntry } from '../../models/records/timeEntry';

const lateShift = buildTimeEntry({ start: '15:00', end: '23:00' });
const earlyShift = buildTimeEntry({
  date: '2027-01-05',
  start: '07:00',
  end: '15:00',
});

function buildDays(daysOfMonth: string[], end = '17:00'): TimeEntry[] {
  return daysOfMonth.map(day =>
    buildTimeEntry({ date: `2027-01-${day}`, end }),
  );
}

describe('tiers', () => {
  test('fills the tiers of a date in start order', () => {
    const lines = priceEntries([
      buildTimeEntry({ start: '15:00', end: '21:00' }),
      buildTimeEntry({ start: '07:00', end: '12:00' }),
    ]);

    expect(summarizeLines(lines)).toEqual([
      ['regular', 300, 250_00],
      ['regular', 180, 150_00],
      ['overtime', 180, 225_00],
    ]);
  });

  test('pays no double time when overtime is off', () => {
    const terms = buildTerms({ overtimeAfterMinutes: null });

    expect(getTotal([buildTimeEntry({ end: '23:00' })], { terms })).toBe(
      700_00,
    );
  });

  test('stays at overtime when double time is off', () => {
    const terms = buildTerms({ doubleTimeAfterMinutes: null });

    expect(getTotal([buildTimeEntry({ end: '23:00' })], { terms })).toBe(
      850_00,
    );
  });

  test('rounds half of a whole-unit currency up', () => {
    const terms = buildTerms({ hourlyRate: toRate(3333_00) });

    expect(getTotal([buildTimeEntry({ end: '10:30' })], { terms })).toBe(5000);
  });

  test('derives a rate from unrounded inputs', () => {
    const terms = buildDayRateTerms({
      dayRate: toRate(650_0000),
      dayRateIncludesOvertime: true,
    });

    const lines = priceEntries([buildTimeEntry({ end: '22:00' })], { terms });

    expect(lines.map(line => line.rate)).toEqual([650_0000, 88_6364, 118_1818]);
  });
});

describe('entries outside the pay rules', () => {
  test('a flat project records hours and no pay', () => {
    const terms = buildTerms({ pricing: 'flat', kitFee: toAmount(75_00) });

    expect(
      priceEntries([buildTimeEntry({ end: '20:00' })], { terms }),
    ).toMatchObject([
      { kind: 'regular', workedMinutes: 660, amount: 0, isUnbilled: false },
    ]);
  });

  test('a non-billable entry counts as hours and causes no short turnaround', () => {
    const lines = priceEntries([
      { ...lateShift, isBillable: false },
      earlyShift,
    ]);

    expect(summarizeLines(lines)).toEqual([
      ['regular', 480, 0],
      ['regular', 480, 400_00],
    ]);
  });

  test('an entry that needs review has no lines and causes no short turnaround', () => {
    const lines = priceEntries([
      { ...lateShift, needsReview: true },
      earlyShift,
    ]);

    expect(summarizeLines(lines)).toEqual([['regular', 480, 400_00]]);
  });

  test.each([
    ['unbilled', true],
    ['billed', false],
    ['paid', false],
  ] as const)('imported %s history keeps its amount', (status, isUnbilled) => {
    const imported = { importId: 'import', amount: toAmount(123_45), status };

    expect(
      priceEntries([buildTimeEntry({ end: '23:00', imported })]),
    ).toMatchObject([
      { kind: 'imported', workedMinutes: 840, amount: 123_45, isUnbilled },
    ]);
  });
});

describe('turnaround', () => {
  const shortfallTerms = buildTerms({
    turnaround: {
      minimumMinutes: 600,
      multiplierPercent: 150,
      mode: 'shortfall',
    },
    dayTypePercents: DAY_TYPE_PERCENTS,
  });

  test('a waiver removes the premium of its date', () => {
    const workDays = [
      buildWorkDay({ workDate: '2027-01-05', isTurnaroundWaived: true }),
    ];

    expect(getTotal([lateShift, earlyShift], { workDays })).toBe(800_00);
  });

  test('the premium leaves out the kit fee and meal penalties', () => {
    const terms = buildTerms({
      kitFee: toAmount(75_00),
      mealPenalty: MEAL_PENALTY,
    });

    expect(priceEntries([lateShift, earlyShift], { terms })).toContainEqual(
      expect.objectContaining({ kind: 'turnaround', amount: 200_00 }),
    );
  });

  test('missed rest is paid for at most the paid minutes of the date', () => {
    const shortShift = buildTimeEntry({
      date: '2027-01-05',
      start: '03:00',
      end: '04:00',
    });

    const lines = priceEntries([lateShift, shortShift], {
      terms: shortfallTerms,
    });

    expect(lines.at(-1)).toMatchObject({ quantity: 60, amount: 25_00 });
  });

  test('the day type scales the rate of missed rest', () => {
    const lines = priceEntries([lateShift, earlyShift], {
      terms: shortfallTerms,
      workDays: [buildWorkDay({ workDate: '2027-01-05', dayType: 'holiday' })],
    });

    expect(lines.at(-1)).toMatchObject({ quantity: 120, amount: 100_00 });
  });
});

describe('meal penalties', () => {
  const terms = buildTerms({ mealPenalty: MEAL_PENALTY });
  const listPenalties = (entries: TimeEntry[]) =>
    priceEntries(entries, { terms })
      .filter(line => line.kind === 'mealPenalty')
      .map(line => line.amount);

  test('repeats the last amount', () => {
    expect(listPenalties([buildTimeEntry({ end: '17:01' })])).toEqual([
      8_50, 11_00, 13_50, 13_50, 13_50,
    ]);
  });

  test.each([
    ['12:29', [8_50, 11_00]],
    ['12:30', []],
  ])('a gap from 12:00 to %s gives %j', (start, expected) => {
    expect(
      listPenalties([
        buildTimeEntry({ start: '07:00', end: '12:00' }),
        buildTimeEntry({ start, end: '14:00' }),
      ]),
    ).toEqual(expected);
  });

  test('counts a short gap that leads into a meal', () => {
    expect(
      listPenalties([
        buildTimeEntry({ start: '06:00', end: '12:00' }),
        buildTimeEntry({
          start: '12:20',
          end: '15:00',
          breaks: [{ start: '12:20', end: '12:50' }],
        }),
      ]),
    ).toEqual([8_50]);
  });

  test('restarts the list with each stretch', () => {
    const entry = buildTimeEntry({
      start: '06:00',
      end: '19:20',
      breaks: [{ start: '12:40', end: '13:10' }],
    });

    expect(listPenalties([entry])).toEqual([8_50, 11_00, 8_50]);
  });

  test('measures a stretch without rounding', () => {
    const entry = buildTimeEntry({ end: '15:05', roundingMinutes: 30 });

    expect(listPenalties([entry])).toEqual([8_50]);
  });
});

describe('fees and day types', () => {
  const terms = buildTerms({
    kitFee: toAmount(75_00),
    mealPenalty: MEAL_PENALTY,
    dayTypePercents: DAY_TYPE_PERCENTS,
  });
  const entries = [buildTimeEntry({ end: '15:30' })];

  test.each([
    [{}, 408_50],
    [{ isKitFeeWaived: true }, 333_50],
    [{ isMealPenaltyWaived: true }, 400_00],
    [{ dayType: 'holiday' as const }, 733_50],
  ])('a date with %j pays %i', (choices, expected) => {
    const workDays = [buildWorkDay(choices)];

    expect(getTotal(entries, { terms, workDays })).toBe(expected);
  });

  test('ignores a day type when the terms have none', () => {
    const workDays = [buildWorkDay({ dayType: 'travel' })];

    expect(getTotal(entries, { workDays })).toBe(325_00);
  });
});

describe('weekly overtime', () => {
  const terms = buildTerms({
    weeklyOvertimeAfterMinutes: 2400,
    dayTypePercents: DAY_TYPE_PERCENTS,
  });
  const sixDays = buildDays(['04', '05', '06', '07', '08', '09']);

  test('applies with daily overtime off', () => {
    const entries = buildDays(['04', '05', '06', '07'], '22:00');

    expect(
      getTotal(entries, { terms: { ...terms, overtimeAfterMinutes: null } }),
    ).toBe(2900_00);
  });

  test('is not paid on a date scaled above 100%', () => {
    const workDays = [
      buildWorkDay({ workDate: '2027-01-09', dayType: 'sixthDay' }),
    ];

    expect(getTotal(sixDays, { terms, workDays })).toBe(2600_00);
  });

  test('does not count a date scaled above 100%', () => {
    const workDays = [buildWorkDay({ dayType: 'holiday' })];

    expect(getTotal(sixDays, { terms, workDays })).toBe(2800_00);
  });

  test('restarts on the first day of the week', () => {
    expect(getTotal(sixDays, { terms, weekStartDay: 6 })).toBe(2400_00);
  });

  test('does not apply to a day rate', () => {
    const dayRateTerms = buildDayRateTerms({
      weeklyOvertimeAfterMinutes: 2400,
    });

    expect(getTotal(sixDays, { terms: dayRateTerms })).toBe(3000_00);
  });
});
