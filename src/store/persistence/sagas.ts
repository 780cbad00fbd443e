import {call, delay, getContext, put, select, take} from 'typed-redux-saga';
import {getBackoffDelayMs} from '../../utils/retry';
import {stateRestored} from '../lifecycleActions';
import type {RootState} from '../rootReducer';
import {delayWhileForeground, getServices, waitUntil, type Saga} from '../sagaEffects';
import {stateReadFailed, stateReadRequested} from './actions';
import type StateStorage from './StateStorage';
import type {ReadOptions} from './StateStorage';

const WRITE_INTERVAL_MS = 250;
const READ_RETRY_COUNT = 3;

/**
 * Repeats a failed read of device storage, and reports each error. After the retries it asks the
 * user, so unreadable data is replaced only by their choice.
 */
export function* readStorage<Value>(read: (options: ReadOptions) => Promise<Value>): Saga<Value> {
  const {crashReporter} = (yield* getServices()).platform;
  let options: ReadOptions = {};
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return yield* call(read, options);
    } catch (error) {
      crashReporter.reportError(error);
    }
    if (retryCount < READ_RETRY_COUNT) {
      yield* delay(getBackoffDelayMs(retryCount));
    } else {
      yield* put(stateReadFailed());
      options = (yield* take(stateReadRequested.match)).payload;
    }
  }
}

/** Nothing is written until this returns. */
export function* restoreState(): Saga {
  const storage = yield* getContext<StateStorage>('stateStorage');
  yield* put(stateRestored(yield* readStorage(options => storage.readState(options))));
}

/** Returns once the current state is in device storage. */
export function* persistState(): Saga {
  const storage = yield* getContext<StateStorage>('stateStorage');
  const state = yield* select(
    yield* getContext<(state: RootState) => RootState>('selectStorableState'),
  );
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
