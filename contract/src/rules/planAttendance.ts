import {DAY_MS} from '../durations';
import {LIMITS} from '../limits';
import type {Plan} from '../schemas/plans';
import {getPlanEndMs, getPlanStatus, type PlanFacts} from './planStatus';

/** True when a viewer of the plan has to ask, and cannot join directly. */
export function isApprovalRequired(
  plan: Pick<Plan, 'audience' | 'isInvited' | 'rsvpState'>,
): boolean {
  return plan.audience === 'approval' && !plan.isInvited && plan.rsvpState === null;
}

/** False once a requester can join directly: the plan became public, or they joined its group. */
export function isAwaitingApproval(
  plan: Pick<Plan, 'audience' | 'isInvited' | 'rsvpState' | 'hasJoinRequest'>,
): boolean {
  return plan.hasJoinRequest && isApprovalRequired(plan);
}

export function getGuestLimit(
  plan: Pick<Plan, 'hostId' | 'maxGuestCount'>,
  userId: string,
): number {
  return plan.hostId === userId ? LIMITS.guestCount.hostMax : plan.maxGuestCount;
}

/** Returns the number of people still needed: 0 once the minimum is reached, null without one. */
export function getMissingCount(plan: Pick<Plan, 'minimumCount' | 'goingCount'>): number | null {
  return plan.minimumCount === null ? null : Math.max(0, plan.minimumCount - plan.goingCount);
}

/** True during the days after a plan's end in which its `groupOffer` can be accepted. */
export function isGroupOfferPeriod(plan: PlanFacts, nowMs: number): boolean {
  return (
    getPlanStatus(plan, nowMs) === 'ended' &&
    nowMs < getPlanEndMs(plan) + LIMITS.group.offerDays * DAY_MS
  );
}
