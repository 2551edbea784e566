import { z } from 'zod';
import { errorCodeSchema } from '../http/errors.ts';
import { messageInputSchema, messageSchema, readReceiptSchema } from '../modules/chat/schemas.ts';
import {
  notificationSchema,
  pushKindSchema,
  pushPayloadSchema,
} from '../modules/notifications/schemas.ts';

export const clientFrameSchema = z
  .discriminatedUnion('type', [
    z
      .object({ type: z.literal('message:send'), ...messageInputSchema.shape })
      .meta({ id: 'MessageSendFrame' }),
    z.object({ type: z.literal('message:read'), ...readReceiptSchema.shape }),
    z.object({ type: z.literal('ping') }),
  ])
  .meta({ id: 'ClientFrame' });
export type ClientFrame = z.output<typeof clientFrameSchema>;

export const serverFrameSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('message:ack'),
      clientId: z.string(),
      id: z.string(),
      sequenceNumber: z.int(),
    }),
    z.object({
      type: z.literal('message:error'),
      clientId: z.string(),
      code: errorCodeSchema,
      retryAfterSeconds: z.int().optional(),
    }),
    z.object({ type: z.literal('message:new'), message: messageSchema }),
    z.object({
      type: z.literal('message:read'),
      conversationId: z.string(),
      sequenceNumber: z.int(),
      readerId: z.string(),
    }),
    z.object({ type: z.literal('notification:new'), notification: notificationSchema }),
    z.object({ type: z.literal('notification:read') }),
    z.object({ type: z.literal('push:new'), kind: pushKindSchema, payload: pushPayloadSchema }),
    z.object({ type: z.literal('pong') }),
  ])
  .meta({ id: 'ServerFrame' });
export type ServerFrame = z.input<typeof serverFrameSchema>;
/** A ServerFrame as it is sent, with timestamps as strings. */
export type ServerFrameJson = z.output<typeof serverFrameSchema>;
