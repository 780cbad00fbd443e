import {DAY_MS, endpoints, HOUR_MS, MINUTE_MS} from '@nowish/contract';
import {blockUser} from '../chat/chatFixture';
import {listActiveNotifications, listNotifications} from '../notifications/notificationRequests';
import {
  createTestPlan,
  createTestUser,
  createTestUsers,
  MONTEVIDEO,
  runJob,
  setUpTestServer,
  type TestUser,
} from '../support';
import {setAvailability} from './availabilityRequests';

const server = setUpTestServer();

beforeAll(() => server.clock.setTime('2030-06-12T23:00:00-03:00'));
beforeEach(() => server.clock.advance(DAY_MS));

describe('availability_match', () => {
  it('reaches the people who overlap in area and category, despite a block', async () => {
    const [first, second, athlete, distantUser] = await createTestUsers(server, 4);
    await blockUser(first, second);
    await setAvailability(first, {categories: ['coffee', 'other']});
    await setAvailability(athlete, {categories: ['sports']});
    await setAvailability(distantUser, {lat: MONTEVIDEO.lat + 0.15});
    expect(await listNotifications(first)).toEqual([]);

    await setAvailability(second, {categories: ['nightlife', 'coffee']});

    for (const user of [first, second]) {
      expect(await listNotifications(user)).toMatchObject([
        {
          type: 'availability_match',
          planId: null,
          title: 'Someone near you is also free for coffee',
          url: 'nowish://availability/match?category=coffee',
        },
      ]);
    }
    for (const user of [athlete, distantUser]) expect(await listNotifications(user)).toEqual([]);
  });

  it('reaches each of several people who turn it on at once', async () => {
    const users = await createTestUsers(server, 6);

    await Promise.all(users.map(user => setAvailability(user)));

    for (const user of users) expect(await listNotifications(user)).toHaveLength(1);
  });

  it('comes once per period, which an edit or turning it off does not restart', async () => {
    const [user, neighbor] = await createTestUsers(server, 2);
    await setAvailability(neighbor, {endsAt: server.clock.getTimestamp(12 * HOUR_MS)});
    await setAvailability(user);
    const [{id}] = await listNotifications(user);

    await setAvailability(user, {endsAt: server.clock.getTimestamp(MINUTE_MS)});
    await user.fetchBody(endpoints.deleteAvailability);
    expect(await listActiveNotifications(user)).toEqual([]);
    server.clock.advance(HOUR_MS);
    await runJob(server, 'delete-expired-availabilities');
    await setAvailability(user);
    expect(await listNotifications(user)).toMatchObject([{id}]);

    server.clock.advance(2 * HOUR_MS);
    await setAvailability(user);
    expect(await listActiveNotifications(user)).toMatchObject([
      {id: expect.not.stringMatching(id)},
    ]);
  });
});

describe('nearby_plan for a free person', () => {
  async function listAlertedPlanIds(user: TestUser) {
    await runJob(server, 'write-nearby-alerts');
    return (await listNotifications(user, 'nearby_plan')).map(({planId}) => planId);
  }

  it('comes in quiet hours for a visible plan in range, category and time', async () => {
    const user = await createTestUser(server);
    const {availability} = await setAvailability(user, {categories: ['coffee']});
    const [host, ...otherHosts] = await createTestUsers(server, 5);
    const otherInputs = [
      {category: 'sports'},
      {audience: 'invite'},
      {startAt: availability!.endsAt},
      {place: {...MONTEVIDEO, name: 'Far away', lat: MONTEVIDEO.lat + 0.15}},
    ] as const;
    for (const [index, input] of otherInputs.entries())
      await createTestPlan(otherHosts[index], input);

    const plan = await createTestPlan(host, {audience: 'approval'});

    expect(await listAlertedPlanIds(user)).toEqual([plan.id]);
  });

  it('comes once per host and 10 times per period', async () => {
    const user = await createTestUser(server);
    await setAvailability(user);
    const [host, ...otherHosts] = await createTestUsers(server, 12);
    await createTestPlan(host);
    await createTestPlan(host);
    expect(await listAlertedPlanIds(user)).toHaveLength(1);

    server.clock.advance(MINUTE_MS);
    await user.fetchBody(endpoints.deleteAvailability);
    await setAvailability(user);
    for (const otherHost of otherHosts) await createTestPlan(otherHost);
    expect(await listAlertedPlanIds(user)).toHaveLength(10);

    server.clock.advance(2 * HOUR_MS);
    await setAvailability(user);
    await createTestPlan(host);
    expect(await listAlertedPlanIds(user)).toHaveLength(11);
  });
});
