export type ChatServerEvent =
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
  | {type: 'chat_state_changed'; planId: string; userId: string};
