import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/metrics';
import ProgressBar from './ProgressBar';
import Screen from './Screen';
import Text from './Text';
import type { ScreenProps } from './Screen';

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.md },
});

type Props = Pick<
  ScreenProps,
  'footer' | 'textAction' | 'onBack' | 'children'
> & {
  variant?: Exclude<ScreenProps['variant'], 'tab'>;
  title: string;
  message?: string;
  /** `number` starts at 1. */
  step?: { number: number; count: number };
};

/** One decision of a multi-step flow: a large question and a pinned button. */
export default function StepScreen({
  variant = 'pushed',
  title,
  message,
  step,
  children,
  ...screenProps
}: Props) {
  return (
    <Screen variant={variant} {...screenProps}>
      {step && (
        <ProgressBar
          fraction={step.number / step.count}
          accessibilityLabel={`Step ${step.number} of ${step.count}`}
        />
      )}
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {!!message && <Text color="muted">{message}</Text>}
      </View>
      {children}
    </Screen>
  );
}
