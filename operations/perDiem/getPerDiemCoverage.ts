import {
  findPerDiemDownload,
  listPerDiemFiles,
} from '../../storage/perDiem/perDiemFiles';
import { toWallClock } from '../../utils/wallClock';
import type { CalendarDate } from '../../models/time';
import type { Context } from '../context';

export type PerDiemCoverage = {
  /** In ascending order. */
  fiscalYears: number[];
  /** `null` while only the bundled rates are in use. */
  downloadDate: CalendarDate | null;
};

export function getPerDiemCoverage({
  database,
  services: { clock },
}: Context): PerDiemCoverage {
  const years = listPerDiemFiles(database).flatMap(file =>
    Object.keys(file.fiscalYears),
  );
  const timeMs = findPerDiemDownload(database)?.downloadedAtMs;
  return {
    fiscalYears: [...new Set(years)].sort().map(Number),
    downloadDate: timeMs
      ? toWallClock(timeMs, clock.getUtcOffset(timeMs)).date
      : null,
  };
}
