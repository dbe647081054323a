import { StyleSheet, View } from 'react-native';
import { radius, size, spacing } from '../styles/metrics';
import Text from './Text';
import { useControlFill } from './useControlFill';

const styles = StyleSheet.create({
  target: { minHeight: size.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: size.pill,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
});

type Props = { text: string };

export default function ValuePill({ text }: Props) {
  const backgroundColor = useControlFill();
  return (
    <View style={styles.target}>
      <View style={[styles.pill, { backgroundColor }]}>
        <Text variant="rowTitle">{text}</Text>
      </View>
    </View>
  );
}
