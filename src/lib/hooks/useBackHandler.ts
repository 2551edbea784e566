import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Routes the Android back button to `onBack`, in place of navigation, while `isEnabled`. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
