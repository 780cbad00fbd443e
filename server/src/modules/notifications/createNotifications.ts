import type {Category, NotificationType} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import {lockUsers} from '../../access/userLocks';
import type {Transaction} from '../../db/database';
import type {ParameterBinder, Statement} from '../../db/statement';
import {NOTIFICATION_TYPES} from './notificationTypes';
import {defineNotificationUpsert} from './notificationUpsert';

const DAILY_INVITATIONS_PER_HOST = 3;

type PlanSubject = {planId: string} & (
  | {
      type:
        | 'join_approved'
        | 'removed_from_plan'
        | 'plan_updated'
        | 'plan_cancelled'
        | 'plan_link_reset'
        | 'minimum_reached'
        | 'minimum_lost'
        | 'minimum_not_reached'
        | 'capacity_available'
        | 'plan_removed'
        | 'message_removed';
    }
  /** Only a plan's first join is time-critical. */
  | {type: 'plan_joined'; actorId: string; isFirstJoin: boolean}
  /** Without `actorId`, it names nobody and outlives the account that left. */
  | {type: 'attendee_left'; actorId?: string}
  | {type: 'join_requested'; actorId: string}
  /** `actorId` is the host. */
  | {type: 'plan_invitation'; actorId: string}
  | {type: 'nearby_plan'; actorId: string; variant?: 'availability'}
  /** `actorId` is the message's sender. */
  | {type: 'message_pinned'; actorId?: string; messageSequenceNumber: number}
  | {type: 'series_stopped'; reason: 'host_limit' | 'no_attendees'}
);

type GroupSubject = {groupId: string} & (
  | {type: 'group_link_reset' | 'group_name_reset'}
  | {type: 'group_member_joined'; actorId: string}
  /** `planId` is the group's source plan. */
  | {type: 'group_invitation'; planId: string; actorId: string}
);

type AccountSubject = {type: 'profile_reset'} | {type: 'availability_match'; variant: Category};

export type NotificationRequest = (PlanSubject | GroupSubject | AccountSubject) & {
  /** Distinct ids. */
  recipientIds: readonly string[];
  now: Date;
};

interface UpsertParameters extends Pick<NotificationRequest, 'recipientIds' | 'now'> {
  planId?: string;
  groupId?: string;
  actorId?: string;
  messageSequenceNumber?: number;
  variant?: string;
  isTimeCritical: boolean;
}

function isUnderInvitationLimit(bind: ParameterBinder<UpsertParameters>): RawBuilder<boolean> {
  return sql`(
    select count(*) from notifications
    where user_id = recipient_id and created_at > ${bind('now')}::timestamptz - interval '24 hours'
      and type = 'plan_invitation' and actor_id = ${bind('actorId')}
  ) < ${sql.lit(DAILY_INVITATIONS_PER_HOST)}`;
}

const upsertsByType = new Map<NotificationType, Statement<UpsertParameters, never>>();

function getUpsert(type: NotificationType): Statement<UpsertParameters, never> {
  const upsert =
    upsertsByType.get(type) ??
    defineNotificationUpsert<UpsertParameters>(
      type,
      bind => sql`
        select recipient_id, ${bind('planId')}::uuid, ${bind('groupId')}::uuid,
          (select ${bind('actorId')}::uuid), ${bind('messageSequenceNumber')}::integer,
          ${bind('variant')}::text, ${bind('isTimeCritical')}::boolean
        from unnest((select ${bind('recipientIds')}::uuid[])) recipient_id
        where ${type === 'plan_invitation' ? isUnderInvitationLimit(bind) : sql`true`}`,
    );
  upsertsByType.set(type, upsert);
  return upsert;
}

/** Notifies each recipient whose toggles, blocks and access level allow it. */
export async function createNotifications(
  transaction: Transaction,
  request: NotificationRequest,
): Promise<void> {
  if (request.recipientIds.length === 0) return;
  // The lock makes concurrent invitations of one host count serially.
  if (request.type === 'plan_invitation') await lockUsers(transaction, [request.actorId]);
  await getUpsert(request.type)(transaction, {
    ...request,
    ...(request.type === 'series_stopped' && {variant: request.reason}),
    isTimeCritical:
      request.type === 'plan_joined'
        ? request.isFirstJoin
        : NOTIFICATION_TYPES[request.type].isTimeCritical,
  });
}
