import {SECOND_MS} from '@nowish/contract';
import {addToMultimap} from '../collections';
import {createOperationContext} from '../context';
import {findPlanViews, type PlanView, type PlanViews} from '../modules/plans/planViews';
import type {Delivery, DeliveryContext} from './delivery';
import {createPlanOutbox, type PlanOutbox} from './planOutbox';
import {
  getCandidateSockets,
  getSubscribedPlans,
  indexChanges,
  isRecipient,
  subscribeToArea,
  subscribeToPlans,
  type ChangedPlan,
  type PlanChange,
} from './planSubscriptions';
import {emitPlanUpdates, type PlanUpdate} from './planUpdates';
import {getUserSockets, type ClientSocket} from './sockets';
import {spreadSends} from './spreadSends';

const MATCHING_DURATION_MS = 500;
const VIEW_REQUEST_INTERVAL_MS = 100;
const VIEW_REQUEST_BATCH_SIZE = 2000;

/** One socket needs its user's current view of one plan. */
interface ViewRequest {
  socket: ClientSocket;
  planId: string;
  isRsvpChange?: boolean;
  /** The version that the client holds, which is not sent again. */
  heldVersion?: number;
}

/** What changed while a batch was being read, and so reaches its user in a newer event. */
interface SupersededViews {
  userIdsByPlanId: Map<string, Set<string>>;
  resyncedUserIds: Set<string>;
}

function loadPlanViews(
  context: DeliveryContext,
  items: {planId: string}[],
  userIds?: string[],
): Promise<PlanViews[]> {
  const planIds = [...new Set(items.map(({planId}) => planId))];
  return findPlanViews(createOperationContext(context), planIds, userIds);
}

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

/** False if other people's joins and leaves changed no more than who is going. */
function isUrgent({isAttendanceOnly, recipientSets}: ChangedPlan, view: PlanView | null): boolean {
  const isReplay = recipientSets !== null;
  if (!isAttendanceOnly || isReplay || !view) return true;
  const {rsvpState, goingCount, capacity} = view.plan;
  return rsvpState === 'going' || goingCount === capacity;
}

/** Adds each socket's view of the changed plans to `outbox`. The number of sockets adds no query. */
async function deliverPlanChanges(
  context: DeliveryContext,
  outbox: PlanOutbox,
  changes: PlanChange[],
  {userIdsByPlanId, resyncedUserIds}: SupersededViews,
): Promise<void> {
  const index = indexChanges(changes, await loadPlanViews(context, changes));

  function addUpdates(socket: ClientSocket): void {
    const {userId} = socket.data;
    if (resyncedUserIds.has(userId)) return;
    for (const plan of getSubscribedPlans(socket, index)) {
      const planId = plan.views.id;
      if (!isRecipient(socket, plan) || userIdsByPlanId.get(planId)?.has(userId)) continue;
      const view = plan.views.getView(userId);
      if (view || hadAccess(socket, plan)) outbox.add(socket, planId, view, isUrgent(plan, view));
    }
  }

  const candidates = getCandidateSockets(context.io, index);
  await spreadSends(candidates, sockets => sockets.forEach(addUpdates), MATCHING_DURATION_MS);
}

/** A missing plan and a hidden one get the same answer. */
async function deliverViews(context: DeliveryContext, requests: ViewRequest[]): Promise<void> {
  const userIds = [...new Set(requests.map(({socket}) => socket.data.userId))];
  const planViews = await loadPlanViews(context, requests, userIds);
  const viewsByPlanId = new Map(planViews.map(views => [views.id, views]));
  const updatesBySocket = new Map<ClientSocket, PlanUpdate[]>();
  for (const {socket, planId, isRsvpChange, heldVersion} of requests) {
    const {userId, subscribedPlans} = socket.data;
    const view = viewsByPlanId.get(planId)?.getView(userId) ?? null;
    const updates = updatesBySocket.get(socket) ?? [];
    if (subscribedPlans?.has(planId)) subscribedPlans.set(planId, view !== null);
    if (isRsvpChange) socket.emit('rsvp_changed', {planId, plan: view?.plan ?? null});
    else if (view && view.plan.version === heldVersion) continue;
    else if (!updates.some(update => update.planId === planId))
      updatesBySocket.set(socket, [...updates, {planId, view, isWhole: true}]);
  }
  emitPlanUpdates(context.io, updatesBySocket);
}

export function createPlanDelivery(context: DeliveryContext): Delivery {
  const {io, createQueue} = context;
  const outbox = createPlanOutbox(context);
  let superseded: SupersededViews | null = null;
  const planChanges = createQueue<PlanChange>({
    scope: 'plans',
    intervalMs: SECOND_MS,
    async processBatch(changes) {
      superseded = {userIdsByPlanId: new Map(), resyncedUserIds: new Set()};
      await deliverPlanChanges(context, outbox, changes, superseded).finally(
        () => (superseded = null),
      );
    },
  });
  const viewRequests = createQueue<ViewRequest>({
    scope: 'plans',
    intervalMs: VIEW_REQUEST_INTERVAL_MS,
    maxBatchSize: VIEW_REQUEST_BATCH_SIZE,
    processBatch: requests => deliverViews(context, requests),
  });

  function requestViews(planId: string, userIds: string[], isRsvpChange: boolean): void {
    for (const socket of getUserSockets(io, userIds)) {
      if (superseded) addToMultimap(superseded.userIdsByPlanId, planId, socket.data.userId);
      outbox.discard(socket, planId);
      viewRequests.push({socket, planId, isRsvpChange});
    }
  }

  return {
    onServerEvent: {
      plan_changed: planChanges.push,
      plan_cancelled: planChanges.push,
      rsvp_changed({planId, userId}) {
        requestViews(planId, [userId], true);
        planChanges.push({planId, userId});
      },
      plan_viewers_changed: ({planId, userIds}) => requestViews(planId, userIds, false),
      blocks_changed({userIds}) {
        for (const userId of userIds) superseded?.resyncedUserIds.add(userId);
        for (const socket of getUserSockets(io, userIds)) outbox.discard(socket);
      },
    },
    onMissedEvents(events, recipients) {
      for (const event of events) {
        const {type} = event;
        if (type === 'plan_changed' || type === 'plan_cancelled' || type === 'rsvp_changed')
          planChanges.push({...event, recipients});
      }
    },
    onClientEvent: {
      subscribe_area(socket, area) {
        // No later change would correct an unsent pin outside the new area.
        outbox.send([socket]);
        subscribeToArea(socket, area);
      },
      subscribe_plans(socket, {planIds, versions = {}}) {
        subscribeToPlans(socket, planIds);
        for (const planId of new Set(planIds)) {
          const heldVersion = versions[planId];
          if (heldVersion !== undefined) viewRequests.push({socket, planId, heldVersion});
        }
      },
    },
  };
}
