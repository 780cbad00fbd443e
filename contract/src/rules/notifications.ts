import type {Notification} from '../schemas/notifications';

/** Chats counts unread messages, so the notification list and its badge omit them. */
export function isNotificationListed({type}: Pick<Notification, 'type'>): boolean {
  return type !== 'chat_message';
}
