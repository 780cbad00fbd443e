import {getPlanStartMs, isPlanLive, type PlanPin} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import type {MapPin} from '../../types/MapPin';
import type {StoredPlan} from '../../types/StoredPlan';
import {selectIsOffline} from '../connectivity/selectors';
import {selectNowMs} from '../device/selectors';
import {selectOwnLivePlans, selectPlansById} from '../plans/selectors';
import type {RootState} from '../rootReducer';
import {STABLE_RESULT_OPTIONS} from '../selectorOptions';
import {isPinMatch, isPlanMatch} from './filters';
import {selectLoadedPlanIds, selectPlanQuery, selectSearch} from './selectors';

export type SearchStatus = 'loading' | 'loaded' | 'failed' | 'offline';

export function selectIsResultCurrent(state: RootState): boolean {
  return state.explore.resultKey === selectSearch(state)?.key;
}

export function selectSearchStatus(state: RootState): SearchStatus {
  if (selectIsOffline(state)) return 'offline';
  if (state.explore.searchFailure) return 'failed';
  return selectIsResultCurrent(state) ? 'loaded' : 'loading';
}

export function selectNextCursor(state: RootState): string | undefined {
  return selectIsResultCurrent(state) ? state.explore.nextPage?.cursor : undefined;
}

/** The plans whose stored copies are kept current, and so decide whether they match the search. */
const selectTrackedPlanIds = createSelector(
  [selectLoadedPlanIds, selectOwnLivePlans],
  (loadedIds, ownPlans) => new Set([...loadedIds, ...ownPlans.map(({id}) => id)]),
);

const selectMatchingPlans = createSelector(
  [selectTrackedPlanIds, selectPlansById, selectPlanQuery],
  (planIds, plansById, query): StoredPlan[] =>
    [...planIds]
      .flatMap(planId => plansById[planId] ?? [])
      .filter(plan => query !== null && isPlanMatch(plan, query))
      .sort(
        (first, second) =>
          getPlanStartMs(first) - getPlanStartMs(second) || (first.id < second.id ? -1 : 1),
      ),
);

const selectLivePlans = createSelector(
  [selectMatchingPlans, selectNowMs],
  (plans, nowMs) => plans.filter(plan => isPlanLive(plan, nowMs)),
  STABLE_RESULT_OPTIONS,
);

/** Omits a plan that sorts after an unloaded page, because that page would later displace it. */
export const selectFeedPlanIds = createSelector(
  [selectLivePlans, (state: RootState) => state.explore.nextPage?.minStartMs ?? Infinity],
  (plans, maxStartMs) => plans.filter(plan => getPlanStartMs(plan) <= maxStartMs).map(({id}) => id),
  STABLE_RESULT_OPTIONS,
);

/** Also true once every loaded plan has left the feed, which then has no end to scroll to. */
export function selectIsPageNeeded(state: RootState): boolean {
  const {isPageRequested, pageFailure} = state.explore;
  if (pageFailure || !selectNextCursor(state)) return false;
  return isPageRequested || selectFeedPlanIds(state).length === 0;
}

const selectUntrackedPins = createSelector(
  [(state: RootState) => state.explore.pins, selectTrackedPlanIds, selectPlanQuery],
  (pins, trackedIds, query): PlanPin[] =>
    pins.filter(pin => query !== null && !trackedIds.has(pin.id) && isPinMatch(pin, query)),
);

const selectLiveUntrackedPins = createSelector(
  [selectUntrackedPins, selectNowMs],
  (pins, nowMs) => {
    // UTC timestamps compare as strings, which avoids parsing thousands of them every second.
    const now = new Date(nowMs).toISOString();
    return pins.filter(({endAt}) => endAt > now);
  },
  STABLE_RESULT_OPTIONS,
);

/** Every match of the search, including the plans of pages that the feed has not loaded. */
export const selectMapPins = createSelector(
  [selectLivePlans, selectLiveUntrackedPins],
  (plans, pins): MapPin[] => [
    ...plans.map(({id, category, place: {lat, lng}}) => ({id, category, lat, lng})),
    ...pins,
  ],
);

export function selectResultCount(state: RootState): number {
  return selectMapPins(state).length;
}

export function selectIsResultEmpty(state: RootState): boolean {
  return selectSearchStatus(state) === 'loaded' && selectResultCount(state) === 0;
}
