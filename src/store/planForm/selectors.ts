import {MINUTE_MS, normalizeText} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import type {PlanFormSource} from '../../types/PlanFormValues';
import {selectSearchArea} from '../explore/selectors';
import {selectDevicePosition} from '../location/selectors';
import {selectPlansById} from '../plans/selectors';
import type {RootState} from '../rootReducer';
import {STABLE_RESULT_OPTIONS} from '../selectorOptions';
import {selectCurrentUserId} from '../session/selectors';
import {getDefaultPlace, getDevicePlace} from './placeRules';
import type {PlanDraft} from './slice';

/** Bounds the error of the app's estimate of the server's time. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** Each source has its own draft, so a prefilled form never replaces the draft of a new plan. */
export function getDraftKey({
  planId,
  repostPlanId,
  groupId,
  suggestedCategory,
}: PlanFormSource): string {
  if (planId) return `edit:${planId}`;
  if (repostPlanId) return `repost:${repostPlanId}`;
  if (groupId) return `group:${groupId}`;
  return suggestedCategory ? `suggested:${suggestedCategory}` : 'new';
}

export function selectDraft(state: RootState, draftKey: string): PlanDraft | undefined {
  return state.planForm.drafts[draftKey];
}

/** Returns whether the server saved a plan with the pitch of `draft`, although the response never arrived. */
export function selectIsDraftPosted(
  state: RootState,
  {changes, submittedAtMs}: PlanDraft,
): boolean {
  if (submittedAtMs === null) return false;
  const pitch = normalizeText(changes.pitch ?? '');
  return Object.values(selectPlansById(state)).some(
    plan =>
      plan.hostId === selectCurrentUserId(state) &&
      plan.pitch === pitch &&
      Date.parse(plan.createdAt) >= submittedAtMs - CLOCK_TOLERANCE_MS,
  );
}

export const selectDevicePlace = createSelector(
  [selectDevicePosition],
  getDevicePlace,
  STABLE_RESULT_OPTIONS,
);

export const selectDefaultPlace = createSelector(
  [selectDevicePlace, selectSearchArea],
  getDefaultPlace,
);
