import { getFiscalYearRange } from '../../data/perDiem/findPerDiemAreas';
import {
  findPerDiemDownload,
  listPerDiemFiles,
} from '../../storage/perDiem/perDiemFiles';
import { toWallClock } from '../../utils/wallClock';
import type { CalendarDate, DateRange } from '../../models/time';
import type { Context } from '../context';

export type PerDiemCoverage = DateRange & {
  /** `null` while only the bundled rates are in use. */
  downloadDate: CalendarDate | null;
};

/** Returns `null` where GSA rates do not apply. */
export function getPerDiemCoverage({
  database,
  services: { clock },
}: Context): PerDiemCoverage | null {
  const years = listPerDiemFiles(database).flatMap(file =>
    Object.keys(file.fiscalYears).map(Number),
  );
  if (years.length === 0) {
    return null;
  }
  const timeMs = findPerDiemDownload(database)?.downloadedAtMs;
  return {
    from: getFiscalYearRange(Math.min(...years)).from,
    to: getFiscalYearRange(Math.max(...years)).to,
    downloadDate: timeMs
      ? toWallClock(timeMs, clock.getUtcOffset(timeMs)).date
      : null,
  };
}
