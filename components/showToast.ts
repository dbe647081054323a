import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { durationMs } from '../styles/metrics';
import type { Action } from './types';

export function showToast(message: string, action?: Action): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: { action },
    visibilityTime: action ? durationMs.toastWithAction : durationMs.toast,
  });
}
