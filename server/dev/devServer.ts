import type { IncomingMessage } from 'node:http';
import cors from 'cors';
import helmet from 'helmet';
import { parseConfig } from '../src/config.ts';
import { createServer, type Server, type ServerOptions } from '../src/server.ts';
import { testLoginVerifier } from './testLogins.ts';

// The preview calls the API, and loads its photos, from another origin.
const PREVIEW_MIDDLEWARE = [
  cors({ maxAge: 600 }),
  helmet.crossOriginResourcePolicy({ policy: 'cross-origin' }),
];

/** A browser cannot set a WebSocket header, so the preview sends `bearer, <token>` as subprotocols. */
function copySubprotocolToken(request: IncomingMessage): void {
  const token = request.headers['sec-websocket-protocol']?.match(/^bearer, *(\S+)$/)?.[1];
  if (token) request.headers.authorization = `Bearer ${token}`;
}

/** The real server with the development stand-ins handed in. */
export function createDevServer(settings: Record<string, string>, options: ServerOptions): Server {
  const server = createServer(parseConfig({ LOG_LEVEL: 'warn', ...settings }), {
    ...options,
    identityVerifier: testLoginVerifier,
    middleware: [...PREVIEW_MIDDLEWARE, ...(options.middleware ?? [])],
  });
  server.httpServer.prependListener('upgrade', copySubprotocolToken);
  return server;
}
