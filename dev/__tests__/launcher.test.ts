import {endpoints, MINUTE_MS} from '@nowish/contract';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Agent, request} from 'undici';
import {createTestDatabase} from '../../server/__tests__/support/testDatabase';
import {waitUntil} from '../../server/__tests__/support/utils';
import {ApiUser} from '../api/ApiUser';
import {ServerConnection} from '../api/ServerConnection';
import {MONTEVIDEO_POSITION} from '../fakes/FakeDevice';
import {getSpkiFingerprint, readCertificate} from '../launcher/certificate';
import {
  createTemporaryDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
  runWithClient,
} from '../launcher/databaseUrl';
import {getCertificateDirectory, PROJECT_DIRECTORY} from '../launcher/paths';

jest.setTimeout(10 * MINUTE_MS);

// The run's teardown drops every database with this prefix.
const DATABASE_PREFIX = process.env.TEST_DATABASE_PREFIX!;
const dataDirectory = mkdtempSync(path.join(tmpdir(), 'nowish-launcher-'));
const cleanups: (() => unknown)[] = [];

afterEach(() => Promise.all(cleanups.splice(0).map(cleanUp => cleanUp())));
afterAll(() => rmSync(dataDirectory, {recursive: true, force: true}));

function startLauncher(environment: Record<string, string>) {
  const child = spawn('npm', ['run', 'dev'], {
    cwd: PROJECT_DIRECTORY,
    detached: true,
    env: {
      ...process.env,
      NODE_ENV: undefined,
      DATABASE_URL: replaceDatabaseName(getDatabaseUrl(), `${DATABASE_PREFIX}_launcher`),
      PORT: '0',
      DEV_HOST: '127.0.0.1',
      DEV_DATA_DIRECTORY: dataDirectory,
      BROWSER: 'none',
      ...environment,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk));
  // `close` follows the exit of every process that shares the output pipes.
  const result = once(child, 'close').then(([exitCode]) => ({exitCode, output}));
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;

  /** Signals the whole process group, as Ctrl-C in a terminal does. */
  function sendInterruptSignal() {
    if (!hasExited()) process.kill(-child.pid!, 'SIGINT');
    return result;
  }

  async function waitUntilReady() {
    await waitUntil(() => output.includes('Press Ctrl-C') || hasExited(), 9 * MINUTE_MS);
    const previewUrl = /running at (\S+)/.exec(output)?.[1];
    if (!previewUrl) throw new Error(`The launcher did not start:\n${output}`);
    return new URL(previewUrl);
  }

  cleanups.push(sendInterruptSignal);
  return {result, sendInterruptSignal, waitUntilReady};
}

/** Listens on a free port and closes every connection. */
async function occupyPort(port = 0) {
  const listener = createServer(socket => socket.destroy()).listen(port, '127.0.0.1');
  await once(listener, 'listening');
  cleanups.push(() => listener.close());
  return String((listener.address() as AddressInfo).port);
}

async function queryRows(databaseUrl: string, text: string) {
  return (await runWithClient(databaseUrl, client => client.query(text))).rows;
}

async function expectLaunchError(environment: Record<string, string>, expectedParts: string[]) {
  const {exitCode, output} = await startLauncher(environment).result;
  for (const part of expectedParts) expect(output).toContain(part);
  expect(output).not.toMatch(/^\s+at /m);
  expect(exitCode).toBe(1);
  return output;
}

it('names a port that is in use', async () => {
  const port = await occupyPort();

  await expectLaunchError({PORT: port}, [`Port ${port} is already in use`, 'PORT=']);
});

it('names an unreachable PostgreSQL server and gives a DATABASE_URL for each system', async () => {
  const port = await occupyPort();

  await expectLaunchError({DATABASE_URL: `postgres://127.0.0.1:${port}/nowish`}, [
    `PostgreSQL is unreachable at 127.0.0.1:${port}`,
    'Homebrew',
    'Debian',
    'Docker',
  ]);
});

it('names a role that PostgreSQL rejects, without printing its password', async () => {
  const url = Object.assign(new URL(getDatabaseUrl()), {
    username: DATABASE_PREFIX,
    password: 'secret-value',
  });

  const output = await expectLaunchError({DATABASE_URL: url.href}, [
    `rejected the login of role "${DATABASE_PREFIX}"`,
    'Homebrew',
  ]);

  expect(output).not.toContain('secret-value');
});

it('rejects the database of another application and leaves it unchanged', async () => {
  const databaseUrl = await createTemporaryDatabase(DATABASE_PREFIX);
  await queryRows(databaseUrl, 'create table invoices (id int)');

  await expectLaunchError({DATABASE_URL: databaseUrl}, ['has the tables of another application']);

  expect(await queryRows(databaseUrl, 'select relname from pg_stat_user_tables')).toEqual([
    {relname: 'invoices'},
  ]);
});

it('adds no demo data to a Nowish database that already has an account', async () => {
  const databaseUrl = await createTestDatabase({hasPlaceIndex: true});
  await queryRows(
    databaseUrl,
    `insert into users (email, created_at) values ('a@example.com', now())`,
  );
  const launcher = startLauncher({DATABASE_URL: databaseUrl});

  await launcher.waitUntilReady();

  expect((await launcher.sendInterruptSignal()).output).toContain('no demo data');
  expect(await queryRows(databaseUrl, 'select email from users')).toEqual([
    {email: 'a@example.com'},
  ]);
  expect(await queryRows(databaseUrl, `select id from places where id like 'osm:%'`)).toEqual([]);
});

it('creates a missing database, serves the API and the preview, opens Chromium and stops on Ctrl-C', async () => {
  const chromiumPath = path.join(dataDirectory, 'chromium.sh');
  const argumentsPath = `${chromiumPath}.arguments`;
  writeFileSync(chromiumPath, '#!/bin/sh\necho "$@" > "$0.tmp" && mv "$0.tmp" "$0.arguments"', {
    mode: 0o755,
  });
  const launcher = startLauncher({
    CHROMIUM_PATH: chromiumPath,
    DISPLAY: 'unused',
    BROWSER: 'chromium',
  });

  const previewUrl = await launcher.waitUntilReady();

  const {ca, cert} = (await readCertificate(getCertificateDirectory(dataDirectory)))!;
  const connection = new ServerConnection(previewUrl.origin, ca);
  const user = new ApiUser(connection, await connection.signIn('ava@nowish.test'));
  const plans = await user.call(endpoints.listNearbyPlans, {query: MONTEVIDEO_POSITION});
  expect(plans.items.length).toBeGreaterThan(25);
  const page = await request(previewUrl, {dispatcher: new Agent({connect: {ca}})});
  expect(await page.body.text()).toContain('<title>Nowish preview</title>');
  await waitUntil(() => existsSync(argumentsPath));
  expect(readFileSync(argumentsPath, 'utf8').trim().split(' ')).toEqual(
    expect.arrayContaining([
      `--ignore-certificate-errors-spki-list=${getSpkiFingerprint(cert)}`,
      previewUrl.href,
    ]),
  );

  const {output} = await launcher.sendInterruptSignal();

  expect(output).toContain('ava@nowish.test');
  expect(output.trimEnd()).toMatch(/Stopped\.$/);
  await expect(occupyPort(Number(previewUrl.port))).resolves.toBe(previewUrl.port);
});
