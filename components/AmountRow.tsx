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
  title: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});

type Props = {
  label: string;
  /** How the value comes about, such as `8 h × $50`. */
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
      <View style={[styles.labels, !isStacked && styles.fill]}>
        <View style={styles.title}>
          {tier && <TierDot tier={tier} />}
          <Text variant={isTotal ? 'label' : 'rowTitle'}>{label}</Text>
        </View>
        {!!detail && (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        )}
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
