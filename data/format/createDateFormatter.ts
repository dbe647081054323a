import { MS_PER_MINUTE } from '../../utils/duration';
import type { DeviceLocale } from '../../models/locale';
import type { CalendarDate, DateRange } from '../../models/time';

const DATE_STYLES = {
  /** `Jan 7` */
  monthDay: { month: 'short', day: 'numeric' },
  /** `Thu, Jan 7` */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** `Jan 7, 2027` */
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  /** `Thu` */
  weekday: { weekday: 'short' },
  /** `T` */
  narrowWeekday: { weekday: 'narrow' },
  /** `Thursday` */
  longWeekday: { weekday: 'long' },
  /** `Jan` */
  month: { month: 'short' },
  /** `January` */
  longMonth: { month: 'long' },
  /** `January 2027` */
  monthYear: { year: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export type DateFormatter = {
  formatDate: (date: CalendarDate, style: DateStyle) => string;
  /** `Jan 4 – 10`, `Jan 28 – Feb 3` */
  formatDateRange: (range: DateRange) => string;
  /** `7:00 AM` or `07:00` */
  formatTime: (minuteOfDay: number) => string;
};

export function createDateFormatter({
  languageTag,
  uses24HourClock,
}: DeviceLocale): DateFormatter {
  // Constructing a format is slow on Hermes, so each is built on first use.
  const formats = new Map<string, Intl.DateTimeFormat>();
  const formatUtc = (
    timeMs: number,
    name: string,
    options: Intl.DateTimeFormatOptions,
  ) => {
    const format =
      formats.get(name) ??
      new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
    formats.set(name, format);
    // Newer ICU versions emit a narrow space that Mona Sans does not have.
    return format.format(timeMs).replaceAll('\u202f', ' ');
  };
  const formatDate = (date: CalendarDate, style: DateStyle) =>
    formatUtc(Date.parse(date), style, DATE_STYLES[style]);

  return {
    formatDate,
    formatDateRange: ({ from, to }) => {
      const fromText = formatDate(from, 'monthDay');
      if (from === to) {
        return fromText;
      }
      const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
      const isMonthFirst = /^\D+\d+$/.test(fromText);
      return isSameMonth && isMonthFirst
        ? `${fromText} – ${Number(to.slice(8))}`
        : `${fromText} – ${formatDate(to, 'monthDay')}`;
    },
    formatTime: minuteOfDay =>
      formatUtc(minuteOfDay * MS_PER_MINUTE, 'time', {
        hour: uses24HourClock ? '2-digit' : 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
      }),
  };
}
