import {z} from 'zod';
import {LIMITS} from '../limits';
import {withMessage} from '../validationMessages';
import {
  createQueryNumberSchema,
  idSchema,
  opaqueStringSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import {planSchema} from './plans';
import {createTextSchema} from './text';
import {userSummarySchema} from './users';

const sequenceNumberSchema = z.int32().min(0);
const historyVersionSchema = z
  .string()
  .describe(
    'Changes when a block, a deletion or a moderator alters messages that the caller may have cached',
  );

export const messageTextSchema = createTextSchema(LIMITS.messageText, 'validation.messageLength', {
  isMultiline: true,
});

const systemEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('time_changed'),
    params: z.object({startAt: timestampSchema, durationMin: z.int()}),
  }),
  z.object({type: z.literal('place_changed'), params: z.object({placeName: z.string()})}),
  z.object({type: z.literal('details_changed'), params: z.object({})}),
  z.object({type: z.literal('plan_cancelled'), params: z.object({})}),
]);
export type SystemEvent = z.infer<typeof systemEventSchema>;

export const messageSchema = z.object({
  id: idSchema,
  planId: idSchema,
  sequenceNumber: sequenceNumberSchema,
  messageType: z.enum(['user', 'system', 'removed']),
  systemEvent: systemEventSchema.nullable(),
  senderId: idSchema.nullable(),
  sender: userSummarySchema.nullable(),
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  photoSize: z.object({width: z.int(), height: z.int()}).nullable(),
  sentAt: timestampSchema,
  clientId: idSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const outgoingMessageSchema = z
  .object({
    planId: idSchema,
    clientId: z.guid().describe('Case-insensitive; message_ack repeats it as sent'),
    text: messageTextSchema.nullish(),
    photoUrl: opaqueStringSchema.nullish(),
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
  hasMore: z.boolean(),
  latestSequenceNumber: sequenceNumberSchema,
  historyVersion: historyVersionSchema,
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const chatSummarySchema = z.object({
  plan: planSchema,
  lastMessage: messageSchema.nullable(),
  unreadCount: z.int(),
  isMuted: z.boolean(),
  historyVersion: historyVersionSchema,
});
export type ChatSummary = z.infer<typeof chatSummarySchema>;

export const chatUpdateSchema = z
  .object({isMuted: z.boolean(), lastReadSequenceNumber: sequenceNumberSchema})
  .partial();
export type ChatUpdate = z.infer<typeof chatUpdateSchema>;
