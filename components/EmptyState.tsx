import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/useTheme';
import { iconSize, radius, size, spacing } from '../styles/metrics';
import Button from './Button';
import Icon from './Icon';
import StateFrame from './StateFrame';
import Text from './Text';
import type { Tone } from '../styles/colors';
import type { IconName } from './Icon';
import type { Action } from './types';

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
  },
  content: {
    width: '100%',
    maxWidth: size.messageWidth,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  glyph: {
    width: size.stateGlyph,
    height: size.stateGlyph,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.round,
  },
  message: { marginBottom: spacing.md },
});

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
};

export default function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  action,
  secondaryAction,
}: Props) {
  const { text, backgroundFill } = useTheme().tones[tone];

  return (
    <StateFrame>
      <View style={styles.container}>
        <View style={styles.content}>
          <View style={[styles.glyph, { backgroundColor: backgroundFill }]}>
            <Icon name={icon} size={iconSize.xlarge} color={text} />
          </View>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="muted" align="center" style={styles.message}>
            {message}
          </Text>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </View>
      </View>
    </StateFrame>
  );
}
