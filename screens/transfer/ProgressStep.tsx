import { ActivityIndicator, View } from 'react-native';

import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { createUseStyles } from '../../context/createUseStyles';
import { useTheme } from '../../context/useTheme';
import { radius, size, spacing } from '../../styles/metrics';

import type { Work } from './useSteps';

const useStyles = createUseStyles(({ tones }) => ({
  content: {
    width: '100%',
    maxWidth: size.messageWidth,
    alignSelf: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  glyph: {
    width: size.stateGlyph,
    height: size.stateGlyph,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.info.backgroundFill,
  },
}));

type Props = Work & { percent: number };

export default function ProgressStep({ title, message, percent }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Screen variant="plain">
      <Stack justify="center" isFlexible>
        <View style={styles.content}>
          <View style={styles.glyph}>
            <ActivityIndicator size="large" color={colors.link} />
          </View>
          <Stack gap="sm">
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            <Text color="muted" align="center">
              {message}
            </Text>
          </Stack>
          <Stack gap="sm">
            <ProgressBar fraction={percent / 100} accessibilityLabel={title} />
            <Text variant="secondary" color="muted" align="center">
              {`${percent}%`}
            </Text>
          </Stack>
        </View>
      </Stack>
    </Screen>
  );
}
