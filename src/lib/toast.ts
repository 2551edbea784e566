import Toast from 'react-native-toast-message';

import { playSuccessHaptic } from './haptics';
import { announceMessage } from './screenReader';

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  showToast('success', message);
}

export function showErrorToast(message: string): void {
  showToast('error', message);
}

function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  announceMessage(message);
}
