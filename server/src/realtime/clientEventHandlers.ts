import type {ClientEventName, ClientEventPayload, ClientEventResult} from '@nowish/contract';
import type {ServerContext} from '../context';
import type {MessageWriter} from '../modules/chat/messageWriter';
import {getChatAccess} from '../modules/chat/service';
import {acknowledgeNotifications} from '../modules/notifications/service';
import {subscribeToArea, subscribeToPlans} from './planSubscriptions';
import {getChatRoom, type ClientSocket} from './sockets';

type HandlerResult<Name extends ClientEventName> = ClientEventResult<Name> | void;

export type ClientEventHandlers = {
  [Name in ClientEventName]: (
    socket: ClientSocket,
    payload: ClientEventPayload<Name>,
  ) => HandlerResult<Name> | Promise<HandlerResult<Name>>;
};

export function createClientEventHandlers(
  {clock, database}: ServerContext,
  messageWriter: MessageWriter,
): ClientEventHandlers {
  return {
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
    notification_ack: ({data: {userId}}, {notificationIds}) =>
      acknowledgeNotifications({database, userId, now: clock.now()}, notificationIds),
    subscribe_area: subscribeToArea,
    subscribe_plans: (socket, {planIds}) => subscribeToPlans(socket, planIds),
  };
}
