import { MINUTES_PER_HOUR } from '../../utils/duration';
import { formatDecimal } from '../format/decimal';
import { formatDuration, formatCount } from '../format/text';
import { formatHoursInput } from '../forms/fieldSchemas';
import { TIER_PERCENTS } from './tiers';
import type { PayLine, PayTier } from '../../models/payLine';
import type { PayTerms } from '../../models/records/payTerms';
import type { DayType } from '../../models/records/workDay';
import type { NumberFormatter } from '../format/createNumberFormatter';

export const LINE_LABELS: Record<PayLine['kind'], string> = {
  regular: 'Regular',
  overtime: 'Overtime',
  doubleTime: 'Double time',
  dayRate: 'Day rate',
  turnaround: 'Short turnaround',
  mealPenalty: 'Meal penalty',
  kitFee: 'Kit fee',
  imported: 'Imported hours',
};

export const TIER_ABBREVIATIONS: Record<PayTier, string> = {
  regular: 'Regular',
  overtime: 'OT',
  doubleTime: 'DT',
};

export const DAY_TYPE_LABELS: Record<DayType, string> = {
  travel: 'Travel day',
  half: 'Half day',
  sixthDay: 'Sixth day',
  seventhDay: 'Seventh day',
  holiday: 'Holiday',
};

/** `$650 / 10 h`, `$85 / h`, `Flat rate` */
export function summarizeTerms(
  terms: PayTerms,
  formatter: NumberFormatter,
): string {
  switch (terms.pricing) {
    case 'hourly':
      return `${formatter.formatShortRate(terms.hourlyRate)} / h`;
    case 'dayRate': {
      const hours = formatHoursInput(formatter, terms.dayRateMinutes);
      return `${formatter.formatShortRate(terms.dayRate)} / ${hours} h`;
    }
    case 'flat':
      return 'Flat rate';
  }
}

function describeLength(minutes: number): string {
  return minutes % MINUTES_PER_HOUR === 0
    ? formatCount(minutes / MINUTES_PER_HOUR, 'hour')
    : formatDuration(minutes);
}

function describeMultiplier(percent: number): string {
  return `${formatDecimal(percent, 2)}×`;
}

function describeRule(kind: PayLine['kind'], terms: PayTerms): string | null {
  switch (kind) {
    case 'dayRate':
      return terms.overtimeAfterMinutes === null
        ? null
        : describeLength(terms.dayRateMinutes);
    case 'overtime':
    case 'doubleTime':
      return describeMultiplier(TIER_PERCENTS[kind]);
    case 'turnaround':
      return terms.turnaround
        ? `${terms.turnaround.multiplierPercent - 100}% premium`
        : null;
    default:
      return null;
  }
}

/** The same in every locale: `Day rate, 10 hours`, `Overtime, 1.5× (Sixth day, 150%)` */
export function describeLine(
  kind: PayLine['kind'],
  terms: PayTerms,
  dayType: DayType | null,
): string {
  const rule = describeRule(kind, terms);
  const text = rule ? `${LINE_LABELS[kind]}, ${rule}` : LINE_LABELS[kind];
  const isScaled = !['mealPenalty', 'kitFee', 'imported'].includes(kind);
  return isScaled && dayType && terms.dayTypePercents
    ? `${text} (${DAY_TYPE_LABELS[dayType]}, ${terms.dayTypePercents[dayType]}%)`
    : text;
}
