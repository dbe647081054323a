import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createUseStyles } from '../context/createUseStyles';
import { useTheme } from '../context/useTheme';
import { size, spacing } from '../styles/metrics';
import Divider from './Divider';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import type { ReactNode } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Action } from './types';

const useStyles = createUseStyles(({ colors }) => ({
  content: { backgroundColor: colors.card },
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

type Props = {
  /** Shortcuts only: each action must also be reachable without a swipe. */
  actions: readonly (Action & { isDestructive?: boolean })[];
  children: ReactNode;
};

export default function SwipeableRow({ actions, children }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();

  const renderActions = (swipeable: SwipeableMethods) => (
    <View aria-hidden style={styles.actions}>
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <Touchable
          key={label}
          accessibilityLabel={label}
          style={[styles.action, isDestructive && styles.destructive]}
          onPress={() => {
            swipeable.close();
            onPress();
          }}
        >
          {icon && <Icon name={icon} color={colors.onPrimary} />}
          <Text variant="tag" color="onPrimary" isFitted>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );

  return (
    <View>
      <Divider variant="aboveRow" />
      <Swipeable
        enabled={actions.length > 0}
        overshootRight={false}
        childrenContainerStyle={styles.content}
        renderRightActions={(_progress, _translation, swipeable) =>
          renderActions(swipeable)
        }
      >
        {children}
      </Swipeable>
    </View>
  );
}
