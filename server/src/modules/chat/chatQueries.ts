import type {ChatUpdate} from '@nowish/contract';
import {sql} from 'kysely';
import {buildOwnPlanPageClauses, type OwnPlanPageParameters} from '../../access/planHistory';
import {isPlanVisible} from '../../access/planPolicy';
import {buildBlockedUserIds, isBlocked, isGoing} from '../../access/visibility';
import type {Database} from '../../db/database';
import {defineStatement} from '../../db/statement';
import {buildPublication} from '../../events/publishEvent';
import type {ServerEvent} from '../../events/serverEvent';
import {buildHistoryVersion, HISTORY_ALTERATION_COUNT} from '../messages/historyVersion';

interface ChatKey {
  planId: string;
  userId: string;
}

export interface ChatAccess {
  isGoing: boolean;
  latestSequenceNumber: number;
  latestChangeNumber: number;
  lastReadSequenceNumber: number;
  historyVersion: string;
}

/** Returns no row if the plan is missing or hidden. */
export const selectChatAccess = defineStatement<ChatKey, ChatAccess>(
  'select_chat_access',
  bind => sql`
    select ${isGoing(bind('userId'))} as is_going,
      plans.last_sequence_number as latest_sequence_number,
      plans.last_change_number as latest_change_number,
      coalesce((
        select last_read_sequence_number from chat_states
        where plan_id = plans.id and user_id = ${bind('userId')}
      ), 0) as last_read_sequence_number,
      ${buildHistoryVersion(buildBlockedUserIds(bind('userId')), HISTORY_ALTERATION_COUNT)} as history_version
    from plans where plans.id = ${bind('planId')} and ${isPlanVisible(bind('userId'))}`,
);

/** Returns up to `limit + 1` of the plans whose chats the user can read, latest start first. */
export const selectChatPlans = defineStatement<OwnPlanPageParameters, {id: string; startAt: Date}>(
  'select_chat_plans',
  bind => sql`select plans.id, plans.start_at ${buildOwnPlanPageClauses(bind, 'desc')}`,
);

/** A block with the host hides an ended plan, whose chat is still writable, but changes no RSVP. */
const selectReaderIds = defineStatement<{planIds: string[]}, {planId: string; userIds: string[]}>(
  'select_chat_reader_ids',
  bind => sql`
    select plans.id as plan_id, to_json(array(
      select user_id from rsvps
      where plan_id = plans.id and state = 'going'
        and not ${isBlocked(sql.ref('plans.hostId'), sql.ref('rsvps.userId'))}
    )) as user_ids
    from plans where plans.id = any((select ${bind('planIds')}::uuid[])::uuid[])`,
);

/** Returns the ids of the users who can read each chat, by plan id. */
export async function findReaderIds(
  database: Database,
  planIds: string[],
): Promise<Map<string, Set<string>>> {
  const rows = planIds.length > 0 ? await selectReaderIds(database, {planIds}) : [];
  return new Map(rows.map(({planId, userIds}) => [planId, new Set(userIds)]));
}

/**
 * Saves and publishes a change in one round trip. It leaves an undefined `isMuted` unchanged, never
 * decreases the read position, and writes nothing if neither changes.
 */
export const saveChatState = defineStatement<ChatKey & ChatUpdate & {event: ServerEvent}>(
  'save_chat_state',
  bind => sql`
    insert into chat_states as state (plan_id, user_id, is_muted, last_read_sequence_number)
    values (${bind('planId')}, ${bind('userId')}, ${bind('isMuted')}::boolean is true, ${bind('lastReadSequenceNumber')})
    on conflict (plan_id, user_id) do update set
      is_muted = coalesce(${bind('isMuted')}, state.is_muted),
      last_read_sequence_number =
        greatest(state.last_read_sequence_number, excluded.last_read_sequence_number),
      version = state.version + 1
    where state.is_muted <> ${bind('isMuted')}
      or state.last_read_sequence_number < excluded.last_read_sequence_number
    returning ${buildPublication(bind('event'))}`,
);
