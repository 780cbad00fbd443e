import {sql} from 'kysely';
import {getPlanAccess, lockPlan, type PlanAccess} from '../../access/planAccess';
import type {Transaction} from '../../db/database';
import {publishAccessLoss} from './accessLoss';
import {updateRsvp} from './attendanceQueries';
import {insertCarriedRemoval} from './inviteeQueries';
import {resetLinkAfterRemoval} from './linkReset';
import {buildSuccessorIds, findPlanIds} from './queries';
import {removeFromLockedPlan} from './transitions';

/**
 * Removes a user from a locked plan and from its latest successor, in a way that no unblocking lifts.
 * The caller holds the host's lock.
 */
export async function removeByHost(
  transaction: Transaction,
  {plan, rsvpState, accessLevel}: PlanAccess,
  userId: string,
  now: Date,
): Promise<void> {
  if (rsvpState === 'removed') {
    await updateRsvp(transaction, plan.id, userId, {isRemovedByBlock: false});
  } else if (rsvpState === null) {
    // `rsvp_changed` would name the plan to a user who may never have seen it.
    await insertCarriedRemoval(transaction, {planId: plan.id, userId}, now);
    await publishAccessLoss(transaction, plan.id, accessLevel === 'none' ? [] : [userId], now);
    await resetLinkAfterRemoval(transaction, plan, now);
  } else {
    // A user who left just before the removal must not be able to rejoin.
    await removeFromLockedPlan(transaction, plan, {userId, previousState: rsvpState}, now);
  }
  if (!plan.hasSuccessor) return;
  const isLatest = sql<boolean>`id = any(${buildSuccessorIds(plan.id)}) and not has_successor`;
  for (const successorId of await findPlanIds(transaction, isLatest)) {
    await lockPlan(transaction, successorId);
    const access = await getPlanAccess(transaction, successorId, userId);
    await removeByHost(transaction, access, userId, now);
  }
}
