import { Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast from 'react-native-toast-message';
import type {
  ToastConfig,
  ToastConfigParams,
} from 'react-native-toast-message';
import { spacing } from '../styles/metrics';
import ToastMessage from './ToastMessage';
import { useKeyboardHeight } from './useKeyboardHeight';
import type { Action } from './types';

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would find it.
  message: ({
    isVisible,
    text1,
    props,
    hide,
  }: ToastConfigParams<{ action?: Action }>) =>
    isVisible && (
      <ToastMessage message={text1} action={props.action} onHide={hide} />
    ),
};

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const styles = StyleSheet.create({
  area: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});

type Props = { offset: number };

export default function ToastHost({ offset }: Props) {
  const insets = useSafeAreaInsets();
  const bottom = Math.max(useKeyboardHeight(), insets.bottom) + offset;
  const isMotionReduced = useReducedMotion();
  // The library reads `bottomOffset` only as a toast appears, and the screen can change under it.
  const toast = (
    <View style={[styles.area, { bottom }]}>
      <Toast
        type="message"
        config={TOAST_CONFIG}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
        // The library avoids the keyboard on iOS only.
        avoidKeyboard={false}
        position="bottom"
        bottomOffset={spacing.md}
      />
    </View>
  );

  // iOS presents modal routes above the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  ) : (
    toast
  );
}
