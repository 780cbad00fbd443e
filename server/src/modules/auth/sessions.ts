import {DAY_MS, HOUR_MS, type SessionTokens} from '@nowish/contract';
import {generateToken, hashToken} from '../../access/tokens';
import type {Config} from '../../config';
import type {OperationContext} from '../../context';
import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {publishEvent} from '../../events/publishEvent';
import {createKeyedHash} from '../../keyedHash';
import {
  deleteSessions,
  findRevokedTokenOwner,
  insertAccessToken,
  insertRevokedTokens,
  insertSession,
  lockSessionByRefreshToken,
  saveRefreshToken,
} from './sessionQueries';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
const REFRESH_TOKEN_LIFETIME_MS = 60 * DAY_MS;

interface RefreshGrant {
  sessionId: string;
  refreshToken: string;
  generation: number;
}

async function issueTokens(
  transaction: Transaction,
  {sessionId, refreshToken, generation}: RefreshGrant,
  now: Date,
): Promise<SessionTokens> {
  const accessToken = generateToken();
  await insertAccessToken(transaction, {
    sessionId,
    accessTokenHash: hashToken(accessToken),
    expiresAt: new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS),
  });
  await saveRefreshToken(transaction, {
    sessionId,
    generation,
    tokenHash: hashToken(refreshToken),
    expiresAt: new Date(now.getTime() + REFRESH_TOKEN_LIFETIME_MS),
  });
  return {accessToken, refreshToken};
}

export async function createSession(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<SessionTokens> {
  const sessionId = await insertSession(transaction, userId, now);
  return issueTokens(transaction, {sessionId, refreshToken: generateToken(), generation: 0}, now);
}

/** Revokes one session, or all of the user's, with their tokens, push tokens and sockets. */
export async function revokeSessions(
  transaction: Transaction,
  userId: string,
  sessionId?: string,
): Promise<void> {
  if (!sessionId) await insertRevokedTokens(transaction, userId);
  await deleteSessions(transaction, userId, sessionId);
  await publishEvent(transaction, {type: 'sessions_revoked', userId, sessionId});
}

/** Returns UNAUTHENTICATED, with a reason if the token's account is deleted or suspended. */
export async function createInvalidTokenError(
  {config, database}: OperationContext,
  token: string,
): Promise<ApiError> {
  const owner = await findRevokedTokenOwner(database, hashToken(token));
  if (owner?.email === null) return new ApiError('UNAUTHENTICATED', {reason: 'accountDeleted'});
  return new ApiError('UNAUTHENTICATED', owner?.suspendedAt ? getSuspensionDetails(config) : {});
}

export function getSuspensionDetails({supportEmail}: Config): ApiError['details'] {
  return {reason: 'accountSuspended', messageValues: {supportEmail}};
}

export async function refreshSession(
  context: OperationContext,
  refreshToken: string,
): Promise<SessionTokens> {
  const {database, config, now} = context;
  const tokens = await runTransaction(database, async transaction => {
    const session = await lockSessionByRefreshToken(transaction, hashToken(refreshToken), now);
    if (!session) return null;
    const generation = session.tokenGeneration + 1;
    if (generation < session.refreshGeneration) {
      // The successor was already used, so two parties hold tokens of this session.
      await revokeSessions(transaction, session.userId, session.id);
      return null;
    }
    // The successor is derived, so that a retry after a lost response receives the same one.
    const successor = createKeyedHash(config.secretKey, 'refresh-token', refreshToken);
    return issueTokens(
      transaction,
      {sessionId: session.id, refreshToken: successor, generation},
      now,
    );
  });
  // Thrown after the commit, because a rollback would undo the revocation.
  if (!tokens) throw await createInvalidTokenError(context, refreshToken);
  return tokens;
}
