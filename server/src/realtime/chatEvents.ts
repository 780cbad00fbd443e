import {SECOND_MS} from '@nowish/contract';
import type {MessageWriter} from '../modules/chat/messageWriter';
import {getChatAccess} from '../modules/chat/service';
import {deliverChatEvents, type ChatEvent} from './chatDelivery';
import {createChatOutbox} from './chatOutbox';
import {deliverChatStates, type ChatChange} from './chatStateDelivery';
import type {Delivery, DeliveryContext} from './delivery';
import {getChatRoom, isUserConnected} from './sockets';

const DELIVERY_BATCH_SIZE = 200;
/** However many users react to a message, its room gets one update in this interval. */
const REACTION_INTERVAL_MS = 200;

export function createChatDelivery(
  context: DeliveryContext,
  messageWriter: MessageWriter,
): Delivery {
  const {database, io, createQueue} = context;
  const outbox = createChatOutbox(context);
  /** The users of a block during the current batch, whose states may predate their `resync`. */
  let resyncedUserIds: Set<string> | null = null;
  const chatChanges = createQueue<ChatChange>({
    scope: 'chats',
    intervalMs: SECOND_MS,
    async processBatch(changes) {
      resyncedUserIds = new Set();
      await deliverChatStates(context, changes, resyncedUserIds).finally(
        () => (resyncedUserIds = null),
      );
    },
  });
  const chatEvents = createQueue<ChatEvent>({
    scope: 'chats',
    maxBatchSize: DELIVERY_BATCH_SIZE,
    processBatch: events => deliverChatEvents(context, outbox, events, chatChanges.push),
  });
  const reactionEvents = createQueue<ChatEvent>({
    scope: 'chats',
    intervalMs: REACTION_INTERVAL_MS,
    processBatch: events => deliverChatEvents(context, outbox, events, chatChanges.push),
  });
  const hasRoom = (planId: string): boolean => io.sockets.adapter.rooms.has(getChatRoom(planId));

  return {
    onServerEvent: {
      messages_created(event) {
        if (hasRoom(event.planId)) chatEvents.push(event);
        if (!event.isAttendance) chatChanges.push(event);
      },
      messages_changed(event) {
        if (!event.isReaction) chatEvents.push(event);
        else if (hasRoom(event.planId)) reactionEvents.push(event);
      },
      chat_history_changed(event) {
        outbox.send(event.planId);
        chatChanges.push(event);
      },
      plan_cancelled: chatEvents.push,
      chat_state_changed: chatChanges.push,
      blocks_changed({userIds}) {
        outbox.send();
        for (const userId of userIds) resyncedUserIds?.add(userId);
      },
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
