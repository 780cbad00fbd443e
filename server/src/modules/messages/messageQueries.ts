import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {defineStatement} from '../../db/statement';
import {isPlanVisible} from '../../access/planPolicy';
import {isGoing, isUserActive, buildBlockedUserIds} from '../../access/visibility';
import {buildMessageColumns, type MessageRow} from './messageView';

/** An inclusive range of one plan's messages. */
export interface MessageRange {
  planId: string;
  firstSequenceNumber: number;
  lastSequenceNumber: number;
}

/** An inclusive range of one plan's changes. */
interface ChangeRange {
  planId: string;
  firstChangeNumber: number;
  lastChangeNumber: number;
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
  /** False if `replyToMessageId` names a system message or none of this plan. */
  isReplyValid: boolean;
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
        ) as stored_sequence_number,
        request."replyToMessageId" is null or (
          select plan_id = plans.id and message_type <> 'system'
          from messages where id = request."replyToMessageId"
        ) is true as is_reply_valid
      from plans,
        rows from (json_to_recordset(${bind('keysJson')}) as (
          "senderId" uuid, "clientId" uuid, "replyToMessageId" uuid
        )) with ordinality request
      where plans.id = ${bind('planId')}
      order by request.ordinality`;
  },
);

const DELIVERABLE_COLUMNS = sql`${buildMessageColumns()},
  to_json(${buildBlockedUserIds(sql.ref('messages.senderId'))}) as blocked_user_ids`;

const selectMessagesInRanges = defineStatement<{rangesJson: string}, DeliverableMessageRow>(
  'select_messages_in_ranges',
  bind => sql`
    select ${DELIVERABLE_COLUMNS}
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

const selectChangedMessages = defineStatement<{rangesJson: string}, DeliverableMessageRow>(
  'select_changed_messages',
  bind => sql`
    select ${DELIVERABLE_COLUMNS}
    from json_to_recordset(${bind('rangesJson')})
      as range("planId" uuid, "firstChangeNumber" integer, "lastChangeNumber" integer)
    cross join lateral (
      select * from messages
      where plan_id = "planId" and change_number > 0
        and change_number between "firstChangeNumber" and "lastChangeNumber"
      offset 0
    ) messages
    order by messages.change_number`,
);

/** Returns one row per element of `keys`, in order. */
export function findSenderAccess(
  database: Database,
  planId: string,
  keys: readonly {senderId: string; clientId: string; replyToMessageId?: string | null}[],
): Promise<SenderAccess[]> {
  const keysJson = JSON.stringify(keys, ['senderId', 'clientId', 'replyToMessageId']);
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

/** Omits a message that has changed again since, because a later range has it. No access check. */
export async function findChangedMessages(
  database: Database,
  ranges: readonly ChangeRange[],
): Promise<DeliverableMessageRow[]> {
  if (ranges.length === 0) return [];
  return selectChangedMessages(database, {rangesJson: JSON.stringify(ranges)});
}
