import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '@nowish/contract';
import type pg from 'pg';
import {RateLimiterMemory, RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {createDatabaseUnavailableError, type Database} from '../db/database';
import {createPipelinedQuery} from '../db/pipeline';
import {ApiError} from '../errors';

interface RateLimit {
  points: number;
  windowMs: number;
  /** A `memory` limit is per instance and costs no round trip. */
  store: 'memory' | 'database';
}

export const RATE_LIMITS = {
  // Per account.
  read: {points: 600, windowMs: MINUTE_MS, store: 'memory'},
  write: {points: 240, windowMs: MINUTE_MS, store: 'database'},
  upload: {points: 60, windowMs: MINUTE_MS, store: 'database'},
  export: {points: 10, windowMs: HOUR_MS, store: 'database'},
  report: {points: 100, windowMs: DAY_MS, store: 'database'},
  invitingPost: {points: 50, windowMs: DAY_MS, store: 'database'},
  joinNote: {points: 100, windowMs: DAY_MS, store: 'database'},
  message: {points: 400, windowMs: MINUTE_MS, store: 'memory'},
  socketEvent: {points: 600, windowMs: MINUTE_MS, store: 'memory'},
  // Per mailbox and client, which is a known device or else a network.
  codeRequest: {points: 10, windowMs: HOUR_MS, store: 'database'},
  codeFailure: {points: 15, windowMs: HOUR_MS, store: 'database'},
  // Per mailbox, for all clients but known devices.
  codeRequestCeiling: {points: 30, windowMs: HOUR_MS, store: 'database'},
  codeFailureCeiling: {points: 45, windowMs: HOUR_MS, store: 'database'},
  // Per network, which a campus or a mobile carrier shares among hundreds of users.
  publicRead: {points: 6000, windowMs: MINUTE_MS, store: 'memory'},
  photoRead: {points: 60_000, windowMs: MINUTE_MS, store: 'memory'},
  publicWrite: {points: 6000, windowMs: 10 * MINUTE_MS, store: 'database'},
} as const satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;

/** Both methods may use the pool, so neither is called inside a transaction. */
export interface RateLimiter {
  /** Counts one use. Rejects with RATE_LIMITED when the window of `key` has none left. */
  consume(name: RateLimitName, key: string): Promise<void>;
  refund(name: RateLimitName, key: string): Promise<void>;
}

type Limiter = RateLimiterMemory | RateLimiterPostgres;

function createLimiter(storeClient: object, name: RateLimitName): Limiter {
  const {points, windowMs, store} = RATE_LIMITS[name];
  const options = {keyPrefix: name, points, duration: windowMs / SECOND_MS};
  if (store === 'memory') return new RateLimiterMemory(options);
  return new RateLimiterPostgres({
    ...options,
    storeClient,
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

function throwLimiterError(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) throw createDatabaseUnavailableError(rejection);
  const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / SECOND_MS));
  throw new ApiError('RATE_LIMITED', {retryAfterSeconds});
}

export function createRateLimiter(pool: pg.Pool): RateLimiter {
  const storeClient = {query: createPipelinedQuery(pool)};
  const limiters: Partial<Record<RateLimitName, Limiter>> = {};
  const getLimiter = (name: RateLimitName): Limiter =>
    (limiters[name] ??= createLimiter(storeClient, name));
  return {
    async consume(name, key) {
      await getLimiter(name).consume(key).catch(throwLimiterError);
    },
    async refund(name, key) {
      await getLimiter(name).reward(key).catch(throwLimiterError);
    },
  };
}

/** Deletes the counters of `key`, and those of `<key>:<suffix>`. */
export async function deleteRateLimitCounters(
  database: Database,
  names: RateLimitName[],
  key: string,
): Promise<void> {
  await database
    .deleteFrom('rateLimits')
    .where(eb => eb.or(names.map(name => eb.between('key', `${name}:${key}`, `${name}:${key};`))))
    .execute();
}

export async function deleteExpiredRateLimitCounters(database: Database): Promise<void> {
  // rate-limiter-flexible reads the system time, not the injected clock.
  await database.deleteFrom('rateLimits').where('expire', '<', String(Date.now())).execute();
}
