import {hasRemainingCapacity, isPlanLive} from '@nowish/contract';
import {sql} from 'kysely';
import type {Transaction} from '../../db/database';
import {publishEvent} from '../../events/publishEvent';
import {insertSystemMessage} from '../messages/systemMessages';
import {createNotifications} from '../notifications/createNotifications';
import {findAttendeeIds, lockAttendedPlans, upsertRsvp, type RsvpChange} from './attendanceQueries';
import {deleteCapacityAlerts, findCapacityAlertUserIds} from './capacityAlertQueries';
import {isGoingToLivePlan} from '../../access/planHistory';
import type {PlanRow} from '../../db/planRow';
import {NEXT_CALENDAR_SEQUENCE, savePlanChange} from './queries';

// State changes with their side effects, shared by requests, blocks, suspension and deletion. The
// caller has authorised the change. A `plan` parameter is the locked row from before the change.

export async function saveRsvpChange(
  transaction: Transaction,
  change: RsvpChange,
): Promise<{isFirstJoin: boolean}> {
  const {planId, userId} = change;
  const [result] = await upsertRsvp(transaction, {
    ...change,
    event: {type: 'rsvp_changed', planId, userId},
  });
  return {isFirstJoin: result?.isFirstJoin ?? false};
}

/** Notifies every attendee but the host. */
export async function notifyAttendees(
  transaction: Transaction,
  plan: PlanRow,
  type: 'plan_cancelled' | 'plan_updated',
  now: Date,
): Promise<void> {
  const attendeeIds = await findAttendeeIds(transaction, plan.id);
  const recipientIds = attendeeIds.filter(userId => userId !== plan.hostId);
  await createNotifications(transaction, {type, planId: plan.id, recipientIds, now});
}

/** Fires the capacity alerts, if `plan` was full before a seat was freed. */
export async function notifySeatFreed(
  transaction: Transaction,
  plan: PlanRow,
  now: Date,
): Promise<void> {
  if (hasRemainingCapacity(plan) || !isPlanLive(plan, now.getTime())) return;
  const recipientIds = await findCapacityAlertUserIds(transaction, plan.id);
  await createNotifications(transaction, {
    type: 'capacity_available',
    planId: plan.id,
    recipientIds,
    now,
  });
}

/** `userId` is going and is not the host. */
export async function leaveLockedPlan(
  transaction: Transaction,
  plan: PlanRow,
  userId: string,
  now: Date,
): Promise<void> {
  await saveRsvpChange(transaction, {planId: plan.id, userId, state: 'left', now});
  await notifySeatFreed(transaction, plan, now);
}

/** `userId` is going and is not the host. */
export async function removeFromLockedPlan(
  transaction: Transaction,
  plan: PlanRow,
  userId: string,
  now: Date,
): Promise<void> {
  await saveRsvpChange(transaction, {planId: plan.id, userId, state: 'removed', now});
  await createNotifications(transaction, {
    type: 'removed_from_plan',
    planId: plan.id,
    recipientIds: [userId],
    now,
  });
  await notifySeatFreed(transaction, plan, now);
}

/** Does nothing unless `plan` is live. */
export async function cancelLockedPlan(
  transaction: Transaction,
  plan: PlanRow,
  now: Date,
): Promise<void> {
  if (!isPlanLive(plan, now.getTime())) return;
  const columns = {cancelledAt: now, isLive: false, calendarSequence: NEXT_CALENDAR_SEQUENCE};
  await savePlanChange(transaction, plan.id, columns, now);
  await insertSystemMessage(transaction, plan.id, {type: 'plan_cancelled', params: {}}, now);
  await notifyAttendees(transaction, plan, 'plan_cancelled', now);
  await publishEvent(transaction, {type: 'plan_cancelled', planId: plan.id});
}

/**
 * Removes the blocked user from the blocker's live plans, and makes the blocker leave theirs. The
 * caller holds both user locks and has inserted the block.
 */
export async function separateBlockedUsers(
  transaction: Transaction,
  {blockerId, blockedId}: {blockerId: string; blockedId: string},
  now: Date,
): Promise<void> {
  const condition = sql<boolean>`
    (plans.host_id, rsvps.user_id) in ((${blockerId}, ${blockedId}), (${blockedId}, ${blockerId}))`;
  for (const plan of await lockAttendedPlans(transaction, condition, now)) {
    const endAttendance = plan.hostId === blockerId ? removeFromLockedPlan : leaveLockedPlan;
    await endAttendance(transaction, plan, plan.attendeeId, now);
  }
}

/** Cancels the live plans that the user hosts and leaves the others. The caller holds the user lock. */
export async function withdrawFromLivePlans(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const condition = sql<boolean>`rsvps.user_id = ${userId} and ${isGoingToLivePlan(userId)}`;
  for (const plan of await lockAttendedPlans(transaction, condition, now)) {
    if (plan.hostId === userId) await cancelLockedPlan(transaction, plan, now);
    else await leaveLockedPlan(transaction, plan, userId, now);
  }
  await deleteCapacityAlerts(transaction, userId);
}
