import {Manager} from 'socket.io-client';
import {createTestUser, setUpTestServer, waitUntil} from '../../../server/__tests__/support';
import {selectIsOffline} from '../../../src/store/connectivity/selectors';
import {api} from '../../../src/store/requests/api';
import {selectIsSocketConnected} from '../../../src/store/socket/selectors';
import {setUpTestApps} from '../../support/testApp';

const server = setUpTestServer();
const startTestApp = setUpTestApps(server);

afterEach(() => jest.restoreAllMocks());

it('stays online when the network monitor reports offline while requests succeed', async () => {
  const app = await startTestApp({user: await createTestUser(server)});
  const offlineStates = new Set([app.select(selectIsOffline)]);
  app.store.subscribe(() => offlineStates.add(app.select(selectIsOffline)));
  app.proxy.requestLog.length = 0;

  app.platform.device.setState({reportedConnectivity: false});
  await waitUntil(() => app.proxy.requestLog.includes('GET /health/live 200'));
  await app.runRequest(api.getCurrentUser);

  expect([...offlineStates]).toEqual([false]);
});

it('goes offline and recovers while the network monitor reports online throughout', async () => {
  const app = await startTestApp({user: await createTestUser(server), reportedConnectivity: true});

  app.setOnline(false);
  await app.waitForState(selectIsOffline);
  app.setOnline(true);
  await app.waitForState(state => !selectIsOffline(state));

  expect(await app.waitForState(selectIsSocketConnected)).toBe(true);
});

it("reconnects in the background without Socket.IO's reconnection timer", async () => {
  const openConnection = jest.spyOn(Manager.prototype, 'open');
  const app = await startTestApp({user: await createTestUser(server), isForeground: false});
  const scheduleReconnection = jest.spyOn(Manager.prototype, 'reconnect').mockImplementation();

  openConnection.mock.contexts[0].engine.close();
  await waitUntil(() => scheduleReconnection.mock.calls.length > 0);

  expect(await app.waitForState(selectIsSocketConnected)).toBe(true);
});
