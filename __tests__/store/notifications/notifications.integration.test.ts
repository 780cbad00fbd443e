import {endpoints, getChatDeepLink, getLeaveDeepLink, HOUR_MS, MINUTE_MS} from '@nowish/contract';
import {
  createTestPlan,
  createTestUsers,
  setUpTestServer,
  waitUntil,
} from '../../../server/__tests__/support';
import {selectUnreadNotificationCount} from '../../../src/store/notifications/selectors';
import {api} from '../../../src/store/requests/api';
import {getServerEventAction} from '../../../src/store/socket/slice';
import {sendMessages} from '../../support/chatActions';
import {setUpTestApps} from '../../support/testApp';

const server = setUpTestServer({hasWorkers: true});
const startTestApp = setUpTestApps(server);
let host, user, params;

beforeEach(async () => {
  [host, user] = await createTestUsers(server, 2);
  params = {
    planId: (
      await createTestPlan(host, {attendees: [user], startAt: server.clock.getTimestamp(HOUR_MS)})
    ).id,
  };
});

async function countUnacknowledged() {
  return (await user.fetchBody(endpoints.listNotifications, {query: {unacknowledged: true}})).items
    .length;
}

async function waitForAcknowledgement(app) {
  await app.waitForState(selectUnreadNotificationCount);
  await waitUntil(async () => (await countUnacknowledged()) === 0);
}

describe('delivery', () => {
  it('displays and acknowledges a cancellation that happened while the device was offline', async () => {
    const app = await startTestApp({user});
    app.setOnline(false);
    await host.fetchBody(endpoints.cancelPlan, {params});

    app.setOnline(true);
    await waitForAcknowledgement(app);

    expect(app.platform.device.state.displayedNotifications).toMatchObject([
      {title: 'Plan cancelled'},
    ]);
  });

  it.each([
    ['the list', () => user.fetchBody(endpoints.markNotificationsRead, {body: {}})],
    [
      'the chat',
      () => user.fetchBody(endpoints.updateChat, {params, body: {lastReadSequenceNumber: 1}}),
    ],
  ])('clears the unread count when another device reads %s', async (_name, markRead) => {
    const app = await startTestApp({user});
    await sendMessages(host, params.planId, ['Hello']);
    await waitForAcknowledgement(app);

    await markRead();

    await app.waitForState(state => selectUnreadNotificationCount(state) === 0);
    expect((await user.fetchBody(endpoints.listNotifications)).unreadCount).toBe(0);
  });

  it('displays chat messages only in the background, collapsed per plan', async () => {
    const app = await startTestApp({user});
    const {device} = app.platform;
    await sendMessages(host, params.planId, ['Foreground']);
    await waitForAcknowledgement(app);
    expect(device.state.displayedNotifications).toEqual([]);

    device.setState({isForeground: false});
    for (const text of ['First', 'Second']) {
      await sendMessages(host, params.planId, [text]);
      await waitUntil(() =>
        device.state.displayedNotifications.some(({body}) => body.endsWith(text)),
      );
    }

    expect(device.state.displayedNotifications).toMatchObject([
      {url: getChatDeepLink(params.planId)},
    ]);
  });

  it('leaves a notification unacknowledged until a device without permission is in the foreground', async () => {
    const app = await startTestApp({user, notificationPermission: 'denied', isForeground: false});
    await host.fetchBody(endpoints.cancelPlan, {params});
    await app.waitForState(selectUnreadNotificationCount);
    expect(await countUnacknowledged()).toBe(1);

    app.platform.device.setState({isForeground: true});
    await waitForAcknowledgement(app);

    expect(app.store.getState().notices.current.message).toContain('Plan cancelled');
  });

  it('asks for permission at the first join and not before', async () => {
    const promptPermission = jest.fn().mockResolvedValue(true);
    const app = await startTestApp({
      user,
      notificationPermission: 'undetermined',
      promptPermission,
    });
    expect(promptPermission).not.toHaveBeenCalled();

    await app.runRequest(api.joinPlan, params);
    await waitUntil(() => app.platform.device.state.scheduledNotifications.length === 1);

    expect(promptPermission.mock.calls).toEqual([['notifications']]);
  });
});

describe('reminders', () => {
  let app;
  beforeEach(async () => {
    app = await startTestApp({user});
    await waitUntil(() => getMinutesUntilReminders().length === 1);
  });

  function getMinutesUntilReminders() {
    return app.platform.device.state.scheduledNotifications.map(({fireAtMs}) =>
      Math.round((fireAtMs - Date.now()) / MINUTE_MS),
    );
  }

  it('schedules a reminder with Leave 15 minutes before the start, on the device clock', () => {
    expect(getMinutesUntilReminders()).toEqual([45]);
    expect(app.platform.device.state.scheduledNotifications[0]).toMatchObject({
      title: expect.stringContaining('Still going?'),
      actions: [{label: 'Leave', url: getLeaveDeepLink(params.planId)}],
    });
  });

  it('moves the reminder with the start', async () => {
    await host.fetchBody(endpoints.updatePlan, {
      params,
      body: {startAt: server.clock.getTimestamp(2 * HOUR_MS)},
    });
    await waitUntil(() => !getMinutesUntilReminders().includes(45));
    expect(getMinutesUntilReminders()).toEqual([105]);
  });

  it.each([
    ['the plan is cancelled', () => host.fetchBody(endpoints.cancelPlan, {params})],
    ['the user leaves on another device', () => user.fetchBody(endpoints.leavePlan, {params})],
    [
      'the host blocks the user',
      () => host.fetchBody(endpoints.blockUser, {params: {userId: user.id}}),
    ],
    [
      'the toggle is turned off',
      () =>
        user.fetchBody(endpoints.updateCurrentUser, {
          body: {notificationSettings: {planReminder: false}},
        }),
    ],
  ])(
    'removes the reminder when %s while the device is offline',
    async (_description, applyChange) => {
      app.setOnline(false);
      await applyChange();
      app.setOnline(true);
      expect(await waitUntil(() => getMinutesUntilReminders().length === 0)).toBe(true);
    },
  );

  it('removes the reminder of a cancelled plan although the first refetch fails', async () => {
    app.proxy.isDroppingServerFrames = true;
    await host.fetchBody(endpoints.cancelPlan, {params});
    let responseCount = 0;
    app.proxy.interceptResponse = requestLine =>
      requestLine.startsWith('GET /plans/batch') && ++responseCount === 1 && 'drop';

    app.store.dispatch(getServerEventAction('plan_cancelled')(params));

    expect(await waitUntil(() => getMinutesUntilReminders().length === 0)).toBe(true);
  });

  it('schedules none for a plan joined less than 15 minutes before its start', async () => {
    for (const offsetMinutes of [10, 30]) {
      const plan = await createTestPlan(host, {
        startAt: server.clock.getTimestamp(offsetMinutes * MINUTE_MS),
      });
      await app.runRequest(api.joinPlan, {planId: plan.id});
    }
    await waitUntil(() => getMinutesUntilReminders().includes(15));
    expect(getMinutesUntilReminders().sort()).toEqual([15, 45]);
  });
});
