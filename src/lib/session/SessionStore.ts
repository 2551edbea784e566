import type { QueryClient } from '@tanstack/react-query';

import { clearAccountStorage } from '../api/accountStorage';
import { createCachePersistence, type CachePersistence } from '../api/cachePersistence';
import { createApiClient, type ApiClient } from '../api/client';
import type { ConnectivityMonitor } from '../api/ConnectivityMonitor';
import type { SignInResult } from '../api/models';
import { createQueryClient, ME_QUERY_KEY } from '../api/queryClient';
import type { Services } from '../services/services';
import { Emitter } from '../utils/Emitter';
import { clearPendingSignIn, loadPendingSignIn } from './pendingSignIn';
import { parseStoredSession, type AuthenticatedSession, type Session } from './session';

/** Created anew for each session, so that no request or cached data outlives its account. */
export interface SessionScope {
  id: number;
  session: Session;
  api: ApiClient;
  queryClient: QueryClient;
  /** Null until the session has a user id. */
  persistence: CachePersistence | null;
}

type SessionServices = Pick<Services, 'apiUrl' | 'fetch' | 'tokenStorage' | 'crashReporter'>;

export class SessionStore extends Emitter {
  private scope: SessionScope;

  constructor(
    private readonly services: SessionServices,
    private readonly connectivity: ConnectivityMonitor,
  ) {
    super();
    this.scope = this.createScope(0, { status: 'signedOut' });
  }

  readonly getScope = (): SessionScope => this.scope;

  /** Loads the stored session. Unreadable storage leaves the user signed out. */
  async restore(): Promise<void> {
    await this.accessStorage(async () => {
      const json = await this.services.tokenStorage.read();
      if (json !== null) this.setSession(parseStoredSession(json));
      else this.setSession({ status: 'signedOut', pendingSignIn: await loadPendingSignIn() });
    });
  }

  async signIn({ token, user, suggestedDisplayName }: SignInResult): Promise<void> {
    const session: AuthenticatedSession = user
      ? { status: 'signedIn', token, userId: user.id }
      : { status: 'onboarding', token, suggestedDisplayName };
    await this.accessStorage(() => this.services.tokenStorage.write(JSON.stringify(session)));
    await this.accessStorage(clearPendingSignIn);

    this.setSession(session);
    if (user) this.scope.queryClient.setQueryData(ME_QUERY_KEY, user);
  }

  /**
   * Ends the session and deletes everything that the device stores for its account. The caller
   * passes its scope because, after an account deletion, a 401 may already have replaced it.
   */
  async signOut({ session, api }: SessionScope): Promise<void> {
    // Signing out works offline too: a token that cannot be revoked now expires on the server.
    api.DELETE('/auth/session').catch(() => undefined);

    await this.endSession({ hasExpired: false });
    if (session.status === 'signedIn') {
      await this.accessStorage(() => clearAccountStorage(session.userId));
    }
  }

  /** Continues the session with an empty query cache, both in memory and on the device. */
  async discardCache(): Promise<void> {
    const { persistence } = this.scope;
    if (persistence) await this.accessStorage(() => persistence.discard());
    this.setSession(this.scope.session);
  }

  /** Keeps the account's unsent messages and drafts, which are there when it signs in again. */
  private async endSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
    const { persistence, queryClient } = this.scope;
    this.setSession({ status: 'signedOut', hasExpired });

    await this.accessStorage(() => this.services.tokenStorage.clear());
    if (persistence) await this.accessStorage(() => persistence.discard());
    await queryClient.cancelQueries();
  }

  private setSession(session: Session): void {
    this.scope = this.createScope(this.scope.id + 1, session);
    this.emit();
  }

  private createScope(id: number, session: Session): SessionScope {
    const token = session.status === 'signedOut' ? null : session.token;
    const api = createApiClient({
      apiUrl: this.services.apiUrl,
      fetch: this.services.fetch,
      token,
      connectivity: this.connectivity,
      onUnauthorized: () => {
        // A late 401 for an earlier session must not end the current one.
        if (token !== null && this.scope.id === id) void this.endSession({ hasExpired: true });
      },
    });
    const persistence =
      session.status === 'signedIn' ? createCachePersistence(session.userId) : null;

    return { id, session, api, queryClient: createQueryClient(), persistence };
  }

  /** A storage failure is reported, and the session continues in memory. */
  private async accessStorage(operation: () => Promise<void>): Promise<void> {
    try {
      await operation();
    } catch (cause) {
      // The cause's message can quote the stored token, so it is not the reported message.
      this.services.crashReporter.recordError(new Error('Session storage failed', { cause }));
    }
  }
}
