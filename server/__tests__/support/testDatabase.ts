import {
  checkDatabaseExists,
  createTemporaryDatabase,
  getDatabaseName,
  getDatabaseUrl,
  getMaintenanceUrl,
  replaceDatabaseName,
  runWithClient,
} from '../../../dev/launcher/databaseUrl';
import {migrateSchema} from '../../src/migrateDatabase';
import {createPool} from '../../src/db/pool';
import {loadPlaceIndex} from '../../src/modules/places/loadPlaceIndex';

const DATABASE_PREFIX = process.env.TEST_DATABASE_PREFIX!;

async function createMigratedDatabase(hasPlaceIndex: boolean) {
  const databaseUrl = await createTemporaryDatabase(DATABASE_PREFIX);
  const pool = createPool(databaseUrl);
  try {
    await migrateSchema(pool);
    if (hasPlaceIndex) await loadPlaceIndex(pool);
  } finally {
    await pool.end();
  }
  return getDatabaseName(databaseUrl);
}

/** Clones a migrated template, which the first suite of a run to need it builds. Returns the URL. */
export async function createTestDatabase({hasPlaceIndex = false} = {}) {
  const templateName = `${DATABASE_PREFIX}_${hasPlaceIndex ? 'places' : 'schema'}`;
  await runWithClient(getMaintenanceUrl(), async client => {
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    if (await checkDatabaseExists(replaceDatabaseName(getDatabaseUrl(), templateName))) return;
    const databaseName = await createMigratedDatabase(hasPlaceIndex);
    await client.query(`alter database ${databaseName} rename to ${templateName}`);
  });
  return createTemporaryDatabase(DATABASE_PREFIX, templateName);
}
