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

/** notifee discards an exact alarm without an error when Android does not permit one. */
async function getAlarmType(): Promise<AlarmType> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

export function createPushGateway(keyValueStore: KeyValueStore): PushGateway {
  return {
    registerToken: () => loadInstallationId(keyValueStore),
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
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
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
  };
}
