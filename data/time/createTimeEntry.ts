import type { TimeEntry } from '../../models/records/timeEntry';

type RequiredField =
  'id' | 'projectId' | 'shift' | 'roundingMinutes' | 'source';

/** A billable, confirmed entry, unless `fields` say otherwise. */
export function createTimeEntry(
  fields: Pick<TimeEntry, RequiredField> & Partial<TimeEntry>,
): TimeEntry {
  return {
    isBillable: true,
    needsReview: false,
    hasPerDiem: false,
    notes: '',
    imported: null,
    ...fields,
  };
}
