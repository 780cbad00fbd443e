import {
  LIMITS,
  type NearbyPlansQuery,
  type OwnPlansQuery,
  type PlanFilterQuery,
} from '@nowish/contract';
import type {RequestContext} from '../../context';
import {getCellCover} from '../../db/geography';
import {createPage, decodeCursor, encodePage, timestampCursorSchema} from '../../http/pagination';
import {formatPlanJson, getViewer, parsePlanFacts, type PlanViewRow} from './planView';
import {findOwnPlans} from './queries';
import {
  SEARCH_CELL_LENGTH,
  selectNearbyPlans,
  selectPlanPins,
  type SearchParameters,
} from './searchQueries';

/** Returns the JSON of a `Page<Plan>`. */
function encodePlanPage(context: RequestContext, rows: PlanViewRow[], limit: number): Buffer {
  function getSortKey(row: PlanViewRow): unknown {
    const {startAt, id} = parsePlanFacts(row);
    return [startAt, id];
  }
  return encodePage(createPage(rows, limit, getSortKey, row => formatPlanJson(row, context.now)));
}

function parseTimestamp(timestamp: string | undefined): Date | undefined {
  return timestamp === undefined ? undefined : new Date(timestamp);
}

function getSearchParameters(
  context: RequestContext,
  query: PlanFilterQuery & {cursor?: string},
  rowLimit: number,
): SearchParameters {
  const [afterStartAt, afterId] = decodeCursor(query.cursor, timestampCursorSchema) ?? [];
  return {
    now: context.now,
    rowLimit,
    afterStartAt,
    afterId,
    ...query,
    ...getViewer(context),
    ...getCellCover(query, SEARCH_CELL_LENGTH),
    startsFrom: parseTimestamp(query.startsFrom),
    startsBefore: parseTimestamp(query.startsBefore),
  };
}

export async function listNearbyPlans(
  context: RequestContext,
  query: NearbyPlansQuery,
): Promise<Buffer> {
  const parameters = getSearchParameters(context, query, query.limit + 1);
  const rows = await selectNearbyPlans(context.database, parameters);
  return encodePlanPage(context, rows, query.limit);
}

/** Returns the JSON of `{items: PlanPin[]}`. */
export async function listPlanPins(
  context: RequestContext,
  query: PlanFilterQuery,
): Promise<Buffer> {
  const parameters = getSearchParameters(context, query, LIMITS.pinCount);
  const [row] = await selectPlanPins(context.database, parameters);
  return Buffer.from(`{"items":[${row?.pinsJson ?? ''}]}`);
}

export async function listOwnPlans(context: RequestContext, query: OwnPlansQuery): Promise<Buffer> {
  const cursor = decodeCursor(query.cursor, timestampCursorSchema);
  const rows = await findOwnPlans(context.database, context, query, cursor);
  return encodePlanPage(context, rows, query.limit);
}
