import { readFileSync } from 'node:fs';
import { CHICAGO_CENTRE, buildJobInput } from './jobs.ts';
import { CHICAGO_PLACE_ID, type createClient } from './users.ts';

type Client = ReturnType<typeof createClient>;
type Fields = Record<string, unknown>;

interface SchemaObject {
  $ref?: string;
  type?: string;
  format?: string;
  anyOf?: SchemaObject[];
  properties?: Record<string, SchemaObject>;
}

interface OperationObject {
  operationId: string;
  security: unknown[];
  parameters?: { in: 'path' | 'query'; name: string; schema: SchemaObject }[];
  requestBody?: { content: { 'application/json'?: { schema: SchemaObject } } };
}

interface OpenApiDocument {
  paths: Record<string, Record<keyof Client, OperationObject>>;
  components: { schemas: Record<string, SchemaObject> };
}

type RequestInput = Record<'path' | 'query' | 'body', Fields>;

/** The existing resources that a request refers to. */
interface ResourceIds {
  jobId: string;
  applicationId: string;
  conversationId: string;
  userId: string;
}

const document: OpenApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

function resolveSchema(schema: SchemaObject = {}) {
  return document.components.schemas[schema.$ref?.split('/').at(-1) ?? ''] ?? schema;
}

/** The format or type of a field, ignoring whether it is nullable. */
function getFieldType(schema: SchemaObject) {
  const { format, type = 'unknown' } = resolveSchema(schema.anyOf?.[0] ?? schema);
  return format ?? type;
}

function listFields({ parameters = [], requestBody }: OperationObject) {
  const { properties = {} } = resolveSchema(requestBody?.content['application/json']?.schema);
  const bodyFields = Object.entries(properties).map(([name, schema]) => ({
    in: 'body' as const,
    name,
    schema,
  }));
  return [...parameters, ...bodyFields].map((field) => ({
    part: field.in,
    name: field.name,
    type: getFieldType(field.schema),
  }));
}

/** Every operation in openapi.json. */
export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    id: operation.operationId,
    method: method as keyof Client,
    path,
    isPublic: operation.security.length === 0,
    fields: listFields(operation),
  })),
);

export type Operation = (typeof operations)[number];

function getPathId(path: string, ids: ResourceIds) {
  if (path.startsWith('/jobs/')) return ids.jobId;
  if (path.startsWith('/applications/')) return ids.applicationId;
  return path.startsWith('/conversations/') ? ids.conversationId : ids.userId;
}

/** Input that passes the operation's validation, so that the request reaches its handler. */
export function buildValidInput(operation: Operation, ids: ResourceIds): RequestInput {
  const queries: Record<string, Fields> = {
    searchPlaces: { query: 'chicago' },
    searchWorkers: CHICAGO_CENTRE,
    searchJobs: CHICAGO_CENTRE,
    listJobPins: CHICAGO_CENTRE,
  };
  const bodies: Record<string, Fields> = {
    requestSignInCode: { email: 'maria@example.com' },
    verifySignInCode: { email: 'maria@example.com', code: '123456' },
    signInWithProvider: { provider: 'google', idToken: 'id-token' },
    completeOnboarding: {
      displayName: 'María L.',
      homePlaceId: CHICAGO_PLACE_ID,
      roles: ['worker'],
      hasAcceptedTerms: true,
    },
    createJob: buildJobInput({ lat: 41.92, lng: -87.7 }),
    updateApplicationNote: { note: 'I have a truck' },
    inviteWorker: { workerId: ids.userId },
    createRating: { rateeId: ids.userId, stars: 5 },
    registerPushToken: { token: 'device-token' },
    createReport: { targetType: 'user', targetId: ids.userId, reason: 'other' },
  };
  const pathId = getPathId(operation.path, ids);
  return {
    path: { id: pathId, userId: pathId },
    query: queries[operation.id] ?? {},
    body: bodies[operation.id] ?? {},
  };
}

export function sendRequest(client: Client, operation: Operation, input: RequestInput) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(input.path[name])),
  );
  const request = client[operation.method](path).query(input.query);
  return operation.method === 'get' ? request : request.send(input.body);
}
