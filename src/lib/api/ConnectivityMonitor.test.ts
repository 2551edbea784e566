import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createFakeApi, stallRequest } from '../../../test/fakes/api';
import { ConnectivityMonitor } from './ConnectivityMonitor';

function startMonitor() {
  jest.useFakeTimers();
  const api = createFakeApi();
  const monitor = new ConnectivityMonitor({ apiUrl: 'https://api.sunup.test', fetch: api.fetch });
  return { api, monitor, stopMonitor: monitor.start() };
}

async function startOfflineMonitor() {
  const started = startMonitor();
  started.api.disconnect();
  started.monitor.reportFailure();
  await jest.advanceTimersByTimeAsync(0);
  return started;
}

function emitNetworkState(isConnected: boolean): void {
  jest.mocked(NetInfo).addEventListener.mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

describe('ConnectivityMonitor', () => {
  it('goes offline when the phone reports no connection', () => {
    startMonitor();

    emitNetworkState(false);

    expect(onlineManager.isOnline()).toBe(false);
  });

  it('goes offline when every request fails although the phone reports a connection', async () => {
    await startOfflineMonitor();

    emitNetworkState(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(onlineManager.isOnline()).toBe(false);
  });

  it('goes offline when the probe gets no response within 15 s', async () => {
    const { api, monitor } = startMonitor();
    api.on('GET /health', stallRequest);

    monitor.reportFailure();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(onlineManager.isOnline()).toBe(false);
  });

  it('stays online after one failed request when the server is reachable', async () => {
    const { monitor } = startMonitor();
    const onChange = jest.fn();
    const unsubscribe = onlineManager.subscribe(onChange);

    monitor.reportFailure();
    await jest.advanceTimersByTimeAsync(0);
    unsubscribe();

    expect(onChange).not.toHaveBeenCalled();
  });

  it('returns online within 3 s of the server becoming reachable', async () => {
    const { api } = await startOfflineMonitor();
    await jest.advanceTimersByTimeAsync(60_000);

    api.reconnect();
    await jest.advanceTimersByTimeAsync(3_000);

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('probes at once when the phone reports a connection again', async () => {
    const { api } = await startOfflineMonitor();

    api.reconnect();
    emitNetworkState(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('returns online when any request gets a response', async () => {
    const { monitor } = await startOfflineMonitor();

    monitor.reportResponse();

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('ignores the timeout of a probe that was sent before the latest response', async () => {
    const { api, monitor } = startMonitor();
    api.on('GET /health', stallRequest);
    monitor.reportFailure();

    monitor.reportResponse();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('does not wait for a stalled probe when the phone reports a new connection', async () => {
    const { api } = startMonitor();
    api.on('GET /health', stallRequest);
    emitNetworkState(false);
    await jest.advanceTimersByTimeAsync(0);

    api.on('GET /health', () => new Response());
    emitNetworkState(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('sends one probe for several failed requests', async () => {
    const { api, monitor } = startMonitor();
    api.on('GET /health', stallRequest);

    monitor.reportFailure();
    monitor.reportFailure();
    await jest.advanceTimersByTimeAsync(0);

    expect(api.getRequests('GET /health')).toHaveLength(1);
  });

  it('leaves no timer after it is stopped', async () => {
    const { stopMonitor } = await startOfflineMonitor();

    stopMonitor();

    expect(jest.getTimerCount()).toBe(0);
  });

  it.each([
    ['background', false],
    ['active', true],
  ] as const)('maps the app state %s to focus %p', (appState, expected) => {
    startMonitor();
    focusManager.setFocused(!expected);

    jest.mocked(AppState).addEventListener.mock.lastCall?.[1](appState);

    expect(focusManager.isFocused()).toBe(expected);
  });
});
