import {endpoints} from '@nowish/contract';
import {sql} from 'kysely';
import {runTransaction} from '../../src/db/transaction';
import {lockPlan} from '../../src/access/planAccess';
import {generateEmail} from '../auth/authFlow';
import {
  countByStatus,
  createTestPlan,
  createTestUser,
  setUpTestServer,
  startDatabaseProxy,
  startTcpProxy,
  startTestInstance,
  waitForBlockedBackend,
  waitUntil,
  type TcpProxy,
  type TestServer,
  type TestUser,
} from '../support';

const server = setUpTestServer();
let databaseProxy: TcpProxy;
let smtpProxy: TcpProxy;
let instance: TestServer;
let user: TestUser;

beforeEach(async () => {
  databaseProxy = await startDatabaseProxy(server.environment.DATABASE_URL);
  smtpProxy = await startTcpProxy(server.inbox.smtpUrl);
  instance = await startTestInstance(server, {
    environment: {DATABASE_URL: databaseProxy.url, SMTP_URL: smtpProxy.url},
  });
  user = await createTestUser(instance);
});

afterEach(async () => {
  await Promise.all([databaseProxy.close(), smtpProxy.close()]);
  await instance.close();
});

/** Calls `interrupt` while a join waits for the plan lock, and returns the response of that join. */
async function interruptJoin(planId: string, interrupt: (backendPid: number) => unknown) {
  const {response} = await runTransaction(server.database, async transaction => {
    await lockPlan(transaction, planId);
    const response = user.call(endpoints.joinPlan, {params: {planId}});
    await interrupt(await waitForBlockedBackend(server.database));
    return {response};
  });
  return response;
}

describe.each(['reset', 'silent'] as const)('with connections %s', mode => {
  it('returns 503 during a PostgreSQL outage, stays live, and recovers', async () => {
    databaseProxy.setMode(mode);

    const [live, ...responses] = await Promise.all([
      user.sendRequest('GET', '/health/live'),
      user.sendRequest('GET', '/health/ready'),
      user.call(endpoints.getCurrentUser),
      user.call(endpoints.refreshSession, {body: {refreshToken: 'token'}}),
    ]);
    databaseProxy.setMode('forward');

    expect(live.status).toBe(200);
    expect(countByStatus(responses)).toEqual({503: 3});
    expect((await user.call(endpoints.getCurrentUser)).status).toBe(200);
  });

  it('returns 503 during an SMTP outage without using up the codes of the address', async () => {
    const body = {email: generateEmail(), intent: 'signUp'} as const;
    const startAuth = () => instance.guest.call(endpoints.startAuth, {body});
    smtpProxy.setMode(mode);

    const responses = await Promise.all(Array.from({length: 10}, startAuth));
    smtpProxy.setMode('forward');

    expect(countByStatus(responses)).toEqual({503: 10});
    expect((await startAuth()).status).toBe(202);
  });
});

it('returns 503 and saves nothing when a connection is terminated inside a transaction', async () => {
  const {id: planId} = await createTestPlan(await createTestUser(server));

  const {status} = await interruptJoin(planId, pid =>
    sql`select pg_terminate_backend(${pid})`.execute(server.database),
  );

  expect(status).toBe(503);
  expect((await user.fetchBody(endpoints.getPlan, {params: {planId}})).goingCount).toBe(1);
});

it('finishes a request in progress when the server closes', async () => {
  const {id: planId} = await createTestPlan(await createTestUser(server));

  const {status} = await interruptJoin(planId, () => {
    void instance.close();
    return waitUntil(() => !instance.app.server.listening);
  });

  expect(status).toBe(200);
});
