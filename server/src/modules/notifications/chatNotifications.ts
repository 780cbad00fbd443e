import {sql} from 'kysely';
import type {OperationContext} from '../../context';
import {defineStatement} from '../../db/statement';
import {runTransaction} from '../../db/transaction';
import {isMessageVisible} from '../../access/visibility';
import {defineNotificationUpsert} from './notificationUpsert';
import {isChatTimeCritical} from './rules';

const OUTBOX_BATCH_SIZE = 200;

const claimOutboxRows = defineStatement<
  {limit: number},
  {planId: string; firstSequenceNumber: number}
>(
  'claim_chat_notification_outbox',
  bind => sql`
    delete from chat_notification_outbox where ctid = any(array(
      select ctid from chat_notification_outbox limit ${bind('limit')} for update skip locked
    ))
    returning plan_id, first_sequence_number`,
);

/** Each attendee is notified of the newest pending message that is visible, unread and not theirs. */
const upsertChatNotifications = defineNotificationUpsert<{
  planIds: string[];
  sequenceNumbers: number[];
  now: Date;
}>(
  'upsert_chat_notifications',
  bind => sql`
    select 'chat_message' as type, rsvps.plan_id, rsvps.user_id, message.sender_id as actor_id,
      message.sequence_number as message_sequence_number,
      ${isChatTimeCritical(sql.ref('message.sentAt'))} as is_time_critical
    from (
      select plan_id, min(sequence_number) as first_sequence_number
      from unnest(${bind('planIds')}::uuid[], ${bind('sequenceNumbers')}::integer[])
        as claimed(plan_id, sequence_number)
      group by plan_id
    ) pending
    join plans on plans.id = pending.plan_id
    join rsvps on rsvps.plan_id = plans.id and rsvps.state = 'going'
    left join chat_states on chat_states.plan_id = plans.id and chat_states.user_id = rsvps.user_id
    cross join lateral (
      select sender_id, sequence_number, sent_at from messages
      where plan_id = plans.id
        and sequence_number
          >= greatest(pending.first_sequence_number, chat_states.last_read_sequence_number + 1)
        and message_type = 'user'
        and sender_id <> rsvps.user_id
        and ${isMessageVisible(sql.ref('rsvps.userId'))}
      order by sequence_number desc limit 1
    ) message
    where chat_states.is_muted is not true`,
);

/** Empties the outbox. It never locks a plan against senders, so they do not wait for it. */
export async function writeChatNotifications({database, now}: OperationContext): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await runTransaction(database, async transaction => {
      const rows = await claimOutboxRows(transaction, {limit: OUTBOX_BATCH_SIZE});
      await upsertChatNotifications(transaction, {
        planIds: rows.map(row => row.planId),
        sequenceNumbers: rows.map(row => row.firstSequenceNumber),
        now,
      });
      return rows.length;
    });
  } while (rowCount === OUTBOX_BATCH_SIZE);
}
