import {all, call, delay, fork} from 'typed-redux-saga';
import {getBackoffDelayMs} from '../utils/retry';
import {chatSaga} from './chat/sagas';
import {connectivitySaga} from './connectivity/sagas';
import {deviceSaga} from './device/sagas';
import {exploreSaga} from './explore/sagas';
import {locationSaga} from './location/sagas';
import {discardStaleRoutes, navigationSaga} from './navigation/sagas';
import {notificationsSaga} from './notifications/sagas';
import {persistenceSaga, restoreState} from './persistence/sagas';
import {photosSaga} from './photos/sagas';
import {planDetailSaga} from './planDetail/sagas';
import {planFormSaga} from './planForm/sagas';
import {preferencesSaga} from './preferences/sagas';
import {requestsSaga} from './requests/sagas';
import {getServices, watchSelector, type Saga} from './sagaEffects';
import {sendQueueSaga} from './sendQueue/sagas';
import {restoreSession, sessionSaga} from './session/sagas';
import {selectSessionPhase} from './session/selectors';
import {SYNC_SAGAS} from './sync/sagas';

const APP_SAGAS = [
  persistenceSaga,
  deviceSaga,
  preferencesSaga,
  connectivitySaga,
  requestsSaga,
  sessionSaga,
  photosSaga,
];

/** These run while a user with a complete profile is signed in. */
const MEMBER_SAGAS = [
  locationSaga,
  exploreSaga,
  planFormSaga,
  planDetailSaga,
  chatSaga,
  sendQueueSaga,
  notificationsSaga,
  ...SYNC_SAGAS,
];

/** Reports an uncaught error and restarts the saga, so that a defect in one feature stops no other. */
function* superviseSaga(saga: () => Saga): Saga {
  const {crashReporter} = (yield* getServices()).platform;
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return yield* call(saga);
    } catch (error) {
      crashReporter.reportError(error);
      yield* delay(getBackoffDelayMs(retryCount));
    }
  }
}

function* superviseSagas(sagas: (() => Saga)[]): Saga {
  yield* all(sagas.map(saga => call(superviseSaga, saga)));
}

export interface RootSagaOptions {
  /** No component is mounted, so links and notification presses stay buffered for the next store. */
  isHeadless?: boolean;
}

export function* rootSaga({isHeadless = false}: RootSagaOptions = {}): Saga {
  yield* restoreState();
  yield* discardStaleRoutes();
  yield* fork(superviseSagas, isHeadless ? APP_SAGAS : [...APP_SAGAS, navigationSaga]);
  yield* fork(() =>
    watchSelector(
      state => selectSessionPhase(state) === 'member',
      isMember => superviseSagas(isMember ? MEMBER_SAGAS : []),
    ),
  );
  yield* restoreSession();
}
