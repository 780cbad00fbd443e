import {
  CATEGORIES,
  DAY_MS,
  endpoints,
  getDistanceKm,
  HOUR_MS,
  MINUTE_MS,
  type Coordinates,
} from '@nowish/contract';
import fc from 'fast-check';
import {sql} from 'kysely';
import ngeohash from 'ngeohash';
import {beginAvailabilityChange} from '../../src/modules/availability/queries';
import {blockUser} from '../chat/chatFixture';
import {listNotifications} from '../notifications/notificationRequests';
import {connectRecorder} from '../realtime/SocketRecorder';
import {
  createTestPlan,
  createTestUser,
  createTestUsers,
  expireEventLog,
  MONTEVIDEO,
  runJob,
  setUpTestServer,
  type TestUser,
  waitUntil,
} from '../support';
import {createAvailabilityInput, getCounts, setAvailability} from './availabilityRequests';

const server = setUpTestServer();
const SWEEP_NAME = 'delete-expired-availabilities';

beforeEach(async () => {
  server.clock.advance(DAY_MS);
  await runJob(server, SWEEP_NAME);
});

function getCellCenter({lat, lng}: Coordinates) {
  const {latitude, longitude} = ngeohash.decode(ngeohash.encode(lat, lng, 5));
  return {lat: latitude, lng: longitude};
}

async function getAvailability(user: TestUser) {
  return (await user.fetchBody(endpoints.getCurrentUser)).availability;
}

/** Returns the text of every row of the tables that a request can write. */
async function dumpTables() {
  const {rows} = await sql<{content: string}>`
    select query_to_xml(format('table %I.%I', schemaname, tablename), false, true, '')::text as content
    from pg_tables
    where schemaname in ('public', 'pgboss') and tablename !~ 'cit(y|ies)|place|search|countr'
  `.execute(server.database);
  return rows.map(row => row.content).join();
}

it('stores and returns only the centre of the cell, and names nobody to others', async () => {
  const user = await createTestUser(server, {displayName: 'Zenobia'});
  const neighbor = await createTestUser(server);
  const recorder = await connectRecorder(neighbor);
  await setAvailability(neighbor);
  await recorder.emitEvent('subscribe_availability', MONTEVIDEO);
  const position = {lat: -34.912345, lng: -56.154321};

  const {availability} = await setAvailability(user, {
    ...position,
    categories: ['sports', 'coffee', 'sports'],
  });

  expect(availability).toEqual({
    ...getCellCenter(position),
    categories: ['coffee', 'sports'],
    endsAt: server.clock.getTimestamp(2 * HOUR_MS),
  });
  const storedText = await dumpTables();
  expect(storedText).toContain(String(getCellCenter(position).lat));
  expect(storedText).not.toMatch(/-34\.912|-56\.154/);
  await recorder.waitForEvents('notification');
  await recorder.waitForEvents('availability_changed');
  const received = [recorder.events, await getCounts(neighbor), await listNotifications(neighbor)];
  expect(JSON.stringify(received)).not.toMatch(
    new RegExp(`Zenobia|${user.id}|-34\\.912|-56\\.154`),
  );
});

it.each([0, 12 * HOUR_MS + 1])('returns 400 for an endsAt %i ms ahead', async durationMs => {
  const user = await createTestUser(server);
  const body = createAvailabilityInput(user, {endsAt: server.clock.getTimestamp(durationMs)});

  expect(await user.call(endpoints.setAvailability, {body})).toMatchObject({
    status: 400,
    body: {error: {fields: {endsAt: 'Pick an end within the next 12 hours'}}},
  });
});

it.each<[string, (user: TestUser) => Promise<unknown>]>([
  ['turning it off', user => user.fetchBody(endpoints.deleteAvailability)],
  ['posting', user => createTestPlan(user)],
  ['joining', async user => createTestPlan(await createTestUser(server), {attendees: [user]})],
  [
    'its end',
    async user => {
      server.clock.advance(2 * HOUR_MS);
      expect(await getAvailability(user)).toBeNull();
      await runJob(server, SWEEP_NAME);
    },
  ],
])('erases the position on %s', async (_name, endAvailability) => {
  const user = await createTestUser(server);
  const {availability} = await setAvailability(user);

  await endAvailability(user);

  expect(await getAvailability(user)).toBeNull();
  await expireEventLog(server);
  expect(await dumpTables()).not.toContain(String(availability!.lat));
});

it('stays on when the user posts a plan that starts at its end', async () => {
  const user = await createTestUser(server);
  const {availability} = await setAvailability(user);

  await createTestPlan(user, {startAt: availability!.endsAt});

  expect(await getAvailability(user)).toEqual(availability);
});

it('sends changed counts to the subscribers in range, without themselves and despite a block', async () => {
  const [user, subscriber, distantUser] = await createTestUsers(server, 3);
  await blockUser(user, subscriber);
  const [recorder, distantRecorder] = [
    await connectRecorder(subscriber),
    await connectRecorder(distantUser),
  ];
  await setAvailability(subscriber);
  await distantRecorder.emitEvent('subscribe_availability', {lat: 60, lng: 25});
  expect(await recorder.emitEvent('subscribe_availability', MONTEVIDEO)).toMatchObject({
    totalCount: 0,
  });

  await setAvailability(user, {categories: ['coffee']});

  const counts = await waitUntil(() =>
    recorder.getPayloads('availability_changed').find(({totalCount}) => totalCount > 0),
  );
  expect(counts).toEqual({
    totalCount: 1,
    categoryCounts: {coffee: 1, nightlife: 0, sports: 0, other: 0},
  });
  await distantRecorder.flushEvents();
  expect(distantRecorder.getPayloads('availability_changed')).toEqual([]);
});

it.each<[string, (user: TestUser) => Promise<unknown>]>([
  ['turns it off', user => user.fetchBody(endpoints.deleteAvailability)],
  ['moves it to a distant cell', user => setAvailability(user, {lat: 60, lng: 25})],
  [
    'lets it expire',
    () => {
      server.clock.advance(MINUTE_MS);
      return runJob(server, SWEEP_NAME);
    },
  ],
])('sends the lower count when a user %s', async (_name, removeAvailability) => {
  const [user, subscriber] = await createTestUsers(server, 2);
  const recorder = await connectRecorder(subscriber);
  await recorder.emitEvent('subscribe_availability', MONTEVIDEO);
  await setAvailability(user, {endsAt: server.clock.getTimestamp(MINUTE_MS)});
  await recorder.waitForEvents('availability_changed');

  await removeAvailability(user);

  await waitUntil(() => recorder.getPayloads('availability_changed').length > 1);
  expect(recorder.getPayloads('availability_changed')).toMatchObject([
    {totalCount: 1},
    {totalCount: 0},
  ]);
});

it.each([MONTEVIDEO, {lat: -16.8, lng: 180}, {lat: 89.8, lng: 0}])(
  'counts the other people within 10 km of %j after any sequence of changes',
  async center => {
    const users = await createTestUsers(server, 5);
    const offset = fc.integer({min: -120, max: 120}).map(value => value / 1000);
    const position = fc.tuple(offset, offset).map(([latOffset, lngOffset]) => ({
      lat: center.lat + latOffset,
      lng: ((center.lng + lngOffset + 540) % 360) - 180,
    }));
    const step = fc.record({
      user: fc.constantFrom(...users),
      viewer: fc.constantFrom(...users),
      categories: fc.subarray([...CATEGORIES]),
      userPosition: position,
      viewerPosition: position,
      isSwept: fc.boolean(),
    });
    const model = new Map();
    let countSum = 0;

    for (const {user, viewer, categories, userPosition, viewerPosition, isSwept} of fc.sample(
      step,
      {seed: 17, numRuns: 30},
    )) {
      model.delete(user);
      if (categories.length === 0) await user.fetchBody(endpoints.deleteAvailability);
      else
        model.set(user, (await setAvailability(user, {categories, ...userPosition})).availability);
      server.clock.advance(HOUR_MS / 3);
      if (isSwept) await runJob(server, SWEEP_NAME);

      const others = [...model]
        .filter(([owner, {endsAt}]) => owner !== viewer && new Date(endsAt) > server.clock.now())
        .map(([, availability]) => availability)
        .filter(cell => getDistanceKm(cell, getCellCenter(viewerPosition)) <= 10);
      countSum += others.length;
      expect(await getCounts(viewer, viewerPosition)).toEqual({
        totalCount: others.length,
        categoryCounts: Object.fromEntries(
          CATEGORIES.map(name => [
            name,
            others.filter(other => other.categories.includes(name)).length,
          ]),
        ),
      });
    }
    expect(countSum).toBeGreaterThan(10);
  },
);

it('sends the user’s devices a newer version when it is turned on', async () => {
  const user = await createTestUser(server);
  const {version} = await user.fetchBody(endpoints.getCurrentUser);
  const recorder = await connectRecorder(user);

  const currentUser = await setAvailability(user);

  expect(currentUser.version).toBe(version + 1);
  expect(await recorder.waitForEvents('current_user_changed')).toEqual([{user: currentUser}]);
});

it('begins no change for a user who was suspended since authentication', async () => {
  const {id: userId} = await createTestUser(server);
  const now = server.clock.now();
  await sql`update users set suspended_at = ${now} where id = ${userId}`.execute(server.database);

  const rows = await beginAvailabilityChange(server.database, {...MONTEVIDEO, userId, now});

  expect(rows).toEqual([]);
});
