import CompletionState from '../../components/CompletionState';
import Screen from '../../components/Screen';
import { useTransferTexts } from '../transfer/useTransferTexts';
import { useUndoImport } from './useUndoImport';

import type { ImportResult } from '../../store/transferApi';

type Props = { result: ImportResult; onDone: () => void; onUndone: () => void };

export default function ImportDoneStep({ result, onDone, onUndone }: Props) {
  const { formatCount } = useTransferTexts();
  const { undo, pendingId } = useUndoImport();
  const { entryCount, unratedProjectCount } = result;

  const handleUndo = async () => {
    if (await undo(result)) {
      onUndone();
    }
  };

  return (
    <Screen variant="plain">
      <CompletionState
        title={`${formatCount(entryCount, 'entry', 'entries')} imported`}
        message={
          unratedProjectCount > 0
            ? `${formatCount(unratedProjectCount, 'new project has', 'new projects have')} no rate. New hours there earn nothing until you set one.`
            : 'Your history is in Projects and Finances now.'
        }
        action={{ label: 'Go to Projects', onPress: onDone }}
        secondaryAction={{
          label: pendingId ? 'Undoing…' : 'Undo this import',
          onPress: handleUndo,
        }}
      />
    </Screen>
  );
}
