import {
  getDistanceKm,
  KM_PER_LATITUDE_DEGREE,
  LIMITS,
  type Audience,
  type Coordinates,
  type SearchArea,
} from '@nowish/contract';
import ngeohash from 'ngeohash';
import {addToMultimap} from '../collections';
import type {PlanViews} from '../modules/plans/planViews';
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

export interface PlanChange {
  planId: string;
  previousGeohash?: string;
  previousAudience?: Audience;
  /** The user whose RSVP changed. */
  userId?: string;
  /** Limits a replayed change to the sockets that missed it. */
  recipients?: ReadonlySet<ClientSocket>;
}

/** One plan with all of its changes of a batch. */
export interface ChangedPlan {
  views: PlanViews;
  /** The `performance.now()` before `views` was read. */
  readAtMs: number;
  /** The current position, and each one that the plan was moved from. */
  positions: Coordinates[];
  previousAudiences: Audience[];
  rsvpUserIds: Set<string>;
  /** Every change is a join or a leave of someone other than the host. */
  isAttendanceOnly: boolean;
  /** Null if a change is for every subscriber. */
  recipientSets: Set<ReadonlySet<ClientSocket>> | null;
}

export interface ChangedPlanIndex {
  plansById: Map<string, ChangedPlan>;
  /** Has each plan under every band of latitude in which an area that contains it can be centred. */
  plansByRoom: Map<Room, Set<ChangedPlan>>;
}

export function subscribeToArea(socket: ClientSocket, area: SearchArea): void {
  if (socket.data.area) void socket.leave(getLatitudeRoom(socket.data.area.lat));
  void socket.join(getLatitudeRoom(area.lat));
  socket.data.area = area;
}

export function subscribeToPlans(socket: ClientSocket, planIds: string[]): void {
  const previousPlans = socket.data.subscribedPlans ?? new Map<string, boolean>();
  const plans = new Map(planIds.map(planId => [planId, previousPlans.get(planId) ?? false]));
  for (const planId of previousPlans.keys())
    if (!plans.has(planId)) void socket.leave(getPlanRoom(planId));
  void socket.join(planIds.map(getPlanRoom));
  socket.data.subscribedPlans = plans;
}

export function groupChangesByPlan(
  changes: PlanChange[],
  planViews: PlanViews[],
  readAtMs: number,
): ChangedPlan[] {
  const plansById = new Map<string, ChangedPlan>(
    planViews.map(views => [
      views.id,
      {
        views,
        readAtMs,
        positions: [views.position],
        previousAudiences: [],
        rsvpUserIds: new Set(),
        isAttendanceOnly: true,
        recipientSets: new Set(),
      },
    ]),
  );
  for (const {planId, previousGeohash, previousAudience, userId, recipients} of changes) {
    const plan = plansById.get(planId);
    if (!plan) continue;
    if (recipients) plan.recipientSets?.add(recipients);
    else plan.recipientSets = null;
    if (!userId || userId === plan.views.hostId) plan.isAttendanceOnly = false;
    if (userId) plan.rsvpUserIds.add(userId);
    if (previousAudience) plan.previousAudiences.push(previousAudience);
    if (!previousGeohash) continue;
    const {latitude, longitude} = ngeohash.decode(previousGeohash);
    plan.positions.push({lat: latitude, lng: longitude});
  }
  return [...plansById.values()];
}

/** Bands of latitude need no special case at the antimeridian or the poles. */
export function indexChangedPlans(plans: ChangedPlan[]): ChangedPlanIndex {
  const plansById = new Map(plans.map(plan => [plan.views.id, plan]));
  const plansByRoom = new Map<Room, Set<ChangedPlan>>();
  for (const plan of plans) {
    for (const {lat} of plan.positions) {
      for (let offset = -MAX_RADIUS_DEGREES; offset <= MAX_RADIUS_DEGREES; offset++) {
        addToMultimap(plansByRoom, getLatitudeRoom(lat + offset), plan);
      }
    }
  }
  return {plansById, plansByRoom};
}

/** Returns every socket for which `getSubscribedPlans` can return a plan. */
export function getCandidateSockets(io: SocketServer, plans: ChangedPlan[]): ClientSocket[] {
  const {plansById, plansByRoom} = indexChangedPlans(plans);
  const rooms = [...plansByRoom.keys(), ...[...plansById.keys()].map(getPlanRoom)];
  return [...new Set(rooms.flatMap(room => getRoomSockets(io, room)))];
}

function isPlanInArea({positions}: ChangedPlan, area: SearchArea): boolean {
  return positions.some(
    position => getDistanceKm(area, position) <= area.radius + GEOHASH_ERROR_KM,
  );
}

/** Returns the changed plans that are in the socket's area or among its subscribed plans. */
export function getSubscribedPlans(
  {data}: ClientSocket,
  {plansById, plansByRoom}: ChangedPlanIndex,
): ChangedPlan[] {
  const {area, subscribedPlans} = data;
  const plans: ChangedPlan[] = [];
  if (area) {
    for (const plan of plansByRoom.get(getLatitudeRoom(area.lat)) ?? [])
      if (isPlanInArea(plan, area)) plans.push(plan);
  }
  for (const planId of subscribedPlans?.keys() ?? []) {
    const plan = plansById.get(planId);
    if (plan && !plans.includes(plan)) plans.push(plan);
  }
  return plans;
}

export function isRecipient(socket: ClientSocket, {recipientSets}: ChangedPlan): boolean {
  return !recipientSets || [...recipientSets].some(recipients => recipients.has(socket));
}
