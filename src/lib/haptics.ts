import * as Haptics from 'expo-haptics';

export function playPressHaptic(): void {
  Haptics.selectionAsync().catch(ignoreHapticError);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreHapticError);
}

function ignoreHapticError(): void {
  // A device without a vibration motor may reject; the visual feedback is sufficient.
}
