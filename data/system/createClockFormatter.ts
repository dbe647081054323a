import { toWallClock } from '../../utils/wallClock';
import type { GetUtcOffset } from '../../models/time';
import type { Formatter } from '../format/createFormatter';

export type ClockFormatter = Formatter & {
  getUtcOffset: GetUtcOffset;
  /** The device's clock time at `timeMs`: `6:30 PM`. */
  formatInstant: (timeMs: number) => string;
};

export function createClockFormatter(
  formatter: Formatter,
  getUtcOffset: GetUtcOffset,
): ClockFormatter {
  return {
    ...formatter,
    getUtcOffset,
    formatInstant: timeMs =>
      formatter.formatTime(
        toWallClock(timeMs, getUtcOffset(timeMs)).minuteOfDay,
      ),
  };
}
