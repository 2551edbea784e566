import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { onTestFinished } from 'vitest';

/** A loopback stand-in for Apple's token and revocation endpoints, written from Apple's docs. */
export async function startAppleServer() {
  const app = express();
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => void httpServer.close());

  const appleServer = {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    isAvailable: true,
    exchanges: [] as Record<string, string>[],
    revocations: [] as Record<string, string>[],
  };

  app.use(express.urlencoded(), (_request, response, next) => {
    if (appleServer.isAvailable) next();
    else response.status(503).end();
  });
  app.post('/auth/token', (request, response) => {
    if (appleServer.exchanges.some(({ code }) => code === request.body.code)) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    appleServer.exchanges.push(request.body);
    response.json({ token_type: 'Bearer', refresh_token: 'apple-refresh-token' });
  });
  app.post('/auth/revoke', (request, response) => {
    appleServer.revocations.push(request.body);
    response.end();
  });
  return appleServer;
}
