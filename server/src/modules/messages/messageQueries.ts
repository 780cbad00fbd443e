import type {MessagePageQuery} from '@nowish/contract';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {defineStatement} from '../../db/statement';
import {
  isGoing,
  isMessageVisible,
  isPlanVisible,
  isUserActive,
  buildBlockedUserIds,
} from '../../access/visibility';
import {MESSAGE_COLUMNS, type MessageRow} from './messageView';

/** An inclusive range of one plan's messages. */
export interface MessageRange {
  planId: string;
  firstSequenceNumber: number;
  lastSequenceNumber: number;
}

export interface DeliverableMessageRow extends MessageRow {
  /** The users from whom a block hides the message. */
  blockedUserIds: string[];
}

export interface SenderAccess {
  isUserActive: boolean;
  isPlanVisible: boolean;
  isGoing: boolean;
  /** Of the stored message with the same plan, sender and `clientId`. */
  storedSequenceNumber: number | null;
}

// The statements take JSON, whose row estimate is constant. With an array parameter, PostgreSQL
// would plan each execution anew, which takes longer than running it.

const selectSenderAccess = defineStatement<{planId: string; keysJson: string}, SenderAccess>(
  'select_sender_access',
  bind => {
    const senderId = sql<string>`request."senderId"`;
    const deduplicationKey = sql`(${senderId}, plans.id, request."clientId")`;
    return sql`
      select
        (select ${isUserActive()} from users where id = ${senderId}) is true as is_user_active,
        ${isPlanVisible(senderId)} as is_plan_visible,
        ${isGoing(senderId)} as is_going,
        (
          -- Only the deduplication index can serve this seek. For an equality, the planner
          -- may choose the plan's index and read the whole chat.
          select case when (sender_id, plan_id, client_id) = ${deduplicationKey}
            then sequence_number
          end
          from messages where (sender_id, plan_id, client_id) >= ${deduplicationKey}
          order by sender_id, plan_id, client_id limit 1
        ) as stored_sequence_number
      from plans,
        rows from (json_to_recordset(${bind('keysJson')}) as ("senderId" uuid, "clientId" uuid))
          with ordinality request
      where plans.id = ${bind('planId')}
      order by request.ordinality`;
  },
);

const selectMessagesInRanges = defineStatement<{rangesJson: string}, DeliverableMessageRow>(
  'select_messages_in_ranges',
  bind => sql`
    select ${MESSAGE_COLUMNS},
      to_json(${buildBlockedUserIds(sql.ref('messages.senderId'))}) as blocked_user_ids
    from json_to_recordset(${bind('rangesJson')})
      as range("planId" uuid, "firstSequenceNumber" integer, "lastSequenceNumber" integer)
    cross join lateral (
      select * from messages
      where plan_id = "planId"
        and sequence_number between "firstSequenceNumber" and "lastSequenceNumber"
      offset 0
    ) messages
    order by messages.sequence_number`,
);

/** Returns one row per element of `keys`, in order. */
export function findSenderAccess(
  database: Database,
  planId: string,
  keys: readonly {senderId: string; clientId: string}[],
): Promise<SenderAccess[]> {
  const keysJson = JSON.stringify(keys, ['senderId', 'clientId']);
  return selectSenderAccess(database, {planId, keysJson});
}

export function createSingleMessageRange(planId: string, sequenceNumber: number): MessageRange {
  return {planId, firstSequenceNumber: sequenceNumber, lastSequenceNumber: sequenceNumber};
}

/** Returns the messages in ascending `sequenceNumber` order, with no access check. */
export async function findMessagesInRanges(
  database: Database,
  ranges: readonly MessageRange[],
): Promise<DeliverableMessageRow[]> {
  if (ranges.length === 0) return [];
  return selectMessagesInRanges(database, {rangesJson: JSON.stringify(ranges)});
}

interface MessagePageFilter extends MessagePageQuery {
  planId: string;
  viewerId: string;
  latestSequenceNumber: number;
}

/** Returns up to `limit + 1` visible messages, the nearest to the cursor (or the newest) first. */
export async function findMessagePage(
  database: Database,
  filter: MessagePageFilter,
): Promise<MessageRow[]> {
  const {afterSequenceNumber, beforeSequenceNumber = Infinity, latestSequenceNumber} = filter;
  const {rows} = await sql<MessageRow>`
    select ${MESSAGE_COLUMNS} from messages
    where plan_id = ${filter.planId}
      and sequence_number > ${afterSequenceNumber ?? 0}
      and sequence_number <= ${Math.min(latestSequenceNumber, beforeSequenceNumber - 1)}
      and ${isMessageVisible(filter.viewerId)}
    order by sequence_number ${afterSequenceNumber === undefined ? sql`desc` : sql`asc`}
    limit ${filter.limit + 1}`.execute(database);
  return rows;
}
