import {isPlanLive, LIMITS, type PlanCreation, type PlanDetail} from '@nowish/contract';
import type {Insertable} from 'kysely';
import {lockActiveUser} from '../../access/userLocks';
import type {OperationContext, RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import type {PlanRow} from '../../db/planRow';
import type {PlansTable} from '../../db/tables/plans';
import {runTransaction} from '../../db/transaction';
import {ApiError, createFieldError} from '../../errors';
import {enqueueNearbyAlerts} from '../availability/nearbyAlerts';
import {endAvailabilityForPlan} from '../availability/service';
import {copyInvitees} from './inviteeQueries';
import {planInvitationsJob} from './invitees';
import {assertPlanHost, assertPlanLive, runPlanAction} from './planAction';
import {getChangedPlan} from './planDetail';
import {
  assertCountsAllowed,
  assertListedTextAllowed,
  assertStartAllowed,
  claimCover,
  findAreaName,
  getMinimumWarningTime,
  getPlaceColumns,
} from './planInput';
import {
  findPlan,
  getHostingState,
  insertPlan,
  movePlanLink,
  publishPlanChange,
  type HostingState,
} from './queries';
import {saveSeatChange} from './seats';
import {cancelLockedPlan, endSeries} from './transitions';

export type NewPlan = Omit<Insertable<PlansTable>, 'createdAt' | 'updatedAt'> &
  Pick<PlanRow, 'minimumCount'> & {hostId: string; guestCount: number};

/** Stores a validated plan with its host's seats, and announces it. The caller holds the host's lock. */
export async function postPlan(
  transaction: Transaction,
  context: OperationContext,
  {guestCount, ...columns}: NewPlan,
  previousPlan?: PlanRow,
): Promise<string> {
  const {now} = context;
  const userId = columns.hostId;
  // This also locks the previous plan, so that its attendees and removals stay as they are copied.
  if (previousPlan)
    await publishPlanChange(transaction, previousPlan.id, {hasSuccessor: true}, now);
  const plan = await insertPlan(transaction, {
    ...columns,
    previousPlanId: previousPlan?.id ?? null,
    minimumWarningAt: getMinimumWarningTime(columns, now),
    createdAt: now,
    updatedAt: now,
  });
  // A plan that starts at its minimum has not crossed it, so nobody is notified.
  await saveSeatChange(
    transaction,
    plan,
    {userId, previousState: null, state: 'going', guestCount},
    now,
  );
  if (previousPlan) await copyInvitees(transaction, plan.id, now);
  if (previousPlan?.isWeekly && plan.isWeekly)
    await movePlanLink(transaction, previousPlan.id, plan.id);

  if (previousPlan || plan.groupId)
    await context.jobQueue.enqueue(transaction, planInvitationsJob, {planId: plan.id});
  else await enqueueNearbyAlerts(transaction, context, plan.id);
  return plan.id;
}

async function getPreviousPlan(
  transaction: Transaction,
  {userId, now}: RequestContext,
  planId: string,
): Promise<PlanRow> {
  const plan = await findPlan(transaction, planId);
  if (plan?.hostId !== userId || plan.hasSuccessor || isPlanLive(plan, now.getTime()))
    throw createFieldError('previousPlanId', 'validation.previousPlan');
  return plan;
}

async function saveNewPlan(
  transaction: Transaction,
  context: RequestContext,
  {place, coverUrl, previousPlanId, ...fields}: PlanCreation,
  {livePlanCount, isGroupMember}: HostingState,
): Promise<string> {
  const {userId, now} = context;
  const plan = {
    ...fields,
    ...getPlaceColumns(place),
    hostId: userId,
    startAt: new Date(fields.startAt),
  };
  assertStartAllowed(plan.startAt, now);
  assertCountsAllowed({...plan, goingCount: 1 + plan.guestCount});
  await assertListedTextAllowed(transaction, context, plan);
  if (plan.groupId && !isGroupMember) throw new ApiError('NOT_FOUND');
  const previousPlan = previousPlanId
    ? await getPreviousPlan(transaction, context, previousPlanId)
    : undefined;
  const coverMediaId = await claimCover(transaction, context, coverUrl);
  if (livePlanCount >= LIMITS.hostedPlanCount) throw new ApiError('HOST_LIMIT_REACHED');

  const areaName = await findAreaName(transaction, plan);
  await endAvailabilityForPlan(transaction, {userId, startAt: plan.startAt});
  return postPlan(transaction, context, {...plan, coverMediaId, areaName}, previousPlan);
}

export async function createPlan(
  context: RequestContext,
  creation: PlanCreation,
): Promise<{plan: PlanDetail; isDuplicate: boolean}> {
  const {userId: hostId, now} = context;
  const {clientId, groupId, previousPlanId} = creation;
  // Each such plan adds rows that its invitees' queries read, even once it is cancelled.
  if (groupId || previousPlanId) await context.rateLimiter.consume('invitingPost', hostId);
  const {planId, isDuplicate} = await runTransaction(context.database, async transaction => {
    // The user lock makes the clientId lookup and the hosting limit hold under concurrent posts.
    await lockActiveUser(transaction, hostId);
    const hostingState = await getHostingState(transaction, {hostId, clientId, groupId, now});
    // A retry may fail the limits that the saved attempt passed.
    if (hostingState.existingPlanId)
      return {planId: hostingState.existingPlanId, isDuplicate: true};
    return {
      planId: await saveNewPlan(transaction, context, creation, hostingState),
      isDuplicate: false,
    };
  });
  return {plan: await getChangedPlan(context, planId), isDuplicate};
}

export function cancelPlan(
  context: RequestContext,
  planId: string,
  options: {isSeriesEnded: boolean},
): Promise<PlanDetail> {
  const {userId, now} = context;
  return runPlanAction(context, planId, async (transaction, {plan}) => {
    assertPlanHost(plan, userId);
    if (plan.cancelledAt === null) {
      assertPlanLive(plan, now);
      await cancelLockedPlan(transaction, plan, now, options);
    } else if (options.isSeriesEnded) {
      await endSeries(transaction, planId, now);
    }
  });
}
