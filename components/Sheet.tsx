import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { createUseStyles } from '../context/createUseStyles';
import { radius, size, spacing } from '../styles/metrics';
import { SheetContext } from './SheetContext';
import SheetHeader from './SheetHeader';
import { SurfaceContext } from './SurfaceContext';
import { useKeyboardHeight } from './useKeyboardHeight';

const useStyles = createUseStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1 },
  keyboardSpacer: { backgroundColor: colors.card },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: size.sheetHandleWidth,
    height: spacing.xs,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.handle,
  },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
}));

// The library's background and handle are screen reader stops that do nothing.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

type Props = {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  /** Opens at full height, for content whose height changes while typing. */
  isFullHeight?: boolean;
  /** Set while `onClose` may keep the sheet open, since a pan closes it first. */
  isPanDownDisabled?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/**
 * Hosted in a native modal rather than a portal, so that it covers modal
 * routes, keeps its React context and receives Android's back button.
 */
export default function Sheet({
  isOpen,
  title,
  subtitle,
  isFullHeight = false,
  isPanDownDisabled = false,
  onClose,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const keyboardHeight = useKeyboardHeight();
  const paddingBottom = spacing.lg + (keyboardHeight > 0 ? 0 : insets.bottom);

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <View style={styles.container} onAccessibilityEscape={onClose}>
          <Pressable
            aria-hidden
            accessible={false}
            style={StyleSheet.absoluteFill}
            onPress={() => onClose()}
          />
          <BottomSheet
            // The default groups the content into one accessibility element.
            accessible={false}
            enablePanDownToClose={!isPanDownDisabled}
            enableDynamicSizing={!isFullHeight}
            snapPoints={isFullHeight ? ['100%'] : undefined}
            topInset={insets.top + spacing.lg}
            style={{ marginHorizontal: Math.max(width - size.column, 0) / 2 }}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={onClose}
          >
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom }]}
            >
              <SheetContext value>
                <SurfaceContext value="card">
                  <SheetHeader
                    title={title}
                    subtitle={subtitle}
                    onClose={onClose}
                  />
                  {children}
                </SurfaceContext>
              </SheetContext>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        {/* The sheet ends above the keyboard, so that a focused field can scroll into view. */}
        <View style={[styles.keyboardSpacer, { height: keyboardHeight }]} />
      </GestureHandlerRootView>
    </Modal>
  );
}
