import {getChatDeepLink, getPlanDeepLink, type Notification} from '@nowish/contract';

export function getNotificationLink({type, planId}: Notification): string {
  return type === 'chat_message' ? getChatDeepLink(planId) : getPlanDeepLink(planId);
}
