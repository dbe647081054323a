import { createGetUtcOffset } from '../../dev/fakes/core/createFakeClock';
import crewPayCases from '../../test/cases/crewPay.json';
import payCases from '../../test/cases/pay.json';
import { buildTimeEntry } from '../../test/factories';
import { formatDecimal, parseDecimal } from '../format/decimal';
import { sumAmounts, toAmount, toRate } from '../money/arithmetic';
import { NO_BILLING } from './billing';
import { ORDINARY_DAY_PERCENT } from './getDayRules';
import { getPaidMinutes } from './getPaidMinutes';
import { getTermsOnDate } from './getTermsOnDate';
import { priceProject } from './priceProject';
import type { PayTerms } from '../../models/records/payTerms';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { RoundingMinutes } from '../../models/time';

type CaseTerms = {
  effectiveFrom: string | null;
  pricing: PayTerms['pricing'];
  hourlyRate: string;
  dayRate: string;
  dayRateHours: number;
  otAfterHours: number | null;
  dtAfterHours: number | null;
  turnaroundMinHours: number | null;
  turnaroundMultiplier: number | null;
  dayRateIncludesOvertime?: boolean | null;
  turnaroundMode?: string | null;
  mealPenalty?: { afterHours: number; amounts: string[] } | null;
  kitFee?: string | null;
  weeklyOtAfterHours?: number | null;
};

type CaseEntry = {
  date: string;
  start: string;
  end: string;
  breaks?: { start: string; end: string }[];
  workDate?: string | null;
  dayPercent?: number | null;
  billable?: boolean;
};

type PayCase = {
  name: string;
  timeZone: string;
  roundingMinutes: RoundingMinutes;
  terms: CaseTerms[];
  entries: CaseEntry[];
  expected: { paidMinutes: number[]; total: string };
};

function parseMoney(text: string, scale: number): number {
  const value = parseDecimal(text, scale, '.');
  if (value === null) {
    throw new RangeError(`text must have at most ${scale} decimals: ${text}`);
  }
  return value;
}

function convertHours(hours: number): number {
  return Math.round(hours * 60);
}

function convertThreshold(hours: number | null = null): number | null {
  return hours === null ? null : convertHours(hours);
}

function convertTerms(terms: CaseTerms): PayTerms {
  const { turnaroundMinHours, turnaroundMultiplier, mealPenalty } = terms;
  return {
    effectiveFrom: terms.effectiveFrom,
    pricing: terms.pricing,
    hourlyRate: toRate(parseMoney(terms.hourlyRate, 4)),
    dayRate: toRate(parseMoney(terms.dayRate, 4)),
    dayRateMinutes: convertHours(terms.dayRateHours),
    dayRateIncludesOvertime: terms.dayRateIncludesOvertime ?? false,
    overtimeAfterMinutes: convertThreshold(terms.otAfterHours),
    doubleTimeAfterMinutes: convertThreshold(terms.dtAfterHours),
    weeklyOvertimeAfterMinutes: convertThreshold(terms.weeklyOtAfterHours),
    turnaround:
      turnaroundMinHours && turnaroundMultiplier
        ? {
            minimumMinutes: convertHours(turnaroundMinHours),
            multiplierPercent: Math.round(turnaroundMultiplier * 100),
            mode:
              terms.turnaroundMode === 'shortfall' ? 'shortfall' : 'wholeDay',
          }
        : null,
    mealPenalty: mealPenalty
      ? {
          afterMinutes: convertHours(mealPenalty.afterHours),
          amounts: mealPenalty.amounts.map(it => toAmount(parseMoney(it, 2))),
        }
      : null,
    kitFee: terms.kitFee ? toAmount(parseMoney(terms.kitFee, 2)) : null,
    dayTypePercents: null,
  };
}

function getWorkDate(entry: CaseEntry): string {
  return entry.workDate ?? entry.date;
}

function convertEntries(payCase: PayCase): TimeEntry[] {
  return payCase.entries.map((entry, index) =>
    buildTimeEntry({
      id: String(index).padStart(4, '0'),
      date: entry.date,
      workDate: getWorkDate(entry),
      start: entry.start,
      end: entry.end,
      breaks: entry.breaks,
      isBillable: entry.billable ?? true,
      roundingMinutes: payCase.roundingMinutes,
      getUtcOffset: createGetUtcOffset(payCase.timeZone),
    }),
  );
}

function runCase(payCase: PayCase): PayCase['expected'] {
  const history = payCase.terms.map(convertTerms);
  const entries = convertEntries(payCase);
  const getDayPercent = (date: string): number =>
    payCase.entries
      .filter(entry => getWorkDate(entry) === date)
      .map(entry => entry.dayPercent)
      .find(percent => typeof percent === 'number') ?? ORDINARY_DAY_PERCENT;
  const days = priceProject({
    entries,
    getRules: date => ({
      terms: getTermsOnDate(history, date),
      dayPercent: getDayPercent(date),
    }),
    weekStartDay: 1,
    billing: NO_BILLING,
  });
  return {
    paidMinutes: entries.map(getPaidMinutes),
    total: formatDecimal(sumAmounts(days.flatMap(day => day.lines)), 2, 2),
  };
}

describe.each([
  ['pay.json', payCases as PayCase[]],
  ['crewPay.json', crewPayCases as PayCase[]],
])('%s', (_fileName, cases) => {
  for (const payCase of cases) {
    test(payCase.name, () => {
      expect(runCase(payCase)).toEqual(payCase.expected);
    });
  }
});
