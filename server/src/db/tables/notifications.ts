import type {NotificationType} from '@nowish/contract';
import type {Generated, GeneratedAlways} from 'kysely';

/** A row holds ids and times only. Its text is rendered on each read, so erasure leaves no copy. */
interface NotificationsTable {
  id: Generated<string>;
  userId: string;
  type: NotificationType;
  planId: string;
  actorId: string | null;
  /** A notification replaces the row with the same plan, user, type and `collapseId`. */
  collapseId: GeneratedAlways<string>;
  messageSequenceNumber: number | null;
  /** The plan's `startAt` when the notification was created. */
  planStartAt: Date;
  createdAt: Date;
  acknowledgedAt: Date | null;
  readAt: Date | null;
  /** Null unless the notification is time-critical, unacknowledged and not yet mailed. */
  mailDueAt: Date | null;
  /** Survives replacement, so that it limits the mail rate of a chat. */
  nextMailAllowedAt: Date | null;
}

/** One row per committed batch of user messages whose notifications are not yet written. */
interface ChatNotificationOutboxTable {
  planId: string;
  firstSequenceNumber: number;
}

export interface NotificationTables {
  notifications: NotificationsTable;
  chatNotificationOutbox: ChatNotificationOutboxTable;
}
