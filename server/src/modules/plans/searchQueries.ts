import type {PlanAccessLevel, PlanFilterQuery, SearchArea} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import {NIL as NIL_UUID} from 'uuid';
import {FIRST_LIVE_PLAN_ID} from '../../access/planHistory';
import {buildAccessLevel, isHiddenByBlock, PLAN_RELATIONS} from '../../access/planPolicy';
import {buildBlockedUserIds, isGoing} from '../../access/visibility';
import {defineBatchedStatement, type BatchOptions} from '../../db/batchedStatement';
import type {Database} from '../../db/database';
import {buildDistanceKm, getCellCover, type CellCover} from '../../db/geography';
import {HAS_REMAINING_CAPACITY, isLiveAt} from '../../db/planRow';
import {defineStatement, type ParameterBinder} from '../../db/statement';
import type {PinRow} from './serialization';

/** The length of the geohash prefix in `plans_live_cell_index`. A cell is 156 km high. */
export const SEARCH_CELL_LENGTH = 3;

interface AreaParameters extends SearchArea, CellCover {
  now: Date;
}

/** An undefined parameter is bound as NULL. */
export interface SearchParameters
  extends Omit<PlanFilterQuery, 'startsFrom' | 'startsBefore'>, AreaParameters {
  userId: string;
  rowLimit: number;
  startsFrom?: Date;
  startsBefore?: Date;
  afterStartAt?: Date;
  afterId?: string;
}

/** All viewers with one key see a version of a plan alike. Null for a view that is the viewer's own. */
export type ViewKey = PlanAccessLevel | 'outsider' | 'member' | null;

export interface SearchResult {
  id: string;
  version: number;
  viewKey: ViewKey;
}

/** Selects `plans.*` and `distance_km` of the live plans of `cell` in the area's bounding box. */
function buildCellPlans(bind: ParameterBinder<AreaParameters>): RawBuilder<unknown> {
  const distanceKm = buildDistanceKm(
    {lat: bind('lat'), lng: bind('lng')},
    {lat: sql.ref('plans.searchLat'), lng: sql.ref('plans.searchLng')},
  );
  return sql`
    select *, ${distanceKm} as distance_km from plans
    where left(geohash, ${sql.lit(SEARCH_CELL_LENGTH)}) = cell
      and search_lat between ${bind('south')} and ${bind('north')}
      and search_lng between ${bind('west')} and ${bind('east')}
      and ${isLiveAt(bind('now'))}`;
}

/** Selects `plans.*` and `distance_km` of the live plans that a search of `area` matches, for anyone. */
export function buildLivePlansInArea(area: SearchArea, now: Date): RawBuilder<unknown> {
  const parameters: AreaParameters = {...area, ...getCellCover(area, SEARCH_CELL_LENGTH), now};
  return sql`
    select cell_plan.* from unnest(${parameters.cells}::text[]) cell,
      lateral (${buildCellPlans(name => sql`${parameters[name]}`)} offset 0) cell_plan
    where distance_km <= ${area.radius}`;
}

/** Selects `is_related` and `is_member`. Both subqueries are uncorrelated, so each runs once. */
function buildRelationColumns(userId: Expression<string>): RawBuilder<unknown> {
  return sql`
    plans.id = any(array(
      select plan_id from ${PLAN_RELATIONS} relation
      where user_id = ${userId} and plan_id >= ${FIRST_LIVE_PLAN_ID}
    )) as is_related,
    plans.group_id is not null
      and plans.group_id = any(array(select group_id from group_members where user_id = ${userId}))
      as is_member`;
}

/** The access level apart from blocks, with no lookup for a `plans` row whose `is_related` is false. */
function buildResultLevel(userId: Expression<string>): RawBuilder<unknown> {
  const withoutBlocks = {isHiddenByBlock: sql<boolean>`false`};
  const unrelatedLevel = buildAccessLevel(userId, {
    ...withoutBlocks,
    rsvpState: sql`null::text`,
    isInvited: sql`is_member`,
    hasLink: sql`false`,
  });
  return sql`case when is_related then ${buildAccessLevel(userId, withoutBlocks)} else ${unrelatedLevel} end`;
}

export interface SearchPage {
  results: SearchResult[];
  /** The start of the result at index `rowLimit - 2`: the last of a page that has a next one. */
  cursorStartAt: Date | null;
}

/** The arrays are parallel, and null without results. They cost less than one array per result. */
interface SearchRow extends Pick<SearchPage, 'cursorStartAt'> {
  ids: string[] | null;
  versions: number[];
  viewKeys: ViewKey[];
}

interface SearchDefinition {
  sortKey: RawBuilder<unknown>;
  viewKey: RawBuilder<ViewKey>;
  maxBatchSize: number;
}

const PARAMETER_TYPES: BatchOptions<SearchParameters>['parameterTypes'] = {
  userId: 'uuid',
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
};

/** What the access policy and the results read. Each step copies every column, even an unused one. */
const CANDIDATE_COLUMNS = sql`
  id, version, start_at, distance_km, audience, host_id, group_id, previous_plan_id, going_count, capacity`;

/**
 * Selects the first `rowLimit` results of a search as one row, for the feed and the map alike.
 *
 * Each cell's candidates are sorted first, so that the capacity and access checks stop at the limit.
 * OFFSET 0 keeps the planner from merging the steps, and COALESCE keeps an optional bound usable as
 * an index condition.
 */
function buildSearch(
  bind: ParameterBinder<SearchParameters>,
  {sortKey, viewKey}: SearchDefinition,
): RawBuilder<SearchRow> {
  const userId = bind('userId');
  // Evaluated once, where `isHiddenByBlock` starts a subplan for each row.
  const hasNoBlocks = sql`cardinality(${buildBlockedUserIds(userId)}) = 0`;
  const order = sql`order by ${sortKey}, id`;
  const firstRows = sql`${order} limit ${bind('rowLimit')}`;
  const candidates = sql`
    select ${CANDIDATE_COLUMNS}, ${buildRelationColumns(userId)} from (${buildCellPlans(bind)}) plans
    where start_at >= coalesce(${bind('startsFrom')}, '-infinity')
      and start_at < coalesce(${bind('startsBefore')}, 'infinity')
      and (start_at, id) > (
        coalesce(${bind('afterStartAt')}, '-infinity'), coalesce(${bind('afterId')}, ${sql.lit(NIL_UUID)})
      )
      and (category = ${bind('category')}) is not false
    ${order} offset 0`;
  return sql`
    select json_agg(id) as ids, json_agg(version) as versions, json_agg(${viewKey}) as view_keys,
      (array_agg(start_at))[${bind('rowLimit')} - 1] as cursor_start_at
    from (
      select cell_result.* from unnest(${bind('cells')}) cell, lateral (
        select * from (
          select *, ${buildResultLevel(userId)} as access_level from (${candidates}) plans
          where distance_km <= ${bind('radius')}
            and (${bind('includeFull')} or ${HAS_REMAINING_CAPACITY} or is_related and ${isGoing(userId)})
          ${order} offset 0
        ) plans
        where access_level <> 'none' and (${hasNoBlocks} or not ${isHiddenByBlock(userId)})
        ${firstRows}
      ) cell_result
      ${firstRows}
    ) result`;
}

function defineSearch(
  statementName: string,
  definition: SearchDefinition,
): (database: Database, parameters: SearchParameters) => Promise<SearchPage> {
  const selectRows = defineBatchedStatement<SearchParameters, SearchRow>(
    statementName,
    {parameterTypes: PARAMETER_TYPES, maxBatchSize: definition.maxBatchSize},
    bind => buildSearch(bind, definition),
  );
  return async (database, parameters) => {
    const [row] = await selectRows(database, parameters);
    if (!row?.ids) return {results: [], cursorStartAt: null};
    const {ids, versions, viewKeys, cursorStartAt} = row;
    const results = ids.map(
      (id, index) => ({id, version: versions[index], viewKey: viewKeys[index]}) as SearchResult,
    );
    return {results, cursorStartAt};
  };
}

export const findResultsByStart = defineSearch('select_results_by_start', {
  sortKey: sql`start_at`,
  viewKey: sql`case when is_related then null when is_member then 'member' else 'outsider' end`,
  maxBatchSize: 10,
});

export const findResultsByDistance = defineSearch('select_results_by_distance', {
  sortKey: sql`distance_km`,
  viewKey: sql`access_level`,
  maxBatchSize: 6,
});

export const selectPinsByIds = defineStatement<
  {userId: string | null; planIds: readonly string[]},
  PinRow
>(
  'select_pins_by_ids',
  bind => sql`
    select * from (
      select id, category, lat, lng, search_lat, search_lng, start_at, duration_min, going_count,
        capacity, version, ${buildAccessLevel(sql`${bind('userId')}::uuid`)} as access_level
      from plans where id = any((select ${bind('planIds')}::uuid[])::uuid[])
      offset 0
    ) pin
    where access_level <> 'none'`,
);
