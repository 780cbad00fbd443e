import {getPlanStartMs, HOUR_MS, isOverCapacity, isPlanLive} from '@nowish/contract';
import type {PlanAccess} from '../../access/planAccess';
import type {Transaction} from '../../db/database';
import type {PlanRow} from '../../db/planRow';
import {ApiError} from '../../errors';
import {publishEvent} from '../../events/publishEvent';
import {endAvailabilityForPlan} from '../availability/service';
import {insertSystemMessage} from '../messages/systemMessages';
import {createNotifications} from '../notifications/createNotifications';
import {findAttendeeIds} from './attendanceQueries';
import {resetLinkAfterRemoval} from './linkReset';
import {
  findWeeklyPlanIds,
  NEXT_CALENDAR_SEQUENCE,
  publishPlanChange,
  savePlanChange,
} from './queries';
import {changeSeats, type SeatChange} from './seats';
import {findWaitingUserIds} from './waitingQueries';

// State changes with their side effects, shared by requests, blocks, suspension and deletion. The
// caller has authorised the change. A `plan` parameter is the locked row from before the change.

const LATE_LEAVE_LEAD_MS = 3 * HOUR_MS;

export function getHostIds({hostId}: PlanRow): string[] {
  return hostId === null ? [] : [hostId];
}

/** Gives the user and all of their guests a seat, or rejects with PLAN_FULL. */
export async function joinLockedPlan(
  transaction: Transaction,
  {plan, rsvpState: previousState, guestCount: previousGuestCount, isUserAvailable}: PlanAccess,
  {userId, guestCount}: {userId: string; guestCount: number},
  now: Date,
): Promise<void> {
  const addedSeatCount = Number(previousState !== 'going') + guestCount - previousGuestCount;
  if (isOverCapacity({capacity: plan.capacity, goingCount: plan.goingCount + addedSeatCount}))
    throw new ApiError('PLAN_FULL');
  await changeSeats(transaction, plan, {userId, previousState, state: 'going', guestCount}, now);
  if (previousState !== 'going' && isUserAvailable)
    await endAvailabilityForPlan(transaction, {userId, startAt: plan.startAt});
}

/** `userId` is going and is not the host. */
export async function leaveLockedPlan(
  transaction: Transaction,
  plan: PlanRow,
  userId: string,
  now: Date,
): Promise<void> {
  await changeSeats(transaction, plan, {userId, previousState: 'going', state: 'left'}, now);
}

/** Tells the host of a leave shortly before the start. Without `actorId`, it names nobody. */
export async function notifyLateLeave(
  transaction: Transaction,
  plan: PlanRow,
  {actorId, now}: {actorId?: string; now: Date},
): Promise<void> {
  const nowMs = now.getTime();
  if (!isPlanLive(plan, nowMs) || nowMs < getPlanStartMs(plan) - LATE_LEAVE_LEAD_MS) return;
  const recipientIds = getHostIds(plan);
  await createNotifications(transaction, {
    type: 'attendee_left',
    planId: plan.id,
    recipientIds,
    actorId,
    now,
  });
}

/** Removes an attendee, a user who has left, or a requester. `userId` is not the host. */
export async function removeFromLockedPlan(
  transaction: Transaction,
  plan: PlanRow,
  removal: Pick<SeatChange, 'userId' | 'previousState' | 'isRemovedByBlock'>,
  now: Date,
): Promise<void> {
  const planId = plan.id;
  const {userId, previousState} = removal;
  await changeSeats(transaction, plan, {...removal, state: 'removed'}, now);
  if (previousState !== 'left')
    await createNotifications(transaction, {
      type: 'removed_from_plan',
      planId,
      recipientIds: [userId],
      now,
    });
  await resetLinkAfterRemoval(transaction, plan, now);
}

/** Does nothing unless `plan` is live. */
export async function cancelLockedPlan(
  transaction: Transaction,
  plan: PlanRow,
  now: Date,
  {isSeriesEnded} = {isSeriesEnded: true},
): Promise<void> {
  if (!isPlanLive(plan, now.getTime())) return;
  const planId = plan.id;
  const isWeekly = plan.isWeekly && !isSeriesEnded;
  const columns = {
    cancelledAt: now,
    isLive: false,
    isWeekly,
    calendarSequence: NEXT_CALENDAR_SEQUENCE,
  };
  await savePlanChange(transaction, planId, columns, now);
  await insertSystemMessage(transaction, planId, {type: 'plan_cancelled', params: {}}, now);
  const recipientIds = [
    ...(await findAttendeeIds(transaction, planId)),
    ...(await findWaitingUserIds(transaction, planId)),
  ].filter(userId => userId !== plan.hostId);
  await createNotifications(transaction, {type: 'plan_cancelled', planId, recipientIds, now});
  await publishEvent(transaction, {type: 'plan_cancelled', planId});
}

/** Ends the weekly series of a plan, which may have successors already. */
export async function endSeries(
  transaction: Transaction,
  planId: string,
  now: Date,
): Promise<void> {
  for (const weeklyPlanId of await findWeeklyPlanIds(transaction, planId))
    await publishPlanChange(transaction, weeklyPlanId, {isWeekly: false}, now);
}
