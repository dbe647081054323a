import { Text as NativeText } from 'react-native';
import type { TextProps, TextStyle } from 'react-native';
import {
  fontFamily,
  getMaximumFontScale,
  typography,
} from '../styles/typography';
import FittedText from './FittedText';
import { useContentColor } from './useContentColor';
import type { FontWeight, TextVariant } from '../styles/typography';
import type { ContentColor } from './useContentColor';

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

type Props = TextProps & {
  maxFontSizeMultiplier?: number;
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
  maxFontSizeMultiplier = getMaximumFontScale(variant),
  style,
  ...textProps
}: Props) {
  const contentColor = useContentColor(color);
  const nativeProps = {
    ...textProps,
    maxFontSizeMultiplier,
    style: [
      typography[variant],
      { color: contentColor, textAlign: align, flexShrink: 1 },
      weight && { fontFamily: fontFamily[weight] },
      isTabular && TABULAR_STYLE,
      style,
    ],
  };

  return isFitted ? (
    <FittedText {...nativeProps} lineHeight={typography[variant].lineHeight} />
  ) : (
    <NativeText {...nativeProps} />
  );
}
