import {clientEventSchemas, opaqueStringSchema, type ClientEventName} from '@nowish/contract';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {ApiError, toApiError, toErrorDetail} from '../errors';
import {assertNotOverloaded} from '../http/overload';
import type {ClientEventHandlers} from './delivery';
import type {ClientSocket} from './sockets';
import {disconnectIfExpired} from './socketSessions';

type Acknowledgement = (result: object) => void;
type HandlerRun = Promise<object | void>;

const latestRunsBySocket = new WeakMap<ClientSocket, HandlerRun>();

/** Extracts the `clientId` of a `message` payload that may be invalid in any other way. */
const rejectedMessageSchema = z.object({clientId: opaqueStringSchema}).catch({clientId: ''});

function isClientEventName(name: unknown): name is ClientEventName {
  return typeof name === 'string' && Object.hasOwn(clientEventSchemas, name);
}

function isAcknowledgement(argument: unknown): argument is Acknowledgement {
  return typeof argument === 'function';
}

/** Runs one handler of a socket at a time, so that its burst cannot fill the pool's queue. */
function runSerially(socket: ClientSocket, runHandler: () => HandlerRun): HandlerRun {
  const run = Promise.resolve(latestRunsBySocket.get(socket)).then(runHandler, runHandler);
  latestRunsBySocket.set(socket, run);
  return run;
}

/** Applies the rate limit and the schema, runs the handler and acknowledges. Never rejects. */
export async function dispatchClientEvent(
  {clock, logger, metrics, pool, rateLimiter}: ServerContext,
  handlers: ClientEventHandlers,
  socket: ClientSocket,
  [name, ...eventArguments]: unknown[],
): Promise<void> {
  disconnectIfExpired(socket, clock.now());
  if (socket.disconnected) return;
  const [input] = eventArguments;
  const acknowledge = eventArguments.find(isAcknowledgement);
  const recordResult = metrics.socketEventDuration.startTimer({
    event: isClientEventName(name) ? name : 'unknown',
  });
  try {
    await rateLimiter.consume(name === 'message' ? 'message' : 'socketEvent', socket.data.userId);
    assertNotOverloaded(pool);
    if (!isClientEventName(name)) throw new ApiError('NOT_FOUND');
    const {data: payload, error} = clientEventSchemas[name].safeParse(input);
    if (error) throw new ApiError('VALIDATION_FAILED', {issues: error.issues});
    // TypeScript cannot correlate the schema and the handler that the same `name` selects.
    const runHandler = (): HandlerRun =>
      Promise.resolve(handlers[name]?.(socket, payload as never));
    // Messages have a queue for each plan, in which they share a commit.
    const result = await (name === 'message' ? runHandler() : runSerially(socket, runHandler));
    acknowledge?.(result ?? {});
    recordResult({result: 'OK'});
  } catch (cause) {
    const error = toErrorDetail(toApiError(cause, logger), socket.data.language);
    if (name === 'message')
      socket.emit('message_ack', {...rejectedMessageSchema.parse(input), error});
    acknowledge?.({error});
    recordResult({result: error.code});
  }
}
