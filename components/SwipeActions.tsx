import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { createUseStyles } from '../context/createUseStyles';
import { useTheme } from '../context/useTheme';
import { size, spacing } from '../styles/metrics';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import type { Action } from './types';

const useStyles = createUseStyles(({ colors }) => ({
  actions: { flexDirection: 'row' },
  action: {
    width: size.swipeAction,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.primary,
  },
  destructive: { backgroundColor: colors.dangerFill },
}));

export type SwipeAction = Action & { isDestructive?: boolean };

type Props = {
  actions: readonly SwipeAction[];
  progress: SharedValue<number>;
  onClose: () => void;
};

export default function SwipeActions({ actions, progress, onClose }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  // Hidden while closed, or the fill would show at the card's rounded corners.
  const visibility = useAnimatedStyle(() => ({
    opacity: progress.value > 0 ? 1 : 0,
  }));

  return (
    <Animated.View aria-hidden style={[styles.actions, visibility]}>
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <Touchable
          key={label}
          accessibilityLabel={label}
          tabIndex={-1}
          style={[styles.action, isDestructive && styles.destructive]}
          onPress={() => {
            onClose();
            onPress();
          }}
        >
          {icon && <Icon name={icon} color={colors.onPrimary} />}
          <Text variant="tag" color="onPrimary" isFitted>
            {label}
          </Text>
        </Touchable>
      ))}
    </Animated.View>
  );
}
