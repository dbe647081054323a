import { use } from 'react';
import { View } from 'react-native';
import { createUseStyles } from '../context/createUseStyles';
import { radius, size, spacing } from '../styles/metrics';
import { SurfaceContext } from './SurfaceContext';
import Text from './Text';
import Touchable from './Touchable';
import { useIsLargeText } from './useIsLargeText';
import type { Option, OptionValue } from './types';

const useStyles = createUseStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.segmentTrack,
  },
  wrapping: { flexWrap: 'wrap' },
  trackOnCard: { backgroundColor: colors.divider },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touchTarget,
    padding: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  padded: { paddingHorizontal: spacing.xs },
  selected: { backgroundColor: colors.segmentThumb },
}));

export type SelectionProps<Value> = {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export default function SegmentedControl<Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const styles = useStyles();
  const isOnCard = use(SurfaceContext) === 'card';
  const isLargeText = useIsLargeText();

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[
        styles.track,
        isOnCard && styles.trackOnCard,
        isLargeText && styles.wrapping,
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View
              style={[
                styles.segment,
                isLargeText && styles.padded,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="section"
                color={isSelected ? 'text' : 'segmentText'}
                align="center"
                isFitted
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
