import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/useTheme';
import { radius, size, spacing } from '../styles/metrics';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { useIsLargeText } from './useIsLargeText';
import type { IconName } from './Icon';
import type { Action } from './types';

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  stacked: {
    flexDirection: 'column',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    justifyContent: 'center',
  },
  trailingAction: { maxWidth: '35%' },
});

const DEFAULT_ICONS = {
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
} satisfies Record<string, IconName>;

type Props = {
  tone: keyof typeof DEFAULT_ICONS;
  title: string;
  message?: string;
  icon?: IconName;
  action?: Action;
};

export default function Banner({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  action,
}: Props) {
  const { text: color, fill } = useTheme().tones[tone];
  const isStacked = useIsLargeText();

  return (
    <View
      style={[
        styles.banner,
        isStacked && styles.stacked,
        { backgroundColor: fill },
      ]}
    >
      <Icon name={icon} color={color} isInline />
      <View
        accessible
        role="alert"
        aria-live="polite"
        style={!isStacked && styles.text}
      >
        <Text variant="section" style={{ color }}>
          {title}
        </Text>
        {!!message && (
          <Text variant="secondary" style={{ color }}>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          style={[styles.action, !isStacked && styles.trailingAction]}
          onPress={() => action.onPress()}
        >
          <Text
            variant="section"
            align={isStacked ? 'left' : 'right'}
            style={{ color }}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
