import {hasRemainingCapacity, isPlanLive, LIMITS} from '@nowish/contract';
import {DateTime} from 'luxon';
import {splitIntoChunks} from '../../collections';
import type {OperationContext, ServerContext} from '../../context';
import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import type {Job} from '../../jobs/jobQueue';
import {createNotifications} from './createNotifications';
import {findSubscribersInRange, lockSubscribersUnderDailyCap} from './nearbyAlertQueries';

const SUBSCRIBER_BATCH_SIZE = 500;

function isQuietHour({hour}: DateTime): boolean {
  return hour >= LIMITS.nearbyAlert.quietStartHour || hour < LIMITS.nearbyAlert.quietEndHour;
}

async function writeNearbyAlerts(
  {database, now}: OperationContext,
  {planId}: {planId: string},
): Promise<void> {
  const plan = await database
    .selectFrom('plans')
    .selectAll()
    .where('id', '=', planId)
    .executeTakeFirst();
  if (!plan || !isPlanLive(plan, now.getTime()) || !hasRemainingCapacity(plan)) return;

  for (const {timeZone, userIds} of await findSubscribersInRange(database, plan)) {
    // Computed here, because PostgreSQL's time zone data may lack the name.
    const localTime = DateTime.fromJSDate(now, {zone: timeZone});
    if (isQuietHour(localTime)) continue;
    const dayStart = localTime.startOf('day').toJSDate();
    for (const batch of splitIntoChunks(userIds, SUBSCRIBER_BATCH_SIZE)) {
      await runTransaction(database, async transaction => {
        const recipientIds = await lockSubscribersUnderDailyCap(
          transaction,
          batch,
          planId,
          dayStart,
        );
        await createNotifications(transaction, {type: 'nearby_plan', planId, recipientIds, now});
      });
    }
  }
}

export const nearbyAlertsJob: Job<{planId: string}> = {
  name: 'write-nearby-alerts',
  run: writeNearbyAlerts,
};

export function enqueueNearbyAlerts(
  transaction: Transaction,
  {jobQueue}: ServerContext,
  planId: string,
): Promise<void> {
  return jobQueue.enqueue(transaction, nearbyAlertsJob, {planId});
}
