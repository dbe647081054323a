import { sortBy, sortByName } from '../utils/collections';
import { listRecords } from './records';
import type { Reader } from './database/types';
import type { Group } from '../models/records/group';

/** In display order. Two devices can assign one `sortOrder`, so names break ties. */
export function listGroups(reader: Reader): Group[] {
  return sortBy(
    sortByName(listRecords(reader, 'groups')),
    group => group.sortOrder,
  );
}
