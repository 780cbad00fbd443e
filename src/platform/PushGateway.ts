import type {NotificationChannel} from '@nowish/contract';
import type {Unsubscribe} from './Unsubscribe';

export interface LocalNotification {
  /** A notification replaces a displayed or scheduled one with the same id. */
  id: string;
  channel: {id: NotificationChannel; name: string};
  /** Plain text. */
  title: string;
  /** Plain text. */
  body: string;
  /** The deep link that a tap opens. */
  url: string;
  actions?: {label: string; url: string}[];
  /** It enters the tray with no sound or banner. */
  isSilent?: boolean;
}

export interface PushGateway {
  /** Returns this installation's push token. With no push vendor, it is an installation id. */
  registerToken: () => Promise<string>;
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** False while Android may fire a scheduled notification up to an hour late. */
  canScheduleExactly: () => Promise<boolean>;
  openAlarmSettings: () => Promise<void>;
  /** Receives the URL of each tapped notification or action, including the one that launched the app. */
  receive: (listener: (url: string) => void) => Unsubscribe;
  display: (notification: LocalNotification) => Promise<void>;
  /** `fireAtMs` is on the device's clock. iOS stores it as a time of day in the current time zone. */
  schedule: (notification: LocalNotification, fireAtMs: number) => Promise<void>;
  getDisplayed: () => Promise<Pick<LocalNotification, 'id' | 'url'>[]>;
  getScheduledIds: () => Promise<string[]>;
  /** Removes a displayed or scheduled notification. */
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
}
