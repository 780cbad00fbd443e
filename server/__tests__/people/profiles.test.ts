import {randomUUID} from 'node:crypto';
import {DAY_MS, endpoints, HOUR_MS, LIMITS, MINUTE_MS} from '@nowish/contract';
import {blockUser, createGroupWithMembers, postMessage} from '../moderation/moderationRequests';
import {
  createTestPlan,
  createTestUser,
  createTestUsers,
  MONTEVIDEO,
  setUpTestServer,
  type TestUser,
} from '../support';
import {fetchAllPages} from '../support/fetchAllPages';

const server = setUpTestServer();

// Ends the plans of earlier tests.
beforeEach(() => server.clock.advance(DAY_MS));

function getSortedIds(items: {id: string}[]) {
  return items.map(({id}) => id).sort();
}

describe('GET /people/:userId', () => {
  it('returns the live hosted plans, and counts only plans that took place', async () => {
    const [viewer, otherHost] = await createTestUsers(server, 2);
    const user = await createTestUser(server, {
      displayName: 'Ava',
      bio: 'New in town',
      lastLocation: MONTEVIDEO,
    });
    await createTestPlan(user, {attendees: [viewer]});
    await createTestPlan(otherHost, {attendees: [user, viewer]});
    await createTestPlan(otherHost, {attendees: [user]});
    const leftPlan = await createTestPlan(otherHost, {attendees: [user, viewer]});
    await user.fetchBody(endpoints.leavePlan, {params: {planId: leftPlan.id}});
    const cancelledPlan = await createTestPlan(user, {attendees: [viewer]});
    await user.fetchBody(endpoints.cancelPlan, {params: {planId: cancelledPlan.id}});
    server.clock.advance(DAY_MS);
    const upcomingPlan = await createTestPlan(user);
    await createTestPlan(otherHost, {attendees: [user]});

    expect(await viewer.fetchBody(endpoints.getProfile, {params: {userId: user.id}})).toEqual({
      id: user.id,
      displayName: 'Ava',
      photoUrl: null,
      bio: 'New in town',
      joinedMonth: '2030-06',
      hostedCount: 1,
      attendedCount: 2,
      sharedPlanCount: 2,
      upcomingPlans: [expect.objectContaining({id: upcomingPlan.id, rsvpState: null})],
    });
  });

  it('returns 404 for an unknown id, a malformed id and an incomplete profile', async () => {
    const viewer = await createTestUser(server);
    const incompleteUser = await createTestUser(server, {displayName: null});

    for (const userId of [randomUUID(), 'abc', incompleteUser.id]) {
      expect((await viewer.call(endpoints.getProfile, {params: {userId}})).status).toBe(404);
    }
  });
});

describe('GET /people/nearby', () => {
  const listNearbyPeople = (viewer: TestUser) =>
    fetchAllPages(viewer, endpoints.listNearbyPeople, {...MONTEVIDEO, limit: 1});

  it('lists each attendee once, with their soonest plan in range and no distance', async () => {
    const [viewer, earlyHost, lateHost, distantHost, attendee] = await createTestUsers(server, 5);
    const latePlan = await createTestPlan(lateHost, {
      startAt: server.clock.getTimestamp(HOUR_MS),
      attendees: [attendee, viewer],
    });
    const earlyPlan = await createTestPlan(earlyHost, {capacity: 2, attendees: [attendee]});
    await createTestPlan(distantHost, {
      place: {name: 'Distant', ...MONTEVIDEO, lat: MONTEVIDEO.lat + 0.1},
    });

    const people = await listNearbyPeople(viewer);

    expect(getSortedIds(people)).toEqual(getSortedIds([earlyHost, attendee, lateHost]));
    expect(people.map(({planId}) => planId)).toEqual([earlyPlan.id, earlyPlan.id, latePlan.id]);
    expect(people[2]).toEqual({
      id: lateHost.id,
      displayName: expect.any(String),
      photoUrl: null,
      planId: latePlan.id,
      planPitch: latePlan.pitch,
      planCategory: 'coffee',
    });
  });

  it('lists the attendees of a plan only with full access to it', async () => {
    const [member, outsider, host] = await createTestUsers(server, 3);
    const {id: groupId} = await createGroupWithMembers(host, [member]);
    await createTestPlan(host, {audience: 'approval', groupId});

    expect(await listNearbyPeople(member)).toMatchObject([{id: host.id}]);
    expect(await listNearbyPeople(outsider)).toEqual([]);
  });

  it('omits hidden users, plans that a block hides, and ended plans', async () => {
    const [viewer, host, otherHost, blocker] = await createTestUsers(server, 4);
    await createTestPlan(host, {
      attendees: [await createTestUser(server, {isHiddenFromPeople: true})],
    });
    await createTestPlan(otherHost, {attendees: [blocker]});
    await blockUser(blocker, viewer);

    expect(await listNearbyPeople(viewer)).toMatchObject([{id: host.id}]);
    server.clock.advance(DAY_MS);
    expect(await listNearbyPeople(viewer)).toEqual([]);
  });
});

it('lists shared live plans to the blocker but not to the blocked user', async () => {
  const [host, blocker, blocked] = await createTestUsers(server, 3);
  const sharedPlan = await createTestPlan(host, {attendees: [blocker, blocked]});
  await createTestPlan(host, {attendees: [blocked]});
  const listSharedPlanIds = async (viewer: TestUser, user: TestUser) =>
    getSortedIds(
      (await viewer.fetchBody(endpoints.listSharedPlans, {params: {userId: user.id}})).items,
    );
  expect(await listSharedPlanIds(blocker, blocked)).toEqual([sharedPlan.id]);

  await blockUser(blocker, blocked);

  expect(await listSharedPlanIds(blocker, blocked)).toEqual([sharedPlan.id]);
  expect(await listSharedPlanIds(blocked, blocker)).toEqual([]);
});

it('lists shared groups to the blocker but not to the blocked user', async () => {
  const [owner, blocker, blocked] = await createTestUsers(server, 3);
  const {id} = await createGroupWithMembers(owner, [blocker, blocked]);
  for (const user of [blocker, blocked]) await createGroupWithMembers(owner, [user]);
  const listSharedGroups = (viewer: TestUser, user: TestUser) =>
    viewer.fetchBody(endpoints.listSharedGroups, {params: {userId: user.id}});

  await blockUser(blocker, blocked);

  expect(await listSharedGroups(blocker, blocked)).toMatchObject({items: [{id, memberCount: 3}]});
  expect(await listSharedGroups(blocked, blocker)).toEqual({items: []});
});

describe('GET /me/recent-people', () => {
  const listRecentPeople = (viewer: TestUser) =>
    fetchAllPages(viewer, endpoints.listRecentPeople, {limit: 1});

  it('lists, by name only and for 30 days, a host who blocked the caller', async () => {
    const viewer = await createTestUser(server);
    const host = await createTestUser(server, {displayName: 'Hugo'});
    await createTestPlan(host, {attendees: [viewer]});
    await createTestPlan(host, {attendees: [viewer]});
    await blockUser(host, viewer);
    const sharedAt = server.clock.getTimestamp();

    server.clock.advance(LIMITS.recentPeopleDays * DAY_MS);
    expect(await listRecentPeople(viewer)).toEqual([
      {id: host.id, displayName: 'Hugo', photoUrl: null, role: 'host', planPitch: null, sharedAt},
    ]);
    server.clock.advance(DAY_MS);
    expect(await listRecentPeople(viewer)).toEqual([]);
  });

  it('tells namesakes apart by their role and plan, and lists a withdrawn request to the host only', async () => {
    const host = await createTestUser(server);
    const attendee = await createTestUser(server, {displayName: 'Sam'});
    const requester = await createTestUser(server, {displayName: 'Sam'});
    await createTestPlan(host, {pitch: 'Morning coffee', attendees: [attendee]});
    const {id: planId, startAt} = await createTestPlan(host, {
      pitch: 'Evening football',
      audience: 'approval',
      startAt: server.clock.getTimestamp(HOUR_MS),
    });
    await requester.fetchBody(endpoints.createJoinRequest, {params: {planId}});
    await requester.fetchBody(endpoints.withdrawJoinRequest, {params: {planId}});

    expect(await listRecentPeople(host)).toMatchObject([
      {id: requester.id, role: 'requester', planPitch: 'Evening football', sharedAt: startAt},
      {id: attendee.id, role: 'attendee', planPitch: 'Morning coffee'},
    ]);
    expect(await listRecentPeople(attendee)).toMatchObject([{id: host.id, role: 'host'}]);
  });

  it('lists only people whose attendance overlapped or whose messages the caller could read', async () => {
    const [viewer, host, silentUser, earlySender, lateJoiner] = await createTestUsers(server, 5);
    const {id: planId} = await createTestPlan(host, {attendees: [silentUser, earlySender]});
    await postMessage(earlySender, planId, 'Hello');
    await silentUser.fetchBody(endpoints.leavePlan, {params: {planId}});
    await earlySender.fetchBody(endpoints.leavePlan, {params: {planId}});
    await viewer.fetchBody(endpoints.joinPlan, {params: {planId}});
    expect(getSortedIds(await listRecentPeople(viewer))).toEqual(getSortedIds([host, earlySender]));

    await viewer.fetchBody(endpoints.leavePlan, {params: {planId}});
    server.clock.advance(MINUTE_MS);
    await lateJoiner.fetchBody(endpoints.joinPlan, {params: {planId}});
    await postMessage(lateJoiner, planId, 'Hello');

    expect(getSortedIds(await listRecentPeople(viewer))).not.toContain(lateJoiner.id);
    await lateJoiner.fetchBody(endpoints.leavePlan, {params: {planId}});
    expect(getSortedIds(await listRecentPeople(viewer))).not.toContain(lateJoiner.id);
  });
});
