import {LIMITS} from '@nowish/contract';
import {isAnyOf} from '@reduxjs/toolkit';
import {all, put, select, takeEvery} from 'typed-redux-saga';
import {isRetryableFailure} from '../../utils/retry';
import {postPlan, savePlanEdit} from '../planForm/requests';
import {runRequestWithRetry} from '../requests/sagas';
import {queryInvalidated} from '../requests/slice';
import {watchResync, type Saga} from '../sagaEffects';
import {maintainSubscription} from '../socket/sagas';
import {getServerEventAction} from '../socket/slice';
import {api} from '../requests/api';
import {
  selectOwnLivePlans,
  selectPlansById,
  selectPlanSubscription,
  selectWatchedPlanIds,
} from './selectors';

/** Refetches plans: in detail those that a screen watches, and the others in batches. */
function* refreshPlans(planIds: string[]): Saga {
  const watchedIds = yield* select(selectWatchedPlanIds);
  const unwatchedIds = planIds.filter(planId => !watchedIds.includes(planId));
  yield* all(
    planIds
      .filter(planId => watchedIds.includes(planId))
      .map(planId => runRequestWithRetry(api.getPlan, {planId})),
  );
  while (unwatchedIds.length > 0)
    yield* runRequestWithRetry(api.listPlansByIds, {
      ids: unwatchedIds.splice(0, LIMITS.planIdBatchSize).join(','),
    });
}

function* refreshStoredPlans(planIds: string[]): Saga {
  const plansById = yield* select(selectPlansById);
  yield* refreshPlans(planIds.filter(planId => planId in plansById));
}

function* refreshOwnPlan(planId: string): Saga {
  yield* refreshPlans([planId]);
  yield* put(queryInvalidated(api.listOwnPlans.name));
}

function* resyncOwnLivePlans(): Saga {
  const outcome = yield* runRequestWithRetry(api.listOwnPlans, {
    period: 'upcoming',
    limit: LIMITS.pageSize.max,
  });
  if (outcome.status !== 'succeeded') return;
  // A stored plan that the server no longer lists was cancelled or left while this device was away.
  const listedIds = new Set(outcome.result.items.map(({id}) => id));
  const storedPlans = yield* select(selectOwnLivePlans);
  yield* refreshPlans(storedPlans.map(({id}) => id).filter(planId => !listedIds.has(planId)));
}

export function* plansSaga(): Saga {
  yield* all([
    watchResync(resyncOwnLivePlans),
    takeEvery(
      isAnyOf(
        postPlan.succeeded,
        savePlanEdit.succeeded,
        api.cancelPlan.succeeded,
        api.joinPlan.succeeded,
        api.leavePlan.succeeded,
        api.removeAttendee.succeeded,
      ),
      () => all([api.listOwnPlans, api.listAttendees].map(({name}) => put(queryInvalidated(name)))),
    ),
    maintainSubscription('subscribe_plans', selectPlanSubscription),
    takeEvery(getServerEventAction('plans_changed').match, ({payload}) =>
      refreshStoredPlans(payload.planIds),
    ),
    takeEvery(
      isAnyOf(getServerEventAction('rsvp_changed'), getServerEventAction('plan_cancelled')),
      ({payload}) => refreshOwnPlan(payload.planId),
    ),
    // A rejected join means that the stored plan is out of date.
    takeEvery(api.joinPlan.failed.match, ({payload}) =>
      refreshPlans(isRetryableFailure(payload.failure) ? [] : [payload.args.planId]),
    ),
  ]);
}
