import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:https';
import {connect} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import {endpoints, LIMITS} from '@nowish/contract';
import {asyncify, timesLimit} from 'async';
import {Manager} from 'socket.io-client';
import {BODY_LIMIT_BYTES} from '../../src/http/httpServer';
import {RATE_LIMITS} from '../../src/http/rateLimiter';
import {generateEmail} from '../auth/authFlow';
import {connectRecorder} from '../realtime/SocketRecorder';
import {
  countByStatus,
  createTestPlan,
  createTestUser,
  fetchMetricValue,
  METRICS_TOKEN,
  setUpTestServer,
  startServerProcess,
  type ServerProcess,
  type TestUser,
} from '../support';
import {createTestImage, sendPhoto} from '../support/testPhoto';

const MEBIBYTE = 1024 * 1024;
const HEAP_LIMIT_MEBIBYTES = 192;
const RESIDENT_LIMIT_BYTES = 1024 * MEBIBYTE;
const SAMPLE_INTERVAL_MS = 100;

const server = setUpTestServer();
let serverProcess: ServerProcess;
let user: TestUser;

beforeAll(async () => {
  server.clock.setTime(Date.now());
  serverProcess = await startServerProcess(server, {
    environment: {
      METRICS_TOKEN,
      NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MEBIBYTES}`,
      MALLOC_ARENA_MAX: '2',
    },
  });
});

beforeEach(async () => {
  user = await createTestUser(serverProcess.instance);
});

afterAll(() => serverProcess.stopProcess());

/** Runs `count` operations, `concurrency` at a time, and checks the resident memory meanwhile. */
async function runWithinMemoryLimit<Result>(
  count: number,
  runOperation: (index: number) => Promise<Result>,
  concurrency = 20,
) {
  let isFinished = false;
  const [results] = await Promise.all([
    timesLimit<Result>(count, concurrency, asyncify(runOperation)).finally(
      () => (isFinished = true),
    ),
    expectMemoryWithinLimit(() => isFinished),
  ]);
  return results;
}

async function expectMemoryWithinLimit(shouldStop: () => boolean) {
  while (!shouldStop()) {
    await sleep(SAMPLE_INTERVAL_MS);
    const byteCount = await fetchMetricValue(
      serverProcess.instance,
      'process_resident_memory_bytes',
    );
    expect(byteCount).toBeGreaterThan(0);
    expect(byteCount).toBeLessThan(RESIDENT_LIMIT_BYTES);
  }
}

/** Sends the start of a body that never ends, so a response proves that the server did not wait. */
async function sendUnfinishedBody(path: string, headers: object, content: string) {
  const clientRequest = request(`${serverProcess.instance.url}${path}`, {
    method: 'POST',
    ca: server.certificate.ca,
    headers: {...headers, authorization: `Bearer ${await user.getAccessToken()}`},
  });
  clientRequest.write(content);
  const [response] = await once(clientRequest, 'response');
  clientRequest.on('error', () => {}).destroy();
  return {status: response.statusCode};
}

describe.each([
  ['declared', {'content-length': 1024 * MEBIBYTE}],
  ['undeclared', {'transfer-encoding': 'chunked'}],
])('an oversized body of %s length', (_name, lengthHeaders) => {
  it('gets 413 before it ends, as JSON', async () => {
    const headers = {...lengthHeaders, 'content-type': 'application/json'};
    const content = 'content-length' in headers ? '{' : ' '.repeat(BODY_LIMIT_BYTES + 1);

    const responses = await runWithinMemoryLimit(100, () =>
      sendUnfinishedBody('/plans', headers, content),
    );

    expect(countByStatus(responses)).toEqual({413: 100});
  });

  it('gets 413 before it ends, as an upload', async () => {
    const headers = {...lengthHeaders, 'content-type': 'multipart/form-data; boundary=b'};
    const partHeader =
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
    const content = partHeader + 'a'.repeat(2 * LIMITS.photo.maxUploadBytes);

    const responses = await runWithinMemoryLimit(50, () =>
      sendUnfinishedBody('/media', headers, content),
    );

    expect(countByStatus(responses)).toEqual({413: 50});
  });
});

it('rejects oversized headers with 431', async () => {
  const headers = {cookie: 'a'.repeat(17 * 1024)};

  const responses = await runWithinMemoryLimit(50, () =>
    user.call(endpoints.getCurrentUser, {headers}),
  );

  expect(countByStatus(responses)).toEqual({431: 50});
});

it.each([
  ['a bio of 250,000 characters', endpoints.updateCurrentUser, {bio: 'a'.repeat(250_000)}],
  [
    '100,000 stacked marks',
    endpoints.updateCurrentUser,
    {bio: `a${'\u0301\u0316'.repeat(50_000)}`},
  ],
  [
    'a code of 100,000 stacked marks',
    endpoints.verifyAuth,
    {code: `a${'\u0301\u0316'.repeat(50_000)}`},
  ],
  [
    '100,000 invalid ids',
    endpoints.markNotificationsRead,
    {notificationIds: Array(100_000).fill(0)},
  ],
])('rejects %s with a short 400', async (_name, endpoint, body) => {
  const responses = await runWithinMemoryLimit(50, () => user.call(endpoint, {body}));

  expect(countByStatus(responses)).toEqual({400: 50});
  expect(responses[0].bytes.length).toBeLessThan(4096);
});

describe('photos that are small files with many pixels', () => {
  // An interlaced PNG cannot be decoded in strips, so all of its pixels are in memory at once.
  const createPng = (edgePx: number) =>
    createTestImage(edgePx, edgePx).png({progressive: true, compressionLevel: 9}).toBuffer();

  it('are rejected above 50 megapixels', async () => {
    const png = await createPng(7100);

    const responses = await runWithinMemoryLimit(50, () => sendPhoto(user, png));

    expect(countByStatus(responses)).toEqual({413: 50});
  });

  it('are all stored just below 50 megapixels', async () => {
    const png = await createPng(7000);

    const responses = await runWithinMemoryLimit(8, () => sendPhoto(user, png));

    expect(countByStatus(responses)).toEqual({201: 8});
  });
});

it('exports 500,000 messages, whose JSON is larger than the heap', async () => {
  const messageCount = 500_000;
  const plan = await createTestPlan(user);
  const batchSize = 10_000;
  for (let offset = 0; offset < messageCount; offset += batchSize) {
    await server.context.pool.query(
      `insert into messages (plan_id, sender_id, sequence_number, text, message_type, sent_at)
      select $1, $2, $3 + index, repeat('a', 200), 'user', now() from generate_series(1, $4) index`,
      [plan.id, user.id, offset, batchSize],
    );
  }

  const [{body, bytes}] = await runWithinMemoryLimit(1, () => user.call(endpoints.exportAccount));

  expect(bytes.length).toBeGreaterThan(HEAP_LIMIT_MEBIBYTES * MEBIBYTE);
  expect(body.messages.length).toBe(messageCount);
}, 180_000);

it('closes a socket that sends an oversized packet', async () => {
  const reasons = await runWithinMemoryLimit(50, async () => {
    const recorder = await connectRecorder(user);
    recorder.socket.emit('message', {text: 'a'.repeat(BODY_LIMIT_BYTES)});
    return recorder.waitForDisconnect();
  });

  expect(reasons).toEqual(Array(50).fill(expect.stringContaining('transport')));
});

it('closes connections that complete no TLS handshake or no socket authentication', async () => {
  const {url} = serverProcess.instance;
  const {hostname, port} = new URL(url);
  async function openUnauthenticatedSocket() {
    const options = {transports: ['websocket'], ca: server.certificate.ca, reconnection: false};
    const manager = new Manager(url, options);
    const [reason] = await once(manager, 'close');
    return reason;
  }

  const results = await runWithinMemoryLimit(
    100,
    () => Promise.all([once(connect(Number(port), hostname), 'end'), openUnauthenticatedSocket()]),
    100,
  );

  expect(results.map(([, reason]) => reason)).toEqual(Array(100).fill('transport close'));
});

describe('a burst above a rate limit', () => {
  const EXCESS_COUNT = 20;
  const email = generateEmail();

  it.each([
    ['read', () => user.call(endpoints.getCurrentUser)],
    ['write', () => user.call(endpoints.setPushToken, {body: {token: 'installation'}})],
    ['upload', () => sendPhoto(user, Buffer.alloc(0))],
    ['export', () => user.call(endpoints.exportAccount)],
    ['codeRequest', () => user.call(endpoints.startAuth, {body: {email, intent: 'signUp'}})],
    ['publicRead', () => user.call(endpoints.getOperator)],
    ['publicWrite', () => user.call(endpoints.refreshSession)],
  ] as const)('of %s gets 429 with Retry-After', async (limitName, sendRequest) => {
    await server.database.deleteFrom('rateLimits').execute();

    const responses = await runWithinMemoryLimit(
      RATE_LIMITS[limitName].points + EXCESS_COUNT,
      sendRequest,
      10,
    );

    expect(
      responses.filter(({status}) => status === 429).map(({headers}) => headers['retry-after']),
    ).toEqual(Array(EXCESS_COUNT).fill(expect.stringMatching(/^\d+$/)));
  });

  it.each([
    ['message', 'message'],
    ['socketEvent', 'join_room'],
  ] as const)('of %s gets RATE_LIMITED', async (limitName, eventName) => {
    const plan = await createTestPlan(user);
    const recorder = await connectRecorder(user);
    const count = 10 * RATE_LIMITS[limitName].points;
    const handshakePoints = limitName === 'socketEvent' ? 1 : 0;

    const acks = await runWithinMemoryLimit(
      count,
      () => recorder.emitEvent(eventName, {planId: plan.id, clientId: randomUUID(), text: 'Hi'}),
      count,
    );

    expect(acks.filter(ack => ack.error?.code !== 'RATE_LIMITED')).toHaveLength(
      RATE_LIMITS[limitName].points - handshakePoints,
    );
  });
});
