import type {TrustSignals} from '@nowish/contract';
import {sql, type Expression} from 'kysely';
import {buildTrustCounts} from '../../access/planHistory';
import {buildAccessLevel, isPlanVisible} from '../../access/planPolicy';
import type {RequestContext} from '../../context';
import type {Database, Transaction} from '../../db/database';
import type {Tables} from '../../db/tables';
import type {UserSummaryRow} from '../users/userSummary';

// A user waits for a plan with a join request, a capacity alert, or both.

interface PlanUser {
  planId: string;
  userId: string;
}

interface JoinRequestContent {
  note: string | null;
  guestCount: number;
}

interface JoinRequestRow extends JoinRequestContent, UserSummaryRow, TrustSignals {
  createdAt: Date;
}

/** True for an open `join_requests` row of the `plans` row. One that a block hides counts as withdrawn. */
export const IS_REQUEST_PENDING = sql<boolean>`(
  join_requests.plan_id = plans.id and join_requests.closed_at is null
  and ${isPlanVisible(sql.ref('joinRequests.userId'))}
)`;

/** The `plan_id` and `user_id` of each capacity alert and open join request. */
export const WAITING_USERS = sql`(
  select plan_id, user_id from capacity_alerts
  union all select plan_id, user_id from join_requests where closed_at is null
)`;

/** Returns false if the alert exists. */
export async function insertCapacityAlert(
  transaction: Transaction,
  alert: Tables['capacityAlerts'],
): Promise<boolean> {
  const {numInsertedOrUpdatedRows} = await transaction
    .insertInto('capacityAlerts')
    .values(alert)
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

/** Returns false if no alert meets `condition`. */
export async function deleteCapacityAlerts(
  database: Database,
  condition: Expression<boolean>,
): Promise<boolean> {
  const result = await database
    .deleteFrom('capacityAlerts')
    .where(condition)
    .executeTakeFirstOrThrow();
  return result.numDeletedRows > 0;
}

/** Matches the rows of one plan and one user, in any table that has both columns. */
export function isPlanUser({planId, userId}: PlanUser): Expression<boolean> {
  return sql`(plan_id = ${planId} and user_id = ${userId})`;
}

export async function findCapacityAlertUserIds(
  database: Database,
  planId: string,
): Promise<string[]> {
  const alerts = await database
    .selectFrom('capacityAlerts')
    .select('userId')
    .where('planId', '=', planId)
    .execute();
  return alerts.map(alert => alert.userId);
}

export async function findWaitingUserIds(
  database: Database,
  planId: string,
  condition: Expression<boolean> = sql`true`,
): Promise<string[]> {
  const {rows} = await sql<{userId: string}>`
    select distinct waiting.user_id from plans join ${WAITING_USERS} waiting on plan_id = plans.id
    where plans.id = ${planId} and ${condition}`.execute(database);
  return rows.map(row => row.userId);
}

/** Omits a user from whom only a block hides the plan, since the block can be lifted. */
export function findWaitingUserIdsWithoutAccess(
  database: Database,
  planId: string,
): Promise<string[]> {
  const accessLevel = buildAccessLevel(sql`waiting.user_id`, {isHiddenByBlock: sql`false`});
  return findWaitingUserIds(database, planId, sql`${accessLevel} = 'none'`);
}

export function findPendingRequest(
  database: Database,
  {planId, userId}: PlanUser,
): Promise<JoinRequestContent | undefined> {
  return database
    .selectFrom(['plans', 'joinRequests'])
    .select(['note', 'guestCount'])
    .where('plans.id', '=', planId)
    .where('userId', '=', userId)
    .where(IS_REQUEST_PENDING)
    .executeTakeFirst();
}

export async function findPendingRequests(
  {database, userId, now}: RequestContext,
  planId: string,
  cursor: [createdAt: Date, userId: string] | undefined,
  rowLimit: number,
): Promise<JoinRequestRow[]> {
  const {rows} = await sql<JoinRequestRow>`
    select users.id, display_name, photo_media_id, note, guest_count, request.created_at, counts.*,
      to_char(users.created_at at time zone 'UTC', 'YYYY-MM') as joined_month
    from (
      select join_requests.* from plans, join_requests
      where plans.id = ${planId} and ${IS_REQUEST_PENDING}
        and ${cursor ? sql`(join_requests.created_at, user_id) > (${sql.join(cursor)})` : sql`true`}
      order by join_requests.created_at, user_id
      limit ${rowLimit}
    ) request
    join users on users.id = request.user_id,
    lateral (${buildTrustCounts(userId, sql`request.user_id`, now)}) counts
    order by request.created_at, users.id`.execute(database);
  return rows;
}

/** Reuses a closed request with the same note, so that asking and withdrawing adds no rows. */
export async function openJoinRequest(
  transaction: Transaction,
  {planId, userId, note, guestCount}: PlanUser & JoinRequestContent,
  now: Date,
): Promise<void> {
  await sql`
    with reopened as (
      update join_requests set closed_at = null, guest_count = ${guestCount}, created_at = ${now}
      where id = (
        select id from join_requests
        where ${isPlanUser({planId, userId})} and note is not distinct from ${note} limit 1
      )
      returning id
    )
    insert into join_requests (plan_id, user_id, note, guest_count, created_at)
    select ${planId}, ${userId}, ${note}, ${guestCount}, ${now}
    where not exists (select from reopened)`.execute(transaction);
}

/** Returns the plan id of each request that was open. */
export async function closeJoinRequests(
  transaction: Transaction,
  condition: Expression<boolean>,
  now: Date,
): Promise<string[]> {
  const requests = await transaction
    .updateTable('joinRequests')
    .set({closedAt: now})
    .where(condition)
    .where('closedAt', 'is', null)
    .returning('planId')
    .execute();
  return requests.map(request => request.planId);
}
