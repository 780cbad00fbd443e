import type pg from 'pg';
import {checkDatabaseExists, createDatabase, getDatabaseName, runWithClient} from './databaseUrl';
import {LaunchError} from './LaunchError';

/** An empty schema whose presence records that the launcher first found the database without data. */
const MARKER_SCHEMA = 'nowish_demo';
const NOWISH_TABLES = ['users', 'plans', 'code_challenges'];

async function hasRows(client: pg.Client, query: string): Promise<boolean> {
  const {rowCount} = await client.query(`${query} limit 1`);
  return rowCount === 1;
}

/**
 * Creates the database if it is missing, and returns whether demo data may be added to it.
 * Throws a `LaunchError`, without changing anything, for the database of another application.
 */
export async function claimDatabase(databaseUrl: string): Promise<boolean> {
  if (!(await checkDatabaseExists(databaseUrl))) await createDatabase(databaseUrl);
  return runWithClient(databaseUrl, async client => {
    if (await hasRows(client, `select from pg_namespace where nspname = '${MARKER_SCHEMA}'`))
      return true;

    const {rows} = await client.query<{tablename: string}>(
      `select tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
    );
    if (rows.length > 0) {
      if (!NOWISH_TABLES.every(name => rows.some(row => row.tablename === name))) {
        throw new LaunchError(
          `Database "${getDatabaseName(databaseUrl)}" has the tables of another application. ` +
            'Name a new or empty database in DATABASE_URL.',
        );
      }
      if (await hasRows(client, 'select from users')) return false;
    }
    await client.query(`create schema ${MARKER_SCHEMA}`);
    return true;
  });
}
