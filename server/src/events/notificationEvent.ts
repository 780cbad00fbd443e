export type NotificationServerEvent =
  | {type: 'notifications_read'; userId: string}
  /** Parallel arrays: `userIds[i]` is the recipient of `notificationIds[i]`. */
  | {type: 'notifications_created'; notificationIds: string[]; userIds: string[]};
