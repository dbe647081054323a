import { StyleSheet, View } from 'react-native';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import TierBar from '../../components/TierBar';
import { useIsLargeText } from '../../components/useIsLargeText';
import { sumTierMinutes } from '../../data/pay/tiers';
import { preventWrapInTimes } from '../../data/time/shiftTexts';
import { PAY_TIERS } from '../../models/payLine';
import { size } from '../../styles/metrics';
import type { PayLine } from '../../models/payLine';

const styles = StyleSheet.create({
  // A common width keeps the bars of a list on one scale.
  figures: { minWidth: size.amountColumn, alignItems: 'flex-end' },
});

/** The paid minutes that fill the bar. */
const BAR_MINUTES = 840;

type Props = {
  times: string;
  duration: string;
  amount: string | null;
  lines: PayLine[];
};

export default function EntrySummary({
  times,
  duration,
  amount,
  lines,
}: Props) {
  const isStacked = useIsLargeText();
  const tierMinutes = sumTierMinutes(lines);

  return (
    <Stack direction={isStacked ? 'column' : 'row'} gap="sm">
      <Stack gap="sm" isFlexible={!isStacked}>
        <Text variant="rowTitle">{preventWrapInTimes(times)}</Text>
        {lines.length > 0 && (
          <TierBar
            total={BAR_MINUTES}
            segments={PAY_TIERS.map(tier => ({
              tier,
              value: tierMinutes[tier],
            }))}
          />
        )}
      </Stack>
      <View style={!isStacked && styles.figures}>
        <Text variant="label">{amount ?? duration}</Text>
        {!!amount && (
          <Text variant="caption" color="muted">
            {duration}
          </Text>
        )}
      </View>
    </Stack>
  );
}
