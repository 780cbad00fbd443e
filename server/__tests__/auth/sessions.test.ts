import {DAY_MS, endpoints, HOUR_MS} from '@nowish/contract';
import {runTransaction} from '../../src/db/transaction';
import {RATE_LIMITS} from '../../src/http/rateLimiter';
import {liftSuspension, suspendUser} from '../../src/modules/moderation/suspension';
import {runJob, setUpTestServer, TestClient} from '../support';
import {requestCode, signInByMail} from './authFlow';

const server = setUpTestServer();

function refreshSession({refreshToken}: {refreshToken: string}) {
  return server.guest.call(endpoints.refreshSession, {body: {refreshToken}});
}

async function getAccessStatus({accessToken}: {accessToken?: string}) {
  return (await new TestClient(server, accessToken).call(endpoints.getCurrentUser)).status;
}

describe('access token', () => {
  it('returns 401 when it is missing, unknown or a refresh token', async () => {
    const {refreshToken} = await signInByMail(server);

    for (const accessToken of [undefined, 'unknown', refreshToken]) {
      expect(await getAccessStatus({accessToken})).toBe(401);
    }
  });

  it('lasts exactly one hour, also after a refresh', async () => {
    const tokens = await signInByMail(server);
    server.clock.advance(HOUR_MS - 1);
    const {body: successor} = await refreshSession(tokens);
    expect(await getAccessStatus(tokens)).toBe(200);

    server.clock.advance(1);

    expect(await getAccessStatus(tokens)).toBe(401);
    expect(await getAccessStatus(successor)).toBe(200);
  });
});

describe('refresh token', () => {
  it('gives every retry the same successor and a valid access token', async () => {
    const tokens = await signInByMail(server);

    const responses = await Promise.all(Array(5).fill(tokens).map(refreshSession));

    expect(new Set(responses.map(({body}) => body.refreshToken)).size).toBe(1);
    expect(responses[0].body.refreshToken).not.toBe(tokens.refreshToken);
    for (const {body} of responses) expect(await getAccessStatus(body)).toBe(200);
    expect((await refreshSession(responses[0].body)).status).toBe(200);
  });

  it('revokes its own session only when it is presented after its successor was used', async () => {
    const first = await signInByMail(server);
    const otherSession = await signInByMail(server, first.user.email);
    const {body: second} = await refreshSession(first);
    const {body: third} = await refreshSession(second);

    expect((await refreshSession(first)).status).toBe(401);

    expect((await refreshSession(third)).status).toBe(401);
    expect(await getAccessStatus(third)).toBe(401);
    expect(await getAccessStatus(otherSession)).toBe(200);
  });

  it('lasts 60 days from its last use', async () => {
    let tokens: {refreshToken: string} = await signInByMail(server);
    for (const [idleMs, expectedStatus] of [
      [60 * DAY_MS - 1, 200],
      [60 * DAY_MS - 1, 200],
      [60 * DAY_MS, 401],
    ]) {
      server.clock.advance(idleMs);
      const {status, body} = await refreshSession(tokens);
      expect(status).toBe(expectedStatus);
      tokens = body;
    }
  });
});

describe('refresh after the account was closed', () => {
  it('gives the reason accountDeleted, also after the erasure', async () => {
    const tokens = await signInByMail(server);
    await new TestClient(server, tokens.accessToken).fetchBody(endpoints.deleteAccount);
    server.clock.advance(15 * DAY_MS);
    await runJob(server, 'erase-deleted-accounts');

    expect(await refreshSession(tokens)).toMatchObject({
      status: 401,
      error: {reason: 'accountDeleted'},
    });
  });

  it('gives the support address during a suspension only', async () => {
    const tokens = await signInByMail(server);
    await runTransaction(server.database, transaction =>
      suspendUser(transaction, tokens.user.id, server.clock.now()),
    );
    expect((await refreshSession(tokens)).error.message).toContain(
      server.context.config.supportEmail,
    );

    await runTransaction(server.database, transaction =>
      liftSuspension(transaction, tokens.user.id, server.clock.now()),
    );
    expect((await refreshSession(tokens)).error.message).toContain('session has expired');
  });
});

it("refreshes a session after another client has used up the network's limit", async () => {
  const tokens = await signInByMail(server);
  const setNetworkPoints = (points: number) =>
    server.database
      .updateTable('rateLimits')
      .set({points})
      .where('key', 'like', 'publicWrite:%')
      .execute();
  await setNetworkPoints(RATE_LIMITS.publicWrite.points);

  const responses = [await refreshSession({refreshToken: 'unknown'}), await refreshSession(tokens)];
  await setNetworkPoints(0);

  expect(responses.map(({status}) => status)).toEqual([429, 200]);
});

it('revokes only the calling session on sign-out', async () => {
  const tokens = await signInByMail(server);
  const otherSession = await signInByMail(server, tokens.user.email);

  const {status} = await new TestClient(server, tokens.accessToken).call(endpoints.signOut);

  expect(status).toBe(204);
  expect(await getAccessStatus(tokens)).toBe(401);
  expect((await refreshSession(tokens)).status).toBe(401);
  expect(await getAccessStatus(otherSession)).toBe(200);
});

it('deletes expired challenges, tokens and sessions in the sweep, and keeps valid ones', async () => {
  await Promise.all([requestCode(server), signInByMail(server)]);
  server.clock.advance(60 * DAY_MS);
  const tokens = await signInByMail(server);

  await runJob(server, 'delete-expired-credentials');

  for (const table of ['codeChallenges', 'accessTokens', 'refreshTokens', 'sessions'] as const) {
    expect(await server.database.selectFrom(table).selectAll().execute()).toHaveLength(1);
  }
  expect(await getAccessStatus(tokens)).toBe(200);
});
