import {Migrator} from 'kysely';
import type {Database} from './database';
import {migrations} from './migrations';

export function createMigrator(database: Database): Migrator {
  return new Migrator({db: database, provider: {getMigrations: () => Promise.resolve(migrations)}});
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
