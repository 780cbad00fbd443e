import {LIMITS, type HourCycle, type Language, type NotificationType} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import {buildVisiblePlaceName} from '../../access/planPolicy';
import type {Database} from '../../db/database';
import {defineStatement, type Statement} from '../../db/statement';
import type {NotificationStatus} from '../../db/tables/notifications';
import {RECIPIENT_ID} from './notificationTypes';
import {
  buildStatus,
  IS_DEFERRED,
  IS_LISTED,
  IS_VISIBLE,
  NAMED_START_AT,
  NOTIFICATION_TABLES,
} from './rules';

/** What a text may say of a plan, at the recipient's access level. All are null without a plan. */
export interface PlanTextRow {
  language: Language;
  hourCycle: HourCycle;
  pitch: string | null;
  placeName: string | null;
  planStartAt: Date | null;
  durationMin: number | null;
  timeZone: string | null;
}

/** A notification with the current values from which its text is rendered. */
export interface NotificationRow extends PlanTextRow {
  id: string;
  collapseId: string;
  userId: string;
  type: NotificationType;
  variant: string | null;
  planId: string | null;
  groupId: string | null;
  createdAt: Date;
  status: NotificationStatus;
  isThrottled: boolean;
  isDeferred: boolean;
  isAcknowledged: boolean;
  goingCount: number | null;
  minimumCount: number | null;
  actorName: string | null;
  groupName: string | null;
  messageText: string | null;
}

/** Selects a `NotificationRow` for each row of `source`, hidden ones included, in the same order. */
export function buildNotificationRows(
  source: RawBuilder<unknown>,
  now: Expression<Date>,
): RawBuilder<unknown> {
  return sql`(
    select notifications.id, notifications.collapse_id, notifications.user_id, notifications.type,
      notifications.variant, notifications.plan_id, notifications.group_id,
      notifications.created_at, notifications.is_throttled,
      ${IS_DEFERRED} as is_deferred, notifications.acknowledged_at is not null as is_acknowledged,
      content.*
    from (${source}) notifications, lateral (
      select ${buildStatus(now)} as status, users.language, users.hour_cycle, plans.pitch,
        ${buildVisiblePlaceName(RECIPIENT_ID)} as place_name, plans.duration_min, plans.time_zone,
        ${NAMED_START_AT} as plan_start_at, plans.going_count, plans.minimum_count,
        messages.text as message_text,
        (select display_name from users actor where actor.id = notifications.actor_id) as actor_name,
        (select name from groups where groups.id = notifications.group_id) as group_name
      from (select) unit ${NOTIFICATION_TABLES}
      offset 0
    ) content
  )`;
}

export const selectNotificationsById = defineStatement<
  {notificationIds: string[]; now: Date},
  NotificationRow
>('select_notifications_by_id', bind =>
  buildNotificationRows(
    // The subquery hides the array's length, so that PostgreSQL reuses one plan.
    sql`select * from notifications
      where id = any(array(select unnest(${bind('notificationIds')}::uuid[])))
      order by created_at`,
    bind('now'),
  ),
);

interface PageParameters {
  userId: string;
  beforeCreatedAt?: Date;
  beforeId?: string;
  limit: number;
  isUnacknowledged?: boolean;
  now: Date;
}

/** The statement returns up to `limit + 1` rows, newest first. */
function definePageStatement(
  statementName: string,
  storedCondition: RawBuilder<unknown>,
  statusCondition: RawBuilder<unknown>,
): Statement<PageParameters, NotificationRow> {
  return defineStatement(statementName, bind => {
    // Sorting the stored rows first lets the access checks stop at the LIMIT.
    const source = sql`
      select * from notifications
      where user_id = ${bind('userId')} and ${storedCondition}
        and ((created_at, id) < (${bind('beforeCreatedAt')}, ${bind('beforeId')})) is not false
        and (${bind('isUnacknowledged')} and (acknowledged_at is not null or ${IS_DEFERRED})) is not true
      order by created_at desc, id desc offset 0`;
    return sql`
      select * from ${buildNotificationRows(source, bind('now'))} notification
      where ${statusCondition}
      order by created_at desc, id desc
      limit (select ${bind('limit')}::integer + 1)`;
  });
}

export const selectListedNotifications = definePageStatement(
  'select_listed_notifications',
  IS_LISTED,
  sql`status <> 'hidden'`,
);

export const selectActiveNotifications = definePageStatement(
  'select_active_notifications',
  sql`read_at is null`,
  sql`status = 'active'`,
);

const selectUnreadCounts = defineStatement<{userIds: string[]}, {userId: string; count: number}>(
  'select_unread_notification_counts',
  bind => sql`
    select recipient_id as user_id, count(*)::integer
    from unnest((select ${bind('userIds')}::uuid[])) recipient_id, lateral (
      select from notifications ${NOTIFICATION_TABLES}
      where notifications.user_id = recipient_id and notifications.read_at is null
        and ${IS_LISTED} and ${IS_VISIBLE}
      limit ${sql.lit(LIMITS.pageSize.max)}
    ) unread
    group by recipient_id`,
);

/** Omits a user with no unread notification. A count stops at `LIMITS.pageSize.max`. */
export async function countUnreadNotifications(
  database: Database,
  userIds: string[],
): Promise<Map<string, number>> {
  const rows = await selectUnreadCounts(database, {userIds});
  return new Map(rows.map(({userId, count}) => [userId, count]));
}

/** Records that a device received the notifications, which cancels their mail. The arrays are parallel. */
export const setNotificationsAcknowledged = defineStatement<{
  notificationIds: string[];
  userIds: string[];
  now: Date;
}>(
  'set_notifications_acknowledged',
  bind => sql`
    update notifications set acknowledged_at = ${bind('now')}, mail_due_at = null
    where id = any(array(
      select id
      from unnest((select ${bind('notificationIds')}::uuid[]), (select ${bind('userIds')}::uuid[]))
        as acknowledged(id, user_id)
      join notifications using (id, user_id)
      where acknowledged_at is null
      order by plan_id, user_id for no key update of notifications
    ))`,
  {isPipelined: true},
);

/** Without `notificationIds`, applies to all of the user's listed notifications. */
export async function setNotificationsRead(
  database: Database,
  userId: string,
  notificationIds: string[] | undefined,
  now: Date,
): Promise<void> {
  await sql`
    update notifications set read_at = ${now}, mail_due_at = null
    where user_id = ${userId} and read_at is null
      and ${notificationIds ? sql`id = any(${notificationIds})` : IS_LISTED}
  `.execute(database);
}

export async function setPushToken(
  database: Database,
  sessionId: string,
  pushToken: string,
): Promise<void> {
  await database.updateTable('sessions').set({pushToken}).where('id', '=', sessionId).execute();
}
