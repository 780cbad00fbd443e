import {sql, type Expression, type NotNull, type Updateable} from 'kysely';
import {isAttendeeListed} from '../../access/planPolicy';
import type {Database, Transaction} from '../../db/database';
import {isLiveAt, PLAN_COLUMNS, type PlanRow} from '../../db/planRow';
import type {Tables} from '../../db/tables';
import type {AttendeeRow} from './viewQueries';

interface AttendeePageQuery {
  planId: string;
  viewerId: string;
  afterPlanVersion: number | undefined;
  limit: number;
}

export async function findAttendeeIds(database: Database, planId: string): Promise<string[]> {
  const rsvps = await database
    .selectFrom('rsvps')
    .select('userId')
    .where('planId', '=', planId)
    .where('state', '=', 'going')
    .execute();
  return rsvps.map(rsvp => rsvp.userId);
}

export function findListedAttendees(
  database: Database,
  {planId, viewerId, afterPlanVersion = -1, limit}: AttendeePageQuery,
): Promise<(AttendeeRow & {planVersion: number})[]> {
  return database
    .selectFrom('plans')
    .innerJoin('rsvps', 'rsvps.planId', 'plans.id')
    .innerJoin('users', 'users.id', 'rsvps.userId')
    .select(['users.id', 'displayName', 'photoMediaId', 'guestCount', 'planVersion'])
    .where('plans.id', '=', planId)
    .where('state', '=', 'going')
    .where('planVersion', '>', afterPlanVersion)
    .where(isAttendeeListed(viewerId))
    .orderBy('planVersion')
    .limit(limit + 1)
    .$narrowType<{displayName: NotNull}>()
    .execute();
}

export async function updateRsvp(
  transaction: Transaction,
  planId: string,
  userId: string,
  columns: Pick<Updateable<Tables['rsvps']>, 'arrivalStatus' | 'isRemovedByBlock'>,
): Promise<void> {
  await transaction
    .updateTable('rsvps')
    .set(columns)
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
): Promise<PlanRow[]> {
  const query = sql<PlanRow>`
    select ${PLAN_COLUMNS}
    from plans join rsvps on rsvps.plan_id = plans.id
    where rsvps.state = 'going' and ${isLiveAt(now)} and (${condition})
    order by plans.id`;
  await sql`${query} for no key update of plans`.execute(transaction);
  // A new snapshot includes any removal that committed while this transaction waited for a lock.
  return (await query.execute(transaction)).rows;
}

/** Returns the ids of the plans concerned, in order. A user who had a seat counts as having left. */
export async function revertBlockRemovals(
  transaction: Transaction,
  {blockerId, blockedId}: {blockerId: string; blockedId: string},
): Promise<string[]> {
  const isRemovedByBlock = sql`
    user_id = ${blockedId} and state = 'removed' and is_removed_by_block
    and (select host_id from plans where id = plan_id) = ${blockerId}`;
  const {rows} = await sql<{planId: string}>`
    with updated as (
      update rsvps set state = 'left', is_removed_by_block = false
      where ${isRemovedByBlock} and has_joined returning plan_id
    ), deleted as (
      delete from rsvps where ${isRemovedByBlock} and not has_joined returning plan_id
    )
    select plan_id from updated union all select plan_id from deleted order by plan_id`.execute(
    transaction,
  );
  return rows.map(row => row.planId);
}

/** Deletes the RSVPs and invitations of a user who has withdrawn from live plans, and corrects past counts. */
export async function deleteUserAttendance(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const isAttended = sql`plan_id = plans.id and user_id = ${userId} and state = 'going'`;
  await sql`select from plans, rsvps where ${isAttended} order by id for no key update of plans`.execute(
    transaction,
  );
  await sql`
    update plans set going_count = going_count - 1 - guest_count, version = version + 1, updated_at = ${now}
    from rsvps where ${isAttended}`.execute(transaction);
  for (const tableName of ['rsvps', 'planInvitees', 'linkHolders'] as const)
    await transaction.deleteFrom(tableName).where('userId', '=', userId).execute();
}
