import type {Transaction} from '../../db/database';
import {revokeSessions} from '../auth/sessions';
import {endAvailability} from '../availability/service';
import {leaveAllGroups} from '../groups/userTransitions';
import {invalidateSenderChatHistories} from '../messages/historyVersion';
import {revertSenderChatNotifications} from '../notifications/chatNotifications';
import {recheckNotifications} from '../notifications/recheckNotifications';
import {withdrawFromLivePlans} from '../plans/userTransitions';
import {saveUserChange} from '../users/userChange';

/** The caller holds the user lock. */
export async function suspendUser(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  await leaveAllGroups(transaction, userId, now);
  await withdrawFromLivePlans(transaction, userId, now);
  await endAvailability(transaction, userId);
  await revokeSessions(transaction, userId);
  await invalidateSenderChatHistories(transaction, userId);
  await saveUserChange(transaction, userId, {suspendedAt: now});
  await revertSenderChatNotifications(transaction, {userId});
  await recheckNotifications(transaction, {actorId: userId});
}

/** Restores sign-in and the profile. Plans, seats and group memberships are not restored. */
export async function liftSuspension(transaction: Transaction, userId: string): Promise<void> {
  await invalidateSenderChatHistories(transaction, userId);
  await saveUserChange(transaction, userId, {suspendedAt: null});
}
