import {sql} from 'kysely';
import type {Transaction} from '../../db/database';
import {defineStatement} from '../../db/statement';
import {buildCreationEvent} from './messageEvents';
import {buildMessageColumns, type MessageRow} from './messageView';

export type NewMessage = Pick<
  MessageRow,
  'senderId' | 'clientId' | 'text' | 'photoMediaId' | 'replyToMessageId'
>;

const insertMessages = defineStatement<
  {planId: string; messagesJson: string; messageCount: number; now: Date},
  MessageRow
>(
  'insert_messages',
  bind => sql`
    with counter as (
      update plans set last_sequence_number = last_sequence_number + ${bind('messageCount')}
      where id = ${bind('planId')}
      returning id as plan_id, last_sequence_number,
        last_sequence_number - ${bind('messageCount')} as previous_value
    ), inserted as (
      insert into messages (
        plan_id, sequence_number, sent_at, message_type,
        sender_id, client_id, text, photo_media_id, reply_to_message_id
      )
      select counter.plan_id, counter.previous_value + ordinality, ${bind('now')}, 'user',
        "senderId", "clientId", "text", "photoMediaId", "replyToMessageId"
      from counter, rows from (json_to_recordset(${bind('messagesJson')}) as (
        "senderId" uuid, "clientId" uuid, "text" text, "photoMediaId" uuid, "replyToMessageId" uuid
      )) with ordinality
      returning *
    ), outbox as (
      insert into chat_notification_outbox (plan_id, first_sequence_number)
      select plan_id, previous_value + 1 from counter
      returning ${buildCreationEvent(sql`first_sequence_number`, sql`(select last_sequence_number from counter)`, sql`false`)}
    )
    select ${buildMessageColumns()} from inserted messages order by messages.sequence_number`,
);

/**
 * Stores users' `messages` under the plan's next sequence numbers. The plan row stays locked until
 * the commit, so sequence numbers and events are both in commit order.
 */
export async function appendMessages(
  transaction: Transaction,
  planId: string,
  messages: readonly NewMessage[],
  now: Date,
): Promise<MessageRow[]> {
  if (messages.length === 0) return [];
  return insertMessages(transaction, {
    planId,
    messagesJson: JSON.stringify(messages),
    messageCount: messages.length,
    now,
  });
}
