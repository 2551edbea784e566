import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '../../context/ServicesContext';
import { ThemeProvider } from '../../context/ThemeContext';
import type { Services } from '../../lib/services/services';

interface DeviceProvidersProps {
  services: Services;
  children: ReactNode;
}

/** The providers that do not depend on a session. */
export function DeviceProviders({ services, children }: DeviceProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider>{children}</ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
