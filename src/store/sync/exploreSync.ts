import {all, put, takeEvery} from 'typed-redux-saga';
import {clearFiltersHidingPlan} from '../explore/sagas';
import {selectSubscribedArea} from '../explore/selectors';
import {pinsChanged} from '../explore/slice';
import {postPlan} from '../planForm/requests';
import type {Saga} from '../sagaEffects';
import {maintainSubscription} from '../socket/sagas';
import {takeEveryServerEvent} from './serverEvents';

export function* exploreSyncSaga(): Saga {
  yield* all([
    maintainSubscription('subscribe_area', selectSubscribedArea),
    takeEveryServerEvent('plans_changed', ({planIds, pins}) => put(pinsChanged({planIds, pins}))),
    takeEvery(postPlan.succeeded.match, ({payload}) => clearFiltersHidingPlan(payload.result)),
  ]);
}
