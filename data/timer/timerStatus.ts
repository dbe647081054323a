import {
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '../../utils/duration';
import { formatDuration } from '../format/text';
import { formatHoursInput } from '../forms/fieldSchemas';
import { sumAmounts } from '../money/arithmetic';
import { LINE_LABELS } from '../pay/labels';
import { findRunningBreak } from './timerDurations';
import type { ActiveTimer } from '../../models/activeTimer';
import type { PayLine } from '../../models/payLine';
import type { PayTerms } from '../../models/records/payTerms';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { Formatter } from '../format/createFormatter';
import type { PayForecast } from '../pay/getForecast';

/** The running timer, priced up to the current minute. */
export type TimerStatus = PayForecast & {
  timer: ActiveTimer;
  /** The timer as an entry that ends now. */
  entry: TimeEntry;
  lines: PayLine[];
  /** `null` until sync delivers the project, as is `terms`. */
  projectName: string | null;
  terms: PayTerms | null;
  isOver24Hours: boolean;
};

const SECONDS_PER_MINUTE = 60;

/** `11:12:08` */
export function formatElapsed(elapsedMs: number): string {
  const seconds = Math.floor(elapsedMs / MS_PER_SECOND);
  const minutes = Math.floor(seconds / SECONDS_PER_MINUTE);
  const padDigits = (value: number) => String(value).padStart(2, '0');
  return [
    Math.floor(minutes / MINUTES_PER_HOUR),
    padDigits(minutes % MINUTES_PER_HOUR),
    padDigits(seconds % SECONDS_PER_MINUTE),
  ].join(':');
}

/** `$767.00 so far`; `null` on a project that does not pay by time. */
export function formatPaySoFar(
  { terms, lines }: TimerStatus,
  { formatAmount }: Formatter,
): string | null {
  if (!terms || terms.pricing === 'flat') {
    return null;
  }
  const amount = sumAmounts(lines);
  const isDayRateEarned = lines.some(line => line.kind === 'dayRate');
  return amount === 0 && isDayRateEarned
    ? 'Covered by the day rate'
    : `${formatAmount(amount)} so far`;
}

/** `double time in 48 min` */
export function formatTierCountdown(status: TimerStatus): string | null {
  const [change] = status.tierChanges;
  if (!change || findRunningBreak(status.timer)) {
    return null;
  }
  const minutes = (change.timeMs - status.entry.shift.endMs) / MS_PER_MINUTE;
  return `${LINE_LABELS[change.tier].toLowerCase()} in ${formatDuration(minutes)}`;
}

/** `Day rate to 10 h`; `null` when no tier follows the first. */
export function formatFirstTier(
  { terms, tierLengths: [first] }: TimerStatus,
  formatter: Formatter,
): string | null {
  if (!first?.capacityMinutes) {
    return null;
  }
  const isDayRate = terms?.pricing === 'dayRate';
  const hours = formatHoursInput(formatter, first.capacityMinutes);
  return `${LINE_LABELS[isDayRate ? 'dayRate' : first.tier]} to ${hours} h`;
}

/** Negative once the meal is late. `null` without a meal rule, and during a break. */
export function getMinutesToMeal(status: TimerStatus): number | null {
  return status.mealDeadlineMs === null || findRunningBreak(status.timer)
    ? null
    : (status.mealDeadlineMs - status.entry.shift.endMs) / MS_PER_MINUTE;
}
