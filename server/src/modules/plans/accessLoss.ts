import {sql} from 'kysely';
import type {Transaction} from '../../db/database';
import {publishPlanViewerChange} from '../../events/publishEvent';
import {publishPlanChange} from './queries';
import {
  closeJoinRequests,
  deleteCapacityAlerts,
  findWaitingUserIdsWithoutAccess,
} from './waitingQueries';

/**
 * Follows a change that may have lowered access to a plan: ends the requests and alerts of the users
 * who now have none, and updates their devices and those of `viewerIds`, who could see it until now.
 */
export async function publishAccessLoss(
  transaction: Transaction,
  planId: string,
  viewerIds: readonly string[],
  now: Date,
): Promise<void> {
  // The new version outranks any copy with the earlier access that is still on its way to a device.
  await publishPlanChange(transaction, planId, {}, now);
  const userIds = await findWaitingUserIdsWithoutAccess(transaction, planId);
  if (userIds.length > 0) {
    const condition = sql<boolean>`plan_id = ${planId} and user_id = any(${userIds})`;
    await deleteCapacityAlerts(transaction, condition);
    await closeJoinRequests(transaction, condition, now);
  }
  await publishPlanViewerChange(transaction, planId, [...new Set([...viewerIds, ...userIds])]);
}
