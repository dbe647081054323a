import { Text, useWindowDimensions } from 'react-native';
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
  // iOS shrinks the font but not `lineHeight`, so a frame that is rounded below
  // the line's height never fits, and the text falls to the minimum size.
  const minHeight =
    lineHeight * Math.min(fontScale, textProps.maxFontSizeMultiplier) + 1;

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
