import {execFile} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir, userInfo} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {DAY_MS, endpoints} from '@nowish/contract';
import {createNode, encodeOsmFile} from '../places/osmFixture';
import {createTestPlan, createTestUser, MONTEVIDEO, setUpTestServer} from '../support';
import {fetchLinkToken} from './moderationRequests';

const server = setUpTestServer();
let directory: string;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'nowish-admin-'));
});
afterAll(() => rm(directory, {recursive: true}));

function runAdminWithEnvironment(environment: object, ...args: string[]) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/cli/admin.ts', ...args], {
    cwd: path.resolve(__dirname, '../..'),
    env: {
      ...process.env,
      DATABASE_URL: server.environment.DATABASE_URL,
      INIT_CWD: directory,
      ...environment,
    },
  });
}

function runAdmin(...args: string[]) {
  return runAdminWithEnvironment({}, ...args);
}

it('connects as the system user when DATABASE_URL has no role', async () => {
  const url = Object.assign(new URL(server.environment.DATABASE_URL), {username: '', password: ''});
  const environment = {DATABASE_URL: url.href, PGUSER: undefined, USER: undefined};

  // Where the system user has no role, PostgreSQL rejects it by name.
  const {stdout, stderr} = await runAdminWithEnvironment(environment, 'stats').catch(
    error => error,
  );

  expect(stdout + stderr).toMatch(new RegExp(`^Week |"${userInfo().username}"`));
});

it('appoints a moderator by an address in any case and script, and reports a repeat as no change', async () => {
  const user = await createTestUser(server, {email: 'mona@xn--espaa-rta.example'});

  await runAdmin('appoint-moderator', 'Mona@España.example');

  expect((await user.call(endpoints.listReports)).status).toBe(200);
  expect((await runAdmin('appoint-moderator', user.email)).stdout).toBe(
    'No change: mona@xn--espaa-rta.example is a moderator.\n',
  );
});

it('exits with status 1 for an unknown address', async () => {
  await expect(runAdmin('lift-suspension', 'unknown@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account has the email address unknown@example.com'),
  });
});

it('imports a file whose path is relative to INIT_CWD', async () => {
  const file = encodeOsmFile([[createNode(1, 60, 25, {amenity: 'cafe', name: 'Aalto'})]]);
  await writeFile(path.join(directory, 'town.osm.pbf'), file);

  const {stdout, stderr} = await runAdmin('import-places', 'town.osm.pbf');

  expect(stdout).toBe('Added or updated: 1 places, 0 streets, 0 addresses\n');
  expect(stderr).toContain('100%');
});

it('prints weekly totals by city', async () => {
  await server.context.pool.query(`
    insert into cities (id, name, country_code, lat, lng, time_zone, population)
    values (1, 'Montevideo', 'UY', -34.9, -56.2, 'America/Montevideo', 1000000)`);
  server.clock.advance(7 * DAY_MS);
  const host = await createTestUser(server, {lastLocation: MONTEVIDEO});
  const friend = await createTestUser(server);
  await createTestPlan(host);
  const token = await fetchLinkToken(host, {planId: (await createTestPlan(host)).id});
  await friend.fetchBody(endpoints.acceptInvitation, {params: {token}});

  const {stdout} = await runAdmin('stats');

  const rows = stdout.split('\n').map(line => line.split(/ {2,}/).slice(1));
  expect(rows.slice(0, 4)).toEqual([
    ['City', 'New members', 'Active members', 'Plans', 'With a joiner', 'Joins by link'],
    ['All', '2', '2', '2', '50%', '1'],
    ['Montevideo, UY', '1', '2', '2', '50%', '1'],
    ['Unknown', '1', '0', '0', '-', '0'],
  ]);
});
