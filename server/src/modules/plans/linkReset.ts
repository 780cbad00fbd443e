import {sql} from 'kysely';
import {lockPlan} from '../../access/planAccess';
import type {Transaction} from '../../db/database';
import type {PlanRow} from '../../db/planRow';
import {createNotifications} from '../notifications/createNotifications';
import {publishAccessLoss} from './accessLoss';
import {buildSuccessorIds, deletePlanLink, findPlanIds} from './queries';

/** Locks the latest successor of a weekly plan, which has its link. The caller holds the host's lock. */
export async function lockLinkSuccessor(
  transaction: Transaction,
  planId: string,
): Promise<PlanRow | undefined> {
  const [successorId] = await findPlanIds(
    transaction,
    sql`previous_plan_id = any(${buildSuccessorIds(planId, sql`is_weekly`)}) and not has_successor`,
  );
  return successorId === undefined ? undefined : lockPlan(transaction, successorId);
}

/** Revokes the invitation link, and the access of its holders. Returns false if there was none. */
export async function resetLockedPlanLink(
  transaction: Transaction,
  planId: string,
  now: Date,
): Promise<boolean> {
  const holderIds = await deletePlanLink(transaction, planId);
  if (holderIds) await publishAccessLoss(transaction, planId, holderIds, now);
  return holderIds !== undefined;
}

/** Keeps a user who was removed from a locked `invite` plan from returning with another account. */
export async function resetLinkAfterRemoval(
  transaction: Transaction,
  {id: planId, hostId, audience}: Pick<PlanRow, 'id' | 'hostId' | 'audience'>,
  now: Date,
): Promise<void> {
  if (audience !== 'invite' || hostId === null) return;
  if (!(await resetLockedPlanLink(transaction, planId, now))) return;
  const recipientIds = [hostId];
  await createNotifications(transaction, {type: 'plan_link_reset', planId, recipientIds, now});
}
