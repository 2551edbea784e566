import type { paths } from '../../src/lib/api/schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type OperationEntry = {
  [Path in keyof paths]: {
    [Verb in Method]: paths[Path][Verb] extends { responses: unknown }
      ? { route: `${Uppercase<Verb>} ${Path}`; operation: paths[Path][Verb] }
      : never;
  }[Method];
}[keyof paths];

type Operations = { [Entry in OperationEntry as Entry['route']]: Entry['operation'] };

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

/** An operation of the OpenAPI document, such as `'GET /jobs/{id}'`. */
export type Route = keyof Operations;

export type ResponseBody<R extends Route> = Operations[R] extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export interface RecordedRequest<R extends Route = Route> {
  params: Record<string, string>;
  /** A repeated key is an array, as it is on the server. */
  query: Record<string, string | string[]>;
  body: Operations[R] extends { requestBody?: infer Body } ? JsonContent<NonNullable<Body>> : never;
  headers: Headers;
}
