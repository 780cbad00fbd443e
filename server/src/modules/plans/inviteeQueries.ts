import {LIMITS} from '@nowish/contract';
import {sql, type Expression, type NotNull} from 'kysely';
import {isGroupMember} from '../../access/groupPolicy';
import {isPlanVisible, PLAN_RELATIONS} from '../../access/planPolicy';
import {buildRsvpState, isUserActive, isUserVisible} from '../../access/visibility';
import type {Database, Transaction} from '../../db/database';
import type {UserSummaryRow} from '../users/userSummary';

/** Copies the attendees, the invitees and the removals of a new plan's predecessor. */
export async function copyInvitees(
  transaction: Transaction,
  planId: string,
  now: Date,
): Promise<void> {
  // A member is invited through the group, so that leaving it ends the invitation.
  await sql`
    with copied_removal as (
      insert into rsvps (plan_id, user_id, plan_version, state, has_joined, is_removed_by_block, changed_at)
      select plans.id, user_id, 0, state, false, is_removed_by_block, ${now}
      from plans join rsvps on rsvps.plan_id = plans.previous_plan_id
      where plans.id = ${planId} and state = 'removed'
    )
    insert into plan_invitees (plan_id, user_id, missed_count)
    select plans.id, candidate.user_id, candidate.missed_count
    from plans join plans previous on previous.id = plans.previous_plan_id,
    lateral (
      select user_id, case
        when state = 'going' then 0 else missed_count + (previous.cancelled_at is null)::integer
      end as missed_count
      from (select * from rsvps where plan_id = previous.id) rsvp
      full join (select * from plan_invitees where plan_id = previous.id) invitee using (user_id)
      where state is distinct from 'removed' and is_stopped is not true
    ) candidate
    join users on users.id = candidate.user_id
    where plans.id = ${planId} and candidate.missed_count < ${LIMITS.series.missedPlanCount}
      and users.id <> plans.host_id and ${isUserActive()}
      and not ${isGroupMember(sql`users.id`, sql`plans.group_id`)}`.execute(transaction);
}

/** Writes the row that `copyInvitees` would have, had the removal preceded the plan. */
export async function insertCarriedRemoval(
  transaction: Transaction,
  {planId, userId}: {planId: string; userId: string},
  now: Date,
): Promise<void> {
  await sql`
    insert into rsvps (plan_id, user_id, plan_version, state, has_joined, changed_at)
    values (${planId}, ${userId}, 0, 'removed', false, ${now})`.execute(transaction);
}

/** Locks the matching plans in id order, and returns the ids of those that the user can see. */
export async function lockVisiblePlans(
  transaction: Transaction,
  userId: string,
  condition: Expression<boolean>,
): Promise<string[]> {
  const plans = await transaction
    .selectFrom('plans')
    .select('id')
    .where(condition)
    .where(isPlanVisible(userId))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return plans.map(plan => plan.id);
}

/** Affects the matching plans that would carry the user over. It also ends their access by link. */
export async function markInviteeStopped(
  transaction: Transaction,
  userId: string,
  condition: Expression<boolean>,
): Promise<void> {
  await sql`
    with stopped_plan as (
      select id from plans
      where ${condition} and not has_successor
        and exists (select from ${PLAN_RELATIONS} relation where plan_id = plans.id and user_id = ${userId})
    ), deleted_link_holder as (
      delete from link_holders where plan_id in (select id from stopped_plan) and user_id = ${userId}
    )
    insert into plan_invitees (plan_id, user_id, is_stopped) select id, ${userId}, true from stopped_plan
    on conflict (plan_id, user_id) do update set is_stopped = true`.execute(transaction);
}

export function findInvitee(
  database: Database,
  {planId, userId}: {planId: string; userId: string},
): Promise<{isStopped: boolean} | undefined> {
  return database
    .selectFrom('planInvitees')
    .select('isStopped')
    .where('planId', '=', planId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export function findInvitees(
  database: Database,
  {planId, viewerId}: {planId: string; viewerId: string},
  afterUserId: string | undefined,
  rowLimit: number,
): Promise<UserSummaryRow[]> {
  return database
    .selectFrom('plans')
    .innerJoin('planInvitees', 'planInvitees.planId', 'plans.id')
    .innerJoin('users', 'users.id', 'planInvitees.userId')
    .select(['users.id', 'displayName', 'photoMediaId'])
    .where('plans.id', '=', planId)
    .where('isStopped', '=', false)
    .where(sql<boolean>`(${buildRsvpState(sql`users.id`)} = 'left') is not false`)
    .where(isUserVisible(viewerId))
    .where(sql<boolean>`(users.id > ${afterUserId}) is not false`)
    .orderBy('users.id')
    .limit(rowLimit)
    .$narrowType<{displayName: NotNull}>()
    .execute();
}

/** Returns the members of the plan's group who have access to the plan. */
export async function findGroupViewerIds(database: Database, planId: string): Promise<string[]> {
  const {rows} = await sql<{userId: string}>`
    select viewer.user_id from plans join group_members viewer using (group_id)
    where plans.id = ${planId} and ${isPlanVisible(sql`viewer.user_id`)}`.execute(database);
  return rows.map(row => row.userId);
}

/** Returns the invited users who have no RSVP and have not muted the plan's group. */
export async function findInvitationRecipientIds(
  database: Database,
  planId: string,
): Promise<string[]> {
  const {rows} = await sql<{userId: string}>`
    select invitee.user_id from plans, lateral (
      select user_id from plan_invitees where plan_id = plans.id and not is_stopped
      union select user_id from group_members where group_id = plans.group_id and not is_muted
    ) invitee
    where plans.id = ${planId} and ${buildRsvpState(sql`invitee.user_id`)} is null`.execute(
    database,
  );
  return rows.map(row => row.userId);
}
