import {
  getDistanceKm,
  getPlanStatus,
  LIMITS,
  type Coordinates,
  type NearbyPlansQuery,
  type Plan,
  type PlanFacts,
  type PlanFilterQuery,
} from '@nowish/contract';
import type {RequestContext} from '../../context';
import {getCellCover} from '../../db/geography';
import {createPage, decodeCursor, timestampCursorSchema} from '../../http/pagination';
import {findPlansByIds} from './planDetail';
import {createResultReader, type EncodedResult} from './searchCache';
import {
  findResultsByDistance,
  findResultsByStart,
  SEARCH_CELL_LENGTH,
  selectPinsByIds,
  type SearchParameters,
  type ViewKey,
} from './searchQueries';
import {serializePin, type ViewerContext} from './serialization';

const MAX_PLAN_CACHE_BYTES = 32 * 2 ** 20;
const MAX_PIN_CACHE_BYTES = 16 * 2 ** 20;
const COMMA = Buffer.from(',');

// Unlike `Buffer.from`, it does not use a pool, all of which a cache entry would retain.
const encoder = new TextEncoder();

/** `json` omits `status` and `distanceKm`, which depend on the request, and the opening brace. */
interface EncodedPlan extends EncodedResult, PlanFacts, Coordinates {}

export interface PlanSearch {
  /** Returns the JSON of a `Page<Plan>`. */
  listNearbyPlans(context: RequestContext, query: NearbyPlansQuery): Promise<Buffer>;
  /** Returns the JSON of `{items: PlanPin[]}`, nearest first. */
  listPlanPins(context: RequestContext, query: PlanFilterQuery): Promise<Buffer>;
}

function getViewKey(plan: Omit<Plan, 'status' | 'distanceKm'>): ViewKey {
  if (plan.rsvpState !== null || plan.hasCapacityAlert || plan.hasJoinRequest) return null;
  if (plan.groupId !== null) return 'member';
  return plan.isInvited ? null : 'outsider';
}

function encodePlan({status, distanceKm, ...plan}: Plan): EncodedPlan {
  const {id, version, durationMin, capacity, goingCount, cancelledAt, place} = plan;
  return {
    id,
    version,
    viewKey: getViewKey(plan),
    json: encoder.encode(JSON.stringify(plan).slice(1)),
    startAt: Date.parse(plan.startAt),
    durationMin,
    capacity,
    goingCount,
    cancelledAt,
    lat: place.lat,
    lng: place.lng,
  };
}

async function findEncodedPlans(context: ViewerContext, planIds: string[]): Promise<EncodedPlan[]> {
  return (await findPlansByIds(context, planIds)).map(encodePlan);
}

async function findEncodedPins(
  {database, userId}: ViewerContext,
  planIds: string[],
): Promise<EncodedResult[]> {
  const rows = await selectPinsByIds(database, {userId, planIds});
  return rows.map(row => ({
    id: row.id,
    version: row.version,
    viewKey: row.accessLevel,
    json: encoder.encode(JSON.stringify(serializePin(row))),
  }));
}

/** `otherFields` is JSON with a leading comma. */
function encodeList<Item extends EncodedResult>(
  items: Item[],
  {getPrefix, otherFields = ''}: {getPrefix?: (item: Item) => string; otherFields?: string} = {},
): Buffer {
  const parts: Uint8Array[] = [Buffer.from('{"items":[')];
  for (const item of items) {
    if (parts.length > 1) parts.push(COMMA);
    if (getPrefix) parts.push(Buffer.from(getPrefix(item), 'ascii'));
    parts.push(item.json);
  }
  parts.push(Buffer.from(`]${otherFields}}`));
  return Buffer.concat(parts);
}

function parseTimestamp(timestamp: string | undefined): Date | undefined {
  return timestamp === undefined ? undefined : new Date(timestamp);
}

function getSearchParameters(
  {userId, now}: RequestContext,
  query: PlanFilterQuery & {cursor?: string},
  rowLimit: number,
): SearchParameters {
  const [afterStartAt, afterId] = decodeCursor(query.cursor, timestampCursorSchema) ?? [];
  return {
    userId,
    now,
    rowLimit,
    afterStartAt,
    afterId,
    ...query,
    ...getCellCover(query, SEARCH_CELL_LENGTH),
    startsFrom: parseTimestamp(query.startsFrom),
    startsBefore: parseTimestamp(query.startsBefore),
  };
}

/** Creates the nearby search of one server instance, with its caches. */
export function createPlanSearch(): PlanSearch {
  const readPlans = createResultReader(MAX_PLAN_CACHE_BYTES, findEncodedPlans);
  const readPins = createResultReader(MAX_PIN_CACHE_BYTES, findEncodedPins);
  return {
    async listNearbyPlans(context, query) {
      const parameters = getSearchParameters(context, query, query.limit + 1);
      const {results, cursorStartAt} = await findResultsByStart(context.database, parameters);
      const page = createPage(
        results,
        query.limit,
        ({id}) => [cursorStartAt, id],
        result => result,
      );
      const nowMs = context.now.getTime();
      return encodeList(await readPlans(context, page.items), {
        getPrefix: plan =>
          `{"status":"${getPlanStatus(plan, nowMs)}","distanceKm":${JSON.stringify(getDistanceKm(query, plan))},`,
        otherFields: `,"nextCursor":${JSON.stringify(page.nextCursor)}`,
      });
    },

    async listPlanPins(context, query) {
      const parameters = getSearchParameters(context, query, LIMITS.pinCount);
      const {results} = await findResultsByDistance(context.database, parameters);
      return encodeList(await readPins(context, results));
    },
  };
}
