import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import {MINUTE_MS} from '@nowish/contract';
import {
  createTemporaryDatabase,
  getDatabaseUrl,
  getMaintenanceUrl,
  replaceDatabaseName,
  runWithClient,
} from '../../../dev/launcher/databaseUrl';
import {createDatabase} from '../../src/db/database';
import {assertDatabaseMigrated} from '../../src/db/migrator';
import {createPool} from '../../src/db/pool';

// The global teardown drops every database with this prefix.
const DATABASE_PREFIX = process.env.TEST_DATABASE_PREFIX!;

function runMigrateCommand(databaseUrl: string) {
  return promisify(execFile)('npm', ['run', '--silent', 'migrate'], {
    cwd: path.join(__dirname, '../..'),
    env: {...process.env, DATABASE_URL: databaseUrl},
  });
}

it(
  'migrates an empty database when two commands start together',
  async () => {
    const databaseUrl = await createTemporaryDatabase(DATABASE_PREFIX);
    const database = createDatabase(createPool(databaseUrl));
    try {
      await expect(assertDatabaseMigrated(database)).rejects.toThrow('npm run migrate');

      await Promise.all([runMigrateCommand(databaseUrl), runMigrateCommand(databaseUrl)]);

      await expect(assertDatabaseMigrated(database)).resolves.toBeUndefined();
      expect(
        await database.selectFrom('cities').select('name').where('id', '=', 3441575).execute(),
      ).toEqual([{name: 'Montevideo'}]);
    } finally {
      await database.destroy();
    }
  },
  5 * MINUTE_MS,
);

it('exits with status 1 for a database that is not UTF8', async () => {
  const databaseName = `${DATABASE_PREFIX}_latin1`;
  await runWithClient(getMaintenanceUrl(), client =>
    client.query(`create database ${databaseName} template template0 encoding 'LATIN1' locale 'C'`),
  );

  await expect(
    runMigrateCommand(replaceDatabaseName(getDatabaseUrl(), databaseName)),
  ).rejects.toMatchObject({code: 1, stderr: expect.stringContaining('must be UTF8, found LATIN1')});
});
