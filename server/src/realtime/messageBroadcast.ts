import type {DeliverableMessageRow} from '../modules/messages/messageQueries';
import {getMessageVariantKey, serializeMessage} from '../modules/messages/messageView';
import {emitByVariant} from './chatBroadcast';
import type {DeliveryContext} from './delivery';
import type {ClientSocket} from './sockets';

function isVisibleTo(row: DeliverableMessageRow, {data}: ClientSocket): boolean {
  return !row.blockedUserIds.includes(data.userId);
}

/** Emits `row` to each of `sockets` from which no block hides it. */
export function emitMessage(
  {config, io}: DeliveryContext,
  eventName: 'message' | 'message_updated',
  row: DeliverableMessageRow,
  sockets: ClientSocket[],
): void {
  emitByVariant(
    io,
    sockets.filter(socket => isVisibleTo(row, socket)),
    ({data}) => getMessageVariantKey(row, data.userId),
    (broadcast, {data}) => broadcast.emit(eventName, serializeMessage(config, row, data.userId)),
  );
}

/** Emits one chat's new `rows` in order, in one event to each socket that accepts batches. */
export function emitNewMessages(
  context: DeliveryContext,
  rows: DeliverableMessageRow[],
  sockets: ClientSocket[],
): void {
  const isBatched = ({handshake}: ClientSocket): boolean =>
    rows.length > 1 && handshake.auth.acceptsMessageBatches === true;
  const unbatchedSockets = sockets.filter(socket => !isBatched(socket));
  for (const row of rows) emitMessage(context, 'message', row, unbatchedSockets);
  emitByVariant(
    context.io,
    sockets.filter(isBatched),
    socket =>
      rows
        .map(row => isVisibleTo(row, socket) && getMessageVariantKey(row, socket.data.userId))
        .join(),
    (broadcast, socket) => {
      const messages = rows
        .filter(row => isVisibleTo(row, socket))
        .map(row => serializeMessage(context.config, row, socket.data.userId));
      if (messages.length > 0) broadcast.emit('messages', messages);
    },
  );
}
