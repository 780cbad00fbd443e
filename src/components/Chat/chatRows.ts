import {MINUTE_MS} from '@nowish/contract';
import {lruMemoize} from '@reduxjs/toolkit';
import {DateTime} from 'luxon';
import {shallowEqual} from 'react-redux';
import type {QueuedMessage} from '../../types/QueuedMessage';
import type {StoredMessage} from '../../types/StoredMessage';

const GROUP_GAP_MS = 5 * MINUTE_MS;
const CACHED_DAY_COUNT = 16;

export type ChatEntry = StoredMessage | QueuedMessage;

export interface ChatRow {
  id: string;
  entry: ChatEntry;
  timeMs: number;
  isOwn: boolean;
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
}

export function isQueuedMessage(entry: ChatEntry): entry is QueuedMessage {
  return 'queuedAtMs' in entry;
}

/** Returns a key that consecutive messages of one group share, or null for an entry that stands alone. */
function getGroupKey(entry: ChatEntry, userId: string): string | null {
  if (isQueuedMessage(entry)) return userId;
  return entry.messageType === 'user' ? entry.senderId : null;
}

const getDayEndMs = lruMemoize(
  (timeMs: number, timeZone: string): number =>
    DateTime.fromMillis(timeMs, {zone: timeZone}).endOf('day').toMillis(),
  {maxSize: CACHED_DAY_COUNT},
);

const rowsByEntry = new WeakMap<ChatEntry, ChatRow>();

/** Returns the entry's previous row while it equals `row`, because FlashList compares items by identity. */
function internRow(row: ChatRow): ChatRow {
  const previousRow = rowsByEntry.get(row.entry);
  if (previousRow && shallowEqual(previousRow, row)) return previousRow;
  rowsByEntry.set(row.entry, row);
  return row;
}

/** Lists sent messages, then the queued ones that the server has not echoed, grouped by sender and day. */
export function buildChatRows(
  messages: StoredMessage[],
  queuedMessages: QueuedMessage[],
  userId: string,
  timeZone: string,
): ChatRow[] {
  const sentClientIds = new Set(
    messages.flatMap(({senderId, clientId}) => (senderId === userId ? clientId : [])),
  );
  const rows: ChatRow[] = [];
  let dayEndMs = -Infinity;
  for (const entry of [
    ...messages,
    ...queuedMessages.filter(({clientId}) => !sentClientIds.has(clientId)),
  ]) {
    const isQueued = isQueuedMessage(entry);
    const isOwn = isQueued || entry.senderId === userId;
    const timeMs = isQueued ? entry.queuedAtMs : Date.parse(entry.sentAt);
    const startsDay = timeMs > dayEndMs;
    if (startsDay) dayEndMs = getDayEndMs(timeMs, timeZone);

    const previousRow = rows.at(-1);
    const groupKey = getGroupKey(entry, userId);
    const continuesGroup =
      previousRow !== undefined &&
      !startsDay &&
      groupKey !== null &&
      groupKey === getGroupKey(previousRow.entry, userId) &&
      timeMs - previousRow.timeMs < GROUP_GAP_MS;
    if (continuesGroup) previousRow.endsGroup = false;
    // An own message keeps its row when it changes from queued to sent.
    const id = isQueued ? entry.clientId : (isOwn && entry.clientId) || entry.id;
    rows.push({id, entry, timeMs, isOwn, startsDay, startsGroup: !continuesGroup, endsGroup: true});
  }
  return rows.map(internRow);
}
