import {addToMultimap} from '../collections';
import {createBroadcast, type ClientSocket, type SocketServer} from './sockets';

/**
 * Groups `sockets` by the variant of a payload that their users get, and calls `emit` once per
 * group with one of those users, so that each variant is serialised and encoded once.
 */
export function emitByVariant(
  io: SocketServer,
  sockets: readonly ClientSocket[],
  getVariantKey: (userId: string) => string,
  emit: (broadcast: ReturnType<SocketServer['to']>, userId: string) => void,
): void {
  const socketsByKey = new Map<string, Set<ClientSocket>>();
  for (const socket of sockets)
    addToMultimap(socketsByKey, getVariantKey(socket.data.userId), socket);
  for (const [...group] of socketsByKey.values()) {
    const broadcast = createBroadcast(io, group);
    if (broadcast && group[0]) emit(broadcast, group[0].data.userId);
  }
}
