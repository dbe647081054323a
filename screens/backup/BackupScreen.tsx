import { useNavigation } from '@react-navigation/native';

import Card from '../../components/Card';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {
  useCreateBackupMutation,
  useListSafetyBackupsQuery,
} from '../../store/transferApi';
import FailureStep from '../transfer/FailureStep';
import ProgressStep from '../transfer/ProgressStep';
import { useSteps } from '../transfer/useSteps';
import { useTransferTexts } from '../transfer/useTransferTexts';
import BackupDoneStep from './BackupDoneStep';
import LastBackupCard from './LastBackupCard';

import type { CreatedBackup } from '../../store/transferApi';

export default function BackupScreen() {
  const navigation = useNavigation();
  const { formatCount } = useTransferTexts();
  const safetyCount = useListSafetyBackupsQuery().data?.length ?? 0;
  const [createBackup] = useCreateBackupMutation();
  const { step, reset, runTask } = useSteps<{
    name: 'done';
    backup: CreatedBackup;
  }>();

  const handleCreate = () => {
    runTask(
      {
        title: 'Making your backup',
        message: 'Keep the app open. Next you’ll choose where to save it.',
        errorTitle: 'Couldn’t make the backup',
        isRetryable: true,
      },
      async onProgress => ({
        name: 'done',
        backup: await createBackup({ onProgress }).unwrap(),
      }),
    );
  };

  if (step?.name === 'working') {
    return <ProgressStep {...step} />;
  }
  if (step?.name === 'failed') {
    return <FailureStep {...step} />;
  }
  if (step?.name === 'done') {
    return <BackupDoneStep backup={step.backup} onDone={reset} />;
  }
  return (
    <Screen variant="pushed" title="Backup">
      <LastBackupCard onCreate={handleCreate} />
      <Card>
        <Row
          glyph={{ icon: 'rotate-ccw', color: 'purple', shape: 'square' }}
          title="Restore from a backup"
          subtitle={
            safetyCount > 0
              ? `Or from ${formatCount(safetyCount, 'safety copy', 'safety copies')} on this device`
              : 'See what would change first'
          }
          hasChevron
          onPress={() => navigation.navigate('Restore')}
        />
      </Card>
      <Section
        title="What’s in the file"
        footnote="A backup isn’t encrypted, so keep it somewhere private. It never holds your sync key, or a shift or trip that’s still running."
      >
        <Card>
          <Row
            glyph={{ icon: 'clock', color: 'blue' }}
            title="Every record"
            subtitle="Hours, invoices, expenses and tax"
          />
          <Row
            glyph={{ icon: 'image', color: 'green' }}
            title="Receipts and PDFs"
            subtitle="Each photo and each invoice you sent"
          />
          <Row
            glyph={{ icon: 'sliders', color: 'orange' }}
            title="Settings and logo"
            subtitle="Your business profile and pay rules"
          />
        </Card>
      </Section>
    </Screen>
  );
}
