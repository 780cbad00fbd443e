import {MINUTE_MS} from '@nowish/contract';
import {all, put, select} from 'typed-redux-saga';
import {selectIsForeground} from '../device/selectors';
import type {RootState} from '../rootReducer';
import {forwardActions, getServices, watchSelector, type Saga} from '../sagaEffects';
import {backgroundTimeRecorded, linkOpened, savedRoutesDiscarded} from './slice';

const RESTORATION_WINDOW_MS = 30 * MINUTE_MS;

/** Retains the saved screens only when the system ended the process during a short visit to another app. */
export function* discardStaleRoutes(): Saga {
  const backgroundedAtMs = yield* select((state: RootState) => state.navigation.backgroundedAtMs);
  if (backgroundedAtMs === null || Date.now() - backgroundedAtMs > RESTORATION_WINDOW_MS)
    yield* put(savedRoutesDiscarded());
}

export function* navigationSaga(): Saga {
  const {appStateMonitor, linkingGateway, pushGateway} = (yield* getServices()).platform;
  yield* all([
    forwardActions(emit => linkingGateway.subscribe(url => emit(linkOpened(url)))),
    forwardActions(emit => pushGateway.receive(url => emit(linkOpened(url)))),
    // At a launch in the background, the store still holds its initial `isForeground`.
    watchSelector(selectIsForeground, () =>
      put(backgroundTimeRecorded(appStateMonitor.isForeground() ? null : Date.now())),
    ),
  ]);
}
