import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from '../context/useTheme';
import { getMaximumFontScale, typography } from '../styles/typography';
import { SheetContext } from './SheetContext';
import type { TextInputProps } from 'react-native';
import type { TextVariant } from '../styles/typography';

// The library types its ref as the component; at run time it is the input.
const SheetTextInput = BottomSheetTextInput as unknown as typeof TextInput;

type Props = TextInputProps & {
  accessibilityLabel: string;
  variant?: TextVariant;
  inputRef?: (input: { focus: () => void } | null) => void;
};

/** A themed text input that also keeps an enclosing sheet above the keyboard. */
export default function Input({
  accessibilityLabel,
  variant = 'rowTitle',
  inputRef,
  style,
  ...inputProps
}: Props) {
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize } = typography[variant];
  const sharedProps = {
    'aria-label': accessibilityLabel,
    keyboardAppearance: scheme,
    maxFontSizeMultiplier: getMaximumFontScale(variant),
    placeholderTextColor: colors.muted,
    // No lineHeight: it shifts the baseline of a single-line input on iOS.
    style: [
      {
        fontFamily,
        fontSize,
        color: colors.text,
        padding: 0,
        outlineStyle: 'solid' as const,
        outlineWidth: 0,
      },
      style,
    ],
    ...inputProps,
  };

  return use(SheetContext) ? (
    <SheetTextInput ref={inputRef} {...sharedProps} />
  ) : (
    <TextInput ref={inputRef} {...sharedProps} />
  );
}
