import type { ReactNode } from 'react';
import AmountRow from '../../components/AmountRow';
import Card from '../../components/Card';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import TierBar from '../../components/TierBar';
import { useFormatter } from '../../context/useFormatter';
import { formatDuration } from '../../data/format/text';
import { sumAmounts } from '../../data/money/arithmetic';
import {
  isPaidWork,
  listBreakdownRows,
} from '../../data/pay/listBreakdownRows';
import { sumTierMinutes } from '../../data/pay/tiers';
import { PAY_TIERS } from '../../models/payLine';
import { sumBy } from '../../utils/arithmetic';
import type { PayLine } from '../../models/payLine';

type Props = {
  lines: readonly PayLine[];
  /** Below the total, such as how the hours were rounded. */
  caption?: string;
  /** Below the lines. */
  children?: ReactNode;
};

/** A card with the total, hours and lines of an entry or a day. Unpaid work shows only its hours. */
export default function PayBreakdown({ lines, caption, children }: Props) {
  const formatter = useFormatter();
  const duration = formatDuration(sumBy(lines, line => line.workedMinutes));
  const tierMinutes = sumTierMinutes(lines);
  const isPaid = isPaidWork(lines);

  return (
    <Card isPadded>
      <Stack gap="none">
        <Stack direction="row" justify="space-between" gap="sm" isWrapping>
          <Text variant="amount">
            {isPaid ? formatter.formatAmount(sumAmounts(lines)) : duration}
          </Text>
          {isPaid && <Text variant="cardTitle">{duration}</Text>}
        </Stack>
        {!!caption && (
          <Text variant="secondary" color="muted">
            {caption}
          </Text>
        )}
      </Stack>
      {isPaid && (
        <Stack gap="sm">
          <TierBar
            segments={PAY_TIERS.map(tier => ({
              tier,
              value: tierMinutes[tier],
            }))}
          />
          {listBreakdownRows(lines, formatter).map(row => (
            <AmountRow
              key={row.key}
              label={row.label}
              detail={row.detail}
              tier={row.tier ?? undefined}
              value={formatter.formatAmount(row.amount)}
            />
          ))}
        </Stack>
      )}
      {children}
    </Card>
  );
}
