import {getPlanStartMs, isPlanLive, LIMITS} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import type {StoredPlan} from '../../types/StoredPlan';
import {selectNowMs} from '../device/selectors';
import type {RootState} from '../rootReducer';
import {STABLE_RESULT_OPTIONS} from '../selectorOptions';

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
  STABLE_RESULT_OPTIONS,
);

const selectSubscribedPlanIds = createSelector(
  [selectWatchedPlanIds, selectOwnLivePlans],
  (watchedIds, ownPlans) =>
    [...new Set([...watchedIds, ...ownPlans.map(({id}) => id)])]
      .slice(0, LIMITS.planIdBatchSize)
      .sort(),
  STABLE_RESULT_OPTIONS,
);

export const selectPlanSubscription = createSelector([selectSubscribedPlanIds], planIds => ({
  planIds,
}));
