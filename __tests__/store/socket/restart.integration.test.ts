import {
  createTestPlan,
  createTestUsers,
  setUpTestServer,
  startTestInstance,
  waitUntil,
} from '../../../server/__tests__/support';
import SocketClient from '../../../src/services/SocketClient';
import {selectIsOffline} from '../../../src/store/connectivity/selectors';
import {api} from '../../../src/store/requests/api';
import {selectUnsavedLocale} from '../../../src/store/session/selectors';
import {selectIsSocketConnected} from '../../../src/store/socket/selectors';
import {getMessageTexts, openChat, sendMessages} from '../../support/chatActions';
import {setUpTestApps} from '../../support/testApp';

const server = setUpTestServer();
const instance = {};
const startTestApp = setUpTestApps(instance);
let host, planId, app;

/** Runs `runDuringOutage` between the shutdown and the start of a successor on the same port. */
async function restartInstance(runDuringOutage?) {
  await instance.close();
  await app.waitForState(state => !selectIsSocketConnected(state));
  const resyncCount = app.select(state => state.requests.resyncCount);
  app.proxy.requestLog.length = 0;
  await runDuringOutage?.();
  const environment = {PORT: new URL(instance.url).port};
  Object.assign(instance, await startTestInstance(server, {environment}));
  await app.waitForState(state => state.requests.resyncCount > resyncCount);
}

function getRequestedPaths() {
  return app.proxy.requestLog.map(line => line.split(/[ ?]/)[1]);
}

beforeEach(async () => {
  Object.assign(instance, await startTestInstance(server));
  let user;
  [host, user] = await createTestUsers(server, 2);
  planId = (await createTestPlan(host, {attendees: [user]})).id;
  const emit = jest.spyOn(SocketClient.prototype, 'emit');
  app = await startTestApp({user});
  await openChat(app, planId);
  // A request or an event of the launch that overlapped the restart would discard the token.
  await app.waitForState(
    state => state.explore.loadedArea && !selectUnsavedLocale(state).hourCycle,
  );
  await waitUntil(() =>
    ['/me', '/me/notifications'].every(path => getRequestedPaths().includes(path)),
  );
  await waitUntil(() => emit.mock.calls.some(([, payload]) => payload.planIds?.includes(planId)));
  await Promise.allSettled(emit.mock.results.map(({value}) => value));
});

afterEach(() => {
  jest.restoreAllMocks();
  return instance.close();
});

it('continues after a restart with no request, and with its chat and counts still live', async () => {
  const emit = jest.mocked(SocketClient.prototype.emit).mockClear();
  await restartInstance();

  await sendMessages(host, planId, ['After']);

  await waitUntil(() => getMessageTexts(app, planId).includes('After'));
  expect(emit).toHaveBeenCalledWith('subscribe_availability', expect.anything());
  expect(getRequestedPaths()).toEqual([]);
  expect(app.select(selectIsOffline)).toBe(false);
});

it('fetches the message that was sent during a restart, but not the account or the pins', async () => {
  await restartInstance(() => sendMessages(host, planId, ['Missed']));

  await waitUntil(() => getMessageTexts(app, planId).includes('Missed'));
  expect(getRequestedPaths()).not.toContain('/me');
  expect(getRequestedPaths()).not.toContain('/plans/pins');
});

it('resyncs everything if a request failed during the restart', async () => {
  await restartInstance(() => app.runRequest(api.getPlan, {planId}));

  await waitUntil(() => getRequestedPaths().includes('/me'));
  expect(await waitUntil(() => getRequestedPaths().includes('/me/chats'))).toBe(true);
});
