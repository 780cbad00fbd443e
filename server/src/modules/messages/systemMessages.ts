import type {AttendanceEvent} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import type {Transaction} from '../../db/database';
import {defineStatement} from '../../db/statement';
import type {MessagesTable, PlanEvent} from '../../db/tables/chat';
import {recordMessageChanges} from './messageChanges';
import {buildCreationEvent} from './messageEvents';

const MAX_REPEATS_PER_MINUTE = 3;
const REPEAT_SCAN_ROW_COUNT = 30;

export type NewSystemEvent = PlanEvent | {type: AttendanceEvent['type']; userId: string};

/**
 * An INSERT that stores and publishes a system message for each row of `source`, whose columns are
 * the plan id, a reserved sequence number, the event as jsonb, the user who joined or left, and the
 * time. A join's or a leave's event is `{type}` alone.
 */
export function buildSystemMessageInsert(source: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    insert into messages (plan_id, sequence_number, system_event, sender_id, sent_at, message_type)
    select source.*, 'system' from (${source}) source
    returning ${buildCreationEvent(sql`sequence_number`, sql`sequence_number`, sql`sender_id is not null`)}`;
}

/** Returns the id of the message to overwrite, and stores nothing, when the event is a repeat. */
const insertUnlessRepeated = defineStatement<
  {planId: string; event: MessagesTable['systemEvent']; userId: string | null; now: Date},
  {id: string}
>('insert_system_message', bind => {
  const event = sql`${bind('event')}::jsonb`;
  // A type and its reverse share a first word: attendee_joined and attendee_left.
  const buildTopic = (value: RawBuilder<unknown>): RawBuilder<string> =>
    sql`split_part(${value} ->> 'type', '_', 1)`;
  return sql`
    with recent as (
      select id, sequence_number, system_event, sender_id, sent_at from messages
      where plan_id = ${bind('planId')}
      order by sequence_number desc limit ${sql.lit(REPEAT_SCAN_ROW_COUNT)}
    ), repeated as (
      select (array_agg(id order by sequence_number desc))[1] as id from recent
      where sequence_number > all(select sequence_number from recent where system_event is null)
        and sent_at > ${bind('now')}::timestamptz - interval '1 minute'
        and sender_id is not distinct from ${bind('userId')}::uuid
        and ${buildTopic(sql`system_event`)} = ${buildTopic(event)}
      having count(*) > 0
        and count(*) >= ${sql.lit(MAX_REPEATS_PER_MINUTE)} * count(distinct system_event -> 'type')
    ), counter as (
      update plans set last_sequence_number = last_sequence_number + 1
      where id = ${bind('planId')} and not exists (select from repeated)
      returning id, last_sequence_number
    ), inserted as (${buildSystemMessageInsert(
      sql`select id, last_sequence_number, ${event}, ${bind('userId')}, ${bind('now')} from counter`,
    )})
    select id from repeated`;
});

/**
 * Appends a system message in one round trip. After three of each type in a minute with no user
 * message between them, it overwrites the newest of that topic, so a loop cannot flood the chat.
 */
export async function insertSystemMessage(
  transaction: Transaction,
  planId: string,
  newEvent: NewSystemEvent,
  now: Date,
): Promise<void> {
  const [event, userId] =
    'userId' in newEvent ? [{type: newEvent.type}, newEvent.userId] : [newEvent, null];
  const [repeated] = await insertUnlessRepeated(transaction, {planId, event, userId, now});
  if (!repeated) return;
  await transaction
    .updateTable('messages')
    .set({systemEvent: event})
    .where('id', '=', repeated.id)
    .execute();
  await recordMessageChanges(transaction, {
    planId,
    messageIds: [repeated.id],
    changeType: 'overwrite',
  });
}
