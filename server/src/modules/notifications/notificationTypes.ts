import {
  LIMITS,
  type NotificationChannel,
  type NotificationSettings,
  type NotificationType,
} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import {isGroupMember} from '../../access/groupPolicy';
import {hasCapacityAlert, hasJoinRequest, isInvited, isPlanVisible} from '../../access/planPolicy';
import {isGoing} from '../../access/visibility';
import {HAS_REMAINING_CAPACITY, isLiveAt} from '../../db/planRow';

/** The conditions read the tables of `NOTIFICATION_TABLES`. */
export interface NotificationTypeDeclaration {
  /** Null when the user subscribes to the notification, or may not turn it off. */
  toggle: keyof NotificationSettings | null;
  channel: NotificationChannel;
  /** Whether it is mailed. The code that creates a notification can override this. */
  isTimeCritical: boolean;
  /** It replaces the user's notification of this type, by default its own, for the same plan or group. */
  collapseType?: NotificationType;
  /** Notifications about different people do not replace each other. */
  isPerActor?: true;
  /** Its text names the plan's start as it was at the creation, and not the current one. */
  isStartFixed?: true;
  destination: 'plan' | 'chat' | 'group' | 'profile' | 'availabilityMatch' | 'list';
  /** Unless this holds, the notification is neither created nor shown. */
  visibility: RawBuilder<unknown>;
  /** Unless all of these hold, the notification is obsolete. */
  buildRelevance: (now: Expression<Date>) => RawBuilder<unknown>[];
}

export const RECIPIENT_ID = sql.ref<string>('notifications.userId');
export const ACTOR_ID = sql.ref<string>('notifications.actorId');

const IS_PLAN_VISIBLE = isPlanVisible(RECIPIENT_ID);
const IS_GOING = isGoing(RECIPIENT_ID);
const IS_MESSAGE_READABLE = sql`(messages.message_type = 'user' and ${IS_GOING})`;
const IS_BELOW_MINIMUM = sql`plans.going_count < plans.minimum_count`;
const IS_GROUP_MEMBER = isGroupMember(RECIPIENT_ID, sql.ref('notifications.groupId'));

/** OFFSET 0 keeps the subquery an index lookup per notification. */
function hasRecipientRow(tableName: string, condition = sql`true`): RawBuilder<unknown> {
  return sql`exists (
    select from ${sql.table(tableName)} where user_id = ${RECIPIENT_ID} and ${condition} offset 0
  )`;
}

function isJoinable(now: Expression<Date>): RawBuilder<unknown> {
  return sql`(${isLiveAt(now)} and ${HAS_REMAINING_CAPACITY} and not ${IS_GOING})`;
}

function isAvailable(now: Expression<Date>): RawBuilder<unknown> {
  return hasRecipientRow('availabilities', sql`ends_at > ${now}`);
}

const PLAN_CHANGE = {
  toggle: 'planChanged',
  channel: 'plans',
  isTimeCritical: true,
  destination: 'plan',
  visibility: IS_PLAN_VISIBLE,
  buildRelevance: now => [isLiveAt(now), IS_GOING],
} satisfies NotificationTypeDeclaration;

const ATTENDANCE = {...PLAN_CHANGE, toggle: 'planJoined', isPerActor: true} as const;
const ALERT = {...PLAN_CHANGE, toggle: null, channel: 'alerts'} as const;
const MINIMUM = {
  ...PLAN_CHANGE,
  collapseType: 'minimum_reached',
  visibility: sql`(plans.minimum_count is not null and ${IS_GOING})`,
  buildRelevance: now => [isLiveAt(now), IS_BELOW_MINIMUM],
} satisfies NotificationTypeDeclaration;
const GROUP_CHANGE = {
  ...PLAN_CHANGE,
  toggle: null,
  isTimeCritical: false,
  destination: 'group',
  visibility: IS_GROUP_MEMBER,
  buildRelevance: () => [],
} satisfies NotificationTypeDeclaration;
// These are visible at every access level, so their text holds no content of the plan.
const MODERATION = {
  ...PLAN_CHANGE,
  toggle: null,
  isStartFixed: true,
  visibility: sql`true`,
  buildRelevance: () => [],
} satisfies NotificationTypeDeclaration;

export const NOTIFICATION_TYPES: Record<NotificationType, NotificationTypeDeclaration> = {
  plan_joined: {...ATTENDANCE, buildRelevance: now => [isLiveAt(now), isGoing(ACTOR_ID)]},
  attendee_left: {
    ...ATTENDANCE,
    buildRelevance: now => [isLiveAt(now), sql`not ${isGoing(ACTOR_ID)}`],
  },
  join_requested: {
    ...ATTENDANCE,
    buildRelevance: now => [isLiveAt(now), hasJoinRequest(ACTOR_ID), isPlanVisible(ACTOR_ID)],
  },
  join_approved: {...PLAN_CHANGE, toggle: null},
  removed_from_plan: {
    ...MODERATION,
    toggle: 'planChanged',
    buildRelevance: now => [sql`plans.end_at > ${now}`, sql`not ${IS_GOING}`],
  },
  plan_updated: PLAN_CHANGE,
  plan_cancelled: {...PLAN_CHANGE, buildRelevance: now => [sql`plans.end_at > ${now}`]},
  plan_reminder: {
    ...PLAN_CHANGE,
    toggle: 'planReminder',
    channel: 'reminders',
    isStartFixed: true,
    buildRelevance: now => [
      ...PLAN_CHANGE.buildRelevance(now),
      sql`plans.start_at > ${now}`,
      sql`plans.start_at = notifications.plan_start_at`,
    ],
  },
  plan_invitation: {
    ...PLAN_CHANGE,
    toggle: null,
    buildRelevance: now => [isJoinable(now), isInvited(RECIPIENT_ID)],
  },
  plan_link_reset: {...PLAN_CHANGE, toggle: null, isTimeCritical: false},
  minimum_reached: {
    ...MINIMUM,
    buildRelevance: now => [isLiveAt(now), sql`not ${IS_BELOW_MINIMUM}`],
  },
  minimum_lost: MINIMUM,
  minimum_not_reached: MINIMUM,
  series_stopped: {...PLAN_CHANGE, toggle: null, buildRelevance: () => []},
  chat_message: {
    ...PLAN_CHANGE,
    toggle: 'chatMessage',
    channel: 'chat',
    destination: 'chat',
    visibility: IS_MESSAGE_READABLE,
    buildRelevance: () => [sql`chat_states.is_muted is not true`],
  },
  message_pinned: {
    ...PLAN_CHANGE,
    destination: 'chat',
    visibility: IS_MESSAGE_READABLE,
    buildRelevance: now => [isLiveAt(now), sql`plans.pinned_message_id = messages.id`],
  },
  group_invitation: {
    ...GROUP_CHANGE,
    // The offer is on the ended plan, because only members can open a group.
    destination: 'plan',
    visibility: IS_GOING,
    buildRelevance: now => [
      sql`plans.end_at + make_interval(days => ${sql.lit(LIMITS.group.offerDays)}) > ${now}`,
      sql`not ${IS_GROUP_MEMBER}`,
    ],
  },
  group_member_joined: {...GROUP_CHANGE, toggle: 'planJoined', isPerActor: true},
  group_link_reset: GROUP_CHANGE,
  capacity_available: {
    ...ALERT,
    buildRelevance: now => [isJoinable(now), hasCapacityAlert(RECIPIENT_ID)],
  },
  nearby_plan: {
    ...ALERT,
    buildRelevance: now => [
      isJoinable(now),
      sql`(${isAvailable(now)} or ${hasRecipientRow('nearby_alerts')})`,
    ],
  },
  availability_match: {
    ...ALERT,
    destination: 'availabilityMatch',
    visibility: sql`true`,
    buildRelevance: now => [isAvailable(now)],
  },
  plan_removed: MODERATION,
  message_removed: {...MODERATION, destination: 'list'},
  profile_reset: {...MODERATION, destination: 'profile'},
  group_name_reset: {...MODERATION, destination: 'group', visibility: IS_GROUP_MEMBER},
};
