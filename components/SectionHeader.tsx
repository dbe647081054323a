import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../styles/metrics';
import Text from './Text';
import Touchable from './Touchable';
import type { Action } from './types';

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  action: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    padding: spacing.md,
    margin: -spacing.md,
  },
});

export type SectionHeaderProps = {
  title: string;
  trailing?: string;
  action?: Action & { accessibilityLabel?: string };
};

export default function SectionHeader({
  title,
  trailing,
  action,
}: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" color="muted">
        {title}
      </Text>
      {!!trailing && (
        <Text variant="section" color="muted">
          {trailing}
        </Text>
      )}
      {action && (
        <Touchable
          accessibilityLabel={action.accessibilityLabel ?? action.label}
          style={styles.action}
          onPress={() => action.onPress()}
        >
          <Text variant="section" color="link">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
