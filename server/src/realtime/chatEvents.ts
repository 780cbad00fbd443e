import {SECOND_MS} from '@nowish/contract';
import type {MessageWriter} from '../modules/chat/messageWriter';
import {getChatAccess} from '../modules/chat/service';
import {deliverChatEvents, type ChatEvent} from './chatDelivery';
import {createChatStateDelivery} from './chatStateDelivery';
import type {Delivery, DeliveryContext} from './delivery';
import {getChatRoom, isUserConnected} from './sockets';

const DELIVERY_BATCH_SIZE = 200;
/** However many users react to a message, its room gets one update in this interval. */
const REACTION_INTERVAL_MS = 200;
/** A room with this many sockets gets its events once per interval, with shared queries and writes. */
export const LARGE_ROOM_SOCKET_COUNT = 100;
const LARGE_ROOM_INTERVAL_MS = SECOND_MS / 2;

export function createChatDelivery(
  context: DeliveryContext,
  messageWriter: MessageWriter,
): Delivery {
  const {database, io, createQueue} = context;
  const chatStates = createChatStateDelivery(context);
  const chatEvents = createQueue<ChatEvent>({
    scope: 'chats',
    maxBatchSize: DELIVERY_BATCH_SIZE,
    processBatch: events => deliverChatEvents(context, events, chatStates.push),
  });
  const reactionEvents = createQueue<ChatEvent>({
    scope: 'chats',
    intervalMs: REACTION_INTERVAL_MS,
    processBatch: events => deliverChatEvents(context, events, chatStates.push),
  });
  const heldEventsByPlanId = new Map<string, ChatEvent[]>();
  const heldEventReleases = createQueue<null>({
    scope: 'chats',
    intervalMs: LARGE_ROOM_INTERVAL_MS,
    processBatch() {
      for (const events of heldEventsByPlanId.values()) events.forEach(chatEvents.push);
      heldEventsByPlanId.clear();
    },
  });
  const countRoomSockets = (planId: string): number =>
    io.sockets.adapter.rooms.get(getChatRoom(planId))?.size ?? 0;

  /** Keeps the order of its events when their room grows or shrinks past the threshold. */
  function enqueueEvent(event: ChatEvent): void {
    const heldEvents = heldEventsByPlanId.get(event.planId) ?? [];
    if (heldEvents.length === 0 && countRoomSockets(event.planId) < LARGE_ROOM_SOCKET_COUNT)
      return chatEvents.push(event);
    heldEvents.push(event);
    heldEventsByPlanId.set(event.planId, heldEvents);
    heldEventReleases.push(null);
  }

  return {
    onServerEvent: {
      messages_created(event) {
        if (countRoomSockets(event.planId) > 0) enqueueEvent(event);
        if (!event.isAttendance) chatStates.push(event);
      },
      messages_changed(event) {
        if (!event.isReaction) enqueueEvent(event);
        else if (countRoomSockets(event.planId) > 0) reactionEvents.push(event);
      },
      chat_history_changed: chatStates.push,
      plan_cancelled: enqueueEvent,
      chat_state_changed: chatStates.push,
      blocks_changed: ({userIds}) => chatStates.discardUnsentStates(userIds),
      rsvp_changed(event) {
        if (isUserConnected(io, event.userId)) chatEvents.push(event);
      },
    },
    onClientEvent: {
      async join_room(socket, {planId}) {
        // Joined before the read, so that every message after `latestSequenceNumber` is delivered.
        // Delivery checks the RSVP itself, so a non-attendee receives nothing meanwhile.
        await socket.join(getChatRoom(planId));
        try {
          const {latestSequenceNumber} = await getChatAccess(database, planId, socket.data.userId);
          return {latestSequenceNumber};
        } catch (error) {
          await socket.leave(getChatRoom(planId));
          throw error;
        }
      },
      leave_room: (socket, {planId}) => socket.leave(getChatRoom(planId)),
      async message(socket, payload) {
        const message = await messageWriter.sendMessage({
          ...payload,
          clientId: payload.clientId.toLowerCase(),
          senderId: socket.data.userId,
        });
        socket.emit('message_ack', {clientId: payload.clientId, message});
      },
    },
  };
}
