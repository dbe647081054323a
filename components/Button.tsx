import { use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../context/useTheme';
import { iconSize, radius, size, spacing } from '../styles/metrics';
import Icon from './Icon';
import { SurfaceContext } from './SurfaceContext';
import Text from './Text';
import Touchable from './Touchable';
import { useContentColor } from './useContentColor';
import { useControlFill } from './useControlFill';
import type { IconName } from './Icon';
import type { ContentColor } from './useContentColor';

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  compact: { minHeight: size.touchTarget, paddingHorizontal: spacing.lg },
});

type Variant = 'primary' | 'secondary' | 'plain' | 'destructive';

type Props = {
  label: string;
  /** Replaces `label` for screen readers when it needs more context. */
  accessibilityLabel?: string;
  variant?: Variant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export default function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact = variant === 'plain',
  isLoading = false,
  isDisabled = false,
  onPress,
}: Props) {
  const { colors } = useTheme();
  const controlFill = useControlFill();
  const isOnHero = use(SurfaceContext) === 'hero';
  const appearances: Record<Variant, { fill: string; color: ContentColor }> = {
    primary: isOnHero
      ? { fill: colors.onPrimary, color: 'heroControlText' }
      : { fill: colors.primary, color: 'onPrimary' },
    secondary: { fill: controlFill, color: 'link' },
    plain: { fill: colors.transparent, color: 'link' },
    destructive: { fill: controlFill, color: 'danger' },
  };
  const { fill, color } = appearances[variant];
  const glyphColor = useContentColor(color);

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill },
      ]}
      onPress={() => {
        if (!isLoading) {
          onPress();
        }
      }}
    >
      {isLoading && <ActivityIndicator color={glyphColor} />}
      {!isLoading && icon && (
        <Icon name={icon} size={iconSize.medium} color={glyphColor} isInline />
      )}
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}
