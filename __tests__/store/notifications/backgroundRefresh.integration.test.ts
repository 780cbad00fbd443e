import {endpoints, HOUR_MS} from '@nowish/contract';
import {
  createTestChat,
  fetchMessages,
  removeAttendee,
} from '../../../server/__tests__/chat/chatFixture';
import {connectRecorder} from '../../../server/__tests__/realtime/SocketRecorder';
import {setUpTestServer, waitUntil} from '../../../server/__tests__/support';
import {runBackgroundRefresh} from '../../../src/store/createStore';
import {selectIsSocketConnected} from '../../../src/store/socket/selectors';
import {submitMessage} from '../../support/chatActions';
import {setUpTestApps} from '../../support/testApp';
import {
  countUnacknowledged,
  getDisplayed,
  getMinutesUntilReminders,
  getScheduled,
  waitForDisplay,
} from './trayState';

const server = setUpTestServer();
const startTestApp = setUpTestApps(server);
let app, host, attendee, plan, params;

beforeEach(async () => {
  const startAt = server.clock.getTimestamp(HOUR_MS);
  ({host, attendee, plan, params} = await createTestChat(server, {startAt}));
  app = await startTestApp({user: attendee, isForeground: false});
  await waitUntil(() => getScheduled(app).length === 1);
});

describe('with no running store', () => {
  it.each([
    ['Plan cancelled', () => host.fetchBody(endpoints.cancelPlan, {params})],
    ['Plan no longer available', () => removeAttendee(host, plan, attendee)],
  ])('displays and acknowledges "%s", and removes the reminder', async (title, applyChange) => {
    app.stop();
    await applyChange();

    await runBackgroundRefresh(app.platform);

    expect(getDisplayed(app)).toMatchObject([{title}]);
    expect(getScheduled(app)).toEqual([]);
    expect(await countUnacknowledged(attendee)).toBe(0);
  });

  it('sends the queue and moves the reminder, with an expired access token', async () => {
    app.setOnline(false);
    await submitMessage(app, plan.id, 'On my way');
    app.stop();
    app.setOnline(true);
    server.clock.advance(2 * HOUR_MS);
    await host.fetchBody(endpoints.updatePlan, {
      params,
      body: {startAt: server.clock.getTimestamp(2 * HOUR_MS)},
    });

    await runBackgroundRefresh(app.platform);

    expect((await fetchMessages(host, params)).at(-1)).toMatchObject({text: 'On my way'});
    expect(getMinutesUntilReminders(app)).toEqual([105]);
  });

  it('clears the reminders and the tokens of an account that was deleted elsewhere', async () => {
    app.stop();
    await attendee.fetchBody(endpoints.deleteAccount);

    await runBackgroundRefresh(app.platform);

    expect(getScheduled(app)).toEqual([]);
    expect(await app.platform.tokenStore.readTokens()).toBeNull();
  });

  it('keeps the time at which the user left the app, which limits the restoration of screens', async () => {
    const {backgroundedAtMs} = app.store.getState().navigation;
    app.stop();

    await runBackgroundRefresh(app.platform);

    await app.start();
    expect(backgroundedAtMs).toBeGreaterThan(0);
    expect(app.store.getState().navigation).toMatchObject({backgroundedAtMs});
  });

  it('leaves a notification press for the store of the app that it opens', async () => {
    app.stop();
    await host.fetchBody(endpoints.cancelPlan, {params});
    const receive = jest.spyOn(app.platform.pushGateway, 'receive');

    await runBackgroundRefresh(app.platform);

    expect(receive).not.toHaveBeenCalled();
    const [{id, url}] = app.platform.device.state.displayedNotifications;
    app.platform.pushGateway.tapNotification(id);
    await app.start();
    expect(await app.waitForState(state => state.navigation.pendingUrl)).toBe(url);
  });

  it('ends when the user opens the app, whose store keeps running', async () => {
    app.stop();
    app.setOnline(false);
    const refresh = runBackgroundRefresh(app.platform);

    app.platform.device.setState({isForeground: true});
    await app.start();
    await refresh;

    app.setOnline(true);
    await host.fetchBody(endpoints.cancelPlan, {params});
    await waitForDisplay(app, 'Plan cancelled');
    expect(getDisplayed(app)).toHaveLength(1);
  });
});

it('replaces the dead connection of a suspended store, which keeps running', async () => {
  const recorder = await connectRecorder(attendee);
  app.proxy.isDroppingServerFrames = true;
  await host.fetchBody(endpoints.cancelPlan, {params});
  await recorder.waitForEvents('notification');
  app.proxy.isDroppingServerFrames = false;

  await runBackgroundRefresh(app.platform);

  expect(getDisplayed(app)).toMatchObject([{title: 'Plan cancelled'}]);
  expect(getScheduled(app)).toEqual([]);
  expect(app.select(selectIsSocketConnected)).toBe(true);
});
