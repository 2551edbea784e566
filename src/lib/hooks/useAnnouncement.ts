import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { announceMessage } from '../screenReader';

/**
 * Has the screen reader speak `message` when it appears or changes, unless its screen is behind
 * another. A live region would do this on Android only.
 */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    const isScreenFocused = navigation?.isFocused() ?? true;
    if (message && isScreenFocused) announceMessage(message);
  }, [message, navigation]);
}
