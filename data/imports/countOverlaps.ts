import { groupBy } from '../../utils/collections';
import { isOverlapping } from '../time/overlaps';

import type { Shift } from '../../models/records/timeEntry';

/** Counts the `added` entries that overlap one of `stored` on their work date. */
export function countOverlaps(
  added: { shift: Shift }[],
  stored: { shift: Shift }[],
): number {
  const storedByDate = groupBy(stored, ({ shift }) => shift.workDate);
  return added.filter(({ shift }) =>
    storedByDate
      .get(shift.workDate)
      ?.some(other => isOverlapping(shift, other.shift)),
  ).length;
}
