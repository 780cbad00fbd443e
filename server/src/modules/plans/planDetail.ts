import {LIMITS, type PlanDetail} from '@nowish/contract';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {defineStatement} from '../../db/statement';
import {isGoing, isPlanVisible, isUserVisible} from '../../db/visibility';
import {ApiError} from '../../errors';
import {selectPlanView, serializePlan, type PlanViewRow, type ViewerContext} from './planView';

export interface PlanDetailRow extends PlanViewRow {
  arrivalStatuses: PlanDetail['arrivalStatuses'] | null;
  hasCapacityAlert: boolean;
  calendarSequence: number;
  isVisible: boolean;
}

const selectPlanDetail = defineStatement<{planId: string; userId: string}, PlanDetailRow>(
  'select_plan_detail',
  bind => sql`
    select ${selectPlanView(bind('userId'), LIMITS.attendeeCount.detail)},
      (
        select json_object_agg(users.id, rsvps.arrival_status)
        from rsvps join users on users.id = rsvps.user_id
        where rsvps.plan_id = plans.id and rsvps.arrival_status is not null
          and ${isUserVisible(bind('userId'))} and ${isGoing(bind('userId'))}
      ) as arrival_statuses,
      exists (
        select from capacity_alerts where plan_id = ${bind('planId')} and user_id = ${bind('userId')}
      ) as has_capacity_alert,
      plans.calendar_sequence,
      ${isPlanVisible(bind('userId'))} as is_visible
    from plans where plans.id = ${bind('planId')}`,
);

function serializePlanDetail(context: ViewerContext, row: PlanDetailRow): PlanDetail {
  return {
    ...serializePlan(context, row),
    arrivalStatuses: row.arrivalStatuses ?? {},
    hasCapacityAlert: row.hasCapacityAlert,
  };
}

export async function getVisiblePlanRow(
  database: Database,
  planId: string,
  userId: string,
): Promise<PlanDetailRow> {
  const [row] = await selectPlanDetail(database, {planId, userId});
  if (!row?.isVisible) throw new ApiError('NOT_FOUND');
  return row;
}

export async function getVisiblePlan(
  database: Database,
  context: ViewerContext,
  planId: string,
): Promise<PlanDetail> {
  return serializePlanDetail(context, await getVisiblePlanRow(database, planId, context.userId));
}

/**
 * Reads the result of an action whose access was already checked. Visibility is not checked again,
 * because leaving a plan that a blocked user is going to hides it.
 */
export async function getChangedPlan(
  database: Database,
  context: ViewerContext,
  planId: string,
): Promise<PlanDetail> {
  const [row] = await selectPlanDetail(database, {planId, userId: context.userId});
  if (!row) throw new ApiError('NOT_FOUND');
  return serializePlanDetail(context, row);
}
