import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Routes the Android back button to `onBack`, in place of navigation, while `isEnabled`. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  // The newest subscription gets the press, so a render must not subscribe again: that would take
  // the button from a dialog above this component.
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
