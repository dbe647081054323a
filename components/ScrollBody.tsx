import { use, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { ComponentRef, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { spacing } from '../styles/metrics';
import { ScrollHandlerContext } from './ScrollHandlerContext';
import ScrollToTop from './ScrollToTop';

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});

type Props = {
  /** The footer rises with the keyboard, so a focused field must clear both. */
  footerHeight: number;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

export default function ScrollBody({
  footerHeight,
  contentStyle,
  children,
}: Props) {
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const handleScroll = use(ScrollHandlerContext);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={footerHeight + spacing.xxl}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.content, contentStyle]}
      onScroll={handleScroll}
    >
      <ScrollToTop scrollRef={scrollRef} />
      {children}
    </KeyboardAwareScrollView>
  );
}
