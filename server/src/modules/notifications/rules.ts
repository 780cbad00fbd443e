import type {NotificationSettings} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import {isUserActive, isUserVisible, type UserIdOperand} from '../../access/visibility';
import type {NotificationStatus} from '../../db/tables/notifications';
import {
  ACTOR_ID,
  NOTIFICATION_TYPES,
  RECIPIENT_ID,
  type NotificationTypeDeclaration,
} from './notificationTypes';

/**
 * The joins that follow `from notifications` in every query that uses the fragments of this file.
 * OFFSET 0 fixes the join order: with stale statistics, the planner checks each row once per user.
 */
export const NOTIFICATION_TABLES = sql`
  cross join lateral (select * from users where id = notifications.user_id offset 0) users
  left join plans on plans.id = notifications.plan_id
  left join chat_states
    on chat_states.plan_id = notifications.plan_id and chat_states.user_id = notifications.user_id
  left join messages
    on messages.plan_id = notifications.plan_id
    and messages.sequence_number = notifications.message_sequence_number`;

/** Types that declare the same value share a branch, which keeps the query plan small. */
function buildCaseByType<Key extends keyof NotificationTypeDeclaration>(
  key: Key,
  buildCondition: (value: NotificationTypeDeclaration[Key]) => RawBuilder<unknown>,
): RawBuilder<boolean> {
  const entries = Object.entries(NOTIFICATION_TYPES);
  const branches = [...new Set(entries.map(([, declaration]) => declaration[key]))].map(value => {
    const types = entries.filter(([, declaration]) => declaration[key] === value);
    return sql`when notifications.type in (${sql.join(types.map(([type]) => sql.lit(type)))})
      then ${buildCondition(value)}`;
  });
  return sql`(case ${sql.join(branches, sql` `)} end is true)`;
}

/** True when the `users` row is active and has not turned `toggle` off. */
export function isToggleEnabled(toggle: keyof NotificationSettings | null): RawBuilder<boolean> {
  if (!toggle) return isUserActive();
  return sql`(${isUserActive()} and (users.notification_settings -> ${sql.lit(toggle)})::boolean)`;
}

export function hasAppSession(userId: UserIdOperand, now: Expression<Date>): RawBuilder<boolean> {
  return sql`exists (
    select from sessions
    where sessions.user_id = ${userId} and cookie_hash is null and expires_at > ${now} offset 0
  )`;
}

export const IS_ACTOR_VISIBLE = sql<boolean>`((
  select ${isUserVisible(RECIPIENT_ID, 'actor')} from users actor where actor.id = ${ACTOR_ID}
) is not false)`;

export const IS_VISIBLE = sql<boolean>`(
  ${buildCaseByType('visibility', visibility => visibility)} and ${IS_ACTOR_VISIBLE}
)`;

export const NAMED_START_AT = sql<Date | null>`case
  when ${buildCaseByType('isStartFixed', isStartFixed => sql.lit(isStartFixed ?? false))}
  then notifications.plan_start_at else plans.start_at
end`;

/** The SQL form of `isNotificationListed`. */
export const IS_LISTED = sql<boolean>`notifications.type <> 'chat_message'`;

/** A throttled chat message is delivered silently. Any other throttled notification waits. */
export const IS_DEFERRED = sql<boolean>`(notifications.is_throttled and ${IS_LISTED})`;

/** Reading a chat up to the notified message also reads its `chat_message`. */
export function buildStatus(now: Expression<Date>): RawBuilder<NotificationStatus> {
  const isRelevant = buildCaseByType('buildRelevance', buildRelevance =>
    sql.join([sql`true`, ...buildRelevance(now)], sql` and `),
  );
  return sql`case
    when not ${IS_VISIBLE} then 'hidden'
    when notifications.read_at is not null
      or not ${IS_LISTED}
        and chat_states.last_read_sequence_number >= notifications.message_sequence_number
      then 'read'
    when ${buildCaseByType('toggle', isToggleEnabled)} and ${isRelevant} then 'active'
    else 'obsolete'
  end`;
}

/** True from 60 minutes before the plan's start until its end. */
export function isChatTimeCritical(time: Expression<Date>): RawBuilder<boolean> {
  return sql`(plans.start_at - interval '60 minutes' <= ${time} and plans.end_at > ${time})`;
}
