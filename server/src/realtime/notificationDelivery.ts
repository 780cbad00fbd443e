import {isNotificationListed, SECOND_MS, type NotificationChanges} from '@nowish/contract';
import {runTransaction} from '../db/transaction';
import type {NotificationScope} from '../events/notificationEvent';
import type {ServerEventOf} from '../events/serverEvent';
import {immediateMailJob} from '../modules/notifications/mailFallback';
import {serializeNotification} from '../modules/notifications/notificationView';
import {countUnreadNotifications, selectNotificationsById} from '../modules/notifications/queries';
import {publishStatusChanges} from '../modules/notifications/recheckNotifications';
import {createAcknowledgementWriter} from '../modules/notifications/service';
import type {Delivery, DeliveryContext} from './delivery';
import {getUserRoom, isUserConnected} from './sockets';
import {spreadSends} from './spreadSends';

// Requests run between the batches.
const DELIVERY_BATCH_SIZE = 50;
const DELIVERY_INTERVAL_MS = 25;
/** The rows of a larger event are paced, which also paces the acknowledgements that they cause. */
const MAX_IMMEDIATE_ROW_COUNT = 200;
/** For 5,000 rows, so 1,000 a second. */
const PACING_DURATION_MS = 5 * SECOND_MS;
const RECHECK_INTERVAL_MS = SECOND_MS / 2;

interface RowChange {
  notificationId: string;
  isNew: boolean;
}

/** Emits the current state of each row, so that a later batch never carries an older state. */
async function deliverRowChanges(
  {clock, database, io}: DeliveryContext,
  rowChanges: RowChange[],
): Promise<void> {
  const rows = await selectNotificationsById(database, {
    notificationIds: rowChanges.map(change => change.notificationId),
    now: clock.now(),
  });
  const newIds = new Set(
    rowChanges.filter(change => change.isNew).map(change => change.notificationId),
  );
  const dueRows = rows.filter(row => !row.isDeferred || row.status !== 'active');
  if (dueRows.length === 0) return;
  const unreadCounts = await countUnreadNotifications(database, [
    ...new Set(dueRows.map(row => row.userId)),
  ]);

  const changesByUserId = new Map<string, NotificationChanges>();
  for (const row of dueRows) {
    const unreadCount = unreadCounts.get(row.userId) ?? 0;
    if (row.status === 'active' && newIds.has(row.id)) {
      io.to(getUserRoom(row.userId)).emit('notification', {
        unreadCount,
        ...serializeNotification(row),
      });
      continue;
    }
    const changes = changesByUserId.get(row.userId) ?? {
      items: [],
      removedCollapseIds: [],
      unreadCount,
    };
    changesByUserId.set(row.userId, changes);
    if (row.status === 'active' || (row.status !== 'hidden' && isNotificationListed(row)))
      changes.items.push(serializeNotification(row));
    else changes.removedCollapseIds.push(row.collapseId);
  }
  for (const [userId, changes] of changesByUserId)
    io.to(getUserRoom(userId)).emit('notifications_changed', changes);
}

export function createNotificationDelivery(context: DeliveryContext): Delivery {
  const {clock, database, flushSignal, io, jobQueue, logger, createQueue} = context;
  const writeAcknowledgement = createAcknowledgementWriter(context);
  const rowChanges = createQueue<RowChange>({
    scope: 'notifications',
    maxBatchSize: DELIVERY_BATCH_SIZE,
    intervalMs: DELIVERY_INTERVAL_MS,
    processBatch: changes => deliverRowChanges(context, changes),
  });
  const pacedFanOuts = createQueue<RowChange>({
    scope: 'notifications',
    processBatch: changes =>
      spreadSends(changes, chunk => chunk.forEach(rowChanges.push), {
        flushSignal,
        maxDurationMs: PACING_DURATION_MS,
      }),
  });
  const rechecks = createQueue<NotificationScope>({
    scope: 'notifications',
    intervalMs: RECHECK_INTERVAL_MS,
    processBatch: scopes => publishStatusChanges({database, now: clock.now()}, scopes),
  });

  function enqueueRowChanges(
    event: ServerEventOf<'notifications_created' | 'notification_statuses_changed'>,
  ): void {
    const isNew = event.type === 'notifications_created';
    const changes = event.notificationIds
      .filter((_notificationId, index) => isUserConnected(io, event.userIds[index] ?? ''))
      .map(notificationId => ({notificationId, isNew}));
    changes.forEach(changes.length > MAX_IMMEDIATE_ROW_COUNT ? pacedFanOuts.push : rowChanges.push);
  }

  function recheckUsers(userIds: string[], planId?: string): void {
    for (const userId of userIds) rechecks.push({userId, ...(planId && {planId})});
  }

  return {
    onServerEvent: {
      notifications_created: enqueueRowChanges,
      notification_statuses_changed: enqueueRowChanges,
      notification_mail_due() {
        // After a failure, the periodic job sends the mail.
        runTransaction(database, transaction =>
          jobQueue.enqueue(transaction, immediateMailJob, {}),
        ).catch((error: unknown) =>
          logger.warn({err: error}, 'Enqueuing notification mail failed'),
        );
      },
      notifications_read({userId}) {
        io.to(getUserRoom(userId)).emit('notifications_read');
        recheckUsers([userId]);
      },
      notification_recheck_requested: ({scope}) => rechecks.push(scope),
      plan_changed: ({planId}) => rechecks.push({planId}),
      plan_cancelled: ({planId}) => rechecks.push({planId}),
      rsvp_changed({planId, userId}) {
        // Rechecking the whole plan would make each join cost as much as the plan is large.
        recheckUsers([userId], planId);
        rechecks.push({planId, actorId: userId});
        rechecks.push({planId, type: 'capacity_available'});
      },
      plan_viewers_changed({planId, userIds}) {
        recheckUsers(userIds, planId);
        rechecks.push({planId, type: 'join_requested'});
      },
      chat_state_changed: ({planId, userId}) => recheckUsers([userId], planId),
      user_changed: ({userId}) => recheckUsers([userId]),
      blocks_changed: ({userIds}) => recheckUsers(userIds),
    },
    // An instance without sockets rechecks nothing.
    onMissedEvents: (_events, sockets) => recheckUsers([...sockets].map(({data}) => data.userId)),
    onClientEvent: {
      notification_ack: ({data: {userId}}, {notificationIds}) =>
        writeAcknowledgement({userId, notificationIds}),
    },
  };
}
