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
 * in that order, so the capacity and block checks stop as soon as the LIMIT is reached.
 *
 * OFFSET 0 keeps the planner from merging those steps. A parameter inside `(select …)` is opaque
 * to its estimates, so PostgreSQL keeps one generic plan instead of planning every execution.
 */
function fromMatchingPlans(
  bind: ParameterBinder<SearchParameters>,
  sortColumn: 'startAt' | 'distanceKm',
): RawBuilder<unknown> {
  const distanceKm = selectDistanceKm(
    {lat: bind('lat'), lng: bind('lng')},
    {lat: sql.ref('plans.lat'), lng: sql.ref('plans.lng')},
  );
  return sql`
    from (
      select cell_plan.*
      from unnest((select ${bind('rangeStarts')}::text[]), (select ${bind('rangeEnds')}::text[]))
        as cell (range_start, range_end),
      lateral (
        select id, ${sortColumn === 'startAt' ? sql`start_at` : distanceKm} as sort_value from plans
        where geohash >= cell.range_start and geohash < cell.range_end
          and ${isLiveAt(bind('now'))}
          and (category = ${bind('category')}) is not false
          and (start_at >= ${bind('startsFrom')}) is not false
          and (start_at < ${bind('startsBefore')}) is not false
          and ((start_at, id) > (${bind('afterStartAt')}, ${bind('afterId')})) is not false
          and ${distanceKm} <= ${bind('radius')}
        offset 0
      ) cell_plan
      order by sort_value, id
      offset 0
    ) candidate,
    lateral (
      select * from plans
      where plans.id = candidate.id
        and (
          ${bind('includeFull')} or (going_count < capacity) is not false
          or ${isGoing(bind('userId'))}
        )
        and ${isPlanVisible(bind('userId'))}
      offset 0
    ) plans
    order by candidate.sort_value, candidate.id`;
}

export const selectNearbyPlans = defineStatement<SearchParameters & {limit: number}, PlanViewRow>(
  'select_nearby_plans',
  bind => sql`
    select ${selectPlanView(bind('userId'))} ${fromMatchingPlans(bind, 'startAt')}
    limit (select ${bind('limit')}::integer + 1)`,
);

export const selectPlanPins = defineStatement<
  SearchParameters,
  Omit<PlanPin, 'endAt'> & {endAt: Date}
>(
  'select_plan_pins',
  bind => sql`
    select plans.id, plans.lat, plans.lng, plans.category, plans.end_at
    ${fromMatchingPlans(bind, 'distanceKm')}
    limit ${sql.lit(LIMITS.pinCount)}`,
);
