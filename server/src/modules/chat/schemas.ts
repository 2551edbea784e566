import { z } from 'zod';
import { timestampCursorSchema } from '../../http/pagination.ts';
import {
  clientIdSchema,
  createQueryNumberSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { displayStatusSchema } from '../applications/schemas.ts';
import { jobSummarySchema } from '../jobs/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';

export const quickReplyKeySchema = z
  .enum([
    'on_my_way',
    'arrived',
    'running_late',
    'thank_you',
    'are_you_available',
    'see_you_there',
    'where_are_you',
    'message_on_arrival',
    'available',
    'what_to_bring',
    'own_tools',
    'do_you_have_experience',
    'do_you_have_tools',
    'tools_provided',
    'yes',
    'no',
  ])
  .meta({ id: 'QuickReplyKey' });
export type QuickReplyKey = z.infer<typeof quickReplyKeySchema>;

const sequenceNumberSchema = z.int32().min(0);

export const messageSchema = z
  .object({
    id: z.string(),
    conversationId: z.string(),
    senderId: z.string(),
    clientId: z.string(),
    sequenceNumber: z.int(),
    body: z.string().describe('Empty when isRemoved.'),
    quickReplyKey: quickReplyKeySchema.nullable(),
    isRemoved: z.boolean(),
    createdAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Message' });
export type Message = z.input<typeof messageSchema>;

export const messageInputSchema = z.object({
  conversationId: idSchema,
  clientId: clientIdSchema,
  body: createTextSchema(1, 1000),
  quickReplyKey: quickReplyKeySchema.optional(),
});
export type MessageInput = z.output<typeof messageInputSchema>;

export const readReceiptSchema = z.object({
  conversationId: idSchema,
  sequenceNumber: sequenceNumberSchema,
});
export type ReadReceipt = z.output<typeof readReceiptSchema>;

export const conversationSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    workerId: z.string(),
    employerId: z.string(),
    job: jobSummarySchema,
    otherUser: userSummarySchema,
    displayStatus: displayStatusSchema,
    lastMessageAt: timestampSchema.describe('The creation time until the first message.'),
    lastMessagePreview: z
      .string()
      .describe('Empty until the first message, and for a removed one.'),
    lastMessageSenderId: z.string().nullable(),
    lastMessageQuickReplyKey: quickReplyKeySchema.nullable(),
    lastSequenceNumber: z.int(),
    unreadCount: z.int(),
    isReadOnly: z.boolean(),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.input<typeof conversationSchema>;

export const conversationQuerySchema = z.object({
  filter: z.enum(['all', 'unread']).default('all'),
  cursor: timestampCursorSchema,
});
export type ConversationQuery = z.output<typeof conversationQuerySchema>;

export const messageQuerySchema = z.object({
  afterSequenceNumber: createQueryNumberSchema(sequenceNumberSchema).optional(),
  beforeSequenceNumber: createQueryNumberSchema(sequenceNumberSchema).optional(),
});
export type MessageQuery = z.output<typeof messageQuerySchema>;

export const messagePageSchema = z
  .object({
    items: z.array(messageSchema).describe('In ascending sequenceNumber.'),
    nextCursor: z
      .int()
      .nullable()
      .describe(
        'The next afterSequenceNumber if that was given, else the next beforeSequenceNumber.',
      ),
  })
  .meta({ id: 'MessagePage' });
export type MessagePage = z.input<typeof messagePageSchema>;
