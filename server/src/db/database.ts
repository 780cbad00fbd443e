import {
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import {DependencyUnavailableError} from '../errors';
import {corkConnection} from './pipeline';
import {RowMappingPlugin} from './RowMappingPlugin';
import {findStatement} from './statement';
import type {Tables} from './tables';

/** A `Transaction` is also a `Database`, so a query function that takes this type accepts both. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

// Connection exception, insufficient resources, operator intervention (which includes the
// statement timeout), a read-only standby and the idle transaction timeout.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|25006|25P03)/;
export const PUBLISH_FUNCTION_NAME = 'publish_event';
const TRANSACTION_COMMANDS = ['begin', 'commit', 'rollback'];

const rowMappingPlugin = new RowMappingPlugin();

export function createDatabaseUnavailableError(cause: unknown): DependencyUnavailableError {
  return new DependencyUnavailableError('PostgreSQL', cause);
}

function isStatementError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
}

/** Checks out a client that names and pipelines prepared statements, and reports outages as such. */
async function acquireClient(
  pool: pg.Pool,
  onPublication?: () => void,
): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: unknown) => {
    throw createDatabaseUnavailableError(error);
  });
  let connectionError: DependencyUnavailableError | undefined;
  let isInTransaction = false;
  let hasPublished = false;
  const pipelinedQueries: Promise<unknown>[] = [];

  async function sendQuery(text: string, values: unknown[]): Promise<Partial<pg.QueryResult>> {
    const {name, isPipelined = text === 'begin'} = findStatement(text) ?? {};
    const isCommand = TRANSACTION_COMMANDS.includes(text);
    if (isCommand) isInTransaction = text === 'begin';
    const isAwaitedLater = isPipelined && isInTransaction && client.pipeline;
    if (isAwaitedLater) corkConnection(client);
    const query = isCommand
      ? client.query(text)
      : client.query({name, text, rowMode: 'array'}, values);
    // Only the first rejection is thrown, because it causes the others.
    query.catch(() => {});
    if (isAwaitedLater) {
      pipelinedQueries.push(query);
      return {};
    }
    for (const earlierQuery of pipelinedQueries.splice(0))
      if (text !== 'rollback') await earlierQuery;
    const result = await query;
    // The result of several statements, as in a migration, is an array.
    return Array.isArray(result) ? {} : rowMappingPlugin.mapResult(result);
  }

  async function executeQuery(text: string, values: unknown[]): Promise<Partial<pg.QueryResult>> {
    // A ROLLBACK on a silent connection would wait for a second timeout. Closing it rolls back.
    if (connectionError) throw connectionError;
    hasPublished ||= text.includes(PUBLISH_FUNCTION_NAME);
    try {
      return await sendQuery(text, values);
    } catch (error) {
      if (isStatementError(error)) throw error;
      connectionError = createDatabaseUnavailableError(error);
      throw connectionError;
    }
  }

  return {
    // The cursor overload is unused, because the dialect is configured without a cursor class.
    query: executeQuery as unknown as PostgresPoolClient['query'],
    release(shouldDestroy) {
      client.release(connectionError ?? shouldDestroy);
      if (hasPublished) onPublication?.();
    },
  };
}

/** The caller owns `pool` and ends it. `onPublication` follows a transaction that may have published an event. */
export function createDatabase(pool: pg.Pool, onPublication?: () => void): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: {connect: () => acquireClient(pool, onPublication), end: () => pool.end()},
    }),
    plugins: [rowMappingPlugin],
  });
}
