import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/metrics';
import Text from './Text';
import TierDot from './TierDot';
import { useIsLargeText } from './useIsLargeText';
import type { PayTier } from '../models/payLine';
import type { ContentColor } from './useContentColor';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});

type Props = {
  label: string;
  /** The calculation of `value`, such as `8 h × $50`. */
  detail?: string;
  value: string;
  valueColor?: ContentColor;
  tier?: PayTier;
  isTotal?: boolean;
};

/** One line of a breakdown, for a padded card. */
export default function AmountRow({
  label,
  detail,
  value,
  valueColor,
  tier,
  isTotal = false,
}: Props) {
  const isStacked = useIsLargeText();

  return (
    <View accessible style={!isStacked && styles.row}>
      <View style={[styles.row, !isStacked && styles.fill]}>
        {tier && <TierDot tier={tier} />}
        <View style={[styles.labels, styles.fill]}>
          <Text variant={isTotal ? 'label' : 'rowTitle'}>{label}</Text>
          {!!detail && (
            <Text variant="secondary" color="muted">
              {detail}
            </Text>
          )}
        </View>
      </View>
      <Text
        variant={isTotal ? 'cardTitle' : 'label'}
        color={valueColor}
        align={isStacked ? 'left' : 'right'}
        isFitted
      >
        {value}
      </Text>
    </View>
  );
}
