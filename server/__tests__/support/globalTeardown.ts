import {
  dropDatabase,
  getMaintenanceUrl,
  replaceDatabaseName,
  runWithClient,
} from '../../../dev/launcher/databaseUrl';

/** Drops the templates, and the database of any suite that did not finish. */
export default async function tearDownTestRun() {
  const maintenanceUrl = getMaintenanceUrl();
  const {rows} = await runWithClient(maintenanceUrl, client =>
    client.query('select datname from pg_database where starts_with(datname, $1)', [
      process.env.TEST_DATABASE_PREFIX,
    ]),
  );
  for (const {datname} of rows) await dropDatabase(replaceDatabaseName(maintenanceUrl, datname));
}
