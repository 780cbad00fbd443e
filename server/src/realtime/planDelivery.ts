import {SECOND_MS} from '@nowish/contract';
import {createOperationContext} from '../context';
import {findPlanViews, type PlanViews} from '../modules/plans/planViews';
import type {Delivery, DeliveryContext} from './delivery';
import {createPlanFanOut} from './planFanOut';
import {
  groupChangesByPlan,
  subscribeToArea,
  subscribeToPlans,
  type PlanChange,
} from './planSubscriptions';
import {emitPlanUpdates, type PlanUpdate} from './planUpdates';
import {getUserSockets, type ClientSocket} from './sockets';
import {SupersededViews} from './SupersededViews';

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

function loadPlanViews(
  context: DeliveryContext,
  items: {planId: string}[],
  userIds?: string[],
): Promise<PlanViews[]> {
  const planIds = [...new Set(items.map(({planId}) => planId))];
  return findPlanViews(createOperationContext(context), planIds, userIds);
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
  const supersededViews = new SupersededViews();
  const fanOutPlans = createPlanFanOut(context, supersededViews);
  const planChanges = createQueue<PlanChange>({
    scope: 'plans',
    intervalMs: SECOND_MS,
    async processBatch(changes) {
      const readAtMs = performance.now();
      await fanOutPlans(
        groupChangesByPlan(changes, await loadPlanViews(context, changes), readAtMs),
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
    for (const userId of userIds) supersededViews.add(userId, planId);
    for (const socket of getUserSockets(io, userIds))
      viewRequests.push({socket, planId, isRsvpChange});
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
        for (const userId of userIds) supersededViews.add(userId);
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
      subscribe_area: subscribeToArea,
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
