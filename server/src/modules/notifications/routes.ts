import { z } from 'zod';
import { createPageSchema, timestampCursorSchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import {
  notificationSchema,
  pushTokenInputSchema,
  readFilterSchema,
  unreadCountsSchema,
} from './schemas.ts';
import { getUnreadCounts, listNotifications, markNotificationsRead } from './service.ts';

export const notificationRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'listNotifications',
      summary: 'List own notifications, latest first',
      method: 'get',
      path: '/notifications',
      access: 'user',
      query: z.object({ cursor: timestampCursorSchema }),
      response: createPageSchema(notificationSchema),
    },
    ({ context, session, query }) => listNotifications(context, session.userId, query.cursor),
  ),
  defineRoute(
    {
      operationId: 'markNotificationsRead',
      summary: 'Mark as read one notification, those of a job, or with no filter all',
      method: 'post',
      path: '/notifications/read',
      access: 'user',
      body: readFilterSchema,
    },
    ({ context, session, body }) => markNotificationsRead(context, session.userId, body),
  ),
  defineRoute(
    {
      operationId: 'getUnreadCounts',
      summary: 'Get the badge counts',
      method: 'get',
      path: '/me/unread-counts',
      access: 'user',
      response: unreadCountsSchema,
    },
    ({ context, session }) => getUnreadCounts(context, session.userId),
  ),
  defineRoute(
    {
      operationId: 'registerPushToken',
      summary: 'Attach a device token to this session',
      method: 'put',
      path: '/me/push-token',
      access: 'user',
      body: pushTokenInputSchema,
    },
    ({ context, session, body }) => context.pushService.register(session.id, body.token),
  ),
];
