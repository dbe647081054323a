import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import { useTheme } from '../context/useTheme';
import { iconSize, radius } from '../styles/metrics';

/** A Feather glyph, or `stop`, a filled square. */
export type IconName = keyof typeof Feather.glyphMap | 'stop';

const STOP_SCALE = 0.75;

type Props = { name: IconName; size?: number; color?: string };

export default function Icon({ name, size = iconSize.medium, color }: Props) {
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
  return <Feather aria-hidden name={name} size={size} color={glyphColor} />;
}
