import type { IncomingMessage } from 'node:http';
import cors from 'cors';
import { parseConfig } from '../src/config.ts';
import { createServer, type Server, type ServerOptions } from '../src/server.ts';

/** A browser cannot set a WebSocket header, so the preview sends `bearer, <token>` as subprotocols. */
function copySubprotocolToken(request: IncomingMessage): void {
  const token = request.headers['sec-websocket-protocol']?.match(/^bearer, *(\S+)$/)?.[1];
  if (token) request.headers.authorization = `Bearer ${token}`;
}

/** The real server with the development stand-ins handed in. */
export function createDevServer(settings: Record<string, string>, options: ServerOptions = {}): Server {
  const server = createServer(parseConfig({ LOG_LEVEL: 'warn', ...settings }), {
    middleware: [
      cors({ maxAge: 600 }),
      (_request, response, next) => {
        // The preview loads photos from another origin.
        response.set('Cross-Origin-Resource-Policy', 'cross-origin');
        next();
      },
    ],
    ...options,
  });
  server.httpServer.prependListener('upgrade', copySubprotocolToken);
  return server;
}
