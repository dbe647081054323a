import { PAY_TIERS } from '../../models/payLine';
import { sumBy } from '../../utils/arithmetic';
import { getWeekRange, listDates } from '../../utils/calendarDate';
import { MS_PER_MINUTE } from '../../utils/duration';
import { toWallClock } from '../../utils/wallClock';
import { formatDuration } from '../format/text';
import { sumTierMinutes } from '../pay/tiers';
import { countAddedMinutes, getLimitMs, getWorkedMsAt } from './forecastShift';
import type { ClockFormatter } from './createClockFormatter';
import type { PayLine } from '../../models/payLine';
import type { HoursView } from '../../models/snapshot';
import type { CalendarDate } from '../../models/time';
import type { TimerStatus } from '../timer/timerStatus';

/** The chart is never scaled to less, so that a short day has a short bar. */
const MINIMUM_SCALE_MINUTES = 480;

export type WorkedLine = Pick<PayLine, 'workDate' | 'kind' | 'workedMinutes'>;

export type HoursState = {
  /** The confirmed entries of each week that a frame can show. */
  workedLines: WorkedLine[];
  status: TimerStatus | null;
  weekStartDay: number;
};

function listTimerLines(status: TimerStatus, timeMs: number): WorkedLine[] {
  const minutesByTier = sumTierMinutes(status.lines);
  return PAY_TIERS.map(tier => ({
    workDate: status.timer.workDate,
    kind: tier,
    workedMinutes:
      minutesByTier[tier] + countAddedMinutes(status, tier, timeMs),
  }));
}

function formatWorkedTime(workedMs: number): string {
  return formatDuration(Math.floor(workedMs / MS_PER_MINUTE));
}

export function describeHours(
  { workedLines, status, weekStartDay }: HoursState,
  timeMs: number,
  { formatDate, getUtcOffset }: ClockFormatter,
): HoursView {
  const today = toWallClock(timeMs, getUtcOffset(timeMs)).date;
  const currentDate =
    status && timeMs < getLimitMs(status) ? status.timer.workDate : today;
  const chartLines = status
    ? [...workedLines, ...listTimerLines(status, timeMs)]
    : workedLines;

  const sumWorkedMs = (date: CalendarDate) =>
    sumBy(workedLines, it => (it.workDate === date ? it.workedMinutes : 0)) *
      MS_PER_MINUTE +
    (status?.timer.workDate === date ? getWorkedMsAt(status, timeMs) : 0);
  const days = listDates(getWeekRange(currentDate, weekStartDay)).map(date => ({
    date,
    workedMs: sumWorkedMs(date),
    minutes: sumTierMinutes(chartLines.filter(it => it.workDate === date)),
  }));
  const scaleMinutes = Math.max(
    MINIMUM_SCALE_MINUTES,
    ...days.map(({ minutes }) => sumBy(PAY_TIERS, tier => minutes[tier])),
  );
  const dayMs = sumWorkedMs(currentDate);
  const weekMs = sumBy(days, day => day.workedMs);

  return {
    dayLabel:
      currentDate === today ? 'Today' : formatDate(currentDate, 'longWeekday'),
    dateText: formatDate(currentDate, 'weekdayMonthDay'),
    dayMs,
    weekMs,
    dayText: formatWorkedTime(dayMs),
    weekText: formatWorkedTime(weekMs),
    days: days.map(({ date, workedMs, minutes }) => {
      const name = formatDate(date, 'longWeekday');
      return {
        name,
        initial: name.charAt(0).toUpperCase(),
        text: formatWorkedTime(workedMs),
        isCurrent: date === currentDate,
        bars: PAY_TIERS.filter(tier => minutes[tier] > 0).map(tier => ({
          tier,
          fraction: minutes[tier] / scaleMinutes,
        })),
      };
    }),
    tierTotals: PAY_TIERS.flatMap(tier => {
      const minutes = sumBy(days, day => day.minutes[tier]);
      return minutes > 0 ? { tier, text: formatDuration(minutes) } : [];
    }),
  };
}
