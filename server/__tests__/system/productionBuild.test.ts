import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {cp, mkdir, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {endpoints} from '@nowish/contract';
import {createTemporaryDatabase} from '../../../dev/launcher/databaseUrl';
import {signInByMail} from '../auth/authFlow';
import {SocketRecorder} from '../realtime/SocketRecorder';
import {
  connectSocket,
  createTestPlan,
  SERVER_DIRECTORY,
  setUpTestServer,
  startServerProcess,
  TestClient,
  type ServerProcess,
} from '../support';
import {uploadTestPhoto} from '../support/testPhoto';

// The default `MEDIA_DIRECTORY` of a server that runs in the output directory.
const STORED_PHOTO_PATH = path.join(SERVER_DIRECTORY, 'dist/media', `${randomUUID()}.jpg`);

const server = setUpTestServer();
const serverProcesses: ServerProcess[] = [];
let directory: string;

function runCommand([file, ...commandArguments]: string[], environment = {}, cwd = directory) {
  return promisify(execFile)(file, commandArguments, {cwd, env: {...process.env, ...environment}});
}

async function createEmptyStorage(name: string) {
  return {
    DATABASE_URL: await createTemporaryDatabase(process.env.TEST_DATABASE_PREFIX!),
    MEDIA_DIRECTORY: path.join(directory, name),
  };
}

async function migrateAndStart(environment: Record<string, string>) {
  await runCommand([process.execPath, 'migrate.js'], environment);
  const command = [process.execPath, '--enable-source-maps', 'main.js'];
  const serverProcess = await startServerProcess(server, {command, directory, environment});
  serverProcesses.push(serverProcess);
  return serverProcess;
}

beforeAll(async () => {
  server.clock.setTime(Date.now());
  directory = await mkdtemp(path.join(tmpdir(), 'nowish-build-'));
  await mkdir(path.dirname(STORED_PHOTO_PATH), {recursive: true});
  await writeFile(STORED_PHOTO_PATH, 'photo');
  await runCommand(['npm', 'run', 'build'], {}, SERVER_DIRECTORY);
  await cp(path.join(SERVER_DIRECTORY, 'dist'), directory, {recursive: true});
  await runCommand([
    'npm',
    'ci',
    '--omit=dev',
    '--ignore-scripts',
    '--prefer-offline',
    '--no-audit',
  ]);
});

afterAll(async () => {
  await Promise.all(serverProcesses.map(({stopProcess}) => stopProcess()));
  await rm(directory, {recursive: true, force: true});
  await rm(STORED_PHOTO_PATH, {force: true});
});

it('keeps the photos in its output directory', async () => {
  expect(await readFile(STORED_PHOTO_PATH, 'utf8')).toBe('photo');
});

it('installs no build tool and no package of the app', () => {
  const isInstalled = (name: string) => existsSync(path.join(directory, 'node_modules', name));

  expect(
    ['fastify', 'tsx', 'esbuild', 'typescript', 'react-native', '@nowish'].filter(isInstalled),
  ).toEqual(['fastify']);
});

it('serves an empty database outside the checkout, and then a restored backup of it', async () => {
  const storage = await createEmptyStorage('media');
  const original = await migrateAndStart(storage);
  const {accessToken, user} = await signInByMail(original.instance);
  const client = new TestClient(original.instance, accessToken);
  await client.fetchBody(endpoints.updateCurrentUser, {
    body: {displayName: 'Ava', cityId: '3441575'},
  });
  const params = {planId: (await createTestPlan(client)).id};
  const recorder = new SocketRecorder(await connectSocket(original.instance, accessToken));
  const {message} = await recorder.sendMessage({
    ...params,
    photoUrl: await uploadTestPhoto(client),
  });
  const photo = await client.sendRequest('GET', message.photoUrl);
  await runCommand([process.execPath, 'admin.js', 'appoint-moderator', user.email], storage);

  const restoredStorage = await createEmptyStorage('restored-media');
  await runCommand(['pg_dump', '--format=custom', '--file=database.dump', storage.DATABASE_URL]);
  await cp(storage.MEDIA_DIRECTORY, restoredStorage.MEDIA_DIRECTORY, {recursive: true});
  expect(await original.stopProcess()).toBe(0);
  await runCommand([
    'pg_restore',
    '--no-owner',
    '--exit-on-error',
    `--dbname=${restoredStorage.DATABASE_URL}`,
    'database.dump',
  ]);
  const restored = new TestClient((await migrateAndStart(restoredStorage)).instance, accessToken);

  expect(await restored.fetchBody(endpoints.getCurrentUser)).toMatchObject({
    city: {name: 'Montevideo'},
    isModerator: true,
  });
  expect((await restored.fetchBody(endpoints.listMessages, {params})).items).toEqual([message]);
  expect(await restored.sendRequest('GET', message.photoUrl)).toMatchObject({
    status: 200,
    bytes: photo.bytes,
  });
  expect(await createTestPlan(restored)).toMatchObject({goingCount: 1});
});
