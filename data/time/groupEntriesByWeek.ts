import { addDays, getYear } from '../../utils/calendarDate';
import { groupBy } from '../../utils/collections';
import { formatDuration } from '../format/text';
import { isPayable } from '../pay/getPaidMinutes';
import { suggestDayType } from '../pay/suggestDayType';
import type { WeekEntryRow } from '../../models/entryRow';
import type { DayType } from '../../models/records/workDay';
import type { CalendarDate, DateRange } from '../../models/time';
import type { Formatter } from '../format/createFormatter';

export type WeekItem = {
  row: WeekEntryRow;
  isInvoiceInHeader: boolean;
  /** The sixth or seventh day, on an unbilled entry whose date has no day type. */
  suggestedDayType: DayType | null;
};

export type WeekSection = {
  key: CalendarDate;
  title: string;
  trailing: string;
  items: WeekItem[];
};

function formatWeek(
  formatter: Formatter,
  week: DateRange,
  today: CalendarDate,
): string {
  const includesDate = (date: CalendarDate) =>
    date >= week.from && date <= week.to;
  if (includesDate(today)) {
    return 'This week';
  }
  if (includesDate(addDays(today, -7))) {
    return 'Last week';
  }
  const text = formatter.formatDateRange(week);
  const year = getYear(week.to);
  return year === getYear(today) ? text : `${text}, ${year}`;
}

/** A week that one invoice bills whole names that invoice in place of its amount. */
export function groupEntriesByWeek(
  rows: WeekEntryRow[],
  formatter: Formatter,
  today: CalendarDate,
): WeekSection[] {
  const workedDates = new Set(
    rows
      .filter(row => isPayable(row.entry))
      .map(row => row.entry.shift.workDate),
  );
  const getSuggestion = ({ entry, invoice, workDay }: WeekEntryRow) =>
    isPayable(entry) && !invoice && !workDay?.dayType
      ? suggestDayType(entry.shift.workDate, workedDates)
      : null;
  const weeks = [...groupBy(rows, row => row.week.range.from).values()];
  return weeks.flatMap(weekRows =>
    weekRows.slice(0, 1).map(({ week, invoice }) => {
      const isInvoiceInHeader =
        invoice !== null &&
        weekRows.every(row => row.invoice?.id === invoice.id);
      const figures = [formatDuration(week.workedMinutes)];
      if (isInvoiceInHeader) {
        figures.push(`Invoice ${invoice.number}`);
      } else if (week.amount !== 0) {
        figures.push(formatter.formatAmount(week.amount));
      }
      return {
        key: week.range.from,
        title: formatWeek(formatter, week.range, today),
        trailing: figures.join(' · '),
        items: weekRows.map(row => ({
          row,
          isInvoiceInHeader,
          suggestedDayType: getSuggestion(row),
        })),
      };
    }),
  );
}
