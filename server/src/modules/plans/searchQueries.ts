import type {PlanFilterQuery, SearchArea} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import {NIL as NIL_UUID} from 'uuid';
import {FIRST_LIVE_PLAN_ID} from '../../access/planHistory';
import {buildAccessLevel, isHiddenByBlock, PLAN_RELATIONS} from '../../access/planPolicy';
import {isGoing} from '../../access/visibility';
import {buildDistanceKm, getCellCover, type CellCover} from '../../db/geography';
import {HAS_REMAINING_CAPACITY, isLiveAt} from '../../db/planRow';
import {defineStatement, type ParameterBinder, type Statement} from '../../db/statement';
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

/** `isRelated` is false if the viewer sees exactly what every outsider sees. */
export type SearchResult = [id: string, version: number, isRelated: boolean];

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

/** Both subqueries are uncorrelated, so each runs once per search. */
function isRelatedToLivePlan(userId: Expression<string>): RawBuilder<boolean> {
  return sql`(
    plans.id = any(array(
      select plan_id from ${PLAN_RELATIONS} relation
      where user_id = ${userId} and plan_id >= ${FIRST_LIVE_PLAN_ID}
    ))
    or plans.group_id is not null
      and plans.group_id = any(array(select group_id from group_members where user_id = ${userId}))
  )`;
}

/** `isPlanVisible`, with no lookup for a `plans` row whose `is_related` is false. */
function isResultVisible(userId: Expression<string>): RawBuilder<boolean> {
  const withoutBlocks = {isHiddenByBlock: sql<boolean>`false`};
  const outsiderLevel = buildAccessLevel(userId, {
    ...withoutBlocks,
    rsvpState: sql`null::text`,
    isInvited: sql`false`,
    hasLink: sql`false`,
  });
  return sql`(
    case when is_related then ${buildAccessLevel(userId, withoutBlocks)} else ${outsiderLevel} end <> 'none'
    and not ${isHiddenByBlock(userId)}
  )`;
}

export type SearchStatement = Statement<
  SearchParameters,
  {
    results: SearchResult[] | null;
    /** The start of the result at index `rowLimit - 2`: the last of a page that has a next one. */
    cursorStartAt: Date | null;
  }
>;

/**
 * Selects the first `rowLimit` results of a search as one row, for the feed and the map alike.
 *
 * Each cell's candidates are sorted first, so that the capacity and access checks stop at the limit.
 * OFFSET 0 keeps the planner from merging the steps, and COALESCE keeps an optional bound usable as
 * an index condition.
 */
function defineSearchStatement(
  statementName: string,
  sortKey: RawBuilder<unknown>,
): SearchStatement {
  return defineStatement(statementName, bind => {
    const firstRows = sql`order by ${sortKey}, id limit (select ${bind('rowLimit')}::integer)`;
    return sql`
      select json_agg(json_build_array(id, version, is_related)) as results,
        (array_agg(start_at))[${bind('rowLimit')} - 1] as cursor_start_at
      from (
        select cell_result.* from unnest((select ${bind('cells')}::text[])) cell, lateral (
          select * from (
            select *, ${isRelatedToLivePlan(bind('userId'))} as is_related
            from (${buildCellPlans(bind)}) plans
            where start_at >= coalesce(${bind('startsFrom')}::timestamptz, '-infinity')
              and start_at < coalesce(${bind('startsBefore')}::timestamptz, 'infinity')
              and (start_at, id) > (
                coalesce(${bind('afterStartAt')}::timestamptz, '-infinity'),
                coalesce(${bind('afterId')}::uuid, ${sql.lit(NIL_UUID)})
              )
              and (category = ${bind('category')}) is not false
            order by ${sortKey}, id
            offset 0
          ) plans
          where distance_km <= ${bind('radius')}
            and (
              ${bind('includeFull')}
              or ${HAS_REMAINING_CAPACITY}
              or is_related and ${isGoing(bind('userId'))}
            )
            and ${isResultVisible(bind('userId'))}
          ${firstRows}
        ) cell_result
        ${firstRows}
      ) result`;
  });
}

export const selectResultsByStart = defineSearchStatement('select_results_by_start', sql`start_at`);
export const selectResultsByDistance = defineSearchStatement(
  'select_results_by_distance',
  sql`distance_km`,
);

/** A null `userId` is a viewer with no relation to any plan. */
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
