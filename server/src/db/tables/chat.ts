import type {Message, SystemEvent} from '@nowish/contract';
import type {Generated} from 'kysely';

export interface MessagesTable {
  id: Generated<string>;
  planId: string;
  sequenceNumber: number;
  messageType: Message['messageType'];
  systemEvent: SystemEvent | null;
  senderId: string | null;
  clientId: string | null;
  text: string | null;
  photoMediaId: string | null;
  sentAt: Date;
}

interface ChatStatesTable {
  userId: string;
  planId: string;
  lastReadSequenceNumber: Generated<number>;
  isMuted: Generated<boolean>;
}

/** A plan has a row from the first time that one of its stored messages is altered. */
interface ChatHistoryVersionsTable {
  planId: string;
  version: Generated<number>;
}

export interface ChatTables {
  messages: MessagesTable;
  chatStates: ChatStatesTable;
  chatHistoryVersions: ChatHistoryVersionsTable;
}
