import {getPlanEndMs, isolateText, type Notification} from '@nowish/contract';
import {LOCALES, getTranslator} from '../../i18n';
import {getNotificationDeepLink} from './notificationLinks';
import {NOTIFICATION_TYPES} from './notificationTypes';
import type {NotificationRow, PlanTextRow} from './queries';

const DATE_OPTIONS = {
  time: {},
  // An absolute date, because the list shows the same text on later days.
  dateTime: {weekday: 'short', day: 'numeric', month: 'short'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Creating a formatter costs far more than the rest of a notification.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatTime(
  {language, hourCycle, timeZone}: Pick<PlanTextRow, 'language' | 'hourCycle'> & {timeZone: string},
  timeMs: number,
  format: keyof typeof DATE_OPTIONS,
): string {
  const key = `${language}:${hourCycle}:${timeZone}:${format}`;
  const formatter =
    formatterCache.get(key) ??
    new Intl.DateTimeFormat(LOCALES[language], {
      ...DATE_OPTIONS[format],
      hour: hourCycle === 'h23' ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle,
      timeZone,
    });
  formatterCache.set(key, formatter);
  return formatter.format(timeMs);
}

/** Returns a plan's values for a text, in the recipient's hour cycle and the plan's time zone. */
export function getPlanTextValues(row: PlanTextRow): Record<string, string> {
  const {planStartAt: startAt, durationMin, timeZone} = row;
  if (startAt === null || durationMin === null || timeZone === null) return {};
  const t = getTranslator(row.language);
  const options = {language: row.language, hourCycle: row.hourCycle, timeZone};
  return {
    pitch: isolateText(row.pitch || t('notifications.untitledPlan')),
    place: isolateText(row.placeName || t('notifications.unnamedPlace')),
    start: formatTime(options, startAt.getTime(), 'dateTime'),
    startTime: formatTime(options, startAt.getTime(), 'time'),
    endTime: formatTime(options, getPlanEndMs({startAt, durationMin}), 'time'),
  };
}

export function serializeNotification(row: NotificationRow): Notification {
  const t = getTranslator(row.language);
  const values = {
    // i18next prefers the key with this suffix.
    context: row.variant ?? undefined,
    name: isolateText(row.actorName ?? t('notifications.unnamedPerson')),
    group: isolateText(row.groupName || (row.groupId ? t('notifications.unnamedGroup') : '')),
    text: isolateText(row.messageText ?? t('notifications.photo')),
    goingCount: row.goingCount,
    minimumCount: row.minimumCount,
    ...getPlanTextValues(row),
  };
  return {
    id: row.id,
    collapseId: row.collapseId,
    type: row.type,
    planId: row.planId,
    groupId: row.groupId,
    title: t(`notifications.${row.type}.title`, values),
    body: t(`notifications.${row.type}.body`, values),
    url: getNotificationDeepLink(row),
    channel: NOTIFICATION_TYPES[row.type].channel,
    isRead: row.status === 'read',
    isActive: row.status === 'active',
    isSilent: row.isThrottled,
    isAcknowledged: row.isAcknowledged,
    createdAt: row.createdAt.toISOString(),
  };
}
