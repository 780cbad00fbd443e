import type {RsvpState} from '@nowish/contract';
import {sql} from 'kysely';
import type {Database, Transaction} from '../db/database';
import {parsePlanJson, PLAN_COLUMNS, PLAN_JSON, type PlanJson, type PlanRow} from '../db/planRow';
import {defineStatement} from '../db/statement';
import {ApiError} from '../errors';
import {buildAccessLevel, isInvited, type AccessLevelOrNone} from './planPolicy';
import {buildUserLock} from './userLocks';
import {isUserActive} from './visibility';

/** One user's relation to a plan. */
interface UserAccess {
  accessLevel: AccessLevelOrNone;
  rsvpState: RsvpState | null;
  guestCount: number;
  isInvited: boolean;
  isUserActive: boolean;
  /** The user has "I'm free" on, which a join may end. */
  isUserAvailable: boolean;
}

export interface PlanAccess extends UserAccess {
  plan: PlanRow;
}

const selectPlanForUpdate = defineStatement<{planId: string}, PlanRow>(
  'select_plan_for_update',
  bind => sql`select ${PLAN_COLUMNS} from plans where id = ${bind('planId')} for no key update`,
);

// The uncorrelated subquery is evaluated before the scan, so the user is locked before the plan.
const lockUserAndPlanRow = defineStatement<{planId: string; userId: string}>(
  'lock_user_and_plan',
  bind => sql`
    select from plans where id = ${bind('planId')} and (${buildUserLock(bind('userId'))}) is not null
    for no key update`,
  {isPipelined: true},
);

const selectPlanAccess = defineStatement<
  {planId: string; userId: string},
  UserAccess & {plan: PlanJson}
>('select_plan_access', bind => {
  const accessLevel = buildAccessLevel(bind('userId'), {
    rsvpState: sql`rsvps.state`,
    isInvited: sql`invitation.is_invited`,
  });
  return sql`
      select ${accessLevel} as access_level, rsvps.state as rsvp_state, invitation.is_invited,
        coalesce(rsvps.guest_count, 0) as guest_count, ${isUserActive()} as is_user_active,
        exists (select from availabilities where user_id = ${bind('userId')}) as is_user_available,
        ${PLAN_JSON} as plan
      from plans
      join users on users.id = ${bind('userId')}
      left join rsvps on rsvps.plan_id = plans.id and rsvps.user_id = users.id,
      lateral (select ${isInvited(bind('userId'))} as is_invited offset 0) invitation
      where plans.id = ${bind('planId')}`;
});

/** Locks the plan row, which orders joins, edits and messages. Rejects with NOT_FOUND. */
export async function lockPlan(transaction: Transaction, planId: string): Promise<PlanRow> {
  const [plan] = await selectPlanForUpdate(transaction, {planId});
  if (!plan) throw new ApiError('NOT_FOUND');
  return plan;
}

/** Rejects with NOT_FOUND if the plan or the user does not exist. The level may be `none`. */
export async function getPlanAccess(
  database: Database,
  planId: string,
  userId: string,
): Promise<PlanAccess> {
  const [access] = await selectPlanAccess(database, {planId, userId});
  if (!access) throw new ApiError('NOT_FOUND');
  return {...access, plan: parsePlanJson(access.plan)};
}

function assertCallerHasAccess({accessLevel, isUserActive}: UserAccess): void {
  if (accessLevel === 'none') throw new ApiError('NOT_FOUND');
  if (!isUserActive) throw new ApiError('UNAUTHENTICATED');
}

/**
 * Locks the user, then the plan, without checking access. Access is read by a later statement, whose
 * snapshot includes any block or deletion that committed while this transaction waited for the locks.
 */
export async function lockUserAndPlan(
  transaction: Transaction,
  planId: string,
  userId: string,
): Promise<PlanAccess> {
  await lockUserAndPlanRow(transaction, {planId, userId});
  return getPlanAccess(transaction, planId, userId);
}

/** Locks the acting user and the plan. Rejects with NOT_FOUND if the plan is missing or hidden. */
export async function lockPlanAsUser(
  transaction: Transaction,
  planId: string,
  userId: string,
): Promise<PlanAccess> {
  const access = await lockUserAndPlan(transaction, planId, userId);
  assertCallerHasAccess(access);
  return access;
}

/** `lockPlanAsUser` for a join or a join request, the only calls that tell a user of their removal. */
export async function lockPlanAsJoiner(
  transaction: Transaction,
  planId: string,
  userId: string,
): Promise<PlanAccess> {
  const access = await lockUserAndPlan(transaction, planId, userId);
  if (access.rsvpState === 'removed') throw new ApiError('REMOVED_FROM_PLAN');
  assertCallerHasAccess(access);
  return access;
}

export async function assertPlanVisible(
  database: Database,
  planId: string,
  userId: string,
): Promise<void> {
  assertCallerHasAccess(await getPlanAccess(database, planId, userId));
}
