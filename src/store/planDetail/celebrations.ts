import {getMissingCount, isAwaitingApproval} from '@nowish/contract';
import type {StoredPlan} from '../../types/StoredPlan';

export type CelebrationType = 'posted' | 'joined' | 'approved' | 'minimumReached';

export function isNewlyJoined(previousPlan: StoredPlan, plan: StoredPlan): boolean {
  return previousPlan.rsvpState !== 'going' && plan.rsvpState === 'going';
}

/** Returns what a change to a plan that the user is going to celebrates, if anything. */
export function getCelebrationType(
  previousPlan: StoredPlan,
  plan: StoredPlan,
): CelebrationType | null {
  const isJoined = isNewlyJoined(previousPlan, plan);
  if (isJoined && isAwaitingApproval(previousPlan)) return 'approved';
  if (getMissingCount(previousPlan) && getMissingCount(plan) === 0) return 'minimumReached';
  return isJoined ? 'joined' : null;
}
