import type {Audience, ServerEventName} from '@nowish/contract';
import type {ChatServerEvent} from './chatEvent';
import type {NotificationServerEvent} from './notificationEvent';

type PlanServerEvent =
  /** Each `previous…` is set when an edit changed it. The geohash is of the position that searches matched. */
  | {
      type: 'plan_changed';
      planId: string;
      previousGeohash?: string;
      previousAudience?: Audience;
    }
  /** Implies `plan_changed`. */
  | {type: 'plan_cancelled'; planId: string}
  /** A join (the host's too, when posting), a leave or a removal. Implies `plan_changed`. */
  | {type: 'rsvp_changed'; planId: string; userId: string}
  /** Only these users' view of the plan changed. Each of them can see it, or could until now. */
  | {type: 'plan_viewers_changed'; planId: string; userIds: string[]};

type AccountServerEvent =
  /** The result of `GET /me` changed. */
  | {type: 'user_changed'; userId: string}
  /** A block between these users was created or deleted. */
  | {type: 'blocks_changed'; userIds: string[]}
  /** Without `sessionId`, all of the user's sessions. */
  | {type: 'sessions_revoked'; userId: string; sessionId?: string}
  /** A socket event that is emitted unchanged to every socket of `userIds`. */
  | {type: 'user_event'; userIds: string[]; name: ServerEventName; payload: unknown};

/** A change that is published to every instance. State and access are read at delivery. */
export type ServerEvent =
  AccountServerEvent | ChatServerEvent | NotificationServerEvent | PlanServerEvent;

export type ServerEventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, {type: Type}>;
