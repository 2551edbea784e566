import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function playPressHaptic(): void {
  // On Android, selectionAsync drives the vibrator directly, whatever the touch feedback setting.
  const haptic =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
      : Haptics.selectionAsync();
  haptic.catch(ignoreHapticError);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreHapticError);
}

function ignoreHapticError(): void {
  // A device without a vibration motor may reject; the visual feedback is sufficient.
}
