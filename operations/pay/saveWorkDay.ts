import { getWorkDay } from '../../storage/pay/workDays';
import type { WorkDayChanges } from '../../models/records/workDay';
import type { ProjectDate } from '../../storage/pay/priceWeeks';
import type { Context } from '../context';

/** Writes only `changes`, so that another device's changes of other fields are kept. */
export function saveWorkDay(
  { database }: Context,
  { projectId, workDate, ...changes }: ProjectDate & WorkDayChanges,
): void {
  if (Object.keys(changes).length === 0) {
    return;
  }
  database.write(transaction => {
    const { id } = getWorkDay(transaction, { projectId, workDate });
    transaction.update('workDays', id, { projectId, workDate, ...changes });
  });
}
