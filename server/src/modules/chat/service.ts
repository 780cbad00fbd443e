import type {
  ChatSummary,
  ChatUpdate,
  Message,
  MessagePage,
  MessagePageQuery,
  Page,
  PageQuery,
} from '@nowish/contract';
import type {RequestContext} from '../../context';
import type {Database} from '../../db/database';
import {ApiError, createFieldError} from '../../errors';
import {decodeCursor, timestampCursorSchema} from '../../http/pagination';
import {findPlanPage} from '../plans/planDetail';
import {saveChatState, selectChatAccess, selectChatPlans, type ChatAccess} from './chatQueries';
import {findChatStates, serializeChatState} from './chatStates';
import {selectChangePage, selectNewestPage, selectOldestPage} from './messagePages';
import {serializeMessage, type MessageRow} from '../messages/messageView';

/** Rejects with NOT_FOUND if the plan is missing or hidden, and NOT_ATTENDEE unless going. */
export async function getChatAccess(
  database: Database,
  planId: string,
  userId: string,
): Promise<ChatAccess> {
  const [access] = await selectChatAccess(database, {planId, userId});
  if (!access) throw new ApiError('NOT_FOUND');
  if (!access.isGoing) throw new ApiError('NOT_ATTENDEE');
  return access;
}

export async function listMessages(
  {config, database, userId}: RequestContext,
  planId: string,
  query: MessagePageQuery,
): Promise<MessagePage> {
  const {
    afterSequenceNumber,
    beforeSequenceNumber = Infinity,
    afterChangeNumber = Infinity,
    limit,
  } = query;
  const {latestSequenceNumber, latestChangeNumber, lastReadSequenceNumber, historyVersion} =
    await getChatAccess(database, planId, userId);
  // The bound excludes what is sent after the access check, and so after a concurrent removal.
  const maxSequenceNumber = Math.min(latestSequenceNumber, beforeSequenceNumber - 1);
  const filter = {planId, viewerId: userId, limit};
  const selectPage = afterSequenceNumber === undefined ? selectNewestPage : selectOldestPage;
  const rows = await selectPage(database, {
    ...filter,
    cursor: afterSequenceNumber ?? 0,
    maxSequenceNumber,
  });
  const changedRows =
    afterChangeNumber < latestChangeNumber
      ? await selectChangePage(database, {
          ...filter,
          cursor: afterChangeNumber,
          maxSequenceNumber: Math.min(maxSequenceNumber, afterSequenceNumber ?? Infinity),
        })
      : [];
  const serializePage = (pageRows: MessageRow[]): Message[] =>
    pageRows.slice(0, limit).map(row => serializeMessage(config, row, userId));
  const firstOmittedChange = changedRows[limit];
  return {
    items: serializePage(rows).sort(
      (first, second) => first.sequenceNumber - second.sequenceNumber,
    ),
    changedItems: serializePage(changedRows),
    hasMore: rows.length > limit || firstOmittedChange !== undefined,
    latestSequenceNumber,
    lastReadSequenceNumber,
    changeNumber: firstOmittedChange ? firstOmittedChange.changeNumber - 1 : latestChangeNumber,
    historyVersion,
  };
}

export async function listChats(
  context: RequestContext,
  {cursor, limit}: PageQuery,
): Promise<Page<ChatSummary>> {
  const {config, database, userId} = context;
  const [afterStartAt, afterId] = decodeCursor(cursor, timestampCursorSchema) ?? [];
  const rows = await selectChatPlans(database, {
    userId,
    afterStartAt,
    afterId,
    limit,
  });
  const {items: plans, nextCursor} = await findPlanPage(context, rows, limit);
  const states = await findChatStates(
    database,
    plans.map(plan => ({planId: plan.id, userIds: [userId]})),
  );
  const statesByPlanId = new Map(states.map(state => [state.planId, state]));
  const items = plans.flatMap(plan => {
    // A leave between the two queries leaves no state.
    const state = statesByPlanId.get(plan.id);
    return state ? {...serializeChatState(config, state), plan} : [];
  });
  return {items, nextCursor};
}

export async function updateChat(
  {database, userId}: RequestContext,
  planId: string,
  {isMuted, lastReadSequenceNumber = 0}: ChatUpdate,
): Promise<void> {
  const {latestSequenceNumber} = await getChatAccess(database, planId, userId);
  if (lastReadSequenceNumber > latestSequenceNumber) {
    throw createFieldError('lastReadSequenceNumber', 'validation.invalid');
  }
  const event = {type: 'chat_state_changed', planId, userId} as const;
  await saveChatState(database, {planId, userId, isMuted, lastReadSequenceNumber, event});
}
