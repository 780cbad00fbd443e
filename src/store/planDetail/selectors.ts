import {getPlanStartMs, HOUR_MS} from '@nowish/contract';
import type {StoredPlan} from '../../types/StoredPlan';
import {selectNowMs} from '../device/selectors';
import {selectOwnLivePlans} from '../plans/selectors';
import type {RootState} from '../rootReducer';

const NEXT_PLAN_LEAD_MS = 3 * HOUR_MS;

/** Returns the user's earliest live plan, if it has started or starts within `NEXT_PLAN_LEAD_MS`. */
export function selectNextPlan(state: RootState): StoredPlan | undefined {
  const [plan] = selectOwnLivePlans(state);
  return plan && getPlanStartMs(plan) - selectNowMs(state) <= NEXT_PLAN_LEAD_MS ? plan : undefined;
}

export function selectHasJoinedPlan(state: RootState): boolean {
  return state.planDetail.hasJoinedPlan;
}

export function selectSafetyTipsPlanId(state: RootState): string | null {
  return state.planDetail.safetyTipsPlanId;
}
