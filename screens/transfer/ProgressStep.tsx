import { ActivityIndicator } from 'react-native';

import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useTheme } from '../../context/useTheme';

import type { Work } from './useSteps';

type Props = Work & { percent: number };

export default function ProgressStep({
  title,
  message,
  finalMessage,
  percent,
}: Props) {
  const { colors } = useTheme();
  const isFinalStage = percent >= 100 && finalMessage !== undefined;

  return (
    <Screen variant="plain">
      <Stack gap="lg" justify="center" isFlexible>
        {/* Native, so it keeps turning while a transaction holds the JavaScript thread. */}
        <ActivityIndicator size="large" color={colors.link} />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
        <ProgressBar fraction={percent / 100} accessibilityLabel={title} />
        <Text variant="secondary" color="muted" align="center">
          {isFinalStage ? finalMessage : `${percent}%`}
        </Text>
      </Stack>
    </Screen>
  );
}
