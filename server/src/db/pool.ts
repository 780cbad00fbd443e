import {SECOND_MS} from '@nowish/contract';
import pg from 'pg';
import type {Config} from '../config';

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

const SESSION_SETTINGS: pg.PoolConfig = {
  statement_timeout: STATEMENT_TIMEOUT_MS,
  idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  // JIT compilation takes longer than any statement of a request.
  options: '-c jit=off',
};

/** A transaction-mode pooler changes the session between transactions, so no statement may keep a name. */
class UnnamedStatementClient extends pg.Client {
  // The overloads of `query` differ only in the arguments that are passed on unchanged.
  override query(query: unknown, ...otherArguments: unknown[]): never {
    const unnamedQuery = typeof query === 'object' ? {...query, name: undefined} : query;
    return super.query(unnamedQuery as pg.QueryConfig, ...(otherArguments as [])) as never;
  }
}

/**
 * Creates a pool that fails within seconds when PostgreSQL is unreachable, silent or blocked. With
 * `databaseListenerUrl`, `databaseUrl` names a pooler, which rejects session settings.
 */
export function createServerPool(
  config: Pick<Config, 'databaseUrl' | 'databaseListenerUrl' | 'databasePoolSize'>,
): pg.Pool {
  return createPool(config.databaseUrl, {
    max: config.databasePoolSize,
    pipeline: true,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    // The client-side timeout covers a server that cannot report its own.
    query_timeout: STATEMENT_TIMEOUT_MS + SECOND_MS / 2,
    ...(config.databaseListenerUrl ? {Client: UnnamedStatementClient} : SESSION_SETTINGS),
  });
}
