import {createTestUser, setUpTestServer, waitUntil} from '../../../server/__tests__/support';
import {MAX_SOCKETS_PER_ACCOUNT} from '../../../server/src/realtime/socketSessions';
import {selectSessionPhase} from '../../../src/store/session/selectors';
import {selectIsSocketConnected} from '../../../src/store/socket/selectors';
import {setUpTestApps} from '../../support/testApp';

const server = setUpTestServer();
const startTestApp = setUpTestApps(server);

it('stays signed in while the account is at its socket limit, and connects when a socket closes', async () => {
  const user = await createTestUser(server);
  const app = await startTestApp({user});
  const expectedPhase = app.select(selectSessionPhase);
  app.stop();
  const sockets = await Promise.all(
    Array.from({length: MAX_SOCKETS_PER_ACCOUNT}, () => user.connectSocket()),
  );
  const consume = jest.spyOn(server.context.rateLimiter, 'consume');

  await app.start();

  // Each handshake counts as one socket event.
  await waitUntil(() => consume.mock.calls.filter(([name]) => name === 'socketEvent').length >= 3);
  expect(app.select(selectIsSocketConnected)).toBe(false);
  expect(app.select(selectSessionPhase)).toBe(expectedPhase);

  sockets[0].disconnect();

  expect(await app.waitForState(selectIsSocketConnected)).toBe(true);
});
