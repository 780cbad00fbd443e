import {getPlanStartMs, isPlanLive} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import type {StoredPlan} from '../../types/StoredPlan';
import {selectCurrentMinuteMs, selectNowMs} from '../device/selectors';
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

export function comparePlansByStart(first: StoredPlan, second: StoredPlan): number {
  return getPlanStartMs(first) - getPlanStartMs(second);
}

/** The live plans that the user hosts or is going to, soonest first. */
export const selectOwnLivePlans = createSelector(
  [selectPlansById, selectNowMs],
  (plansById, nowMs) =>
    Object.values(plansById)
      .filter(plan => plan.rsvpState === 'going' && isPlanLive(plan, nowMs))
      .sort(comparePlansByStart),
  STABLE_RESULT_OPTIONS,
);

/** The live plans that the user is going to or waiting for, soonest first. */
export const selectFollowedPlanIds = createSelector(
  [selectPlansById, selectCurrentMinuteMs],
  (plansById, nowMs) =>
    Object.values(plansById)
      .filter(plan => plan.rsvpState === 'going' || plan.hasJoinRequest || plan.hasCapacityAlert)
      .filter(plan => isPlanLive(plan, nowMs))
      .sort(comparePlansByStart)
      .map(({id}) => id),
  STABLE_RESULT_OPTIONS,
);
