import {z} from 'zod';
import type {ErrorResponse} from './errors';
import {outgoingMessageSchema, type Message} from './schemas/chat';
import {planParamsSchema, searchAreaSchema} from './schemas/common';
import {notificationIdsSchema, type Notification} from './schemas/notifications';
import {planIdsSchema} from './schemas/plans';

/** The payload schema of every event that a client may emit. */
export const clientEventSchemas = {
  join_room: planParamsSchema,
  leave_room: planParamsSchema,
  message: outgoingMessageSchema,
  notification_ack: notificationIdsSchema,
  /** Replaces the socket's previous area. */
  subscribe_area: searchAreaSchema,
  /** Replaces the set of plans that `plans_changed` reports regardless of the area. */
  subscribe_plans: z.object({planIds: planIdsSchema}),
};

export type ClientEventName = keyof typeof clientEventSchemas;
export type ClientEventPayload<Name extends ClientEventName> = z.output<
  (typeof clientEventSchemas)[Name]
>;
export type ClientEventResult<Name extends ClientEventName> = Name extends 'join_room'
  ? {latestSequenceNumber: number}
  : Record<never, never>;

/** Every client event accepts an optional acknowledgement callback. */
export type ClientToServerEvents = {
  [Name in ClientEventName]: (
    payload: ClientEventPayload<Name>,
    acknowledge?: (result: ClientEventResult<Name> | ErrorResponse) => void,
  ) => void;
};

export type MessageAck = {clientId: string} & ({message: Message} | ErrorResponse);

export interface ServerToClientEvents {
  message: (message: Message) => void;
  message_ack: (ack: MessageAck) => void;
  plan_cancelled: (payload: {planId: string}) => void;
  room_revoked: (payload: {planId: string}) => void;
  notification: (notification: Notification) => void;
  /** The user marked notifications as read, on any device. */
  notifications_read: () => void;
  plans_changed: (payload: {planIds: string[]}) => void;
  /** The user's RSVP to this plan changed, on any device or by another user's action. */
  rsvp_changed: (payload: {planId: string}) => void;
  /** The last message, unread count or mute state of these chats changed. Coalesced. */
  chats_changed: (payload: {planIds: string[]}) => void;
  /** The result of `GET /me` changed. */
  current_user_changed: () => void;
  /** Events may have been missed, or visibility changed: the client refetches what it holds. */
  resync: () => void;
}

export type ServerEventName = keyof ServerToClientEvents;
export type ServerEventPayload<Name extends ServerEventName> = Parameters<
  ServerToClientEvents[Name]
>[0];
