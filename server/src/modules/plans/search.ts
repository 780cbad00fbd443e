import {
  getDistanceKm,
  type NearbyPlansQuery,
  type OwnPlansQuery,
  type Page,
  type Plan,
  type PlanFilterQuery,
  type PlanPin,
} from '@nowish/contract';
import type {RequestContext} from '../../context';
import {getCoveringRanges} from '../../db/geography';
import {createPage, decodeCursor, timestampCursorSchema} from '../../http/pagination';
import {serializePlan, type PlanViewRow} from './planView';
import {findOwnPlans} from './queries';
import {selectNearbyPlans, selectPlanPins, type SearchParameters} from './searchQueries';

function getSortKey(row: PlanViewRow): unknown {
  return [row.startAt, row.id];
}

/** ISO 8601 allows UTC offsets that PostgreSQL rejects, so a timestamp is never bound as text. */
function parseTimestamp(timestamp: string | undefined): Date | undefined {
  return timestamp === undefined ? undefined : new Date(timestamp);
}

function getSearchParameters(
  {userId, now}: RequestContext,
  query: PlanFilterQuery,
): SearchParameters {
  return {
    ...query,
    ...getCoveringRanges(query),
    startsFrom: parseTimestamp(query.startsFrom),
    startsBefore: parseTimestamp(query.startsBefore),
    userId,
    now,
  };
}

export async function listNearbyPlans(
  context: RequestContext,
  query: NearbyPlansQuery,
): Promise<Page<Plan>> {
  const [afterStartAt, afterId] = decodeCursor(query.cursor, timestampCursorSchema) ?? [];
  const [result] = await selectNearbyPlans(context.database, {
    ...getSearchParameters(context, query),
    afterStartAt,
    afterId,
    limit: query.limit,
  });
  return createPage(result?.rows ?? [], query.limit, getSortKey, row =>
    serializePlan(context, row, getDistanceKm(query, row)),
  );
}

export async function listPlanPins(
  context: RequestContext,
  query: PlanFilterQuery,
): Promise<PlanPin[]> {
  const rows = await selectPlanPins(context.database, getSearchParameters(context, query));
  return rows.map(row => ({...row, endAt: row.endAt.toISOString()}));
}

export async function listOwnPlans(
  context: RequestContext,
  query: OwnPlansQuery,
): Promise<Page<Plan>> {
  const cursor = decodeCursor(query.cursor, timestampCursorSchema);
  const rows = await findOwnPlans(context.database, context, query, cursor);
  return createPage(rows, query.limit, getSortKey, row => serializePlan(context, row));
}
