import {endpoints, getChatDeepLink, HOUR_MS} from '@nowish/contract';
import {
  blockUser,
  createTestChat,
  getMessageParams,
} from '../../../server/__tests__/chat/chatFixture';
import {setUpTestServer} from '../../../server/__tests__/support';
import {
  selectListedNotifications,
  selectNotifications,
  selectUnreadNotificationCount,
} from '../../../src/store/notifications/selectors';
import {setUpTestApps} from '../../support/testApp';
import {countUnacknowledged, getDisplayed, waitForDisplay, waitForWithdrawal} from './trayState';

const server = setUpTestServer();
const startTestApp = setUpTestApps(server);
let chat, host, user, params;

beforeEach(async () => {
  chat = await createTestChat(server, {startAt: server.clock.getTimestamp(HOUR_MS)});
  ({host, attendee: user, params} = chat);
});

function waitForAcknowledgement(app) {
  return app.waitForState(state => selectNotifications(state)[0]?.isAcknowledged);
}

it('displays and acknowledges a cancellation that happened while the device was offline', async () => {
  const app = await startTestApp({user});
  app.setOnline(false);
  await host.fetchBody(endpoints.cancelPlan, {params});

  app.setOnline(true);
  await waitForAcknowledgement(app);

  expect(getDisplayed(app)).toMatchObject([{title: 'Plan cancelled'}]);
  expect(await countUnacknowledged(user)).toBe(0);
});

it('lists a notification after an offline restart, and does not display a dismissed one again', async () => {
  const app = await startTestApp({user, isForeground: false});
  await host.fetchBody(endpoints.updatePlan, {params, body: {durationMin: 60}});
  await waitForAcknowledgement(app);
  await app.platform.pushGateway.cancel(getDisplayed(app)[0].id);

  app.setOnline(false);
  await app.start();
  expect(app.select(selectListedNotifications)).toMatchObject([{type: 'plan_updated'}]);
  app.setOnline(true);
  await host.fetchBody(endpoints.cancelPlan, {params});

  await waitForDisplay(app, 'Plan cancelled');
  expect(getDisplayed(app)).toHaveLength(1);
});

it('reads a notification that was tapped offline, on the server and on another device', async () => {
  const [app, otherApp] = [await startTestApp({user}), await startTestApp({user})];
  await host.fetchBody(endpoints.cancelPlan, {params});
  const {id} = await waitForDisplay(app, 'Plan cancelled');
  await waitForDisplay(otherApp, 'Plan cancelled');

  app.setOnline(false);
  app.platform.pushGateway.tapNotification(id);
  await app.waitForState(state => selectUnreadNotificationCount(state) === 0);
  app.setOnline(true);

  await waitForWithdrawal(otherApp, 'Plan cancelled');
  expect(otherApp.select(selectUnreadNotificationCount)).toBe(0);
  expect(await user.fetchBody(endpoints.listNotifications)).toMatchObject({unreadCount: 0});
});

it('leaves a notification unacknowledged until a device without permission is in the foreground', async () => {
  const app = await startTestApp({user, notificationPermission: 'denied', isForeground: false});
  await host.fetchBody(endpoints.cancelPlan, {params});
  await app.waitForState(selectUnreadNotificationCount);
  expect(await countUnacknowledged(user)).toBe(1);

  app.platform.device.setState({isForeground: true});
  await waitForAcknowledgement(app);

  expect(app.store.getState().notices.current.message).toContain('Plan cancelled');
});

describe('a chat message', () => {
  it('is displayed only in the background, collapsed per plan, and is not counted by the bell', async () => {
    const app = await startTestApp({user});
    await chat.hostSocket.sendText(chat.plan, 'Foreground');
    await waitForAcknowledgement(app);
    expect(getDisplayed(app)).toEqual([]);

    app.platform.device.setState({isForeground: false});
    for (const text of ['First', 'Second']) {
      await chat.hostSocket.sendText(chat.plan, text);
      await waitForDisplay(app, text);
    }

    expect(getDisplayed(app)).toMatchObject([
      {url: expect.stringContaining(getChatDeepLink(params.planId))},
    ]);
    expect(app.select(selectListedNotifications)).toEqual([]);
    expect(app.select(selectUnreadNotificationCount)).toBe(0);
  });

  it('alerts three times in a loop of sending and deleting, then is displayed silently', async () => {
    const app = await startTestApp({user, isForeground: false});
    const silentFlags = [];

    for (const text of ['First', 'Second', 'Third', 'Fourth']) {
      const message = await chat.hostSocket.sendText(chat.plan, text);
      silentFlags.push((await waitForDisplay(app, text)).isSilent);
      await host.fetchBody(endpoints.deleteMessage, {params: getMessageParams(message)});
      await waitForWithdrawal(app, text);
    }

    expect(silentFlags).toEqual([false, false, false, true]);
  });

  it('is replaced silently by an earlier unread one when it is deleted', async () => {
    const app = await startTestApp({user, isForeground: false});
    await chat.hostSocket.sendText(chat.plan, 'Gate B');
    const message = await chat.hostSocket.sendText(chat.plan, 'Red coat');
    await waitForDisplay(app, 'Red coat');

    await host.fetchBody(endpoints.deleteMessage, {params: getMessageParams(message)});

    expect(await waitForDisplay(app, 'Gate B')).toMatchObject({isSilent: true});
    expect(getDisplayed(app)).toHaveLength(1);
  });

  describe.each([true, false])('with isOnline %s', isOnline => {
    it.each([
      ['its sender is blocked', () => blockUser(user, host)],
      [
        'it is deleted',
        message => host.fetchBody(endpoints.deleteMessage, {params: getMessageParams(message)}),
      ],
      [
        'another device reads it',
        ({sequenceNumber}) =>
          user.fetchBody(endpoints.updateChat, {
            params,
            body: {lastReadSequenceNumber: sequenceNumber},
          }),
      ],
    ])('leaves the tray and the stored notifications when %s', async (_name, applyChange) => {
      const app = await startTestApp({user, isForeground: false});
      const message = await chat.hostSocket.sendText(chat.plan, 'Red coat');
      await waitForDisplay(app, 'Red coat');

      app.setOnline(isOnline);
      await applyChange(message);
      app.setOnline(true);

      await waitForWithdrawal(app, 'Red coat');
      expect(JSON.stringify(app.store.getState().notifications)).not.toContain('Red coat');
    });
  });
});
