import type {ServerContext} from '../../context';
import {getTranslator} from '../../i18n';
import type {Job} from '../../jobs/jobQueue';
import {RecipientRejectedError, type Mail} from '../../mail/mailer';
import {getPlanCalendar} from '../calendar/service';
import {getCalendarAttachments} from './joinConfirmationMail';
import {
  cancelMail,
  findMailRows,
  leaseDueMail,
  recordSentMail,
  scheduleMailRetry,
  type MailRow,
} from './mailQueries';
import {getMailAction} from './notificationLinks';
import {serializeNotification} from './notificationView';
import {getUnsubscribeLink} from './unsubscribe';

// Also the number of concurrent SMTP connections.
const MAIL_BATCH_SIZE = 10;

async function createMail({config, database}: ServerContext, row: MailRow): Promise<Mail> {
  const {type, planId, userId, language} = row;
  const t = getTranslator(language);
  const calendarFile =
    type === 'join_approved' &&
    planId &&
    (await getPlanCalendar({config, database, language, userId}, planId));
  const {title, body} = serializeNotification(row);
  return {
    to: row.email,
    language,
    subject: type === 'chat_message' ? t('notificationMail.chatSubject', {pitch: title}) : title,
    heading: title,
    paragraphs: calendarFile ? [body, t('joinConfirmationMail.calendar')] : [body],
    action: getMailAction(config, t, row),
    footnote: t(row.hasAppSession ? 'notificationMail.footnote' : 'notificationMail.noAppFootnote'),
    unsubscribe: getUnsubscribeLink(config, t, userId),
    ...(calendarFile && {attachments: getCalendarAttachments(calendarFile)}),
  };
}

async function sendNotificationMail(context: ServerContext, row: MailRow): Promise<void> {
  const {clock, database, mailer} = context;
  try {
    await mailer.sendMail(await createMail(context, row));
  } catch (error) {
    if (error instanceof RecipientRejectedError) return cancelMail(database, row.id);
    await scheduleMailRetry(database, row, clock.now());
    throw error;
  }
  await recordSentMail(database, row, clock.now());
}

/** Mails the time-critical notifications that no device acknowledged in time. */
export async function sendDueMail(context: ServerContext): Promise<void> {
  const {clock, database, logger} = context;
  for (;;) {
    // Read per batch, because a run with a backlog can last longer than a lease.
    const now = clock.now();
    const notificationIds = await leaseDueMail(database, MAIL_BATCH_SIZE, now);
    if (notificationIds.length === 0) return;
    const rows = await findMailRows(database, {notificationIds, now});
    const results = await Promise.allSettled(
      notificationIds.map(notificationId => {
        const row = rows.find(({id}) => id === notificationId);
        return row ? sendNotificationMail(context, row) : cancelMail(database, notificationId);
      }),
    );
    const failures = results.filter(result => result.status === 'rejected');
    for (const {reason} of failures) logger.error({err: reason}, 'Notification mail failed');
    // A whole batch fails when SMTP is down. The next run retries it.
    if (failures.length === results.length) return;
  }
}

/** Runs on `notification_mail_due`, so that an account with no app does not wait for the sweep. */
export const immediateMailJob: Job = {name: 'send-immediate-notification-mail', run: sendDueMail};
