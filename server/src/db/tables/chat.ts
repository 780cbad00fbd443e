import type {AttendanceEvent, Message, ReactionEmoji, SystemEvent} from '@nowish/contract';
import type {Generated} from 'kysely';

export type PlanEvent = Exclude<SystemEvent, AttendanceEvent>;

export interface MessagesTable {
  id: Generated<string>;
  planId: string;
  sequenceNumber: number;
  messageType: Message['messageType'];
  systemEvent: PlanEvent | Pick<AttendanceEvent, 'type'> | null;
  /** In a system message, the user who joined or left, so that blocks and erasure apply to it. */
  senderId: string | null;
  clientId: string | null;
  text: string | null;
  photoMediaId: string | null;
  replyToMessageId: string | null;
  changeNumber: Generated<number>;
  sentAt: Date;
}

interface MessageReactionsTable {
  messageId: string;
  userId: string;
  emoji: ReactionEmoji;
}

/** What a sender or a host deleted. Only reports and the sender's export read it. */
interface DeletedMessagesTable {
  messageId: string;
  text: string | null;
  photoMediaId: string | null;
  deletedAt: Date;
}

interface ChatStatesTable {
  userId: string;
  planId: string;
  lastReadSequenceNumber: Generated<number>;
  isMuted: Generated<boolean>;
  version: Generated<number>;
}

/** A plan has a row from the first time that one of its stored messages is altered. */
interface ChatHistoryVersionsTable {
  planId: string;
  version: Generated<number>;
}

export interface ChatTables {
  messages: MessagesTable;
  messageReactions: MessageReactionsTable;
  deletedMessages: DeletedMessagesTable;
  chatStates: ChatStatesTable;
  chatHistoryVersions: ChatHistoryVersionsTable;
}
