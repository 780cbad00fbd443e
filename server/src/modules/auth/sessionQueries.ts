import type {Transaction} from '../../db/database';
import type {Tables} from '../../db/tables';

interface RefreshableSession {
  id: string;
  userId: string;
  refreshGeneration: number;
  tokenGeneration: number;
}

/** The session is expired until `saveRefreshToken` extends it. */
export async function insertSession(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<string> {
  const {id} = await transaction
    .insertInto('sessions')
    .values({userId, createdAt: now, expiresAt: now})
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function insertAccessToken(
  transaction: Transaction,
  token: Tables['accessTokens'],
): Promise<void> {
  await transaction.insertInto('accessTokens').values(token).execute();
}

/** Stores `token` as the newest of its session, which then expires with it. */
export async function saveRefreshToken(
  transaction: Transaction,
  token: Tables['refreshTokens'],
): Promise<void> {
  const {sessionId, generation, expiresAt} = token;
  await transaction
    .insertInto('refreshTokens')
    .values(token)
    .onConflict(conflict => conflict.column('tokenHash').doUpdateSet({expiresAt}))
    .execute();
  await transaction
    .updateTable('sessions')
    .set({refreshGeneration: generation, expiresAt})
    .where('id', '=', sessionId)
    .execute();
}

export function lockSessionByRefreshToken(
  transaction: Transaction,
  tokenHash: string,
  now: Date,
): Promise<RefreshableSession | undefined> {
  return transaction
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .select(['id', 'userId', 'refreshGeneration', 'generation as tokenGeneration'])
    .where('tokenHash', '=', tokenHash)
    .where('refreshTokens.expiresAt', '>', now)
    .forUpdate('sessions')
    .executeTakeFirst();
}

export async function deleteSessions(
  transaction: Transaction,
  userId: string,
  sessionId?: string,
): Promise<void> {
  const query = transaction.deleteFrom('sessions').where('userId', '=', userId);
  await (sessionId ? query.where('id', '=', sessionId) : query).execute();
}
