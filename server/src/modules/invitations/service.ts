import {
  getHiddenPlacePosition,
  isApprovalRequired,
  type AcceptedInvitation,
  type Coordinates,
  type Group,
  type Invitation,
  type JoinRequestInput,
  type PlanDetail,
} from '@nowish/contract';
import {getPlanAccess, lockUserAndPlan, type PlanAccess} from '../../access/planAccess';
import type {OperationContext, RequestContext} from '../../context';
import type {Database} from '../../db/database';
import {encodeGeohash} from '../../db/geography';
import {runTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {publishPlanViewerChange} from '../../events/publishEvent';
import {addMember, lockGroupAsUser} from '../groups/membership';
import {findGroupAccess} from '../groups/queries';
import {getGroup} from '../groups/service';
import {findNearestCity} from '../places/nearestCity';
import {joinPlan} from '../plans/attendance';
import {createCapacityAlert} from '../plans/capacityAlerts';
import {createJoinRequest} from '../plans/joinRequests';
import {assertPlanLive} from '../plans/planAction';
import {getLinkedPlan, getVisiblePlan} from '../plans/planDetail';
import {findPendingRequest} from '../plans/waitingQueries';
import {findUnexpiredLink, insertLinkHolder, type LinkTarget} from './queries';

async function getLinkTarget(database: Database, token: string, now: Date): Promise<LinkTarget> {
  const target = await findUnexpiredLink(database, token, now);
  if (!target) throw new ApiError('NOT_FOUND');
  return target;
}

/** Far from any town, the place is unnamed and rounded to whole degrees. */
async function findTownPlace(
  database: Database,
  position: Coordinates,
): Promise<PlanDetail['place']> {
  const cellCenter = getHiddenPlacePosition(position);
  const town = await findNearestCity(database, cellCenter);
  const {name, lat, lng} = town ?? {
    name: '',
    lat: Math.round(cellCenter.lat),
    lng: Math.round(cellCenter.lng),
  };
  return {name, lat, lng, geohash: encodeGeohash({lat, lng}), isApproximate: true};
}

/** Without `userId`, a plan has summary access and no place finer than its town. */
export async function getInvitation(
  {config, database, now, userId = null}: OperationContext & {userId?: string | null},
  token: string,
): Promise<Invitation> {
  const {planId, groupId} = await getLinkTarget(database, token, now);
  if (planId !== null) {
    const plan = await getLinkedPlan({config, database, now, userId}, planId);
    return {
      plan: userId ? plan : {...plan, place: await findTownPlace(database, plan.place)},
      group: null,
    };
  }
  const group = await findGroupAccess(database, groupId, userId);
  if (!group) throw new ApiError('NOT_FOUND');
  const {name, memberCount, isMember} = group;
  return {plan: null, group: {name, memberCount, ...(isMember && {id: groupId})}};
}

/** Gives the caller a link holder's access to a live plan, and returns it. */
function grantLinkAccess(
  {database, userId, now}: RequestContext,
  {token, planId}: {token: string; planId: string},
): Promise<PlanAccess> {
  return runTransaction(database, async transaction => {
    const {plan, rsvpState} = await lockUserAndPlan(transaction, planId, userId);
    // The link may have been reset, or have moved to a successor, during the wait for the lock.
    if ((await getLinkTarget(transaction, token, now)).planId !== planId)
      throw new ApiError('NOT_FOUND');
    if (rsvpState === null) await insertLinkHolder(transaction, planId, userId);
    const access = await getPlanAccess(transaction, planId, userId);
    if (access.accessLevel === 'none') throw new ApiError('NOT_FOUND');
    assertPlanLive(plan, now);
    await publishPlanViewerChange(transaction, planId, [userId]);
    return access;
  });
}

async function acceptPlanLink(
  context: RequestContext,
  {token, planId}: {token: string; planId: string},
  input: JoinRequestInput,
): Promise<PlanDetail> {
  const {database, userId} = context;
  // This commits first, so that the caller keeps access if the plan turns out to be full.
  const access = await grantLinkAccess(context, {token, planId});
  if (!isApprovalRequired({...access, audience: access.plan.audience}))
    return joinPlan(context, planId, input);
  // A sign-in from another browser accepts the link again, without the request's note and guests.
  const hasInput = input.note !== undefined || input.guestCount !== undefined;
  if (!hasInput && (await findPendingRequest(database, {planId, userId})))
    return getVisiblePlan(context, planId);
  return createJoinRequest(context, planId, input);
}

/** Sets a capacity alert for a link's holder. It takes no seat, even if one is free. */
export async function createCapacityAlertByLink(
  context: RequestContext,
  token: string,
): Promise<void> {
  const {planId} = await getLinkTarget(context.database, token, context.now);
  if (planId === null) throw new ApiError('NOT_FOUND');
  await grantLinkAccess(context, {token, planId});
  await createCapacityAlert(context, planId);
}

async function acceptGroupLink(
  context: RequestContext,
  {token, groupId}: {token: string; groupId: string},
): Promise<Group> {
  await runTransaction(context.database, async transaction => {
    const group = await lockGroupAsUser(transaction, groupId, context.userId);
    // The link may have been reset during the wait for the lock.
    await getLinkTarget(transaction, token, context.now);
    await addMember(transaction, group, context);
  });
  return getGroup(context, groupId);
}

export async function acceptInvitation(
  context: RequestContext,
  token: string,
  input: JoinRequestInput,
): Promise<AcceptedInvitation> {
  const {planId, groupId} = await getLinkTarget(context.database, token, context.now);
  return planId === null
    ? {plan: null, group: await acceptGroupLink(context, {token, groupId})}
    : {plan: await acceptPlanLink(context, {token, planId}, input), group: null};
}
