import { perDiemFileSchema } from '../../models/perDiemFile';
import { AppError } from '../errors/AppError';
import type { PerDiemFile } from '../../models/perDiemFile';

/** About ten times the bundled file. */
const MAXIMUM_LENGTH = 2_000_000;
/** 95% of the ZIPs that GSA lists, so that a partial file is refused. */
const MINIMUM_ZIP_COUNT = 38_400;

type FiscalYear = PerDiemFile['fiscalYears'][string];

function createInvalidError(problem: string): AppError {
  return new AppError('perDiemFileInvalid', `per diem file ${problem}`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createInvalidError('is not JSON');
  }
}

/** Returns the zone number of every ZIP, or -1 for an index outside its list. */
function listZipZones({ zipPrefixes }: PerDiemFile): number[] {
  return Object.values(zipPrefixes).flatMap(([characters, zones]) =>
    [...characters.replaceAll('.', '')].map(
      character => zones[parseInt(character, 36)] ?? -1,
    ),
  );
}

function assertComplete(
  name: string,
  { zones, areas }: FiscalYear,
  zipZones: number[],
): void {
  const unknownAreaId = zones
    .flatMap(zone => zone.split(' '))
    .find(id => id !== '' && !Object.hasOwn(areas, id));
  if (unknownAreaId !== undefined) {
    throw createInvalidError(`year ${name} lacks area ${unknownAreaId}`);
  }
  const zipCount = zipZones.filter(zone => zones[zone]).length;
  if (zipCount < MINIMUM_ZIP_COUNT) {
    throw createInvalidError(
      `year ${name} must have ${MINIMUM_ZIP_COUNT} ZIPs or more; received ${zipCount}`,
    );
  }
}

/** Throws `perDiemFileInvalid` unless `text` is a complete rate file. */
export function parsePerDiemFile(text: string): PerDiemFile {
  if (text.length > MAXIMUM_LENGTH) {
    throw createInvalidError(
      `must have at most ${MAXIMUM_LENGTH} characters; received ${text.length}`,
    );
  }
  const { data: file, error } = perDiemFileSchema.safeParse(parseJson(text));
  if (!file) {
    throw createInvalidError(
      `is invalid at "${error.issues[0]?.path.join('.')}"`,
    );
  }
  const fiscalYears = Object.entries(file.fiscalYears);
  if (fiscalYears.length === 0) {
    throw createInvalidError('has no fiscalYears');
  }
  const zipZones = listZipZones(file);
  fiscalYears.forEach(([name, year]) => assertComplete(name, year, zipZones));
  return file;
}
