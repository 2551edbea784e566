import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { problemSchema } from './errors.ts';
import type { Route } from './route.ts';

const PROBLEM_RESPONSE = {
  id: 'Problem',
  description: 'The request failed and changed nothing.',
  content: { 'application/problem+json': { schema: problemSchema } },
};

function buildSuccessResponse(route: Route): ZodOpenApiResponsesObject {
  if (!route.response) return { 204: { description: 'Success.' } };
  return {
    [route.status ?? 200]: {
      description: 'Success.',
      content: { [route.responseMediaType ?? 'application/json']: { schema: route.response } },
    },
  };
}

function buildOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    requestParams: { path: route.params ?? z.object({}), query: route.query ?? z.object({}) },
    requestBody: route.body && {
      required: true,
      content: { [route.bodyMediaType ?? 'application/json']: { schema: route.body } },
    },
    responses: { ...buildSuccessResponse(route), default: PROBLEM_RESPONSE },
  };
}

export function buildOpenApiDocument(
  routes: Route[],
  clientFrameSchema: z.ZodType,
  serverFrameSchema: z.ZodType,
): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: buildOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Sunup API',
      version: '1.0.0',
      description: 'The WebSocket at /socket exchanges the ClientFrame and ServerFrame schemas.',
    },
    paths,
    // OpenAPI cannot describe a WebSocket, so its frames are declared as a webhook's bodies.
    webhooks: {
      socket: {
        post: {
          requestBody: { content: { 'application/json': { schema: clientFrameSchema } } },
          responses: {
            200: {
              description: 'A frame from the server.',
              content: { 'application/json': { schema: serverFrameSchema } },
            },
          },
        },
      },
    },
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
    },
  });
}
