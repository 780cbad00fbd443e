import type {Unsubscribe} from './Unsubscribe';

export type NotificationChannelId = 'plans' | 'chat' | 'reminders' | 'alerts';

export interface LocalNotification {
  /** A notification replaces a displayed or scheduled one with the same id. */
  id: string;
  channel: {id: NotificationChannelId; name: string};
  /** Plain text. */
  title: string;
  /** Plain text. */
  body: string;
  /** The deep link that a tap opens. */
  url: string;
  actions?: {label: string; url: string}[];
}

export interface PushGateway {
  /** Returns this installation's push token. With no push vendor, it is an installation id. */
  registerToken: () => Promise<string>;
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Receives the URL of each tapped notification or action, including the one that launched the app. */
  receive: (listener: (url: string) => void) => Unsubscribe;
  display: (notification: LocalNotification) => Promise<void>;
  /** `fireAtMs` is on the device's clock. */
  schedule: (notification: LocalNotification, fireAtMs: number) => Promise<void>;
  getScheduledIds: () => Promise<string[]>;
  /** Removes a displayed or scheduled notification. */
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
}
