import {LIMITS, type NotificationPage, type NotificationsQuery} from '@nowish/contract';
import {asyncify, cargo} from 'async';
import type {RequestContext, ServerContext} from '../../context';
import {runTransaction} from '../../db/transaction';
import {publishEvent} from '../../events/publishEvent';
import {createPage, decodeCursor, timestampCursorSchema} from '../../http/pagination';
import {serializeNotification} from './notificationView';
import {
  countUnreadNotifications,
  selectActiveNotifications,
  selectListedNotifications,
  setNotificationsAcknowledged,
  setNotificationsRead,
} from './queries';

const ACKNOWLEDGEMENT_BATCH_SIZE = 500;

type RecipientContext = Pick<RequestContext, 'database' | 'userId' | 'now'>;

interface Acknowledgement {
  userId: string;
  notificationIds: string[];
}

export async function listNotifications(
  {database, userId, now}: RecipientContext,
  {cursor, limit, unacknowledged, includeActive}: NotificationsQuery,
): Promise<NotificationPage> {
  const [beforeCreatedAt, beforeId] = decodeCursor(cursor, timestampCursorSchema) ?? [];
  const selectPage = unacknowledged ? selectActiveNotifications : selectListedNotifications;
  const rows = await selectPage(database, {
    userId,
    beforeCreatedAt,
    beforeId,
    limit,
    isUnacknowledged: unacknowledged,
    now,
  });
  const page = {
    ...createPage(rows, limit, row => [row.createdAt, row.id], serializeNotification),
    unreadCount: (await countUnreadNotifications(database, [userId])).get(userId) ?? 0,
  };
  if (!includeActive) return page;
  const activeRows = await selectActiveNotifications(database, {
    userId,
    limit: LIMITS.pageSize.max - 1,
    now,
  });
  return {...page, activeItems: activeRows.map(serializeNotification)};
}

/** Concurrent acknowledgements share one transaction, so a large fan-out takes one connection. */
export function createAcknowledgementWriter({
  clock,
  database,
}: ServerContext): (acknowledgement: Acknowledgement) => Promise<void> {
  const queue = cargo<Acknowledgement>(
    asyncify((batch: Acknowledgement[]) =>
      runTransaction(database, async transaction => {
        await setNotificationsAcknowledged(transaction, {
          notificationIds: batch.flatMap(({notificationIds}) => notificationIds),
          userIds: batch.flatMap(({userId, notificationIds}) => notificationIds.map(() => userId)),
          now: clock.now(),
        });
      }),
    ),
    ACKNOWLEDGEMENT_BATCH_SIZE,
  );
  return acknowledgement => queue.pushAsync(acknowledgement);
}

export function markNotificationsRead(
  {database, userId, now}: RecipientContext,
  notificationIds?: string[],
): Promise<void> {
  return runTransaction(database, async transaction => {
    await setNotificationsRead(transaction, userId, notificationIds, now);
    await publishEvent(transaction, {type: 'notifications_read', userId});
  });
}
