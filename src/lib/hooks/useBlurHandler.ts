import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** Calls `onBlur` if the enclosing screen loses focus while `isEnabled`. Outside a screen it does nothing. */
export function useBlurHandler(isEnabled: boolean, onBlur: () => void): void {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation?.addListener('blur', () => onBlur());
  }, [isEnabled, navigation, onBlur]);
}
