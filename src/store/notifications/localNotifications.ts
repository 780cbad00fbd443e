import {
  getLeaveDeepLink,
  getPlanDeepLink,
  getPlanStartMs,
  isolateText,
  type Notification,
  type NotificationChannel,
} from '@nowish/contract';
import type {TFunction} from 'i18next';
import type {LocalNotification} from '../../platform/PushGateway';
import type {StoredPlan} from '../../types/StoredPlan';
import type Formatter from '../../utils/Formatter';
import {addReadKey, getReadKey} from './readKeys';

function getChannel(t: TFunction, id: NotificationChannel): LocalNotification['channel'] {
  return {id, name: t(`notifications.channel.${id}`)};
}

export function createLocalNotification(
  t: TFunction,
  notification: Notification,
): LocalNotification {
  const {collapseId, channel, title, body, url} = notification;
  return {
    id: collapseId,
    channel: getChannel(t, channel),
    title,
    body,
    url: addReadKey(url, getReadKey(notification)),
  };
}

export function createReminder(
  t: TFunction,
  formatter: Formatter,
  plan: StoredPlan,
  isHost: boolean,
): LocalNotification {
  const startMs = getPlanStartMs(plan);
  const leaveUrl = addReadKey(getLeaveDeepLink(plan.id), plan.id);
  return {
    // A new time or place gives a new id, which withdraws the previous reminder.
    id: ['plan_reminder', plan.id, startMs, plan.place.lat, plan.place.lng].join(':'),
    channel: getChannel(t, 'reminders'),
    title: t(isHost ? 'notifications.hostReminderTitle' : 'notifications.reminderTitle', {
      time: formatter.formatTime(startMs, plan),
    }),
    body: `${isolateText(plan.pitch)} · ${isolateText(plan.place.name)}`,
    url: addReadKey(getPlanDeepLink(plan.id), plan.id),
    actions: isHost ? [] : [{label: t('notifications.reminderLeave'), url: leaveUrl}],
  };
}
