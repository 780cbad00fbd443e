import {notificationIdsSchema, type Notification} from '../schemas/notifications';

export const notificationClientEventSchemas = {
  notification_ack: notificationIdsSchema,
};

export type NotificationClientEventResults = Record<never, never>;

export interface NotificationSocketEvents {
  notification: (notification: Notification) => void;
  /** The user marked notifications as read, on any device. */
  notifications_read: () => void;
}
