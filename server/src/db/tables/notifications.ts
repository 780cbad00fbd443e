import type {Category, NotificationType} from '@nowish/contract';
import type {Generated} from 'kysely';

export type NotificationStatus = 'active' | 'obsolete' | 'read' | 'hidden';

/** A row holds no user's text. Its text is rendered on each read, so erasure leaves no copy. */
interface NotificationsTable {
  id: Generated<string>;
  userId: string;
  type: NotificationType;
  /** The reason of `series_stopped`, the category of `availability_match` or the source of `nearby_plan`. */
  variant: string | null;
  planId: string | null;
  groupId: string | null;
  actorId: string | null;
  /** A notification replaces the user's row with the same `collapseId`. */
  collapseId: string;
  messageSequenceNumber: number | null;
  /** The plan's `startAt` when the notification was created. */
  planStartAt: Date | null;
  createdAt: Date;
  acknowledgedAt: Date | null;
  readAt: Date | null;
  /** The status that the user's devices were last sent. */
  publishedStatus: Generated<NotificationStatus>;
  /** The time of the last alert. Like `repeatCount` and `nextMailAllowedAt`, it survives replacement. */
  alertedAt: Date;
  /** The number of consecutive occurrences that were less than a minute apart. */
  repeatCount: Generated<number>;
  isThrottled: Generated<boolean>;
  /** Null unless the notification is time-critical, unacknowledged and not yet mailed. */
  mailDueAt: Date | null;
  nextMailAllowedAt: Date | null;
}

/** One row per committed batch of user messages whose notifications are not yet written. */
interface ChatNotificationOutboxTable {
  planId: string;
  firstSequenceNumber: number;
}

/** The outbox rows of a large chat wait until `endsAt`. */
interface ChatNotificationDelaysTable {
  planId: string;
  endsAt: Date;
}

/** The limits of "I'm free" count from `startedAt`. The row outlives an availability that ends early. */
interface AvailabilityPeriodsTable {
  userId: string;
  startedAt: Date;
  endsAt: Date;
}

/** `lat` and `lng` are the centre of a geohash-5 cell. `categories` is in the order of `CATEGORIES`. */
interface AvailabilityKey {
  lat: number;
  lng: number;
  categories: Category[];
}

interface AvailabilitiesTable extends AvailabilityKey {
  userId: string;
  endsAt: Date;
  /** The user has had this period's `availability_match`. */
  isMatched: boolean;
}

/** A trigger keeps it equal to the number of `availabilities` rows, expired ones included. */
interface AvailabilityCountsTable extends AvailabilityKey {
  userCount: number;
}

export interface NotificationTables {
  notifications: NotificationsTable;
  chatNotificationOutbox: ChatNotificationOutboxTable;
  chatNotificationDelays: ChatNotificationDelaysTable;
  availabilityPeriods: AvailabilityPeriodsTable;
  availabilities: AvailabilitiesTable;
  availabilityCounts: AvailabilityCountsTable;
}
