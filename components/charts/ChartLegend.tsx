import { StyleSheet, View } from 'react-native';
import { radius, size } from '../../styles/metrics';
import Stack from '../Stack';
import Text from '../Text';

const styles = StyleSheet.create({
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
  item: { minWidth: '45%', maxWidth: '100%' },
});

type Props = { items: { label: string; value: string; color: string }[] };

export default function ChartLegend({ items }: Props) {
  return (
    <Stack direction="row" gap="sm" isWrapping>
      {items.map(({ label, value, color }) => (
        <View key={label} accessible style={styles.item}>
          <Stack direction="row" gap="xs" isWrapping>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="tag">{value}</Text>
          </Stack>
        </View>
      ))}
    </Stack>
  );
}
