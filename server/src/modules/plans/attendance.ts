import {
  getPlanStartMs,
  hasRemainingCapacity,
  HOUR_MS,
  isArrivalWindowOpen,
  isPlanLive,
  type ArrivalStatus,
  type Page,
  type PageQuery,
  type PlanDetail,
  type UserSummary,
} from '@nowish/contract';
import {z} from 'zod';
import type {RequestContext} from '../../context';
import {runTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {publishEvent} from '../../events/publishEvent';
import {createPage, decodeCursor} from '../../http/pagination';
import {createNotifications} from '../notifications/createNotifications';
import {serializeUserSummary} from '../users/userSummary';
import {assertPlanVisible, lockPlanAsUser, type PlanAccess} from '../../access/planAccess';
import {findListedAttendees, findRsvpState, updateArrivalStatus} from './attendanceQueries';
import {deleteCapacityAlerts, insertCapacityAlert} from './capacityAlertQueries';
import {assertPlanHost, assertPlanLive, runPlanAction} from './planAction';
import type {PlanRow} from '../../db/planRow';
import {savePlanChange} from './queries';
import {leaveLockedPlan, removeFromLockedPlan, saveRsvpChange} from './transitions';

const LATE_LEAVE_LEAD_MS = 3 * HOUR_MS;
const attendeeCursorSchema = z.int32();

function assertMayAttend({plan, rsvpState}: PlanAccess, now: Date): void {
  if (rsvpState === 'removed') throw new ApiError('REMOVED_FROM_PLAN');
  assertPlanLive(plan, now);
}

function isLateLeave(plan: PlanRow, now: Date): boolean {
  return (
    isPlanLive(plan, now.getTime()) && now.getTime() >= getPlanStartMs(plan) - LATE_LEAVE_LEAD_MS
  );
}

function getHostIds({hostId}: PlanRow): string[] {
  return hostId === null ? [] : [hostId];
}

export function joinPlan(context: RequestContext, planId: string): Promise<PlanDetail> {
  const {userId, now} = context;
  return runPlanAction(context, planId, async (transaction, access) => {
    assertMayAttend(access, now);
    if (access.rsvpState === 'going') return;
    if (!hasRemainingCapacity(access.plan)) throw new ApiError('PLAN_FULL');
    const {isFirstJoin} = await saveRsvpChange(transaction, {planId, userId, state: 'going', now});
    await createNotifications(transaction, {
      type: 'plan_joined',
      planId,
      recipientIds: getHostIds(access.plan),
      actorId: userId,
      isFirstJoin,
      now,
    });
  });
}

export function leavePlan(context: RequestContext, planId: string): Promise<PlanDetail> {
  const {userId, now} = context;
  return runPlanAction(context, planId, async (transaction, {plan, rsvpState}) => {
    if (plan.hostId === userId) throw new ApiError('HOST_CANNOT_LEAVE');
    if (rsvpState !== 'going') return;
    await leaveLockedPlan(transaction, plan, userId, now);
    if (!isLateLeave(plan, now)) return;
    await createNotifications(transaction, {
      type: 'attendee_left',
      planId,
      recipientIds: getHostIds(plan),
      actorId: userId,
      now,
    });
  });
}

export function removeAttendee(
  context: RequestContext,
  planId: string,
  attendeeId: string,
): Promise<PlanDetail> {
  const {userId, now} = context;
  return runPlanAction(context, planId, async (transaction, {plan}) => {
    assertPlanHost(plan, userId);
    if (attendeeId === userId) throw new ApiError('HOST_CANNOT_LEAVE');
    const rsvpState = await findRsvpState(transaction, planId, attendeeId);
    if (!rsvpState) throw new ApiError('NOT_FOUND');
    if (rsvpState === 'going') {
      await removeFromLockedPlan(transaction, plan, attendeeId, now);
    } else if (rsvpState === 'left') {
      // A user who left just before the removal must not be able to rejoin.
      await saveRsvpChange(transaction, {planId, userId: attendeeId, state: 'removed', now});
    }
  });
}

export function setArrivalStatus(
  context: RequestContext,
  planId: string,
  arrivalStatus: ArrivalStatus | null,
): Promise<PlanDetail> {
  const {userId, now} = context;
  return runPlanAction(context, planId, async (transaction, {plan, rsvpState}) => {
    if (rsvpState !== 'going') throw new ApiError('NOT_ATTENDEE');
    assertPlanLive(plan, now);
    if (!isArrivalWindowOpen(plan, now.getTime())) throw new ApiError('ARRIVAL_WINDOW_NOT_OPEN');
    await updateArrivalStatus(transaction, planId, userId, arrivalStatus);
    await savePlanChange(transaction, planId, {}, now);
    await publishEvent(transaction, {type: 'plan_changed', planId});
  });
}

export async function listAttendees(
  {config, database, userId}: RequestContext,
  planId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<UserSummary>> {
  const afterPlanVersion = decodeCursor(cursor, attendeeCursorSchema);
  await assertPlanVisible(database, planId, userId);
  const rows = await findListedAttendees(database, {
    planId,
    viewerId: userId,
    afterPlanVersion,
    limit,
  });
  return createPage(
    rows,
    limit,
    row => row.planVersion,
    row => serializeUserSummary(config, row),
  );
}

export function createCapacityAlert(
  {database, userId, now}: RequestContext,
  planId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const access = await lockPlanAsUser(transaction, planId, userId);
    assertMayAttend(access, now);
    if (access.rsvpState === 'going') return;
    await insertCapacityAlert(transaction, {planId, userId, createdAt: now});
    await publishEvent(transaction, {type: 'capacity_alert_changed', planId, userId});
  });
}

export async function deleteCapacityAlert(
  {database, userId}: RequestContext,
  planId: string,
): Promise<void> {
  await assertPlanVisible(database, planId, userId);
  await runTransaction(database, async transaction => {
    await deleteCapacityAlerts(transaction, userId, planId);
    await publishEvent(transaction, {type: 'capacity_alert_changed', planId, userId});
  });
}
