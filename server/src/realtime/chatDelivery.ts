import {addToMultimap} from '../collections';
import type {Config} from '../config';
import type {ServerContext} from '../context';
import type {ServerEventOf} from '../events/serverEvent';
import {findMessagesInRanges, type DeliverableMessageRow} from '../modules/messages/messageQueries';
import {serializeMessage} from '../modules/messages/messageView';
import {selectAttendeeIdsByPlan} from './queries';
import {
  createBroadcast,
  getChatRoom,
  getRoomSockets,
  getUserRoom,
  isUserConnected,
  type ClientSocket,
  type SocketServer,
} from './sockets';

/** The events that reach a plan's attendees in commit order. */
export type ChatEvent = ServerEventOf<
  'messages_created' | 'rsvp_changed' | 'plan_cancelled' | 'chat_history_changed'
>;

/** The chat's entry changed in the chats list of each of `userIds`. */
export interface ChatChange {
  planId: string;
  userIds: string[];
}

function emitMessage(
  config: Config,
  io: SocketServer,
  row: DeliverableMessageRow,
  attendeeSockets: ClientSocket[],
): void {
  const sockets = attendeeSockets.filter(({data}) => !row.blockedUserIds.includes(data.userId));
  if (row.photoMediaId !== null) {
    for (const socket of sockets)
      socket.emit('message', serializeMessage(config, row, socket.data.userId));
  } else if (sockets[0]) {
    // Without a photo URL, the message is the same for every viewer.
    const message = serializeMessage(config, row, sockets[0].data.userId);
    createBroadcast(io, sockets)?.emit('message', message);
  }
}

/** Returns the plans' current attendees who have a socket on this instance. */
async function findConnectedAttendeeIds(
  {database}: ServerContext,
  io: SocketServer,
  events: ChatEvent[],
): Promise<Map<string, Set<string>>> {
  const planIds = [...new Set(events.map(event => event.planId))];
  const attendeeIdsByPlanId = new Map<string, Set<string>>();
  for (const {planId, userIds} of await selectAttendeeIdsByPlan(database, {planIds})) {
    for (const userId of userIds) {
      if (isUserConnected(io, userId)) addToMultimap(attendeeIdsByPlanId, planId, userId);
    }
  }
  return attendeeIdsByPlanId;
}

/**
 * Delivers a batch with two queries. Both run after the commits of `events`, so they see every
 * removal and block that preceded a message, whichever instance made it.
 */
export async function deliverChatEvents(
  context: ServerContext,
  io: SocketServer,
  events: ChatEvent[],
  onChatChange: (change: ChatChange) => void,
): Promise<void> {
  const attendeeIdsByPlanId = await findConnectedAttendeeIds(context, io, events);
  const messageRows = await findMessagesInRanges(
    context.database,
    events
      .filter(event => event.type === 'messages_created')
      .filter(event => attendeeIdsByPlanId.has(event.planId)),
  );

  function deliverMessages(
    event: ServerEventOf<'messages_created'>,
    attendeeIds: Set<string>,
  ): void {
    const {planId, firstSequenceNumber, lastSequenceNumber} = event;
    const rows = messageRows.filter(
      row =>
        row.sequenceNumber >= firstSequenceNumber &&
        row.sequenceNumber <= lastSequenceNumber &&
        row.planId === planId,
    );
    const sockets = getRoomSockets(io, getChatRoom(planId)).filter(socket =>
      attendeeIds.has(socket.data.userId),
    );
    for (const row of rows) emitMessage(context.config, io, row, sockets);
    const userIds = [...attendeeIds].filter(userId =>
      rows.some(row => !row.blockedUserIds.includes(userId)),
    );
    onChatChange({planId, userIds});
  }

  function deliverRsvpChange(planId: string, userId: string, isGoing: boolean): void {
    const userSockets = io.to(getUserRoom(userId));
    if (!isGoing) {
      userSockets.socketsLeave(getChatRoom(planId));
      userSockets.emit('room_revoked', {planId});
    }
    userSockets.emit('rsvp_changed', {planId});
  }

  const staleUserIds = new Set<string>();
  for (const event of events) {
    const {planId} = event;
    const attendeeIds = attendeeIdsByPlanId.get(planId) ?? new Set();
    switch (event.type) {
      case 'messages_created':
        deliverMessages(event, attendeeIds);
        break;
      case 'rsvp_changed':
        deliverRsvpChange(planId, event.userId, attendeeIds.has(event.userId));
        break;
      case 'plan_cancelled':
        for (const userId of attendeeIds)
          io.to(getUserRoom(userId)).emit('plan_cancelled', {planId});
        break;
      case 'chat_history_changed':
        for (const userId of attendeeIds) staleUserIds.add(userId);
        break;
    }
  }
  // One deletion alters many chats, and one resync covers them all.
  for (const userId of staleUserIds) io.to(getUserRoom(userId)).emit('resync');
}

/** Emits one `chats_changed` per user. */
export function deliverChatChanges(io: SocketServer, changes: ChatChange[]): void {
  const planIdsByUserId = new Map<string, Set<string>>();
  for (const {planId, userIds} of changes) {
    for (const userId of userIds) addToMultimap(planIdsByUserId, userId, planId);
  }
  for (const [userId, planIds] of planIdsByUserId) {
    io.to(getUserRoom(userId)).emit('chats_changed', {planIds: [...planIds]});
  }
}
