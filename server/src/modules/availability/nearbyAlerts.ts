import {LIMITS} from '@nowish/contract';
import {sql} from 'kysely';
import {DateTime} from 'luxon';
import {splitIntoChunks} from '../../collections';
import type {OperationContext, ServerContext} from '../../context';
import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import type {Job} from '../../jobs/jobQueue';
import {createNotifications} from '../notifications/createNotifications';
import {
  findAvailableUserIds,
  findJoinablePlan,
  findSubscribersInRange,
  lockRecipientsUnderLimit,
  type AlertedPlan,
  type AlertLimit,
} from './nearbyAlertQueries';

const SUBSCRIBER_BATCH_SIZE = 500;

function isQuietHour({hour}: DateTime): boolean {
  return hour >= LIMITS.nearbyAlert.quietStartHour || hour < LIMITS.nearbyAlert.quietEndHour;
}

async function writeAlerts(
  {database, now}: OperationContext,
  plan: AlertedPlan,
  userIds: string[],
  limit: AlertLimit,
): Promise<void> {
  for (const batch of splitIntoChunks(userIds, SUBSCRIBER_BATCH_SIZE)) {
    await runTransaction(database, async transaction => {
      await createNotifications(transaction, {
        type: 'nearby_plan',
        planId: plan.id,
        actorId: plan.hostId,
        variant: limit.variant,
        recipientIds: await lockRecipientsUnderLimit(transaction, batch, plan, limit),
        now,
      });
    });
  }
}

/** Alerts the people who are free, then the subscribers. */
async function writeNearbyAlerts(
  context: OperationContext,
  {planId}: {planId: string},
): Promise<void> {
  const {database, now} = context;
  const plan = await findJoinablePlan(database, planId, now);
  if (!plan) return;

  await writeAlerts(context, plan, await findAvailableUserIds(database, plan, now), {
    tableName: 'availabilityPeriods',
    variant: 'availability',
    startedAt: sql.ref('startedAt'),
    maxCount: LIMITS.availability.alertCount,
  });
  for (const {timeZone, userIds} of await findSubscribersInRange(database, plan)) {
    // Computed here, because PostgreSQL's time zone data may lack the name.
    const localTime = DateTime.fromJSDate(now, {zone: timeZone});
    if (isQuietHour(localTime)) continue;
    await writeAlerts(context, plan, userIds, {
      tableName: 'nearbyAlerts',
      startedAt: localTime.startOf('day').toJSDate(),
      maxCount: LIMITS.nearbyAlert.dailyCount,
    });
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
