import type {Transaction} from '../../db/database';
import {revokeSessions} from '../auth/sessions';
import {invalidateSenderChatHistories} from '../messages/historyVersion';
import {withdrawFromLivePlans} from '../plans/transitions';
import {saveUserChange} from '../users/userChange';

/** The caller holds the user lock. */
export async function suspendUser(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  await withdrawFromLivePlans(transaction, userId, now);
  await revokeSessions(transaction, userId);
  await invalidateSenderChatHistories(transaction, userId);
  await saveUserChange(transaction, userId, {suspendedAt: now});
}

/** Restores sign-in and the profile. Plans that the suspension cancelled stay cancelled. */
export async function liftSuspension(transaction: Transaction, userId: string): Promise<void> {
  await invalidateSenderChatHistories(transaction, userId);
  await saveUserChange(transaction, userId, {suspendedAt: null});
}
