import type { Request, Response } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context.ts';
import {
  authenticateSession,
  authenticateUser,
  type Session,
  type UserSession,
} from './authentication.ts';
import { readBody, type MediaType } from './body.ts';
import { parseInput } from './validation.ts';

/** Who may call a route: anyone, any signed-in account, or an account that has onboarded. */
interface SessionByAccess {
  public: undefined;
  account: Session;
  user: UserSession;
}
type Access = keyof SessionByAccess;

type Authenticator<Result> = (context: AppContext, header: string | undefined) => Promise<Result>;

const AUTHENTICATORS: { [Level in Access]: Authenticator<SessionByAccess[Level]> } = {
  public: () => Promise.resolve(undefined),
  account: authenticateSession,
  user: authenticateUser,
};

interface RouteSpec<Level extends Access, Params, Query, Body, Result> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI's form: `/jobs/{id}`. */
  path: string;
  access: Level;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  bodyMediaType?: MediaType;
  /** Fields that this schema does not name are removed. Without it the status is 204. */
  response?: z.ZodType<unknown, Result>;
  responseMediaType?: MediaType;
  status?: 201;
  cacheControl?: string;
}

interface RouteRequest<Level extends Access, Params, Query, Body> {
  context: AppContext;
  session: SessionByAccess[Level];
  params: Params;
  query: Query;
  body: Body;
  ipAddress: string;
}

export interface Route extends RouteSpec<Access, unknown, unknown, unknown, unknown> {
  handleRequest(context: AppContext, request: Request, response: Response): Promise<void>;
}

function parsePart<Output>(schema: z.ZodType<Output> | undefined, input: unknown): Output {
  // Without a schema, Output is inferred as unknown and the handler cannot use the part.
  return parseInput(schema ?? z.custom<Output>(), input);
}

/** Declares a route once, for validation, the handler's types and the OpenAPI document. */
export function defineRoute<Level extends Access, Params, Query, Body, Result = void>(
  spec: RouteSpec<Level, Params, Query, Body, Result>,
  handler: (request: RouteRequest<Level, Params, Query, Body>) => Promise<NoInfer<Result>>,
): Route {
  return {
    ...spec,
    async handleRequest(context, request, response) {
      const session = await AUTHENTICATORS[spec.access](context, request.headers.authorization);
      const rawBody = spec.body && (await readBody(request, response, spec.bodyMediaType));
      const result = await handler({
        context,
        session,
        params: parsePart<Params>(spec.params, request.params),
        query: parsePart<Query>(spec.query, request.query),
        body: parsePart(spec.body, rawBody),
        ipAddress: request.ip ?? '',
      });

      response.set('Cache-Control', spec.cacheControl ?? 'no-store');
      if (!spec.response) {
        response.status(204).end();
        return;
      }
      response
        .status(spec.status ?? 200)
        .type(spec.responseMediaType ?? 'application/json')
        .send(spec.response.parse(result));
    },
  };
}
