import {DAY_MS, endpoints, HOUR_MS, MINUTE_MS} from '@nowish/contract';
import {
  createTestPlan,
  createTestUser,
  setUpTestServer,
  waitUntil,
} from '../../../server/__tests__/support';
import {runTransaction} from '../../../server/src/db/transaction';
import {RATE_LIMITS} from '../../../server/src/http/rateLimiter';
import {suspendUser} from '../../../server/src/modules/moderation/suspension';
import {selectNowMs} from '../../../src/store/device/selectors';
import {selectPlan} from '../../../src/store/plans/selectors';
import {api} from '../../../src/store/requests/api';
import {
  selectCurrentUser,
  selectIsSessionExpired,
  selectSessionPhase,
} from '../../../src/store/session/selectors';
import {signOutRequested} from '../../../src/store/session/slice';
import {selectIsSocketConnected} from '../../../src/store/socket/selectors';
import {setUpTestApps} from '../../support/testApp';

const server = setUpTestServer();
const startTestApp = setUpTestApps(server);
let user, plan, app;

beforeEach(async () => {
  user = await createTestUser(server);
  plan = await createTestPlan(user, {place: {name: 'Pier', lat: 10, lng: 10}});
  app = await startTestApp({user});
  await waitUntil(() => getStoredText().includes(plan.id));
});

function getStoredText() {
  return [...app.platform.keyValueStore.items.values()].join();
}

function getRefreshRequests() {
  return app.proxy.requestLog.filter(line => line.includes('/auth/refresh'));
}

/** Leaves a scheduled reminder and an export file on the device. */
async function createAccountTraces() {
  await waitUntil(() => app.platform.device.state.scheduledNotifications.length > 0);
  await app.platform.fileGateway.shareTextFile({
    fileName: 'export.json',
    mimeType: 'application/json',
    content: '{}',
  });
}

async function expectAccountCleared() {
  await waitUntil(() => !getStoredText().includes(user.id));
  for (const text of [plan.id, user.email]) expect(getStoredText()).not.toContain(text);
  expect(app.select(selectIsSessionExpired)).toBe(false);
  expect(app.platform.device.state).toMatchObject({
    scheduledNotifications: [],
    sharedFileName: null,
  });
}

async function expectSessionRevoked(refreshToken) {
  await waitUntil(() => app.platform.tokenStore.tokens === null);
  const {status} = await server.guest.call(endpoints.refreshSession, {body: {refreshToken}});
  expect(status).toBe(401);
}

async function expireSession() {
  server.clock.advance(61 * DAY_MS);
  await app.runRequest(api.getCurrentUser);
  await app.waitForState(selectIsSessionExpired);
}

it('refreshes once when five requests receive 401 together', async () => {
  server.clock.advance(HOUR_MS);

  const outcomes = await Promise.all(
    Array.from({length: 5}, () => app.runRequest(api.getCurrentUser)),
  );

  expect(outcomes.map(({result}) => result?.id)).toEqual(Array(5).fill(user.id));
  expect(getRefreshRequests()).toEqual(['POST /auth/refresh 200']);
});

it('stays signed in when the refresh response is lost and the request is retried', async () => {
  app.proxy.interceptResponse = requestLine => requestLine === 'POST /auth/refresh' && 'drop';
  server.clock.advance(HOUR_MS);
  expect((await app.runRequest(api.getCurrentUser)).failure.code).toBe('NETWORK_ERROR');

  app.proxy.interceptResponse = undefined;

  await waitUntil(async () => (await app.runRequest(api.getCurrentUser)).result);
  expect(app.select(selectSessionPhase)).toBe('member');
  expect(new Set(getRefreshRequests())).toEqual(new Set(['POST /auth/refresh 200']));
});

it('refreshes an expired token to reconnect the socket', async () => {
  server.clock.advance(HOUR_MS);
  app.proxy.resetConnections();

  await waitUntil(() => getRefreshRequests().length > 0);
  await app.waitForState(selectIsSocketConnected);

  expect(app.select(selectSessionPhase)).toBe('member');
});

it('restores the session and the cached plans after a restart without a network', async () => {
  app.setOnline(false);

  await app.start();

  expect(app.select(selectSessionPhase)).toBe('member');
  expect(app.select(selectPlan, plan.id).place.name).toBe('Pier');
});

it('starts as a guest when app storage is empty but the keychain holds tokens', async () => {
  const {refreshToken} = app.platform.tokenStore.tokens;
  app.stop();
  app.platform.keyValueStore.items.clear();

  await app.start();

  expect(app.select(selectSessionPhase)).toBe('guest');
  expect(app.select(selectIsSessionExpired)).toBe(false);
  await expectSessionRevoked(refreshToken);
});

it('revokes the session and clears the account from the device at sign-out', async () => {
  const {refreshToken} = app.platform.tokenStore.tokens;
  await createAccountTraces();

  app.store.dispatch(signOutRequested());

  await expectAccountCleared();
  await expectSessionRevoked(refreshToken);
});

it.each([false, true])(
  'revokes the session of an offline sign-out on reconnecting (restart: %s)',
  async isRestarted => {
    const {refreshToken} = app.platform.tokenStore.tokens;
    await createAccountTraces();
    app.setOnline(false);
    app.store.dispatch(signOutRequested());
    await expectAccountCleared();

    if (isRestarted) await app.start();
    app.setOnline(true);

    await expectSessionRevoked(refreshToken);
    expect(app.select(selectSessionPhase)).toBe('guest');
  },
);

it.each([true, false])(
  'says that the account was deleted elsewhere, and clears it (online: %s)',
  async isOnline => {
    await createAccountTraces();
    app.setOnline(isOnline);

    await user.fetchBody(endpoints.deleteAccount);
    app.setOnline(true);

    await expectAccountCleared();
    expect(app.store.getState().signIn.accountClosedMessage).toContain('Your account was deleted');
  },
);

it('tells a suspended user at once, with the support address', async () => {
  await createAccountTraces();

  await runTransaction(server.database, transaction =>
    suspendUser(transaction, user.id, server.clock.now()),
  );

  await expectAccountCleared();
  expect(app.store.getState().signIn.accountClosedMessage).toContain(
    server.context.config.supportEmail,
  );
});

it('stays far below its read limit while another user blocks and unblocks it at their write limit', async () => {
  const blocker = await createTestUser(server);
  const params = {userId: user.id};
  app.proxy.requestLog.length = 0;

  for (let count = 1; count < RATE_LIMITS.write.points / 2; count += 1) {
    await blocker.fetchBody(endpoints.blockUser, {params});
    await blocker.fetchBody(endpoints.unblockUser, {params});
  }

  expect((await app.runRequest(api.getCurrentUser)).result.id).toBe(user.id);
  expect(app.proxy.requestLog.length).toBeLessThan(RATE_LIMITS.read.points / 6);
});

it('retains the account state when the same user signs in after an expiry', async () => {
  await expireSession();

  await app.signIn(user);

  expect(app.select(selectPlan, plan.id)).toBeDefined();
});

it('clears the account state when another user signs in after an expiry', async () => {
  await expireSession();

  await app.signIn(await createTestUser(server));

  for (const id of [user.id, plan.id])
    expect(JSON.stringify(app.store.getState()) + getStoredText()).not.toContain(id);
});

it('gives the next user no state of an account whose stored session is corrupt', async () => {
  app.stop();
  app.platform.keyValueStore.items.set('state.session', '{');
  await app.start();

  await app.signIn(await createTestUser(server));

  for (const id of [user.id, plan.id])
    expect(JSON.stringify(app.store.getState()) + getStoredText()).not.toContain(id);
});

it('applies a profile change made on another device', async () => {
  await user.fetchBody(endpoints.updateCurrentUser, {body: {bio: 'New in town'}});

  expect(await app.waitForState(state => selectCurrentUser(state).bio)).toBe('New in town');
});

it('has the corrected time when the response that corrects it is stored', async () => {
  server.clock.advance(10 * MINUTE_MS);

  await app.runRequest(api.listChats, {});

  expect(Math.abs(app.select(selectNowMs) - server.clock.now().getTime())).toBeLessThan(MINUTE_MS);
});

it('follows the server clock when the device clock is years off', async () => {
  const serverNowMs = server.clock.now().getTime();

  await app.waitForState(state => Math.abs(selectNowMs(state) - serverNowMs) < MINUTE_MS);

  expect(Math.abs(Date.now() - serverNowMs)).toBeGreaterThan(DAY_MS);
});
