import {addToMultimap} from '../collections';
import {createBroadcast, type ClientSocket, type SocketServer} from './sockets';

/**
 * Groups `sockets` by the variant of a payload that they get, and calls `emit` once per
 * group with one of its sockets, so that each variant is serialised and encoded once.
 */
export function emitByVariant(
  io: SocketServer,
  sockets: readonly ClientSocket[],
  getVariantKey: (socket: ClientSocket) => string,
  emit: (broadcast: ReturnType<SocketServer['to']>, socket: ClientSocket) => void,
): void {
  const socketsByKey = new Map<string, Set<ClientSocket>>();
  for (const socket of sockets) addToMultimap(socketsByKey, getVariantKey(socket), socket);
  for (const [...group] of socketsByKey.values()) {
    const broadcast = createBroadcast(io, group);
    if (broadcast && group[0]) emit(broadcast, group[0]);
  }
}
