import { TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { createUseStyles } from '../context/createUseStyles';
import { useTheme } from '../context/useTheme';
import { getMaximumFontScale, typography } from '../styles/typography';
import type { TextVariant } from '../styles/typography';

const useStyles = createUseStyles(({ colors }) => ({
  input: { padding: 0, color: colors.text },
}));

export type InputHandle = { focus: () => void };

type Props = TextInputProps & {
  accessibilityLabel: string;
  variant?: TextVariant;
  inputRef?: (input: InputHandle | null) => void;
};

export default function Input({
  accessibilityLabel,
  variant = 'rowTitle',
  inputRef,
  style,
  ...inputProps
}: Props) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  // No lineHeight: it shifts the baseline of a single-line input on iOS.
  const { fontFamily, fontSize } = typography[variant];

  return (
    <TextInput
      ref={inputRef}
      aria-label={accessibilityLabel}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={getMaximumFontScale(variant)}
      placeholderTextColor={colors.muted}
      style={[styles.input, { fontFamily, fontSize }, style]}
      {...inputProps}
    />
  );
}
