import {addToMultimap} from '../collections';
import type {ServerEventOf} from '../events/serverEvent';
import {findReaderIds} from '../modules/chat/chatQueries';
import {
  findChangedMessages,
  findMessagesInRanges,
  type DeliverableMessageRow,
} from '../modules/messages/messageQueries';
import type {ChatChange} from './chatStateDelivery';
import type {DeliveryContext} from './delivery';
import {emitMessage, emitNewMessages} from './messageBroadcast';
import {
  getChatRoom,
  getRoomSockets,
  getUserRoom,
  getUserSockets,
  createBroadcast,
  type ClientSocket,
} from './sockets';

/** The events that reach a plan's attendees. */
export type ChatEvent = ServerEventOf<
  'messages_created' | 'messages_changed' | 'rsvp_changed' | 'plan_cancelled'
>;

function isBetween(value: number, first: number, last: number): boolean {
  return value >= first && value <= last;
}

/**
 * Delivers a batch with at most three queries. They run after the commits of `events`, so they see
 * every removal and block that preceded a message, whichever instance made it.
 */
export async function deliverChatEvents(
  context: DeliveryContext,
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

  const unsentRowsByPlanId = new Map<string, Set<DeliverableMessageRow>>();

  function getReaderRoomSockets(planId: string): ClientSocket[] {
    const readerIds = readerIdsByPlanId.get(planId);
    return getRoomSockets(io, getChatRoom(planId)).filter(({data}) => readerIds?.has(data.userId));
  }

  function sendNewMessages(planId: string): void {
    const rows = unsentRowsByPlanId.get(planId);
    unsentRowsByPlanId.delete(planId);
    if (rows) emitNewMessages(context, [...rows], getReaderRoomSockets(planId));
  }

  for (const event of events) {
    const {planId} = event;
    const readerIds = readerIdsByPlanId.get(planId) ?? new Set();
    const isJoin = event.type === 'rsvp_changed' && readerIds.has(event.userId);
    if (event.type !== 'messages_created' && !isJoin) sendNewMessages(planId);
    switch (event.type) {
      case 'messages_created':
        for (const row of createdRows) {
          if (
            row.planId === planId &&
            isBetween(row.sequenceNumber, event.firstSequenceNumber, event.lastSequenceNumber)
          )
            addToMultimap(unsentRowsByPlanId, planId, row);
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
            row.messageType === 'removed'
              ? getUserSockets(io, readerIds)
              : getReaderRoomSockets(planId);
          emitMessage(context, 'message_updated', row, sockets);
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
  for (const planId of unsentRowsByPlanId.keys()) sendNewMessages(planId);
}
