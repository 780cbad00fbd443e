import {setTimeout as sleep} from 'node:timers/promises';
import {createBatchQueue, type BatchQueue} from '../batchQueue';
import type {ServerContext} from '../context';
import type {ServerEvent} from '../events/serverEvent';
import type {
  ClientEventHandlers,
  Delivery,
  DeliveryContext,
  DeliveryQueue,
  DeliveryQueueOptions,
} from './delivery';
import {requestResync} from './resync';
import {getAllSockets, type SocketServer} from './sockets';

const RETRY_DELAYS_MS = [100, 500, 2000];

export interface EventRouter {
  routeEvent: (event: ServerEvent) => void;
  routeMissedEvents: NonNullable<Delivery['onMissedEvents']>;
  clientEventHandlers: ClientEventHandlers;
  /** Resolves when every routed event has been delivered. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

/** Passes committed events and client events to the deliveries that handle them. */
export function createEventRouter(
  context: ServerContext,
  io: SocketServer,
  deliveryFactories: ((context: DeliveryContext) => Delivery)[],
): EventRouter {
  const queues: BatchQueue<never>[] = [];
  const flushController = new AbortController();
  const shutdown = new AbortController();
  let hasNewItems = false;

  function createQueue<Item>(options: DeliveryQueueOptions<Item>): DeliveryQueue<Item> {
    const queue = createBatchQueue<Item>({
      ...options,
      async processBatch(items) {
        for (const delayMs of RETRY_DELAYS_MS) {
          try {
            return await options.processBatch(items);
          } catch (error) {
            context.logger.warn({err: error, scope: options.scope}, 'Retrying event delivery');
            await sleep(delayMs, undefined, {signal: shutdown.signal});
          }
        }
        return options.processBatch(items);
      },
      onError(error) {
        if (shutdown.signal.aborted) return;
        context.logger.error({err: error, scope: options.scope}, 'Event delivery failed');
        requestResync(getAllSockets(io), [options.scope]);
      },
    });
    queues.push(queue);
    return {
      push(item) {
        if (io.sockets.sockets.size === 0) return;
        hasNewItems = true;
        queue.push(item);
      },
    };
  }

  const deliveries = deliveryFactories.map(createDelivery =>
    createDelivery({
      ...context,
      io,
      createQueue,
      requestResync,
      flushSignal: flushController.signal,
    }),
  );

  return {
    routeEvent(event) {
      // TypeScript cannot correlate an event with the handler that its type selects.
      for (const {onServerEvent} of deliveries) onServerEvent[event.type]?.(event as never);
    },
    routeMissedEvents(events, sockets) {
      for (const {onMissedEvents} of deliveries) onMissedEvents?.(events, sockets);
    },
    clientEventHandlers: deliveries.reduce<ClientEventHandlers>(
      (handlers, {onClientEvent}) => ({...handlers, ...onClientEvent}),
      {},
    ),
    async flush() {
      flushController.abort();
      // A batch of one queue can push to another.
      do {
        hasNewItems = false;
        await Promise.all(queues.map(queue => queue.flush()));
      } while (hasNewItems);
    },
    async close() {
      flushController.abort();
      shutdown.abort();
      await Promise.all(queues.map(queue => queue.close()));
    },
  };
}
