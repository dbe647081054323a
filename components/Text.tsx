import { Text as NativeText } from 'react-native';
import type { TextProps } from 'react-native';
import {
  fontFamily,
  getMaximumFontScale,
  typography,
} from '../styles/typography';
import { useContentColor } from './useContentColor';
import type { FontWeight, TextVariant } from '../styles/typography';
import type { ContentColor } from './useContentColor';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ContentColor;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for numbers that tick. */
  isTabular?: boolean;
  /** Shrinks to stay on one line. */
  isFitted?: boolean;
};

export default function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  isFitted = false,
  style,
  ...textProps
}: Props) {
  const contentColor = useContentColor(color);

  return (
    <NativeText
      maxFontSizeMultiplier={getMaximumFontScale(variant)}
      adjustsFontSizeToFit={isFitted}
      numberOfLines={isFitted ? 1 : undefined}
      style={[
        typography[variant],
        { color: contentColor, textAlign: align, flexShrink: 1 },
        weight && { fontFamily: fontFamily[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
