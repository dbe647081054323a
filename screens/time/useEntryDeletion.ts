import { useDeleteTimeEntryMutation } from '../../store/entriesApi';
import { useRecordDeletion } from '../shared/useRecordDeletion';

/** Returns a function that deletes an entry and offers to undo that. */
export function useEntryDeletion(): (
  id: string,
  onDeleted?: () => void,
) => void {
  const runDeletion = useRecordDeletion();
  const [deleteRecord] = useDeleteTimeEntryMutation();

  return (id, onDeleted) =>
    runDeletion({
      name: 'entry',
      recordKey: { collection: 'timeEntries', id },
      deleteRecord,
      onDeleted,
    });
}
