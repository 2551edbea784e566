import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { AccountGate } from '../components/app/AccountGate';
import { AccountProviders } from '../components/app/AccountProviders';
import { OverlayHost } from '../components/ui/OverlayHost';
import { createNavigationTheme } from '../constants/libraryThemes';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import type { Session } from '../lib/session/session';
import { linking } from './linking';
import { MainStack } from './MainStack';
import { OnboardingStack } from './OnboardingStack';
import { SignInStack } from './SignInStack';

export function RootNavigator(): ReactElement {
  const { session } = useSession();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  if (session.status !== 'signedIn') {
    return (
      <NavigationContainer theme={navigationTheme} initialState={getInitialAuthState(session)}>
        <OverlayHost>
          {session.status === 'onboarding' ? <OnboardingStack /> : <SignInStack />}
        </OverlayHost>
      </NavigationContainer>
    );
  }

  return (
    <AccountGate>
      <NavigationContainer theme={navigationTheme} linking={linking}>
        <AccountProviders>
          <MainStack />
        </AccountProviders>
      </NavigationContainer>
    </AccountGate>
  );
}

/** Reopens the code screen when the app was closed while it waited for a code. */
function getInitialAuthState(session: Session): InitialState | undefined {
  if (session.status !== 'signedOut' || !session.pendingSignIn) return undefined;
  return { routes: [{ name: 'SignIn' }, { name: 'EnterCode', params: session.pendingSignIn }] };
}
