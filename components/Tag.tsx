import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/useTheme';
import { radius, size, spacing } from '../styles/metrics';
import { typography } from '../styles/typography';
import Icon from './Icon';
import { SurfaceContext } from './SurfaceContext';
import Text from './Text';
import type { Tone } from '../styles/colors';
import type { IconName } from './Icon';

const styles = StyleSheet.create({
  // The outer row keeps the tag at its own width in a stretching parent.
  container: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: size.tagPadding,
    borderRadius: radius.tag,
  },
});

export type TagProps = { label: string; tone?: Tone; icon?: IconName };

export default function Tag({ label, tone = 'info', icon }: TagProps) {
  const { colors, tones } = useTheme();
  const { text, fill } =
    use(SurfaceContext) === 'hero' ? colors.heroTag[tone] : tones[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: fill }]}>
        {icon && (
          <Icon
            name={icon}
            size={typography.tag.fontSize}
            color={text}
            isInline
          />
        )}
        <Text variant="tag" style={{ color: text }}>
          {label}
        </Text>
      </View>
    </View>
  );
}
