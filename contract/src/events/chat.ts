import type {ErrorResponse} from '../errors';
import {outgoingMessageSchema, type ChatState} from '../schemas/chat';
import {planParamsSchema} from '../schemas/common';
import type {Message} from '../schemas/messages';

export const chatClientEventSchemas = {
  join_room: planParamsSchema,
  leave_room: planParamsSchema,
  message: outgoingMessageSchema,
};

export interface ChatClientEventResults {
  join_room: {latestSequenceNumber: number};
}

export type MessageAck = {clientId: string} & ({message: Message} | ErrorResponse);

export interface ChatSocketEvents {
  message: (message: Message) => void;
  /** Replaces several `message` events of a large room, for a handshake with `acceptsMessageBatches`. */
  messages: (messages: Message[]) => void;
  /** A deletion, a reaction or a moderator changed a stored message. A removal reaches attendees outside the room too. */
  message_updated: (message: Message) => void;
  message_ack: (ack: MessageAck) => void;
  plan_cancelled: (payload: {planId: string}) => void;
  room_revoked: (payload: {planId: string}) => void;
  /** The last message, unread count or mute state of these chats changed. Coalesced. */
  chats_changed: (payload: {planIds: string[]; chats: ChatState[]}) => void;
}
