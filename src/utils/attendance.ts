import {LIMITS, type Plan} from '@nowish/contract';

/** Returns the number of people going besides the viewer, who is going, and the viewer's guests. */
export function getOtherAttendeeCount(plan: Pick<Plan, 'goingCount' | 'guestCount'>): number {
  return plan.goingCount - 1 - plan.guestCount;
}

/** Returns whether `plan` becomes a wrap-up when it ends: the viewer is going with someone else. */
export function hasWrapUp(
  plan: Pick<Plan, 'goingCount' | 'guestCount' | 'rsvpState' | 'cancelledAt'>,
): boolean {
  return plan.rsvpState === 'going' && plan.cancelledAt === null && getOtherAttendeeCount(plan) > 0;
}

/** Returns how many guests, up to `guestLimit`, fit beside the viewer and `otherCount` other people. */
export function getGuestCapacity(
  capacity: number | null,
  otherCount: number,
  guestLimit: number = LIMITS.guestCount.hostMax,
): number {
  return Math.max(0, Math.min(guestLimit, (capacity ?? Infinity) - otherCount - 1));
}
