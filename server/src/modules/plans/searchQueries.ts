import {LIMITS, type PlanFilterQuery, type PlanPin} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import {selectDistanceKm, type GeohashRanges} from '../../db/geography';
import {defineStatement, type ParameterBinder} from '../../db/statement';
import {isGoing, isPlanVisible} from '../../db/visibility';
import {selectPlanView, type PlanViewRow} from './planView';
import {isLiveAt} from './queries';

/** An undefined parameter is bound as NULL. */
export interface SearchParameters
  extends Omit<PlanFilterQuery, 'startsFrom' | 'startsBefore'>, GeohashRanges {
  userId: string;
  now: Date;
  startsFrom?: Date;
  startsBefore?: Date;
  afterStartAt?: Date;
  afterId?: string;
}

/**
 * The FROM and ORDER BY clauses of a search, shared by the feed and the map.
 *
 * Candidates are filtered and sorted on the columns of the geohash index. Their rows are then read
 * in that order, so the distance, capacity and block checks stop when the LIMIT is reached.
 *
 * OFFSET 0 keeps the planner from merging those steps. A parameter inside `(select …)` is opaque
 * to its estimates, so PostgreSQL keeps one generic plan instead of planning every execution.
 */
function buildSearchClauses(
  bind: ParameterBinder<SearchParameters>,
  sortColumn: 'startAt' | 'distanceKm',
): RawBuilder<unknown> {
  const distanceKm = selectDistanceKm(
    {lat: bind('lat'), lng: bind('lng')},
    {lat: sql.ref('candidate.lat'), lng: sql.ref('candidate.lng')},
  );
  return sql`
    from (
      select candidate.*, ${sortColumn === 'startAt' ? sql`start_at` : distanceKm} as sort_value
      from unnest((select ${bind('rangeStarts')}::text[]), (select ${bind('rangeEnds')}::text[]))
        as cell (range_start, range_end),
      lateral (
        select id, lat, lng, start_at from plans
        where geohash >= cell.range_start and geohash < cell.range_end
          and ${isLiveAt(bind('now'))}
          and (category = ${bind('category')}) is not false
          and (start_at >= ${bind('startsFrom')}) is not false
          and (start_at < ${bind('startsBefore')}) is not false
          and ((start_at, id) > (${bind('afterStartAt')}, ${bind('afterId')})) is not false
        offset 0
      ) candidate
      order by sort_value, id
      offset 0
    ) candidate,
    lateral (
      select * from plans
      where ${distanceKm} <= ${bind('radius')}
        and plans.id = candidate.id
        and (
          ${bind('includeFull')} or (going_count < capacity) is not false
          or ${isGoing(bind('userId'))}
        )
        and ${isPlanVisible(bind('userId'))}
      offset 0
    ) plans
    order by candidate.sort_value, candidate.id`;
}

/** Returns the page as one JSON value, which Node.js parses faster than a thousand fields. */
export const selectNearbyPlans = defineStatement<
  SearchParameters & {limit: number},
  {rows: PlanViewRow[] | null}
>(
  'select_nearby_plans',
  bind => sql`
    select json_agg(page) as rows from (
      select ${selectPlanView(bind('userId'))} ${buildSearchClauses(bind, 'startAt')}
      limit (select ${bind('limit')}::integer + 1)
    ) page`,
);

export const selectPlanPins = defineStatement<
  SearchParameters,
  Omit<PlanPin, 'endAt'> & {endAt: Date}
>(
  'select_plan_pins',
  bind => sql`
    select plans.id, plans.lat, plans.lng, plans.category, plans.end_at
    ${buildSearchClauses(bind, 'distanceKm')}
    limit ${sql.lit(LIMITS.pinCount)}`,
);
