import {sql} from 'kysely';
import type {Transaction} from '../../db/database';
import {defineStatement} from '../../db/statement';
import {publishEvent} from '../../events/publishEvent';
import {MESSAGE_COLUMNS, type MessageRow} from './messageView';

export type NewMessage =
  | ({messageType: 'user'} & Pick<MessageRow, 'senderId' | 'clientId' | 'text' | 'photoMediaId'>)
  | ({messageType: 'system'} & Pick<MessageRow, 'systemEvent'>);

const insertMessages = defineStatement<
  {planId: string; messagesJson: string; messageCount: number; now: Date},
  MessageRow
>(
  'insert_messages',
  bind => sql`
    with counter as (
      update plans set last_sequence_number = last_sequence_number + ${bind('messageCount')}
      where id = ${bind('planId')}
      returning id as plan_id, last_sequence_number - ${bind('messageCount')} as previous_value
    ), inserted as (
      insert into messages (
        plan_id, sequence_number, sent_at,
        message_type, system_event, sender_id, client_id, text, photo_media_id
      )
      select counter.plan_id, counter.previous_value + ordinality, ${bind('now')},
        "messageType", "systemEvent", "senderId", "clientId", "text", "photoMediaId"
      from counter, rows from (json_to_recordset(${bind('messagesJson')}) as (
        "messageType" text, "systemEvent" jsonb, "senderId" uuid, "clientId" uuid,
        "text" text, "photoMediaId" uuid
      )) with ordinality
      returning *
    ), outbox as (
      insert into chat_notification_outbox (plan_id, first_sequence_number)
      select plan_id, min(sequence_number) from inserted where message_type = 'user' group by plan_id
    )
    select ${MESSAGE_COLUMNS} from inserted messages order by messages.sequence_number`,
);

/**
 * Stores `messages` under the plan's next sequence numbers. The plan row stays locked until the
 * commit, so sequence numbers and events are both in commit order.
 */
export async function appendMessages(
  transaction: Transaction,
  planId: string,
  messages: readonly NewMessage[],
  now: Date,
): Promise<MessageRow[]> {
  if (messages.length === 0) return [];
  const rows = await insertMessages(transaction, {
    planId,
    messagesJson: JSON.stringify(messages),
    messageCount: messages.length,
    now,
  });
  const sequenceNumbers = rows.map(row => row.sequenceNumber);
  await publishEvent(transaction, {
    type: 'messages_created',
    planId,
    firstSequenceNumber: Math.min(...sequenceNumbers),
    lastSequenceNumber: Math.max(...sequenceNumbers),
  });
  return rows;
}
