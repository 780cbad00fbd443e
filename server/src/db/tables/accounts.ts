import type {
  AuthIntent,
  Category,
  HourCycle,
  Language,
  NotificationSettings,
} from '@nowish/contract';
import type {Generated} from 'kysely';

export type ChallengePurpose = AuthIntent | 'deleteAccount';

export interface UsersTable {
  id: Generated<string>;
  /** Null exactly when `deletionRequestedAt` is set. */
  email: string | null;
  /** Null until Profile setup is complete. */
  displayName: string | null;
  photoMediaId: string | null;
  isHiddenFromPeople: Generated<boolean>;
  isModerator: Generated<boolean>;
  suspendedAt: Date | null;
  deletionRequestedAt: Date | null;
  bio: string | null;
  language: Generated<Language>;
  hourCycle: Generated<HourCycle>;
  cityId: number | null;
  lastLat: number | null;
  lastLng: number | null;
  lastLocationAt: Date | null;
  notificationSettings: Generated<NotificationSettings>;
  version: Generated<number>;
  createdAt: Date;
}

/** The centre is the chosen city, else the rounded last location, else null. */
interface NearbyAlertsTable {
  userId: string;
  categories: Category[];
  radiusKm: number;
  lat: number | null;
  lng: number | null;
  geohash: string | null;
  timeZone: string | null;
}

interface CodeChallengesTable {
  id: string;
  /** Null once the code is used. The row remains, so that a repeated request is recognised. */
  email: string | null;
  purpose: ChallengePurpose;
  codeHash: string;
  failureCount: Generated<number>;
  /** A keyed hash of the known device or the network that asked for the code. */
  clientKey: Generated<string>;
  isKnownDevice: Generated<boolean>;
  /** What a browser page's form held when it asked for the code. */
  formValues: Record<string, string> | null;
  expiresAt: Date;
}

interface SessionsTable {
  id: Generated<string>;
  userId: string;
  /** The generation of the newest refresh token. */
  refreshGeneration: Generated<number>;
  pushToken: string | null;
  /** Null for an app's session, which has tokens instead of a cookie. */
  cookieHash: string | null;
  createdAt: Date;
  expiresAt: Date;
}

interface AccessTokensTable {
  accessTokenHash: string;
  sessionId: string;
  expiresAt: Date;
}

interface RefreshTokensTable extends Omit<AccessTokensTable, 'accessTokenHash'> {
  tokenHash: string;
  generation: number;
}

/** The refresh tokens and cookies that a deletion or a suspension revoked. */
interface RevokedTokensTable {
  tokenHash: string;
  /** Null once the account is erased. */
  userId: string | null;
  expiresAt: Date;
}

interface RateLimitsTable {
  key: string;
  points: number;
  /** Milliseconds since the epoch, on the system clock. */
  expire: string | null;
}

export interface AccountTables {
  users: UsersTable;
  nearbyAlerts: NearbyAlertsTable;
  codeChallenges: CodeChallengesTable;
  sessions: SessionsTable;
  accessTokens: AccessTokensTable;
  refreshTokens: RefreshTokensTable;
  revokedTokens: RevokedTokensTable;
  rateLimits: RateLimitsTable;
}
