import {measureMemory} from 'node:vm';
import {SECOND_MS} from '@nowish/contract';
import type {BaseLogger} from 'pino';
import type {SocketServer} from './sockets';

export const CLOSED_SOCKETS_PER_COLLECTION = 500;
export const MIN_COLLECTION_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Starts a garbage collection after many sockets have closed. They are in V8's old generation, which
 * V8 otherwise lets grow to up to four times its live size first.
 */
export function collectClosedSockets(io: SocketServer, logger: Pick<BaseLogger, 'warn'>): void {
  let closedCount = 0;
  let nextCollectionMs = 0;

  function countClosedSocket(): void {
    closedCount += 1;
    if (closedCount < CLOSED_SOCKETS_PER_COLLECTION || performance.now() < nextCollectionMs) return;
    closedCount = 0;
    nextCollectionMs = performance.now() + MIN_COLLECTION_INTERVAL_MS;
    // Unlike gc(), an eager measurement collects incrementally and needs no command-line flag.
    measureMemory({execution: 'eager'}).catch((error: unknown) =>
      logger.warn({err: error}, 'Garbage collection failed'),
    );
  }

  io.on('connection', socket => socket.on('disconnect', countClosedSocket));
}
