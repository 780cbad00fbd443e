import {
  LIMITS,
  SECOND_MS,
  type Plan,
  type PlanFilterQuery,
  type SearchArea,
} from '@nowish/contract';
import {isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {all, call, put, race, select, take, takeEvery, throttle} from 'typed-redux-saga';
import {fetchDevicePosition} from '../location/requests';
import {selectChosenCity} from '../location/selectors';
import {postPlan} from '../planForm/requests';
import {api} from '../requests/api';
import {selectPlansById} from '../plans/selectors';
import {createMultiPageRequest} from '../requests/createMultiPageRequest';
import {runRequest} from '../requests/sagas';
import type {RootState} from '../rootReducer';
import {waitUntil, watchResync, watchSelector, type Saga} from '../sagaEffects';
import {maintainSubscription} from '../socket/sagas';
import {getServerEventAction} from '../socket/slice';
import {isInStartRange} from './filters';
import {
  selectFeedPlanIds,
  selectIsPageNeeded,
  selectIsResultCurrent,
  selectIsResultEmpty,
  selectNextCursor,
} from './resultSelectors';
import {selectPlanQuery, selectSearch, selectSearchArea, type Search} from './selectors';
import {
  filtersChanged,
  mapMoved,
  pageFailed,
  pageReceived,
  plansChanged,
  refreshRequested,
  searchFailed,
  searchRequested,
  searchStarted,
  searchSucceeded,
  viewportChanged,
  viewportReset,
  widerPinsReceived,
} from './slice';

const MAP_REFRESH_INTERVAL_MS = 2 * SECOND_MS;

/** A repeated search reloads as many pages as the feed holds, so that its scroll position survives. */
function* searchPlans({key, query}: Search): Saga {
  const pageCount = yield* select((state: RootState) =>
    selectIsResultCurrent(state) ? state.explore.pageCount : 1,
  );
  const fetchPages = createMultiPageRequest(
    api.listNearbyPlans,
    pageCount * LIMITS.pageSize.default,
  );
  yield* put(searchStarted());
  const {pins, pages} = yield* all({
    pins: call(() => runRequest(api.listPlanPins, query)),
    pages: call(() => runRequest(fetchPages, query)),
  });
  if (pins.status === 'failed') yield* put(searchFailed(pins.failure));
  else if (pages.status === 'failed') yield* put(searchFailed(pages.failure));
  else if (pins.status === 'succeeded' && pages.status === 'succeeded')
    yield* put(searchSucceeded({key, pins: pins.result.items, page: pages.result}));
}

function* fetchRequestedPages(query: PlanFilterQuery): Saga {
  while (true) {
    yield* waitUntil(selectIsPageNeeded);
    const cursor = yield* select(selectNextCursor);
    const outcome = yield* runRequest(api.listNearbyPlans, {...query, cursor});
    if (outcome.status === 'succeeded') yield* put(pageReceived(outcome.result));
    if (outcome.status === 'failed') yield* put(pageFailed(outcome.failure));
  }
}

/** A new search cancels this saga, so a late response to an earlier one is never applied. */
function* maintainResult(search: Search | null): Saga {
  while (search) {
    yield* race([
      take(isAnyOf(searchRequested, refreshRequested)),
      call(function* loadResult(): Saga {
        yield* searchPlans(search);
        yield* fetchRequestedPages(search.query);
      }),
    ]);
  }
}

function* fetchWiderPins(query: PlanFilterQuery | null): Saga {
  const radius = LIMITS.filterRadiusKm.max;
  if (!query || query.radius >= radius) return;
  const outcome = yield* runRequest(api.listPlanPins, {...query, radius});
  if (outcome.status === 'succeeded') yield* put(widerPinsReceived(outcome.result.items));
}

/** `plansSaga` refetches the plans that are already stored. */
function* trackChangedPlans(planIds: string[]): Saga {
  const plansById = yield* select(selectPlansById);
  const missingIds = planIds.filter(planId => !(planId in plansById));
  while (missingIds.length > 0) {
    const batchIds = missingIds.splice(0, LIMITS.planIdBatchSize);
    const outcome = yield* runRequest(api.listPlansByIds, {ids: batchIds.join(',')});
    if (outcome.status !== 'succeeded') return void (yield* put(searchRequested()));
  }
  yield* put(plansChanged(planIds));
}

/** `throttle` retains the last movement of each interval. A reset discards that movement. */
function* throttleMapMovements(): Saga {
  while (true) {
    yield* race([
      take(viewportReset.match),
      call(function* applyMovements(): Saga {
        yield* throttle(
          MAP_REFRESH_INTERVAL_MS,
          mapMoved.match,
          ({payload}: PayloadAction<SearchArea>) => put(viewportChanged(payload)),
        );
      }),
    ]);
  }
}

function* resetViewportOnCityChange(): Saga {
  while (true) {
    const cityId = (yield* select(selectChosenCity))?.id;
    yield* waitUntil(state => selectChosenCity(state)?.id !== cityId);
    yield* put(viewportReset());
  }
}

function* clearFiltersHidingPlan(plan: Plan): Saga {
  const query = yield* select(selectPlanQuery);
  if (query?.category && query.category !== plan.category)
    yield* put(filtersChanged({category: null}));
  if (query && !isInStartRange(plan, query)) yield* put(filtersChanged({time: 'any'}));
}

export function* exploreSaga(): Saga {
  const isFeedEmpty = (yield* select(selectFeedPlanIds)).length === 0;
  yield* all([
    maintainSubscription('subscribe_area', selectSearchArea),
    watchResync(() => watchSelector(selectSearch, maintainResult), {isImmediate: isFeedEmpty}),
    watchSelector(
      state => (selectIsResultEmpty(state) ? selectPlanQuery(state) : null),
      query => watchResync(() => fetchWiderPins(query), {isImmediate: true}),
    ),
    call(throttleMapMovements),
    call(resetViewportOnCityChange),
    takeEvery(getServerEventAction('plans_changed').match, ({payload}) =>
      trackChangedPlans(payload.planIds),
    ),
    takeEvery(postPlan.succeeded.match, ({payload}) => clearFiltersHidingPlan(payload.result)),
    takeEvery(isAnyOf(refreshRequested, viewportReset), () =>
      runRequest(fetchDevicePosition, undefined),
    ),
  ]);
}
