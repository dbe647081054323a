import { StyleSheet, View } from 'react-native';
import type { ComponentProps, ReactNode } from 'react';
import { size, spacing } from '../styles/metrics';
import Divider from './Divider';
import FieldError from './FieldError';
import Touchable from './Touchable';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  beforeTrailing: { paddingRight: spacing.sm },
  trailing: { paddingRight: spacing.lg, paddingVertical: spacing.xs },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

type Props = {
  /** Makes the row a control. */
  pressable?: Omit<ComponentProps<typeof Touchable>, 'children' | 'style'>;
  /** A control of its own, outside the row's touch target. */
  trailing?: ReactNode;
  /** A screen reader reads content without controls as one element. */
  isGrouped?: boolean;
  error?: string;
  children: ReactNode;
};

/** The padding, divider and pressed state that all rows share. */
export default function RowFrame({
  pressable,
  trailing,
  isGrouped = false,
  error,
  children,
}: Props) {
  const contentStyle = [styles.content, !!trailing && styles.beforeTrailing];

  return (
    <View>
      <Divider variant="aboveRow" />
      <View style={styles.row}>
        {pressable ? (
          <Touchable
            feedback={trailing ? 'fade' : 'highlight'}
            style={contentStyle}
            {...pressable}
          >
            {children}
          </Touchable>
        ) : (
          <View accessible={isGrouped} style={contentStyle}>
            {children}
          </View>
        )}
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {!!error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}
