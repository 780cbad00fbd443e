import {getPlanDeepLink, SECOND_MS} from '@nowish/contract';
import {createAction} from '@reduxjs/toolkit';
import {all, call, fork, put, select, take, takeEvery, throttle} from 'typed-redux-saga';
import {selectIsForeground} from '../device/selectors';
import {linkOpened} from '../navigation/slice';
import {showActionNotice} from '../notices/sagas';
import {postPlan} from '../planForm/requests';
import {selectOwnLivePlans, selectPlansById, selectWatchedPlanIds} from '../plans/selectors';
import {api} from '../requests/api';
import {queryInvalidated} from '../requests/slice';
import {getServices, type Saga} from '../sagaEffects';
import {getCelebrationType, isNewlyJoined, type CelebrationType} from './celebrations';
import {selectIsFirstJoin} from './selectors';
import {celebrationStarted, joinRecorded} from './slice';

const JOIN_REQUEST_REFETCH_INTERVAL_MS = 2 * SECOND_MS;
const joinRequestsChanged = createAction('planDetail/joinRequestsChanged');

function* offerSafetyTips(planId: string): Saga {
  const isFirstJoin = yield* select(selectIsFirstJoin, planId);
  yield* put(joinRecorded({planId, isFirstJoin}));
  // An open Plan detail shows the tips itself.
  if (!isFirstJoin || (yield* select(selectWatchedPlanIds)).includes(planId)) return;

  const {i18n} = yield* getServices();
  const notice = {message: i18n.t('safetyTips.notice'), actionLabel: i18n.t('safetyTips.open')};
  if (yield* showActionNotice(notice)) yield* put(linkOpened(getPlanDeepLink(planId)));
}

function* startCelebration(type: CelebrationType): Saga {
  if (yield* select(selectIsForeground)) yield* put(celebrationStarted(type));
}

/** Compares stored plans, because a join or an approval can arrive in any response or event. */
function* watchOwnPlans(): Saga {
  let plansById = yield* select(selectPlansById);
  while (true) {
    yield* take('*');
    const previousPlansById = plansById;
    plansById = yield* select(selectPlansById);
    if (plansById === previousPlansById) continue;
    for (const plan of yield* select(selectOwnLivePlans)) {
      const previousPlan = previousPlansById[plan.id] ?? plan;
      const type = getCelebrationType(previousPlan, plan);
      if (type) yield* fork(startCelebration, type);
      if (isNewlyJoined(previousPlan, plan)) yield* fork(offerSafetyTips, plan.id);
      // A plan holds only the number of its requests, and each change to one raises its version.
      if (previousPlan.joinRequestCount > 0 && previousPlan.version !== plan.version)
        yield* put(joinRequestsChanged());
    }
  }
}

export function* planDetailSaga(): Saga {
  yield* all([
    call(watchOwnPlans),
    takeEvery(postPlan.succeeded.match, () => startCelebration('posted')),
    throttle(JOIN_REQUEST_REFETCH_INTERVAL_MS, joinRequestsChanged.match, () =>
      put(queryInvalidated(api.listJoinRequests.name)),
    ),
  ]);
}
