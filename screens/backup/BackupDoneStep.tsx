import Banner from '../../components/Banner';
import CompletionState from '../../components/CompletionState';
import Screen from '../../components/Screen';
import { useFormatter } from '../../context/useFormatter';
import { formatBytes } from '../../data/backup/formatBytes';
import { useShareBackupMutation } from '../../store/transferApi';
import { useAction } from '../shared/useAction';
import { useTransferTexts } from '../transfer/useTransferTexts';

import type { CreatedBackup } from '../../store/transferApi';

type Props = { backup: CreatedBackup; onDone: () => void };

export default function BackupDoneStep({ backup, onDone }: Props) {
  const formatter = useFormatter();
  const { formatCount } = useTransferTexts();
  const { run } = useAction();
  const [shareBackup] = useShareBackupMutation();
  const { uri, sizeBytes, mediaCount, missingMediaCount } = backup;
  const media =
    mediaCount > 0
      ? ` and ${formatCount(mediaCount, 'image or PDF', 'images and PDFs')}`
      : '';

  return (
    <Screen variant="pushed" onBack={onDone}>
      {missingMediaCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(missingMediaCount, 'file')} left out`}
          message="Some receipts or PDFs haven’t reached this device. Back up again after the next sync."
        />
      )}
      <CompletionState
        title="Backup made"
        message={`${formatBytes(formatter, sizeBytes)}, with all your records${media}. It only protects you once it’s saved off this device, such as in your cloud drive.`}
        action={{ label: 'Done', onPress: onDone }}
        secondaryAction={{
          label: 'Save or send it again',
          onPress: () => run(() => shareBackup(uri).unwrap()),
        }}
      />
    </Screen>
  );
}
