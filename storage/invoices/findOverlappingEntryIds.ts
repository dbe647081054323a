import { MS_PER_DAY } from '../../utils/duration';
import type { Reader } from '../database/types';

// An entry lasts at most a day, which bounds the search of the start index.
const OVERLAPS_SQL = `
  select entry.id from "timeEntries" as entry
  where entry.id in (select value from json_each(?)) and exists (
    select 1 from "timeEntries" as other
    where other.startMs between entry.startMs - ${MS_PER_DAY} and entry.endMs - 1
      and other.endMs > entry.startMs and other.id <> entry.id
  )`;

/** Returns those of `entryIds` that overlap an entry of any project. */
export function findOverlappingEntryIds(
  { executeSql }: Reader,
  entryIds: string[],
): Set<string> {
  const { rows } = executeSql(OVERLAPS_SQL, [JSON.stringify(entryIds)]);
  return new Set(rows.map(([id]) => String(id)));
}
