import {getPlanStartMs, isPlanLive, LIMITS} from '@nowish/contract';
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {StoredPlan} from '../../types/StoredPlan';
import {selectNowMs} from '../device/selectors';
import type {RootState} from '../rootReducer';

/** Selector options that retain the previous array while its elements are unchanged. */
export const STABLE_ARRAY_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: shallowEqual},
};

export function selectPlansById(state: RootState): Record<string, StoredPlan> {
  return state.plans.byId;
}

export function selectPlan(state: RootState, planId: string): StoredPlan | undefined {
  return state.plans.byId[planId];
}

export function selectWatchedPlanIds(state: RootState): string[] {
  return state.plans.watchedIds;
}

/** The live plans that the user hosts or is going to, soonest first. */
export const selectOwnLivePlans = createSelector(
  [selectPlansById, selectNowMs],
  (plansById, nowMs) =>
    Object.values(plansById)
      .filter(plan => plan.rsvpState === 'going' && isPlanLive(plan, nowMs))
      .sort((first, second) => getPlanStartMs(first) - getPlanStartMs(second)),
  STABLE_ARRAY_OPTIONS,
);

const selectSubscribedPlanIds = createSelector(
  [selectWatchedPlanIds, selectOwnLivePlans],
  (watchedIds, ownPlans) =>
    [...new Set([...watchedIds, ...ownPlans.map(({id}) => id)])]
      .slice(0, LIMITS.planIdBatchSize)
      .sort(),
  STABLE_ARRAY_OPTIONS,
);

export const selectPlanSubscription = createSelector([selectSubscribedPlanIds], planIds => ({
  planIds,
}));
