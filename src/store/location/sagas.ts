import {MINUTE_MS, type City, type Coordinates} from '@nowish/contract';
import {shallowEqual} from 'react-redux';
import {all, delay, put, race, select, take} from 'typed-redux-saga';
import {selectIsForeground} from '../device/selectors';
import {runRequest, runRequestWithRetry} from '../requests/sagas';
import type {RootState} from '../rootReducer';
import {waitUntil, watchSelector, type Saga} from '../sagaEffects';
import {api} from '../requests/api';
import {fetchDevicePosition, requestLocationPermission} from './requests';
import {
  selectChosenCity,
  selectDevicePosition,
  selectIsRestoredPositionExpired,
  selectLocationPermission,
  selectRoundedPosition,
} from './selectors';
import {positionReported, recentCityAdded, restoredPositionExpired} from './slice';

const POSITION_INTERVAL_MS = MINUTE_MS;

/** A returning user skips Profile setup, so a new installation prompts here if it has no city. */
function* promptForMissingPermission(): Saga {
  const isPromptNeeded = yield* select(
    (state: RootState) => !selectLocationPermission(state) && !selectChosenCity(state),
  );
  if (isPromptNeeded) yield* runRequest(requestLocationPermission, undefined);
}

function* pollPosition(isForeground: boolean): Saga {
  while (isForeground) {
    yield* runRequest(fetchDevicePosition, undefined);
    if (yield* select(selectIsRestoredPositionExpired)) yield* put(restoredPositionExpired());
    yield* race([delay(POSITION_INTERVAL_MS), take(requestLocationPermission.succeeded.match)]);
  }
}

function* trackPosition(): Saga {
  // A background refresh has no screen on which to prompt.
  yield* waitUntil(selectIsForeground);
  yield* promptForMissingPermission();
  yield* watchSelector(selectIsForeground, pollPosition);
}

function* reportPosition(lastLocation: Coordinates | null): Saga {
  const reportedPosition = yield* select((state: RootState) => state.location.reportedPosition);
  if (!lastLocation || shallowEqual(lastLocation, reportedPosition)) return;
  // A restored position may be days old, so a fix has to confirm it first.
  yield* waitUntil(state => selectDevicePosition(state) !== null);
  // A report that is interrupted leaves the server at neither position for certain.
  yield* put(positionReported(null));
  const outcomes = yield* all([
    runRequestWithRetry(api.reverseGeocode, lastLocation),
    runRequestWithRetry(api.updateCurrentUser, {lastLocation}),
  ]);
  if (outcomes.every(({status}) => status === 'succeeded'))
    yield* put(positionReported(lastLocation));
}

function* recordRecentCity(city: City | null): Saga {
  if (city) yield* put(recentCityAdded(city));
}

export function* locationSaga(): Saga {
  yield* all([
    watchSelector(state => selectLocationPermission(state) === null, trackPosition),
    watchSelector(selectRoundedPosition, reportPosition),
    watchSelector(selectChosenCity, recordRecentCity),
  ]);
}
