import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {chmod, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {endpoints} from '@nowish/contract';
import pg from 'pg';
import {runWithClient} from '../../../dev/launcher/databaseUrl';
import {findAvailablePort} from '../../../dev/launcher/port';
import {connectRecorder} from '../realtime/SocketRecorder';
import {
  countByStatus,
  createTestPlan,
  createTestUsers,
  startTestInstance,
  startTestServer,
  waitUntil,
  type TestServer,
} from '../support';

const instances: TestServer[] = [];
let server: TestServer;
let directory: string;
let pooler: ChildProcess | undefined;

/** Two server connections serve ten client connections, so consecutive transactions change session. */
async function startPgBouncer(databaseUrl: string) {
  const {host, port, user, password, database} = new pg.Client(databaseUrl);
  const listenPort = await findAvailablePort('127.0.0.1', 0);
  const configPath = path.join(directory, 'pgbouncer.ini');
  const configLines = [
    '[databases]',
    `nowish = host=${host} port=${port} dbname=${database} user=${user} ${password ? `password=${password}` : ''}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${listenPort}`,
    'unix_socket_dir =',
    'auth_type = any',
    'pool_mode = transaction',
    'default_pool_size = 2',
    'server_round_robin = 1',
    ...(process.getuid?.() === 0 ? ['user = nobody'] : []),
  ];
  await writeFile(configPath, configLines.join('\n'));
  const env = {PATH: `${process.env.PATH}:/usr/sbin`};
  pooler = spawn('pgbouncer', ['--quiet', configPath], {env, stdio: 'inherit'});
  await once(pooler, 'spawn');
  const poolerUrl = `postgres://nowish@127.0.0.1:${listenPort}/nowish`;
  await waitUntil(() =>
    runWithClient(poolerUrl, client => client.query('select')).catch(() => null),
  );
  return poolerUrl;
}

beforeAll(async () => {
  server = await startTestServer();
  directory = await mkdtemp(path.join(tmpdir(), 'nowish-pooler-'));
  await chmod(directory, 0o755);
  const environment = {
    DATABASE_URL: await startPgBouncer(server.environment.DATABASE_URL),
    DATABASE_LISTENER_URL: server.environment.DATABASE_URL,
  };
  while (instances.length < 2)
    instances.push(await startTestInstance(server, {environment, hasWorkers: true}));
});

afterAll(async () => {
  await Promise.all(instances.map(instance => instance.close()));
  if (pooler?.kill('SIGKILL')) await once(pooler, 'exit');
  await Promise.all([server.close(), rm(directory, {recursive: true})]);
});

it('serves racing joins and delivers a message across two instances behind PgBouncer', async () => {
  const users = await createTestUsers(server, 21);
  const [host, ...devices] = users.map((user, index) => user.createDevice(instances[index % 2]));
  const plan = await createTestPlan(host, {capacity: 6});
  const recorders = [
    await connectRecorder(host, plan),
    await connectRecorder(host.createDevice(instances[1]), plan),
  ];

  const responses = await Promise.all(
    devices.map(device => device.call(endpoints.joinPlan, {params: {planId: plan.id}})),
  );
  const {id} = await recorders[0].sendText(plan, 'See you there');

  expect(countByStatus(responses)).toEqual({200: 5, 409: 15});
  await waitUntil(() => recorders[1].getPayloads('message').some(message => message.id === id));
  const logLines = instances.flatMap(instance => instance.logLines);
  expect(logLines.filter(line => JSON.parse(line).err)).toEqual([]);
});
