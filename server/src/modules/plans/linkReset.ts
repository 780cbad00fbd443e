import type {Transaction} from '../../db/database';
import type {PlanRow} from '../../db/planRow';
import {createNotifications} from '../notifications/createNotifications';
import {publishAccessLoss} from './accessLoss';
import {deletePlanLink} from './queries';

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
