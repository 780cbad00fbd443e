import {getPlanStartMs, LIMITS, MINUTE_MS} from '@nowish/contract';
import type {TFunction} from 'i18next';
import type {LocalNotification} from '../../platform/PushGateway';
import type {StoredPlan} from '../../types/StoredPlan';
import type Formatter from '../../utils/Formatter';
import {createLocalNotification, createReminder} from './localNotifications';
import type {ReminderStatuses, StoredNotification} from './slice';

export interface TrayInputs {
  notifications: StoredNotification[];
  /** The plans that need a reminder. */
  plans: StoredPlan[];
  reminderStatuses: ReminderStatuses;
  userId: string | undefined;
  displayedUrlsById: ReadonlyMap<string, string>;
  /** When each notification last alerted, since the app left the foreground. */
  alertTimesById: ReadonlyMap<string, number>;
  scheduledIds: ReadonlySet<string>;
  hasPermission: boolean;
  isForeground: boolean;
  /** The server's time. */
  nowMs: number;
  t: TFunction;
  formatter: Formatter;
}

export interface TrayChanges {
  /** Whatever else is displayed or scheduled is withdrawn. */
  retainedIds: Set<string>;
  /** For the tray or, without permission, for a notice in the open app. */
  toPresent: LocalNotification[];
  /** `fireAtMs` is on the server's clock. */
  toSchedule: {reminder: LocalNotification; fireAtMs: number}[];
  /** The server's notifications that the user has now been told of. */
  presentedIds: string[];
  reminderStatuses: ReminderStatuses;
}

function addNotification(changes: TrayChanges, inputs: TrayInputs, item: StoredNotification): void {
  const {hasPermission, isForeground} = inputs;
  const notification = createLocalNotification(inputs.t, item);
  const displayedUrl = inputs.displayedUrlsById.get(notification.id);
  changes.retainedIds.add(notification.id);
  // One that this device cannot present stays unacknowledged, so that the server mails it.
  const isNew = !item.isPresented && !item.isAcknowledged && (hasPermission || isForeground);
  if (isNew) changes.presentedIds.push(item.id);
  // The open app shows chat messages as unread counts.
  const isDue = isNew && !(item.type === 'chat_message' && isForeground);
  // A sender who deletes each message withdraws its notification before the next one arrives.
  const hasRecentAlert =
    inputs.nowMs - (inputs.alertTimesById.get(notification.id) ?? 0) < MINUTE_MS;
  const isAlerted = isDue && !(item.isSilent && (displayedUrl || hasRecentAlert));
  const isOutdated =
    hasPermission && (isDue || displayedUrl !== undefined) && displayedUrl !== notification.url;
  if (isAlerted || isOutdated) changes.toPresent.push({...notification, isSilent: !isAlerted});
}

/** The device schedules reminders, because no push vendor can wake a suspended app. */
function addReminder(changes: TrayChanges, inputs: TrayInputs, plan: StoredPlan): void {
  const {hasPermission, isForeground, nowMs} = inputs;
  const reminder = createReminder(inputs.t, inputs.formatter, plan, plan.hostId === inputs.userId);
  const fireAtMs = getPlanStartMs(plan) - LIMITS.reminderLeadMinutes * MINUTE_MS;
  const serverReminder = inputs.notifications.find(
    ({type, planId, createdAt}) =>
      type === 'plan_reminder' && planId === plan.id && Date.parse(createdAt) >= fireAtMs,
  );
  if (getPlanStartMs(plan) <= nowMs || serverReminder?.isRead) return;
  changes.retainedIds.add(reminder.id);
  if (fireAtMs > nowMs && !serverReminder) {
    changes.reminderStatuses[reminder.id] = hasPermission ? 'scheduled' : 'unscheduled';
    if (hasPermission) changes.toSchedule.push({reminder, fireAtMs});
    return;
  }

  // With neither a status nor the server's reminder, the user joined after it was due.
  const status =
    inputs.reminderStatuses[reminder.id] ??
    (serverReminder?.isPresented === false ? 'unscheduled' : 'presented');
  const canPresent = hasPermission || isForeground;
  changes.reminderStatuses[reminder.id] = canPresent ? 'presented' : status;
  if (!canPresent) return;
  // A reminder that is due and still scheduled has an inexact alarm, which may fire after the start.
  const hasFired = status === 'scheduled' && hasPermission && !inputs.scheduledIds.has(reminder.id);
  if (status !== 'presented' && !hasFired) changes.toPresent.push(reminder);
  if (serverReminder?.isPresented === false) changes.presentedIds.push(serverReminder.id);
}

/** Compares the tray with the active notifications and the user's plans. */
export function getTrayChanges(inputs: TrayInputs): TrayChanges {
  const changes: TrayChanges = {
    retainedIds: new Set(),
    toPresent: [],
    toSchedule: [],
    presentedIds: [],
    reminderStatuses: {},
  };
  const items = inputs.notifications.filter(item => item.isActive && item.type !== 'plan_reminder');
  for (const item of items.reverse()) addNotification(changes, inputs, item);
  for (const plan of inputs.plans) addReminder(changes, inputs, plan);
  return changes;
}
