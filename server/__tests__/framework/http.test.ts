import {randomUUID} from 'node:crypto';
import {endpoints} from '@nowish/contract';
import {sql} from 'kysely';
import {BODY_LIMIT_BYTES} from '../../src/http/httpServer';
import {RATE_LIMITS} from '../../src/http/rateLimiter';
import {
  countByStatus,
  createTestPlan,
  createTestUser,
  createTestUsers,
  MONTEVIDEO,
  setUpTestServer,
  startTestInstance,
  waitUntil,
  type TestUser,
} from '../support';

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server);
});

it('compresses a large response for a client that accepts gzip, and no other', async () => {
  const headers = {'accept-encoding': 'br, gzip'};
  for (const host of await createTestUsers(server, 12)) await createTestPlan(host);

  const compressed = await user.call(endpoints.listNearbyPlans, {query: MONTEVIDEO, headers});
  const plain = await user.call(endpoints.listNearbyPlans, {query: MONTEVIDEO});
  const small = await user.call(endpoints.getCurrentUser, {headers});

  expect([compressed, plain, small].map(({headers}) => headers['content-encoding'])).toEqual([
    'gzip',
    undefined,
    undefined,
  ]);
  expect(compressed.headers.vary).toMatch(/accept-encoding/i);
  expect(compressed.body).toEqual(plain.body);
});

describe('request parsing', () => {
  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'accepts an empty %s body',
    async contentType => {
      const {id} = await createTestPlan(user);

      const {status} = await user.sendRequest('POST', `/plans/${id}/join`, {
        headers: {'content-type': contentType},
        body: '',
      });

      expect(status).toBe(200);
    },
  );

  it.each([
    ['truncated JSON', 400, 'VALIDATION_FAILED', 'application/json', '{"bio":'],
    ['a JSON array', 400, 'VALIDATION_FAILED', 'application/json', '[]'],
    ['a __proto__ key', 400, 'VALIDATION_FAILED', 'application/json', '{"__proto__":{}}'],
    ['invalid UTF-8', 400, 'VALIDATION_FAILED', 'application/json', Buffer.from([0x7b, 0xff])],
    [
      'an oversized body',
      413,
      'PAYLOAD_TOO_LARGE',
      'application/json',
      ' '.repeat(BODY_LIMIT_BYTES + 1),
    ],
    ['plain text', 415, 'UNSUPPORTED_MEDIA_TYPE', 'text/plain', '{}'],
  ])('rejects %s with %i %s', async (_name, status, code, contentType, body) => {
    const response = await user.sendRequest('PATCH', '/me', {
      headers: {'content-type': contentType},
      body,
    });

    expect(response).toMatchObject({status, error: {code}});
  });

  it.each([
    ['/unknown', 404],
    ['/plans/%E0%A4%A', 400],
  ])('answers %s with %i in the error format', async (path, status) => {
    expect(await user.sendRequest('GET', path)).toMatchObject({
      status,
      error: {message: expect.any(String)},
    });
  });
});

it("sends the time of the clock to the app's connectivity probe", async () => {
  const {headers} = await server.guest.sendRequest('GET', '/health/live');

  expect(headers.date).toBe(server.clock.now().toUTCString());
});

it('sends the time of the clock, and forbids caching and plain HTTP', async () => {
  const {headers} = await user.call(endpoints.getCurrentUser);

  expect(headers).toMatchObject({
    date: server.clock.now().toUTCString(),
    'cache-control': 'no-store',
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
});

describe('rate limits', () => {
  it('limits the reads of one account, and not those of another', async () => {
    const {points} = RATE_LIMITS.read;
    for (let count = 1; count < points; count++)
      await server.context.rateLimiter.consume('read', user.id);

    expect((await user.call(endpoints.getCurrentUser)).status).toBe(200);
    expect(await user.call(endpoints.getCurrentUser)).toMatchObject({
      status: 429,
      headers: {'retry-after': expect.stringMatching(/^\d+$/)},
    });
    expect((await (await createTestUser(server)).call(endpoints.getCurrentUser)).status).toBe(200);
  });

  it('limits the photo reads of an IP address separately from its public reads', async () => {
    for (let count = 1; count < RATE_LIMITS.photoRead.points; count++) {
      await server.context.rateLimiter.consume('photoRead', '127.0.0.1');
    }
    const fetchPhoto = () => server.guest.sendRequest('GET', `/media/${randomUUID()}.jpg`);

    expect((await fetchPhoto()).status).toBe(404);
    expect((await fetchPhoto()).status).toBe(429);
    expect((await server.guest.call(endpoints.getOperator)).status).toBe(200);
  });

  it('shares the write limit of an account among instances', async () => {
    const instance = await startTestInstance(server);
    // Profile setup was the first write, and one more remains after this loop.
    for (let count = 2; count < RATE_LIMITS.write.points; count++)
      await server.context.rateLimiter.consume('write', user.id);

    const responses = await Promise.all(
      [user, user.createDevice(instance)].map(device => device.call(endpoints.updateCurrentUser)),
    );
    await instance.close();

    expect(countByStatus(responses)).toEqual({200: 1, 429: 1});
  });
});

describe('logging', () => {
  it('logs a request by its id and route pattern, and does not log health checks', async () => {
    await user.sendRequest('GET', '/health/ready');
    await user.sendRequest('GET', '/unknown', {query: MONTEVIDEO});
    const {headers} = await user.call(endpoints.listNearbyPlans, {query: MONTEVIDEO});

    const logLine = await waitUntil(() =>
      server.logLines.find(line => line.includes(String(headers['x-request-id']))),
    );

    expect(JSON.parse(logLine)).toMatchObject({method: 'GET', route: '/plans', status: 200});
    expect(server.logLines.join()).not.toMatch(/34\.9058|health/);
  });

  it('logs the code and stack of a PostgreSQL error without the values that it quotes', async () => {
    const statements = [
      sql`select ${`\n    at ${user.email}`}::uuid`,
      sql`insert into users (email, created_at) values (${user.email}, now())`,
    ];
    for (const statement of statements) {
      await statement
        .execute(server.database)
        .catch(error => server.context.logger.error({err: error}, 'Statement failed'));
    }

    const logLines = server.logLines.filter(line => line.includes('Statement failed'));

    expect(logLines.map(line => JSON.parse(line).err)).toMatchObject([
      {code: '22P02', stack: expect.any(Array)},
      {constraint: 'users_email_key'},
    ]);
    expect(logLines.join()).not.toContain(user.email);
  });
});
