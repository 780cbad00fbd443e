import {call, delay, getContext, put, select, take} from 'typed-redux-saga';
import {getBackoffDelayMs} from '../../utils/retry';
import {stateRestored} from '../lifecycleActions';
import type {RootState} from '../rootReducer';
import {delayWhileForeground, getServices, waitUntil, type Saga} from '../sagaEffects';
import {selectStorableState} from '../storableState';
import {stateReadFailed, stateReadRequested} from './actions';
import type StateStorage from './StateStorage';

const WRITE_INTERVAL_MS = 250;
const READ_RETRY_COUNT = 3;

/** Repeats a failed read of device storage, and reports each error. Returns undefined if none succeeds. */
export function* readWithRetry<Value>(read: () => Promise<Value>): Saga<Value | undefined> {
  const {crashReporter} = (yield* getServices()).platform;
  for (let retryCount = 0; retryCount <= READ_RETRY_COUNT; retryCount += 1) {
    if (retryCount > 0) yield* delay(getBackoffDelayMs(retryCount - 1));
    try {
      return (yield* call(read)) as Value;
    } catch (error) {
      crashReporter.reportError(error);
    }
  }
  return undefined;
}

/** Nothing is written until this returns, so unreadable data is replaced only by the user's choice. */
export function* restoreState(): Saga {
  const storage = yield* getContext<StateStorage>('stateStorage');
  let state = yield* readWithRetry(() => storage.readState());
  while (!state) {
    yield* put(stateReadFailed());
    const {payload: options} = yield* take(stateReadRequested.match);
    state = yield* readWithRetry(() => storage.readState(options));
  }
  yield* put(stateRestored(state));
}

/** Returns once the current state is in device storage. */
export function* persistState(): Saga {
  const storage = yield* getContext<StateStorage>('stateStorage');
  const state = yield* select(selectStorableState);
  yield* call(() => storage.writeState(state));
}

export function* persistenceSaga(): Saga {
  while (true) {
    const persistedState = yield* select((state: RootState) => state);
    yield* persistState();
    yield* waitUntil(state => state !== persistedState);
    // In the background, the process can end without notice.
    yield* delayWhileForeground(WRITE_INTERVAL_MS);
  }
}
