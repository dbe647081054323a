import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import StepScreen from '../../components/StepScreen';
import { useServices } from '../../context/useServices';
import { ERROR_TEXTS } from '../../data/errors/errorTexts';
import { useGetActiveTimerQuery } from '../../store/timerApi';
import { sumBy } from '../../utils/arithmetic';
import { useTransferTexts } from '../transfer/useTransferTexts';
import ChangeRow from './ChangeRow';

import type { RestoreMode } from '../../data/backup/restoreChanges';
import type { RestorePreview } from '../../store/transferApi';

const BUTTON_LABELS = { merge: 'Merge backup', replace: 'Replace my records' };

type Props = {
  preview: RestorePreview;
  mode: RestoreMode;
  onConfirm: () => void;
};

export default function RestoreSummaryStep({
  preview,
  mode,
  onConfirm,
}: Props) {
  const { dialogs } = useServices();
  const { formatInstant, formatCount } = useTransferTexts();
  const { isFreshInstall, isSyncEnabled, unreadableCount, mediaCount } =
    preview;
  const { data: timer } = useGetActiveTimerQuery();
  const isBlockedByTimer = mode === 'replace' && Boolean(timer);
  const changes = preview.changes[mode];
  const keptDeletedCount = mode === 'merge' ? preview.deletedSinceCount : 0;
  const lostCount = sumBy(changes, ({ changed, removed }) => changed + removed);
  const devices = isSyncEnabled ? 'on every synced device' : 'on this device';
  const owner = preview.businessName ? ` for ${preview.businessName}` : '';

  const handleConfirm = async () => {
    const isConfirmed =
      mode === 'merge' ||
      (await dialogs.confirm({
        title: 'Replace your records?',
        message: `Everything since this backup is undone ${devices}.`,
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (isConfirmed) {
      onConfirm();
    }
  };

  return (
    <StepScreen
      title={isFreshInstall ? 'Ready to restore' : 'What will change'}
      message={`Backup${owner} from ${formatInstant(preview.createdAtMs)}.`}
      footer={
        <Button
          label={isFreshInstall ? 'Restore backup' : BUTTON_LABELS[mode]}
          variant={mode === 'replace' ? 'destructive' : 'primary'}
          isDisabled={isBlockedByTimer}
          onPress={handleConfirm}
        />
      }
    >
      {isBlockedByTimer && (
        <Banner
          tone="warning"
          title="Can’t replace yet"
          message={ERROR_TEXTS.restoreWhileClockedIn}
        />
      )}
      {mode === 'replace' && (lostCount > 0 || isSyncEnabled) && (
        <Banner
          tone="danger"
          title={`Newer changes will be lost ${devices}`}
          message={`${formatCount(lostCount, 'record')} here will be removed or changed back. A safety copy of this device is saved first.`}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unreadableCount, 'record')} can’t be shown yet`}
          message="They come from a newer version. They’re kept, and appear once you update Straight Time."
        />
      )}
      {keptDeletedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(keptDeletedCount, 'record stays', 'records stay')} deleted`}
          message="A merge keeps deletions made after the backup. To undo them, go back and choose Replace."
        />
      )}
      {changes.length === 0 && (
        <Banner
          tone="success"
          title="No record will change"
          message="This device already has everything in the backup, or something newer."
        />
      )}
      {changes.length + mediaCount > 0 && (
        <Card>
          {changes.map(counts => (
            <ChangeRow key={counts.collection} counts={counts} />
          ))}
          {mediaCount > 0 && (
            <Row
              title="Images and PDFs"
              detail={`${formatCount(mediaCount, 'file')} verified`}
            />
          )}
        </Card>
      )}
    </StepScreen>
  );
}
