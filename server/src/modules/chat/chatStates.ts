import type {ChatState} from '@nowish/contract';
import {sql} from 'kysely';
import {buildBlockedUserIds} from '../../access/visibility';
import type {Config} from '../../config';
import type {Database} from '../../db/database';
import {defineStatement} from '../../db/statement';
import {buildHistoryVersion, HISTORY_ALTERATION_COUNT} from '../messages/historyVersion';
import {createSingleMessageRange, findMessagesInRanges} from '../messages/messageQueries';
import {IS_CONVERSATION_MESSAGE, serializeMessage, type MessageRow} from '../messages/messageView';
import {createUnreadCounter, type CountableMessage} from './unreadCounter';

// Bounds the rows that one chat reads, whatever the number of its attendees.
const MAX_UNREAD_COUNT = 1000;

export interface ChatAudience {
  planId: string;
  userIds: readonly string[];
}

export interface ChatStateRow extends Omit<ChatState, 'lastMessage'> {
  userId: string;
  lastMessage: MessageRow | null;
}

interface ChatRow {
  planId: string;
  lastRemovalChangeNumber: number;
  attendees: [
    userId: string,
    blockedUserIds: string[],
    lastReadSequenceNumber: number,
    isMuted: boolean,
    lastVisibleSequenceNumber: number | null,
    historyVersion: string,
    version: number,
  ][];
  /** The newest that any of `attendees` has not read, in descending order. */
  unreadMessages: CountableMessage[];
}

const selectChatRows = defineStatement<{audiencesJson: string}, ChatRow>(
  'select_chat_states',
  bind => {
    const conversation = sql`messages where plan_id = plans.id and ${IS_CONVERSATION_MESSAGE}`;
    return sql`
    select plans.id as plan_id, plans.last_removal_change_number, audience.attendees, to_json(array(
      -- A system message reports the host's own action.
      select json_build_array(sequence_number, coalesce(sender_id, plans.host_id))
      from ${conversation} and sequence_number > audience.min_read_position and message_type <> 'removed'
      order by sequence_number desc limit ${sql.lit(MAX_UNREAD_COUNT)}
    )) as unread_messages
    from json_to_recordset(${bind('audiencesJson')}) as request("planId" uuid, "userIds" uuid[]),
      lateral (
        select id, host_id, last_removal_change_number,
          last_sequence_number + last_change_number as change_count,
          ${HISTORY_ALTERATION_COUNT} as alteration_count,
          (select max(sequence_number) from ${conversation}) as last_message_number
        from plans where id = "planId" offset 0
      ) plans,
      lateral (
        select min(read_position) as min_read_position, json_agg(json_build_array(
          user_id, blocked_ids, read_position, is_muted,
          case when cardinality(blocked_ids) = 0 then last_message_number else (
            select max(sequence_number) from ${conversation} and (sender_id = any(blocked_ids)) is not true
          ) end,
          ${buildHistoryVersion(sql`blocked_ids`, sql`alteration_count`)},
          change_count + coalesce(alteration_count, 0) + state_version
        )) as attendees
        from (
          select viewer_id as user_id, ${buildBlockedUserIds(sql`viewer_id`)} as blocked_ids,
            coalesce(state.last_read_sequence_number, 0) as read_position,
            state.is_muted is true as is_muted, coalesce(state.version, 0) as state_version
          from unnest("userIds") viewer_id
          left join lateral (
            select * from chat_states where plan_id = plans.id and user_id = viewer_id offset 0
          ) state on true
          where (select rsvps.state from rsvps where plan_id = plans.id and user_id = viewer_id) = 'going'
          offset 0
        ) attendee
        where (plans.host_id = any(blocked_ids)) is not true
      ) audience
    where audience.attendees is not null`;
  },
);

/** Returns the state of each chat for each of its `userIds` who can read it, with two queries. */
export async function findChatStates(
  database: Database,
  audiences: readonly ChatAudience[],
): Promise<ChatStateRow[]> {
  if (audiences.length === 0) return [];
  const chats = await selectChatRows(database, {audiencesJson: JSON.stringify(audiences)});
  const lastMessages = await findMessagesInRanges(
    database,
    chats.flatMap(({planId, attendees}) =>
      [...new Set(attendees.map(([, , , , sequenceNumber]) => sequenceNumber))]
        .filter(sequenceNumber => sequenceNumber !== null)
        .map(sequenceNumber => createSingleMessageRange(planId, sequenceNumber)),
    ),
  );
  const lastMessagesByKey = new Map(
    lastMessages.map(row => [`${row.planId}:${row.sequenceNumber}`, row]),
  );
  return chats.flatMap(({planId, lastRemovalChangeNumber, attendees, unreadMessages}) => {
    const countUnread = createUnreadCounter(unreadMessages);
    return attendees.map(
      ([
        userId,
        blockedUserIds,
        lastReadSequenceNumber,
        isMuted,
        sequenceNumber,
        historyVersion,
        version,
      ]) => ({
        planId,
        userId,
        lastMessage: lastMessagesByKey.get(`${planId}:${sequenceNumber}`) ?? null,
        unreadCount: countUnread(lastReadSequenceNumber, [userId, ...blockedUserIds]),
        lastReadSequenceNumber,
        isMuted,
        historyVersion,
        lastRemovalChangeNumber,
        version,
      }),
    );
  });
}

export function serializeChatState(
  config: Config,
  {userId, lastMessage, ...state}: ChatStateRow,
): ChatState {
  return {...state, lastMessage: lastMessage && serializeMessage(config, lastMessage, userId)};
}
