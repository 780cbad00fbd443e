import type {AvailabilityCounts} from '@nowish/contract';
import {all, put, select, takeEvery} from 'typed-redux-saga';
import {selectAvailabilitySubscription} from '../availability/selectors';
import {availabilityCountsReceived} from '../availability/slice';
import {api} from '../requests/api';
import type {Saga} from '../sagaEffects';
import {selectCurrentUser} from '../session/selectors';
import {currentUserReceived} from '../session/slice';
import {maintainSubscription} from '../socket/sagas';
import {takeEveryServerEvent} from './serverEvents';

function* storeCounts(counts: AvailabilityCounts): Saga {
  yield* put(availabilityCountsReceived(counts));
}

function* clearAvailability(): Saga {
  const user = yield* select(selectCurrentUser);
  if (user) yield* put(currentUserReceived({...user, availability: null}));
}

export function* availabilitySyncSaga(): Saga {
  yield* all([
    maintainSubscription('subscribe_availability', selectAvailabilitySubscription, storeCounts),
    takeEveryServerEvent('availability_changed', storeCounts),
    takeEvery(api.setAvailability.succeeded.match, ({payload}) =>
      put(currentUserReceived(payload.result)),
    ),
    takeEvery(api.deleteAvailability.succeeded.match, clearAvailability),
  ]);
}
