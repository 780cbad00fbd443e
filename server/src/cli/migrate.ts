import {loadDatabaseUrl} from '../config';
import {migrateDatabase} from '../migrateDatabase';
import {runCommand} from './runCommand';

runCommand(async () => {
  const databaseUrl = loadDatabaseUrl(process.env);
  console.log('Applying migrations and loading the city and place index…');
  await migrateDatabase(databaseUrl);
  console.log('The database is up to date.');
});
