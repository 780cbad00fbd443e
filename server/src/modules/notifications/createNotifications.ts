import {isAboutAttendee, type NotificationType} from '@nowish/contract';
import {sql} from 'kysely';
import type {Transaction} from '../../db/database';
import {defineNotificationUpsert} from './notificationUpsert';

export interface NotificationRequest {
  type: Exclude<NotificationType, 'chat_message' | 'plan_reminder'>;
  planId: string;
  /** Distinct ids. */
  recipientIds: readonly string[];
  /** Who joined or left. The other types name nobody, and outlive the user who caused them. */
  actorId?: string;
  /** For `plan_joined`: only a plan's first join is time-critical. */
  isFirstJoin?: boolean;
  now: Date;
}

const upsertNotifications = defineNotificationUpsert<
  NotificationRequest & {isTimeCritical: boolean}
>(
  'upsert_notifications',
  bind => sql`
    select ${bind('type')}::text as type, ${bind('planId')}::uuid as plan_id, user_id,
      ${bind('actorId')}::uuid as actor_id, null::integer as message_sequence_number,
      ${bind('isTimeCritical')}::boolean as is_time_critical
    from unnest((select ${bind('recipientIds')}::uuid[])) user_id`,
);

/** Notifies each recipient whose toggles and blocks allow it, in one round trip. */
export async function createNotifications(
  transaction: Transaction,
  request: NotificationRequest,
): Promise<void> {
  const {type, recipientIds, actorId, isFirstJoin = false} = request;
  if (recipientIds.length === 0) return;
  await upsertNotifications(transaction, {
    ...request,
    actorId: isAboutAttendee(type) ? actorId : undefined,
    isTimeCritical: type !== 'plan_joined' || isFirstJoin,
  });
}
