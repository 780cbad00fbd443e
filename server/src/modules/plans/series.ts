import {randomUUID} from 'node:crypto';
import {isStartTimeAllowed, LIMITS} from '@nowish/contract';
import {sql, type Expression, type Selectable} from 'kysely';
import {DateTime} from 'luxon';
import {getPlanAccess} from '../../access/planAccess';
import {lockUsers} from '../../access/userLocks';
import type {OperationContext} from '../../context';
import type {Transaction} from '../../db/database';
import {isLiveAt} from '../../db/planRow';
import type {PlansTable} from '../../db/tables/plans';
import {runTransaction} from '../../db/transaction';
import {createNotifications} from '../notifications/createNotifications';
import {postPlan} from './hosting';
import {findPlan, getHostingState, IS_SERIES_END, publishPlanChange} from './queries';

type WeeklyPlan = Selectable<PlansTable>;

function isSuccessorDue(now: Date): Expression<boolean> {
  return sql`(${IS_SERIES_END} and plans.start_at <= ${now} and not ${isLiveAt(now)})`;
}

/**
 * Returns the first weekly repetition after `now`. Counting from the start that the host chose
 * restores its local time after a week in which daylight saving skipped that time.
 */
function getNextStart({startAt, seriesStartAt, timeZone}: WeeklyPlan, now: Date): Date {
  const firstStart = DateTime.fromJSDate(seriesStartAt ?? startAt, {zone: timeZone});
  const elapsedWeeks = DateTime.fromJSDate(now, {zone: timeZone}).diff(firstStart, 'weeks').weeks;
  return firstStart.plus({weeks: Math.floor(elapsedWeeks) + 1}).toJSDate();
}

function countEmptyPlans({emptyPlanCount, cancelledAt, wasJoined}: WeeklyPlan): number {
  if (cancelledAt) return emptyPlanCount;
  return wasJoined ? 0 : emptyPlanCount + 1;
}

async function continueSeries(
  transaction: Transaction,
  context: OperationContext,
  {id: planId, hostId}: {id: string; hostId: string},
): Promise<void> {
  const {now} = context;
  // Under the host's lock, only one of several instances still finds the plan due.
  await lockUsers(transaction, [hostId]);
  const plan = await findPlan(transaction, planId, isSuccessorDue(now));
  if (!plan) return;
  const startAt = getNextStart(plan, now);
  if (!isStartTimeAllowed(startAt.getTime(), now.getTime())) return;

  const emptyPlanCount = countEmptyPlans(plan);
  const {livePlanCount, isGroupMember} = await getHostingState(transaction, {
    hostId,
    groupId: plan.groupId,
    now,
  });
  const isUnattended = emptyPlanCount >= LIMITS.series.emptyPlanCount;
  if (isUnattended || livePlanCount >= LIMITS.hostedPlanCount) {
    await publishPlanChange(transaction, planId, {isWeekly: false}, now);
    const reason = isUnattended ? 'no_attendees' : 'host_limit';
    await createNotifications(transaction, {
      type: 'series_stopped',
      planId,
      recipientIds: [hostId],
      reason,
      now,
    });
    return;
  }

  const {guestCount} = await getPlanAccess(transaction, planId, hostId);
  const successor = {
    hostId,
    clientId: randomUUID(),
    pitch: plan.pitch,
    details: plan.details,
    category: plan.category,
    audience: plan.audience,
    placeName: plan.placeName,
    areaName: plan.areaName,
    lat: plan.lat,
    lng: plan.lng,
    geohash: plan.geohash,
    isApproximate: plan.isApproximate,
    timeZone: plan.timeZone,
    durationMin: plan.durationMin,
    capacity: plan.capacity,
    minimumCount: plan.minimumCount,
    maxGuestCount: plan.maxGuestCount,
    coverMediaId: plan.coverMediaId,
    groupId: isGroupMember ? plan.groupId : null,
    guestCount,
    startAt,
    isWeekly: true,
    seriesStartAt: plan.seriesStartAt ?? plan.startAt,
    emptyPlanCount,
  };
  await postPlan(transaction, context, successor, plan);
}

/** Posts the successor of each weekly plan that is over, or stops its series. */
export async function postWeeklyPlans(context: OperationContext): Promise<void> {
  const {database, logger, now} = context;
  const duePlans = await database
    .selectFrom('plans')
    .select(['id', 'hostId'])
    .where(isSuccessorDue(now))
    .orderBy('startAt')
    .execute();
  for (const {id, hostId} of duePlans) {
    if (hostId === null) continue;
    // One failing series must not delay the others. The next run retries it.
    await runTransaction(database, transaction =>
      continueSeries(transaction, context, {id, hostId}),
    ).catch((error: unknown) =>
      logger.error({err: error, planId: id}, 'Posting a weekly plan failed'),
    );
  }
}
