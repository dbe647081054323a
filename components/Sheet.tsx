import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type { ReactNode } from 'react';
import { createUseStyles } from '../context/createUseStyles';
import { radius, size, spacing } from '../styles/metrics';
import { SheetContext } from './SheetContext';
import Stack from './Stack';
import { SurfaceContext } from './SurfaceContext';
import Text from './Text';

const useStyles = createUseStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.scrim },

  backdrop: {
    ...StyleSheet.absoluteFill,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: { width: size.sheetHandleWidth, backgroundColor: colors.handle },
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    gap: spacing.md,
  },
}));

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
  // The sheet is sized by its content, so this padding lifts it above the keyboard.
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + spacing.lg;

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          role="button"
          aria-label="Close"
          style={styles.backdrop}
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
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            <SheetContext value>
              <SurfaceContext value="card">
                <Stack gap="none">
                  <Text role="heading" variant="cardTitle" align="center">
                    {title}
                  </Text>
                  {!!subtitle && (
                    <Text variant="secondary" color="muted" align="center">
                      {subtitle}
                    </Text>
                  )}
                </Stack>
                {children}
              </SurfaceContext>
            </SheetContext>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}
