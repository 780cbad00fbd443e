import {SECOND_MS} from '@nowish/contract';
import type {Delivery, DeliveryContext} from './delivery';
import {
  deliverPlanChanges,
  subscribeToArea,
  subscribeToPlans,
  type PlanChange,
} from './planSubscriptions';
import {getUserRoom, getUserSockets} from './sockets';

export function createPlanDelivery(context: DeliveryContext): Delivery {
  const {io, createQueue} = context;
  const planChanges = createQueue<PlanChange>({
    scope: 'plans',
    intervalMs: SECOND_MS,
    processBatch: changes => deliverPlanChanges(context, io, changes),
  });

  return {
    onServerEvent: {
      plan_changed: planChanges.push,
      plan_cancelled: planChanges.push,
      rsvp_changed({planId, userId}) {
        io.to(getUserRoom(userId)).emit('rsvp_changed', {planId, plan: null});
        planChanges.push({planId, userId});
      },
      plan_viewers_changed({planId, userIds}) {
        for (const socket of getUserSockets(io, userIds))
          socket.emit('plans_changed', {
            planIds: [planId],
            pins: [],
            plans: [],
            unavailablePlanIds: [],
          });
      },
    },
    onClientEvent: {
      subscribe_area: subscribeToArea,
      subscribe_plans: (socket, {planIds}) => subscribeToPlans(socket, planIds),
    },
  };
}
