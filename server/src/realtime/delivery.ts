import type {
  ClientEventName,
  ClientEventPayload,
  ClientEventResult,
  ResyncScope,
} from '@nowish/contract';
import type {BatchQueue} from '../batchQueue';
import type {ServerContext} from '../context';
import type {ServerEvent, ServerEventOf} from '../events/serverEvent';
import type {ClientSocket, SocketServer} from './sockets';

export interface DeliveryQueueOptions<Item> {
  /** Repeated after a failure, so it runs all of its queries before its first emit. */
  processBatch: (items: Item[]) => void | Promise<void>;
  /** What clients refetch when the last attempt at a batch has failed. */
  scope: ResyncScope;
  maxBatchSize?: number;
  /** The minimum time between the starts of two batches. */
  intervalMs?: number;
}

/** Discards an item while no socket is connected. */
export type DeliveryQueue<Item> = Pick<BatchQueue<Item>, 'push'>;

export interface DeliveryContext extends ServerContext {
  io: SocketServer;
  /** Aborted at a shutdown, which then waits for every queue. */
  flushSignal: AbortSignal;
  /** The queue is closed with the server. Separate queues keep one fan-out from delaying another. */
  createQueue<Item>(this: void, options: DeliveryQueueOptions<Item>): DeliveryQueue<Item>;
  requestResync(this: void, sockets: ClientSocket[], scopes: readonly ResyncScope[]): void;
}

type HandlerResult<Name extends ClientEventName> = ClientEventResult<Name> | void;

export type ClientEventHandlers = {
  [Name in ClientEventName]?: (
    socket: ClientSocket,
    payload: ClientEventPayload<Name>,
  ) => HandlerResult<Name> | Promise<HandlerResult<Name>>;
};

/** One feature's part of the socket. */
export interface Delivery {
  /** Called in order of publication. Several deliveries may handle one type. */
  onServerEvent: {[Type in ServerEvent['type']]?: (event: ServerEventOf<Type>) => void};
  /** Called with the events that `sockets` missed between their previous connection and this one. */
  onMissedEvents?: (events: ServerEvent[], sockets: ReadonlySet<ClientSocket>) => void;
  /** Called with a validated payload. The result is the acknowledgement. */
  onClientEvent?: ClientEventHandlers;
}
