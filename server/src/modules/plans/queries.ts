import type {OwnPlansQuery} from '@nowish/contract';
import {sql, type Insertable, type RawBuilder, type Selectable, type UpdateObject} from 'kysely';
import {v7 as generateUuidV7} from 'uuid';
import type {Database, Transaction} from '../../db/database';
import {isLiveAt} from '../../db/planRow';
import {defineStatement, type ParameterBinder} from '../../db/statement';
import type {Tables} from '../../db/tables';
import type {PlansTable} from '../../db/tables/plans';
import {isPlanVisible} from '../../access/visibility';
import {
  buildOwnPlanPageClauses,
  FIRST_LIVE_PLAN_ID,
  type OwnPlanPageParameters,
} from '../../access/planHistory';
import {
  bindViewer,
  getViewer,
  buildPlanView,
  type PlanViewRow,
  type Viewer,
  type ViewerContext,
} from './planView';

export const NEXT_CALENDAR_SEQUENCE = sql<number>`calendar_sequence + 1`;

export function findVisiblePlan(
  database: Database,
  planId: string,
  viewerId: string,
): Promise<Selectable<PlansTable> | undefined> {
  return database
    .selectFrom('plans')
    .selectAll()
    .where('id', '=', planId)
    .where(isPlanVisible(viewerId))
    .executeTakeFirst();
}

export async function findPlanIdByClientId(
  database: Database,
  hostId: string,
  clientId: string,
): Promise<string | undefined> {
  const plan = await database
    .selectFrom('plans')
    .select('id')
    .where('hostId', '=', hostId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  return plan?.id;
}

export async function countLiveHostedPlans(
  database: Database,
  hostId: string,
  now: Date,
): Promise<number> {
  const plans = await database
    .selectFrom('plans')
    .select('id')
    .where('hostId', '=', hostId)
    .where(isLiveAt(now))
    .execute();
  return plans.length;
}

export async function insertPlan(
  transaction: Transaction,
  plan: Insertable<PlansTable>,
): Promise<string> {
  // Time-ordered ids keep the live plans on a few pages of each index, however long the history.
  const id = generateUuidV7();
  await transaction
    .insertInto('plans')
    .values({...plan, id})
    .execute();
  return id;
}

/** Updates `columns`, and increments the version by which clients order their copies. */
export async function savePlanChange(
  transaction: Transaction,
  planId: string,
  columns: UpdateObject<Tables, 'plans'>,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('plans')
    .set(eb => ({...columns, version: eb('version', '+', 1), updatedAt: now}))
    .where('id', '=', planId)
    .execute();
}

interface OwnPlanParameters extends OwnPlanPageParameters, Viewer {
  now: Date;
  /** Undefined matches both roles. */
  isHosting?: boolean;
}

function hasRole(bind: ParameterBinder<OwnPlanParameters>): RawBuilder<boolean> {
  return sql`((host_id is not distinct from ${bind('userId')}) = ${bind('isHosting')}) is not false`;
}

const selectUpcomingPlans = defineStatement<OwnPlanParameters, PlanViewRow>(
  'select_upcoming_own_plans',
  bind => {
    const condition = sql<boolean>`
      ${hasRole(bind)} and ${isLiveAt(bind('now'))} and plans.id >= ${FIRST_LIVE_PLAN_ID}`;
    return sql`select ${buildPlanView(bindViewer(bind))} ${buildOwnPlanPageClauses(bind, 'asc', condition)}`;
  },
);

const selectLatestPlans = defineStatement<OwnPlanParameters & {isPastOnly: boolean}, PlanViewRow>(
  'select_latest_own_plans',
  bind => {
    const condition = sql<boolean>`
      ${hasRole(bind)} and not (${bind('isPastOnly')} and ${isLiveAt(bind('now'))})`;
    return sql`select ${buildPlanView(bindViewer(bind))} ${buildOwnPlanPageClauses(bind, 'desc', condition)}`;
  },
);

export function findOwnPlans(
  database: Database,
  context: ViewerContext,
  {role, period, limit}: OwnPlansQuery,
  cursor: [startAt: Date, id: string] | undefined,
): Promise<PlanViewRow[]> {
  const [afterStartAt, afterId] = cursor ?? [];
  const isHosting = role && role === 'hosting';
  const parameters = {
    ...getViewer(context),
    now: context.now,
    isHosting,
    afterStartAt,
    afterId,
    limit,
  };
  return period === 'upcoming'
    ? selectUpcomingPlans(database, parameters)
    : selectLatestPlans(database, {...parameters, isPastOnly: period === 'past'});
}
