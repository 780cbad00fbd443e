import type {NotificationPage, NotificationsQuery} from '@nowish/contract';
import type {RequestContext} from '../../context';
import {runTransaction} from '../../db/transaction';
import {publishEvent} from '../../events/publishEvent';
import {createPage, decodeCursor, timestampCursorSchema} from '../../http/pagination';
import {serializeNotification} from './notificationView';
import {
  countUnreadNotifications,
  findNotifications,
  setNotificationsAcknowledged,
  setNotificationsRead,
} from './queries';

type RecipientContext = Pick<RequestContext, 'database' | 'userId' | 'now'>;

export async function listNotifications(
  {database, userId, now}: RecipientContext,
  query: NotificationsQuery,
): Promise<NotificationPage> {
  const cursor = decodeCursor(query.cursor, timestampCursorSchema);
  const rows = await findNotifications(database, {...query, cursor, userId, now});
  return {
    ...createPage(rows, query.limit, row => [row.createdAt, row.id], serializeNotification),
    unreadCount: await countUnreadNotifications(database, userId),
  };
}

// An update of several rows can deadlock with a batch upsert, so both use runTransaction's retry.

export function acknowledgeNotifications(
  {database, userId, now}: RecipientContext,
  notificationIds: string[],
): Promise<void> {
  return runTransaction(database, transaction =>
    setNotificationsAcknowledged(transaction, userId, notificationIds, now),
  );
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
