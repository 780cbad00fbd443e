import {
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import {DependencyUnavailableError} from '../errors';
import {RowMappingPlugin} from './RowMappingPlugin';
import {getStatementName} from './statement';
import type {Tables} from './tables';

/** A `Transaction` is also a `Database`, so a query function that takes this type accepts both. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

// Connection exception, insufficient resources, operator intervention (which includes the
// statement timeout), a read-only standby and the idle transaction timeout.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|25006|25P03)/;

const rowMappingPlugin = new RowMappingPlugin();

export function createDatabaseUnavailableError(cause: unknown): DependencyUnavailableError {
  return new DependencyUnavailableError('PostgreSQL', cause);
}

function isStatementError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
}

/** Checks out a client that names prepared statements and reports outages as such. */
async function acquireClient(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: unknown) => {
    throw createDatabaseUnavailableError(error);
  });
  let connectionError: DependencyUnavailableError | undefined;
  let isBeginPending = false;

  /** Defers BEGIN, which shares the round trip of a first statement that has no parameters. */
  async function sendQuery(text: string, values: unknown[]): Promise<Partial<pg.QueryResult>> {
    if (text === 'begin') {
      isBeginPending = true;
      return {};
    }
    const isBeginShared = isBeginPending && values.length === 0;
    if (isBeginPending && !isBeginShared) await client.query('begin');
    isBeginPending = false;
    const query = isBeginShared ? {text: `begin; ${text}`} : {name: getStatementName(text), text};
    // The result of several statements is an array.
    const result = [await client.query({rowMode: 'array', ...query}, values)].flat().at(-1);
    return result ? rowMappingPlugin.mapResult(result) : {};
  }

  async function executeQuery(text: string, values: unknown[]): Promise<Partial<pg.QueryResult>> {
    // A ROLLBACK on a silent connection would wait for a second timeout. Closing it rolls back.
    if (connectionError) throw connectionError;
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
    release: shouldDestroy => client.release(connectionError ?? shouldDestroy),
  };
}

/** The caller owns `pool` and ends it. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: {connect: () => acquireClient(pool), end: () => pool.end()},
    }),
    plugins: [rowMappingPlugin],
  });
}
