import { getYear } from '../../utils/calendarDate';
import type { CostListItem } from '../../models/costList';
import type { CalendarDate } from '../../models/time';
import type { DateFormatter } from '../format/createDateFormatter';

/** `Invoice 1042`, or else the project's name. */
export function describeLinks({
  invoiceNumber,
  projectName,
}: CostListItem): string {
  return invoiceNumber === null
    ? (projectName ?? 'no project')
    : `Invoice ${invoiceNumber}`;
}

export function formatRowDate(
  { formatDate }: DateFormatter,
  date: CalendarDate,
  today: CalendarDate,
): string {
  return date === today ? 'Today' : formatDate(date, 'monthDay');
}

/** `month` is `YYYY-MM`. */
export function formatMonthTitle(
  { formatDate }: DateFormatter,
  month: string,
  today: CalendarDate,
): string {
  const isThisYear = getYear(month) === getYear(today);
  return formatDate(`${month}-01`, isThisYear ? 'longMonth' : 'monthYear');
}
