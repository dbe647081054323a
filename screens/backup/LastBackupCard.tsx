import Button from '../../components/Button';
import HeroCard from '../../components/HeroCard';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useTransferTexts } from '../transfer/useTransferTexts';
import { useLastBackup } from './useLastBackup';

type Props = { onCreate: () => void };

export default function LastBackupCard({ onCreate }: Props) {
  const { formatInstant } = useTransferTexts();
  const lastBackup = useLastBackup();

  return (
    <HeroCard>
      <Stack gap="xs">
        <Text variant="secondary">Last backup on this device</Text>
        <Text variant="amount">
          {lastBackup === null ? 'None yet' : (lastBackup?.ageText ?? '—')}
        </Text>
        <Text variant="secondary">
          {lastBackup
            ? formatInstant(lastBackup.timeMs)
            : 'Keep a copy in case you lose this device.'}
        </Text>
      </Stack>
      <Button label="Back up now" icon="share" onPress={onCreate} />
    </HeroCard>
  );
}
