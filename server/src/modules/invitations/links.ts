import {getInvitationUrl, type InvitationLink} from '@nowish/contract';
import {lockPlanAsUser} from '../../access/planAccess';
import type {RequestContext} from '../../context';
import {runTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {deleteGroupLink} from '../groups/membership';
import {runGroupAction} from '../groups/service';
import {lockLinkSuccessor, resetLockedPlanLink} from '../plans/linkReset';
import {assertPlanHost} from '../plans/planAction';
import {upsertLink} from './queries';

export async function createPlanLink(
  {config, database, userId, now}: RequestContext,
  planId: string,
): Promise<InvitationLink> {
  const token = await runTransaction(database, async transaction => {
    const {rsvpState} = await lockPlanAsUser(transaction, planId, userId);
    if (rsvpState !== 'going') throw new ApiError('NOT_ATTENDEE');
    return upsertLink(transaction, {planId, groupId: null}, now);
  });
  return {url: getInvitationUrl(config.publicUrl, token)};
}

export function resetPlanLink(
  {database, userId, now}: RequestContext,
  planId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const {plan} = await lockPlanAsUser(transaction, planId, userId);
    assertPlanHost(plan, userId);
    await resetLockedPlanLink(transaction, planId, now);
    const successor = plan.hasSuccessor && (await lockLinkSuccessor(transaction, planId));
    if (successor) await resetLockedPlanLink(transaction, successor.id, now);
  });
}

export async function createGroupLink(
  context: RequestContext,
  groupId: string,
): Promise<InvitationLink> {
  const token = await runGroupAction(context, {groupId, role: 'member'}, transaction =>
    upsertLink(transaction, {planId: null, groupId}, context.now),
  );
  return {url: getInvitationUrl(context.config.publicUrl, token)};
}

export async function resetGroupLink(context: RequestContext, groupId: string): Promise<void> {
  await runGroupAction(context, {groupId, role: 'owner'}, transaction =>
    deleteGroupLink(transaction, groupId),
  );
}
