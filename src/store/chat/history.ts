import {LIMITS, type Message, type MessagePage, type MessagePageQuery} from '@nowish/contract';
import {z} from 'zod';
import {storedMessageSchema, type StoredMessage} from '../../types/StoredMessage';

/** Beyond this backlog, the newest page replaces the history and the rest loads on scroll. */
const MAX_BACKLOG_MESSAGE_COUNT = 2 * LIMITS.pageSize.max;

export const chatHistorySchema = z.object({
  /** Ascending. Complete from the first message to `cursor`; later ones may have gaps between them. */
  messages: z.array(storedMessageSchema),
  /** Null when the next fetch must be the newest page. */
  cursor: z.number().nullable(),
  hasOlderMessages: z.boolean(),
  historyVersion: z.string().nullable(),
});
export type ChatHistory = z.infer<typeof chatHistorySchema>;

export const EMPTY_HISTORY: ChatHistory = {
  messages: [],
  cursor: null,
  hasOlderMessages: false,
  historyVersion: null,
};

export function toStoredMessage({sender, ...message}: Message): StoredMessage {
  return message;
}

/** A stored message keeps its identity, so that its row does not re-render. */
function mergeMessages(
  storedMessages: StoredMessage[],
  receivedMessages: Message[],
): StoredMessage[] {
  const storedIds = new Set(storedMessages.map(({id}) => id));
  const addedMessages = receivedMessages.filter(({id}) => !storedIds.has(id)).map(toStoredMessage);
  if (addedMessages.length === 0) return storedMessages;
  return [...storedMessages, ...addedMessages].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

/** `isContiguous`: every earlier visible message has been received, so the cursor may advance. */
export function applyMessage(
  history: ChatHistory,
  message: Message,
  isContiguous: boolean,
): ChatHistory {
  const {cursor} = history;
  return {
    ...history,
    // A repeated acknowledgement can name a message from before the loaded range.
    messages:
      message.sequenceNumber <= (cursor ?? 0)
        ? history.messages
        : mergeMessages(history.messages, [message]),
    cursor: isContiguous && cursor !== null ? Math.max(cursor, message.sequenceNumber) : cursor,
  };
}

export function applyPage(
  history: ChatHistory,
  {afterSequenceNumber, beforeSequenceNumber}: Omit<MessagePageQuery, 'limit'>,
  {items, hasMore, latestSequenceNumber, historyVersion}: MessagePage,
): ChatHistory {
  if (afterSequenceNumber === undefined && beforeSequenceNumber === undefined) {
    const laterMessages = history.messages.filter(
      message => message.sequenceNumber > latestSequenceNumber,
    );
    return {
      messages: mergeMessages(laterMessages, items),
      cursor: latestSequenceNumber,
      hasOlderMessages: hasMore,
      historyVersion,
    };
  }
  const isSameVersion = historyVersion === history.historyVersion;
  if (afterSequenceNumber === undefined) {
    if (!isSameVersion || beforeSequenceNumber !== history.messages[0]?.sequenceNumber)
      return history;
    return {
      ...history,
      messages: mergeMessages(history.messages, items),
      hasOlderMessages: hasMore,
    };
  }
  const backlogCount = latestSequenceNumber - afterSequenceNumber;
  // A negative backlog means that the server was restored from a backup.
  if (!isSameVersion || backlogCount < 0 || backlogCount > MAX_BACKLOG_MESSAGE_COUNT)
    return {...history, cursor: null};
  const lastItem = items.at(-1);
  return {
    ...history,
    messages: mergeMessages(history.messages, items),
    cursor: hasMore && lastItem ? lastItem.sequenceNumber : latestSequenceNumber,
  };
}

/** Retains one page up to the cursor, and every later message. */
export function trimHistory(history: ChatHistory): ChatHistory {
  const completeCount = history.messages.filter(
    message => message.sequenceNumber <= (history.cursor ?? Infinity),
  ).length;
  const startIndex = completeCount - LIMITS.pageSize.default;
  return startIndex > 0
    ? {...history, messages: history.messages.slice(startIndex), hasOlderMessages: true}
    : history;
}
