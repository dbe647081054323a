import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useTheme } from '../context/useTheme';
import { iconSize } from '../styles/metrics';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';

type Props = { message: string | undefined };

export default function FieldError({ message }: Props) {
  const { colors } = useTheme();

  // `aria-live` has no effect on iOS.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Stack direction="row" gap="xs">
      <Icon
        name="alert-circle"
        size={iconSize.small}
        color={colors.danger}
        isInline
      />
      <Text role="alert" variant="secondary" color="danger">
        {message}
      </Text>
    </Stack>
  );
}
