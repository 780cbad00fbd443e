import {authIntentSchema, type AuthResult, type AuthVerification} from '@nowish/contract';
import type {PublicRequestContext} from '../../context';
import {runTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {findUserByEmail, insertUserIfAbsent} from '../users/queries';
import {getCurrentUser} from '../users/service';
import {consumeChallenge, verifyChallenge} from './challenges';
import {createSession} from './sessions';

export async function signInWithCode(
  context: PublicRequestContext,
  verification: AuthVerification,
): Promise<AuthResult> {
  const {config, database, language, now} = context;
  const {id, email, purpose} = await verifyChallenge(
    context,
    verification,
    authIntentSchema.options,
  );
  return runTransaction(database, async transaction => {
    // An error below rolls this back, so the code still works after ACCOUNT_NOT_FOUND.
    await consumeChallenge(transaction, id);
    if ((verification.intent ?? purpose) === 'signUp') {
      await insertUserIfAbsent(transaction, {email, language, createdAt: now});
    }
    const user = await findUserByEmail(transaction, email);
    if (!user) throw new ApiError('ACCOUNT_NOT_FOUND');
    if (user.suspendedAt) throw new ApiError('ACCOUNT_SUSPENDED');
    const tokens = await createSession(transaction, user.id, now);
    return {...tokens, user: await getCurrentUser(transaction, {config, userId: user.id})};
  });
}
