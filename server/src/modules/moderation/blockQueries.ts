import type {UserName} from '@nowish/contract';
import {sql, type NotNull} from 'kysely';
import type {Database} from '../../db/database';
import type {Block} from '../plans/userTransitions';
import type {UserSummaryRow} from '../users/userSummary';

/** Ignores blocks and suspension. Returns undefined for a deleted account, which has no name. */
export function findUserProfile(
  database: Database,
  userId: string,
): Promise<(UserSummaryRow & {bio: string | null}) | undefined> {
  return database
    .selectFrom('users')
    .select(['id', 'displayName', 'photoMediaId', 'bio'])
    .where('id', '=', userId)
    .where('displayName', 'is not', null)
    .$narrowType<{displayName: NotNull}>()
    .executeTakeFirst();
}

/** Returns false if the block already exists. */
export async function insertBlock(database: Database, block: Block, now: Date): Promise<boolean> {
  const result = await database
    .insertInto('userBlocks')
    .values({...block, createdAt: now})
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

/** Returns false if the block does not exist. */
export async function deleteBlock(database: Database, block: Block): Promise<boolean> {
  const result = await database
    .deleteFrom('userBlocks')
    .where(eb => eb.and(block))
    .executeTakeFirst();
  return result.numDeletedRows === 1n;
}

export async function findBlockedUsers(
  database: Database,
  blockerId: string,
  cursorKey: [createdAt: Date, userId: string] | undefined,
  limit: number,
): Promise<(UserName & {createdAt: Date})[]> {
  const {rows} = await sql<UserName & {createdAt: Date}>`
    select id, display_name, user_blocks.created_at from user_blocks join users on id = blocked_id
    where blocker_id = ${blockerId} and display_name is not null
      and ${cursorKey ? sql`(user_blocks.created_at, id) < (${sql.join(cursorKey)})` : sql`true`}
    order by user_blocks.created_at desc, id desc
    limit ${limit}
  `.execute(database);
  return rows;
}
