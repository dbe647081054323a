import { toWallClock } from '../../utils/wallClock';
import type { Formatter } from '../format/createFormatter';

/** `Jan 14, 5:42 PM` */
export function formatInstant(
  formatter: Formatter,
  timeMs: number,
  offsetMinutes: number,
): string {
  const { date, minuteOfDay } = toWallClock(timeMs, offsetMinutes);
  return `${formatter.formatDate(date, 'monthDay')}, ${formatter.formatTime(minuteOfDay)}`;
}
