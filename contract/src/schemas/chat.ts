import {z} from 'zod';
import {LIMITS} from '../limits';
import {withMessage} from '../validationMessages';
import {
  createQueryNumberSchema,
  idSchema,
  opaqueStringSchema,
  pageQuerySchema,
  planParamsSchema,
} from './common';
import {
  changeNumberSchema,
  messageSchema,
  reactionEmojiSchema,
  sequenceNumberSchema,
} from './messages';
import {planSchema} from './plans';
import {createTextSchema} from './text';

const historyVersionSchema = z
  .string()
  .describe(
    'Changes when a block, a suspension or an erasure alters messages that the caller may have cached',
  );

export const messageTextSchema = createTextSchema(LIMITS.messageText, 'validation.messageLength', {
  isMultiline: true,
});

export const outgoingMessageSchema = z
  .object({
    planId: idSchema,
    clientId: z.guid().describe('Case-insensitive; message_ack repeats it as sent'),
    text: messageTextSchema.nullish(),
    photoUrl: opaqueStringSchema.nullish(),
    replyToMessageId: idSchema.nullish(),
  })
  .refine(({text, photoUrl}) => Boolean(text) || Boolean(photoUrl), {
    ...withMessage('validation.messageEmpty'),
    path: ['text'],
  });
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

export const messagePageQuerySchema = z
  .object({
    afterSequenceNumber: createQueryNumberSchema(sequenceNumberSchema).optional(),
    beforeSequenceNumber: createQueryNumberSchema(sequenceNumberSchema).optional(),
    afterChangeNumber: createQueryNumberSchema(changeNumberSchema)
      .optional()
      .describe('The changeNumber of an earlier page; selects changedItems'),
    limit: pageQuerySchema.shape.limit,
  })
  .refine(
    query => query.afterSequenceNumber === undefined || query.beforeSequenceNumber === undefined,
    {
      path: ['beforeSequenceNumber'],
    },
  );
export type MessagePageQuery = z.infer<typeof messagePageQuerySchema>;

export const messagePageSchema = z.object({
  items: z.array(messageSchema),
  changedItems: z
    .array(messageSchema)
    .describe('The messages up to afterSequenceNumber that changed after afterChangeNumber'),
  hasMore: z.boolean().describe('True if limit truncated items or changedItems'),
  latestSequenceNumber: sequenceNumberSchema,
  lastReadSequenceNumber: sequenceNumberSchema,
  changeNumber: changeNumberSchema.describe('The page reflects every change up to this one'),
  historyVersion: historyVersionSchema,
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const chatStateSchema = z.object({
  planId: idSchema,
  lastMessage: messageSchema.nullable().describe('Never a join or a leave'),
  unreadCount: z.int(),
  lastReadSequenceNumber: sequenceNumberSchema,
  isMuted: z.boolean(),
  historyVersion: historyVersionSchema,
  lastRemovalChangeNumber: changeNumberSchema.describe(
    'A cache with a lower changeNumber may hold the content of a removed message',
  ),
  version: z.int().describe('Never decreases, so that a client can discard a stale copy'),
});
export type ChatState = z.infer<typeof chatStateSchema>;

export const chatSummarySchema = chatStateSchema.extend({plan: planSchema});
export type ChatSummary = z.infer<typeof chatSummarySchema>;

export const chatUpdateSchema = z
  .object({isMuted: z.boolean(), lastReadSequenceNumber: sequenceNumberSchema})
  .partial();
export type ChatUpdate = z.infer<typeof chatUpdateSchema>;

export const messageParamsSchema = planParamsSchema.extend({messageId: idSchema});
export type MessageParams = z.infer<typeof messageParamsSchema>;

export const reactionUpdateSchema = z.object({emoji: reactionEmojiSchema});

export const pinnedMessageUpdateSchema = z.object({
  messageId: idSchema.nullable().describe('Null unpins'),
});
