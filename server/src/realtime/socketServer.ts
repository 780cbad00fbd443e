import type {Server as HttpServer} from 'node:http';
import {SECOND_MS} from '@nowish/contract';
import {Server} from 'socket.io';
import {BODY_LIMIT_BYTES} from '../http/httpServer';
import type {Metrics} from '../metrics';
import type {ClientSocket, SocketServer} from './sockets';

const HANDSHAKE_TIMEOUT_MS = 15 * SECOND_MS;
const CLOSE_TIMEOUT_MS = SECOND_MS;
/** In UTF-16 code units. */
const MAX_BUFFERED_LENGTH = 2 * 1024 * 1024;

type Connection = ClientSocket['conn'];

/** Engine.IO buffers packets without a limit while the previous write has not reached the kernel. */
function limitWriteBuffer(connection: Connection, metrics: Metrics): void {
  let bufferedLength = 0;
  connection.on('packetCreate', ({data = ''}: {data?: string}) => {
    bufferedLength += data.length;
    if (bufferedLength <= MAX_BUFFERED_LENGTH) return;
    metrics.socketOverflowCount.inc();
    connection.close(true);
  });
  connection.on('flush', () => {
    bufferedLength = 0;
  });
}

/** The WebSocket library waits 30 seconds for an unresponsive peer, which would delay a shutdown. */
function limitCloseHandshake(connection: Connection): void {
  const tlsSocket = connection.request.socket;
  connection.once('close', () => setTimeout(() => tlsSocket.destroy(), CLOSE_TIMEOUT_MS).unref());
}

/** Attaches Socket.IO to the HTTPS server, with its transport limits and no handlers. */
export function createSocketServer(httpServer: HttpServer, metrics: Metrics): SocketServer {
  const io: SocketServer = new Server(httpServer, {
    // HTTP long-polling would require sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: BODY_LIMIT_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    // A WebSocket that opens during shutdown would keep the server from closing.
    allowRequest: (_request, callback) => callback(null, httpServer.listening),
  });
  io.engine.on('connection', (connection: Connection) => {
    limitWriteBuffer(connection, metrics);
    limitCloseHandshake(connection);
  });
  io.on('connection', socket => {
    metrics.socketCount.inc();
    socket.on('disconnect', () => metrics.socketCount.dec());
  });
  return io;
}
