import type {AvailabilityCounts} from '@nowish/contract';
import {all, put, race, select, takeEvery} from 'typed-redux-saga';
import {selectAvailabilitySubscription} from '../availability/selectors';
import {availabilityCountsReceived} from '../availability/slice';
import {api} from '../requests/api';
import {waitUntil, watchResync, type Saga} from '../sagaEffects';
import {selectCurrentUser} from '../session/selectors';
import {currentUserReceived} from '../session/slice';
import {maintainSubscription} from '../socket/sagas';
import {selectIsSocketConnected} from '../socket/selectors';
import {takeEveryServerEvent} from './serverEvents';

function* storeCounts(counts: AvailabilityCounts): Saga {
  yield* put(availabilityCountsReceived(counts));
}

/** Ends with the connection, because the next one causes a resync. */
function* maintainCounts(): Saga {
  yield* race([
    maintainSubscription('subscribe_availability', selectAvailabilitySubscription, storeCounts),
    waitUntil(state => !selectIsSocketConnected(state)),
  ]);
}

function* clearAvailability(): Saga {
  const user = yield* select(selectCurrentUser);
  if (user) yield* put(currentUserReceived({...user, availability: null}));
}

export function* availabilitySyncSaga(): Saga {
  yield* all([
    watchResync(maintainCounts),
    takeEveryServerEvent('availability_changed', storeCounts),
    takeEvery(api.setAvailability.succeeded.match, ({payload}) =>
      put(currentUserReceived(payload.result)),
    ),
    takeEvery(api.deleteAvailability.succeeded.match, clearAvailability),
  ]);
}
