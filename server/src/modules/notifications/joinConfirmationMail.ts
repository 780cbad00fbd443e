import {getPlanShareUrl} from '@nowish/contract';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import {getTranslator} from '../../i18n';
import {RecipientRejectedError, type Mail} from '../../mail/mailer';
import {getPlanTextValues} from './notificationView';
import type {PlanTextRow} from './queries';
import {isToggleEnabled} from './rules';
import {getUnsubscribeLink} from './unsubscribe';

interface JoinConfirmation {
  userId: string;
  planId: string;
  calendarFile: string;
}

export function getCalendarAttachments(calendarFile: string): Mail['attachments'] {
  return [{filename: 'plan.ics', contentType: 'text/calendar', content: calendarFile}];
}

/** Mails an attendee once per plan. After a rejection, a later call sends the mail. */
export async function sendJoinConfirmationMail(
  {config, database, mailer}: ServerContext,
  {userId, planId, calendarFile}: JoinConfirmation,
): Promise<void> {
  const isOwnRsvp = sql`rsvps.plan_id = ${planId} and rsvps.user_id = ${userId}`;
  const {rows} = await sql<PlanTextRow & {email: string}>`
    update rsvps set is_confirmation_mailed = true
    from plans, users
    where ${isOwnRsvp} and state = 'going' and not is_confirmation_mailed
      and plans.id = rsvps.plan_id and plans.is_live
      and users.id = rsvps.user_id and ${isToggleEnabled('email')}
    returning email, language, hour_cycle, pitch, place_name, start_at as plan_start_at,
      duration_min, time_zone`.execute(database);
  const [row] = rows;
  if (!row) return;

  const t = getTranslator(row.language);
  const values = getPlanTextValues(row);
  const subject = t('joinConfirmationMail.title', values);
  try {
    await mailer.sendMail({
      to: row.email,
      language: row.language,
      subject,
      heading: subject,
      paragraphs: [t('joinConfirmationMail.body', values), t('joinConfirmationMail.calendar')],
      action: {
        label: t('notificationMail.openPlan'),
        url: getPlanShareUrl(config.publicUrl, planId),
      },
      footnote: t('joinConfirmationMail.footnote'),
      unsubscribe: getUnsubscribeLink(config, t, userId),
      attachments: getCalendarAttachments(calendarFile),
    });
  } catch (error) {
    if (error instanceof RecipientRejectedError) return;
    await sql`update rsvps set is_confirmation_mailed = false where ${isOwnRsvp}`.execute(database);
    throw error;
  }
}
