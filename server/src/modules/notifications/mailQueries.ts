import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../db/database';
import {defineStatement} from '../../db/statement';
import {buildNotificationRows, type NotificationRow} from './queries';
import {hasAppSession, isChatTimeCritical, isToggleEnabled} from './rules';

// Longer than a send to a relay that answers each command just within its timeout.
const LEASE_DURATION = sql`interval '10 minutes'`;
const RETRY_DELAY = sql`interval '2 minutes'`;
export const MAIL_REPEAT_INTERVAL = sql`interval '15 minutes'`;

export interface MailRow extends NotificationRow {
  email: string;
  hasAppSession: boolean;
}

/**
 * Leases due notifications by postponing them: no other instance takes them, and a crash makes
 * them due again. Nearby alerts come last, so that a large fan-out delays nothing else.
 */
export async function leaseDueMail(
  database: Database,
  limit: number,
  now: Date,
): Promise<string[]> {
  const {rows} = await sql<{id: string}>`
    update notifications set mail_due_at = ${now}::timestamptz + ${LEASE_DURATION}
    where id = any(array(
      select id from notifications where mail_due_at <= ${now}
      order by type = 'nearby_plan', mail_due_at
      limit ${limit} for no key update skip locked
    ))
    returning id`.execute(database);
  return rows.map(row => row.id);
}

/** Returns those of the notifications that still need a mail, and whose recipient accepts mail. */
export const findMailRows = defineStatement<{notificationIds: string[]; now: Date}, MailRow>(
  'select_notification_mail',
  bind => {
    const source = sql`select * from notifications where id = any(${bind('notificationIds')})`;
    return sql`
      select notification.*, users.email,
        ${hasAppSession(sql.ref('users.id'), bind('now'))} as has_app_session
      from ${buildNotificationRows(source, bind('now'))} notification
      join users on users.id = notification.user_id
      left join plans on plans.id = notification.plan_id
      where status = 'active' and ${isToggleEnabled('email')}
        and (type <> 'chat_message' or ${isChatTimeCritical(bind('now'))})`;
  },
);

export async function cancelMail(database: Database, notificationId: string): Promise<void> {
  await database
    .updateTable('notifications')
    .set({mailDueAt: null})
    .where('id', '=', notificationId)
    .execute();
}

/** Matches the row also after a replacement during the send, which changes its id. */
function isSameOrReplacement({userId, collapseId}: MailRow): RawBuilder<boolean> {
  return sql`(user_id = ${userId} and collapse_id = ${collapseId})`;
}

export async function scheduleMailRetry(
  database: Database,
  row: MailRow,
  now: Date,
): Promise<void> {
  await sql`
    update notifications set mail_due_at = ${now}::timestamptz + ${RETRY_DELAY}
    where ${isSameOrReplacement(row)} and mail_due_at is not null`.execute(database);
}

/** The mail of a replacement stays due. */
export async function recordSentMail(database: Database, row: MailRow, now: Date): Promise<void> {
  const nextMailAllowedAt = sql`${now}::timestamptz + ${MAIL_REPEAT_INTERVAL}`;
  await sql`
    update notifications set
      next_mail_allowed_at = ${nextMailAllowedAt},
      mail_due_at = case when id <> ${row.id} and mail_due_at is not null then ${nextMailAllowedAt} end
    where ${isSameOrReplacement(row)}`.execute(database);
}
