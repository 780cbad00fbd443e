import {InvalidArgumentError, program} from 'commander';
import {systemClock} from '../clock';
import {loadDatabaseUrl} from '../config';
import {createDatabase, type Database} from '../db/database';
import {assertDatabaseMigrated} from '../db/migrator';
import {createPool} from '../db/pool';
import {applyOperatorAction, type OperatorAction} from '../modules/moderation/operatorActions';
import {registerPlaceCommands} from './placeCommands';
import {printStats} from './printStats';
import {runCommand} from './runCommand';
import {sendTestMail} from './sendTestMail';

const MAX_WEEK_COUNT = 520;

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

function parseWeekCount(text: string): number {
  const weekCount = Number(text);
  if (!Number.isInteger(weekCount) || weekCount < 1 || weekCount > MAX_WEEK_COUNT)
    throw new InvalidArgumentError(`It must be an integer from 1 to ${MAX_WEEK_COUNT}.`);
  return weekCount;
}

program
  .name('admin')
  .description('Operator commands. Each but send-test-mail needs only DATABASE_URL.')
  .showHelpAfterError();

registerPlaceCommands(program, runWithDatabase);

program
  .command('stats')
  .description('print weekly totals of members, plans and joins, by city too')
  .option('--weeks <count>', 'number of weeks, the current one included', parseWeekCount, 8)
  .action(({weeks}: {weeks: number}) =>
    runWithDatabase(database => printStats(database, weeks, systemClock.now())),
  );

program
  .command('send-test-mail')
  .description(
    'send a mail and print the reply of the relay; needs SMTP_URL, MAIL_FROM and PUBLIC_URL',
  )
  .argument('<address>', 'email address of the recipient')
  .action(sendTestMail);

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
