import {
  getMissingCount,
  getPlanEndMs,
  getPlanStartMs,
  HOUR_MS,
  isGroupOfferPeriod,
  LIMITS,
} from '@nowish/contract';
import type {StoredPlan} from '../../types/StoredPlan';
import {hasWrapUp} from '../../utils/attendance';
import {selectNowMs} from '../device/selectors';
import {selectPlansById} from '../plans/selectors';
import type {RootState} from '../rootReducer';
import {selectCurrentUserId} from '../session/selectors';

/** The stored plans include those that the account joined on another device. */
export function selectIsFirstJoin(state: RootState, planId: string): boolean {
  return (
    !state.planDetail.hasJoinedPlan &&
    Object.values(selectPlansById(state)).every(
      ({id, hostId, rsvpState}) =>
        id === planId || rsvpState === null || hostId === selectCurrentUserId(state),
    )
  );
}

/** Returns whether the host has to decide on `plan`, which starts soon and is below its minimum. */
export function selectIsMinimumPromptDue(state: RootState, plan: StoredPlan): boolean {
  const remainingMs = getPlanStartMs(plan) - selectNowMs(state);
  return (
    Boolean(getMissingCount(plan)) &&
    remainingMs > 0 &&
    remainingMs <= LIMITS.minimumWarningLeadHours * HOUR_MS &&
    !state.planDetail.waivedMinimumPlanIds.includes(plan.id)
  );
}

/** Returns the last plan to end since the previous offer whose people the user can keep or invite again. */
export function selectWrapUpCandidate(state: RootState, nowMs: number): StoredPlan | undefined {
  const userId = selectCurrentUserId(state);
  return Object.values(selectPlansById(state))
    .filter(plan => getPlanEndMs(plan) > state.planDetail.lastWrapUpEndMs)
    .filter(plan => hasWrapUp(plan) && isGroupOfferPeriod(plan, nowMs))
    .filter(({groupOffer, hostId, hasSuccessor, isWeekly}) =>
      groupOffer ? !groupOffer.isAccepted : hostId === userId && !hasSuccessor && !isWeekly,
    )
    .sort((first, second) => getPlanEndMs(second) - getPlanEndMs(first))[0];
}

export function selectWrapUpPlan(state: RootState): StoredPlan | undefined {
  const {wrapUpPlanId} = state.planDetail;
  return wrapUpPlanId === null ? undefined : selectPlansById(state)[wrapUpPlanId];
}

export function selectSafetyTipsPlanId(state: RootState): string | null {
  return state.planDetail.safetyTipsPlanId;
}
