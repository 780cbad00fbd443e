import {sql, type RawBuilder} from 'kysely';
import type {Transaction} from '../db/database';
import {defineStatement} from '../db/statement';
import {isUserActive, type UserIdOperand} from './visibility';
import {ApiError} from '../errors';

/** A query that waits for the user's lock, which is held until the transaction ends. */
export function buildUserLock(userId: UserIdOperand): RawBuilder<unknown> {
  return sql`select pg_advisory_xact_lock(uuid_hash_extended(${userId}, 0))`;
}

const lockUser = defineStatement<{userId: string}>(
  'lock_user',
  bind => buildUserLock(bind('userId')),
  {isPipelined: true},
);

const selectActiveUser = defineStatement<{userId: string}, {id: string}>(
  'select_active_user',
  bind => sql`select id from users where id = ${bind('userId')} and ${isUserActive()}`,
);

/** Takes the users' advisory locks in id order. A transaction takes them before any row lock. */
export async function lockUsers(
  transaction: Transaction,
  userIds: readonly string[],
): Promise<void> {
  for (const userId of userIds.toSorted()) await lockUser(transaction, {userId});
}

/** Locks the acting user, and rejects if a deletion or a suspension committed since authentication. */
export async function lockActiveUser(transaction: Transaction, userId: string): Promise<void> {
  await lockUsers(transaction, [userId]);
  const [user] = await selectActiveUser(transaction, {userId});
  if (!user) throw new ApiError('UNAUTHENTICATED');
}
