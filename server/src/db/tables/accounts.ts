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
  email: string;
  purpose: ChallengePurpose;
  codeHash: string;
  failureCount: Generated<number>;
  expiresAt: Date;
}

interface SessionsTable {
  id: Generated<string>;
  userId: string;
  /** The generation of the newest refresh token. */
  refreshGeneration: Generated<number>;
  pushToken: string | null;
  createdAt: Date;
  expiresAt: Date;
}

interface AccessTokensTable {
  tokenHash: string;
  sessionId: string;
  expiresAt: Date;
}

interface RefreshTokensTable extends AccessTokensTable {
  generation: number;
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
  rateLimits: RateLimitsTable;
}
