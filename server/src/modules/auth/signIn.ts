import {authIntentSchema, type AuthResult, type AuthVerification} from '@nowish/contract';
import type {Config} from '../../config';
import type {PublicRequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {findUserByEmail, insertUserIfAbsent} from '../users/queries';
import {getCurrentUser} from '../users/service';
import {consumeChallenge, verifyChallenge} from './challenges';
import {createDeviceToken} from './codeLimits';
import {createSession, getSuspensionDetails} from './sessions';

function assertSignUpAllowed({signUpEmailDomains: domains}: Config, email: string): void {
  const isListed = domains.some(domain => email.replace('@', '@.').endsWith(`.${domain}`));
  if (domains.length > 0 && !isListed)
    throw new ApiError('SIGN_UP_RESTRICTED', {messageValues: {domains: domains.join(', ')}});
}

/** Uses up a code, creates its account on a sign-up, and calls `startSession` in that transaction. */
export async function redeemSignInCode<Session>(
  context: PublicRequestContext,
  verification: AuthVerification,
  startSession: (transaction: Transaction, userId: string) => Promise<Session>,
): Promise<{session: Session; deviceToken: string | null}> {
  const {config, database, language, now} = context;
  const challenge = await verifyChallenge(context, verification, authIntentSchema.options);
  const {id, email, purpose, isKnownDevice} = challenge;
  return runTransaction(database, async transaction => {
    // An error below rolls this back, so the code still works after ACCOUNT_NOT_FOUND.
    await consumeChallenge(transaction, id);
    let user = await findUserByEmail(transaction, email);
    if (!user && (verification.intent ?? purpose) === 'signUp') {
      assertSignUpAllowed(config, email);
      await insertUserIfAbsent(transaction, {email, language, createdAt: now});
      user = await findUserByEmail(transaction, email);
    }
    if (!user) throw new ApiError('ACCOUNT_NOT_FOUND', {email});
    if (user.suspendedAt) throw new ApiError('ACCOUNT_SUSPENDED', getSuspensionDetails(config));
    return {
      session: await startSession(transaction, user.id),
      deviceToken: isKnownDevice ? null : createDeviceToken(config, email),
    };
  });
}

export async function signInWithCode(
  context: PublicRequestContext,
  verification: AuthVerification,
): Promise<AuthResult> {
  const {session, deviceToken} = await redeemSignInCode(
    context,
    verification,
    async (transaction, userId) => ({
      ...(await createSession(transaction, userId, context.now)),
      user: await getCurrentUser(transaction, {...context, userId}),
    }),
  );
  return {...session, deviceToken};
}
