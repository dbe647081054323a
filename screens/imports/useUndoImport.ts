import { useServices } from '../../context/useServices';
import { useUndoImportMutation } from '../../store/transferApi';
import { useAction } from '../shared/useAction';
import { useTransferTexts } from '../transfer/useTransferTexts';

type UndoImport = {
  /** Asks first. Resolves to whether the import was undone. */
  undo: (target: { importId: string; entryCount: number }) => Promise<boolean>;
  /** The import that is being undone. */
  pendingId: string | null;
};

export function useUndoImport(): UndoImport {
  const { dialogs } = useServices();
  const { formatCount } = useTransferTexts();
  const { run } = useAction();
  const [undoImport, { isLoading, originalArgs }] = useUndoImportMutation();

  return {
    pendingId: isLoading ? (originalArgs ?? null) : null,
    undo: async ({ importId, entryCount }) =>
      (await dialogs.confirm({
        title: 'Undo this import?',
        message: `This removes its ${formatCount(entryCount, 'entry', 'entries')}, with any edits you made to them, and the projects that only it used.`,
        confirmLabel: 'Undo import',
        isDestructive: true,
      })) &&
      run(() => undoImport(importId).unwrap(), {
        successMessage: 'Import undone',
        errorTitle: 'Couldn’t undo the import',
      }),
  };
}
