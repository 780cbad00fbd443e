import {serializeNotification} from '../modules/notifications/notificationView';
import {selectDeliverableNotifications} from '../modules/notifications/queries';
import {acknowledgeNotifications} from '../modules/notifications/service';
import type {Delivery, DeliveryContext} from './delivery';
import {getUserRoom, isUserConnected} from './sockets';

const DELIVERY_BATCH_SIZE = 200;

export function createNotificationDelivery(context: DeliveryContext): Delivery {
  const {clock, database, io, createQueue} = context;
  const createdIds = createQueue<string>({
    scope: 'notifications',
    maxBatchSize: DELIVERY_BATCH_SIZE,
    async processBatch(notificationIds) {
      const rows = await selectDeliverableNotifications(database, {
        notificationIds,
        now: clock.now(),
      });
      for (const row of rows)
        io.to(getUserRoom(row.userId)).emit('notification', serializeNotification(row));
    },
  });

  return {
    onServerEvent: {
      notifications_created({notificationIds, userIds}) {
        notificationIds.forEach((notificationId, index) => {
          const userId = userIds[index];
          if (userId && isUserConnected(io, userId)) createdIds.push(notificationId);
        });
      },
      notifications_read: ({userId}) => void io.to(getUserRoom(userId)).emit('notifications_read'),
    },
    onClientEvent: {
      notification_ack: ({data: {userId}}, {notificationIds}) =>
        acknowledgeNotifications({database, userId, now: clock.now()}, notificationIds),
    },
  };
}
