import type { TokenStorage } from '../../src/lib/services/tokenStorage';
import type { AuthenticatedSession } from '../../src/lib/session/session';

export function createFakeTokenStorage(session?: AuthenticatedSession): TokenStorage {
  let storedValue = session ? JSON.stringify(session) : null;

  return {
    read: () => Promise.resolve(storedValue),
    write(value) {
      storedValue = value;
      return Promise.resolve();
    },
    clear() {
      storedValue = null;
      return Promise.resolve();
    },
  };
}
