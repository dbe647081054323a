import { use } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PropsWithChildren } from 'react';
import { columnStyle } from '../styles/columnStyle';
import { spacing } from '../styles/metrics';
import { ListBodyContext } from './ListBodyContext';

const styles = StyleSheet.create({
  content: { ...columnStyle, flexGrow: 1, paddingHorizontal: spacing.lg },
});

/** Adds the column, the gutter and scrolling to a state that is shown in place of a `CardList`. */
export default function StateFrame({ children }: PropsWithChildren) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return use(ListBodyContext) ? (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  ) : (
    children
  );
}
