import { groupBy } from '../../utils/collections';

import type { Shift } from '../../models/records/timeEntry';

/** Counts the `added` entries that overlap one of `stored` on their work date. */
export function countOverlaps(
  added: { shift: Shift }[],
  stored: { shift: Shift }[],
): number {
  const storedByDate = groupBy(stored, ({ shift }) => shift.workDate);
  return added.filter(({ shift: { workDate, startMs, endMs } }) =>
    storedByDate
      .get(workDate)
      ?.some(({ shift }) => shift.startMs < endMs && startMs < shift.endMs),
  ).length;
}
