import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { playSuccessHaptic } from './haptics';

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  showToast('success', message);
}

export function showErrorToast(message: string): void {
  showToast('error', message);
}

function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
