import {opaqueStringSchema, SECOND_MS, type Language} from '@nowish/contract';
import {sql} from 'kysely';
import {isUserActive} from '../access/visibility';
import {createBatchQueue} from '../batchQueue';
import type {ServerContext} from '../context';
import {defineStatement} from '../db/statement';
import {ApiError, toApiError, toErrorDetail} from '../errors';
import {getRequestLanguage} from '../http/requestLanguage';
import {authenticateAccessToken} from '../access/authentication';
import {getUserRoom, type ClientSocket, type SocketServer} from './sockets';

const EXPIRY_CHECK_INTERVAL_MS = SECOND_MS;
const VERIFICATION_BATCH_SIZE = 1000;
/** Per instance. A socket that the network dropped counts until its heartbeat times out. */
export const MAX_SOCKETS_PER_ACCOUNT = 100;

export interface SocketSessions {
  /** Disconnects the sockets whose session no longer exists, and updates the others' language. */
  verifySockets(sockets: Iterable<ClientSocket>): void;
  close(): Promise<void>;
}

const selectActiveSessions = defineStatement<
  {sessionIds: string[]},
  {id: string; language: Language}
>(
  'select_active_sessions',
  bind => sql`
    select sessions.id, users.language from sessions join users on users.id = sessions.user_id
    where sessions.id = any(${bind('sessionIds')}) and ${isUserActive()}`,
);

/** Counts and joins synchronously, so that simultaneous handshakes cannot exceed the limit. */
function joinUserRoom(socket: ClientSocket): void {
  const room = getUserRoom(socket.data.userId);
  const socketCount = socket.nsp.adapter.rooms.get(room)?.size ?? 0;
  if (socketCount >= MAX_SOCKETS_PER_ACCOUNT) throw new ApiError('RATE_LIMITED');
  void socket.join(room);
}

async function authenticateSocket(context: ServerContext, socket: ClientSocket): Promise<void> {
  try {
    const accessToken = opaqueStringSchema.safeParse(socket.handshake.auth.token).data;
    if (!accessToken) throw new ApiError('UNAUTHENTICATED');
    socket.data = await authenticateAccessToken(context, accessToken, 'member');
    await context.rateLimiter.consume('socketEvent', socket.data.userId);
    joinUserRoom(socket);
  } catch (error) {
    const language = getRequestLanguage(socket.handshake);
    const detail = toErrorDetail(toApiError(error, context.logger), language);
    // Socket.IO sends `message` and `data` to the client's `connect_error` listener.
    throw Object.assign(new Error(detail.code), {data: detail});
  }
}

export function disconnectIfExpired(socket: ClientSocket, now: Date): void {
  if (socket.data.expiresAt.getTime() <= now.getTime()) socket.disconnect(true);
}

/** Admits only members' sockets, and disconnects each when its token or session ends. */
export function enforceSocketSessions(context: ServerContext, io: SocketServer): SocketSessions {
  async function verifyBatch(sockets: ClientSocket[]): Promise<void> {
    const sessionIds = sockets.map(socket => socket.data.sessionId);
    const sessions = await selectActiveSessions(context.database, {sessionIds});
    const languagesBySessionId = new Map(sessions.map(({id, language}) => [id, language]));
    for (const socket of sockets) {
      const language = languagesBySessionId.get(socket.data.sessionId);
      if (language) socket.data.language = language;
      else socket.disconnect(true);
    }
  }

  const verificationQueue = createBatchQueue({
    maxBatchSize: VERIFICATION_BATCH_SIZE,
    processBatch: verifyBatch,
    onError(error, sockets) {
      context.logger.error({err: error}, 'Socket session verification failed');
      // After a transport close, a client reconnects and authenticates again by itself.
      for (const socket of sockets) socket.conn.close(true);
    },
  });

  // An interval, because a timeout per socket would not follow the injected clock.
  const expiryInterval = setInterval(() => {
    const now = context.clock.now();
    for (const socket of io.sockets.sockets.values()) disconnectIfExpired(socket, now);
  }, EXPIRY_CHECK_INTERVAL_MS).unref();

  io.use((socket, next) => {
    authenticateSocket(context, socket).then(() => next(), next);
  });
  io.on('connection', socket => {
    // A revocation event that arrived during the handshake found no socket to disconnect.
    verificationQueue.push(socket);
  });

  return {
    verifySockets(sockets) {
      for (const socket of sockets) verificationQueue.push(socket);
    },
    close() {
      clearInterval(expiryInterval);
      return verificationQueue.close();
    },
  };
}
