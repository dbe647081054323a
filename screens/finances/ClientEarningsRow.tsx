import { StyleSheet } from 'react-native';
import ProgressBar from '../../components/ProgressBar';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useIsValueStacked } from '../../components/useIsValueStacked';
import { useFormatter } from '../../context/useFormatter';
import { size } from '../../styles/metrics';
import type { ProfitSummary } from '../../models/finances';

const styles = StyleSheet.create({
  row: { minHeight: size.touchTarget, justifyContent: 'center' },
});

type Props = {
  client: ProfitSummary;
  totalEarnings: number;
  onPress: () => void;
};

export default function ClientEarningsRow({
  client,
  totalEarnings,
  onPress,
}: Props) {
  const { name, color, earnings, hourlyProfit } = client;
  const { formatAmount, formatWholeAmount } = useFormatter();
  const amountText = formatAmount(earnings);
  const isStacked = useIsValueStacked(amountText);
  const title = <Text variant="rowTitle">{name}</Text>;

  return (
    <Touchable
      accessibilityLabel={`${name}, earned ${amountText}`}
      style={styles.row}
      onPress={onPress}
    >
      <Stack gap="sm">
        {isStacked && title}
        <Stack
          direction="row"
          gap="sm"
          align="baseline"
          justify="space-between"
          isWrapping={isStacked}
        >
          {!isStacked && <Stack isFlexible>{title}</Stack>}
          {hourlyProfit !== null && (
            <Text variant="caption" color="muted">
              {formatWholeAmount(hourlyProfit)} / h
            </Text>
          )}
          <Text variant="label">{amountText}</Text>
        </Stack>
        <ProgressBar
          fraction={totalEarnings > 0 ? earnings / totalEarnings : 0}
          color={color}
          accessibilityLabel="Share of earnings"
        />
      </Stack>
    </Touchable>
  );
}
