import type {TrustSignals} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import type {ParameterBinder} from '../db/statement';
import {isPlanVisible} from './planPolicy';
import type {UserIdOperand} from './visibility';

/** An undefined parameter is bound as NULL. */
export interface OwnPlanPageParameters {
  userId: string;
  afterStartAt?: Date;
  afterId?: string;
  limit: number;
}

/** Plan ids are time-ordered, so a range of RSVPs that starts at this id skips a user's history. */
export const FIRST_LIVE_PLAN_ID = sql<string>`(select id from plans where is_live order by id limit 1)`;

/** `isGoing` for a live `plans` row, in a form that an index on the plan id can serve. */
export function isGoingToLivePlan(userId: UserIdOperand): RawBuilder<boolean> {
  return sql`(plans.id = any(array(
    select plan_id from rsvps
    where user_id = ${userId} and state = 'going' and plan_id >= ${FIRST_LIVE_PLAN_ID}
  )))`;
}

/**
 * Selects `rsvp_state` and the columns of `plans_past_index` for each plan to which the user has an
 * RSVP. A past plan costs one index lookup and no table access.
 */
export function buildPlanHistory(userId: UserIdOperand): RawBuilder<unknown> {
  const columns = sql`host_id, start_at, end_at, cancelled_at`;
  return sql`
    select plan_id as id, state as rsvp_state, plan.* from rsvps, lateral (
      select ${columns}, false as is_live from plans where id = plan_id and not is_live
      union all
      select ${columns}, true from plans where id = plan_id and is_live
      limit 1
    ) plan
    where user_id = ${userId}`;
}

/** Selects one row with the counts of `TrustSignals`, over plans that ended without being cancelled. */
export function buildTrustCounts(
  viewerId: UserIdOperand,
  userId: UserIdOperand,
  now: Date,
): RawBuilder<Omit<TrustSignals, 'joinedMonth'>> {
  // One index range, where `isGoing` would be a lookup per plan.
  const viewerPlanIds = sql`select plan_id from rsvps where user_id = ${viewerId} and state = 'going'`;
  return sql`
    select (count(*) filter (where host_id = ${userId}))::integer as hosted_count,
      (count(*) filter (where host_id is distinct from ${userId}))::integer as attended_count,
      (count(*) filter (where ${userId}::uuid <> ${viewerId} and history.id in (${viewerPlanIds})))::integer
        as shared_plan_count
    from (${buildPlanHistory(userId)}) history
    where rsvp_state = 'going' and cancelled_at is null and end_at <= ${now}`;
}

/**
 * The clauses from FROM to LIMIT that select `limit + 1` of the visible `plans` to which the user is
 * going, by start. `condition` applies to the columns of `buildPlanHistory`.
 *
 * The history is sorted first, so that table reads and block checks stop at the LIMIT. OFFSET 0
 * keeps the planner from merging the steps.
 */
export function buildOwnPlanPageClauses(
  bind: ParameterBinder<OwnPlanPageParameters>,
  direction: 'asc' | 'desc',
  condition: Expression<boolean> = sql`true`,
): RawBuilder<unknown> {
  const order = sql.raw(direction);
  const comparison = direction === 'asc' ? sql`>` : sql`<`;
  return sql`
    from (
      select id, start_at from (${buildPlanHistory(bind('userId'))}) plans
      where rsvp_state = 'going' and ${condition}
        and ((start_at, id) ${comparison} (${bind('afterStartAt')}, ${bind('afterId')})) is not false
      order by start_at ${order}, id ${order}
      offset 0
    ) sort_key, lateral (select * from plans where id = sort_key.id offset 0) plans
    where ${isPlanVisible(bind('userId'))}
    order by sort_key.start_at ${order}, sort_key.id ${order}
    limit (select ${bind('limit')}::integer + 1)`;
}
