import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useTheme } from '../../context/useTheme';
import { opacity, radius, size, spacing } from '../../styles/metrics';
import { mixColors } from '../../styles/mixColors';
import ChartGrid from './ChartGrid';
import ChartLabels from './ChartLabels';

const BAR_WIDTH_RATIO = 0.62;

const styles = StyleSheet.create({
  chart: { marginTop: spacing.sm },
  plot: { height: size.chartHeight, marginLeft: size.chartAxis },
  targets: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  target: { flex: 1 },
});

export type ChartBar = {
  key: string;
  axisLabel: string;
  accessibilityLabel: string;
  /** From the bottom up. */
  segments: { value: number; color: string }[];
};

type Props = {
  bars: ChartBar[];
  /** Evenly spaced, from zero to `maximum`. */
  axisLabels: string[];
  maximum: number;
  selectedKey: string | null;
  onSelect: (key: string | null) => void;
};

export default function StackedBarChart({
  bars,
  axisLabels,
  maximum,
  selectedKey,
  onSelect,
}: Props) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const slotWidth = width / bars.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, size.chartBar);
  const cornerRadius = Math.min(barWidth / 4, radius.tag);

  const stackData = bars.map(({ key, segments }) => {
    const isDimmed = selectedKey !== null && key !== selectedKey;
    const visibleSegments = segments.filter(segment => segment.value > 0);
    const stacks = visibleSegments.map(({ value, color }, index) => {
      const topRadius = index === visibleSegments.length - 1 ? cornerRadius : 0;
      return {
        value,
        color: isDimmed
          ? mixColors(color, colors.card, opacity.disabled)
          : color,
        borderTopLeftRadius: topRadius,
        borderTopRightRadius: topRadius,
      };
    });
    return { stacks: stacks.length > 0 ? stacks : [{ value: 0 }] };
  });

  return (
    <View style={styles.chart}>
      <ChartGrid labels={axisLabels} />
      <View
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <View aria-hidden style={{ marginLeft: (slotWidth - barWidth) / 2 }}>
            <BarChart
              stackData={stackData}
              width={width - (slotWidth - barWidth) / 2}
              height={size.chartHeight}
              maxValue={maximum}
              barWidth={barWidth}
              spacing={slotWidth - barWidth}
              initialSpacing={0}
              endSpacing={0}
              yAxisLabelWidth={0}
              yAxisExtraHeight={0}
              hideAxesAndRules
              disableScroll
              disablePress
            />
          </View>
        )}
        {/* Whole columns are the targets, because a bar can be thin or absent. */}
        <View style={styles.targets}>
          {bars.map(({ key, accessibilityLabel }) => (
            <Pressable
              key={key}
              role="button"
              aria-label={accessibilityLabel}
              style={styles.target}
              onPress={() => onSelect(key === selectedKey ? null : key)}
            />
          ))}
        </View>
      </View>
      <ChartLabels bars={bars} slotWidth={slotWidth} />
    </View>
  );
}
