import {Migrator} from 'kysely';
import type {Database} from './database';
import {migrations} from './migrations';

export function createMigrator(database: Database): Migrator {
  return new Migrator({db: database, provider: {getMigrations: () => Promise.resolve(migrations)}});
}

/**
 * Commits each pending migration separately. `migrateToLatest` would hold the table locks of all of
 * them in one transaction, which deadlocks with the requests of running instances.
 */
export async function applyMigrations(database: Database): Promise<void> {
  const migrator = createMigrator(database);
  for (;;) {
    const {error, results = []} = await migrator.migrateUp();
    if (error) throw error as Error;
    if (results.length === 0) return;
  }
}

export async function assertDatabaseMigrated(database: Database): Promise<void> {
  const pendingNames = (await createMigrator(database).getMigrations())
    .filter(migration => !migration.executedAt)
    .map(migration => migration.name);
  if (pendingNames.length > 0) {
    throw new Error(
      `Migrations are pending (${pendingNames.join(', ')}). Run "npm run migrate -w server", or migrate.js of a production build`,
    );
  }
}
