import {endpoints, getLeaveDeepLink, HOUR_MS, MINUTE_MS} from '@nowish/contract';
import {
  createTestPlan,
  createTestUsers,
  runJob,
  setUpTestServer,
  waitUntil,
} from '../../../server/__tests__/support';
import {selectNotifications} from '../../../src/store/notifications/selectors';
import {api} from '../../../src/store/requests/api';
import {setUpTestApps} from '../../support/testApp';
import {
  getDisplayed,
  getMinutesUntilReminders,
  getScheduled,
  waitForDisplay,
  waitForWithdrawal,
} from './trayState';

const server = setUpTestServer();
const startTestApp = setUpTestApps(server);
let host, user, params;

beforeEach(async () => {
  [host, user] = await createTestUsers(server, 2);
  const startAt = server.clock.getTimestamp(HOUR_MS);
  params = {planId: (await createTestPlan(host, {attendees: [user], startAt})).id};
});

async function startAppWithReminder(options = {}) {
  const app = await startTestApp({user, ...options});
  await app.waitForState(state => Object.keys(state.notifications.reminderStatuses).length === 1);
  return app;
}

function movePlan() {
  const body = {startAt: server.clock.getTimestamp(2 * HOUR_MS)};
  return host.fetchBody(endpoints.updatePlan, {params, body});
}

function writeServerReminder() {
  server.clock.advance(45 * MINUTE_MS);
  return runJob(server, 'write-reminders');
}

it('schedules a reminder with Leave 15 minutes before the start, on the device clock', async () => {
  const app = await startAppWithReminder();
  expect(getMinutesUntilReminders(app)).toEqual([45]);
  expect(getScheduled(app)[0]).toMatchObject({
    title: expect.stringContaining('Still going?'),
    actions: [{label: 'Leave', url: expect.stringContaining(getLeaveDeepLink(params.planId))}],
  });
});

it('moves the reminder with the start', async () => {
  const app = await startAppWithReminder();
  await movePlan();
  await waitUntil(() => getMinutesUntilReminders(app).includes(105));
  expect(getScheduled(app)).toHaveLength(1);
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
])('removes the reminder when %s while the device is offline', async (_name, applyChange) => {
  const app = await startAppWithReminder();
  app.setOnline(false);
  await applyChange();
  app.setOnline(true);
  expect(await waitUntil(() => getScheduled(app).length === 0)).toBe(true);
});

it('schedules none for a plan joined less than 15 minutes before its start', async () => {
  const app = await startAppWithReminder();
  for (const offsetMinutes of [10, 30]) {
    const startAt = server.clock.getTimestamp(offsetMinutes * MINUTE_MS);
    await app.runRequest(api.joinPlan, {planId: (await createTestPlan(host, {startAt})).id});
  }
  await waitUntil(() => getMinutesUntilReminders(app).includes(15));
  expect(getMinutesUntilReminders(app).sort()).toEqual([15, 45]);
  expect(getDisplayed(app)).toEqual([]);
});

it.each([
  ['the time zone changes', ({locale}) => ({locale: {...locale, timeZone: 'America/Lima'}})],
  ['exact alarms are allowed', () => ({canScheduleExactly: true})],
])('schedules the reminder again after %s', async (_name, getChanges) => {
  const locale = {
    languageTags: ['en-GB'],
    countryCode: 'GB',
    timeZone: 'Europe/London',
    uses24HourClock: true,
  };
  const app = await startAppWithReminder({locale, canScheduleExactly: false, isForeground: false});
  const {device} = app.platform;
  const [reminder] = getScheduled(app);

  device.setState(getChanges(device.state));
  device.setState({isForeground: true});

  await waitUntil(() => getScheduled(app)[0] !== reminder);
  expect(getScheduled(app)).toMatchObject([{id: reminder.id, title: reminder.title}]);
  expect(getMinutesUntilReminders(app)).toEqual([45]);
});

describe('a due reminder', () => {
  it("is displayed when the server's arrives before an inexact alarm, which is cancelled", async () => {
    const app = await startAppWithReminder({canScheduleExactly: false, isForeground: false});
    await writeServerReminder();
    await waitForDisplay(app, 'Still going?');
    expect(getScheduled(app)).toEqual([]);
  });

  it("is not repeated by the server's, which a tap has already read", async () => {
    const app = await startAppWithReminder();
    const {pushGateway} = app.platform;
    pushGateway.fireDueNotifications(Infinity);
    pushGateway.tapNotification(getDisplayed(app)[0].id);

    await writeServerReminder();

    await app.waitForState(state => state.notifications.items?.[0]?.isRead);
    expect(app.select(selectNotifications)).toMatchObject([{type: 'plan_reminder'}]);
    expect(getDisplayed(app)).toEqual([]);
  });

  it.each([
    ['cancelled', () => host.fetchBody(endpoints.cancelPlan, {params})],
    ['moved', movePlan],
  ])('leaves the tray when the plan is %s', async (_name, applyChange) => {
    const app = await startAppWithReminder();
    await writeServerReminder();
    await waitForDisplay(app, 'Still going?');

    await applyChange();

    expect(await waitForWithdrawal(app, 'Still going?')).toBe(true);
  });

  it('is a notice in the open app when notifications are denied, without the server’s', async () => {
    const app = await startAppWithReminder({notificationPermission: 'denied'});

    server.clock.advance(46 * MINUTE_MS);
    // The response sets the app's clock.
    await app.runRequest(api.getCurrentUser);

    const notice = await app.waitForState(state => state.notices.current);
    expect(notice.message).toMatch(/^Still going\?/);
  });
});
