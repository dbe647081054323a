import { saveWorkDay } from '../pay/saveWorkDay';
import { saveTimeEntry } from './saveTimeEntry';
import type { EntryEdit } from '../../models/entryPreview';
import type { Context } from '../context';

/** Saves an entry and the changes of its work date in one transaction. */
export function saveEntryWithWorkDay(
  context: Context,
  { entry, workDayChanges }: EntryEdit,
): void {
  context.database.write(() => {
    saveTimeEntry(context, entry);
    saveWorkDay(context, {
      projectId: entry.projectId,
      workDate: entry.shift.workDate,
      ...workDayChanges,
    });
  });
}
