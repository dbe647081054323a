import { useRestoreRecordMutation } from '../../store/coreApi';
import { useAction } from './useAction';
import type { RecordKey } from '../../models/collections';

export type RecordDeletion = {
  /** What the user calls the record, in lowercase. */
  name: string;
  recordKey: RecordKey;
  /** The trigger of the collection's delete mutation. */
  deleteRecord: (id: string) => { unwrap: () => Promise<unknown> };
  onDeleted?: () => void;
};

/** Returns a function that deletes a record and offers to undo that. */
export function useRecordDeletion(): (
  deletion: RecordDeletion,
) => Promise<boolean> {
  const [restoreRecord] = useRestoreRecordMutation();
  const { run } = useAction();
  return ({ name, recordKey, deleteRecord, onDeleted }) =>
    run(() => deleteRecord(recordKey.id).unwrap(), {
      successMessage: `${name.charAt(0).toUpperCase()}${name.slice(1)} deleted`,
      errorTitle: `Couldn’t delete the ${name}`,
      undo: () => restoreRecord(recordKey).unwrap(),
      onSuccess: onDeleted,
    });
}
