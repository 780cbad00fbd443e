import {program} from 'commander';
import {systemClock} from '../clock';
import {loadDatabaseUrl} from '../config';
import {createDatabase, type Database} from '../db/database';
import {assertDatabaseMigrated} from '../db/migrator';
import {createPool} from '../db/pool';
import {applyOperatorAction, type OperatorAction} from '../modules/moderation/operatorActions';
import {runPlaceImport} from './runPlaceImport';
import {runCommand} from './runCommand';

const ACCOUNT_COMMANDS: {action: OperatorAction; description: string; finalState: string}[] = [
  {
    action: 'appoint_moderator',
    description: 'give an account access to the report queue',
    finalState: 'is a moderator',
  },
  {
    action: 'revoke_moderator',
    description: 'end the access of an account to the report queue',
    finalState: 'is not a moderator',
  },
  {
    action: 'lift_suspension',
    description: 'let a suspended account sign in again',
    finalState: 'is not suspended',
  },
];

async function runWithDatabase(callback: (database: Database) => Promise<void>): Promise<void> {
  const pool = createPool(loadDatabaseUrl(process.env));
  try {
    const database = createDatabase(pool);
    await assertDatabaseMigrated(database);
    await callback(database);
  } finally {
    await pool.end();
  }
}

program
  .name('admin')
  .description('Operator commands. Each needs only DATABASE_URL.')
  .showHelpAfterError();

program
  .command('import-places')
  .description('add or update venues from an OpenStreetMap extract')
  .argument('<file>', 'path of an .osm.pbf file')
  .action((filePath: string) => runWithDatabase(database => runPlaceImport(database, filePath)));

for (const {action, description, finalState} of ACCOUNT_COMMANDS) {
  program
    .command(action.replace('_', '-'))
    .description(description)
    .argument('<email>', 'email address of the account')
    .action((email: string) =>
      runWithDatabase(async database => {
        const isChanged = await applyOperatorAction(database, action, email, systemClock.now());
        console.log(`${isChanged ? 'Updated' : 'No change'}: ${email} ${finalState}.`);
      }),
    );
}

runCommand(() => program.parseAsync());
