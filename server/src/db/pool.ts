import {SECOND_MS} from '@nowish/contract';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 4 * SECOND_MS;
const STATEMENT_TIMEOUT_MS = 4 * SECOND_MS;
const IDLE_TRANSACTION_TIMEOUT_MS = 30 * SECOND_MS;
const IDLE_CONNECTION_TIMEOUT_MS = 60 * SECOND_MS;

function ignoreError(): void {}

/** Creates a pool whose statements have no timeout, for migrations and operator commands. */
export function createPool(databaseUrl: string, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    application_name: 'nowish',
    keepAlive: true,
    ...options,
  });
  // A terminated connection emits `error`, which ends the process unless it has a listener. The
  // pool discards that connection, and any query on it rejects with the same error.
  pool.on('error', ignoreError);
  pool.on('connect', client => client.on('error', ignoreError));
  return pool;
}

/** Creates a pool that fails within seconds when PostgreSQL is unreachable, silent or blocked. */
export function createServerPool(databaseUrl: string, size: number): pg.Pool {
  return createPool(databaseUrl, {
    max: size,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // The client-side timeout covers a server that cannot report its own.
    query_timeout: STATEMENT_TIMEOUT_MS + SECOND_MS / 2,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // JIT compilation takes longer than any statement of a request.
    options: '-c jit=off',
  });
}
