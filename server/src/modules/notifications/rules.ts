import type {NotificationSettings, NotificationType} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import {isGoing, isPlanVisible, isUserActive, isUserVisible} from '../../access/visibility';
import {HAS_REMAINING_CAPACITY, isLiveAt} from '../../db/planRow';

// The fragments of this file read a `notifications` row, its `plans` row and its recipient's
// `users` row. IS_READ and isObsolete also read the left-joined `chat_states` row.

/** An alert has no toggle, because the user subscribes to it. */
const TOGGLES: Record<NotificationType, keyof NotificationSettings | null> = {
  plan_joined: 'planJoined',
  attendee_left: 'planJoined',
  chat_message: 'chatMessage',
  plan_cancelled: 'planChanged',
  plan_updated: 'planChanged',
  removed_from_plan: 'planChanged',
  plan_reminder: 'planReminder',
  capacity_available: null,
  nearby_plan: null,
};

const RECIPIENT_ID = sql.ref<string>('notifications.userId');
const ACTOR_ID = sql.ref<string>('notifications.actorId');

function buildCaseByType<Value>(
  valuesByType: Record<NotificationType, Value>,
  buildCondition: (value: Value) => RawBuilder<unknown>,
): RawBuilder<boolean> {
  const branches = Object.entries(valuesByType).map(
    ([type, value]) => sql`when ${sql.lit(type)} then ${buildCondition(value)}`,
  );
  return sql`(case notifications.type ${sql.join(branches, sql` `)} end)`;
}

export function isToggleEnabled(toggle: keyof NotificationSettings): RawBuilder<boolean> {
  return sql`(users.notification_settings -> ${sql.lit(toggle)})::boolean`;
}

/** True when the recipient is active and has not turned this type off. */
export const IS_ENABLED = sql<boolean>`(
  ${isUserActive()}
  and ${buildCaseByType(TOGGLES, toggle => (toggle ? isToggleEnabled(toggle) : sql`true`))}
)`;

/** A removal is visible even when a block hides the plan, so its text shows no plan content. */
export const IS_VISIBLE = sql<boolean>`(
  notifications.type = 'removed_from_plan'
  or (
    ${isPlanVisible(RECIPIENT_ID)}
    and (
      select ${isUserVisible(RECIPIENT_ID, 'actor')} from users actor where actor.id = ${ACTOR_ID}
    ) is not false
  )
)`;

/** Reading a chat up to the notified message also reads its notification. */
export const IS_READ = sql<boolean>`(
  notifications.read_at is not null
  or (chat_states.last_read_sequence_number >= notifications.message_sequence_number) is true
)`;

/** True when the notification no longer needs the recipient's attention. It stays in the list. */
export function isObsolete(now: Date | Expression<Date>): RawBuilder<boolean> {
  const isBeforeEnd = sql`plans.end_at > ${now}`;
  const isLive = isLiveAt(now);
  const isJoinable = [
    isLive,
    HAS_REMAINING_CAPACITY,
    sql`(
      select state <> 'left' from rsvps where plan_id = plans.id and user_id = ${RECIPIENT_ID}
    ) is not true`,
  ];
  const relevanceConditions = {
    plan_joined: [isLive, isGoing(ACTOR_ID)],
    attendee_left: [isLive, sql`not ${isGoing(ACTOR_ID)}`],
    chat_message: [sql`chat_states.is_muted is not true`],
    plan_cancelled: [isBeforeEnd],
    plan_updated: [isLive, isGoing(RECIPIENT_ID)],
    removed_from_plan: [isBeforeEnd],
    plan_reminder: [
      isLive,
      isGoing(RECIPIENT_ID),
      sql`plans.start_at > ${now}`,
      sql`plans.start_at = notifications.plan_start_at`,
    ],
    capacity_available: [
      ...isJoinable,
      sql`exists (select from capacity_alerts where plan_id = plans.id and user_id = ${RECIPIENT_ID} offset 0)`,
    ],
    nearby_plan: [
      ...isJoinable,
      sql`exists (select from nearby_alerts where user_id = ${RECIPIENT_ID} offset 0)`,
    ],
  };
  const isRelevant = buildCaseByType(relevanceConditions, conditions =>
    sql.join(conditions, sql` and `),
  );
  return sql`(${IS_READ} or not ${IS_ENABLED} or not ${isRelevant})`;
}

/** True from 60 minutes before the plan's start until its end. */
export function isChatTimeCritical(time: Date | Expression<Date>): RawBuilder<boolean> {
  return sql`(plans.start_at - interval '60 minutes' <= ${time} and plans.end_at > ${time})`;
}
