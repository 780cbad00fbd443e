import {type PlanFilterQuery, type PlanPin, type RsvpState} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import {NIL as NIL_UUID} from 'uuid';
import {defineBatchedStatement, type BatchOptions} from '../../db/batchedStatement';
import {buildDistanceKm, type CellCover} from '../../db/geography';
import {
  encodeNumber,
  encodeObject,
  encodeToken,
  buildIsoTimestamp,
  buildJsonText,
} from '../../db/jsonText';
import type {ParameterBinder} from '../../db/statement';
import {isGoing, isPlanVisible} from '../../access/visibility';
import {FIRST_LIVE_PLAN_ID} from '../../access/planHistory';
import {bindViewer, buildPlanView, type PlanViewRow, type Viewer} from './planView';
import {HAS_REMAINING_CAPACITY, isLiveAt} from '../../db/planRow';

/** The length of the geohash prefix in `plans_live_cell_index`. A cell is 156 km high. */
export const SEARCH_CELL_LENGTH = 3;

/** An undefined parameter is bound as NULL. */
export interface SearchParameters
  extends Omit<PlanFilterQuery, 'startsFrom' | 'startsBefore'>, CellCover, Viewer {
  now: Date;
  rowLimit: number;
  startsFrom?: Date;
  startsBefore?: Date;
  afterStartAt?: Date;
  afterId?: string;
}

const BATCH_OPTIONS: BatchOptions<SearchParameters> = {
  maxBatchSize: 6,
  parameterTypes: {
    userId: 'uuid',
    mediaUrlTemplate: 'text',
    now: 'timestamptz',
    lat: 'float8',
    lng: 'float8',
    radius: 'float8',
    cells: 'text[]',
    south: 'float8',
    north: 'float8',
    west: 'float8',
    east: 'float8',
    category: 'text',
    includeFull: 'boolean',
    startsFrom: 'timestamptz',
    startsBefore: 'timestamptz',
    afterStartAt: 'timestamptz',
    afterId: 'uuid',
    rowLimit: 'integer',
  },
};

const PIN_JSON = encodeObject<PlanPin>({
  id: encodeToken(sql`plans.id`),
  lat: encodeNumber(sql`plans.lat`),
  lng: encodeNumber(sql`plans.lng`),
  category: encodeToken(sql`plans.category`),
  endAt: encodeToken(buildIsoTimestamp(sql`plans.end_at`)),
});

/** Selects the live plans of `cell` that are in the bounding box and pass the filters. */
function buildCandidates(bind: ParameterBinder<SearchParameters>): RawBuilder<unknown> {
  const distanceKm = buildDistanceKm(
    {lat: bind('lat'), lng: bind('lng')},
    {lat: sql.ref('plans.lat'), lng: sql.ref('plans.lng')},
  );
  // COALESCE keeps an optional bound usable as an index condition.
  return sql`
    select *, ${distanceKm} as distance_km from plans
    where left(geohash, ${sql.lit(SEARCH_CELL_LENGTH)}) = cell
      and plans.lat between ${bind('south')} and ${bind('north')}
      and plans.lng between ${bind('west')} and ${bind('east')}
      and start_at >= coalesce(${bind('startsFrom')}, '-infinity')
      and start_at < coalesce(${bind('startsBefore')}, 'infinity')
      and (start_at, id) > (
        coalesce(${bind('afterStartAt')}, '-infinity'),
        coalesce(${bind('afterId')}, ${sql.lit(NIL_UUID)})
      )
      and ${isLiveAt(bind('now'))}
      and (plans.category = ${bind('category')}) is not false`;
}

/**
 * Selects the first `rowLimit` results of a search, for the feed and the map alike.
 *
 * Each cell's candidates are sorted first, so that the capacity and block checks stop at the limit.
 * OFFSET 0 keeps the planner from merging the steps.
 */
function buildResults(
  bind: ParameterBinder<SearchParameters>,
  sortKey: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const firstRows = sql`order by ${sortKey}, id limit ${bind('rowLimit')}`;
  return sql`
    select cell_plan.* from unnest(${bind('cells')}) cell,
    lateral (
      select * from (${buildCandidates(bind)} order by ${sortKey}, id offset 0) plans
      where distance_km <= ${bind('radius')}
        and (
          ${bind('includeFull')}
          or ${HAS_REMAINING_CAPACITY}
          or ${isGoing(bind('userId'))}
        )
        and ${isPlanVisible(bind('userId'))}
      ${firstRows}
    ) cell_plan
    ${firstRows}`;
}

/** Reads the user's RSVPs once per page. */
function buildLivePlanRsvpState(userId: RawBuilder<string>): RawBuilder<RsvpState | null> {
  return sql`(
    select jsonb_object_agg(plan_id, state) from rsvps
    where user_id = ${userId} and plan_id >= ${FIRST_LIVE_PLAN_ID}
  ) ->> plans.id::text`;
}

export const selectNearbyPlans = defineBatchedStatement<SearchParameters, PlanViewRow>(
  'select_nearby_plans',
  BATCH_OPTIONS,
  bind => {
    const planView = buildPlanView(bindViewer(bind), {
      distanceKm: sql`plans.distance_km`,
      rsvpState: buildLivePlanRsvpState(bind('userId')),
    });
    return sql`select ${planView} from (${buildResults(bind, sql`start_at`)}) plans`;
  },
);

/** Returns one row. `pinsJson` is the comma-separated JSON of the pins, nearest first. */
export const selectPlanPins = defineBatchedStatement<SearchParameters, {pinsJson: string | null}>(
  'select_plan_pins',
  BATCH_OPTIONS,
  bind => sql`
    select string_agg(${buildJsonText(PIN_JSON)}, ',') as pins_json
    from (${buildResults(bind, sql`distance_km`)}) plans`,
);
