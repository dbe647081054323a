import { isPayable } from '../pay/getPaidMinutes';
import type { TimeEntry } from '../../models/records/timeEntry';

export function hasPayablePerDiem(entry: TimeEntry): boolean {
  return entry.hasPerDiem && isPayable(entry);
}
