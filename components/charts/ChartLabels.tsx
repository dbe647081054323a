import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../../styles/metrics';
import Text from '../Text';

const CHARACTER_WIDTH = spacing.sm;

const styles = StyleSheet.create({
  axis: { height: spacing.xl, marginLeft: size.chartAxis },
  label: {
    position: 'absolute',
    top: spacing.xs + spacing.xxs,
    width: size.amountColumn,
  },
});

type Props = { bars: { key: string; axisLabel: string }[]; slotWidth: number };

/** Labels every bar, or every nth where the labels would touch. */
export default function ChartLabels({ bars, slotWidth }: Props) {
  const labelWidth =
    CHARACTER_WIDTH * (1 + Math.max(...bars.map(bar => bar.axisLabel.length)));
  const interval = Math.ceil(labelWidth / slotWidth);

  return (
    <View aria-hidden style={styles.axis}>
      {bars.map(
        ({ key, axisLabel }, index) =>
          index % interval === 0 && (
            <Text
              key={key}
              variant="caption"
              color="muted"
              align="center"
              allowFontScaling={false}
              style={[
                styles.label,
                { left: (index + 0.5) * slotWidth - size.amountColumn / 2 },
              ]}
            >
              {axisLabel}
            </Text>
          ),
      )}
    </View>
  );
}
