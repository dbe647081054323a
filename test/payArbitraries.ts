import * as fc from 'fast-check';
import { toAmount, toRate } from '../data/money/arithmetic';
import { dayTypeSchema } from '../models/records/workDay';
import { addDays } from '../utils/calendarDate';
import { MS_PER_MINUTE } from '../utils/duration';
import { buildTerms, buildTimeEntry } from './factories';
import { buildWorkDay, DAY_TYPE_PERCENTS, MEAL_PENALTY } from './payFactories';
import type { PayTerms } from '../models/records/payTerms';
import type { TimeEntry } from '../models/records/timeEntry';
import type { WorkDay } from '../models/records/workDay';
import type { CalendarDate } from '../models/time';

const FIRST_DATE = '2027-01-04';
const ENTRY_DEFAULTS = buildTimeEntry();

function generateInteger(min: number, max: number): fc.Arbitrary<number> {
  return fc.noBias(fc.integer({ min, max }));
}

function generateOptional<T>(value: fc.Arbitrary<T>): fc.Arbitrary<T | null> {
  return fc.option(value, { freq: 3 });
}

export function generateDate(dayCount: number): fc.Arbitrary<CalendarDate> {
  return generateInteger(0, dayCount - 1).map(day => addDays(FIRST_DATE, day));
}

export const termsArbitrary: fc.Arbitrary<PayTerms> = fc
  .record({
    pricing: fc.constantFrom('hourly' as const, 'dayRate' as const),
    hourlyRate: generateInteger(10_0000, 200_0000).map(toRate),
    dayRate: generateInteger(100_0000, 2000_0000).map(toRate),
    dayRateMinutes: fc.constantFrom(480, 600, 720, 840),
    dayRateIncludesOvertime: fc.boolean(),
    overtimeAfterMinutes: generateOptional(generateInteger(240, 600)),
    doubleTimeAfterMinutes: generateOptional(generateInteger(600, 840)),
    weeklyOvertimeAfterMinutes: generateOptional(generateInteger(300, 1500)),
    turnaround: generateOptional(
      fc.record({
        minimumMinutes: fc.constantFrom(600, 720, 3240),
        multiplierPercent: fc.constantFrom(125, 150, 200),
        mode: fc.constantFrom('wholeDay' as const, 'shortfall' as const),
      }),
    ),
    mealPenalty: generateOptional(fc.constant(MEAL_PENALTY)),
    kitFee: generateOptional(generateInteger(1, 200_00).map(toAmount)),
    dayTypePercents: generateOptional(fc.constant(DAY_TYPE_PERCENTS)),
  })
  .map(fields => buildTerms({ ...fields }));

export function generateWorkDay(dayCount: number): fc.Arbitrary<WorkDay> {
  return fc
    .record({
      workDate: generateDate(dayCount),
      dayType: generateOptional(fc.constantFrom(...dayTypeSchema.options)),
      isTurnaroundWaived: fc.boolean(),
      isMealPenaltyWaived: fc.boolean(),
      isKitFeeWaived: fc.boolean(),
    })
    .map(buildWorkDay);
}

/** An unrounded entry with one break. Entries of one date can overlap. */
export function generateEntry(dayCount: number): fc.Arbitrary<TimeEntry> {
  return fc
    .record({
      workDate: generateDate(dayCount),
      startMinute: generateInteger(0, 1439),
      firstMinutes: generateInteger(1, 540),
      breakMinutes: generateInteger(1, 90),
      lastMinutes: generateInteger(1, 480),
    })
    .map(({ workDate, startMinute, ...parts }) => {
      const startMs = Date.parse(workDate) + startMinute * MS_PER_MINUTE;
      const breakStartMs = startMs + parts.firstMinutes * MS_PER_MINUTE;
      const breakEndMs = breakStartMs + parts.breakMinutes * MS_PER_MINUTE;
      const shift = {
        workDate,
        startMs,
        endMs: breakEndMs + parts.lastMinutes * MS_PER_MINUTE,
        startOffsetMinutes: 0,
        endOffsetMinutes: 0,
        breaks: [{ startMs: breakStartMs, endMs: breakEndMs }],
      };
      return { ...ENTRY_DEFAULTS, shift };
    });
}

export function generateEntries(dayCount: number): fc.Arbitrary<TimeEntry[]> {
  return fc
    .array(generateEntry(dayCount), { minLength: 1, maxLength: 10 })
    .map(entries =>
      entries.map((entry, index) => ({ ...entry, id: `entry-${index}` })),
    );
}
