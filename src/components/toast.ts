import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  title: string;
  onPress: () => void;
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/** Confirms an action. `action` is usually Undo. */
export function showToast(text: string, action?: ToastAction): void {
  const visibilityTime = action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({type: 'success', text1: text, props: {action}, visibilityTime});
  AccessibilityInfo.announceForAccessibility(text);
}

export function showErrorToast(text: string): void {
  Toast.show({type: 'error', text1: text, props: {}, visibilityTime: LONG_DURATION_MS});
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideToast(): void {
  Toast.hide();
}
