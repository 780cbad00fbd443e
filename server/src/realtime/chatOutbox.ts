import type {Message} from '@nowish/contract';
import type {DeliverableMessageRow} from '../modules/messages/messageQueries';
import {getMessageVariantKey, serializeMessage} from '../modules/messages/messageView';
import {emitByVariant} from './chatBroadcast';
import type {DeliveryContext} from './delivery';
import type {ClientSocket} from './sockets';

/** A room with this many sockets gets its messages once per interval, in one write per socket. */
export const LARGE_ROOM_SOCKET_COUNT = 100;
const LARGE_ROOM_INTERVAL_MS = 300;

interface OutboxEntry {
  row: DeliverableMessageRow;
  recipients: Set<ClientSocket>;
}

/** Emits each chat's new messages in order. */
export interface ChatOutbox {
  add(row: DeliverableMessageRow, recipients: ClientSocket[]): void;
  /** Emits the held messages of one chat, or of all, before an event that must follow them. */
  send(planId?: string): void;
}

function acceptsBatches({handshake}: ClientSocket): boolean {
  return handshake.auth.acceptsMessageBatches === true;
}

export function createChatOutbox({config, io, createQueue}: DeliveryContext): ChatOutbox {
  const entriesByPlanId = new Map<string, OutboxEntry[]>();

  function emitEntries(entries: OutboxEntry[]): void {
    const isBatched = (socket: ClientSocket): boolean =>
      entries.length > 1 && acceptsBatches(socket);
    const getVariantKey = (socket: ClientSocket): string =>
      entries.reduce(
        (key, {row, recipients}) =>
          `${key},${recipients.has(socket) && getMessageVariantKey(row, socket.data.userId)}`,
        String(isBatched(socket)),
      );
    const sockets = new Set(entries.flatMap(({recipients}) => [...recipients]));
    emitByVariant(io, [...sockets], getVariantKey, (broadcast, socket) => {
      const messages: Message[] = entries
        .filter(({recipients}) => recipients.has(socket))
        .map(({row}) => serializeMessage(config, row, socket.data.userId));
      if (isBatched(socket)) broadcast.emit('messages', messages);
      else for (const message of messages) broadcast.emit('message', message);
    });
  }

  function sendMessages(planId: string): void {
    const entries = entriesByPlanId.get(planId);
    entriesByPlanId.delete(planId);
    if (entries) emitEntries(entries);
  }

  const largeRooms = createQueue<string>({
    scope: 'chats',
    intervalMs: LARGE_ROOM_INTERVAL_MS,
    processBatch: planIds => planIds.forEach(sendMessages),
  });

  return {
    add(row, recipients) {
      const entries = entriesByPlanId.get(row.planId) ?? [];
      entries.push({row, recipients: new Set(recipients)});
      entriesByPlanId.set(row.planId, entries);
      if (recipients.length < LARGE_ROOM_SOCKET_COUNT) sendMessages(row.planId);
      else largeRooms.push(row.planId);
    },
    send: planId => (planId ? [planId] : [...entriesByPlanId.keys()]).forEach(sendMessages),
  };
}
