import type {NotificationType} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import type {OperationContext} from '../../context';
import {defineStatement, type ParameterBinder, type Statement} from '../../db/statement';
import {buildPublication} from '../../events/publishEvent';
import type {ServerEvent} from '../../events/serverEvent';
import {NOTIFICATION_TYPES} from './notificationTypes';
import {
  hasAppSession,
  IS_ACTOR_VISIBLE,
  IS_DEFERRED,
  isToggleEnabled,
  NOTIFICATION_TABLES,
} from './rules';

/** How long devices have to acknowledge a time-critical notification before it is mailed. */
const ACKNOWLEDGEMENT_TIMEOUT = sql`interval '2 minutes'`;
const THROTTLE_INTERVAL = sql`interval '1 minute'`;
const UNTHROTTLED_REPEAT_COUNT = 3;

/** A query that publishes the `id` and `user_id` of each row of the `changed` table expression. */
export function buildChangedRowPublication(
  eventType: 'notifications_created' | 'notification_statuses_changed',
): RawBuilder<unknown> {
  const event = sql<ServerEvent>`json_build_object(
    'type', ${sql.lit(eventType)}, 'notificationIds', json_agg(id), 'userIds', json_agg(user_id)
  )`;
  return sql`select ${buildPublication(event)} from changed having count(*) > 0`;
}

/**
 * Defines the statement that writes and publishes notifications of `type`. `buildCandidateQuery`
 * selects user_id, plan_id, group_id, actor_id, message_sequence_number, variant and
 * is_time_critical, in that order.
 *
 * A replacement has a new id, so that a late acknowledgement of its predecessor does not cover it.
 * It keeps a pending `mail_due_at`, so that a busy chat cannot postpone its mail indefinitely.
 */
export function defineNotificationUpsert<Parameters extends {now: Date}>(
  type: NotificationType,
  buildCandidateQuery: (bind: ParameterBinder<Parameters>) => RawBuilder<unknown>,
): Statement<Parameters, never> {
  const {toggle, visibility, collapseType = type, isPerActor} = NOTIFICATION_TYPES[type];
  return defineStatement<Parameters>(
    `upsert_${type}_notifications`,
    bind => {
      const now = sql<Date>`${bind('now')}::timestamptz`;
      const isThrottled = sql`(
      stored.repeat_count >= ${sql.lit(UNTHROTTLED_REPEAT_COUNT)}
      and stored.alerted_at > ${now} - ${THROTTLE_INTERVAL}
    )`;
      const mailEvent: ServerEvent = {type: 'notification_mail_due'};
      return sql`
      with changed as (
        insert into notifications as stored (
          type, user_id, plan_id, group_id, actor_id, message_sequence_number, variant,
          collapse_id, plan_start_at, created_at, alerted_at, mail_due_at
        )
        select ${sql.lit(type)}, users.id, plans.id, notifications.group_id, actor_id,
          message_sequence_number, variant,
          md5(concat(
            ${sql.lit(collapseType)}, plans.id, notifications.group_id,
            ${isPerActor ? sql`actor_id` : sql`null`}
          ))::uuid,
          plans.start_at, ${now}, ${now},
          case
            when not is_time_critical then null
            when ${hasAppSession(sql.ref('users.id'), now)} then ${now} + ${ACKNOWLEDGEMENT_TIMEOUT}
            else ${now}
          end
        from (${buildCandidateQuery(bind)}) notifications (
          user_id, plan_id, group_id, actor_id, message_sequence_number, variant, is_time_critical
        )
        ${NOTIFICATION_TABLES}
        where ${isToggleEnabled(toggle)} and ${visibility} and ${IS_ACTOR_VISIBLE}
        order by plans.id, users.id
        on conflict on constraint notifications_collapse_key do update set
          id = excluded.id,
          type = excluded.type,
          actor_id = excluded.actor_id,
          message_sequence_number = excluded.message_sequence_number,
          variant = excluded.variant,
          plan_start_at = excluded.plan_start_at,
          created_at = excluded.created_at,
          acknowledged_at = null,
          read_at = null,
          published_status = excluded.published_status,
          is_throttled = ${isThrottled},
          alerted_at = case when ${isThrottled} then stored.alerted_at else ${now} end,
          repeat_count = case
            when greatest(stored.created_at, stored.alerted_at) > ${now} - ${THROTTLE_INTERVAL}
              then stored.repeat_count + 1
            else 1
          end,
          mail_due_at = coalesce(
            stored.mail_due_at,
            case when excluded.mail_due_at is not null
              then greatest(excluded.mail_due_at, stored.next_mail_allowed_at)
            end
          )
        where excluded.type <> 'chat_message'
          or excluded.message_sequence_number > stored.message_sequence_number
        returning id, user_id, mail_due_at
      )
      (${buildChangedRowPublication('notifications_created')})
      union all
      select ${buildPublication(sql`${sql.lit(JSON.stringify(mailEvent))}`)}
      where exists (select from changed where mail_due_at <= ${now})`;
    },
    {isPipelined: true},
  );
}

/** Publishes the last state of each throttled notification whose previous alert is a minute old. */
export async function releaseDeferredNotifications({
  database,
  now,
}: OperationContext): Promise<void> {
  await sql`
    with changed as (
      update notifications set is_throttled = false, alerted_at = ${now}
      where id = any(array(
        select id from notifications
        where ${IS_DEFERRED} and alerted_at <= ${now}::timestamptz - ${THROTTLE_INTERVAL}
        for no key update skip locked
      ))
      returning id, user_id
    )
    ${buildChangedRowPublication('notifications_created')}`.execute(database);
}
