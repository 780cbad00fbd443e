import type {ServerEventOf} from '../events/serverEvent';
import {findReaderIds} from '../modules/chat/chatQueries';
import {
  findChangedMessages,
  findMessagesInRanges,
  type DeliverableMessageRow,
} from '../modules/messages/messageQueries';
import {getMessageVariantKey, serializeMessage} from '../modules/messages/messageView';
import {emitByVariant} from './chatBroadcast';
import type {ChatOutbox} from './chatOutbox';
import type {ChatChange} from './chatStateDelivery';
import type {DeliveryContext} from './delivery';
import {
  getChatRoom,
  getRoomSockets,
  getUserRoom,
  getUserSockets,
  createBroadcast,
  type ClientSocket,
} from './sockets';

/** The events that reach a plan's attendees in commit order. */
export type ChatEvent = ServerEventOf<
  'messages_created' | 'messages_changed' | 'rsvp_changed' | 'plan_cancelled'
>;

function omitBlockedUsers(row: DeliverableMessageRow, sockets: ClientSocket[]): ClientSocket[] {
  return sockets.filter(({data}) => !row.blockedUserIds.includes(data.userId));
}

function emitMessageUpdate(
  {config, io}: DeliveryContext,
  row: DeliverableMessageRow,
  sockets: ClientSocket[],
): void {
  emitByVariant(
    io,
    omitBlockedUsers(row, sockets),
    ({data}) => getMessageVariantKey(row, data.userId),
    (broadcast, {data}) =>
      broadcast.emit('message_updated', serializeMessage(config, row, data.userId)),
  );
}

function isBetween(value: number, first: number, last: number): boolean {
  return value >= first && value <= last;
}

/**
 * Delivers a batch with at most three queries. They run after the commits of `events`, so they see
 * every removal and block that preceded a message, whichever instance made it.
 */
export async function deliverChatEvents(
  context: DeliveryContext,
  outbox: ChatOutbox,
  events: ChatEvent[],
  onChatChange: (change: ChatChange) => void,
): Promise<void> {
  const {database, io} = context;
  const createdRows = await findMessagesInRanges(
    database,
    events.filter(event => event.type === 'messages_created'),
  );
  const changedRows = await findChangedMessages(
    database,
    events.filter(event => event.type === 'messages_changed'),
  );
  const readerIdsByPlanId = await findReaderIds(
    database,
    events.map(event => event.planId),
  );

  for (const event of events) {
    const {planId} = event;
    const readerIds = readerIdsByPlanId.get(planId) ?? new Set();
    const getReaderRoomSockets = (): ClientSocket[] =>
      getRoomSockets(io, getChatRoom(planId)).filter(({data}) => readerIds.has(data.userId));
    const isJoin = event.type === 'rsvp_changed' && readerIds.has(event.userId);
    if (event.type !== 'messages_created' && !isJoin) outbox.send(planId);
    switch (event.type) {
      case 'messages_created':
        for (const row of createdRows) {
          if (
            row.planId === planId &&
            isBetween(row.sequenceNumber, event.firstSequenceNumber, event.lastSequenceNumber)
          )
            outbox.add(row, omitBlockedUsers(row, getReaderRoomSockets()));
        }
        break;
      case 'messages_changed':
        for (const row of changedRows) {
          if (
            row.planId !== planId ||
            !isBetween(row.changeNumber, event.firstChangeNumber, event.lastChangeNumber)
          )
            continue;
          // A device outside the room may have the removed content in its cache.
          const sockets =
            row.messageType === 'removed' ? getUserSockets(io, readerIds) : getReaderRoomSockets();
          emitMessageUpdate(context, row, sockets);
          if (row.messageType !== 'user') onChatChange({planId});
        }
        break;
      case 'rsvp_changed':
        if (isJoin) {
          onChatChange(event);
        } else {
          io.to(getUserRoom(event.userId)).socketsLeave(getChatRoom(planId));
          io.to(getUserRoom(event.userId)).emit('room_revoked', {planId});
        }
        break;
      case 'plan_cancelled':
        createBroadcast(io, getUserSockets(io, readerIds))?.emit('plan_cancelled', {planId});
        break;
    }
  }
}
