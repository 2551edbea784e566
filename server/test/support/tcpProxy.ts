import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/** A loopback proxy to `targetUrl` that can simulate an outage. It stops after the test. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isForwarding = true;

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  function forwardConnection(client: Socket) {
    const targetPort = Number(target.port) || DEFAULT_POSTGRES_PORT;
    const upstream = trackSocket(net.connect(targetPort, target.hostname).setNoDelay());
    client.pipe(upstream).pipe(client);
  }

  const listener = net.createServer({ noDelay: true }, (client) => {
    trackSocket(client);
    if (isForwarding) forwardConnection(client);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const { port } = listener.address() as AddressInfo;

  /** Like a stopped server: open connections end, and new ones are refused. */
  function refuseConnections() {
    listener.close();
    for (const socket of sockets) socket.destroy();
  }

  /** Like a failed network: no connection ends, and none that exists is ever answered again. */
  function dropTraffic() {
    isForwarding = false;
    for (const socket of sockets) socket.unpipe();
  }

  async function restoreService() {
    isForwarding = true;
    if (!listener.listening) await once(listener.listen(port, '127.0.0.1'), 'listening');
  }

  onTestFinished(refuseConnections);
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${port}`;
  return {
    url: url.href,
    listener,
    forwardConnection,
    refuseConnections,
    dropTraffic,
    restoreService,
  };
}
