import { useFormatter } from '../../context/useFormatter';
import { useServices } from '../../context/useServices';
import { toWallClock } from '../../utils/wallClock';

import type { CalendarDate, DateRange } from '../../models/time';

type TransferTexts = {
  getDate: (timeMs: number) => CalendarDate;
  /** `Jan 14, 2027 at 5:42 PM` */
  formatInstant: (timeMs: number) => string;
  /** `Mar 4, 2024 – Jan 8, 2027` */
  formatRange: (range: DateRange) => string;
  /** `20,000 entries` */
  formatCount: (count: number, singular: string, plural?: string) => string;
};

export function useTransferTexts(): TransferTexts {
  const { clock } = useServices();
  const { formatDate, formatTime, formatNumber } = useFormatter();
  const getWallClock = (timeMs: number) =>
    toWallClock(timeMs, clock.getUtcOffset(timeMs));

  return {
    getDate: timeMs => getWallClock(timeMs).date,
    formatInstant: timeMs => {
      const { date, minuteOfDay } = getWallClock(timeMs);
      return `${formatDate(date, 'full')} at ${formatTime(minuteOfDay)}`;
    },
    formatRange: ({ from, to }) =>
      [...new Set([from, to])]
        .map(date => formatDate(date, 'full'))
        .join(' – '),
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(count)} ${count === 1 ? singular : plural}`,
  };
}
