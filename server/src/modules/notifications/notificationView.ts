import {getPlanEndMs, type Language, type Notification} from '@nowish/contract';
import {getTranslator} from '../../i18n';
import type {NotificationRow} from './queries';

/** The regional variant in which each language is translated. */
const LOCALES: Record<Language, string> = {en: 'en', es: 'es-419', pt: 'pt-BR'};

const DATE_OPTIONS = {
  time: {},
  // An absolute date, because the list shows the same text on later days.
  dateTime: {weekday: 'short', day: 'numeric', month: 'short'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Creating a formatter costs far more than the rest of a notification.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatTime(
  {language, hourCycle, timeZone}: NotificationRow,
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

/** Renders the text in the recipient's language and hour cycle, and the plan's time zone. */
export function serializeNotification(row: NotificationRow): Notification {
  const t = getTranslator(row.language);
  const startMs = row.planStartAt.getTime();
  const endMs = getPlanEndMs({startAt: row.planStartAt, durationMin: row.durationMin});
  const values = {
    pitch: row.pitch || t('notifications.untitledPlan'),
    place: row.placeName || t('notifications.unnamedPlace'),
    start: formatTime(row, startMs, 'dateTime'),
    startTime: formatTime(row, startMs, 'time'),
    endTime: formatTime(row, endMs, 'time'),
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
