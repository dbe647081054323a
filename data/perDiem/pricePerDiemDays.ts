import { scaleHalfUp } from '../../utils/arithmetic';
import { groupBy, sortBy } from '../../utils/collections';
import { convertAmountToRate, multiplyRate, toRate } from '../money/arithmetic';
import { FULL_DAY_PERCENT, TRAVEL_DAY_PERCENT } from './listUnbilledDays';
import type {
  DailyRate,
  DailyRateResult,
  PerDiemCharge,
  PerDiemDay,
  PerDiemPrice,
} from '../../models/perDiem';
import type { CalendarDate } from '../../models/time';

type Day = { workDate: CalendarDate; percent: number; isAdded?: boolean };

type PricingOptions = {
  days: PerDiemDay[];
  /** Days that the user adds, or subtracts when negative. */
  dayAdjustment: number;
  /** The date whose rate prices added days when `days` is empty. */
  defaultDate: CalendarDate;
  getDailyRate: (date: CalendarDate) => DailyRateResult;
};

/** False for the remainder of a former travel day. */
function isCountedDay(day: Day): boolean {
  return day.percent >= TRAVEL_DAY_PERCENT;
}

/** Adds full days at the last date's rate, or subtracts the latest full days first. */
function adjustDays({
  days,
  dayAdjustment,
  defaultDate,
}: PricingOptions): Day[] {
  if (dayAdjustment >= 0) {
    const addedDay = {
      workDate: days.at(-1)?.workDate ?? defaultDate,
      percent: FULL_DAY_PERCENT,
      isAdded: true,
    };
    return [...days, ...Array.from({ length: dayAdjustment }, () => addedDay)];
  }
  const subtractedDays = new Set(
    sortBy(days.filter(isCountedDay), day => day.percent).slice(dayAdjustment),
  );
  return days.filter(day => !subtractedDays.has(day));
}

function createCharge(
  { amount, placeName, percent }: DailyRate & Day,
  days: Day[],
): PerDiemCharge {
  const rate = toRate(
    scaleHalfUp(convertAmountToRate(amount), percent, FULL_DAY_PERCENT),
  );
  return {
    placeName,
    percent,
    dayCount: days.length,
    workDates: days.filter(day => !day.isAdded).map(day => day.workDate),
    rate,
    amount: multiplyRate(rate, days.length, 1),
  };
}

export function pricePerDiemDays(options: PricingOptions): PerDiemPrice {
  const dayCount = options.days.filter(isCountedDay).length;
  const ratedDays: (DailyRate & Day)[] = [];
  for (const day of adjustDays(options)) {
    const dailyRate = options.getDailyRate(day.workDate);
    if ('reason' in dailyRate) {
      const { reason } = dailyRate;
      return { status: 'missingRate', dayCount, reason, date: day.workDate };
    }
    ratedDays.push({ ...day, ...dailyRate });
  }
  const groups = groupBy(
    sortBy(ratedDays, day => -day.percent),
    day => [day.percent, day.amount, day.placeName].join(),
  );
  const charges = [...groups.values()].flatMap(days =>
    days[0] ? createCharge(days[0], days) : [],
  );
  return { status: 'priced', dayCount, days: options.days, charges };
}
