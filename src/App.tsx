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

  return (
    <DeviceProviders services={services}>
      <ErrorBoundary
        onError={services.crashReporter.recordError}
        renderFallback={(reset) => <CrashScreen onRestart={reset} />}
      >
        <SessionProvider store={sessionStore}>
          <RootNavigator />
        </SessionProvider>
      </ErrorBoundary>
    </DeviceProviders>
  );
}
