import { useRestoreRecordMutation } from '../../store/coreApi';
import { useDeleteTimeEntryMutation } from '../../store/entriesApi';
import {
  useDeleteRecurrenceMutation,
  useDeleteTemplateMutation,
} from '../../store/templatesApi';
import { useAction } from '../shared/useAction';

const SUCCESS_MESSAGES = {
  timeEntries: 'Entry deleted',
  templates: 'Template deleted',
  recurrences: 'Stopped repeating. Past entries stay',
};

/** Returns a function that deletes a record of `collection` and offers to undo that. */
export function useDeleteRecord(
  collection: keyof typeof SUCCESS_MESSAGES,
): (id: string, onDeleted?: () => void) => void {
  const { run } = useAction();
  const [restoreRecord] = useRestoreRecordMutation();
  const [deleteRecord] = {
    timeEntries: useDeleteTimeEntryMutation(),
    templates: useDeleteTemplateMutation(),
    recurrences: useDeleteRecurrenceMutation(),
  }[collection];

  return (id, onDeleted) =>
    run(() => deleteRecord(id).unwrap(), {
      successMessage: SUCCESS_MESSAGES[collection],
      errorTitle: 'Couldn’t delete this',
      undo: () => restoreRecord({ collection, id }).unwrap(),
      onSuccess: onDeleted,
    });
}
