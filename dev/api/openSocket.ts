import type {ClientToServerEvents, ServerToClientEvents} from '@nowish/contract';
import {io, type Socket} from 'socket.io-client';

export type ApiSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

/** Starts a connection from Node to a server whose certificate `ca` signed. It never reconnects. */
export function openSocket(url: string, ca: string, auth: object): ApiSocket {
  return io(url, {transports: ['websocket'], auth, ca, forceNew: true, reconnection: false});
}
