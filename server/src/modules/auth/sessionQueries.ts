import {sql} from 'kysely';
import type {Database, Transaction} from '../../db/database';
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

export async function findRefreshTokenUserId(
  database: Database,
  tokenHash: string,
): Promise<string | undefined> {
  const session = await database
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .select('userId')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return session?.userId;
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

/** Records every refresh token and cookie of the user. */
export async function insertRevokedTokens(transaction: Transaction, userId: string): Promise<void> {
  await sql`
    insert into revoked_tokens (token_hash, user_id, expires_at)
    select coalesce(token_hash, cookie_hash), user_id, sessions.expires_at + interval '300 days'
    from sessions
    -- A device whose last refresh response was lost holds the previous generation.
    left join refresh_tokens on session_id = sessions.id and generation >= refresh_generation - 1
    where user_id = ${userId} and coalesce(token_hash, cookie_hash) is not null
    on conflict do nothing`.execute(transaction);
}

export function findRevokedTokenOwner(
  database: Database,
  tokenHash: string,
): Promise<{email: string | null; suspendedAt: Date | null} | undefined> {
  return database
    .selectFrom('revokedTokens')
    .leftJoin('users', 'users.id', 'revokedTokens.userId')
    .select(['email', 'suspendedAt'])
    .where('tokenHash', '=', tokenHash)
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
