import {LIMITS} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import type {OperationContext} from '../../context';
import type {Transaction} from '../../db/database';
import {defineStatement} from '../../db/statement';
import {runTransaction} from '../../db/transaction';
import {isMessageVisible, isUserActive} from '../../access/visibility';
import {MAIL_REPEAT_INTERVAL} from './mailQueries';
import {buildChangedRowPublication, defineNotificationUpsert} from './notificationUpsert';
import {isChatTimeCritical} from './rules';

const PLAN_BATCH_SIZE = 100;
/** A chat above the largest capacity then writes about 40 notifications a second on average. */
const DELAY_PER_ATTENDEE = sql`interval '25 milliseconds'`;
const MAX_DELAY = sql`interval '1 minute'`;

const claimOutboxRows = defineStatement<{now: Date}, {planId: string; firstSequenceNumber: number}>(
  'claim_chat_notification_outbox',
  bind => sql`
    with claimed as (
      delete from chat_notification_outbox where ctid = any(array(
        select ctid from chat_notification_outbox
        where plan_id = any(array(
          select plan_id from chat_notification_outbox
          except select plan_id from chat_notification_delays where ends_at > ${bind('now')}
          limit ${sql.lit(PLAN_BATCH_SIZE)}
        ))
        for update skip locked
      ))
      returning plan_id, first_sequence_number
    ), delayed as (
      insert into chat_notification_delays
      select id, ${bind('now')} + least(going_count * ${DELAY_PER_ATTENDEE}, ${MAX_DELAY})
      from plans
      where id = any(array(select plan_id from claimed))
        and going_count > ${sql.lit(LIMITS.capacity.max)}
      order by id
      on conflict (plan_id) do update set ends_at = excluded.ends_at
    )
    select plan_id, min(first_sequence_number) as first_sequence_number
    from claimed group by plan_id`,
);

/** The newest message that meets `condition`, and is visible, unread and not by the `rsvps` row's user. */
function buildNewestUnreadMessage(condition: Expression<boolean>): RawBuilder<unknown> {
  return sql`(
    select sender_id, sequence_number, sent_at from messages
    where plan_id = rsvps.plan_id and ${condition}
      and sequence_number > coalesce(chat_states.last_read_sequence_number, 0)
      and message_type = 'user'
      and sender_id <> rsvps.user_id
      and ${isMessageVisible(sql.ref('rsvps.userId'))}
    order by sequence_number desc limit 1
  )`;
}

const upsertChatNotifications = defineNotificationUpsert<{
  planIds: string[];
  sequenceNumbers: number[];
  now: Date;
}>(
  'chat_message',
  bind => sql`
    select rsvps.user_id, rsvps.plan_id, null::uuid, message.sender_id, message.sequence_number,
      null, ${isChatTimeCritical(sql.ref('message.sentAt'))}
    from unnest((select ${bind('planIds')}::uuid[]), (select ${bind('sequenceNumbers')}::integer[]))
      as pending(plan_id, first_sequence_number)
    join plans on plans.id = pending.plan_id
    join rsvps on rsvps.plan_id = plans.id and rsvps.state = 'going'
    left join chat_states on chat_states.plan_id = plans.id and chat_states.user_id = rsvps.user_id
    cross join lateral
      ${buildNewestUnreadMessage(sql`sequence_number >= pending.first_sequence_number`)} message
    where chat_states.is_muted is not true`,
);

/**
 * Points each notification that meets `condition` at the newest unread message since its recipient
 * joined. It stays acknowledged, and its mail stays due unless an earlier mail covered that message.
 */
function buildReversion(condition: Expression<boolean>): RawBuilder<unknown> {
  const isEligible = sql<boolean>`sent_at >= rsvps.changed_at
    and exists (select from users where users.id = messages.sender_id and ${isUserActive()})`;
  return sql`
    with previous as (
      select notifications.id, message.* from notifications
      join rsvps using (plan_id, user_id)
      left join chat_states using (plan_id, user_id)
      cross join lateral ${buildNewestUnreadMessage(isEligible)} message
      where ${condition} and notifications.type = 'chat_message'
        and read_at is null and rsvps.state = 'going'
      order by notifications.plan_id, user_id for update of notifications
    ), changed as (
      -- Devices replace a displayed notification only when its id changes.
      update notifications set id = default, is_throttled = true, actor_id = previous.sender_id,
        message_sequence_number = previous.sequence_number,
        mail_due_at = case
          when (previous.sent_at > next_mail_allowed_at - ${MAIL_REPEAT_INTERVAL}) is not false
          then mail_due_at
        end
      from previous where notifications.id = previous.id
      returning notifications.id, user_id
    )
    ${buildChangedRowPublication('notification_statuses_changed')}`;
}

export const revertChatNotifications: (
  transaction: Transaction,
  removal: {planId: string; sequenceNumbers: number[]},
) => Promise<unknown> = defineStatement('revert_chat_notifications', bind =>
  buildReversion(sql`notifications.plan_id = ${bind('planId')}
    and message_sequence_number = any(${bind('sequenceNumbers')}::integer[])`),
);

/** Reverts the notifications that each user of a new block has of the other's messages. */
export const revertBlockedChatNotifications: (
  transaction: Transaction,
  block: {userIds: string[]},
) => Promise<unknown> = defineStatement('revert_blocked_chat_notifications', bind =>
  buildReversion(sql`user_id = any(${bind('userIds')}::uuid[])
    and actor_id = any(${bind('userIds')}::uuid[])`),
);

/** Reverts the notifications of the messages of a user who has been suspended or deleted. */
export const revertSenderChatNotifications: (
  transaction: Transaction,
  sender: {userId: string},
) => Promise<unknown> = defineStatement('revert_sender_chat_notifications', bind =>
  buildReversion(sql`actor_id = ${bind('userId')}`),
);

/** Writes what is due in the outbox. It never locks a plan against senders, so they do not wait for it. */
export async function writeChatNotifications({database, now}: OperationContext): Promise<void> {
  let planCount: number;
  do {
    planCount = await runTransaction(database, async transaction => {
      const rows = await claimOutboxRows(transaction, {now});
      if (rows.length === 0) return 0;
      await upsertChatNotifications(transaction, {
        planIds: rows.map(row => row.planId),
        sequenceNumbers: rows.map(row => row.firstSequenceNumber),
        now,
      });
      return rows.length;
    });
  } while (planCount === PLAN_BATCH_SIZE);
}
