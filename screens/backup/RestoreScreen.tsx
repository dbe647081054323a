import { useState } from 'react';

import CompletionState from '../../components/CompletionState';
import Screen from '../../components/Screen';
import {
  usePreviewRestoreMutation,
  useRestoreBackupMutation,
} from '../../store/transferApi';
import FailureStep from '../transfer/FailureStep';
import ProgressStep from '../transfer/ProgressStep';
import { useDocumentPicker } from '../transfer/useDocumentPicker';
import { useSteps } from '../transfer/useSteps';
import RestoreModeStep from './RestoreModeStep';
import RestoreStartStep from './RestoreStartStep';
import RestoreSummaryStep from './RestoreSummaryStep';

import type { RestoreMode } from '../../data/backup/restoreChanges';
import type { ScreenProps } from '../../models/routes/routes';
import type { RestorePreview } from '../../store/transferApi';

type Step =
  | { name: 'mode' | 'summary'; uri: string; preview: RestorePreview }
  | { name: 'done' };

const DONE_MESSAGES = {
  merge: 'The backup is merged with the records on this device.',
  replace:
    'Your records match the backup. What you had before is in Settings, under Backup and restore, as a safety copy.',
};

export default function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const { step, push, reset, runTask } = useSteps<Step>();
  const [mode, setMode] = useState<RestoreMode>('merge');
  const [previewRestore] = usePreviewRestoreMutation();
  const [restoreBackup] = useRestoreBackupMutation();

  const checkBackup = (uri: string) => {
    reset();
    setMode('merge');
    runTask(
      {
        title: 'Checking the backup',
        message: 'Nothing changes until you confirm.',
        errorTitle: 'Can’t restore this file',
      },
      async onProgress => {
        const preview = await previewRestore({ uri, onProgress }).unwrap();
        const name = preview.isFreshInstall ? 'summary' : 'mode';
        return { name, uri, preview };
      },
    );
  };
  const chooseFile = useDocumentPicker(({ uri }) => checkBackup(uri));

  const applyBackup = (uri: string) =>
    runTask(
      {
        title: 'Restoring',
        message: 'Keep the app open until this finishes.',
        errorTitle: 'Couldn’t restore',
        isRetryable: true,
      },
      async onProgress => {
        await restoreBackup({ uri, mode, onProgress }).unwrap();
        return { name: 'done' };
      },
    );

  switch (step?.name) {
    case undefined:
      return (
        <RestoreStartStep onChooseFile={chooseFile} onRestore={checkBackup} />
      );
    case 'working':
      return <ProgressStep {...step} />;
    case 'failed':
      return <FailureStep {...step} onChooseFile={chooseFile} />;
    case 'mode':
      return (
        <RestoreModeStep
          preview={step.preview}
          mode={mode}
          onChange={setMode}
          onContinue={() => push({ ...step, name: 'summary' })}
        />
      );
    case 'summary':
      return (
        <RestoreSummaryStep
          preview={step.preview}
          mode={mode}
          onConfirm={() => applyBackup(step.uri)}
        />
      );
    case 'done':
      return (
        <Screen variant="plain">
          <CompletionState
            title="Backup restored"
            message={DONE_MESSAGES[mode]}
            action={{
              label: 'Go to Projects',
              onPress: () => navigation.popTo('Home', { screen: 'Projects' }),
            }}
          />
        </Screen>
      );
  }
}
