import {LIMITS, type PlanDetail} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import type {RequestContext} from '../../context';
import {defineBatchedStatement, type BatchOptions} from '../../db/batchedStatement';
import type {ParameterBinder} from '../../db/statement';
import {isBlocked, isGoing, isPlanVisible, isUserVisible} from '../../access/visibility';
import {ApiError} from '../../errors';
import {
  bindViewer,
  getViewer,
  buildPlanView,
  serializePlan,
  type PlanViewRow,
  type Viewer,
  type ViewerContext,
} from './planView';

interface PlanDetailParameters extends Viewer {
  planId: string;
}

interface PlanDetailRow extends PlanViewRow {
  arrivalStatuses: PlanDetail['arrivalStatuses'] | null;
}

const BATCH_OPTIONS: BatchOptions<PlanDetailParameters> = {
  maxBatchSize: 32,
  parameterTypes: {planId: 'uuid', userId: 'uuid', mediaUrlTemplate: 'text'},
};

function buildDetailQuery(bind: ParameterBinder<PlanDetailParameters>): RawBuilder<unknown> {
  return sql`
    select ${buildPlanView(bindViewer(bind), {attendeeLimit: LIMITS.attendeeCount.detail})},
      (
        select json_object_agg(users.id, rsvps.arrival_status)
        from rsvps join users on users.id = rsvps.user_id
        where rsvps.plan_id = plans.id and rsvps.arrival_status is not null
          and ${isUserVisible(bind('userId'))} and ${isGoing(bind('userId'))}
      ) as arrival_statuses
    from plans where plans.id = ${bind('planId')}`;
}

const selectPlanDetail = defineBatchedStatement<PlanDetailParameters, PlanDetailRow>(
  'select_plan_detail',
  BATCH_OPTIONS,
  bind =>
    sql`${buildDetailQuery(bind)} and not ${isBlocked(bind('userId'), sql.ref('plans.hostId'))}`,
);

const selectVisiblePlanDetail = defineBatchedStatement<PlanDetailParameters, PlanDetailRow>(
  'select_visible_plan_detail',
  BATCH_OPTIONS,
  bind => sql`${buildDetailQuery(bind)} and ${isPlanVisible(bind('userId'))}`,
);

function serializePlanDetail(context: ViewerContext, row: PlanDetailRow | undefined): PlanDetail {
  if (!row) throw new ApiError('NOT_FOUND');
  return {...serializePlan(context, row), arrivalStatuses: row.arrivalStatuses ?? {}};
}

export async function getVisiblePlan(context: RequestContext, planId: string): Promise<PlanDetail> {
  const [row] = await selectVisiblePlanDetail(context.database, {...getViewer(context), planId});
  return serializePlanDetail(context, row);
}

/**
 * Reads the result of a committed action. Only a block with the host hides it, because the user may
 * just have left a plan that a blocked user is going to.
 */
export async function getChangedPlan(context: RequestContext, planId: string): Promise<PlanDetail> {
  const [row] = await selectPlanDetail(context.database, {...getViewer(context), planId});
  return serializePlanDetail(context, row);
}
