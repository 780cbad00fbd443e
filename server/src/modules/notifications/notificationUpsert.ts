import {sql, type RawBuilder} from 'kysely';
import {defineStatement, type ParameterBinder, type Statement} from '../../db/statement';
import {buildPublication} from '../../events/publishEvent';
import type {ServerEvent} from '../../events/serverEvent';
import {IS_ENABLED, IS_VISIBLE} from './rules';

/** How long devices have to acknowledge a time-critical notification before it is mailed. */
export const ACKNOWLEDGEMENT_TIMEOUT = sql`interval '2 minutes'`;
// Two ids per notification take 80 bytes of JSON, and a NOTIFY payload is under 8,000 bytes.
const NOTIFICATIONS_PER_EVENT = 90;
const EVENT_TYPE: ServerEvent['type'] = 'notifications_created';

/**
 * Defines the statement that writes and publishes notifications. `buildCandidateQuery` selects
 * type, plan_id, user_id, actor_id, message_sequence_number and is_time_critical.
 *
 * A replacement has a new id, so that a late acknowledgement of its predecessor does not cover it.
 * It keeps a pending `mail_due_at`, so that a busy chat cannot postpone its mail indefinitely.
 */
export function defineNotificationUpsert<Parameters extends {now: Date}>(
  statementName: string,
  buildCandidateQuery: (bind: ParameterBinder<Parameters>) => RawBuilder<unknown>,
): Statement<Parameters, never> {
  return defineStatement<Parameters>(statementName, bind => {
    const now = sql`${bind('now')}::timestamptz`;
    const event = sql<ServerEvent>`json_build_object(
      'type', ${sql.lit(EVENT_TYPE)}, 'notificationIds', json_agg(id), 'userIds', json_agg(user_id)
    )`;
    return sql`
      with upserted as (
        insert into notifications as stored (
          type, plan_id, user_id, actor_id, message_sequence_number,
          plan_start_at, created_at, mail_due_at
        )
        select type, plan_id, user_id, actor_id, message_sequence_number, plans.start_at, ${now},
          case when is_time_critical then ${now} + ${ACKNOWLEDGEMENT_TIMEOUT} end
        from (${buildCandidateQuery(bind)}) notifications
        join plans on plans.id = notifications.plan_id
        join users on users.id = notifications.user_id
        where ${IS_ENABLED} and ${IS_VISIBLE}
        order by plan_id, user_id
        on conflict on constraint notifications_collapse_key do update set
          id = excluded.id,
          actor_id = excluded.actor_id,
          message_sequence_number = excluded.message_sequence_number,
          plan_start_at = excluded.plan_start_at,
          created_at = excluded.created_at,
          acknowledged_at = null,
          read_at = null,
          mail_due_at = coalesce(
            stored.mail_due_at,
            case when excluded.mail_due_at is not null
              then greatest(excluded.mail_due_at, stored.next_mail_allowed_at)
            end
          )
        where (excluded.message_sequence_number <= stored.message_sequence_number) is not true
        returning id, user_id
      )
      select ${buildPublication(event)}
      from (select id, user_id, row_number() over () from upserted) numbered
      group by row_number / ${sql.lit(NOTIFICATIONS_PER_EVENT)}`;
  });
}
