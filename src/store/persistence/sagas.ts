import {call, delay, getContext, put, race, select, take} from 'typed-redux-saga';
import {selectIsForeground} from '../device/selectors';
import {foregroundChanged} from '../device/slice';
import {stateRestored} from '../lifecycleActions';
import type {RootState} from '../rootReducer';
import {waitUntil, type Saga} from '../sagaEffects';
import {selectStorableState} from './selectors';
import type StateStorage from './StateStorage';

const WRITE_INTERVAL_MS = 250;

export function* restoreState(): Saga {
  const storage = yield* getContext<StateStorage>('stateStorage');
  yield* put(stateRestored(yield* call(() => storage.readState())));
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
    // Timers do not run reliably in the background, where the process can end without notice.
    if (yield* select(selectIsForeground))
      yield* race([delay(WRITE_INTERVAL_MS), take(foregroundChanged.match)]);
  }
}
