import {LIMITS} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import {all, put, select, takeEvery} from 'typed-redux-saga';
import {isRetryableFailure} from '../../utils/retry';
import {selectVisiblePlanIds} from '../explore/selectors';
import {selectFollowedPlanIds, selectPlansById, selectWatchedPlanIds} from '../plans/selectors';
import {plansUnavailable} from '../plans/slice';
import {api} from '../requests/api';
import {runRequestWithRetry} from '../requests/sagas';
import {queryInvalidated} from '../requests/slice';
import {delayWhileForeground, waitUntil, watchResync, type Saga} from '../sagaEffects';
import {STABLE_RESULT_OPTIONS} from '../selectorOptions';
import {emitWithRetry} from '../socket/sagas';
import {selectIsSocketConnected} from '../socket/selectors';
import {resumeTokenDiscarded} from '../socket/slice';
import {takeEveryServerEvent} from './serverEvents';

/** Scrolling changes the plans on screen many times a second. */
const SUBSCRIPTION_INTERVAL_MS = 250;

const selectSubscribedPlanIds = createSelector(
  [selectWatchedPlanIds, selectVisiblePlanIds, selectFollowedPlanIds, selectPlansById],
  (watchedIds, visibleIds, followedIds, plansById) => {
    // A screen fetches the plan that it watches.
    const loadedIds = watchedIds.filter(planId => planId in plansById);
    const planIds = new Set([...loadedIds, ...visibleIds, ...followedIds]);
    return [...planIds].slice(0, LIMITS.planIdBatchSize).sort();
  },
  STABLE_RESULT_OPTIONS,
);

/** The server answers the version of each added plan with the current plan, if that differs. */
function* maintainPlanSubscription(): Saga {
  let subscribedIds: string[] = [];
  while (yield* select(selectIsSocketConnected)) {
    const planIds = yield* select(selectSubscribedPlanIds);
    const plansById = yield* select(selectPlansById);
    const addedIds = planIds.filter(planId => !subscribedIds.includes(planId));
    const versions = Object.fromEntries(addedIds.map(id => [id, plansById[id]?.version ?? 0]));
    yield* emitWithRetry('subscribe_plans', {planIds, versions});
    subscribedIds = planIds;
    yield* delayWhileForeground(SUBSCRIPTION_INTERVAL_MS);
    yield* waitUntil(state => selectSubscribedPlanIds(state) !== planIds);
  }
  yield* put(resumeTokenDiscarded());
}

function* dropPlans(planIds: string[]): Saga {
  if (planIds.length === 0) return;
  const watchedIds = yield* select(selectWatchedPlanIds);
  const plansById = yield* select(selectPlansById);
  yield* put(plansUnavailable(planIds));
  // The screen of a watched plan shows the server's reason.
  if (planIds.some(planId => planId in plansById && watchedIds.includes(planId)))
    yield* put(queryInvalidated(api.getPlan.name));
}

export function* plansSyncSaga(): Saga {
  yield* all([
    watchResync(maintainPlanSubscription, {scope: 'plans'}),
    takeEveryServerEvent('plans_changed', ({unavailablePlanIds}) => dropPlans(unavailablePlanIds)),
    takeEveryServerEvent('rsvp_changed', ({planId, plan}) => dropPlans(plan ? [] : [planId])),
    // A cancelled plan moves to the list of past plans.
    takeEveryServerEvent('plan_cancelled', () => put(queryInvalidated(api.listOwnPlans.name))),
    takeEvery(api.getPlan.failed.match, function* dropMissingPlan({payload}): Saga {
      if (payload.failure.code === 'NOT_FOUND') yield* put(plansUnavailable([payload.args.planId]));
    }),
    // A rejected join means that the stored plan is out of date.
    takeEvery(api.joinPlan.failed.match, function* refreshPlan({payload}): Saga {
      if (!isRetryableFailure(payload.failure))
        yield* runRequestWithRetry(api.getPlan, {planId: payload.args.planId});
    }),
  ]);
}
