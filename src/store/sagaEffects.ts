import type {ResyncScope} from '@nowish/contract';
import type {Action} from '@reduxjs/toolkit';
import type {Emitter} from 'mitt';
import {buffers, eventChannel} from 'redux-saga';
import {
  cancel,
  delay,
  fork,
  getContext,
  put,
  race,
  select,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import {SOCKET_WAIT_TIMEOUT_MS} from '../config/timeouts';
import type {Unsubscribe} from '../platform/Unsubscribe';
import ApiError from '../services/ApiError';
import type {Services} from '../services/createServices';
import type {RequestFailure} from '../types/RequestFailure';
import {resyncRequested} from './lifecycleActions';
import type {RootState} from './rootReducer';

export type Saga<Result = void> = SagaGenerator<Result>;

export function* getServices(): Saga<Services> {
  return yield* getContext<Services>('services');
}

/** Maps a thrown value to a failure. Anything but an `ApiError` is a defect, and is reported. */
export function* toRequestFailure(error: unknown): Saga<RequestFailure> {
  if (error instanceof ApiError) return error.failure;
  const {platform, i18n} = yield* getServices();
  platform.crashReporter.reportError(error);
  return {code: 'UNEXPECTED_ERROR', message: i18n.t('request.unexpectedError')};
}

/** Dispatches every action that a subscription emits, until the calling saga is cancelled. */
export function* forwardActions(subscribe: (emit: (action: Action) => void) => Unsubscribe): Saga {
  const channel = eventChannel<Action>(subscribe, buffers.expanding());
  try {
    while (true) yield* put(yield* take(channel));
  } finally {
    channel.close();
  }
}

/** Dispatches an action for every `eventName` of a service, until the calling saga is cancelled. */
export function forwardEvents<Events extends Record<string, unknown>, Name extends keyof Events>(
  emitter: Emitter<Events>,
  eventName: Name,
  createEventAction: (event: Events[Name]) => Action,
): Saga {
  return forwardActions(emit => {
    const listener = (event: Events[Name]): void => emit(createEventAction(event));
    emitter.on(eventName, listener);
    return () => emitter.off(eventName, listener);
  });
}

/** Returns the selected value as soon as it is truthy. */
export function* waitUntil<Value>(selector: (state: RootState) => Value): Saga<NonNullable<Value>> {
  while (true) {
    const value = yield* select(selector);
    if (value) return value;
    yield* take('*');
  }
}

/** A delay that ends early in the background, where timers stop. */
export function* delayWhileForeground(durationMs: number): Saga {
  yield* race([delay(durationMs), waitUntil(state => !state.device.isForeground)]);
}

/** Runs `saga` with the selected value, and restarts it whenever that value changes. */
export function* watchSelector<Value>(
  selector: (state: RootState) => Value,
  saga: (value: Value) => Saga<unknown>,
): Saga {
  while (true) {
    const value = yield* select(selector);
    const task = yield* fork(saga, value);
    yield* waitUntil(state => selector(state) !== value);
    yield* cancel(task);
  }
}

/**
 * Runs `saga`, and restarts it on every resync of `scope`, or of any scope without one. Unless
 * `isImmediate`, it waits up to `SOCKET_WAIT_TIMEOUT_MS` for the session's first resync,
 * which would repeat its requests.
 */
export function* watchResync(
  saga: () => Saga<unknown>,
  {scope, isImmediate = false}: {scope?: ResyncScope; isImmediate?: boolean} = {},
): Saga {
  if (!isImmediate)
    yield* race([waitUntil(state => state.socket.hasResynced), delay(SOCKET_WAIT_TIMEOUT_MS)]);
  while (true) {
    const task = yield* fork(saga);
    yield* take(
      (action: Action) =>
        resyncRequested.match(action) && (!scope || action.payload.includes(scope)),
    );
    yield* cancel(task);
  }
}
