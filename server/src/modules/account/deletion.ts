import type {OperationContext, RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {deleteRateLimitCounters, RATE_LIMITS, type RateLimitName} from '../../http/rateLimiter';
import {consumeChallenge, eraseEmailRecords, verifyChallenge} from '../auth/challenges';
import {revokeSessions} from '../auth/sessions';
import {invalidateSenderChatHistories} from '../messages/historyVersion';
import {replaceUserSearchTerms} from '../users/searchTerms';
import {deleteUserRsvps} from '../plans/attendanceQueries';
import {withdrawFromLivePlans} from '../plans/transitions';
import {lockUsers} from '../../access/userLocks';
import {findAccount, findUserByEmail} from '../users/queries';
import {anonymizeUser, deleteNotificationState} from './queries';

/**
 * Applies the immediate effects of a deletion. Blocks last until the erasure, so that messages
 * which a block hides do not reappear. The caller holds the user lock.
 */
async function deleteLockedAccount(
  transaction: Transaction,
  {config, now}: OperationContext,
  userId: string,
): Promise<void> {
  const account = await findAccount(transaction, userId);
  // A concurrent request deleted the account first.
  if (!account) return;
  await withdrawFromLivePlans(transaction, userId, now);
  await deleteUserRsvps(transaction, userId, now);
  await revokeSessions(transaction, userId);
  await deleteNotificationState(transaction, userId);
  await eraseEmailRecords(transaction, config, account.email);
  await deleteRateLimitCounters(transaction, Object.keys(RATE_LIMITS) as RateLimitName[], userId);
  await replaceUserSearchTerms(transaction, userId, null);
  await invalidateSenderChatHistories(transaction, userId);
  await anonymizeUser(transaction, userId, now);
}

export function deleteOwnAccount(context: RequestContext): Promise<void> {
  return runTransaction(context.database, async transaction => {
    await lockUsers(transaction, [context.userId]);
    await deleteLockedAccount(transaction, context, context.userId);
  });
}

/** Deletes the account of the address that received `code`. Returns false if it has none. */
export async function deleteAccountByCode(
  context: OperationContext,
  verification: {challengeId: string; code: string},
): Promise<boolean> {
  const challenge = await verifyChallenge(context, verification, ['deleteAccount']);
  return runTransaction(context.database, async transaction => {
    const user = await findUserByEmail(transaction, challenge.email);
    if (user) await lockUsers(transaction, [user.id]);
    await consumeChallenge(transaction, challenge.id);
    if (user) await deleteLockedAccount(transaction, context, user.id);
    return user !== undefined;
  });
}
