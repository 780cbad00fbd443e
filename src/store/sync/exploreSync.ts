import type {ServerEventPayload} from '@nowish/contract';
import {all, put, select, takeEvery} from 'typed-redux-saga';
import {clearFiltersHidingPlan} from '../explore/sagas';
import {selectSubscribedArea} from '../explore/selectors';
import {pinsChanged, plansInvalidated} from '../explore/slice';
import {postPlan} from '../planForm/requests';
import {selectPlansById} from '../plans/selectors';
import type {Saga} from '../sagaEffects';
import {maintainSubscription} from '../socket/sagas';
import {takeEveryServerEvent} from './serverEvents';

/** `maxDelayMs` grows with the number of clients that a resync addresses. */
const MAX_TARGETED_RESYNC_DELAY_MS = 250;

/** A resync of only a few clients follows a block, which hides attendees and changes no version. */
function* invalidatePlans({maxDelayMs}: ServerEventPayload<'resync'>): Saga {
  if (maxDelayMs > MAX_TARGETED_RESYNC_DELAY_MS) return;
  yield* put(plansInvalidated(Object.keys(yield* select(selectPlansById))));
}

export function* exploreSyncSaga(): Saga {
  yield* all([
    maintainSubscription('subscribe_area', selectSubscribedArea),
    takeEveryServerEvent('plans_changed', ({planIds, pins}) => put(pinsChanged({planIds, pins}))),
    takeEveryServerEvent('resync', invalidatePlans),
    takeEvery(postPlan.succeeded.match, ({payload}) => clearFiltersHidingPlan(payload.result)),
  ]);
}
