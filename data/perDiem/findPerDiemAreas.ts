import { getYear } from '../../utils/calendarDate';
import { toAmount } from '../money/arithmetic';
import type { PerDiemArea } from '../../models/perDiem';
import type { PerDiemFile } from '../../models/perDiemFile';
import type { CalendarDate, DateRange } from '../../models/time';

const FIRST_FISCAL_MONTH = 10;
const CENTS_PER_DOLLAR = 100;

export const ZIP_LENGTH = 5;
export const ZIP_PATTERN = /^\d{5}$/;

function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

function getFiscalYear(date: CalendarDate): number {
  return getYear(date) + (getMonth(date) >= FIRST_FISCAL_MONTH ? 1 : 0);
}

export function getFiscalYearRange(fiscalYear: number): DateRange {
  return { from: `${fiscalYear - 1}-10-01`, to: `${fiscalYear}-09-30` };
}

function findZone(file: PerDiemFile, zip: string): number | undefined {
  const [characters = '', zones = []] = file.zipPrefixes[zip.slice(0, 3)] ?? [];
  return zones[parseInt(characters.charAt(Number(zip.slice(3))), 36)];
}

/**
 * Reads the first of `files` that has the fiscal year of `date`. Returns `null`
 * when none has it, and no areas for a `zip` outside the table.
 */
export function findPerDiemAreas(
  files: PerDiemFile[],
  zip: string,
  date: CalendarDate,
): PerDiemArea[] | null {
  const fiscalYear = getFiscalYear(date);
  const file = files.find(({ fiscalYears }) => fiscalYear in fiscalYears);
  const rates = file?.fiscalYears[fiscalYear];
  if (!file || !rates) {
    return null;
  }
  const zone = ZIP_PATTERN.test(zip) ? findZone(file, zip) : undefined;
  const areaIds = zone === undefined ? [] : rates.zones[zone]?.split(' ');
  return (areaIds ?? []).flatMap(id => {
    const area = rates.areas[id];
    const lodging = area?.lodging[getMonth(date) - 1];
    if (!area || lodging === undefined) {
      return [];
    }
    return {
      id,
      placeName: area.state ? `${area.name}, ${area.state}` : area.name,
      mie: toAmount(area.mie * CENTS_PER_DOLLAR),
      lodging: toAmount(lodging * CENTS_PER_DOLLAR),
    };
  });
}
