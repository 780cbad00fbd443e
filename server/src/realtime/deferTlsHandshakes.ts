import type {Server, Socket} from 'node:net';

function destroySocket(this: Socket): void {
  this.destroy();
}

/**
 * Starts TLS on a connection once its first bytes have arrived, within `timeoutMs`. Node.js then
 * sizes the input buffer from those bytes and extends it on demand. Otherwise it allocates 64 KiB
 * per connection, more of which becomes resident each time that the allocator reuses the block.
 */
export function deferTlsHandshakes(server: Server, timeoutMs: number): void {
  const connectionListeners = server.listeners('connection');
  server.removeAllListeners('connection').on('connection', socket => {
    socket.setTimeout(timeoutMs).on('timeout', destroySocket).on('error', destroySocket);
    socket.once('readable', () => {
      // 'readable' also reports the end of the stream. A new handshake could delay a shutdown.
      if (socket.readableLength === 0 || !server.listening) return void socket.destroy();
      socket.setTimeout(0).off('timeout', destroySocket).off('error', destroySocket);
      for (const listener of connectionListeners) listener.call(server, socket);
    });
  });
}
