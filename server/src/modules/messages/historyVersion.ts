import {sql, type Expression, type RawBuilder} from 'kysely';
import type {Transaction} from '../../db/database';
import {buildPublication} from '../../events/publishEvent';
import type {ServerEvent} from '../../events/serverEvent';

const EVENT_TYPE: ServerEvent['type'] = 'chat_history_changed';

export const HISTORY_ALTERATION_COUNT = sql<number | null>`(
  select version from chat_history_versions where plan_id = plans.id
)`;

/**
 * A viewer's `historyVersion` of the `plans` row: the plan's alteration count, then the first
 * sequence number of each sender whom a block hides. A block that hides nothing leaves it unchanged.
 */
export function buildHistoryVersion(
  blockedUserIds: Expression<string[]>,
  alterationCount: Expression<number | null>,
): RawBuilder<string> {
  return sql`md5(concat(
    ${alterationCount},
    array(
      select min(messages.sequence_number) from messages
      where messages.sender_id = any(${blockedUserIds})
        and messages.plan_id = plans.id
      group by messages.sender_id order by messages.sender_id
    )
  ))`;
}

/** Makes clients discard their cached messages of these plans, whose stored ones were altered. */
export async function invalidateChatHistories(
  transaction: Transaction,
  planIds: readonly string[],
): Promise<void> {
  const event = sql<ServerEvent>`json_build_object('type', ${sql.lit(EVENT_TYPE)}, 'planId', plan_id)`;
  // The order prevents a deadlock with a concurrent invalidation.
  await sql`
    with changed as (
      insert into chat_history_versions (plan_id)
      select distinct plan_id from unnest(${planIds}::uuid[]) plan_id order by plan_id
      on conflict (plan_id) do update set version = chat_history_versions.version + 1
      returning plan_id
    )
    select ${buildPublication(event)} from changed`.execute(transaction);
}

/** Invalidates every chat that still has a message, a join, a leave or a reaction of `senderId`. */
export async function invalidateSenderChatHistories(
  transaction: Transaction,
  senderId: string,
): Promise<void> {
  const rows = await transaction
    .selectFrom('messages')
    .select('planId')
    .where('senderId', '=', senderId)
    .union(eb =>
      eb
        .selectFrom('messageReactions')
        .innerJoin('messages', 'messages.id', 'messageId')
        .select('planId')
        .where('userId', '=', senderId),
    )
    .execute();
  await invalidateChatHistories(
    transaction,
    rows.map(row => row.planId),
  );
}
