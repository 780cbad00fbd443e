import {RESYNC_SCOPES} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {createMessageWriter} from '../modules/chat/messageWriter';
import {createAccountDelivery} from './accountDelivery';
import {createAvailabilityDelivery} from './availabilityDelivery';
import {createChatDelivery} from './chatEvents';
import {dispatchClientEvent} from './dispatchClientEvent';
import {createEventListener} from './eventListener';
import {createEventRouter} from './eventRouter';
import {createNotificationDelivery} from './notificationDelivery';
import {createPlanDelivery} from './planDelivery';
import {createResumption} from './resumption';
import {requestResync} from './resync';
import {getAllSockets} from './sockets';
import {createSocketServer} from './socketServer';
import {enforceSocketSessions} from './socketSessions';

export function registerRealtime(app: FastifyInstance): void {
  const context = app.serverContext;
  const io = createSocketServer(app.server, context.metrics);
  const sessions = enforceSocketSessions(context, io);
  const messageWriter = createMessageWriter(context);
  const router = createEventRouter(context, io, [
    createAccountDelivery,
    createPlanDelivery,
    deliveryContext => createChatDelivery(deliveryContext, messageWriter),
    createNotificationDelivery,
    createAvailabilityDelivery,
  ]);
  const listener = createEventListener(context, {
    onEvent: router.routeEvent,
    onEventsLost() {
      // The lost events may include revocations.
      sessions.verifySockets(getAllSockets(io));
      requestResync(getAllSockets(io), RESYNC_SCOPES);
    },
  });
  const resumption = createResumption(context, io, router);
  const handlers = {...router.clientEventHandlers, ...resumption.clientEventHandlers};

  io.on('connection', socket => {
    socket.onAny(
      (...packet: unknown[]) => void dispatchClientEvent(context, handlers, socket, packet),
    );
  });

  app.addHook('onReady', () => listener.start());
  let restartAnnouncement: Promise<unknown> | undefined;
  // Not awaited: the port must close first, or clients would reconnect to this instance.
  app.addHook('preClose', done => {
    // Closing the transports, unlike disconnecting the sockets, makes clients reconnect by themselves.
    restartAnnouncement = resumption.announceRestart(listener).then(() => io.engine.close());
    done();
  });
  app.addHook('onClose', async () => {
    await restartAnnouncement;
    await Promise.all(
      [listener, resumption, router, sessions, messageWriter].map(component => component.close()),
    );
  });
}
