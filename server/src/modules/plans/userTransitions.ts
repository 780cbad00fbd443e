import {sql} from 'kysely';
import {isGoingToLivePlan} from '../../access/planHistory';
import {PLAN_RELATIONS} from '../../access/planPolicy';
import {buildRsvpState} from '../../access/visibility';
import type {Transaction} from '../../db/database';
import {isLiveAt} from '../../db/planRow';
import {lockAttendedPlans, revertBlockRemovals} from './attendanceQueries';
import {lockVisiblePlans} from './inviteeQueries';
import {resetLinkAfterRemoval} from './linkReset';
import {findSeriesEndIds, IS_SERIES_END, publishPlanChange} from './queries';
import {
  cancelLockedPlan,
  leaveLockedPlan,
  notifyLateLeave,
  removeFromLockedPlan,
} from './transitions';
import {closeJoinRequests, deleteCapacityAlerts} from './waitingQueries';

export {deleteUserAttendance} from './attendanceQueries';

// What a block, a suspension or a deletion does to a user's plans. The caller holds the user locks.

export interface Block {
  blockerId: string;
  blockedId: string;
}

/** Resets the links that the blocked user may hold without having a seat, as a past attendee does. */
async function resetKnownLinks(
  transaction: Transaction,
  {blockerId: hostId, blockedId}: Block,
  now: Date,
): Promise<void> {
  const audience = 'invite';
  const condition = sql<boolean>`
    host_id = ${hostId} and audience = ${audience} and (${isLiveAt(now)} or ${IS_SERIES_END})
    and ${buildRsvpState(blockedId)} is distinct from 'removed'
    and exists (
      select from ${PLAN_RELATIONS} relation
      where plan_id in (plans.id, plans.previous_plan_id) and user_id = ${blockedId}
    )`;
  for (const id of await lockVisiblePlans(transaction, hostId, condition))
    await resetLinkAfterRemoval(transaction, {id, hostId, audience}, now);
}

/** Removes the blocked user from the blocker's live plans, and makes the blocker leave theirs. */
export async function separateBlockedUsers(
  transaction: Transaction,
  {blockerId, blockedId}: Block,
  now: Date,
): Promise<void> {
  const condition = sql<boolean>`
    (plans.host_id, rsvps.user_id) in ((${blockerId}, ${blockedId}), (${blockedId}, ${blockerId}))`;
  const removal = {userId: blockedId, previousState: 'going', isRemovedByBlock: true} as const;
  for (const plan of await lockAttendedPlans(transaction, condition, now)) {
    if (plan.hostId === blockerId) await removeFromLockedPlan(transaction, plan, removal, now);
    else await leaveLockedPlan(transaction, plan, blockerId, now);
  }
  await resetKnownLinks(transaction, {blockerId, blockedId}, now);
}

/** Lifts the removals that a deleted block caused, and no other. The user can then rejoin. */
export async function liftBlockRemovals(
  transaction: Transaction,
  block: Block,
  now: Date,
): Promise<void> {
  for (const planId of await revertBlockRemovals(transaction, block))
    await publishPlanChange(transaction, planId, {}, now);
}

/** Cancels the user's live plans and series, leaves the others, and ends their requests and alerts. */
export async function withdrawFromLivePlans(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const condition = sql<boolean>`rsvps.user_id = ${userId} and ${isGoingToLivePlan(userId)}`;
  for (const plan of await lockAttendedPlans(transaction, condition, now)) {
    if (plan.hostId === userId) {
      await cancelLockedPlan(transaction, plan, now);
    } else {
      await leaveLockedPlan(transaction, plan, userId, now);
      await notifyLateLeave(transaction, plan, {now});
    }
  }
  for (const planId of await findSeriesEndIds(transaction, userId))
    await publishPlanChange(transaction, planId, {isWeekly: false}, now);

  const isOwnRow = sql<boolean>`user_id = ${userId}`;
  await deleteCapacityAlerts(transaction, isOwnRow);
  for (const planId of await closeJoinRequests(transaction, isOwnRow, now))
    await publishPlanChange(transaction, planId, {}, now);
}
