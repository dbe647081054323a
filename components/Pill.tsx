import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/useTheme';
import { radius, size, spacing } from '../styles/metrics';
import Text from './Text';
import Touchable from './Touchable';
import { useControlFill } from './useControlFill';

const styles = StyleSheet.create({
  target: {
    minHeight: size.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  pill: {
    minWidth: size.touchTarget,
    minHeight: size.pill,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
});

type Props = {
  label: string;
  accessibilityLabel?: string;
  variant?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
};

export default function Pill({
  label,
  accessibilityLabel = label,
  variant = 'radio',
  isSelected,
  onPress,
}: Props) {
  const { colors } = useTheme();
  const fill = useControlFill();
  return (
    <Touchable
      role={variant}
      accessibilityLabel={accessibilityLabel}
      aria-checked={isSelected}
      style={styles.target}
      onPress={() => onPress()}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: isSelected ? colors.inverse : fill },
        ]}
      >
        <Text
          variant="section"
          color={isSelected ? 'onInverse' : 'text'}
          align="center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
