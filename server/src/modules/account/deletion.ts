import type {OperationContext, RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {deleteRateLimitCounters, RATE_LIMITS, type RateLimitName} from '../../http/rateLimiter';
import {consumeChallenge, eraseEmailRecords, verifyChallenge} from '../auth/challenges';
import {revokeSessions} from '../auth/sessions';
import {invalidateSenderChatHistories} from '../messages/historyVersion';
import {replaceUserSearchTerms} from '../users/searchTerms';
import {endAvailability} from '../availability/service';
import {leaveAllGroups} from '../groups/userTransitions';
import {revertSenderChatNotifications} from '../notifications/chatNotifications';
import {recheckNotifications} from '../notifications/recheckNotifications';
import {deleteUserAttendance, withdrawFromLivePlans} from '../plans/userTransitions';
import {lockUsers} from '../../access/userLocks';
import {findAccount, findUserByEmail} from '../users/queries';
import {saveUserChange} from '../users/userChange';
import {anonymizeUser, deleteNotificationState, findBlockerIds} from './queries';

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
  await leaveAllGroups(transaction, userId, now);
  await withdrawFromLivePlans(transaction, userId, now);
  await deleteUserAttendance(transaction, userId, now);
  await endAvailability(transaction, userId);
  await revokeSessions(transaction, userId);
  await deleteNotificationState(transaction, userId);
  await eraseEmailRecords(transaction, config, account.email);
  await deleteRateLimitCounters(transaction, Object.keys(RATE_LIMITS) as RateLimitName[], userId);
  await replaceUserSearchTerms(transaction, userId, null);
  await invalidateSenderChatHistories(transaction, userId);
  await anonymizeUser(transaction, userId, now);
  await revertSenderChatNotifications(transaction, {userId});
  await recheckNotifications(transaction, {actorId: userId});
  // Their `blockedIds` no longer lists this account.
  for (const blockerId of await findBlockerIds(transaction, userId))
    await saveUserChange(transaction, blockerId);
}

export function deleteOwnAccount(context: RequestContext): Promise<void> {
  return runTransaction(context.database, async transaction => {
    await lockUsers(transaction, [context.userId]);
    await deleteLockedAccount(transaction, context, context.userId);
  });
}

/** Deletes the account of the address that received `code`. Rejects with ACCOUNT_NOT_FOUND if it has none. */
export async function deleteAccountByCode(
  context: OperationContext,
  verification: {challengeId: string; code: string},
): Promise<void> {
  const challenge = await verifyChallenge(context, verification, ['deleteAccount']);
  return runTransaction(context.database, async transaction => {
    const user = await findUserByEmail(transaction, challenge.email);
    if (user) await lockUsers(transaction, [user.id]);
    await consumeChallenge(transaction, challenge.id);
    // The rollback leaves the code unused, so a used code always means a completed deletion.
    if (!user) throw new ApiError('ACCOUNT_NOT_FOUND');
    await deleteLockedAccount(transaction, context, user.id);
  });
}
