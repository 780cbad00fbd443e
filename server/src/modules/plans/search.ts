import {
  type NearbyPlansQuery,
  type OwnPlansQuery,
  type PlanFilterQuery,
  type PlanPin,
} from '@nowish/contract';
import type {RequestContext} from '../../context';
import {getCoveringRanges} from '../../db/geography';
import {createPage, decodeCursor, encodePage, timestampCursorSchema} from '../../http/pagination';
import {formatPlanJson, getViewer, serializePlan, type PlanViewRow} from './planView';
import {findOwnPlans} from './queries';
import {selectNearbyPlans, selectPlanPins, type SearchParameters} from './searchQueries';

/** Returns the JSON of a `Page<Plan>`. */
function encodePlanPage(context: RequestContext, rows: PlanViewRow[], limit: number): Buffer {
  function getSortKey(row: PlanViewRow): unknown {
    const {startAt, id} = serializePlan(context, row);
    return [startAt, id];
  }
  return encodePage(createPage(rows, limit, getSortKey, row => formatPlanJson(row, context.now)));
}

/** ISO 8601 allows UTC offsets that PostgreSQL rejects, so a timestamp is never bound as text. */
function parseTimestamp(timestamp: string | undefined): Date | undefined {
  return timestamp === undefined ? undefined : new Date(timestamp);
}

function getSearchParameters(context: RequestContext, query: PlanFilterQuery): SearchParameters {
  return {
    ...query,
    ...getViewer(context),
    ...getCoveringRanges(query),
    startsFrom: parseTimestamp(query.startsFrom),
    startsBefore: parseTimestamp(query.startsBefore),
    now: context.now,
  };
}

export async function listNearbyPlans(
  context: RequestContext,
  query: NearbyPlansQuery,
): Promise<Buffer> {
  const [afterStartAt, afterId] = decodeCursor(query.cursor, timestampCursorSchema) ?? [];
  const rows = await selectNearbyPlans(context.database, {
    ...getSearchParameters(context, query),
    afterStartAt,
    afterId,
    limit: query.limit,
  });
  return encodePlanPage(context, rows, query.limit);
}

export function listPlanPins(context: RequestContext, query: PlanFilterQuery): Promise<PlanPin[]> {
  return selectPlanPins(context.database, getSearchParameters(context, query));
}

export async function listOwnPlans(context: RequestContext, query: OwnPlansQuery): Promise<Buffer> {
  const cursor = decodeCursor(query.cursor, timestampCursorSchema);
  const rows = await findOwnPlans(context.database, context, query, cursor);
  return encodePlanPage(context, rows, query.limit);
}
