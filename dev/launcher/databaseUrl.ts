import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import pg from 'pg';
import {LaunchError} from './LaunchError';
import {readSetting} from './settings';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/nowish_dev';
const MAINTENANCE_DATABASE = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

const INVALID_AUTHORIZATION_CLASS = '28';
const INVALID_CATALOG_NAME = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

const SETUP_INSTRUCTIONS = `Nowish needs PostgreSQL 15 or later and a role with CREATEDB.
Set DATABASE_URL in the environment, or in a .env file in the project root:

  Homebrew  brew install postgresql@17 && brew services start postgresql@17
            DATABASE_URL=${DEFAULT_DATABASE_URL}

  Debian    sudo apt install postgresql
            sudo -u postgres psql -c "CREATE ROLE nowish LOGIN CREATEDB PASSWORD 'nowish'"
            DATABASE_URL=postgres://nowish:nowish@127.0.0.1:5432/nowish_dev

  Docker    docker run -d -p 127.0.0.1:5432:5432 -e POSTGRES_PASSWORD=nowish postgres:17
            DATABASE_URL=postgres://postgres:nowish@127.0.0.1:5432/nowish_dev`;

function createSetupError(message: string, cause?: unknown): LaunchError {
  return new LaunchError(`${message}\n\n${SETUP_INSTRUCTIONS}`, {cause});
}

/** Returns `DATABASE_URL` or its default. As in `psql`, the role defaults to the system user. */
export function getDatabaseUrl(): string {
  const setting = readSetting('DATABASE_URL') ?? DEFAULT_DATABASE_URL;
  const url = URL.canParse(setting) ? new URL(setting) : null;
  if (!url || !/^postgres(ql)?:$/.test(url.protocol) || url.pathname.length < 2) {
    throw createSetupError('DATABASE_URL must have the form postgres://role:password@host/name.');
  }
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURI(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Returns the URL of the database from which others on the same server are created and dropped. */
export function getMaintenanceUrl(databaseUrl = getDatabaseUrl()): string {
  return replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE);
}

function describeConnectionError(client: pg.Client, error: NodeJS.ErrnoException): string {
  const address = `${client.host}:${client.port}`;
  // pg raises the SASL error itself, without a code, when the URL lacks a required password.
  if (error.message.startsWith('SASL')) {
    return `PostgreSQL at ${address} rejected the login of role "${client.user}": it needs a password.`;
  }
  return error.code?.startsWith(INVALID_AUTHORIZATION_CLASS)
    ? `PostgreSQL at ${address} rejected the login of role "${client.user}": ${error.message}.`
    : `PostgreSQL is unreachable at ${address}: ${error.message || error.code}.`;
}

/** Runs `callback` on a new connection. Throws a `LaunchError` when the connection fails. */
export async function runWithClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error: NodeJS.ErrnoException) => {
      throw createSetupError(describeConnectionError(client, error), error);
    });
    return await callback(client);
  } finally {
    await client.end();
  }
}

function hasSqlState(error: unknown, sqlState: string): boolean {
  return error instanceof pg.DatabaseError && error.code === sqlState;
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  await runWithClient(getMaintenanceUrl(databaseUrl), client =>
    client.query(statement).catch((error: Error) => {
      if (!hasSqlState(error, INSUFFICIENT_PRIVILEGE)) throw error;
      throw createSetupError(`PostgreSQL rejected role "${client.user}": ${error.message}.`, error);
    }),
  );
}

export async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  try {
    return await runWithClient(databaseUrl, () => Promise.resolve(true));
  } catch (error) {
    if (error instanceof LaunchError && hasSqlState(error.cause, INVALID_CATALOG_NAME))
      return false;
    throw error;
  }
}

export async function createDatabase(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const databaseName = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${databaseName} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

/** Creates a database with a random name on the server of `DATABASE_URL`, and returns its URL. */
export async function createTemporaryDatabase(
  namePrefix: string,
  templateName?: string,
): Promise<string> {
  const databaseName = `${namePrefix}_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabase(databaseUrl, templateName);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`,
  );
}
