import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { fontAssets } from '../../constants/fonts';
import { ConnectivityMonitor } from '../api/ConnectivityMonitor';
import { initializeI18n, restoreLanguagePreference } from '../i18n';
import type { Services } from '../services/services';
import { SessionStore } from '../session/SessionStore';
import { useDeviceLanguageSync } from './useDeviceLanguageSync';

// Called at import, as its documentation advises: inside an effect it could be too late.
void SplashScreen.preventAutoHideAsync();

interface AppStartup {
  isReady: boolean;
  sessionStore: SessionStore;
}

/** Loads the fonts, language and session behind the splash screen. It waits for no request. */
export function useAppStartup(services: Services): AppStartup {
  const [connectivity] = useState(() => new ConnectivityMonitor(services));
  const [sessionStore] = useState(() => new SessionStore(services, connectivity));
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => connectivity.start(), [connectivity]);

  useEffect(() => {
    initializeI18n();
    void Promise.all([restoreLanguagePreference(), sessionStore.restore()]).then(() =>
      setIsRestored(true),
    );
  }, [sessionStore]);

  useDeviceLanguageSync();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return { isReady, sessionStore };
}
