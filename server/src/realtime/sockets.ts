import type {SearchArea, ServerToClientEvents} from '@nowish/contract';
import type {DefaultEventsMap, Server, Socket} from 'socket.io';
import type {AuthenticatedSession} from '../access/authentication';

interface SocketData extends AuthenticatedSession {
  area?: SearchArea;
  /** By plan id: whether the user had access when it was last checked. */
  subscribedPlans?: Map<string, boolean>;
}

// Client events are untyped here, because their payloads are unknown until validated.
export type SocketServer = Server<
  DefaultEventsMap,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;
export type ClientSocket = Socket<
  DefaultEventsMap,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;

/** Rooms index the sockets of this instance. Being in one grants no access. */
export type Room = `${'user' | 'chat' | 'plan' | 'latitude'}:${string}`;

export function getUserRoom(userId: string): Room {
  return `user:${userId}`;
}

export function getChatRoom(planId: string): Room {
  return `chat:${planId}`;
}

export function getPlanRoom(planId: string): Room {
  return `plan:${planId}`;
}

/** Returns the room of the areas whose centre is in the same 1° band of latitude. */
export function getLatitudeRoom(lat: number): Room {
  return `latitude:${Math.floor(lat)}`;
}

export function getRoomSockets({sockets: namespace}: SocketServer, room: Room): ClientSocket[] {
  return [...(namespace.adapter.rooms.get(room) ?? [])]
    .map(socketId => namespace.sockets.get(socketId))
    .filter(socket => socket !== undefined);
}

export function getUserSockets(io: SocketServer, userIds: Iterable<string>): ClientSocket[] {
  return [...userIds].flatMap(userId => getRoomSockets(io, getUserRoom(userId)));
}

export function getAllSockets(io: SocketServer): ClientSocket[] {
  return [...io.sockets.sockets.values()];
}

export function isUserConnected(io: SocketServer, userId: string): boolean {
  return io.sockets.adapter.rooms.has(getUserRoom(userId));
}

/** Returns an emitter that encodes each packet and its WebSocket frame once for all of `sockets`. */
export function createBroadcast(
  io: SocketServer,
  sockets: readonly ClientSocket[],
): ReturnType<SocketServer['to']> | null {
  // With an empty list of rooms, Socket.IO broadcasts to every socket.
  return sockets.length > 0 ? io.to(sockets.map(socket => socket.id)) : null;
}
