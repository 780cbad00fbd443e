import type {AvailabilityCounts} from '../schemas/availability';
import {coordinatesSchema} from '../schemas/common';
import {notificationIdsSchema, type Notification} from '../schemas/notifications';

export const notificationClientEventSchemas = {
  notification_ack: notificationIdsSchema,
  /** Replaces the point whose counts `availability_changed` reports. */
  subscribe_availability: coordinatesSchema,
};

export interface NotificationClientEventResults {
  subscribe_availability: AvailabilityCounts;
}

export interface NotificationChanges {
  items: Notification[];
  /** These are no longer listed or active. */
  removedCollapseIds: string[];
  unreadCount: number;
}

export interface NotificationSocketEvents {
  notification: (notification: Notification & {unreadCount: number}) => void;
  /** Notifications were read, became obsolete or were hidden. It causes no alert. */
  notifications_changed: (changes: NotificationChanges) => void;
  /** The user marked notifications as read, on any device. */
  notifications_read: () => void;
  availability_changed: (counts: AvailabilityCounts) => void;
}
