import {LIMITS} from '@nowish/contract';
import {sql} from 'kysely';
import {splitIntoChunks} from '../../collections';
import type {OperationContext} from '../../context';
import {defineNotificationUpsert} from './notificationUpsert';
import {hasAppSession} from './rules';

const PLAN_BATCH_SIZE = 200;
const REMINDER_LEAD = sql`make_interval(mins => ${sql.lit(LIMITS.reminderLeadMinutes)})`;
const MAIL_REMINDER_LEAD = sql`interval '1 hour'`;

const upsertReminders = defineNotificationUpsert<{planIds: string[]; now: Date}>(
  'plan_reminder',
  bind => sql`
    select rsvps.user_id, rsvps.plan_id, null::uuid, null::uuid, null::integer, null, is_mailed
    from plans join rsvps on rsvps.plan_id = plans.id and rsvps.state = 'going', lateral (
      select rsvps.changed_at <= plans.start_at - ${MAIL_REMINDER_LEAD}
        and not ${hasAppSession(sql.ref('rsvps.userId'), bind('now'))} as is_mailed
      offset 0
    ) recipient
    where plans.id = any(${bind('planIds')})
      and (is_mailed or plans.start_at - ${REMINDER_LEAD} between rsvps.changed_at and ${bind('now')})
      and not exists (
        select from notifications
        where plan_id = plans.id and user_id = rsvps.user_id and type = 'plan_reminder'
          and plan_start_at = plans.start_at
      )`,
);

/** Writes one reminder per attendee and start time. Without an app session it is earlier, and mailed. */
export async function writeReminders({database, now}: OperationContext): Promise<void> {
  const duePlans = await database
    .selectFrom('plans')
    .select('id')
    .where(sql<boolean>`is_live`)
    .where('startAt', '>', now)
    .where('startAt', '<=', sql<Date>`${now}::timestamptz + ${MAIL_REMINDER_LEAD}`)
    .execute();
  for (const plans of splitIntoChunks(duePlans, PLAN_BATCH_SIZE)) {
    await upsertReminders(database, {planIds: plans.map(plan => plan.id), now});
  }
}
