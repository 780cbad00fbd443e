import type pg from 'pg';
import {jobs} from './jobs';
import {installJobQueues} from './jobs/jobQueue';
import {correctTimeZones} from './modules/places/correctTimeZones';
import {loadPlaceIndex} from './modules/places/loadPlaceIndex';
import {rebuildUserSearchTerms} from './modules/users/searchTerms';
import {createDatabase, createDatabaseUnavailableError} from './db/database';
import {applyMigrations} from './db/migrator';
import {createPool} from './db/pool';

async function assertUtf8Encoding(pool: pg.Pool): Promise<void> {
  const {rows} = await pool.query<{server_encoding: string}>('show server_encoding');
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8') {
    throw new Error(
      `The database encoding must be UTF8, found ${encoding}. ` +
        'Create the database with: createdb --encoding=UTF8 --template=template0 <name>',
    );
  }
}

/** Creates or upgrades the tables and the job queues. */
export async function migrateSchema(pool: pg.Pool): Promise<void> {
  await assertUtf8Encoding(pool);
  await applyMigrations(createDatabase(pool));
  await installJobQueues(pool, jobs);
}

/** Migrates the schema and updates the derived data. Idempotent; concurrent calls run serially. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl);
  const lockClient = await pool.connect().catch((error: unknown) => {
    throw createDatabaseUnavailableError(error);
  });
  try {
    // Closing the connection releases this session-level lock.
    await lockClient.query(`select pg_advisory_lock(hashtext('nowish'), hashtext('migrate'))`);
    await migrateSchema(pool);
    await loadPlaceIndex(pool);
    await rebuildUserSearchTerms(createDatabase(pool));
    await correctTimeZones(createDatabase(pool));
  } finally {
    lockClient.release();
    await pool.end();
  }
}
