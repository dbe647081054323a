import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';
import { spacing } from '../styles/metrics';
import SectionHeader from './SectionHeader';
import Stack from './Stack';
import Text from './Text';
import type { SectionHeaderProps } from './SectionHeader';

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});

type Props = Partial<SectionHeaderProps> & {
  footnote?: string;
  children: ReactNode;
};

export default function Section({
  title,
  trailing,
  action,
  footnote,
  children,
}: Props) {
  return (
    <View>
      {!!title && (
        <SectionHeader title={title} trailing={trailing} action={action} />
      )}
      <Stack>{children}</Stack>
      {!!footnote && (
        <Text variant="secondary" color="muted" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}
