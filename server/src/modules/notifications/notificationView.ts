import type {Notification} from '@nowish/contract';
import {DateTime} from 'luxon';
import {getTranslator} from '../../i18n';
import type {NotificationRow} from './queries';

// An absolute date, because the list shows the same text on later days.
const START_FORMAT: Intl.DateTimeFormatOptions = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
};

/** Renders the text in the recipient's language and the plan's time zone. */
export function serializeNotification(row: NotificationRow): Notification {
  const t = getTranslator(row.language);
  const start = DateTime.fromJSDate(row.planStartAt, {zone: row.timeZone}).setLocale(row.language);
  const values = {
    pitch: row.pitch || t('notifications.untitledPlan'),
    place: row.placeName || t('notifications.unnamedPlace'),
    start: start.toLocaleString(START_FORMAT),
    startTime: start.toLocaleString(DateTime.TIME_SIMPLE),
    endTime: start.plus({minutes: row.durationMin}).toLocaleString(DateTime.TIME_SIMPLE),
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
