import {
  isGroupOfferPeriod,
  type Group,
  type GroupCreation,
  type Page,
  type PageQuery,
  type Plan,
  type UserSummary,
} from '@nowish/contract';
import {sql, type Selectable} from 'kysely';
import {z} from 'zod';
import {isPlanVisible} from '../../access/planPolicy';
import {lockActiveUser, lockUsers} from '../../access/userLocks';
import {isGoing} from '../../access/visibility';
import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import type {PlansTable} from '../../db/tables/plans';
import {runTransaction} from '../../db/transaction';
import {ApiError, createFieldError} from '../../errors';
import {publishUserEvent} from '../../events/publishEvent';
import {createPage, decodeCursor} from '../../http/pagination';
import {createNotifications} from '../notifications/createNotifications';
import {findAttendeeIds} from '../plans/attendanceQueries';
import {listLivePlans} from '../plans/planLists';
import {findPlan, publishPlanChange} from '../plans/queries';
import {serializeUserSummary} from '../users/userSummary';
import {
  addMember,
  deleteMember,
  lockGroupAsUser,
  removeMember,
  saveGroupChange,
} from './membership';
import {
  findMemberIds,
  findOwnGroups,
  findVisibleMembers,
  insertGroup,
  lockGroups,
  upsertRemoval,
  type GroupAccess,
} from './queries';

const joinOrderCursorSchema = z.int32();

function serializeGroup({joinOrder, ...group}: Group & {joinOrder: number}): Group {
  return group;
}

/** Runs `action` with the caller and the group locked. Rejects an outsider with NOT_FOUND. */
export function runGroupAction<Result>(
  {database, userId}: RequestContext,
  {groupId, role, otherUserId}: {groupId: string; role: 'member' | 'owner'; otherUserId?: string},
  action: (transaction: Transaction, group: GroupAccess) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async transaction => {
    if (otherUserId) await lockUsers(transaction, [userId, otherUserId]);
    const group = await lockGroupAsUser(transaction, groupId, userId);
    if (!group.isMember) throw new ApiError('NOT_FOUND');
    if (role === 'owner' && group.ownerId !== userId) throw new ApiError('NOT_OWNER');
    return action(transaction, group);
  });
}

export async function getGroup(
  {database, userId}: RequestContext,
  groupId: string,
): Promise<Group> {
  const [row] = await findOwnGroups(database, userId, sql`id = ${groupId}`);
  if (!row) throw new ApiError('NOT_FOUND');
  return serializeGroup(row);
}

export async function listOwnGroups(
  {database, userId}: RequestContext,
  {cursor, limit}: PageQuery,
): Promise<Page<Group>> {
  const afterJoinOrder = decodeCursor(cursor, joinOrderCursorSchema) ?? 0;
  const rows = await findOwnGroups(database, userId, sql`join_order > ${afterJoinOrder}`);
  return createPage(rows, limit, row => row.joinOrder, serializeGroup);
}

export async function listGroupMembers(
  context: RequestContext,
  groupId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<UserSummary>> {
  const {config, database, userId: viewerId} = context;
  const page = {afterJoinOrder: decodeCursor(cursor, joinOrderCursorSchema), rowLimit: limit + 1};
  await getGroup(context, groupId);
  const rows = await findVisibleMembers(database, {groupId, viewerId}, page);
  return createPage(
    rows,
    limit,
    row => row.joinOrder,
    row => serializeUserSummary(config, row),
  );
}

export async function listGroupPlans(
  context: RequestContext,
  groupId: string,
  query: PageQuery,
): Promise<Page<Plan>> {
  await getGroup(context, groupId);
  return listLivePlans(context, sql`group_id = ${groupId}`, query);
}

/** Rejects with NOT_FOUND unless the plan offers the caller "Keep this group". */
async function getOfferingPlan(
  transaction: Transaction,
  {userId, now}: RequestContext,
  planId: string | null,
): Promise<Selectable<PlansTable>> {
  const condition = sql<boolean>`group_id is null and ${isGoing(userId)} and ${isPlanVisible(userId)}`;
  const plan = planId && (await findPlan(transaction, planId, condition));
  if (!plan || !isGroupOfferPeriod(plan, now.getTime())) throw new ApiError('NOT_FOUND');
  return plan;
}

/** A group that is deleted and created again invites nobody a second time. */
async function inviteAttendees(
  transaction: Transaction,
  {userId: actorId, now}: RequestContext,
  {id: planId, isGroupInvitationSent}: Selectable<PlansTable>,
  groupId: string,
): Promise<void> {
  await publishPlanChange(transaction, planId, {isGroupInvitationSent: true}, now);
  if (isGroupInvitationSent) return;
  const recipientIds = (await findAttendeeIds(transaction, planId)).filter(id => id !== actorId);
  await createNotifications(transaction, {
    type: 'group_invitation',
    groupId,
    planId,
    recipientIds,
    actorId,
    now,
  });
}

async function saveNewGroup(
  transaction: Transaction,
  context: RequestContext,
  {clientId, name, sourcePlanId}: GroupCreation,
): Promise<{groupId: string; isCreated: boolean}> {
  const {userId, now} = context;
  await lockActiveUser(transaction, userId);
  const [savedGroup] = await findOwnGroups(transaction, userId, sql`client_id = ${clientId}`);
  if (savedGroup) return {groupId: savedGroup.id, isCreated: false};

  const sourcePlan = sourcePlanId && (await getOfferingPlan(transaction, context, sourcePlanId));
  const newGroup = await insertGroup(transaction, {
    name,
    ownerId: userId,
    clientId,
    sourcePlanId,
    createdAt: now,
  });
  const [group] = newGroup
    ? [newGroup]
    : await lockGroups(transaction, sql`source_plan_id = ${sourcePlanId}`);
  if (!group) throw new ApiError('NOT_FOUND');
  await addMember(transaction, await lockGroupAsUser(transaction, group.id, userId), context);
  if (newGroup && sourcePlan) await inviteAttendees(transaction, context, sourcePlan, group.id);
  return {groupId: group.id, isCreated: newGroup !== undefined};
}

/** Joins the source plan's group instead, if another attendee has created it. */
export async function createGroup(
  context: RequestContext,
  creation: GroupCreation,
): Promise<{group: Group; isCreated: boolean}> {
  const {groupId, isCreated} = await runTransaction(context.database, transaction =>
    saveNewGroup(transaction, context, creation),
  );
  return {group: await getGroup(context, groupId), isCreated};
}

export async function joinGroup(context: RequestContext, groupId: string): Promise<Group> {
  await runTransaction(context.database, async transaction => {
    const group = await lockGroupAsUser(transaction, groupId, context.userId);
    if (!group.isMember) await getOfferingPlan(transaction, context, group.sourcePlanId);
    await addMember(transaction, group, context);
  });
  return getGroup(context, groupId);
}

export function leaveGroup(context: RequestContext, groupId: string): Promise<void> {
  return runGroupAction(context, {groupId, role: 'member'}, (transaction, group) =>
    deleteMember(transaction, group, context),
  );
}

export async function renameGroup(
  context: RequestContext,
  groupId: string,
  name: string,
): Promise<Group> {
  await runGroupAction(context, {groupId, role: 'owner'}, async (transaction, group) => {
    if (name !== group.name) await saveGroupChange(transaction, groupId, {name});
  });
  return getGroup(context, groupId);
}

export async function setGroupMuted(
  context: RequestContext,
  groupId: string,
  isMuted: boolean,
): Promise<Group> {
  const {userId} = context;
  await runGroupAction(context, {groupId, role: 'member'}, async transaction => {
    await transaction
      .updateTable('groupMembers')
      .set({isMuted})
      .where('groupId', '=', groupId)
      .where('userId', '=', userId)
      .execute();
    await publishUserEvent(transaction, [userId], 'group_changed', {groupId});
  });
  return getGroup(context, groupId);
}

export function removeGroupMember(
  context: RequestContext,
  groupId: string,
  userId: string,
): Promise<void> {
  return runGroupAction(
    context,
    {groupId, role: 'owner', otherUserId: userId},
    async (transaction, group) => {
      if (userId === context.userId) throw createFieldError('userId', 'validation.ownUserId');
      if ((await findMemberIds(transaction, groupId)).includes(userId))
        await removeMember(transaction, group, {userId, now: context.now});
      // A user who left just before the removal must not be able to return.
      else await upsertRemoval(transaction, {groupId, userId});
    },
  );
}
