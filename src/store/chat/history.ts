import {LIMITS, type Message, type MessagePage, type MessagePageQuery} from '@nowish/contract';
import {z} from 'zod';
import {storedMessageSchema, toStoredMessage, type StoredMessage} from '../../types/StoredMessage';
import {clearRemovedContent} from './messageChanges';

/** Beyond this backlog, the newest page replaces the history and the rest loads on scroll. */
const MAX_BACKLOG_MESSAGE_COUNT = 2 * LIMITS.pageSize.max;

export const chatHistorySchema = z.object({
  /** Ascending. Complete from the first message to `cursor`; later ones may have gaps between them. */
  messages: z.array(storedMessageSchema),
  /** Null when the next fetch must be the newest page. */
  cursor: z.number().nullable(),
  /** The messages reflect every change up to this one. Only a fetched page advances it. */
  changeNumber: z.number().default(0),
  hasOlderMessages: z.boolean(),
  historyVersion: z.string().nullable(),
});

export interface ChatHistory extends z.infer<typeof chatHistorySchema> {
  /** Consecutive messages from further back than `messages`, shown instead of them until the two meet. */
  excerpt?: {messages: StoredMessage[]; afterSequenceNumber: number};
  /** The changed messages by id, held or not: a page that was read before a change can arrive after it. */
  updatesById?: Record<string, StoredMessage>;
}

export const EMPTY_HISTORY: ChatHistory = {
  messages: [],
  cursor: null,
  changeNumber: 0,
  hasOlderMessages: false,
  historyVersion: null,
};

/** A removal is final. The user's own is applied before its change number is known. */
function getLatestVersion(message: StoredMessage, other: StoredMessage | undefined): StoredMessage {
  if (!other) return message;
  if (other.messageType !== message.messageType)
    return other.messageType === 'removed' ? other : message;
  return other.changeNumber > message.changeNumber ? other : message;
}

function updateMessage({updatesById = {}}: ChatHistory, message: StoredMessage): StoredMessage {
  return clearRemovedContent(
    getLatestVersion(message, updatesById[message.id]),
    messageId => updatesById[messageId]?.messageType === 'removed',
  );
}

/** An unchanged message keeps its identity, so that its row does not re-render. */
function mergeMessages(
  history: ChatHistory,
  storedMessages: StoredMessage[],
  receivedMessages: StoredMessage[],
): StoredMessage[] {
  const messagesById = new Map(storedMessages.map(message => [message.id, message]));
  const changedMessages = receivedMessages.filter(message => {
    const storedMessage = messagesById.get(message.id);
    return !storedMessage || getLatestVersion(storedMessage, message) !== storedMessage;
  });
  if (changedMessages.length === 0) return storedMessages;
  for (const message of changedMessages)
    messagesById.set(message.id, updateMessage(history, message));
  return [...messagesById.values()].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

export function mapMessages(
  history: ChatHistory,
  mapMessage: (message: StoredMessage) => StoredMessage,
): ChatHistory {
  const {messages, excerpt} = history;
  return {
    ...history,
    messages: messages.map(mapMessage),
    excerpt: excerpt && {...excerpt, messages: excerpt.messages.map(mapMessage)},
  };
}

export function applyUpdates(history: ChatHistory, updates: StoredMessage[]): ChatHistory {
  if (updates.length === 0) return history;
  const updatesById = {...history.updatesById};
  for (const update of updates)
    updatesById[update.id] = getLatestVersion(update, updatesById[update.id]);
  const updatedHistory = {...history, updatesById};
  return mapMessages(updatedHistory, message => updateMessage(updatedHistory, message));
}

/** Stops at a gap, which is either a hidden message or a lost event whose resync is pending. */
function advanceCursor(cursor: number, messages: StoredMessage[]): number {
  return messages.reduce(
    (position, {sequenceNumber}) => (sequenceNumber === position + 1 ? sequenceNumber : position),
    cursor,
  );
}

export function applyMessage(history: ChatHistory, message: Message): ChatHistory {
  const {cursor} = history;
  // A repeated acknowledgement can name a message from before the loaded range.
  if (message.sequenceNumber <= (cursor ?? 0)) return history;
  return {
    ...history,
    messages: mergeMessages(history, history.messages, [toStoredMessage(message)]),
    cursor: cursor === null ? null : advanceCursor(cursor, [message]),
  };
}

function applyOlderPage(
  history: ChatHistory,
  beforeSequenceNumber: number,
  items: StoredMessage[],
  hasMore: boolean,
): ChatHistory {
  const {messages: shownMessages} = history.excerpt ?? history;
  if (beforeSequenceNumber !== shownMessages[0]?.sequenceNumber) return history;
  const messages = mergeMessages(history, shownMessages, items);
  if (!history.excerpt) return {...history, messages, hasOlderMessages: hasMore};
  return {
    ...history,
    excerpt: {messages, afterSequenceNumber: hasMore && items[0] ? items[0].sequenceNumber - 1 : 0},
  };
}

/** Extends the excerpt with the page that follows it, and replaces it with any other page. */
function applyExcerptPage(
  history: ChatHistory,
  afterSequenceNumber: number,
  items: StoredMessage[],
  hasMore: boolean,
): ChatHistory {
  const excerpt =
    history.excerpt?.messages.at(-1)?.sequenceNumber === afterSequenceNumber
      ? history.excerpt
      : {messages: [], afterSequenceNumber};
  const firstHeldNumber = history.messages[0]?.sequenceNumber ?? Infinity;
  const olderItems = items.filter(message => message.sequenceNumber < firstHeldNumber);
  const messages = mergeMessages(history, excerpt.messages, olderItems);
  if (hasMore && olderItems.length === items.length)
    return {...history, excerpt: {...excerpt, messages}};
  return {
    ...history,
    messages: [...messages, ...history.messages],
    hasOlderMessages: history.hasOlderMessages && excerpt.afterSequenceNumber > 0,
    excerpt: undefined,
  };
}

export function applyPage(
  storedHistory: ChatHistory,
  {afterSequenceNumber, beforeSequenceNumber, afterChangeNumber}: Omit<MessagePageQuery, 'limit'>,
  page: MessagePage,
): ChatHistory {
  const {hasMore, latestSequenceNumber, changeNumber, historyVersion} = page;
  const items = page.items.map(toStoredMessage);
  // A reply that an acknowledgement delivered can quote a message that is removed in `items`.
  const history = applyUpdates(storedHistory, [
    ...page.changedItems.map(toStoredMessage),
    ...items.filter(message => message.messageType === 'removed'),
  ]);
  const isSameVersion = historyVersion === history.historyVersion;
  if (beforeSequenceNumber !== undefined)
    return isSameVersion ? applyOlderPage(history, beforeSequenceNumber, items, hasMore) : history;
  // Events that follow the page can arrive before it.
  const latestCursor = advanceCursor(latestSequenceNumber, history.messages);
  if (afterSequenceNumber === undefined) {
    const laterMessages = history.messages.filter(
      message => message.sequenceNumber > latestSequenceNumber,
    );
    return {
      messages: mergeMessages(history, laterMessages, items),
      cursor: latestCursor,
      changeNumber,
      hasOlderMessages: hasMore,
      historyVersion,
      updatesById: history.updatesById,
    };
  }
  if (afterChangeNumber === undefined)
    return isSameVersion ? applyExcerptPage(history, afterSequenceNumber, items, hasMore) : history;
  const backlogCount = latestSequenceNumber - afterSequenceNumber;
  // The numbers decrease when the server is restored from a backup.
  if (backlogCount < 0 || changeNumber < afterChangeNumber) return EMPTY_HISTORY;
  if (!isSameVersion || backlogCount > MAX_BACKLOG_MESSAGE_COUNT) return {...history, cursor: null};
  return {
    ...history,
    messages: mergeMessages(history, history.messages, items),
    cursor: hasMore ? (items.at(-1)?.sequenceNumber ?? afterSequenceNumber) : latestCursor,
    changeNumber,
  };
}

/** Retains the newest page of messages, and the cursor unless all of them follow it. */
export function trimHistory({excerpt, updatesById, ...history}: ChatHistory): ChatHistory {
  const {cursor} = history;
  const messages = history.messages.slice(-LIMITS.pageSize.default);
  if (messages.length === history.messages.length) return history;
  const isCursorRetained = messages.some(message => message.sequenceNumber <= (cursor ?? 0));
  return {...history, messages, cursor: isCursorRetained ? cursor : null, hasOlderMessages: true};
}
