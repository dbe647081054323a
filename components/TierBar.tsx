import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/useTheme';
import { radius, size, spacing } from '../styles/metrics';
import { sumBy } from '../utils/arithmetic';
import { SurfaceContext } from './SurfaceContext';
import type { PayTier } from '../models/payLine';

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xxs },
  segment: {
    minWidth: size.bar,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.round,
  },
});

export type TierSegment = {
  tier: PayTier;
  value: number;
  /** The segment's full length; the part beyond `value` is an unfilled track. */
  capacity?: number;
};

type Props = {
  segments: readonly TierSegment[];
  /** The value at full width, so that the bars of a list share one scale. */
  total?: number;
  /** Omit when adjacent text gives the same figures. */
  accessibilityLabel?: string;
};

export default function TierBar({
  segments,
  total = 0,
  accessibilityLabel,
}: Props) {
  const { colors } = useTheme();
  const isOnHero = use(SurfaceContext) === 'hero';
  const tierColors = isOnHero ? colors.heroTier : colors.tier;
  const trackColor = isOnHero ? colors.heroTrack : colors.divider;
  const visibleSegments = segments
    .map(({ tier, value, capacity = 0 }) => ({
      tier,
      value,
      length: Math.max(value, capacity),
    }))
    .filter(segment => segment.length > 0);
  const remainder = total - sumBy(visibleSegments, segment => segment.length);

  return (
    <View
      accessible={!!accessibilityLabel}
      aria-label={accessibilityLabel}
      style={[styles.bar, { height: isOnHero ? size.heroBar : size.bar }]}
    >
      {visibleSegments.map(({ tier, value, length }) => (
        <View
          key={tier}
          style={[
            styles.segment,
            { flex: length, backgroundColor: trackColor },
          ]}
        >
          <View
            style={{
              width: `${(100 * value) / length}%`,
              backgroundColor: tierColors[tier],
            }}
          />
        </View>
      ))}
      {remainder > 0 && <View style={{ flex: remainder }} />}
    </View>
  );
}
