import {LIMITS, SECOND_MS, type Page, type Plan, type SearchArea} from '@nowish/contract';
import {isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {
  all,
  call,
  delay,
  fork,
  join,
  put,
  race,
  select,
  take,
  takeEvery,
  throttle,
} from 'typed-redux-saga';
import {fetchDevicePosition} from '../location/requests';
import {selectChosenCity} from '../location/selectors';
import {selectPlansById} from '../plans/selectors';
import {api} from '../requests/api';
import type {RequestOutcome} from '../requests/createRequest';
import {runRequest} from '../requests/sagas';
import type {RootState} from '../rootReducer';
import {waitUntil, watchResync, watchSelector, type Saga} from '../sagaEffects';
import {
  selectFirstMissingPlanId,
  selectIsFirstPageHeld,
  selectNextPagePlanIds,
} from './feedSelectors';
import {isInStartRange} from './filters';
import {convertToPin} from './pins';
import {selectCachedPlanIds, selectPlanQuery, selectSubscribedArea} from './selectors';
import {
  filtersChanged,
  mapMoved,
  pageFailed,
  pageReceived,
  pinsChanged,
  pinsRestored,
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

function* restoreCachedPins(): Saga {
  const plansById = yield* select(selectPlansById);
  const plans = (yield* select(selectCachedPlanIds)).flatMap(planId => plansById[planId] ?? []);
  yield* put(pinsRestored(plans.map(convertToPin)));
}

function* fetchWiderPins(area: SearchArea): Saga {
  const radius = LIMITS.filterRadiusKm.max;
  if (area.radius >= radius) return;
  const outcome = yield* runRequest(api.listPlanPins, {...area, radius, includeFull: true});
  if (outcome.status === 'succeeded') yield* put(widerPinsReceived(outcome.result.items));
}

function* fetchFirstPage(area: SearchArea): Saga<RequestOutcome<Page<Plan>>> {
  return yield* runRequest(api.listNearbyPlans, {...area, includeFull: true});
}

/** Fetches every pin of `area` whatever the filters, and its first page of plans unless that is held. */
function* searchArea(area: SearchArea): Saga {
  const {loadedArea, isRefreshing} = yield* select((state: RootState) => state.explore);
  const isResync = !isRefreshing && shallowEqual(loadedArea, area);
  yield* put(searchStarted());
  const pageTask = isResync ? null : yield* fork(fetchFirstPage, area);
  const outcome = yield* runRequest(api.listPlanPins, {...area, includeFull: true});
  let page = pageTask && (yield* join(pageTask));
  if (outcome.status === 'failed') yield* put(searchFailed(outcome.failure));
  if (outcome.status !== 'succeeded') return;

  const pins = outcome.result.items;
  if (!page && !(yield* select(selectIsFirstPageHeld, pins))) page = yield* fetchFirstPage(area);
  if (page?.status === 'failed') yield* put(searchFailed(page.failure));
  if (page && page.status !== 'succeeded') return;

  yield* put(searchSucceeded({area, pins, planIds: page?.result.items.map(({id}) => id) ?? []}));
  if (pins.length === 0) yield* fetchWiderPins(area);
}

/** A new area or request cancels the search, so a late response to an earlier one is never applied. */
function* maintainArea(area: SearchArea | null): Saga {
  if (!area) return;
  const isSearchRequest = isAnyOf(searchRequested, refreshRequested);
  while (true) {
    const {request} = yield* race({request: take(isSearchRequest), search: call(searchArea, area)});
    if (request) continue;
    // An overloaded server names the delay after which the search is repeated.
    const retryAfterMs = yield* select(
      (state: RootState) => state.explore.searchFailure?.retryAfterMs,
    );
    yield* race([take(isSearchRequest), ...(retryAfterMs ? [delay(retryAfterMs)] : [])]);
  }
}

function* fetchMissingPlans(): Saga {
  while (true) {
    const planIds = yield* select(
      selectNextPagePlanIds,
      yield* waitUntil(selectFirstMissingPlanId),
    );
    const outcome = yield* runRequest(api.listPlansByIds, {ids: planIds.join(',')});
    if (outcome.status === 'failed') yield* put(pageFailed(outcome.failure));
    if (outcome.status !== 'succeeded') continue;
    const receivedIds = outcome.result.items.map(({id}) => id);
    yield* put(pageReceived(receivedIds));
    yield* put(
      pinsChanged({planIds: planIds.filter(planId => !receivedIds.includes(planId)), pins: []}),
    );
  }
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

export function* clearFiltersHidingPlan(plan: Plan): Saga {
  const query = yield* select(selectPlanQuery);
  if (query?.category && query.category !== plan.category)
    yield* put(filtersChanged({category: null}));
  if (query && !isInStartRange(plan, query)) yield* put(filtersChanged({time: 'any'}));
}

export function* exploreSaga(): Saga {
  yield* restoreCachedPins();
  yield* all([
    watchResync(() => watchSelector(selectSubscribedArea, maintainArea), {scope: 'plans'}),
    call(fetchMissingPlans),
    call(throttleMapMovements),
    call(resetViewportOnCityChange),
    takeEvery(isAnyOf(refreshRequested, viewportReset), () =>
      runRequest(fetchDevicePosition, undefined),
    ),
  ]);
}
