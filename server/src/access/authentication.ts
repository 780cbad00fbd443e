import type {AccessLevel, Language} from '@nowish/contract';
import {sql} from 'kysely';
import type {ServerContext} from '../context';
import {defineBatchedStatement} from '../db/batchedStatement';
import {isUserActive} from './visibility';
import {ApiError} from '../errors';
import {hashToken} from './tokens';

export interface AuthenticatedSession {
  userId: string;
  sessionId: string;
  /** When the access token expires. */
  expiresAt: Date;
  /** The stored language, for a socket, which has no Accept-Language header. */
  language: Language;
  hasProfile: boolean;
  isModerator: boolean;
}

const selectSession = defineBatchedStatement<{tokenHash: string}, AuthenticatedSession>(
  'select_session',
  {parameterTypes: {tokenHash: 'text'}, maxBatchSize: 100},
  bind => sql`
    select sessions.user_id, access_tokens.session_id, access_tokens.expires_at,
      users.language, users.display_name is not null as has_profile, users.is_moderator
    from access_tokens
    join sessions on sessions.id = access_tokens.session_id
    join users on users.id = sessions.user_id
    where access_token_hash = ${bind('tokenHash')} and ${isUserActive()}`,
);

/** Rejects with UNAUTHENTICATED, PROFILE_INCOMPLETE or NOT_MODERATOR. */
export async function authenticateAccessToken(
  {database, clock}: ServerContext,
  accessToken: string,
  access: Exclude<AccessLevel, 'public'>,
): Promise<AuthenticatedSession> {
  const [session] = await selectSession(database, {tokenHash: hashToken(accessToken)});
  if (!session || session.expiresAt <= clock.now()) throw new ApiError('UNAUTHENTICATED');
  if (access !== 'account' && !session.hasProfile) throw new ApiError('PROFILE_INCOMPLETE');
  if (access === 'moderator' && !session.isModerator) throw new ApiError('NOT_MODERATOR');
  return session;
}
