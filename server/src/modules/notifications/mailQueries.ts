import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {ACKNOWLEDGEMENT_TIMEOUT} from './notificationUpsert';
import {NOTIFICATION_COLUMNS, VISIBLE_NOTIFICATIONS, type NotificationRow} from './queries';
import {isChatTimeCritical, isObsolete, isToggleEnabled} from './rules';

const RETRY_DELAY = sql`interval '2 minutes'`;
const CHAT_MAIL_INTERVAL = sql`interval '15 minutes'`;

export interface MailRow extends NotificationRow {
  email: string;
  collapseId: string;
}

/**
 * Leases due notifications by postponing them: no other instance takes them, and a failure or a
 * crash makes them due again. Nearby alerts come last, so that a large fan-out delays nothing else.
 */
export async function leaseDueMail(
  database: Database,
  limit: number,
  now: Date,
): Promise<string[]> {
  const {rows} = await sql<{id: string}>`
    update notifications set mail_due_at = ${now}::timestamptz + ${RETRY_DELAY}
    where id = any(array(
      select id from notifications where mail_due_at <= ${now}
      order by type = 'nearby_plan', mail_due_at
      limit ${limit} for no key update skip locked
    ))
    returning id`.execute(database);
  return rows.map(row => row.id);
}

/** Returns those of the notifications that still need a mail, and whose recipient accepts mail. */
export async function findMailRows(
  database: Database,
  notificationIds: string[],
  now: Date,
): Promise<MailRow[]> {
  const {rows} = await sql<MailRow>`
    select ${NOTIFICATION_COLUMNS}, notifications.collapse_id, users.email ${VISIBLE_NOTIFICATIONS}
      and notifications.id = any(${notificationIds})
      and not ${isObsolete(now)}
      and ${isToggleEnabled('email')}
      and (notifications.type <> 'chat_message' or ${isChatTimeCritical(now)})
  `.execute(database);
  return rows;
}

export async function cancelMail(database: Database, notificationId: string): Promise<void> {
  await database
    .updateTable('notifications')
    .set({mailDueAt: null})
    .where('id', '=', notificationId)
    .execute();
}

/** Matches the collapse key, because a replacement may have changed the id. Its mail stays due. */
export async function recordSentMail(database: Database, row: MailRow, now: Date): Promise<void> {
  const sentAt = sql`${now}::timestamptz`;
  const nextMailAllowedAt =
    row.type === 'chat_message' ? sql`${sentAt} + ${CHAT_MAIL_INTERVAL}` : sentAt;
  await sql`
    update notifications set
      next_mail_allowed_at = ${nextMailAllowedAt},
      mail_due_at = case when id <> ${row.id} and mail_due_at is not null
        then greatest(${sentAt} + ${ACKNOWLEDGEMENT_TIMEOUT}, ${nextMailAllowedAt})
      end
    where (plan_id, user_id, type, collapse_id)
      = (${row.planId}, ${row.userId}, ${row.type}, ${row.collapseId})
  `.execute(database);
}
