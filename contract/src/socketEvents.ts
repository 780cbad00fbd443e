import {z} from 'zod';
import type {ErrorResponse} from './errors';
import {
  chatClientEventSchemas,
  type ChatClientEventResults,
  type ChatSocketEvents,
} from './events/chat';
import {
  notificationClientEventSchemas,
  type NotificationClientEventResults,
  type NotificationSocketEvents,
} from './events/notifications';
import {planClientEventSchemas, type PlanSocketEvents} from './events/plans';
import type {CurrentUser} from './schemas/users';

export type * from './events/chat';
export type * from './events/notifications';
export type * from './events/plans';

const MAX_RESUME_TOKEN_LENGTH = 16_384;

export const RESYNC_SCOPES = ['account', 'plans', 'chats', 'notifications'] as const;
export type ResyncScope = (typeof RESYNC_SCOPES)[number];

/** The payload schema of every event that a client may emit. */
export const clientEventSchemas = {
  ...chatClientEventSchemas,
  ...notificationClientEventSchemas,
  ...planClientEventSchemas,
  /** Restores the area, plans and rooms of the connection that received `restarting`. */
  resume: z.object({resumeToken: z.string().max(MAX_RESUME_TOKEN_LENGTH)}),
};

interface ClientEventResults extends ChatClientEventResults, NotificationClientEventResults {
  /** What the client still has to refetch. The plan changes that it missed follow as events. */
  resume: {scopes: readonly ResyncScope[]};
}

export type ClientEventName = keyof typeof clientEventSchemas;
export type ClientEventPayload<Name extends ClientEventName> = z.output<
  (typeof clientEventSchemas)[Name]
>;
export type ClientEventResult<Name extends ClientEventName> = Name extends keyof ClientEventResults
  ? ClientEventResults[Name]
  : Record<never, never>;

/** Every client event accepts an optional acknowledgement callback. */
export type ClientToServerEvents = {
  [Name in ClientEventName]: (
    payload: ClientEventPayload<Name>,
    acknowledge?: (result: ClientEventResult<Name> | ErrorResponse) => void,
  ) => void;
};

export interface ServerToClientEvents
  extends ChatSocketEvents, NotificationSocketEvents, PlanSocketEvents {
  current_user_changed: (payload: {user: CurrentUser}) => void;
  /** The name, members or plans of a group changed, or the user's membership or mute state. */
  group_changed: (payload: {groupId: string}) => void;
  /** The last event of a connection whose instance shuts down. The next one can emit `resume`. */
  restarting: (payload: {resumeToken: string}) => void;
  /** The client refetches what it holds of `scopes`, after a random delay of up to `maxDelayMs`. */
  resync: (payload: {scopes: ResyncScope[]; maxDelayMs: number}) => void;
}

export type ServerEventName = keyof ServerToClientEvents;
export type ServerEventPayload<Name extends ServerEventName> = Parameters<
  ServerToClientEvents[Name]
>[0];
