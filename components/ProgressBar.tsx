import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/useTheme';
import { radius, size } from '../styles/metrics';
import { SurfaceContext } from './SurfaceContext';
import type { ProjectColor } from '../models/records/project';

const styles = StyleSheet.create({
  track: {
    height: size.bar,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.round,
  },
  fill: { borderRadius: radius.round },
});

type Props = {
  /** From 0 to 1. */
  fraction: number;
  color?: ProjectColor;
  accessibilityLabel: string;
};

export default function ProgressBar({
  fraction,
  color = 'blue',
  accessibilityLabel,
}: Props) {
  const { colors } = useTheme();
  const isOnHero = use(SurfaceContext) === 'hero';
  const percent = Math.round(100 * Math.min(Math.max(fraction || 0, 0), 1));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.track,
        { backgroundColor: isOnHero ? colors.heroTrack : colors.divider },
      ]}
    >
      <View
        style={[
          styles.fill,
          {
            width: `${percent}%`,
            backgroundColor: isOnHero
              ? colors.onPrimary
              : colors.project[color],
          },
        ]}
      />
    </View>
  );
}
