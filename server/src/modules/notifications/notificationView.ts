import {MINUTE_MS, type Notification} from '@nowish/contract';
import {getTranslator} from '../../i18n';
import type {NotificationRow} from './queries';

const TIME_FORMATS = {
  time: {hour: 'numeric', minute: '2-digit'},
  // An absolute date, because the list shows the same text on later days.
  dateTime: {weekday: 'short', day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Creating a formatter costs far more than the rest of a notification.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatTime(
  {language, timeZone}: NotificationRow,
  timeMs: number,
  format: keyof typeof TIME_FORMATS,
): string {
  const key = `${language}:${timeZone}:${format}`;
  const formatter =
    formatterCache.get(key) ??
    new Intl.DateTimeFormat(language, {...TIME_FORMATS[format], timeZone});
  formatterCache.set(key, formatter);
  return formatter.format(timeMs);
}

/** Renders the text in the recipient's language and the plan's time zone. */
export function serializeNotification(row: NotificationRow): Notification {
  const t = getTranslator(row.language);
  const startMs = row.planStartAt.getTime();
  const values = {
    pitch: row.pitch || t('notifications.untitledPlan'),
    place: row.placeName || t('notifications.unnamedPlace'),
    start: formatTime(row, startMs, 'dateTime'),
    startTime: formatTime(row, startMs, 'time'),
    endTime: formatTime(row, startMs + row.durationMin * MINUTE_MS, 'time'),
    name: row.actorName,
    text: row.messageText ?? t('notifications.photo'),
  };
  return {
    id: row.id,
    type: row.type,
    planId: row.planId,
    title: t(`notifications.${row.type}.title`, values),
    body: t(`notifications.${row.type}.body`, values),
    isRead: row.isRead,
    createdAt: row.createdAt.toISOString(),
  };
}
