import {isAttendanceEvent, messageSchema, type Message} from '@nowish/contract';
import type {z} from 'zod';

const {changeNumber, replyTo, reactions} = messageSchema.shape;

/** A normalised message: its sender is in the users slice. The defaults read a cache that predates their fields. */
export const storedMessageSchema = messageSchema.omit({sender: true}).extend({
  changeNumber: changeNumber.default(0),
  replyTo: replyTo.default(null),
  reactions: reactions.default([]),
});
export type StoredMessage = z.infer<typeof storedMessageSchema>;

export function toStoredMessage({sender, ...message}: Message): StoredMessage {
  return message;
}

/** True if `message` is unread for the user while it is after their read position. */
export function isCountedAsUnread(
  message: StoredMessage,
  userId: string | null | undefined,
): boolean {
  return (
    message.senderId !== userId &&
    message.messageType !== 'removed' &&
    !isAttendanceEvent(message.systemEvent)
  );
}
