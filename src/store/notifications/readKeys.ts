import type {Notification} from '@nowish/contract';

const PARAMETER_NAME = 'notification';

/** The device shows a reminder before the server has given it an id, so its key is the plan's. */
export function getReadKey({id, type, planId}: Notification): string {
  return type === 'plan_reminder' && planId ? planId : id;
}

/** Opening the returned link marks the notification with `readKey` as read. */
export function addReadKey(url: string, readKey: string): string {
  return `${url}${url.includes('?') ? '&' : '?'}${PARAMETER_NAME}=${readKey}`;
}

export function parseReadKey(url: string): string | undefined {
  return new RegExp(`[?&]${PARAMETER_NAME}=([\\da-f-]{36})`).exec(url)?.[1];
}
