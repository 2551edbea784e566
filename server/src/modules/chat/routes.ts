import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  conversationQuerySchema,
  conversationSchema,
  messagePageSchema,
  messageQuerySchema,
} from './schemas.ts';
import { getConversation, listConversations, listMessages } from './service.ts';

export const chatRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'listConversations',
      summary: 'List own conversations, latest activity first',
      method: 'get',
      path: '/conversations',
      access: 'user',
      query: conversationQuerySchema,
      response: createPageSchema(conversationSchema),
    },
    ({ context, session, query }) => listConversations(context, session.userId, query),
  ),
  defineRoute(
    {
      operationId: 'getConversation',
      summary: 'Get an own conversation',
      method: 'get',
      path: '/conversations/{id}',
      access: 'user',
      params: idParamsSchema,
      response: conversationSchema,
    },
    ({ context, session, params }) => getConversation(context, session.userId, params.id),
  ),
  defineRoute(
    {
      operationId: 'listMessages',
      summary: 'List messages; without a parameter, the latest page',
      method: 'get',
      path: '/conversations/{id}/messages',
      access: 'user',
      params: idParamsSchema,
      query: messageQuerySchema,
      response: messagePageSchema,
    },
    ({ context, session, params, query }) =>
      listMessages(context, session.userId, params.id, query),
  ),
];
