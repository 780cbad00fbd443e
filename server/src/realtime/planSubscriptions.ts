import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {
  getDistanceKm,
  KM_PER_LATITUDE_DEGREE,
  LIMITS,
  type Coordinates,
  type SearchArea,
} from '@nowish/contract';
import ngeohash from 'ngeohash';
import {addToMultimap, splitIntoChunks} from '../collections';
import type {ServerContext} from '../context';
import {selectChangedPlans, type ChangedPlanRow} from './queries';
import {requestResync} from './resync';
import {
  getLatitudeRoom,
  getPlanRoom,
  getRoomSockets,
  type ClientSocket,
  type Room,
  type SocketServer,
} from './sockets';

const MAX_RADIUS_DEGREES = Math.ceil(LIMITS.radiusKm.max / KM_PER_LATITUDE_DEGREE);
// A position that is decoded from a 9-character geohash is up to 4 m from the original.
const GEOHASH_ERROR_KM = 0.004;
// Bounds the time for which one delivery blocks the event loop.
const SOCKET_BATCH_SIZE = 200;

export interface PlanChange {
  planId: string;
  previousGeohash?: string;
  /** The user whose RSVP changed. */
  userId?: string;
}

interface PlanExclusions {
  /** The users from whom a block hides the plan. */
  excludedUserIds: Set<string>;
  /** Those of them who could not see it before the RSVP changes either. */
  previouslyExcludedUserIds: Set<string>;
}

interface ChangedPlan extends PlanExclusions {
  id: string;
  /** The current position, and each one that the plan was moved from. */
  positions: Coordinates[];
}

export function subscribeToArea(socket: ClientSocket, area: SearchArea): void {
  if (socket.data.area) void socket.leave(getLatitudeRoom(socket.data.area.lat));
  void socket.join(getLatitudeRoom(area.lat));
  socket.data.area = area;
}

export function subscribeToPlans(socket: ClientSocket, planIds: string[]): void {
  for (const planId of socket.data.subscribedPlanIds ?? []) void socket.leave(getPlanRoom(planId));
  void socket.join(planIds.map(getPlanRoom));
  socket.data.subscribedPlanIds = planIds;
}

function getPlanExclusions(
  {hostId, hidingBlocks}: ChangedPlanRow,
  rsvpUserIds: Set<string> | undefined,
): PlanExclusions {
  const previousBlocks = hidingBlocks.filter(
    ([, participantId]) => participantId === hostId || !rsvpUserIds?.has(participantId),
  );
  return {
    excludedUserIds: new Set(hidingBlocks.map(([viewerId]) => viewerId)),
    previouslyExcludedUserIds: new Set(previousBlocks.map(([viewerId]) => viewerId)),
  };
}

async function loadChangedPlans(
  {database}: ServerContext,
  changes: PlanChange[],
): Promise<ChangedPlan[]> {
  const previousPositions = new Map<string, Set<Coordinates>>();
  const rsvpUserIds = new Map<string, Set<string>>();
  for (const {planId, previousGeohash, userId} of changes) {
    if (userId !== undefined) addToMultimap(rsvpUserIds, planId, userId);
    if (previousGeohash === undefined) continue;
    const {latitude, longitude} = ngeohash.decode(previousGeohash);
    addToMultimap(previousPositions, planId, {lat: latitude, lng: longitude});
  }
  const planIds = [...new Set(changes.map(change => change.planId))];
  const rows = await selectChangedPlans(database, {planIds});
  return rows.map(row => ({
    id: row.id,
    positions: [{lat: row.lat, lng: row.lng}, ...(previousPositions.get(row.id) ?? [])],
    ...getPlanExclusions(row, rsvpUserIds.get(row.id)),
  }));
}

/** Bands of latitude need no special case at the antimeridian or the poles. */
function indexPlansByRoom(plans: ChangedPlan[]): Map<Room, Set<ChangedPlan>> {
  const plansByRoom = new Map<Room, Set<ChangedPlan>>();
  for (const plan of plans) {
    addToMultimap(plansByRoom, getPlanRoom(plan.id), plan);
    for (const {lat} of plan.positions) {
      for (let offset = -MAX_RADIUS_DEGREES; offset <= MAX_RADIUS_DEGREES; offset++) {
        addToMultimap(plansByRoom, getLatitudeRoom(lat + offset), plan);
      }
    }
  }
  return plansByRoom;
}

function isPlanInArea({positions}: ChangedPlan, area: SearchArea): boolean {
  return positions.some(
    position => getDistanceKm(area, position) <= area.radius + GEOHASH_ERROR_KM,
  );
}

function getSubscribedPlans(
  socket: ClientSocket,
  plansByRoom: Map<Room, Set<ChangedPlan>>,
): ChangedPlan[] {
  const {area, subscribedPlanIds = []} = socket.data;
  const plans = new Set(
    subscribedPlanIds.flatMap(planId => [...(plansByRoom.get(getPlanRoom(planId)) ?? [])]),
  );
  if (area) {
    for (const plan of plansByRoom.get(getLatitudeRoom(area.lat)) ?? []) {
      if (isPlanInArea(plan, area)) plans.add(plan);
    }
  }
  return [...plans];
}

/**
 * A plan that a join has just hidden must not be named, so `resync` removes it from the client. One
 * that was already hidden causes no event, which would reveal that it is in the subscribed area.
 */
function emitPlanChanges(socket: ClientSocket, plans: ChangedPlan[]): void {
  const {userId} = socket.data;
  const hasNewlyHiddenPlan = plans.some(
    plan => plan.excludedUserIds.has(userId) && !plan.previouslyExcludedUserIds.has(userId),
  );
  if (hasNewlyHiddenPlan) requestResync([socket], ['plans']);
  const planIds = plans.filter(plan => !plan.excludedUserIds.has(userId)).map(plan => plan.id);
  if (planIds.length > 0)
    socket.emit('plans_changed', {planIds, pins: [], plans: [], unavailablePlanIds: []});
}

/** Emits at most one `plans_changed` per socket, with one query whatever the number of sockets. */
export async function deliverPlanChanges(
  context: ServerContext,
  io: SocketServer,
  changes: PlanChange[],
): Promise<void> {
  const plansByRoom = indexPlansByRoom(await loadChangedPlans(context, changes));
  const candidates = new Set([...plansByRoom.keys()].flatMap(room => getRoomSockets(io, room)));
  for (const sockets of splitIntoChunks([...candidates], SOCKET_BATCH_SIZE)) {
    for (const socket of sockets) emitPlanChanges(socket, getSubscribedPlans(socket, plansByRoom));
    await yieldToEventLoop();
  }
}
