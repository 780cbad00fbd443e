import {isPlanLive, type PlanDetail} from '@nowish/contract';
import {lockPlanAsJoiner, lockPlanAsUser, type PlanAccess} from '../../access/planAccess';
import {isPlanVisible} from '../../access/planPolicy';
import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import type {PlanRow} from '../../db/planRow';
import {runTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {getChangedPlan} from './planDetail';
import {findPlan} from './queries';

type PlanAction = (transaction: Transaction, access: PlanAccess) => Promise<void>;

/** Runs `action` with the caller and the plan locked, and returns the plan as it is after the commit. */
export async function runPlanAction(
  context: RequestContext,
  planId: string,
  action: PlanAction,
): Promise<PlanDetail> {
  await runTransaction(context.database, async transaction => {
    await action(transaction, await lockPlanAsUser(transaction, planId, context.userId));
  });
  return getChangedPlan(context, planId);
}

/** `runPlanAction` for a join or a join request. Rejects a removed user and a plan that is not live. */
export async function runJoinAction(
  context: RequestContext,
  planId: string,
  action: PlanAction,
): Promise<PlanDetail> {
  await runTransaction(context.database, async transaction => {
    const access = await lockPlanAsJoiner(transaction, planId, context.userId);
    assertPlanLive(access.plan, context.now);
    await action(transaction, access);
  });
  return getChangedPlan(context, planId);
}

export function assertPlanHost(plan: PlanRow, userId: string): void {
  if (plan.hostId !== userId) throw new ApiError('NOT_HOST');
}

/** Authorises a read that only the host may make. */
export async function assertCallerIsHost(
  {database, userId}: RequestContext,
  planId: string,
): Promise<void> {
  const plan = await findPlan(database, planId, isPlanVisible(userId));
  if (!plan) throw new ApiError('NOT_FOUND');
  assertPlanHost(plan, userId);
}

export function assertPlanLive(plan: PlanRow, now: Date): void {
  if (!isPlanLive(plan, now.getTime())) throw new ApiError('PLAN_CLOSED');
}
