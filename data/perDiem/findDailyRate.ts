import { findPerDiemAreas } from './findPerDiemAreas';
import type { DailyRateResult, PerDiemArea } from '../../models/perDiem';
import type { PerDiemFile } from '../../models/perDiemFile';
import type { ProjectPerDiem } from '../../models/records/projectPerDiem';
import type { CalendarDate } from '../../models/time';

/** A ZIP's only area needs no choice. */
export function findChosenArea(
  areas: PerDiemArea[],
  areaId: string | null,
): PerDiemArea | undefined {
  return areas.length === 1 ? areas[0] : areas.find(({ id }) => id === areaId);
}

/** `files` is empty where GSA rates do not apply. Never guesses a rate. */
export function findDailyRate(
  files: PerDiemFile[],
  perDiem: ProjectPerDiem | null,
  date: CalendarDate,
): DailyRateResult {
  if (perDiem?.agreedAmount) {
    return { amount: perDiem.agreedAmount, placeName: null };
  }
  if (!perDiem?.zip || files.length === 0) {
    return { reason: 'noLocation' };
  }
  const areas = findPerDiemAreas(files, perDiem.zip, date);
  if (!areas) {
    return { reason: 'dateNotCovered' };
  }
  if (areas.length === 0) {
    return { reason: 'zipNotFound' };
  }
  const area = findChosenArea(areas, perDiem.areaId);
  return area
    ? { amount: area.mie, placeName: area.placeName }
    : { reason: 'areaNotChosen' };
}
