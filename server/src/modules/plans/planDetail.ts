import type {Page, Plan, PlanDetail} from '@nowish/contract';
import {ApiError} from '../../errors';
import {createPage} from '../../http/pagination';
import type {PlanSortKey} from './queries';
import {serializePlan, serializePlanDetail, type ViewerContext} from './serialization';
import {
  selectChangedPlan,
  selectLinkedPlan,
  selectPlansByIds,
  selectVisiblePlan,
  type PlanDetailStatement,
} from './viewQueries';

async function getPlanDetail(
  selectPlan: PlanDetailStatement,
  context: ViewerContext,
  planId: string,
): Promise<PlanDetail> {
  const [row] = await selectPlan(context.database, {userId: context.userId, planId});
  if (!row) throw new ApiError('NOT_FOUND');
  return serializePlanDetail(context, row);
}

export function getVisiblePlan(context: ViewerContext, planId: string): Promise<PlanDetail> {
  return getPlanDetail(selectVisiblePlan, context, planId);
}

/** Reads a plan for a viewer who has presented its invitation link. */
export function getLinkedPlan(context: ViewerContext, planId: string): Promise<PlanDetail> {
  return getPlanDetail(selectLinkedPlan, context, planId);
}

/** Reads the result of the viewer's committed action. */
export function getChangedPlan(context: ViewerContext, planId: string): Promise<PlanDetail> {
  return getPlanDetail(selectChangedPlan, context, planId);
}

/** Returns the plans in the order of `planIds`, without those that are missing or hidden. */
export async function findPlansByIds(
  context: ViewerContext,
  planIds: readonly string[],
): Promise<Plan[]> {
  if (planIds.length === 0) return [];
  const rows = await selectPlansByIds(context.database, {userId: context.userId, planIds});
  return rows.map(row => serializePlan(context, row));
}

/** Reads the plans of a query for `limit + 1` sort keys. */
export async function findPlanPage(
  context: ViewerContext,
  sortKeys: readonly PlanSortKey[],
  limit: number,
): Promise<Page<Plan>> {
  const page = createPage(
    sortKeys,
    limit,
    ({startAt, id}) => [startAt, id],
    ({id}) => id,
  );
  return {...page, items: await findPlansByIds(context, page.items)};
}
