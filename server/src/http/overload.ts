import {SECOND_MS} from '@nowish/contract';
import type pg from 'pg';
import {ApiError} from '../errors';

/** Holds the connections of every client after a restart. Linux caps it at `net.core.somaxconn`. */
export const LISTEN_BACKLOG = 16_384;
/** The number of queries that may wait for a connection during a burst, and after it. */
export const WAITING_QUERY_LIMITS = {burst: 600, sustained: 100};
export const MAX_BURST_DURATION_MS = SECOND_MS;
const RETRY_AFTER_SECONDS = 2;

const burstStartTimesByPool = new WeakMap<pg.Pool, number>();

/** Returns the time since a call first found the queue of `pool` occupied, until it is empty again. */
function getBurstDurationMs(pool: pg.Pool): number {
  const startMs = burstStartTimesByPool.get(pool);
  if (startMs !== undefined) return performance.now() - startMs;
  burstStartTimesByPool.set(pool, performance.now());
  pool.on('release', function endBurst() {
    if (pool.waitingCount > 0) return;
    burstStartTimesByPool.delete(pool);
    pool.off('release', endBurst);
  });
  return 0;
}

/**
 * Rejects new work while too many queries wait for a connection. That queue grows whether the
 * database or the event loop is saturated, and drains as soon as the load ends.
 */
export function assertNotOverloaded(pool: pg.Pool): void {
  if (pool.waitingCount === 0) return;
  const isSustained = getBurstDurationMs(pool) > MAX_BURST_DURATION_MS;
  if (pool.waitingCount > WAITING_QUERY_LIMITS[isSustained ? 'sustained' : 'burst'])
    throw new ApiError('SERVICE_UNAVAILABLE', {retryAfterSeconds: RETRY_AFTER_SECONDS});
}
