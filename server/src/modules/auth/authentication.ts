import type {AccessLevel, Language} from '@nowish/contract';
import DataLoader from 'dataloader';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {defineStatement} from '../../db/statement';
import {isUserActive} from '../../db/visibility';
import {ApiError} from '../../errors';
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

/** Loads the session of an access token's hash. */
export type SessionLoader = DataLoader<string, AuthenticatedSession | null>;

const MAX_BATCH_SIZE = 100;

/** Returns one row per element of `tokenHashes`, in order. An unknown token's row is all null. */
const selectSessions = defineStatement<
  {tokenHashes: readonly string[]},
  AuthenticatedSession | {userId: null}
>(
  'select_sessions',
  bind => sql`
    select session.* from unnest((select ${bind('tokenHashes')}::text[])) with ordinality request (hash)
    left join lateral (
      select sessions.user_id, access_tokens.session_id, access_tokens.expires_at,
        users.language, users.display_name is not null as has_profile, users.is_moderator
      from access_tokens
      join sessions on sessions.id = access_tokens.session_id
      join users on users.id = sessions.user_id
      where access_tokens.token_hash = request.hash and ${isUserActive()}
      offset 0
    ) session on true
    order by request.ordinality`,
);

/** Requests that arrive in one turn of the event loop share a query. Nothing is cached. */
export function createSessionLoader(database: Database): SessionLoader {
  return new DataLoader(
    async tokenHashes => {
      const rows = await selectSessions(database, {tokenHashes});
      return rows.map(row => (row.userId === null ? null : row));
    },
    {cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate},
  );
}

/** Rejects with UNAUTHENTICATED, PROFILE_INCOMPLETE or NOT_MODERATOR. */
export async function authenticateAccessToken(
  {sessionLoader, clock}: ServerContext,
  accessToken: string,
  access: Exclude<AccessLevel, 'public'>,
): Promise<AuthenticatedSession> {
  const session = await sessionLoader.load(hashToken(accessToken));
  if (!session || session.expiresAt <= clock.now()) throw new ApiError('UNAUTHENTICATED');
  if (access !== 'account' && !session.hasProfile) throw new ApiError('PROFILE_INCOMPLETE');
  if (access === 'moderator' && !session.isModerator) throw new ApiError('NOT_MODERATOR');
  return session;
}
