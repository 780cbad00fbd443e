import {SECOND_MS} from '@nowish/contract';
import {createBatchQueue} from '../batchQueue';
import type {ServerContext} from '../context';
import type {ServerEvent} from '../events/serverEvent';
import {serializeNotification} from '../modules/notifications/notificationView';
import {selectDeliverableNotifications} from '../modules/notifications/queries';
import {
  deliverChatChanges,
  deliverChatEvents,
  type ChatChange,
  type ChatEvent,
} from './chatDelivery';
import {deliverPlanChanges, type PlanChange} from './planSubscriptions';
import {getRoomSockets, getUserRoom, isUserConnected, type SocketServer} from './sockets';
import type {SocketSessions} from './socketSessions';

// Each coalesced event makes a client refetch, which counts against its read limit.
const COALESCING_INTERVAL_MS = SECOND_MS;
const DELIVERY_BATCH_SIZE = 200;

export interface EventRouter {
  routeEvent: (event: ServerEvent) => void;
  close(): Promise<void>;
}

async function deliverNotifications(
  {clock, database}: ServerContext,
  io: SocketServer,
  notificationIds: string[],
): Promise<void> {
  const rows = await selectDeliverableNotifications(database, {notificationIds, now: clock.now()});
  for (const row of rows)
    io.to(getUserRoom(row.userId)).emit('notification', serializeNotification(row));
}

/** Turns committed events into socket events. Separate queues keep a fan-out from delaying chat. */
export function createEventRouter(
  context: ServerContext,
  io: SocketServer,
  sessions: SocketSessions,
): EventRouter {
  function onError(error: unknown): void {
    context.logger.error({err: error}, 'Event delivery failed');
    io.emit('resync');
  }

  const chatChanges = createBatchQueue<ChatChange>({
    intervalMs: COALESCING_INTERVAL_MS,
    processBatch: changes => deliverChatChanges(io, changes),
    onError,
  });
  const chatEvents = createBatchQueue<ChatEvent>({
    maxBatchSize: DELIVERY_BATCH_SIZE,
    processBatch: events =>
      deliverChatEvents(context, io, events, change => chatChanges.push(change)),
    onError,
  });
  const planChanges = createBatchQueue<PlanChange>({
    intervalMs: COALESCING_INTERVAL_MS,
    processBatch: changes => deliverPlanChanges(context, io, changes),
    onError,
  });
  const notifications = createBatchQueue<string>({
    maxBatchSize: DELIVERY_BATCH_SIZE,
    processBatch: notificationIds => deliverNotifications(context, io, notificationIds),
    onError,
  });

  function routeEvent(event: ServerEvent): void {
    if (io.sockets.sockets.size === 0) return;
    switch (event.type) {
      case 'messages_created':
      case 'chat_history_changed':
        chatEvents.push(event);
        break;
      case 'chat_state_changed':
        chatChanges.push({planId: event.planId, userIds: [event.userId]});
        break;
      case 'plan_changed':
        planChanges.push(event);
        break;
      case 'plan_cancelled':
        chatEvents.push(event);
        planChanges.push(event);
        break;
      case 'rsvp_changed':
        if (isUserConnected(io, event.userId)) chatEvents.push(event);
        planChanges.push(event);
        break;
      case 'capacity_alert_changed':
        io.to(getUserRoom(event.userId)).emit('plans_changed', {planIds: [event.planId]});
        break;
      case 'notifications_created':
        event.notificationIds.forEach((notificationId, index) => {
          const userId = event.userIds[index];
          if (userId && isUserConnected(io, userId)) notifications.push(notificationId);
        });
        break;
      case 'notifications_read':
        io.to(getUserRoom(event.userId)).emit('notifications_read');
        break;
      case 'user_changed':
        sessions.verifySockets(getRoomSockets(io, getUserRoom(event.userId)));
        io.to(getUserRoom(event.userId)).emit('current_user_changed');
        break;
      case 'blocks_changed':
        for (const userId of event.userIds) io.to(getUserRoom(userId)).emit('resync');
        break;
      case 'sessions_revoked':
        for (const socket of getRoomSockets(io, getUserRoom(event.userId))) {
          if (!event.sessionId || event.sessionId === socket.data.sessionId)
            socket.disconnect(true);
        }
        break;
    }
  }

  return {
    routeEvent,
    async close() {
      await Promise.all(
        [chatEvents, chatChanges, planChanges, notifications].map(queue => queue.close()),
      );
    },
  };
}
