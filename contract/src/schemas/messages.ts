import {z} from 'zod';
import {idSchema, timestampSchema} from './common';
import {userSummarySchema} from './users';

export const sequenceNumberSchema = z.int32().min(0);
export const changeNumberSchema = z.int32().min(0);

export const REACTION_EMOJIS = ['👍', '❤️', '😂', '😮', '😢', '🙏'] as const;
export const reactionEmojiSchema = z.enum(REACTION_EMOJIS);
export type ReactionEmoji = z.infer<typeof reactionEmojiSchema>;

const reactionSchema = z.object({emoji: reactionEmojiSchema, count: z.int(), isOwn: z.boolean()});
export type Reaction = z.infer<typeof reactionSchema>;

const attendanceEventSchema = z.object({
  type: z.enum(['attendee_joined', 'attendee_left']),
  params: z.object({
    user: userSummarySchema.nullable().describe('Null once the user is deleted or suspended'),
  }),
});
export type AttendanceEvent = z.infer<typeof attendanceEventSchema>;

const systemEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('time_changed'),
    params: z.object({startAt: timestampSchema, durationMin: z.int()}),
  }),
  z.object({type: z.literal('place_changed'), params: z.object({placeName: z.string()})}),
  z.object({
    type: z.enum(['details_changed', 'plan_cancelled', 'minimum_reached', 'minimum_lost']),
    params: z.object({}),
  }),
  attendanceEventSchema,
]);
export type SystemEvent = z.infer<typeof systemEventSchema>;

const quoteSchema = z.object({
  id: idSchema,
  sequenceNumber: sequenceNumberSchema
    .nullable()
    .describe('Null, like sender and text, if the quoted message is hidden or removed'),
  sender: userSummarySchema.nullable(),
  text: z.string().nullable(),
  hasPhoto: z.boolean(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const messageSchema = z.object({
  id: idSchema,
  planId: idSchema,
  sequenceNumber: sequenceNumberSchema,
  changeNumber: changeNumberSchema.describe(
    "The chat's change number at this message's last removal or reaction; 0 if it never changed",
  ),
  messageType: z.enum(['user', 'system', 'removed']),
  systemEvent: systemEventSchema.nullable(),
  senderId: idSchema.nullable(),
  sender: userSummarySchema.nullable(),
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  photoSize: z.object({width: z.int(), height: z.int()}).nullable(),
  replyTo: quoteSchema.nullable(),
  reactions: z.array(reactionSchema),
  sentAt: timestampSchema,
  clientId: idSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export function isAttendanceEvent(event: SystemEvent | null): event is AttendanceEvent {
  return event?.type === 'attendee_joined' || event?.type === 'attendee_left';
}
