import type {Message, SystemEvent} from '@nowish/contract';
import type {Generated} from 'kysely';

interface MessagesTable {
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
  lastMailedAt: Date | null;
}

export interface ChatTables {
  messages: MessagesTable;
  chatStates: ChatStatesTable;
}
