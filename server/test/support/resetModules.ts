import { afterAll, vi } from 'vitest';

// Test files share a worker process, so that each package loads once. The next file must still
// evaluate our own modules again: testServer.ts creates its database and server on import.
afterAll(() => {
  vi.restoreAllMocks();
  vi.resetModules();
});
