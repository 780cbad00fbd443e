import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import {v4 as createUuid} from 'uuid';
import type {KeyValueStore} from '../KeyValueStore';
import type {PushGateway} from '../PushGateway';
import {prepareNotification} from './notifeeNotification';
import {observeNotificationPresses} from './notificationPresses';

const INSTALLATION_ID_KEY = 'installationId';
// notifee rejects a timestamp in the past, and iOS truncates one to whole seconds.
const MIN_TRIGGER_DELAY_MS = 2000;

function isAuthorized({authorizationStatus}: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function loadInstallationId(keyValueStore: KeyValueStore): Promise<string> {
  const storedId = await keyValueStore.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) return storedId;
  const installationId = createUuid();
  await keyValueStore.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

async function canScheduleExactly(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** notifee discards an exact alarm without an error when Android does not permit one. */
async function getAlarmType(): Promise<AlarmType> {
  return (await canScheduleExactly())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

export function createPushGateway(keyValueStore: KeyValueStore): PushGateway {
  return {
    registerToken: () => loadInstallationId(keyValueStore),
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    canScheduleExactly,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    receive: observeNotificationPresses(),
    async display(notification) {
      await notifee.cancelTriggerNotification(notification.id);
      await notifee.displayNotification(await prepareNotification(notification));
    },
    async schedule(notification, fireAtMs) {
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        alarmManager: {type: await getAlarmType()},
        timestamp: Math.max(fireAtMs, Date.now() + MIN_TRIGGER_DELAY_MS),
      });
    },
    async getDisplayed() {
      // Android also lists the summary that it creates for a group, which has no data.
      return (await notifee.getDisplayedNotifications()).flatMap(({notification: {id, data}}) =>
        id && typeof data?.default === 'string' ? [{id, url: data.default}] : [],
      );
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
  };
}
