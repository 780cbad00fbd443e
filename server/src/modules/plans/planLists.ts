import type {OwnPlansQuery, Page, PageQuery, Plan} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import {
  buildOwnPlanPageClauses,
  FIRST_LIVE_PLAN_ID,
  type OwnPlanPageParameters,
} from '../../access/planHistory';
import {isPlanVisible} from '../../access/planPolicy';
import type {RequestContext} from '../../context';
import {isLiveAt} from '../../db/planRow';
import {defineStatement, type ParameterBinder} from '../../db/statement';
import {decodeCursor, timestampCursorSchema} from '../../http/pagination';
import {findPlanPage} from './planDetail';
import type {PlanSortKey} from './queries';
import {WAITING_USERS} from './waitingQueries';

interface OwnPlanParameters extends OwnPlanPageParameters {
  now: Date;
  /** Undefined matches both roles. */
  isHosting?: boolean;
}

function hasRole(bind: ParameterBinder<OwnPlanParameters>): RawBuilder<boolean> {
  return sql`((host_id is not distinct from ${bind('userId')}) = ${bind('isHosting')}) is not false`;
}

const selectUpcomingPlans = defineStatement<OwnPlanParameters, PlanSortKey>(
  'select_upcoming_own_plans',
  bind => {
    const condition = sql<boolean>`
    ${hasRole(bind)} and ${isLiveAt(bind('now'))} and plans.id >= ${FIRST_LIVE_PLAN_ID}`;
    return sql`select plans.id, plans.start_at ${buildOwnPlanPageClauses(bind, 'asc', condition)}`;
  },
);

const selectLatestPlans = defineStatement<OwnPlanParameters & {isPastOnly: boolean}, PlanSortKey>(
  'select_latest_own_plans',
  bind => {
    const condition = sql<boolean>`
      ${hasRole(bind)} and not (${bind('isPastOnly')} and ${isLiveAt(bind('now'))})`;
    return sql`select plans.id, plans.start_at ${buildOwnPlanPageClauses(bind, 'desc', condition)}`;
  },
);

/** Lists the visible live plans that match `condition`, soonest first. */
export async function listLivePlans(
  context: RequestContext,
  condition: Expression<boolean>,
  {cursor, limit}: PageQuery,
): Promise<Page<Plan>> {
  const sortKey = decodeCursor(cursor, timestampCursorSchema);
  const sortKeys = await context.database
    .selectFrom('plans')
    .select(['id', 'startAt'])
    .where(condition)
    .where(isLiveAt(context.now))
    .where(isPlanVisible(context.userId))
    .where(sortKey ? sql<boolean>`(start_at, id) > (${sql.join(sortKey)})` : sql.lit(true))
    .orderBy('startAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return findPlanPage(context, sortKeys, limit);
}

export async function listOwnPlans(
  context: RequestContext,
  query: OwnPlansQuery,
): Promise<Page<Plan>> {
  const {database, userId, now} = context;
  const {role, period, limit} = query;
  if (role === 'waiting') {
    const planIds = sql`array(select plan_id from ${WAITING_USERS} waiting where user_id = ${userId})`;
    return listLivePlans(context, sql`${period !== 'past'} and id = any(${planIds})`, query);
  }
  const [afterStartAt, afterId] = decodeCursor(query.cursor, timestampCursorSchema) ?? [];
  const parameters = {
    userId,
    now,
    isHosting: role && role === 'hosting',
    afterStartAt,
    afterId,
    limit,
  };
  const sortKeys = await (period === 'upcoming'
    ? selectUpcomingPlans(database, parameters)
    : selectLatestPlans(database, {...parameters, isPastOnly: period === 'past'}));
  return findPlanPage(context, sortKeys, limit);
}
