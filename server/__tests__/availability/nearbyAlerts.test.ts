import {endpoints, getDistanceKm, type Coordinates} from '@nowish/contract';
import {sql} from 'kysely';
import ngeohash from 'ngeohash';
import {createOperationContext} from '../../src/context';
import {nearbyAlertsJob} from '../../src/modules/availability/nearbyAlerts';
import {blockUser, createRange} from '../chat/chatFixture';
import {getParams} from '../plans/planRequests';
import {connectRecorder} from '../realtime/SocketRecorder';
import {createTestPlan, createTestUser, MONTEVIDEO, runJob, setUpTestServer} from '../support';
import {listNotifications} from '../notifications/notificationRequests';

const server = setUpTestServer();

beforeEach(() => server.clock.setTime('2030-06-12T12:00:00-03:00'));
afterEach(() => runJob(server, nearbyAlertsJob.name));

function createSubscriber(alert = {}, lastLocation: Coordinates = MONTEVIDEO) {
  return createTestUser(server, {
    lastLocation,
    nearbyAlert: {categories: ['coffee'], radiusKm: 5, ...alert},
  });
}

async function postPlanAndRunJob() {
  const plan = await createTestPlan(await createTestUser(server));
  await runJob(server, nearbyAlertsJob.name);
  return plan;
}

it('notifies, in the job, only the subscribers whose category and radius match', async () => {
  const positionAt10Km = {...MONTEVIDEO, lat: MONTEVIDEO.lat + 0.09};
  const matching = [
    await createSubscriber(),
    await createSubscriber({radiusKm: 11}, positionAt10Km),
  ];
  const others = [
    await createSubscriber({radiusKm: 9}, positionAt10Km),
    await createSubscriber({categories: ['sports']}),
    await createTestUser(server, {lastLocation: MONTEVIDEO}),
  ];
  const plan = await createTestPlan(await createTestUser(server));
  expect(await listNotifications(matching[0])).toEqual([]);

  await runJob(server, nearbyAlertsJob.name);

  for (const user of matching)
    expect(await listNotifications(user)).toMatchObject([{type: 'nearby_plan', planId: plan.id}]);
  for (const user of others) expect(await listNotifications(user)).toEqual([]);
});

it('stores nothing for the host, an attendee, a blocked user or a deleted account', async () => {
  const users = await Promise.all(createRange(1, 4).map(() => createSubscriber()));
  const [host, attendee, blockedUser, deletedUser] = users;
  await blockUser(host, blockedUser);
  await createTestPlan(host, {attendees: [attendee]});
  await deletedUser.fetchBody(endpoints.deleteAccount);

  await runJob(server, nearbyAlertsJob.name);

  const rows = await server.database
    .selectFrom('notifications')
    .select('userId')
    .where('type', '=', 'nearby_plan')
    .where(
      'userId',
      'in',
      users.map(user => user.id),
    )
    .execute();
  expect(rows).toEqual([]);
});

it('notifies nobody of a plan that was cancelled before the job ran', async () => {
  const subscriber = await createSubscriber();
  const host = await createTestUser(server);
  await host.fetchBody(endpoints.cancelPlan, getParams(await createTestPlan(host)));

  await runJob(server, nearbyAlertsJob.name);

  expect(await listNotifications(subscriber)).toEqual([]);
});

it.each([
  ['07:59', 0],
  ['08:00', 1],
  ['21:59', 1],
  ['22:00', 0],
])('at %s local time, writes %i alerts', async (localTime, expectedCount) => {
  server.clock.setTime(`2030-06-12T${localTime}:00-03:00`);
  const subscriber = await createSubscriber();

  await postPlanAndRunJob();

  expect(await listNotifications(subscriber)).toHaveLength(expectedCount);
});

it('writes at most 3 alerts per local day, also when jobs run concurrently', async () => {
  const subscriber = await createSubscriber();
  const plans = await Promise.all(
    createRange(1, 5).map(async () => createTestPlan(await createTestUser(server))),
  );

  const context = createOperationContext(server.context);
  await Promise.all(plans.map(plan => nearbyAlertsJob.run(context, {planId: plan.id})));
  // This is already the next day in UTC.
  server.clock.setTime('2030-06-12T21:30:00-03:00');
  await postPlanAndRunJob();
  expect(await listNotifications(subscriber)).toHaveLength(3);

  server.clock.setTime('2030-06-13T08:00:00-03:00');
  await postPlanAndRunJob();
  expect(await listNotifications(subscriber)).toHaveLength(4);
});

it('writes one alert per host and local day', async () => {
  const [subscriber, host] = [await createSubscriber(), await createTestUser(server)];
  for (let index = 0; index < 3; index += 1) await createTestPlan(host);
  await postPlanAndRunJob();
  expect(await listNotifications(subscriber)).toHaveLength(2);

  server.clock.setTime('2030-06-13T08:00:00-03:00');
  await createTestPlan(host);
  await runJob(server, nearbyAlertsJob.name);

  expect(await listNotifications(subscriber)).toHaveLength(3);
});

it('matches a plan that is not public by its cell centre, and names only its area', async () => {
  const {latitude, longitude} = ngeohash.decode(ngeohash.encode(MONTEVIDEO.lat, MONTEVIDEO.lng, 6));
  const center = {lat: -34.88, lng: -56.19};
  const centerDistanceKm = getDistanceKm(center, {lat: latitude, lng: longitude});
  const inside = await createSubscriber({radiusKm: centerDistanceKm + 0.01}, center);
  const outside = await createSubscriber({radiusKm: centerDistanceKm - 0.01}, center);
  for (const [audience, latOffset] of [
    ['approval', 0.002],
    ['approval', -0.002],
    ['invite', 0],
  ] as const) {
    const place = {name: 'Secret Garden', lat: latitude + latOffset, lng: longitude};
    await createTestPlan(await createTestUser(server), {audience, place});
  }

  await runJob(server, nearbyAlertsJob.name);

  const notifications = await listNotifications(inside);
  expect(notifications).toHaveLength(2);
  expect(JSON.stringify(notifications)).not.toContain('Secret Garden');
  expect(await listNotifications(outside)).toEqual([]);
});

it('writes one alert for each of 1,200 subscribers, and a repeated job replaces none', async () => {
  await server.database.deleteFrom('nearbyAlerts').execute();
  const subscriber = await createSubscriber();
  const recorder = await connectRecorder(subscriber);
  await sql`
    with new_users as (
      insert into users (email, display_name, created_at)
      select number || '@example.com', 'Subscriber', now() from generate_series(2, 1200) number
      returning id
    )
    insert into nearby_alerts (user_id, categories, radius_km, lat, lng, geohash, time_zone)
    select id, categories, radius_km, lat, lng, geohash, time_zone from new_users, nearby_alerts
  `.execute(server.database);

  const plan = await postPlanAndRunJob();
  const idQuery = server.database
    .selectFrom('notifications')
    .select('id')
    .where('planId', '=', plan.id)
    .orderBy('id');
  const rows = await idQuery.execute();
  await nearbyAlertsJob.run(createOperationContext(server.context), {planId: plan.id});

  expect(rows).toHaveLength(1200);
  expect(await idQuery.execute()).toEqual(rows);
  expect(await recorder.waitForEvents('notification')).toMatchObject([{planId: plan.id}]);
});
