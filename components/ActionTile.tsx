import { StyleSheet } from 'react-native';
import { radius, spacing } from '../styles/metrics';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { useContentColor } from './useContentColor';
import { useControlFill } from './useControlFill';
import { useIsLargeText } from './useIsLargeText';
import type { Action } from './types';

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  wide: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});

type Props = Required<Action> & { isDisabled?: boolean };

export default function ActionTile({
  label,
  icon,
  isDisabled,
  onPress,
}: Props) {
  const backgroundColor = useControlFill();
  const color = useContentColor('link');
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      accessibilityLabel={label}
      isDisabled={isDisabled}
      style={[styles.tile, isLargeText && styles.wide, { backgroundColor }]}
      onPress={() => onPress()}
    >
      <Icon name={icon} color={color} isInline />
      <Text variant="tag" isFitted>
        {label}
      </Text>
    </Touchable>
  );
}
