import {sql, type RawBuilder} from 'kysely';
import type {Transaction} from '../../db/database';
import type {Block} from '../plans/userTransitions';
import {deleteMember, removeMember} from './membership';
import {lockGroups} from './queries';

// What a block or a deletion does to a user's groups. The caller holds the user locks.

function hasMember(userId: string): RawBuilder<boolean> {
  return sql`id in (select group_id from group_members where user_id = ${userId})`;
}

/** An owner who blocks a member removes them, and a member who blocks the owner leaves. */
export async function separateBlockedMembers(
  transaction: Transaction,
  {blockerId, blockedId}: Block,
  now: Date,
): Promise<void> {
  for (const group of await lockGroups(
    transaction,
    sql`${hasMember(blockerId)} and ${hasMember(blockedId)}`,
  )) {
    if (group.ownerId === blockerId)
      await removeMember(transaction, group, {userId: blockedId, blockerId, now});
    if (group.ownerId === blockedId)
      await deleteMember(transaction, group, {userId: blockerId, now});
  }
}

/** Lifts the removals that a deleted block caused, and no other. The user can then accept a link. */
export async function liftGroupBlockRemovals(
  transaction: Transaction,
  {blockerId, blockedId}: Block,
): Promise<void> {
  await transaction
    .deleteFrom('groupRemovals')
    .where('userId', '=', blockedId)
    .where('blockerId', '=', blockerId)
    .execute();
}

export async function leaveAllGroups(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  for (const group of await lockGroups(transaction, hasMember(userId)))
    await deleteMember(transaction, group, {userId, now});
}
