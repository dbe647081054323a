import CompletionState from '../../components/CompletionState';
import Screen from '../../components/Screen';
import { useTransferTexts } from '../transfer/useTransferTexts';

import type { ImportResult } from '../../store/transferApi';

type Props = { result: ImportResult; onDone: () => void; onUndo: () => void };

export default function ImportDoneStep({ result, onDone, onUndo }: Props) {
  const { formatCount } = useTransferTexts();
  const { entryCount, unratedProjectCount } = result;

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
        secondaryAction={{ label: 'Undo this import', onPress: onUndo }}
      />
    </Screen>
  );
}
