import { useServices } from '../../context/useServices';
import { useUndoImportMutation } from '../../store/transferApi';
import { useAction } from '../shared/useAction';
import { useTransferTexts } from '../transfer/useTransferTexts';

import type { PastImport } from '../../store/transferApi';
import type { ShowWork } from '../transfer/useSteps';

const WORK = {
  title: 'Undoing the import',
  message: 'Keep the app open until this finishes.',
};

/** Returns a function that asks, and then undoes an import. */
export function useUndoImport(
  showWork: ShowWork,
  onUndone: () => void,
): (pastImport: PastImport) => Promise<void> {
  const { dialogs } = useServices();
  const { formatCount } = useTransferTexts();
  const { run } = useAction();
  const [undoImport] = useUndoImportMutation();

  return async ({ importId, entryCount }) => {
    const isConfirmed = await dialogs.confirm({
      title: 'Undo this import?',
      message: `This removes its ${formatCount(entryCount, 'entry', 'entries')}, with any edits you made to them, and the projects that only it used.`,
      confirmLabel: 'Undo import',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await run(
      () =>
        showWork(WORK, onProgress =>
          undoImport({ importId, onProgress }).unwrap(),
        ),
      {
        successMessage: 'Import undone',
        errorTitle: 'Couldn’t undo the import',
        onSuccess: onUndone,
      },
    );
  };
}
