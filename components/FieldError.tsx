import { useTheme } from '../context/useTheme';
import { iconSize } from '../styles/metrics';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';

type Props = { message: string | undefined };

export default function FieldError({ message }: Props) {
  const { colors } = useTheme();
  if (!message) {
    return null;
  }
  return (
    <Stack direction="row" gap="xs">
      <Icon name="alert-circle" size={iconSize.small} color={colors.danger} />
      <Text role="alert" aria-live="polite" variant="secondary" color="danger">
        {message}
      </Text>
    </Stack>
  );
}
