import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../styles/metrics';
import Pill from './Pill';
import type { SelectionProps } from './SegmentedControl';
import type { OptionValue } from './types';

const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  scrollContent: { paddingHorizontal: spacing.lg },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
});

type Props<Value> = SelectionProps<Value> & {
  /** Wraps onto more lines instead of scrolling horizontally. */
  isWrapping?: boolean;
};

export default function FilterPills<Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  isWrapping = false,
  onChange,
}: Props<Value>) {
  const pills = (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.group, isWrapping && styles.wrapping]}
    >
      {options.map(option => (
        <Pill
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  return isWrapping ? (
    pills
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {pills}
    </ScrollView>
  );
}
