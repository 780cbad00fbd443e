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
import {getServices, watchSelector, type Saga} from '../sagaEffects';
import {getCelebrationType, isNewlyJoined, type CelebrationType} from './celebrations';
import {selectIsFirstJoin, selectWrapUpCandidate} from './selectors';
import {celebrationStarted, joinRecorded, wrapUpPlanChanged} from './slice';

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

/** The chats that a launch or a return to the foreground loads include the plans that have ended. */
function* chooseWrapUpPlan(isForeground: boolean): Saga {
  if (!isForeground) return;
  yield* take(api.listChats.succeeded.match);
  const {clock} = yield* getServices();
  const plan = yield* select(selectWrapUpCandidate, clock.getNowMs());
  yield* put(wrapUpPlanChanged(plan?.id ?? null));
}

export function* planDetailSaga(): Saga {
  yield* all([
    call(watchOwnPlans),
    watchSelector(selectIsForeground, chooseWrapUpPlan),
    takeEvery(postPlan.succeeded.match, () => startCelebration('posted')),
    throttle(JOIN_REQUEST_REFETCH_INTERVAL_MS, joinRequestsChanged.match, () =>
      put(queryInvalidated(api.listJoinRequests.name)),
    ),
  ]);
}
