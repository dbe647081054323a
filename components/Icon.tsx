import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import { useTheme } from '../context/useTheme';
import { iconSize, radius } from '../styles/metrics';

/** A Feather glyph, or `stop`, a filled square. */
export type IconName = keyof typeof Feather.glyphMap | 'stop';

const STOP_SCALE = 0.75;

const MAXIMUM_FONT_SCALE = 1.6;

type Props = {
  name: IconName;
  size?: number;
  color?: string;
  /** Grows with the text beside it. */
  isInline?: boolean;
};

export default function Icon({
  name,
  size = iconSize.medium,
  color,
  isInline = false,
}: Props) {
  const { colors } = useTheme();
  const glyphColor = color ?? colors.text;

  if (name === 'stop') {
    const side = size * STOP_SCALE;
    return (
      <View
        style={{
          width: side,
          height: side,
          borderRadius: radius.stopGlyph,
          backgroundColor: glyphColor,
        }}
      />
    );
  }
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={glyphColor}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
    />
  );
}
