import type {ArrivalStatus, RsvpState} from '@nowish/contract';
import {sql, type Expression, type NotNull} from 'kysely';
import type {Database, Transaction} from '../../db/database';
import {defineStatement} from '../../db/statement';
import {isAttendeeListed} from '../../access/visibility';
import {buildPublication} from '../../events/publishEvent';
import type {ServerEvent} from '../../events/serverEvent';
import type {UserSummaryRow} from '../users/userSummary';
import {isLiveAt, PLAN_COLUMNS, type PlanRow} from '../../db/planRow';

export interface RsvpChange {
  planId: string;
  userId: string;
  state: RsvpState;
  now: Date;
}

interface AttendeePageQuery {
  planId: string;
  viewerId: string;
  afterPlanVersion: number | undefined;
  limit: number;
}

type AttendedPlanRow = PlanRow & {attendeeId: string};

/** Writes an RSVP and the plan's `going_count`, and publishes `event`. Requires the plan lock. */
export const upsertRsvp = defineStatement<
  RsvpChange & {event: ServerEvent},
  {isFirstJoin: boolean}
>(
  'upsert_rsvp',
  // Every subquery reads the snapshot from before this statement's writes.
  bind => sql`
    with changed_plan as (
      update plans set
        going_count = going_count + (${bind('state')} = 'going')::integer - (
          select count(*) from rsvps
          where plan_id = plans.id and user_id = ${bind('userId')} and state = 'going'
        ),
        version = version + 1,
        updated_at = ${bind('now')}
      where id = ${bind('planId')}
      returning id, host_id, version
    ), changed_rsvp as (
      insert into rsvps (plan_id, user_id, plan_version, state, changed_at)
      select id, ${bind('userId')}, version, ${bind('state')}, ${bind('now')} from changed_plan
      on conflict (plan_id, user_id) do update set
        plan_version = excluded.plan_version,
        state = excluded.state,
        arrival_status = null,
        changed_at = excluded.changed_at
    ), deleted_alert as (
      delete from capacity_alerts where plan_id = ${bind('planId')} and user_id = ${bind('userId')}
    )
    select ${buildPublication(bind('event'))}, not exists (
      select from rsvps where plan_id = changed_plan.id and user_id <> changed_plan.host_id
    ) as is_first_join
    from changed_plan`,
);

export async function findAttendeeIds(database: Database, planId: string): Promise<string[]> {
  const rsvps = await database
    .selectFrom('rsvps')
    .select('userId')
    .where('planId', '=', planId)
    .where('state', '=', 'going')
    .execute();
  return rsvps.map(rsvp => rsvp.userId);
}

export async function findRsvpState(
  database: Database,
  planId: string,
  userId: string,
): Promise<RsvpState | undefined> {
  const rsvp = await database
    .selectFrom('rsvps')
    .select('state')
    .where('planId', '=', planId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return rsvp?.state;
}

export function findListedAttendees(
  database: Database,
  {planId, viewerId, afterPlanVersion = -1, limit}: AttendeePageQuery,
): Promise<(UserSummaryRow & {planVersion: number})[]> {
  return database
    .selectFrom('plans')
    .innerJoin('rsvps', 'rsvps.planId', 'plans.id')
    .innerJoin('users', 'users.id', 'rsvps.userId')
    .select(['users.id', 'displayName', 'photoMediaId', 'planVersion'])
    .where('plans.id', '=', planId)
    .where('state', '=', 'going')
    .where('planVersion', '>', afterPlanVersion)
    .where(isAttendeeListed(viewerId))
    .orderBy('planVersion')
    .limit(limit + 1)
    .$narrowType<{displayName: NotNull}>()
    .execute();
}

export async function updateArrivalStatus(
  transaction: Transaction,
  planId: string,
  userId: string,
  arrivalStatus: ArrivalStatus | null,
): Promise<void> {
  await transaction
    .updateTable('rsvps')
    .set({arrivalStatus})
    .where('planId', '=', planId)
    .where('userId', '=', userId)
    .execute();
}

export async function clearArrivalStatuses(
  transaction: Transaction,
  planId: string,
): Promise<void> {
  await transaction
    .updateTable('rsvps')
    .set({arrivalStatus: null})
    .where('planId', '=', planId)
    .where('arrivalStatus', 'is not', null)
    .execute();
}

/**
 * Locks, in id order, the live plans with a `going` RSVP that matches `condition`. The caller holds
 * the locks of those attendees, so that no further RSVP can start to match.
 */
export async function lockAttendedPlans(
  transaction: Transaction,
  condition: Expression<boolean>,
  now: Date,
): Promise<AttendedPlanRow[]> {
  const query = sql<AttendedPlanRow>`
    select ${PLAN_COLUMNS}, rsvps.user_id as attendee_id
    from plans join rsvps on rsvps.plan_id = plans.id
    where rsvps.state = 'going' and ${isLiveAt(now)} and (${condition})
    order by plans.id`;
  await sql`${query} for no key update of plans`.execute(transaction);
  // A new snapshot includes any removal that committed while this transaction waited for a lock.
  return (await query.execute(transaction)).rows;
}

/** Deletes every RSVP of a user who has withdrawn from live plans, and corrects the counts. */
export async function deleteUserRsvps(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const attendedPlanIds = sql`select plan_id from rsvps where user_id = ${userId} and state = 'going'`;
  await sql`select from plans where id in (${attendedPlanIds}) order by id for no key update`.execute(
    transaction,
  );
  await sql`
    update plans set going_count = going_count - 1, version = version + 1, updated_at = ${now}
    where id in (${attendedPlanIds})`.execute(transaction);
  await transaction.deleteFrom('rsvps').where('userId', '=', userId).execute();
}
