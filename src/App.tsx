import { onlineManager } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { CrashScreen } from './components/app/CrashScreen';
import { DeviceProviders } from './components/app/DeviceProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { SessionProvider } from './context/SessionContext';
import { useAppStartup } from './lib/hooks/useAppStartup';
import type { Services } from './lib/services/services';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services }: { services: Services }): ReactElement | null {
  const { isReady, sessionStore } = useAppStartup(services);
  if (!isReady) return null;

  async function recoverFromCrash(resetBoundary: () => void): Promise<void> {
    // A cached response that caused the crash would cause it again. Offline, it is the only copy.
    if (onlineManager.isOnline()) await sessionStore.discardCache();
    resetBoundary();
  }

  return (
    <DeviceProviders services={services}>
      <ErrorBoundary
        onError={services.crashReporter.recordError}
        renderFallback={(reset) => <CrashScreen onRestart={() => void recoverFromCrash(reset)} />}
      >
        <SessionProvider store={sessionStore}>
          <RootNavigator />
        </SessionProvider>
      </ErrorBoundary>
    </DeviceProviders>
  );
}
