import { useTheme } from '../context/useTheme';
import Icon from './Icon';
import RowFrame from './RowFrame';
import Stack from './Stack';
import Text from './Text';
import type { Action } from './types';

type Props = Action & {
  accessibilityLabel?: string;
  isCentered?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

export default function ActionRow({
  label,
  icon,
  accessibilityLabel = label,
  isCentered = false,
  isDestructive = false,
  isDisabled,
  onPress,
}: Props) {
  const { colors } = useTheme();
  const color = isDestructive ? 'danger' : 'link';

  return (
    <RowFrame
      pressable={{ accessibilityLabel, isDisabled, onPress: () => onPress() }}
    >
      <Stack
        direction="row"
        gap="sm"
        justify={isCentered ? 'center' : 'flex-start'}
        isFlexible
      >
        {icon && <Icon name={icon} color={colors[color]} isInline />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </Stack>
    </RowFrame>
  );
}
