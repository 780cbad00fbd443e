import {DAY_MS, type AuthVerification, type HourCycle} from '@nowish/contract';
import {sql} from 'kysely';
import {hashToken} from '../../access/tokens';
import {isUserActive} from '../../access/visibility';
import type {OperationContext, PublicRequestContext} from '../../context';
import {defineStatement} from '../../db/statement';
import {createKeyedHash} from '../../keyedHash';
import {isCodeUsedError} from './challenges';
import {redeemSignInCode} from './signIn';

export const BROWSER_SESSION_LIFETIME_MS = 60 * DAY_MS;

export interface BrowserSession {
  userId: string;
  sessionId: string;
  displayName: string | null;
  hourCycle: HourCycle;
}

const selectBrowserSession = defineStatement<{cookieHash: string; now: Date}, BrowserSession>(
  'select_browser_session',
  bind => sql`
    select user_id, sessions.id as session_id, display_name, hour_cycle
    from sessions
    join users on users.id = user_id
    where cookie_hash = ${bind('cookieHash')} and expires_at > ${bind('now')} and ${isUserActive()}`,
);

function getExpiry(now: Date): Date {
  return new Date(now.getTime() + BROWSER_SESSION_LIFETIME_MS);
}

export async function findBrowserSession(
  {database, now}: OperationContext,
  cookie: string,
): Promise<BrowserSession | undefined> {
  const [session] = await selectBrowserSession(database, {cookieHash: hashToken(cookie), now});
  return session;
}

export async function extendBrowserSession(
  {database, now}: OperationContext,
  sessionId: string,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({expiresAt: getExpiry(now)})
    .where('id', '=', sessionId)
    .execute();
}

/**
 * The session's cookie is derived from `browserSecret`, so that the browser which used
 * the code, and no other, receives it again after a double tap or a lost response.
 */
export async function signInBrowser(
  context: PublicRequestContext,
  verification: AuthVerification,
  browserSecret: string,
): Promise<{cookie: string; deviceToken: string | null}> {
  const {config, now} = context;
  const {challengeId} = verification;
  const cookie = createKeyedHash(config.secretKey, 'browser-session', challengeId, browserSecret);
  try {
    const {deviceToken} = await redeemSignInCode(context, verification, (transaction, userId) =>
      transaction
        .insertInto('sessions')
        .values({userId, cookieHash: hashToken(cookie), createdAt: now, expiresAt: getExpiry(now)})
        .execute(),
    );
    return {cookie, deviceToken};
  } catch (error) {
    if (!isCodeUsedError(error) || !(await findBrowserSession(context, cookie))) throw error;
    return {cookie, deviceToken: null};
  }
}
