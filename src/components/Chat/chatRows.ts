import {isAttendanceEvent, MINUTE_MS, type AttendanceEvent} from '@nowish/contract';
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
  /** The consecutive joins and leaves that this row collapses. `entry` is the first of them. */
  attendanceEvents?: AttendanceEvent[];
}

export function isQueuedMessage(entry: ChatEntry): entry is QueuedMessage {
  return 'queuedAtMs' in entry;
}

/** A queued message follows every sent one. */
export function getSequenceNumber({entry}: ChatRow): number {
  return isQueuedMessage(entry) ? Infinity : entry.sequenceNumber;
}

/** Returns a key that consecutive messages of one group share, or null for an entry that stands alone. */
function getGroupKey(entry: ChatEntry, userId: string): string | null {
  if (isQueuedMessage(entry)) return userId;
  return entry.senderId;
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
  if (
    previousRow &&
    shallowEqual(previousRow.attendanceEvents, row.attendanceEvents) &&
    shallowEqual(previousRow, {...row, attendanceEvents: previousRow.attendanceEvents})
  )
    return previousRow;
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
    const previousRow = rows.at(-1);
    const attendanceEvents =
      !isQueued && isAttendanceEvent(entry.systemEvent) ? [entry.systemEvent] : undefined;
    if (attendanceEvents && previousRow?.attendanceEvents) {
      previousRow.attendanceEvents.push(...attendanceEvents);
      continue;
    }
    // The joins that open a chat can span several days.
    const startsDay = timeMs > dayEndMs && !(attendanceEvents && !previousRow);
    if (startsDay) dayEndMs = getDayEndMs(timeMs, timeZone);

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
    rows.push({
      id,
      entry,
      timeMs,
      isOwn,
      startsDay,
      startsGroup: !continuesGroup,
      endsGroup: true,
      attendanceEvents,
    });
  }
  return rows.map(internRow);
}
