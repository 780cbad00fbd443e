import type pg from 'pg';
import {ApiError} from '../errors';

/** Holds the connections of every client after a restart. Linux caps it at `net.core.somaxconn`. */
export const LISTEN_BACKLOG = 16_384;
export const MAX_WAITING_QUERY_COUNT = 600;
const RETRY_AFTER_SECONDS = 2;

/**
 * Rejects new work while too many queries wait for a connection. That queue grows whether the
 * database or the event loop is saturated, and drains as soon as the load ends.
 */
export function assertNotOverloaded(pool: pg.Pool): void {
  if (pool.waitingCount > MAX_WAITING_QUERY_COUNT)
    throw new ApiError('SERVICE_UNAVAILABLE', {retryAfterSeconds: RETRY_AFTER_SECONDS});
}
