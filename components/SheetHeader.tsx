import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../styles/metrics';
import IconButton from './IconButton';
import Text from './Text';

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginHorizontal: -spacing.sm,
    paddingLeft: size.touchTarget,
  },
  titles: { flex: 1, minHeight: size.touchTarget, justifyContent: 'center' },
});

type Props = { title: string; subtitle?: string; onClose: () => void };

export default function SheetHeader({ title, subtitle, onClose }: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="cardTitle" align="center">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" color="muted" align="center">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton
        icon="x"
        accessibilityLabel="Close"
        variant="plain"
        tone="neutral"
        onPress={onClose}
      />
    </View>
  );
}
