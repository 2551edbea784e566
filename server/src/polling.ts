import { setTimeout as delay } from 'node:timers/promises';

export interface Poller {
  /** Waits for the call that is running, if any. */
  stop(): Promise<void>;
}

/** Calls `poll`, which must not reject, repeatedly, with a pause of `intervalMs` before each call. */
export function startPolling(intervalMs: number, poll: () => Promise<void>): Poller {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function pollUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      // The delay rejects only when it is aborted.
      await delay(intervalMs, undefined, { signal }).catch(() => undefined);
      if (!signal.aborted) await poll();
    }
  }
  const completion = pollUntilStopped();

  return {
    stop() {
      stopController.abort();
      return completion;
    },
  };
}
