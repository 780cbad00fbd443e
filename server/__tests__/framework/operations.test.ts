import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {connect} from 'node:tls';
import SwaggerParser from '@apidevtools/swagger-parser';
import {endpoints} from '@nowish/contract';
import {generateCertificate} from '../../../dev/launcher/certificate';
import {loadConfig} from '../../src/config';
import {requestCode} from '../auth/authFlow';
import {connectRecorder, SocketRecorder} from '../realtime/SocketRecorder';
import {
  connectSocket,
  createTestPlan,
  createTestUser,
  createTestUsers,
  fetchMetrics,
  fetchMetricValue,
  findTasks,
  METRICS_TOKEN,
  setUpTestServer,
  startTestInstance,
  TestClient,
  waitUntil,
  type TestServer,
} from '../support';
import {uploadTestPhoto} from '../support/testPhoto';

const server = setUpTestServer({environment: {METRICS_TOKEN}});
const instances: TestServer[] = [];

async function startInstance(options?: Parameters<typeof startTestInstance>[1]) {
  instances.unshift(await startTestInstance(server, options));
  return instances[0];
}

async function openTlsConnection({url}: TestServer, ca: string) {
  const connection = connect({host: '127.0.0.1', port: Number(new URL(url).port), ca});
  await once(connection, 'secureConnect');
  return connection;
}

afterEach(() => Promise.all(instances.splice(0).map(instance => instance.close())));

describe('several instances', () => {
  it('share challenges, sessions, photos and revocations', async () => {
    const other = await startInstance();
    const body = await other.guest.fetchBody(endpoints.verifyAuth, {
      body: await requestCode(server),
    });
    const {accessToken} = await server.guest.fetchBody(endpoints.refreshSession, {body});
    const client = new TestClient(other, accessToken);
    await client.fetchBody(endpoints.updateCurrentUser, {body: {displayName: 'Ava'}});
    const recorder = new SocketRecorder(await connectSocket(server, accessToken));

    const photo = await server.guest.sendRequest('GET', await uploadTestPhoto(client));
    await client.fetchBody(endpoints.signOut);

    expect(photo.status).toBe(200);
    expect(await recorder.waitForDisconnect()).toBe('io server disconnect');
  });

  it('run each job once', async () => {
    const workers = [
      await startInstance({hasWorkers: true}),
      await startInstance({hasWorkers: true}),
    ];
    const series = 'nowish_job_runs_total{queue="write-nearby-alerts",result="completed"}';
    const countRuns = async () =>
      (await fetchMetricValue(workers[0], series)) + (await fetchMetricValue(workers[1], series));

    await Promise.all((await createTestUsers(server, 20)).map(host => createTestPlan(host)));
    await waitUntil(async () => {
      const tasks = await findTasks(server, 'write-nearby-alerts');
      return tasks.every(task => task.state === 'completed');
    });

    expect(await countRuns()).toBe(20);
  });
});

describe('GET /metrics', () => {
  it('reports requests by route pattern, sockets and their events', async () => {
    const instance = await startInstance();
    const user = await createTestUser(instance);
    await user.fetchBody(endpoints.getProfile, {params: {userId: user.id}});
    const recorder = await connectRecorder(user);
    await recorder.emitEvent('join_room', {planId: user.id});
    await recorder.emitEvent(user.id);

    const {body} = await fetchMetrics(instance);

    expect(body.split('\n')).toEqual(
      expect.arrayContaining([
        'nowish_http_request_duration_seconds_count{method="GET",route="/people/:userId",status="200"} 1',
        'nowish_socket_event_duration_seconds_count{event="join_room",result="NOT_FOUND"} 1',
        'nowish_sockets 1',
        'nowish_database_connections{state="waiting"} 0',
      ]),
    );
    expect(body).not.toContain(user.id);
  });

  it('does not exist without METRICS_TOKEN', async () => {
    const instance = await startInstance({environment: {METRICS_TOKEN: ''}});

    expect((await fetchMetrics(instance)).status).toBe(404);
  });
});

it('serves a valid OpenAPI document with every endpoint and its content type', async () => {
  const {body} = await server.guest.sendRequest('GET', '/openapi.json');

  const {paths} = await SwaggerParser.validate(body, {resolve: {external: false}});

  const operations = Object.values(paths).flatMap(pathItem => Object.values(pathItem));
  expect(operations.map(operation => operation.operationId).sort()).toEqual(
    [...Object.keys(endpoints), 'getPhoto', 'checkLiveness', 'checkReadiness'].sort(),
  );
  expect(
    [
      paths['/media'].post.requestBody,
      paths['/media/{mediaId}.jpg'].get.responses[200],
      paths['/plans/{planId}/calendar.ics'].get.responses[200],
      paths['/plans'].post.responses[200],
      paths['/me'].delete.responses[202],
    ].map(({content = {}}) => Object.keys(content)),
  ).toEqual([['multipart/form-data'], ['image/jpeg'], ['text/calendar'], ['application/json'], []]);
});

it.each([
  ['', '127.0.0.1'],
  ['192.0.2.0/24', '127.0.0.1'],
  ['127.0.0.1', '203.0.113.7'],
])('with TRUSTED_PROXIES=%j, counts a forwarded request against %s', async (proxies, address) => {
  const instance = await startInstance({environment: {TRUSTED_PROXIES: proxies}});
  const consume = jest.spyOn(instance.context.rateLimiter, 'consume');

  await instance.guest.call(endpoints.getOperator, {
    headers: {'x-forwarded-for': '198.51.100.1, 203.0.113.7'},
  });

  expect(consume.mock.calls).toEqual([['publicRead', address]]);
});

it('rejects a WebSocket upgrade that completes during shutdown', async () => {
  const instance = await startInstance();
  const connection = await openTlsConnection(instance, server.certificate.ca);
  connection.write(
    'GET /health/live HTTP/1.1\r\nHost: localhost\r\n\r\nGET /socket.io/?EIO=4&transport=websocket HTTP/1.1\r\n',
  );
  await once(connection, 'data');

  const closePromise = instance.close();
  await waitUntil(() => !instance.app.server.listening);
  connection.write(
    'Host: localhost\r\nConnection: Upgrade\r\nUpgrade: websocket\r\nSec-WebSocket-Version: 13\r\n' +
      `Sec-WebSocket-Key: ${Buffer.alloc(16).toString('base64')}\r\n\r\n`,
  );
  const [response] = await once(connection, 'data');
  connection.destroy();
  await closePromise;

  expect(String(response)).toMatch(/^HTTP\/1.1 400/);
});

describe('a renewed certificate', () => {
  let directory: string;
  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'nowish-test-'));
  });
  afterAll(() => rm(directory, {recursive: true}));

  it('is served once its key matches, and open sockets stay connected', async () => {
    const environment = {
      TLS_CERT_FILE: path.join(directory, 'cert.pem'),
      TLS_KEY_FILE: path.join(directory, 'key.pem'),
    };
    await writeFile(environment.TLS_CERT_FILE, server.certificate.cert);
    await writeFile(environment.TLS_KEY_FILE, server.certificate.key);
    const instance = await startInstance({environment});
    const recorder = await connectRecorder(await createTestUser(instance));
    const renewed = await generateCertificate();
    const waitForLog = (text: string) => waitUntil(() => instance.logLines.join().includes(text));

    await writeFile(environment.TLS_CERT_FILE, renewed.cert);
    await waitForLog('does not match');
    expect(() => loadConfig(instance.environment)).toThrow('TLS_KEY_FILE: must be the private key');
    expect((await openTlsConnection(instance, server.certificate.ca)).end().authorized).toBe(true);

    await writeFile(environment.TLS_KEY_FILE, renewed.key);
    await waitForLog('Certificate reloaded');
    expect((await openTlsConnection(instance, renewed.ca)).end().authorized).toBe(true);
    expect(await recorder.emitEvent('subscribe_plans', {planIds: []})).toEqual({});
  });
});
