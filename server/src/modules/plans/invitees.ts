import {idSchema, type Page, type PageQuery, type UserSummary} from '@nowish/contract';
import {sql, type Expression} from 'kysely';
import {isInvited, isPlanVisible} from '../../access/planPolicy';
import {lockUsers} from '../../access/userLocks';
import type {OperationContext, RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {isLiveAt} from '../../db/planRow';
import {runTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {publishPlanViewerChange} from '../../events/publishEvent';
import {createPage, decodeCursor} from '../../http/pagination';
import type {Job} from '../../jobs/jobQueue';
import {enqueueNearbyAlerts} from '../availability/nearbyAlerts';
import {createNotifications} from '../notifications/createNotifications';
import {serializeUserSummary} from '../users/userSummary';
import {publishAccessLoss} from './accessLoss';
import {
  findGroupViewerIds,
  findInvitationRecipientIds,
  findInvitees,
  lockVisiblePlans,
  markInviteeStopped,
} from './inviteeQueries';
import {assertCallerIsHost} from './planAction';
import {buildSuccessorIds, findPlan} from './queries';

/**
 * Ends the user's invitation to the matching plans, and keeps them from being carried over to a
 * successor. `revokeAccess` runs once the plans are locked, for an invitation that is stored elsewhere.
 */
export async function endInvitations(
  transaction: Transaction,
  {userId, now}: {userId: string; now: Date},
  condition: Expression<boolean>,
  revokeAccess?: () => Promise<void>,
): Promise<void> {
  const livePlanIds = await lockVisiblePlans(
    transaction,
    userId,
    sql`${condition} and ${isLiveAt(now)} and ${isInvited(userId)}`,
  );
  await revokeAccess?.();
  await markInviteeStopped(transaction, userId, condition);
  for (const planId of livePlanIds) await publishAccessLoss(transaction, planId, [userId], now);
}

/** Stops inviting the user to the latest plan of the chain that `planId` is in. */
export function stopInvitations(
  transaction: Transaction,
  {planId, userId}: {planId: string; userId: string},
  now: Date,
): Promise<void> {
  return endInvitations(
    transaction,
    {userId, now},
    sql`plans.id = any(${buildSuccessorIds(planId)})`,
  );
}

/** True even after a stop, which may hide the plan, so that a repeated call succeeds. */
function wasInvited(userId: string): Expression<boolean> {
  return sql`exists (select from plan_invitees where plan_id = plans.id and user_id = ${userId})`;
}

export function stopOwnInvitations(
  {database, userId, now}: RequestContext,
  planId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const condition = sql<boolean>`(${wasInvited(userId)} or ${isPlanVisible(userId)})`;
    const plan = await findPlan(transaction, planId, condition);
    if (!plan) throw new ApiError('NOT_FOUND');
    // The host's lock keeps a successor from being posted meanwhile.
    if (plan.hostId) await lockUsers(transaction, [plan.hostId]);
    await stopInvitations(transaction, {planId, userId}, now);
  });
}

export async function listInvitees(
  context: RequestContext,
  planId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<UserSummary>> {
  const {config, database, userId: viewerId} = context;
  const afterUserId = decodeCursor(cursor, idSchema);
  await assertCallerIsHost(context, planId);
  const rows = await findInvitees(database, {planId, viewerId}, afterUserId, limit + 1);
  return createPage(
    rows,
    limit,
    row => row.id,
    row => serializeUserSummary(config, row),
  );
}

function sendPlanInvitations(context: OperationContext, {planId}: {planId: string}): Promise<void> {
  const {database, now} = context;
  return runTransaction(database, async transaction => {
    const plan = await findPlan(transaction, planId, isLiveAt(now));
    if (!plan?.hostId) return;
    // An area event has only the pin, and a member may be subscribed to another area.
    await publishPlanViewerChange(
      transaction,
      planId,
      await findGroupViewerIds(transaction, planId),
    );
    const recipientIds = await findInvitationRecipientIds(transaction, planId);
    await createNotifications(transaction, {
      type: 'plan_invitation',
      planId,
      recipientIds,
      actorId: plan.hostId,
      now,
    });
    await enqueueNearbyAlerts(transaction, context, planId);
  });
}

/** Notifies a new plan's invitees, and only then the strangers nearby. */
export const planInvitationsJob: Job<{planId: string}> = {
  name: 'send-plan-invitations',
  run: sendPlanInvitations,
};
