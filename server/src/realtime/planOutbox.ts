import {SECOND_MS} from '@nowish/contract';
import type {PlanView} from '../modules/plans/planViews';
import type {DeliveryContext, DeliveryQueue} from './delivery';
import {emitPlanUpdates, type PlanUpdate} from './planUpdates';
import type {ClientSocket} from './sockets';

const BATCH_SIZE = 50;
/** A posted, filled or cancelled plan must reach an open map within 3 seconds. */
const URGENT_SOCKETS_PER_SECOND = 4000;
/** Bounds the cost of a city's joins, each of which changes a count on every map. */
const NON_URGENT_SOCKETS_PER_SECOND = 1000;

/** Holds each socket's unsent plan changes, and merges those that arrive before it is dequeued. */
export interface PlanOutbox {
  /** A null `view` means that the user has lost access. */
  add(socket: ClientSocket, planId: string, view: PlanView | null, isUrgent: boolean): void;
  /** Without `planId`, discards the changes of every plan. */
  discard(socket: ClientSocket, planId?: string): void;
  /** Emits the changes of `sockets` at once. */
  send(sockets: ClientSocket[]): void;
}

export function createPlanOutbox({io, createQueue}: DeliveryContext): PlanOutbox {
  const viewsBySocket = new WeakMap<ClientSocket, Map<string, PlanView | null>>();

  function takeUpdates(socket: ClientSocket): [ClientSocket, PlanUpdate[]] {
    const updates = [...(viewsBySocket.get(socket) ?? [])].map(([planId, view]) => ({
      planId,
      view,
      isWhole: socket.data.subscribedPlans?.has(planId) ?? false,
    }));
    viewsBySocket.delete(socket);
    return [socket, updates];
  }

  function sendUpdates(sockets: ClientSocket[]): void {
    emitPlanUpdates(io, sockets.map(takeUpdates));
  }

  /** Returns a queue that holds each socket at most once. */
  function createSendQueue(socketsPerSecond: number): DeliveryQueue<ClientSocket> {
    const queuedSockets = new WeakSet<ClientSocket>();
    const queue = createQueue<ClientSocket>({
      scope: 'plans',
      maxBatchSize: BATCH_SIZE,
      intervalMs: (BATCH_SIZE * SECOND_MS) / socketsPerSecond,
      processBatch(sockets) {
        for (const socket of sockets) queuedSockets.delete(socket);
        sendUpdates(sockets);
      },
    });
    return {
      push(socket) {
        if (!queuedSockets.has(socket)) queue.push(socket);
        queuedSockets.add(socket);
      },
    };
  }

  const urgentQueue = createSendQueue(URGENT_SOCKETS_PER_SECOND);
  const nonUrgentQueue = createSendQueue(NON_URGENT_SOCKETS_PER_SECOND);

  return {
    add(socket, planId, view, isUrgent) {
      const views = viewsBySocket.get(socket) ?? new Map<string, PlanView | null>();
      viewsBySocket.set(socket, views.set(planId, view));
      (isUrgent ? urgentQueue : nonUrgentQueue).push(socket);
    },
    discard(socket, planId) {
      if (planId) viewsBySocket.get(socket)?.delete(planId);
      else viewsBySocket.delete(socket);
    },
    send: sendUpdates,
  };
}
