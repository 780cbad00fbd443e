import {sql} from 'kysely';
import {request} from 'undici';
import {runTransaction} from '../../src/db/transaction';
import {
  createTestPlan,
  createTestUser,
  setUpTestServer,
  spawnServer,
  startDatabaseProxy,
  waitForBlockedBackend,
  waitUntil,
} from '../support';

const server = setUpTestServer();

it('serves HTTPS only, and exits with status 0 when npm start receives SIGTERM', async () => {
  const {child, waitForUrl, exitCode} = spawnServer(server, {command: ['npm', 'start']});
  try {
    const url = await waitForUrl();

    const {body} = await request(`${url}/health/ready`, {dispatcher: server.dispatcher});

    expect(await body.json()).toEqual({status: 'ok'});
    await expect(request(`${url.replace('https', 'http')}/health/live`)).rejects.toBeDefined();
  } finally {
    child.kill('SIGTERM');
  }
  expect(await exitCode).toBe(0);
});

it('exits with status 1 and one message that names the invalid variables, without their values', async () => {
  const {output, exitCode} = spawnServer(server, {
    environment: {SMTP_URL: '', SECRET_KEY: 'too-short'},
  });

  expect(await exitCode).toBe(1);
  expect(output.stderr).toContain(
    '  SMTP_URL: is required\n  SECRET_KEY: must have at least 32 characters\n',
  );
  expect(output.stderr).not.toContain('too-short');
});

it('keeps running when PostgreSQL becomes unreachable during a job', async () => {
  await createTestPlan(await createTestUser(server));
  const proxy = await startDatabaseProxy(server.environment.DATABASE_URL);
  const {child, output, waitForUrl, exitCode} = spawnServer(server, {
    environment: {DATABASE_URL: proxy.url},
  });
  try {
    await runTransaction(server.database, async transaction => {
      // Blocks the task that posting the plan enqueued.
      await sql`lock table nearby_alerts`.execute(transaction);
      await waitForUrl();
      await waitForBlockedBackend(server.database);
      proxy.setMode('reset');
    });
    await waitUntil(() => output.stdout.includes('Job failed'));
    proxy.setMode('forward');

    const {body} = await request(`${await waitForUrl()}/health/ready`, {
      dispatcher: server.dispatcher,
    });

    expect(await body.json()).toEqual({status: 'ok'});
  } finally {
    child.kill('SIGTERM');
    await exitCode.finally(proxy.close);
  }
  expect(await exitCode).toBe(0);
});
