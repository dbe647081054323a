import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast from 'react-native-toast-message';
import type {
  ToastConfig,
  ToastConfigParams,
} from 'react-native-toast-message';
import { size } from '../styles/metrics';
import ToastMessage from './ToastMessage';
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

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + size.toastOffset}
    />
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
