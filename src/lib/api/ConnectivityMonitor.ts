import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { sendRequest, type Fetch } from './transport';

const PROBE_INTERVAL_MS = 3_000;

/**
 * Keeps TanStack Query's online and focus state current. A phone can report a connection that
 * carries no traffic, so only a response from the server counts as being online.
 */
export class ConnectivityMonitor {
  private isStarted = false;
  private activeProbe: AbortController | undefined;
  private probeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly server: { apiUrl: string; fetch: Fetch }) {}

  /** Returns the function that stops the monitor. */
  start(): () => void {
    this.isStarted = true;
    // NetInfo's own reachability check would contact a third-party host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) onlineManager.setOnline(false);
      if (!onlineManager.isOnline()) void this.probeServer();
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
    });

    return () => {
      this.isStarted = false;
      this.cancelProbe();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }

  reportResponse(): void {
    if (!this.isStarted) return;
    this.cancelProbe();
    onlineManager.setOnline(true);
  }

  /** One lost request is not an outage: the state changes only if the probe fails too. */
  reportFailure(): void {
    if (this.isStarted && !this.activeProbe) void this.probeServer();
  }

  /** Replaces the probe in flight, which may be stalled on a connection that has ended. */
  private async probeServer(): Promise<void> {
    this.cancelProbe();
    this.activeProbe = new AbortController();
    const { signal } = this.activeProbe;

    try {
      await sendRequest(this.server.fetch, new Request(`${this.server.apiUrl}/health`, { signal }));
      this.reportResponse();
    } catch {
      if (signal.aborted) return;
      this.activeProbe = undefined;
      this.probeTimer = setTimeout(() => void this.probeServer(), PROBE_INTERVAL_MS);
      onlineManager.setOnline(false);
    }
  }

  private cancelProbe(): void {
    clearTimeout(this.probeTimer);
    this.activeProbe?.abort();
    this.activeProbe = undefined;
  }
}
