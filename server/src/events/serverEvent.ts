/** A change that is published to every instance. It carries ids only: recipients are resolved at delivery. */
export type ServerEvent =
  /** `previousGeohash` is set when an edit moved the plan. */
  | {type: 'plan_changed'; planId: string; previousGeohash?: string}
  /** Implies `plan_changed`. */
  | {type: 'plan_cancelled'; planId: string}
  /** A join (the host's too, when posting), a leave or a removal. Implies `plan_changed`. */
  | {type: 'rsvp_changed'; planId: string; userId: string}
  /** The plan's `hasCapacityAlert` changed, for this user alone. */
  | {type: 'capacity_alert_changed'; planId: string; userId: string}
  /** The result of `GET /me` changed. */
  | {type: 'user_changed'; userId: string}
  /** A block between these users was created or deleted. */
  | {type: 'blocks_changed'; userIds: string[]}
  /** Without `sessionId`, all of the user's sessions. */
  | {type: 'sessions_revoked'; userId: string; sessionId?: string}
  /** The sequence numbers are an inclusive range. */
  | {
      type: 'messages_created';
      planId: string;
      firstSequenceNumber: number;
      lastSequenceNumber: number;
    }
  /** A deletion or a moderator altered stored messages. */
  | {type: 'chat_history_changed'; planId: string}
  /** The user's read position or mute state changed. */
  | {type: 'chat_state_changed'; planId: string; userId: string}
  | {type: 'notifications_read'; userId: string}
  /** Parallel arrays: `userIds[i]` is the recipient of `notificationIds[i]`. */
  | {type: 'notifications_created'; notificationIds: string[]; userIds: string[]};

export type ServerEventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, {type: Type}>;
