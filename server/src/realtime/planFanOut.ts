import {SECOND_MS} from '@nowish/contract';
import type {DeliveryContext} from './delivery';
import {
  getCandidateSockets,
  getSubscribedPlans,
  indexChangedPlans,
  isRecipient,
  type ChangedPlan,
} from './planSubscriptions';
import {emitPlanUpdates, type PlanUpdate} from './planUpdates';
import {getPlanRoom, getRoomSockets, type ClientSocket} from './sockets';
import {spreadSends} from './spreadSends';
import type {SupersededViews} from './SupersededViews';

/** Each join changes a count on every map of its city. More sockets than this get those in a paced fan-out. */
export const MAX_IMMEDIATE_SOCKET_COUNT = 200;
const PACING_DURATION_MS = 8 * SECOND_MS;

/** Naming a plan that the user could not see before either would reveal it. */
function hadAccess({data}: ClientSocket, plan: ChangedPlan): boolean {
  const {views, previousAudiences, rsvpUserIds} = plan;
  return (
    data.subscribedPlans?.get(views.id) === true ||
    [undefined, ...previousAudiences].some(previousAudience =>
      views.wasVisible(data.userId, {previousAudience, joinedUserIds: rsvpUserIds}),
    )
  );
}

/** A plan that is posted, filled, edited or cancelled must reach an open map within 3 seconds. */
function isCountChange({isAttendanceOnly, recipientSets, views}: ChangedPlan): boolean {
  return isAttendanceOnly && recipientSets === null && !views.isFull;
}

/** Returns a function that sends changed plans to their subscribers, with no query. */
export function createPlanFanOut(
  {io, createQueue, flushSignal}: DeliveryContext,
  supersededViews: SupersededViews,
): (plans: ChangedPlan[]) => Promise<void> {
  let waitingPlans = new Map<string, ChangedPlan>();
  let pacedPlans = new Map<string, ChangedPlan>();

  /** Emits at most one `plans_changed` per socket. */
  function sendPlans(
    plans: ChangedPlan[],
    sockets: ClientSocket[],
    maxDurationMs?: number,
  ): Promise<void> {
    const index = indexChangedPlans(plans);

    function getUpdates(socket: ClientSocket): [ClientSocket, PlanUpdate[]] {
      const {userId, subscribedPlans} = socket.data;
      const isSuperseded = supersededViews.createPredicate(userId);
      const updates: PlanUpdate[] = [];
      for (const plan of getSubscribedPlans(socket, index)) {
        const planId = plan.views.id;
        if (isSuperseded(planId, plan.readAtMs) || !isRecipient(socket, plan)) continue;
        const view = plan.views.getView(userId);
        if (view || hadAccess(socket, plan))
          updates.push({planId, view, isWhole: subscribedPlans?.has(planId) ?? false});
      }
      return [socket, updates];
    }

    return spreadSends(sockets, chunk => emitPlanUpdates(io, chunk.map(getUpdates)), {
      flushSignal,
      maxDurationMs,
    });
  }

  const pacedFanOuts = createQueue<null>({
    scope: 'plans',
    async processBatch() {
      [pacedPlans, waitingPlans] = [waitingPlans, new Map<string, ChangedPlan>()];
      const plans = [...pacedPlans.values()];
      await sendPlans(plans, getCandidateSockets(io, plans), PACING_DURATION_MS);
      pacedPlans.clear();
    },
  });

  /** Keeps a paced fan-out from sending a state older than one that its socket already has. */
  function refreshDeferredPlan({views, readAtMs, rsvpUserIds}: ChangedPlan): void {
    for (const plan of [waitingPlans.get(views.id), pacedPlans.get(views.id)]) {
      if (!plan) continue;
      Object.assign(plan, {views, readAtMs});
      // A move has reached the previous area without a paced fan-out.
      plan.positions = [views.position];
      for (const userId of rsvpUserIds) plan.rsvpUserIds.add(userId);
    }
  }

  /** Adds `plan` to the next paced fan-out, and returns the subscribers who do not wait for it. */
  function deferPlan(plan: ChangedPlan): ClientSocket[] {
    const {views} = plan;
    if (!waitingPlans.has(views.id)) waitingPlans.set(views.id, plan);
    pacedFanOuts.push(null);
    const sockets = getRoomSockets(io, getPlanRoom(views.id));
    if (sockets.length <= MAX_IMMEDIATE_SOCKET_COUNT) return sockets;
    return sockets.filter(({data}) => views.getView(data.userId)?.plan.rsvpState === 'going');
  }

  return plans => {
    plans.forEach(refreshDeferredPlan);
    const candidates = getCandidateSockets(io, plans);
    if (candidates.length <= MAX_IMMEDIATE_SOCKET_COUNT) return sendPlans(plans, candidates);
    const sockets = new Set([
      ...getCandidateSockets(
        io,
        plans.filter(plan => !isCountChange(plan)),
      ),
      ...plans.filter(isCountChange).flatMap(deferPlan),
    ]);
    return sendPlans(plans, [...sockets]);
  };
}
