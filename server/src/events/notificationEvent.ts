import type {Coordinates, NotificationType} from '@nowish/contract';

/** The notifications that match every given field. */
export type NotificationScope =
  | {planId: string; userId?: string; actorId?: string; type?: NotificationType}
  | {userId: string}
  | {actorId: string}
  | {groupId: string};

export type NotificationServerEvent =
  | {type: 'notifications_read'; userId: string}
  /** Parallel arrays: `userIds[i]` is the recipient of `notificationIds[i]`. */
  | {type: 'notifications_created'; notificationIds: string[]; userIds: string[]}
  | {type: 'notification_statuses_changed'; notificationIds: string[]; userIds: string[]}
  | {type: 'notification_recheck_requested'; scope: NotificationScope}
  | {type: 'notification_mail_due'}
  /** The number of free people in the cell with this centre changed. */
  | {type: 'availability_changed'; cell: Coordinates};
