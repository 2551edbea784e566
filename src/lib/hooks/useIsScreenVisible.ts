import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToForeground(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** True while the calling screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isOnTop = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToForeground, () =>
    focusManager.isFocused(),
  );
  return isOnTop && isInForeground;
}
