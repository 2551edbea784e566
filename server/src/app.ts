import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.ts';
import { handleError } from './http/errorHandler.ts';
import { ApiError } from './http/errors.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { createPageRouter } from './modules/pages/routes.ts';
import { routes } from './routes.ts';

export function createApp(context: AppContext, middleware: RequestHandler[]): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUST_PROXY);
  // Responses are either not stored or immutable, so hashing them for an ETag gains nothing.
  app.set('etag', false);
  app.use(
    createRequestLogger(context.logger),
    // The pages use only relative URLs, and upgrading those would break a server on plain HTTP.
    helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }),
    compression(),
    ...middleware,
  );

  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    app[route.method](expressPath, (request, response) =>
      route.handleRequest(context, request, response),
    );
  }

  app.use(createPageRouter(context));
  app.use((request) => {
    throw new ApiError('not_found', `no route for ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
