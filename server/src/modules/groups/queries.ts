import type {Group} from '@nowish/contract';
import {sql, type Expression, type Insertable, type NotNull, type Selectable} from 'kysely';
import {isExcludedFromGroup, isGroupMember} from '../../access/groupPolicy';
import {isUserActive, isUserVisible} from '../../access/visibility';
import type {Database, Transaction} from '../../db/database';
import type {Tables} from '../../db/tables';
import type {UserSummaryRow} from '../users/userSummary';

export type GroupRow = Selectable<Tables['groups']>;

/** A group, and one user's relation to it. */
export interface GroupAccess extends GroupRow {
  memberCount: number;
  isMember: boolean;
}

interface JoinOrderPage {
  afterJoinOrder: number | undefined;
  rowLimit: number;
}

const MEMBER_COUNT = sql<number>`(select count(*)::integer from group_members where group_id = groups.id)`;

/** Locks the matching groups in id order. A transaction takes these locks after its user locks. */
export function lockGroups(
  transaction: Transaction,
  condition: Expression<boolean>,
): Promise<GroupRow[]> {
  return transaction
    .selectFrom('groups')
    .selectAll()
    .where(condition)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Returns undefined if the group is missing or excludes the user. */
export function findGroupAccess(
  database: Database,
  groupId: string,
  userId: string | null,
): Promise<GroupAccess | undefined> {
  const viewerId = sql<string | null>`${userId}::uuid`;
  return database
    .selectFrom('groups')
    .selectAll()
    .select([MEMBER_COUNT.as('memberCount'), isGroupMember(viewerId).as('isMember')])
    .where('id', '=', groupId)
    .where(eb => eb.not(isExcludedFromGroup(viewerId)))
    .executeTakeFirst();
}

/** Returns the user's matching groups, in the order in which the user joined them. */
export function findOwnGroups(
  database: Database,
  userId: string,
  condition: Expression<boolean> = sql`true`,
): Promise<(Group & {joinOrder: number})[]> {
  return database
    .selectFrom('groupMembers as membership')
    .innerJoin('groups', 'groups.id', 'groupId')
    .select([
      'id',
      'name',
      'ownerId',
      MEMBER_COUNT.as('memberCount'),
      'isMuted',
      'version',
      'joinOrder',
    ])
    .where('userId', '=', userId)
    .where(condition)
    .orderBy('joinOrder')
    .execute();
}

export function findVisibleMembers(
  database: Database,
  {groupId, viewerId}: {groupId: string; viewerId: string},
  {afterJoinOrder = 0, rowLimit}: JoinOrderPage,
): Promise<(UserSummaryRow & {joinOrder: number})[]> {
  return database
    .selectFrom('groupMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'displayName', 'photoMediaId', 'joinOrder'])
    .where('groupId', '=', groupId)
    .where('joinOrder', '>', afterJoinOrder)
    .where(isUserVisible(viewerId))
    .orderBy('joinOrder')
    .limit(rowLimit)
    .$narrowType<{displayName: NotNull}>()
    .execute();
}

/** Returns the members in the order in which they would become the owner. */
export async function findMemberIds(database: Database, groupId: string): Promise<string[]> {
  const members = await database
    .selectFrom('groupMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select('userId')
    .where('groupId', '=', groupId)
    .orderBy(isUserActive(), 'desc')
    .orderBy('joinOrder')
    .execute();
  return members.map(member => member.userId);
}

/** Returns undefined if the source plan has its group already. */
export function insertGroup(
  transaction: Transaction,
  group: Insertable<Tables['groups']>,
): Promise<GroupRow | undefined> {
  return transaction
    .insertInto('groups')
    .values(group)
    .onConflict(conflict => conflict.column('sourcePlanId').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Without `blockerId`, the removal is permanent. Does nothing unless the user is a former member. */
export async function upsertRemoval(
  transaction: Transaction,
  {groupId, userId, blockerId}: {groupId: string; userId: string; blockerId?: string},
): Promise<void> {
  await sql`
    insert into group_removals (group_id, user_id, blocker_id)
    select group_id, user_id, ${blockerId} from group_departures
    where group_id = ${groupId} and user_id = ${userId}
    on conflict (group_id, user_id) do update set blocker_id = excluded.blocker_id`.execute(
    transaction,
  );
}
