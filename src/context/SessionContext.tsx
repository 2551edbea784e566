import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import {
  createContext,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { SignInResult } from '../lib/api/models';
import type { Session } from '../lib/session/session';
import type { SessionStore } from '../lib/session/SessionStore';
import { ApiContext } from './ApiContext';
import { useRequiredContext } from './useRequiredContext';

interface SessionContextValue {
  session: Session;
  signIn: (result: SignInResult) => Promise<void>;
  signOut: () => Promise<void>;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

interface SessionProviderProps {
  store: SessionStore;
  children: ReactNode;
}

/** Provides the session with its API client and query cache. A new session remounts `children`. */
export function SessionProvider({ store, children }: SessionProviderProps): ReactElement {
  const scope = useSyncExternalStore(store.subscribe, store.getScope);
  const { id, api, queryClient, persistence } = scope;
  const value = useMemo<SessionContextValue>(
    () => ({
      session: scope.session,
      signIn: (result) => store.signIn(result),
      signOut: () => store.signOut(scope),
    }),
    [scope, store],
  );

  return (
    <SessionContext key={id} value={value}>
      <ApiContext value={api}>
        {persistence ? (
          <PersistQueryClientProvider client={queryClient} persistOptions={persistence.options}>
            {children}
          </PersistQueryClientProvider>
        ) : (
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        )}
      </ApiContext>
    </SessionContext>
  );
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSignedInSession(): Extract<Session, { status: 'signedIn' }> {
  const { session } = useSession();
  if (session.status !== 'signedIn') {
    throw new Error(`session.status must be signedIn, but is ${session.status}`);
  }
  return session;
}

export function useOnboardingSession(): Extract<Session, { status: 'onboarding' }> {
  const { session } = useSession();
  if (session.status !== 'onboarding') {
    throw new Error(`session.status must be onboarding, but is ${session.status}`);
  }
  return session;
}
