import {setTimeout as sleep} from 'node:timers/promises';
import {RESYNC_SCOPES, SECOND_MS, type ResyncScope} from '@nowish/contract';
import {createBatchQueue} from '../batchQueue';
import {addToMultimap} from '../collections';
import type {ServerContext} from '../context';
import type {ClientEventHandlers} from './delivery';
import type {EventListener} from './eventListener';
import {readEventLog, type LogPosition} from './eventLog';
import type {EventRouter} from './eventRouter';
import {findMissedScopes} from './missedScopes';
import {createResumeToken, redeemResumeToken} from './resumeToken';
import {hasPendingResync} from './resync';
import {getAllSockets, type ClientSocket, type SocketServer} from './sockets';

const BATCH_INTERVAL_MS = SECOND_MS / 2;
const FLUSH_TIMEOUT_MS = 4 * SECOND_MS;
const CLOSE_TIMEOUT_MS = SECOND_MS;

interface ResumeRequest {
  socket: ClientSocket;
  position: LogPosition;
  resolve: (scopes: readonly ResyncScope[]) => void;
}

export interface Resumption {
  clientEventHandlers: ClientEventHandlers;
  /** Stops `listener`, and emits `restarting` to each socket that has then missed nothing. */
  announceRestart(listener: EventListener): Promise<void>;
  close(): Promise<void>;
}

/** Lets the clients of an instance that shuts down continue on another without refetching. */
export function createResumption(
  {config, database, logger, pool}: ServerContext,
  io: SocketServer,
  router: EventRouter,
): Resumption {
  const resumedSockets = new WeakSet<ClientSocket>();

  async function resumeSockets(position: LogPosition, requests: ResumeRequest[]): Promise<void> {
    const events = (await readEventLog(pool, position))?.events;
    if (!events) return requests.forEach(({resolve}) => resolve(RESYNC_SCOPES));
    const scopesByUserId = await findMissedScopes(database, events);
    if (events.length > 0)
      router.routeMissedEvents(events, new Set(requests.map(({socket}) => socket)));
    for (const {socket, resolve} of requests)
      resolve([...(scopesByUserId.get(socket.data.userId) ?? [])]);
  }

  const queue = createBatchQueue<ResumeRequest>({
    intervalMs: BATCH_INTERVAL_MS,
    async processBatch(requests) {
      const requestsBySnapshot = new Map<string, Set<ResumeRequest>>();
      for (const request of requests)
        addToMultimap(requestsBySnapshot, request.position.snapshot, request);
      for (const [...group] of requestsBySnapshot.values())
        if (group[0]) await resumeSockets(group[0].position, group);
    },
    onError(error, requests) {
      logger.error({err: error}, 'Resuming sockets failed');
      for (const {resolve} of requests) resolve(RESYNC_SCOPES);
    },
  });

  async function flushEvents(listener: EventListener): Promise<LogPosition | undefined> {
    try {
      const position = await listener.stop();
      await queue.flush();
      await router.flush();
      return position;
    } catch (error) {
      logger.warn({err: error}, 'Flushing events before the shutdown failed');
    }
  }

  /** Closing a connection, unlike the engine, first writes its buffered packets. */
  function closeWithToken(socket: ClientSocket, position: LogPosition): Promise<unknown> {
    socket.emit('restarting', {resumeToken: createResumeToken(config, socket, position)});
    return new Promise(resolve => socket.conn.once('close', resolve).close());
  }

  return {
    clientEventHandlers: {
      async resume(socket, {resumeToken}) {
        const position =
          !resumedSockets.has(socket) && redeemResumeToken(config, socket, resumeToken);
        if (!position) return {scopes: RESYNC_SCOPES};
        resumedSockets.add(socket);
        return {scopes: await new Promise(resolve => queue.push({socket, position, resolve}))};
      },
    },
    async announceRestart(listener) {
      const sockets = new Set(getAllSockets(io));
      if (sockets.size === 0) return;
      // The response to a later client event can remain in a queue.
      for (const socket of sockets) socket.onAny(() => sockets.delete(socket));
      const position = await Promise.race([
        flushEvents(listener),
        sleep(FLUSH_TIMEOUT_MS, undefined, {ref: false}),
      ]);
      if (!position) return;
      const closePromises = [...sockets]
        .filter(socket => socket.connected && !hasPendingResync(socket))
        .map(socket => closeWithToken(socket, position));
      await Promise.race([Promise.all(closePromises), sleep(CLOSE_TIMEOUT_MS, null, {ref: false})]);
    },
    close: () => queue.close(),
  };
}
