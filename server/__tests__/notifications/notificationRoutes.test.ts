import {endpoints, getPlanEndMs, MINUTE_MS} from '@nowish/contract';
import {createTestChat} from '../chat/chatFixture';
import {getIds} from '../plans/planRequests';
import {connectRecorder} from '../realtime/SocketRecorder';
import {createTestUser, setUpTestServer} from '../support';
import {listNotifications, listSortedTypes} from './notificationRequests';

const server = setUpTestServer();
const UNACKNOWLEDGED = {unacknowledged: true};

beforeEach(() => server.clock.setTime('2030-06-12T15:00:00Z'));

describe('GET /me/notifications', () => {
  it('pages newest first, and counts what is not marked as read', async () => {
    const {host, attendee, params} = await createTestChat(server);
    server.clock.advance(MINUTE_MS);
    await attendee.fetchBody(endpoints.leavePlan, {params});
    const firstPage = await host.fetchBody(endpoints.listNotifications, {query: {limit: 1}});
    expect(firstPage).toMatchObject({items: [{title: 'Ava can’t make it'}], unreadCount: 3});

    await host.fetchBody(endpoints.markNotificationsRead, {
      body: {notificationIds: getIds(firstPage.items)},
    });
    expect(
      await host.fetchBody(endpoints.listNotifications, {query: {cursor: firstPage.nextCursor!}}),
    ).toMatchObject({
      items: [{isRead: false}, {isRead: false}],
      nextCursor: null,
      unreadCount: 2,
    });

    await host.fetchBody(endpoints.markNotificationsRead, {body: {}});
    expect((await host.fetchBody(endpoints.listNotifications)).unreadCount).toBe(0);
  });

  it('lets only the recipient acknowledge or read, and keeps an acknowledged one unread', async () => {
    const {host, attendee, hostSocket} = await createTestChat(server);
    const body = {notificationIds: getIds(await listNotifications(host))};

    await (await connectRecorder(attendee)).emitEvent('notification_ack', body);
    await attendee.fetchBody(endpoints.markNotificationsRead, {body});
    expect(await listSortedTypes(host, UNACKNOWLEDGED)).toHaveLength(2);

    await hostSocket.emitEvent('notification_ack', body);
    expect(
      await host.fetchBody(endpoints.listNotifications, {query: UNACKNOWLEDGED}),
    ).toMatchObject({items: [], unreadCount: 2});
  });

  it('drops obsolete notifications from the unacknowledged ones, and still lists them', async () => {
    const {host, attendee, otherAttendee, plan, params} = await createTestChat(server, {
      capacity: 3,
    });
    const subscriber = await createTestUser(server);
    await subscriber.fetchBody(endpoints.createCapacityAlert, {params});

    await otherAttendee.fetchBody(endpoints.leavePlan, {params});
    expect(await listSortedTypes(subscriber, UNACKNOWLEDGED)).toEqual(['capacity_available']);
    expect(await listSortedTypes(host, UNACKNOWLEDGED)).toEqual(['attendee_left', 'plan_joined']);

    await otherAttendee.fetchBody(endpoints.joinPlan, {params});
    expect(await listSortedTypes(subscriber, UNACKNOWLEDGED)).toEqual([]);
    expect(await listSortedTypes(host, UNACKNOWLEDGED)).toEqual(['plan_joined', 'plan_joined']);

    await host.fetchBody(endpoints.updatePlan, {params, body: {durationMin: 60}});
    await host.fetchBody(endpoints.cancelPlan, {params});
    expect(await listSortedTypes(attendee, UNACKNOWLEDGED)).toEqual(['plan_cancelled']);

    server.clock.setTime(getPlanEndMs(plan));
    expect(await listSortedTypes(attendee, UNACKNOWLEDGED)).toEqual([]);
    expect(await listSortedTypes(attendee)).toEqual(['plan_cancelled', 'plan_updated']);
  });
});

it('stores a push token with one session, until its sign-out', async () => {
  const user = await createTestUser(server);
  const otherDevice = user.createDevice();
  const tokenQuery = server.database
    .selectFrom('sessions')
    .select('pushToken')
    .where('userId', '=', user.id)
    .orderBy('pushToken');

  await otherDevice.fetchBody(endpoints.setPushToken, {body: {token: 'installation-1'}});
  expect(await tokenQuery.execute()).toEqual([{pushToken: 'installation-1'}, {pushToken: null}]);

  await otherDevice.fetchBody(endpoints.signOut);
  expect(await tokenQuery.execute()).toEqual([{pushToken: null}]);
});
