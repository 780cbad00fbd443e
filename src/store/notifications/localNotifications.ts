import {
  getLeaveDeepLink,
  getPlanDeepLink,
  getPlanStartMs,
  isAboutAttendee,
  type Notification,
  type NotificationType,
} from '@nowish/contract';
import type {TFunction} from 'i18next';
import type {LocalNotification, NotificationChannelId} from '../../platform/PushGateway';
import type {StoredPlan} from '../../types/StoredPlan';
import type Formatter from '../../utils/Formatter';
import {getNotificationLink} from '../../utils/notificationLink';

const CHANNEL_IDS: Record<NotificationType, NotificationChannelId> = {
  plan_joined: 'plans',
  attendee_left: 'plans',
  plan_cancelled: 'plans',
  plan_updated: 'plans',
  removed_from_plan: 'plans',
  chat_message: 'chat',
  plan_reminder: 'reminders',
  capacity_available: 'alerts',
  nearby_plan: 'alerts',
};

function getChannel(t: TFunction, type: NotificationType): LocalNotification['channel'] {
  const id = CHANNEL_IDS[type];
  return {id, name: t(`notifications.channel.${id}`)};
}

/** A notification with this id replaces the plan's previous one of the same type. */
export function getCollapseId(type: NotificationType, planId: string): string {
  return `${type}:${planId}`;
}

export function createLocalNotification(
  t: TFunction,
  notification: Notification,
): LocalNotification {
  const {id, type, planId, title, body} = notification;
  return {
    id: isAboutAttendee(type) ? id : getCollapseId(type, planId),
    channel: getChannel(t, type),
    title,
    body,
    url: getNotificationLink(notification),
  };
}

export function createReminder(
  t: TFunction,
  formatter: Formatter,
  plan: StoredPlan,
  isHost: boolean,
): LocalNotification {
  const startMs = getPlanStartMs(plan);
  return {
    // The start is part of the id, so that moving a plan makes its previous reminder obsolete.
    id: `${getCollapseId('plan_reminder', plan.id)}:${startMs}`,
    channel: getChannel(t, 'plan_reminder'),
    title: t(isHost ? 'notifications.hostReminderTitle' : 'notifications.reminderTitle', {
      time: formatter.formatTime(startMs, plan.timeZone),
    }),
    body: `${plan.pitch} · ${plan.place.name}`,
    url: getPlanDeepLink(plan.id),
    actions: isHost
      ? []
      : [{label: t('notifications.reminderLeave'), url: getLeaveDeepLink(plan.id)}],
  };
}
