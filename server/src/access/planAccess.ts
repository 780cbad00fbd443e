import type {RsvpState} from '@nowish/contract';
import {sql} from 'kysely';
import type {Database, Transaction} from '../db/database';
import {defineStatement} from '../db/statement';
import {isPlanVisible, isUserActive} from './visibility';
import {ApiError} from '../errors';
import {buildUserLock} from './userLocks';
import {PLAN_COLUMNS, type PlanRow} from '../db/planRow';

export interface PlanAccess {
  plan: PlanRow;
  rsvpState: RsvpState | null;
}

const selectPlanForUpdate = defineStatement<{planId: string}, PlanRow>(
  'select_plan_for_update',
  bind => sql`select ${PLAN_COLUMNS} from plans where id = ${bind('planId')} for no key update`,
);

// The uncorrelated subquery is evaluated before the scan, so the user is locked before the plan.
const selectPlanForUpdateAsUser = defineStatement<{planId: string; userId: string}, PlanRow>(
  'select_plan_for_update_as_user',
  bind => sql`
    select ${PLAN_COLUMNS} from plans
    where id = ${bind('planId')} and (${buildUserLock(bind('userId'))}) is not null
    for no key update`,
);

const selectPlanAccess = defineStatement<
  {planId: string; userId: string},
  {rsvpState: RsvpState | null; isUserActive: boolean}
>(
  'select_plan_access',
  bind => sql`
    select rsvps.state as rsvp_state, ${isUserActive()} as is_user_active
    from plans
    join users on users.id = ${bind('userId')}
    left join rsvps on rsvps.plan_id = plans.id and rsvps.user_id = users.id
    where plans.id = ${bind('planId')} and ${isPlanVisible(bind('userId'))}`,
);

/** Locks the plan row, which orders joins, edits and messages. Rejects with NOT_FOUND. */
export async function lockPlan(transaction: Transaction, planId: string): Promise<PlanRow> {
  const [plan] = await selectPlanForUpdate(transaction, {planId});
  if (!plan) throw new ApiError('NOT_FOUND');
  return plan;
}

/** Returns the user's RSVP state. Rejects with NOT_FOUND if the plan is missing or hidden. */
async function getRsvpState(
  database: Database,
  planId: string,
  userId: string,
): Promise<RsvpState | null> {
  const [access] = await selectPlanAccess(database, {planId, userId});
  if (!access) throw new ApiError('NOT_FOUND');
  if (!access.isUserActive) throw new ApiError('UNAUTHENTICATED');
  return access.rsvpState;
}

/**
 * Locks the acting user, then the plan. Access is checked in a later statement, whose snapshot
 * includes any block or deletion that committed while this transaction waited for the locks.
 */
export async function lockPlanAsUser(
  transaction: Transaction,
  planId: string,
  userId: string,
): Promise<PlanAccess> {
  const [plan] = await selectPlanForUpdateAsUser(transaction, {planId, userId});
  if (!plan) throw new ApiError('NOT_FOUND');
  return {plan, rsvpState: await getRsvpState(transaction, planId, userId)};
}

export async function assertPlanVisible(
  database: Database,
  planId: string,
  userId: string,
): Promise<void> {
  await getRsvpState(database, planId, userId);
}
