import type {HourCycle, Language, NotificationType} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../db/database';
import {defineStatement} from '../../db/statement';
import {isGoing} from '../../access/visibility';
import {IS_READ, IS_VISIBLE, isObsolete} from './rules';

/** A notification with the current values from which its text is rendered. */
export interface NotificationRow {
  id: string;
  userId: string;
  type: NotificationType;
  planId: string;
  createdAt: Date;
  isRead: boolean;
  language: Language;
  hourCycle: HourCycle;
  pitch: string;
  placeName: string;
  planStartAt: Date;
  durationMin: number;
  timeZone: string;
  actorName: string | null;
  messageText: string | null;
}

/** The select list of a `NotificationRow`, for a query over `VISIBLE_NOTIFICATIONS`. */
export const NOTIFICATION_COLUMNS = sql`
  notifications.id, notifications.user_id, notifications.type, notifications.plan_id,
  notifications.created_at, notifications.plan_start_at, ${IS_READ} as is_read, users.language,
  users.hour_cycle, plans.pitch, plans.place_name, plans.duration_min, plans.time_zone,
  messages.text as message_text,
  (select display_name from users actor where actor.id = notifications.actor_id) as actor_name`;

/** FROM and WHERE clauses. A chat notification quotes a message, so it needs access to the chat. */
export const VISIBLE_NOTIFICATIONS = sql`
  from notifications
  join users on users.id = notifications.user_id
  join plans on plans.id = notifications.plan_id
  left join chat_states
    on chat_states.plan_id = notifications.plan_id and chat_states.user_id = notifications.user_id
  left join messages
    on messages.plan_id = notifications.plan_id
    and messages.sequence_number = notifications.message_sequence_number
  where ${IS_VISIBLE}
    and (
      notifications.type <> 'chat_message'
      or (messages.message_type = 'user' and ${isGoing(sql.ref('notifications.userId'))})
    )`;

function isUndelivered(now: Date): RawBuilder<boolean> {
  return sql`(notifications.acknowledged_at is null and not ${isObsolete(now)})`;
}

/** Includes acknowledged rows: a device on another instance may acknowledge before this one emits. */
export const selectDeliverableNotifications = defineStatement<
  {notificationIds: string[]; now: Date},
  NotificationRow
>(
  'select_deliverable_notifications',
  bind => sql`
    select ${NOTIFICATION_COLUMNS} ${VISIBLE_NOTIFICATIONS}
      -- The subquery hides the array's length, so that PostgreSQL reuses one plan.
      and notifications.id = any(array(select unnest(${bind('notificationIds')}::uuid[])))
      and not ${isObsolete(bind('now'))}
    order by notifications.created_at`,
);

interface NotificationFilter {
  userId: string;
  unacknowledged: boolean;
  cursor?: [createdAt: Date, id: string];
  limit: number;
  now: Date;
}

/** Returns up to `limit + 1` rows, newest first. */
export async function findNotifications(
  database: Database,
  {userId, unacknowledged, cursor, limit, now}: NotificationFilter,
): Promise<NotificationRow[]> {
  const isAfterCursor = cursor
    ? sql`(notifications.created_at, notifications.id) < (${sql.join(cursor)})`
    : true;
  const {rows} = await sql<NotificationRow>`
    select ${NOTIFICATION_COLUMNS} ${VISIBLE_NOTIFICATIONS}
      and notifications.user_id = ${userId}
      and ${isAfterCursor}
      and ${unacknowledged ? isUndelivered(now) : true}
    order by notifications.created_at desc, notifications.id desc
    limit ${limit + 1}`.execute(database);
  return rows;
}

const selectUnreadCount = defineStatement<{userId: string}, {count: number}>(
  'select_unread_notification_count',
  bind => sql`
    select count(*)::integer ${VISIBLE_NOTIFICATIONS}
      and notifications.user_id = ${bind('userId')} and not ${IS_READ}`,
);

export async function countUnreadNotifications(
  database: Database,
  userId: string,
): Promise<number> {
  const [row] = await selectUnreadCount(database, {userId});
  return row?.count ?? 0;
}

/** Records that a device received the notifications, which cancels their mail. */
export async function setNotificationsAcknowledged(
  database: Database,
  userId: string,
  notificationIds: string[],
  now: Date,
): Promise<void> {
  await sql`
    update notifications set acknowledged_at = ${now}, mail_due_at = null
    where id = any(${notificationIds}) and user_id = ${userId} and acknowledged_at is null
  `.execute(database);
}

/** Without `notificationIds`, applies to all of the user's notifications. */
export async function setNotificationsRead(
  database: Database,
  userId: string,
  notificationIds: string[] | undefined,
  now: Date,
): Promise<void> {
  await sql`
    update notifications set read_at = ${now}, mail_due_at = null
    where user_id = ${userId} and read_at is null
      and ${notificationIds ? sql`id = any(${notificationIds})` : true}
  `.execute(database);
}

export async function setPushToken(
  database: Database,
  sessionId: string,
  pushToken: string,
): Promise<void> {
  await database.updateTable('sessions').set({pushToken}).where('id', '=', sessionId).execute();
}
