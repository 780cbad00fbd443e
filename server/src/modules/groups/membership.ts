import {LIMITS} from '@nowish/contract';
import {sql, type Updateable} from 'kysely';
import {isPlanVisible} from '../../access/planPolicy';
import {raisePlanVersions} from '../../access/planVersions';
import {lockActiveUser} from '../../access/userLocks';
import type {Transaction} from '../../db/database';
import {isLiveAt} from '../../db/planRow';
import type {Tables} from '../../db/tables';
import {ApiError} from '../../errors';
import {publishPlanViewerChange, publishUserEvent} from '../../events/publishEvent';
import {createNotifications} from '../notifications/createNotifications';
import {recheckNotifications} from '../notifications/recheckNotifications';
import {endInvitations} from '../plans/invitees';
import {findPlanIds} from '../plans/queries';
import {
  findGroupAccess,
  findMemberIds,
  findOwnGroups,
  lockGroups,
  upsertRemoval,
  type GroupAccess,
  type GroupRow,
} from './queries';

// Changes of membership with their side effects. The caller has authorised the change, and holds the
// locks of the user concerned and of the group. A `group` parameter is its row from before the change.

interface MemberChange {
  userId: string;
  now: Date;
}

/** Locks the acting user, then the group. Rejects with NOT_FOUND if it is missing or excludes them. */
export async function lockGroupAsUser(
  transaction: Transaction,
  groupId: string,
  userId: string,
): Promise<GroupAccess> {
  await lockActiveUser(transaction, userId);
  await lockGroups(transaction, sql`id = ${groupId}`);
  const access = await findGroupAccess(transaction, groupId, userId);
  if (!access) throw new ApiError('NOT_FOUND');
  return access;
}

/** Updates `columns`, raises the version, and tells the members' devices. */
export async function saveGroupChange(
  transaction: Transaction,
  groupId: string,
  columns: Pick<Updateable<Tables['groups']>, 'name' | 'ownerId'> = {},
): Promise<void> {
  await transaction
    .updateTable('groups')
    .set(eb => ({...columns, version: eb('version', '+', 1)}))
    .where('id', '=', groupId)
    .execute();
  await publishUserEvent(transaction, await findMemberIds(transaction, groupId), 'group_changed', {
    groupId,
  });
  if (columns.name !== undefined) await raisePlanVersions(transaction, sql`group_id = ${groupId}`);
}

export async function addMember(
  transaction: Transaction,
  group: GroupAccess,
  {userId, now}: MemberChange,
): Promise<void> {
  if (group.isMember) return;
  if (group.memberCount >= LIMITS.group.memberCount) throw new ApiError('GROUP_FULL');
  if ((await findOwnGroups(transaction, userId)).length >= LIMITS.group.countPerUser)
    throw new ApiError('GROUP_LIMIT_REACHED');

  const groupId = group.id;
  await transaction.insertInto('groupMembers').values({groupId, userId, joinedAt: now}).execute();
  await saveGroupChange(transaction, groupId);
  const isChangedPlan = sql<boolean>`
    (group_id = ${groupId} and ${isLiveAt(now)} or id = ${group.sourcePlanId}) and ${isPlanVisible(userId)}`;
  for (const planId of await findPlanIds(transaction, isChangedPlan))
    await publishPlanViewerChange(transaction, planId, [userId]);
  if (userId === group.ownerId) return;
  const recipientIds = [group.ownerId];
  await createNotifications(transaction, {
    type: 'group_member_joined',
    groupId,
    recipientIds,
    actorId: userId,
    now,
  });
  await recheckNotifications(transaction, {userId});
}

/** Ends the member's invitations and keeps their RSVPs. The last member to go deletes the group. */
export async function deleteMember(
  transaction: Transaction,
  group: GroupRow,
  change: MemberChange,
): Promise<void> {
  const groupId = group.id;
  const {userId} = change;
  await endInvitations(transaction, change, sql`group_id = ${groupId}`, async () => {
    await transaction
      .deleteFrom('groupMembers')
      .where('groupId', '=', groupId)
      .where('userId', '=', userId)
      .execute();
  });
  await transaction
    .insertInto('groupDepartures')
    .values({groupId, userId})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const [nextOwnerId] = await findMemberIds(transaction, groupId);
  if (nextOwnerId === undefined)
    await transaction.deleteFrom('groups').where('id', '=', groupId).execute();
  else
    await saveGroupChange(
      transaction,
      groupId,
      group.ownerId === userId ? {ownerId: nextOwnerId} : {},
    );
  await publishUserEvent(transaction, [userId], 'group_changed', {groupId});
  await recheckNotifications(transaction, {userId});
}

/** Returns false if the group had no link. */
export async function deleteGroupLink(transaction: Transaction, groupId: string): Promise<boolean> {
  const {numDeletedRows} = await transaction
    .deleteFrom('invitationLinks')
    .where('groupId', '=', groupId)
    .executeTakeFirst();
  return numDeletedRows > 0n;
}

/** Removes a member other than the owner for good, or for as long as the block of `blockerId` lasts. */
export async function removeMember(
  transaction: Transaction,
  group: GroupRow,
  {userId, now, blockerId}: MemberChange & {blockerId?: string},
): Promise<void> {
  const groupId = group.id;
  await deleteMember(transaction, group, {userId, now});
  await upsertRemoval(transaction, {groupId, userId, blockerId});
  // The removed user could otherwise return with another account.
  if (await deleteGroupLink(transaction, groupId)) {
    await createNotifications(transaction, {
      type: 'group_link_reset',
      groupId,
      recipientIds: [group.ownerId],
      now,
    });
  }
}
