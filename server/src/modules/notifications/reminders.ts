import {LIMITS} from '@nowish/contract';
import {sql} from 'kysely';
import type {OperationContext} from '../../context';
import {splitIntoChunks} from '../../collections';
import {defineNotificationUpsert} from './notificationUpsert';

const PLAN_BATCH_SIZE = 200;
const REMINDER_LEAD = sql`make_interval(mins => ${sql.lit(LIMITS.reminderLeadMinutes)})`;

const upsertReminders = defineNotificationUpsert<{planIds: string[]; now: Date}>(
  'upsert_reminders',
  bind => sql`
    select 'plan_reminder' as type, rsvps.plan_id, rsvps.user_id, null::uuid as actor_id,
      null::integer as message_sequence_number, false as is_time_critical
    from plans join rsvps on rsvps.plan_id = plans.id and rsvps.state = 'going'
    where plans.id = any(${bind('planIds')})
      and rsvps.changed_at <= plans.start_at - ${REMINDER_LEAD}
      and not exists (
        select from notifications
        where plan_id = plans.id and user_id = rsvps.user_id and type = 'plan_reminder'
          and plan_start_at = plans.start_at
      )`,
);

/** Writes the list entry, once per start time. The device schedules the visible reminder itself. */
export async function writeReminders({database, now}: OperationContext): Promise<void> {
  const duePlans = await database
    .selectFrom('plans')
    .select('id')
    .where(sql<boolean>`is_live`)
    .where('startAt', '>', now)
    .where('startAt', '<=', sql<Date>`${now}::timestamptz + ${REMINDER_LEAD}`)
    .execute();
  for (const plans of splitIntoChunks(duePlans, PLAN_BATCH_SIZE)) {
    await upsertReminders(database, {planIds: plans.map(plan => plan.id), now});
  }
}
