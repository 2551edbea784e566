import { once } from 'node:events';
import type { Socket } from 'node:net';
import { createOverdueHireEmail, startServerProcess } from './serverProcess.ts';
import { startTcpProxy } from './tcpProxy.ts';
import { inbox } from './testServer.ts';

/** Starts a server process, and resolves once its email task waits for the SMTP greeting. */
export async function startProcessWithStalledEmail(settings: Record<string, string> = {}) {
  const smtpProxy = await startTcpProxy(inbox.url);
  smtpProxy.dropTraffic();
  const serverProcess = await startServerProcess({ ...settings, SMTP_URL: smtpProxy.url });
  const connectionEvent = once(smtpProxy.listener, 'connection');
  await createOverdueHireEmail();
  const [smtpConnection] = (await connectionEvent) as [Socket];
  return { serverProcess, smtpProxy, smtpConnection };
}
