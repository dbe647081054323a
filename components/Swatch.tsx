import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';
import { useTheme } from '../context/useTheme';
import { radius, size, spacing } from '../styles/metrics';
import Touchable from './Touchable';

const styles = StyleSheet.create({
  // Six to a line where they fit.
  cell: {
    width: '16.6%',
    minWidth: size.touchTarget,
    alignItems: 'center',
    paddingVertical: spacing.xxs,
  },
  ring: {
    padding: spacing.xxs,
    borderWidth: size.outline,
    borderRadius: radius.round,
  },
});

type Props = {
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
};

export default function Swatch({
  accessibilityLabel,
  isSelected,
  onPress,
  children,
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      accessibilityLabel={accessibilityLabel}
      aria-checked={isSelected}
      style={styles.cell}
      onPress={onPress}
    >
      <View
        style={[
          styles.ring,
          { borderColor: isSelected ? colors.text : colors.transparent },
        ]}
      >
        {children}
      </View>
    </Touchable>
  );
}
