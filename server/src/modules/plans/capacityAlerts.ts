import {assertPlanVisible, lockPlanAsUser} from '../../access/planAccess';
import type {RequestContext} from '../../context';
import {runTransaction} from '../../db/transaction';
import {publishPlanViewerChange} from '../../events/publishEvent';
import {assertPlanLive} from './planAction';
import {deleteCapacityAlerts, insertCapacityAlert, isPlanUser} from './waitingQueries';

export function createCapacityAlert(
  {database, userId, now}: RequestContext,
  planId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const {plan, rsvpState} = await lockPlanAsUser(transaction, planId, userId);
    assertPlanLive(plan, now);
    if (rsvpState === 'going') return;
    await insertCapacityAlert(transaction, {planId, userId, createdAt: now});
    await publishPlanViewerChange(transaction, planId, [userId]);
  });
}

export function deleteCapacityAlert(
  {database, userId}: RequestContext,
  planId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    await assertPlanVisible(transaction, planId, userId);
    await deleteCapacityAlerts(transaction, isPlanUser({planId, userId}));
    await publishPlanViewerChange(transaction, planId, [userId]);
  });
}
