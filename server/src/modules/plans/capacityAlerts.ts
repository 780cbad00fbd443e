import {lockPlanAsUser} from '../../access/planAccess';
import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {publishPlanViewerChange} from '../../events/publishEvent';
import {assertPlanLive} from './planAction';
import {savePlanChange} from './queries';
import {deleteCapacityAlerts, insertCapacityAlert, isPlanUser} from './waitingQueries';

/** The new version outdates the copy on an offline device. Nobody else needs an event. */
async function publishAlertChange(
  transaction: Transaction,
  {planId, userId}: {planId: string; userId: string},
  now: Date,
): Promise<void> {
  await savePlanChange(transaction, planId, {}, now);
  await publishPlanViewerChange(transaction, planId, [userId]);
}

export function createCapacityAlert(
  {database, userId, now}: RequestContext,
  planId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const {plan, rsvpState} = await lockPlanAsUser(transaction, planId, userId);
    assertPlanLive(plan, now);
    if (rsvpState === 'going') return;
    if (await insertCapacityAlert(transaction, {planId, userId, createdAt: now}))
      await publishAlertChange(transaction, {planId, userId}, now);
  });
}

export function deleteCapacityAlert(
  {database, userId, now}: RequestContext,
  planId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    await lockPlanAsUser(transaction, planId, userId);
    if (await deleteCapacityAlerts(transaction, isPlanUser({planId, userId})))
      await publishAlertChange(transaction, {planId, userId}, now);
  });
}
