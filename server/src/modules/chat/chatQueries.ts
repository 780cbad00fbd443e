import type {ChatUpdate} from '@nowish/contract';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {defineStatement} from '../../db/statement';
import {isGoing, isMessageVisible, isPlanVisible} from '../../access/visibility';
import {buildOwnPlanPageClauses, type OwnPlanPageParameters} from '../../access/planHistory';
import {bindViewer, buildPlanView, type PlanViewRow, type Viewer} from '../plans/planView';
import {buildHistoryVersion} from '../messages/historyVersion';

// Bounds the rows that one chat of the list reads.
const MAX_UNREAD_COUNT = 1000;

export interface ChatAccess {
  isGoing: boolean;
  latestSequenceNumber: number;
  historyVersion: string;
}

interface ChatRow extends PlanViewRow {
  id: string;
  startAt: Date;
  lastVisibleSequenceNumber: number | null;
  unreadCount: number;
  isMuted: boolean;
  historyVersion: string;
}

/** Returns no row if the plan is missing or hidden. */
export const selectChatAccess = defineStatement<{planId: string; userId: string}, ChatAccess>(
  'select_chat_access',
  bind => sql`
    select ${isGoing(bind('userId'))} as is_going,
      plans.last_sequence_number as latest_sequence_number,
      ${buildHistoryVersion(bind('userId'))} as history_version
    from plans where plans.id = ${bind('planId')} and ${isPlanVisible(bind('userId'))}`,
);

/** Returns up to `limit + 1` of the user's chats, latest plan start first. */
export const selectChats = defineStatement<OwnPlanPageParameters & Viewer, ChatRow>(
  'select_chats',
  bind => {
    const userId = bind('userId');
    const chatState = sql`chat_states where plan_id = plans.id and user_id = ${userId}`;
    return sql`
      select plans.id, plans.start_at, ${buildPlanView(bindViewer(bind))},
        (select is_muted from ${chatState}) is true as is_muted,
        ${buildHistoryVersion(userId)} as history_version,
        (
          select sequence_number from messages
          where plan_id = plans.id and ${isMessageVisible(userId)}
          order by sequence_number desc limit 1
        ) as last_visible_sequence_number,
        (
          select count(*)::integer from (
            select from messages
            where plan_id = plans.id
              and sequence_number > coalesce((select last_read_sequence_number from ${chatState}), 0)
              and ${isMessageVisible(userId)}
              and case message_type
                when 'user' then sender_id is distinct from ${userId}
                -- A system message reports the host's own action.
                when 'system' then plans.host_id is distinct from ${userId}
              end
            limit ${sql.lit(MAX_UNREAD_COUNT)}
          ) unread_messages
        ) as unread_count
      ${buildOwnPlanPageClauses(bind, 'desc')}`;
  },
);

/** Leaves an undefined field unchanged, and never decreases the read position. */
export async function saveChatState(
  database: Database,
  state: ChatUpdate & {planId: string; userId: string},
): Promise<void> {
  await database
    .insertInto('chatStates')
    .values(state)
    .onConflict(conflict =>
      conflict.columns(['planId', 'userId']).doUpdateSet({
        isMuted: state.isMuted,
        lastReadSequenceNumber: sql`greatest(
          chat_states.last_read_sequence_number, excluded.last_read_sequence_number
        )`,
      }),
    )
    .execute();
}
