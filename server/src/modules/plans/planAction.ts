import {isPlanLive, type PlanDetail} from '@nowish/contract';
import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {lockPlanAsUser, type PlanAccess} from '../../access/planAccess';
import {getChangedPlan} from './planDetail';
import type {PlanRow} from '../../db/planRow';

/** Runs `action` with the caller and the plan locked, and returns the plan as it is after the commit. */
export async function runPlanAction(
  context: RequestContext,
  planId: string,
  action: (transaction: Transaction, access: PlanAccess) => Promise<void>,
): Promise<PlanDetail> {
  await runTransaction(context.database, async transaction => {
    await action(transaction, await lockPlanAsUser(transaction, planId, context.userId));
  });
  return getChangedPlan(context, planId);
}

export function assertPlanHost(plan: PlanRow, userId: string): void {
  if (plan.hostId !== userId) throw new ApiError('NOT_HOST');
}

export function assertPlanLive(plan: PlanRow, now: Date): void {
  if (!isPlanLive(plan, now.getTime())) throw new ApiError('PLAN_CLOSED');
}
