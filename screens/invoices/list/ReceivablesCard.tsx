import HeroCard from '../../../components/HeroCard';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import TierBar from '../../../components/TierBar';
import { useFormatter } from '../../../context/useFormatter';
import { toAmount } from '../../../data/money/arithmetic';
import type { Amount } from '../../../models/money';

type Props = { owed: Amount; overdue: Amount };

export default function ReceivablesCard({ owed, overdue }: Props) {
  const { formatAmount } = useFormatter();
  const notYetDue = toAmount(owed - overdue);

  return (
    <HeroCard>
      <Stack gap="xxs">
        <Text variant="section">Owed to you</Text>
        <Text variant="amount" isFitted>
          {formatAmount(owed)}
        </Text>
      </Stack>
      {owed === 0 ? (
        <Text variant="secondary">No sent invoice is waiting for payment.</Text>
      ) : (
        <Stack gap="sm">
          <TierBar
            segments={[
              { tier: 'overtime', value: overdue },
              { tier: 'regular', value: notYetDue },
            ]}
          />
          <Stack direction="row" justify="space-between" gap="xs" isWrapping>
            <Text variant="secondary">
              {overdue > 0
                ? `${formatAmount(overdue)} overdue`
                : 'Nothing overdue'}
            </Text>
            <Text variant="secondary">
              {formatAmount(notYetDue)} not yet due
            </Text>
          </Stack>
        </Stack>
      )}
    </HeroCard>
  );
}
