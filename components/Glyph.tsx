import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/useTheme';
import { iconSize, radius, size } from '../styles/metrics';
import Icon from './Icon';
import Text from './Text';
import type { ProjectColor } from '../models/records/project';
import type { IconName } from './Icon';

const styles = StyleSheet.create({
  glyph: { alignItems: 'center', justifyContent: 'center' },
  circle: { width: size.glyph, height: size.glyph, borderRadius: radius.round },
  square: {
    width: size.glyphSmall,
    height: size.glyphSmall,
    borderRadius: radius.control,
  },
  largeSquare: {
    width: size.glyphLarge,
    height: size.glyphLarge,
    borderRadius: radius.card,
  },
});

const ICON_SIZES = {
  circle: iconSize.medium,
  square: iconSize.small,
  largeSquare: iconSize.large,
};

export type GlyphProps = {
  icon?: IconName;
  /** Shown when there is no `icon`. */
  initials?: string;
  color: ProjectColor | 'inverse';
  shape?: keyof typeof ICON_SIZES;
};

export default function Glyph({
  icon,
  initials,
  color,
  shape = 'circle',
}: GlyphProps) {
  const { colors } = useTheme();
  const backgroundColor =
    color === 'inverse' ? colors.inverse : colors.project[color];
  const contentColor = color === 'inverse' ? 'onInverse' : 'onPrimary';

  return (
    <View
      aria-hidden
      style={[styles.glyph, styles[shape], { backgroundColor }]}
    >
      {icon ? (
        <Icon
          name={icon}
          size={ICON_SIZES[shape]}
          color={colors[contentColor]}
        />
      ) : (
        <Text
          variant={shape === 'largeSquare' ? 'label' : 'section'}
          color={contentColor}
          allowFontScaling={false}
        >
          {initials}
        </Text>
      )}
    </View>
  );
}
