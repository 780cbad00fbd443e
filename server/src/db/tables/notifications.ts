import type {NotificationType} from '@nowish/contract';
import type {Generated} from 'kysely';

interface NotificationsTable {
  id: Generated<string>;
  userId: string;
  type: NotificationType;
  planId: string;
  actorId: string | null;
  createdAt: Date;
  acknowledgedAt: Date | null;
  readAt: Date | null;
  mailDueAt: Date | null;
}

export interface NotificationTables {
  notifications: NotificationsTable;
}
