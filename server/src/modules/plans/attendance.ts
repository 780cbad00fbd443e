import {
  getGuestLimit,
  isApprovalRequired,
  isArrivalWindowOpen,
  type ArrivalStatus,
  type Attendee,
  type Page,
  type PageQuery,
  type Party,
  type PlanDetail,
} from '@nowish/contract';
import {z} from 'zod';
import {assertPlanVisible, getPlanAccess, lockPlanAsUser} from '../../access/planAccess';
import type {RequestContext} from '../../context';
import {runTransaction} from '../../db/transaction';
import {ApiError, createFieldError} from '../../errors';
import {createPage, decodeCursor} from '../../http/pagination';
import {createNotifications} from '../notifications/createNotifications';
import {findListedAttendees, updateRsvp} from './attendanceQueries';
import {removeByHost} from './hostRemoval';
import {findInvitee} from './inviteeQueries';
import {stopInvitations} from './invitees';
import {resetLinkAfterRemoval} from './linkReset';
import {assertPlanHost, assertPlanLive, runJoinAction, runPlanAction} from './planAction';
import {publishPlanChange} from './queries';
import {serializeAttendee} from './serialization';
import {getHostIds, joinLockedPlan, leaveLockedPlan, notifyLateLeave} from './transitions';

const attendeeCursorSchema = z.int32();

export function joinPlan(
  context: RequestContext,
  planId: string,
  party: Party = {},
): Promise<PlanDetail> {
  const {userId, now} = context;
  return runJoinAction(context, planId, async (transaction, access) => {
    const {plan, rsvpState, isInvited} = access;
    if (isApprovalRequired({audience: plan.audience, rsvpState, isInvited}))
      throw new ApiError('APPROVAL_REQUIRED');
    const guestCount = party.guestCount ?? access.guestCount;
    if (rsvpState === 'going' && guestCount === access.guestCount) return;
    // Guests who had a seat before the host lowered the limit keep it.
    if (guestCount > Math.max(getGuestLimit(plan, userId), access.guestCount))
      throw createFieldError('guestCount', 'validation.guestCountLimit');
    await joinLockedPlan(transaction, access, {userId, guestCount}, now);
    if (rsvpState === 'going') return;
    await createNotifications(transaction, {
      type: 'plan_joined',
      planId,
      recipientIds: getHostIds(plan),
      actorId: userId,
      isFirstJoin: !plan.wasJoined,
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
    await notifyLateLeave(transaction, plan, {actorId: userId, now});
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
    const attendee = await getPlanAccess(transaction, planId, attendeeId);
    if (attendee.rsvpState === null) throw new ApiError('NOT_FOUND');
    await removeByHost(transaction, attendee, attendeeId, now);
  });
}

export function removeInvitee(
  {database, userId: hostId, now}: RequestContext,
  planId: string,
  userId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const {plan} = await lockPlanAsUser(transaction, planId, hostId);
    assertPlanHost(plan, hostId);
    const invitee = await findInvitee(transaction, {planId, userId});
    if (!invitee) throw new ApiError('NOT_FOUND');
    await stopInvitations(transaction, {planId, userId}, now);
    const access = await getPlanAccess(transaction, planId, userId);
    // A `left` RSVP would let the user rejoin with neither an invitation nor an approval.
    if (access.rsvpState === 'left' && !access.isInvited && plan.audience !== 'public')
      await removeByHost(transaction, access, userId, now);
    else if (!invitee.isStopped) await resetLinkAfterRemoval(transaction, plan, now);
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
    await updateRsvp(transaction, planId, userId, {arrivalStatus});
    await publishPlanChange(transaction, planId, {}, now);
  });
}

export async function listAttendees(
  {config, database, userId}: RequestContext,
  planId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<Attendee>> {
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
    row => serializeAttendee(config, row),
  );
}
