import { View } from 'react-native';
import Glyph from '../../components/Glyph';
import ProgressBar from '../../components/ProgressBar';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { describeSyncStatus } from '../../data/sync/syncStatus';
import type { GlyphProps } from '../../components/Glyph';
import type { SyncStatus } from '../../data/sync/syncStatus';

const GLYPHS: Record<SyncStatus['phase'], GlyphProps> = {
  off: { icon: 'cloud-off', color: 'gray' },
  paused: { icon: 'pause', color: 'gray' },
  syncing: { icon: 'refresh-cw', color: 'blue' },
  synced: { icon: 'check', color: 'green' },
  error: { icon: 'cloud-off', color: 'orange' },
};

type Props = { status: SyncStatus };

export default function SyncStatusSummary({ status }: Props) {
  const { title, message } = describeSyncStatus(status);

  return (
    <Stack>
      <View accessible aria-live="polite">
        <Stack direction="row">
          <Glyph {...GLYPHS[status.phase]} />
          <Stack gap="xxs" isFlexible>
            <Text variant="cardTitle">{title}</Text>
            <Text variant="secondary" color="muted">
              {message}
            </Text>
          </Stack>
        </Stack>
      </View>
      {status.phase === 'syncing' && status.progress !== null && (
        <ProgressBar
          fraction={status.progress}
          accessibilityLabel="Sync progress"
        />
      )}
    </Stack>
  );
}
