import { groupBy } from '../../utils/collections';
import { MS_PER_MINUTE } from '../../utils/duration';
import { getPaidMinutes } from '../pay/getPaidMinutes';
import { deriveImportedId } from './importIds';

import type { ImportedRow, ProjectMatch } from './types';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { GetUtcOffset } from '../../models/time';

/** Uses the clock time, so that the key is the same in every time zone. */
function getTimeKey(
  startMs: number,
  offsetMinutes: number,
  workedMinutes: number,
): string {
  const localMinute = Math.floor(startMs / MS_PER_MINUTE) + offsetMinutes;
  return `${localMinute} ${workedMinutes}`;
}

/**
 * Returns a function to call once with each row. A row is a duplicate if an
 * import has added it, or an entry has its project, start and hours. Equal rows
 * within one file are counted, so each is added once.
 */
export function createDuplicateDetector(
  entries: TimeEntry[],
  getUtcOffset: GetUtcOffset,
): (
  row: ImportedRow,
  project: ProjectMatch,
) => { id: string; isDuplicate: boolean } {
  const storedIds = new Set(entries.map(({ id }) => id));
  const entriesByContent = groupBy(
    entries.filter(({ needsReview }) => !needsReview),
    entry => {
      const { startMs, startOffsetMinutes } = entry.shift;
      const minutes = getPaidMinutes(entry);
      return `${entry.projectId} ${getTimeKey(startMs, startOffsetMinutes, minutes)}`;
    },
  );
  const occurrenceCounts = new Map<string, number>();

  return ({ startMs, workDate, workedMinutes, notes }, project) => {
    const timeKey =
      startMs === null
        ? `${workDate} ${workedMinutes} ${notes}`
        : getTimeKey(startMs, getUtcOffset(startMs), workedMinutes);
    const rowKey = `${project.key} ${timeKey}`;
    const occurrenceIndex = occurrenceCounts.get(rowKey) ?? 0;
    occurrenceCounts.set(rowKey, occurrenceIndex + 1);

    const id = deriveImportedId(`entry ${occurrenceIndex} ${rowKey}`);
    const equalEntries = entriesByContent.get(`${project.id} ${timeKey}`) ?? [];
    const isDuplicate =
      storedIds.has(id) || occurrenceIndex < equalEntries.length;
    return { id, isDuplicate };
  };
}
