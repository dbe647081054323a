import Card from '../../components/Card';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { useFormatter } from '../../context/useFormatter';
import { useServices } from '../../context/useServices';
import { formatBytes } from '../../data/backup/formatBytes';
import {
  useListSafetyBackupsQuery,
  useRemoveSafetyBackupMutation,
  useShareBackupMutation,
} from '../../store/transferApi';
import { useAction } from '../shared/useAction';
import { useTransferTexts } from '../transfer/useTransferTexts';

import type { SafetyBackup } from '../../store/transferApi';

type Props = { onRestore: (uri: string) => void };

export default function SafetyBackupSection({ onRestore }: Props) {
  const { dialogs } = useServices();
  const formatter = useFormatter();
  const { formatInstant } = useTransferTexts();
  const { run } = useAction();
  const { data: backups = [] } = useListSafetyBackupsQuery();
  const [shareBackup] = useShareBackupMutation();
  const [removeBackup] = useRemoveSafetyBackupMutation();

  const confirmRemoval = () =>
    dialogs.confirm({
      title: 'Delete this safety copy?',
      message: 'It may be the only copy of the records that were replaced.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });

  const handlePress = async ({ uri, createdAtMs }: SafetyBackup) => {
    const choice = await dialogs.choose({
      title: formatInstant(createdAtMs),
      actions: [
        { value: 'restore', label: 'Restore from this copy' },
        { value: 'share', label: 'Save or send' },
        { value: 'remove', label: 'Delete', isDestructive: true },
      ],
    });
    if (choice === 'restore') {
      onRestore(uri);
    } else if (choice === 'share') {
      await run(() => shareBackup(uri).unwrap());
    } else if (choice === 'remove' && (await confirmRemoval())) {
      await run(() => removeBackup(uri).unwrap());
    }
  };

  if (backups.length === 0) {
    return null;
  }
  return (
    <Section
      title="Safety copies"
      footnote="Your records as they were just before each replace. The last three stay on this device."
    >
      <Card>
        {backups.map(backup => (
          <Row
            key={backup.uri}
            glyph={{ icon: 'shield', color: 'green' }}
            title={formatInstant(backup.createdAtMs)}
            subtitle={formatBytes(formatter, backup.sizeBytes)}
            hasChevron
            onPress={() => handlePress(backup)}
          />
        ))}
      </Card>
    </Section>
  );
}
