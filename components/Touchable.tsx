import { Pressable } from 'react-native';
import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { createUseStyles } from '../context/createUseStyles';
import { opacity } from '../styles/metrics';

const useStyles = createUseStyles(({ colors }) => ({
  fade: { opacity: opacity.pressed },
  highlight: { backgroundColor: colors.pressed },
  disabled: { opacity: opacity.disabled },
}));

type Props = Omit<PressableProps, 'style' | 'disabled' | 'children'> & {
  accessibilityLabel: string;
  feedback?: 'fade' | 'highlight';
  isDisabled?: boolean;
  /** Unset when the content explains why the control is disabled. */
  isFadedWhenDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a role, a label and pressed feedback. */
export default function Touchable({
  accessibilityLabel,
  feedback = 'fade',
  isDisabled = false,
  isFadedWhenDisabled = true,
  style,
  ...pressableProps
}: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        isDisabled && isFadedWhenDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
