import {LIMITS, type PlanFilterQuery, type PlanPin, type RsvpState} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import {selectDistanceKm, type GeohashRanges} from '../../db/geography';
import {selectIsoTimestamp} from '../../db/jsonText';
import {defineStatement, type ParameterBinder} from '../../db/statement';
import {isGoing, isPlanVisible} from '../../db/visibility';
import {bindViewer, selectPlanView, type PlanViewRow, type Viewer} from './planView';
import {isLiveAt} from './queries';

/** An undefined parameter is bound as NULL. */
export interface SearchParameters
  extends Omit<PlanFilterQuery, 'startsFrom' | 'startsBefore'>, GeohashRanges, Viewer {
  now: Date;
  startsFrom?: Date;
  startsBefore?: Date;
  afterStartAt?: Date;
  afterId?: string;
}

/**
 * Selects the live plans in the covering cells that pass the category and time filters. Those
 * that start within 48 hours come first, as period 1. If they fill the page, period 2 is not read.
 */
function selectCandidates(bind: ParameterBinder<SearchParameters>): RawBuilder<unknown> {
  const distanceKm = selectDistanceKm(
    {lat: bind('lat'), lng: bind('lng')},
    {lat: sql.ref('plans.lat'), lng: sql.ref('plans.lng')},
  );
  const periodBoundary = sql`${bind('now')}::timestamptz + interval '48 hours'`;
  return sql`
    select period.ordinality as period_number, period_plan.*
    from unnest(array['-infinity', ${periodBoundary}], array[${periodBoundary}, 'infinity'])
      with ordinality as period (period_start, period_end),
    lateral (
      select cell_plan.*
      from unnest((select ${bind('rangeStarts')}::text[]), (select ${bind('rangeEnds')}::text[]))
        as cell (range_start, range_end),
      lateral (
        select *, ${distanceKm} as distance_km from plans
        where geohash >= range_start and geohash < range_end
          and start_at >= period_start and start_at < period_end
          and ${isLiveAt(bind('now'))}
          and (category = ${bind('category')}) is not false
          and (start_at >= ${bind('startsFrom')}) is not false
          and (start_at < ${bind('startsBefore')}) is not false
          and ((start_at, id) > (${bind('afterStartAt')}, ${bind('afterId')})) is not false
        offset 0
      ) cell_plan
      offset 0
    ) period_plan`;
}

/**
 * The FROM, WHERE and ORDER BY clauses of a search, shared by the feed and the map.
 *
 * The candidates are sorted first, so that the capacity and block checks stop at the LIMIT.
 * OFFSET 0 keeps the planner from merging the steps.
 */
function buildSearchClauses(
  bind: ParameterBinder<SearchParameters>,
  sortKey: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`
    from (
      select * from (${selectCandidates(bind)}) candidate
      where distance_km <= ${bind('radius')}
      order by ${sortKey}, id
      offset 0
    ) plans
    where (
        ${bind('includeFull')} or (going_count < capacity) is not false or ${isGoing(bind('userId'))}
      )
      and ${isPlanVisible(bind('userId'))}
    order by ${sortKey}, id`;
}

/** Reads the user's RSVPs once per page. Plan ids are time-ordered, so the bound skips history. */
function selectLivePlanRsvpState(userId: RawBuilder<string>): RawBuilder<RsvpState | null> {
  return sql`(
    select jsonb_object_agg(plan_id, state) from rsvps
    where user_id = ${userId} and plan_id >= (select id from plans where is_live order by id limit 1)
  ) ->> plans.id::text`;
}

export const selectNearbyPlans = defineStatement<SearchParameters & {limit: number}, PlanViewRow>(
  'select_nearby_plans',
  bind => {
    const planView = selectPlanView(bindViewer(bind), {
      distanceKm: sql`plans.distance_km`,
      rsvpState: selectLivePlanRsvpState(bind('userId')),
    });
    return sql`
      select ${planView} ${buildSearchClauses(bind, sql`period_number, start_at`)}
      limit (select ${bind('limit')}::integer + 1)`;
  },
);

export const selectPlanPins = defineStatement<SearchParameters, PlanPin>(
  'select_plan_pins',
  bind => sql`
    select plans.id, plans.lat, plans.lng, plans.category,
      ${selectIsoTimestamp(sql.ref('plans.endAt'))} as "endAt"
    ${buildSearchClauses(bind, sql`distance_km`)}
    limit ${sql.lit(LIMITS.pinCount)}`,
);
