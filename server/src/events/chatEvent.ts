export type ChatServerEvent =
  /** The sequence numbers are an inclusive range. */
  | {
      type: 'messages_created';
      planId: string;
      firstSequenceNumber: number;
      lastSequenceNumber: number;
      /** True for a join or a leave, which changes nothing in the chats list. */
      isAttendance: boolean;
    }
  /** The change numbers are an inclusive range. */
  | {
      type: 'messages_changed';
      planId: string;
      firstChangeNumber: number;
      lastChangeNumber: number;
      isReaction: boolean;
    }
  /** A suspension or an erasure altered stored messages. */
  | {type: 'chat_history_changed'; planId: string}
  /** The user's read position or mute state changed. */
  | {type: 'chat_state_changed'; planId: string; userId: string};
