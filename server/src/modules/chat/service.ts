import type {
  ChatSummary,
  ChatUpdate,
  MessagePage,
  MessagePageQuery,
  Page,
  PageQuery,
} from '@nowish/contract';
import type {RequestContext} from '../../context';
import type {Database} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {ApiError, createFieldError} from '../../errors';
import {publishEvent} from '../../events/publishEvent';
import {createPage, decodeCursor, timestampCursorSchema} from '../../http/pagination';
import {getViewer, serializePlan} from '../plans/planView';
import {saveChatState, selectChatAccess, selectChats, type ChatAccess} from './chatQueries';
import {
  createSingleMessageRange,
  findMessagePage,
  findMessagesInRanges,
} from '../messages/messageQueries';
import {serializeMessage} from '../messages/messageView';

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
  const {latestSequenceNumber, historyVersion} = await getChatAccess(database, planId, userId);
  // The bound excludes what is sent after the access check, and so after a concurrent removal.
  const filter = {...query, planId, viewerId: userId, latestSequenceNumber};
  const rows = await findMessagePage(database, filter);
  return {
    items: rows
      .slice(0, query.limit)
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
      .map(row => serializeMessage(config, row, userId)),
    hasMore: rows.length > query.limit,
    latestSequenceNumber,
    historyVersion,
  };
}

export async function listChats(
  context: RequestContext,
  {cursor, limit}: PageQuery,
): Promise<Page<ChatSummary>> {
  const {config, database, userId} = context;
  const [afterStartAt, afterId] = decodeCursor(cursor, timestampCursorSchema) ?? [];
  const chats = await selectChats(database, {...getViewer(context), afterStartAt, afterId, limit});
  const lastMessages = await findMessagesInRanges(
    database,
    chats.flatMap(({id, lastVisibleSequenceNumber: sequenceNumber}) =>
      sequenceNumber === null ? [] : createSingleMessageRange(id, sequenceNumber),
    ),
  );
  const lastMessagesByPlanId = new Map(
    lastMessages.map(row => [row.planId, serializeMessage(config, row, userId)]),
  );
  return createPage(
    chats,
    limit,
    chat => [chat.startAt, chat.id],
    chat => ({
      plan: serializePlan(context, chat),
      lastMessage: lastMessagesByPlanId.get(chat.id) ?? null,
      unreadCount: chat.unreadCount,
      isMuted: chat.isMuted,
      historyVersion: chat.historyVersion,
    }),
  );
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
  await runTransaction(database, async transaction => {
    await saveChatState(transaction, {planId, userId, isMuted, lastReadSequenceNumber});
    await publishEvent(transaction, {type: 'chat_state_changed', planId, userId});
  });
}
