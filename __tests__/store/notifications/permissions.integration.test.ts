import {HOUR_MS} from '@nowish/contract';
import {
  createTestPlan,
  createTestUser,
  MONTEVIDEO,
  setUpTestServer,
  waitUntil,
} from '../../../server/__tests__/support';
import {noticeActionPressed, noticeDismissed} from '../../../src/store/notices/slice';
import {api} from '../../../src/store/requests/api';
import {setUpTestApps} from '../../support/testApp';
import {getScheduled} from './trayState';

const server = setUpTestServer();
const startTestApp = setUpTestApps(server);

async function joinNewPlan(app) {
  const plan = await createTestPlan(await createTestUser(server));
  for (const request of [api.getPlan, api.joinPlan])
    await app.runRequest(request, {planId: plan.id});
}

it.each([
  ['a first join', joinNewPlan],
  [
    'turning on nearby alerts',
    app =>
      app.runRequest(api.updateCurrentUser, {
        lastLocation: MONTEVIDEO,
        nearbyAlert: {categories: ['coffee'], radiusKm: 5},
      }),
  ],
  [
    'turning on "I’m free"',
    app =>
      app.runRequest(api.setAvailability, {
        ...MONTEVIDEO,
        categories: ['coffee'],
        endsAt: server.clock.getTimestamp(HOUR_MS),
      }),
  ],
])('requests the notification permission after %s, and not before', async (_name, runAction) => {
  const promptPermission = jest.fn().mockResolvedValue(true);
  const user = await createTestUser(server);
  const app = await startTestApp({user, notificationPermission: 'undetermined', promptPermission});
  expect(promptPermission).not.toHaveBeenCalled();

  await runAction(app);
  await app.waitForState(state => state.notifications.hasPermission);

  expect(promptPermission.mock.calls).toEqual([['notifications']]);
});

it('offers the alarm setting once, after the safety tips of a first join', async () => {
  const app = await startTestApp({user: await createTestUser(server), canScheduleExactly: false});
  const waitForNotice = actionLabel =>
    app.waitForState(state => state.notices.current?.actionLabel === actionLabel);

  await joinNewPlan(app);
  await waitForNotice('Safety tips');
  app.store.dispatch(noticeDismissed());
  await waitForNotice('Allow');
  app.store.dispatch(noticeActionPressed());
  await joinNewPlan(app);
  await waitUntil(() => getScheduled(app).length === 2);

  expect(app.platform.device.state.handoffs).toEqual([{type: 'settings'}]);
  expect(app.store.getState().notices.current).toBeNull();
});
