import { Platform, Text, useWindowDimensions } from 'react-native';
import type { TextProps } from 'react-native';

type Props = TextProps & { lineHeight: number; maxFontSizeMultiplier: number };

/** One line that shrinks to fit its width. */
export default function FittedText({
  lineHeight,
  style,
  children,
  ...textProps
}: Props) {
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, textProps.maxFontSizeMultiplier);
  // iOS shrinks the font but not `lineHeight`, so a frame that is rounded below
  // the line's height never fits, and the text falls to the minimum size.
  // Android 14 scales large fonts by less than `fontScale`, so it would leave a gap.
  const minHeight = Platform.OS === 'ios' ? lineHeight * scale + 1 : undefined;

  return (
    <Text
      {...textProps}
      adjustsFontSizeToFit
      numberOfLines={1}
      style={[{ minHeight }, style]}
    >
      {children}
    </Text>
  );
}
