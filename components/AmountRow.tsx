import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/metrics';
import Text from './Text';
import TierDot from './TierDot';
import type { PayTier } from '../models/payLine';
import type { ContentColor } from './useContentColor';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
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
  return (
    <View accessible style={styles.row}>
      {tier && <TierDot tier={tier} />}
      <View style={styles.labels}>
        <Text variant={isTotal ? 'label' : 'rowTitle'}>{label}</Text>
        {!!detail && (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <Text
        variant={isTotal ? 'cardTitle' : 'label'}
        color={valueColor}
        align="right"
      >
        {value}
      </Text>
    </View>
  );
}
