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
  private isProbing = false;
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
      clearTimeout(this.probeTimer);
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }

  reportResponse(): void {
    if (!this.isStarted) return;
    clearTimeout(this.probeTimer);
    onlineManager.setOnline(true);
  }

  /** One lost request is not an outage: the state changes only if the probe fails too. */
  reportFailure(): void {
    void this.probeServer();
  }

  private async probeServer(): Promise<void> {
    if (!this.isStarted || this.isProbing) return;
    this.isProbing = true;
    clearTimeout(this.probeTimer);
    try {
      const request = new Request(`${this.server.apiUrl}/health`);
      await sendRequest(this.server.fetch, request);
      this.reportResponse();
    } catch {
      this.handleProbeFailure();
    } finally {
      this.isProbing = false;
    }
  }

  private handleProbeFailure(): void {
    if (!this.isStarted) return;
    onlineManager.setOnline(false);
    this.probeTimer = setTimeout(() => void this.probeServer(), PROBE_INTERVAL_MS);
  }
}
