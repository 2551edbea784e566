import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { getDeviceLanguage, getLanguagePreference, i18n } from '../i18n';

/** Follows a change of the device's language. iOS restarts the app for one, but Android does not. */
export function useDeviceLanguageSync(): void {
  const deviceLocales = useLocales();

  useEffect(() => {
    if (getLanguagePreference() === 'device') void i18n.changeLanguage(getDeviceLanguage());
  }, [deviceLocales]);
}
