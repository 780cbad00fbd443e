import type {FastifyInstance} from 'fastify';
import {createMessageWriter} from '../modules/chat/messageWriter';
import {createClientEventHandlers} from './clientEventHandlers';
import {dispatchClientEvent} from './dispatchClientEvent';
import {createEventListener} from './eventListener';
import {createEventRouter} from './eventRouter';
import {createSocketServer} from './socketServer';
import {enforceSocketSessions} from './socketSessions';

export function registerRealtime(app: FastifyInstance): void {
  const context = app.serverContext;
  const io = createSocketServer(app.server, context.metrics);
  const sessions = enforceSocketSessions(context, io);
  const messageWriter = createMessageWriter(context);
  const handlers = createClientEventHandlers(context, messageWriter);
  const router = createEventRouter(context, io, sessions);
  const listener = createEventListener(context, {
    onEvent: router.routeEvent,
    onListening() {
      // The missed events may include revocations.
      sessions.verifySockets(io.sockets.sockets.values());
      io.emit('resync');
    },
  });

  io.on('connection', socket => {
    socket.onAny(
      (...packet: unknown[]) => void dispatchClientEvent(context, handlers, socket, packet),
    );
  });

  app.addHook('onReady', () => listener.start());
  // Closing the transports, unlike disconnecting the sockets, makes clients reconnect by themselves.
  app.addHook('preClose', done => {
    io.engine.close();
    done();
  });
  app.addHook('onClose', async () => {
    await Promise.all([listener, router, sessions, messageWriter].map(part => part.close()));
  });
}
