import {randomUUID} from 'node:crypto';
import {endpoints} from '@nowish/contract';
import {createTestPlan, createTestUsers, setUpTestServer, type TestUser} from '../support';
import {fetchAllPages} from '../support/fetchAllPages';
import {blockUser, createGroupWithMembers, fetchLinkToken, postMessage} from './moderationRequests';

const server = setUpTestServer();

function getPlan(user: TestUser, planId: string) {
  return user.call(endpoints.getPlan, {params: {planId}});
}

it('hides profiles and plans in both directions, with the body of an unknown id, until unblocked', async () => {
  const [blocker, blocked] = await createTestUsers(server, 2);
  const blockerPlan = await createTestPlan(blocker);
  const blockedPlan = await createTestPlan(blocked);
  const readResources = () =>
    Promise.all([
      blocker.call(endpoints.getProfile, {params: {userId: blocked.id}}),
      blocked.call(endpoints.getProfile, {params: {userId: blocker.id}}),
      getPlan(blocker, blockedPlan.id),
      getPlan(blocked, blockerPlan.id),
    ]);
  const {body} = await getPlan(blocked, randomUUID());

  await blockUser(blocker, blocked);
  expect(await readResources()).toMatchObject(Array(4).fill({status: 404, body}));

  await blocked.fetchBody(endpoints.unblockUser, {params: {userId: blocker.id}});
  expect(await readResources()).toMatchObject(Array(4).fill({status: 404}));

  await blocker.fetchBody(endpoints.unblockUser, {params: {userId: blocked.id}});
  expect(await readResources()).toMatchObject(Array(4).fill({status: 200}));
});

it('is idempotent, and is listed to the blocker only', async () => {
  const [blocker, ...blockedUsers] = await createTestUsers(server, 3);
  for (const user of [...blockedUsers, ...blockedUsers]) await blockUser(blocker, user);
  const expectedIds = blockedUsers.map(({id}) => id).sort();

  const listedUsers = await fetchAllPages(blocker, endpoints.listBlockedUsers, {limit: 1});

  expect(listedUsers.map(({id}) => id).sort()).toEqual(expectedIds);
  expect((await blocker.fetchBody(endpoints.getCurrentUser)).blockedIds).toEqual(expectedIds);
  expect(await fetchAllPages(blockedUsers[0], endpoints.listBlockedUsers)).toEqual([]);
});

it('returns 400 for the own id, 404 for an unknown id, and 204 for a user who blocked first', async () => {
  const [user, blocker] = await createTestUsers(server, 2);
  await blockUser(blocker, user);

  const responses = await Promise.all(
    [user.id, randomUUID(), blocker.id].map(userId =>
      user.call(endpoints.blockUser, {params: {userId}}),
    ),
  );

  expect(responses.map(({status}) => status)).toEqual([400, 404, 204]);
});

it('removes a blocked attendee with the notification of any removal', async () => {
  const [host, blocked, removed] = await createTestUsers(server, 3);
  const plan = await createTestPlan(host, {capacity: 3, attendees: [blocked, removed]});

  await blockUser(host, blocked);
  await host.fetchBody(endpoints.removeAttendee, {params: {planId: plan.id, userId: removed.id}});

  expect((await getPlan(host, plan.id)).body).toMatchObject({goingCount: 1, status: 'open'});
  const [expectedNotification] = await fetchAllPages(removed, endpoints.listNotifications);
  expect(await fetchAllPages(blocked, endpoints.listNotifications)).toEqual([
    {...expectedNotification, id: expect.any(String), type: 'removed_from_plan'},
  ]);
});

it('makes the blocker leave the live plans of a blocked host, who is not notified', async () => {
  const [host, blocker] = await createTestUsers(server, 2);
  const plan = await createTestPlan(host, {attendees: [blocker]});

  await blockUser(blocker, host);

  expect((await getPlan(host, plan.id)).body.goingCount).toBe(1);
  expect(await fetchAllPages(host, endpoints.listNotifications)).toEqual([]);
  await blocker.fetchBody(endpoints.unblockUser, {params: {userId: host.id}});
  expect((await getPlan(blocker, plan.id)).body.rsvpState).toBe('left');
});

it('lifts on unblocking the removal that the block caused, and no other', async () => {
  const [host, blocked, removed] = await createTestUsers(server, 3);
  const {id: planId} = await createTestPlan(host, {attendees: [blocked, removed]});
  const {id: groupId} = await createGroupWithMembers(host, [blocked, removed]);
  const params = {planId, groupId, userId: removed.id};
  await host.fetchBody(endpoints.removeAttendee, {params});
  await host.fetchBody(endpoints.removeGroupMember, {params});
  const statuses = [];

  for (const user of [blocked, removed]) {
    await blockUser(host, user);
    await host.fetchBody(endpoints.unblockUser, {params: {userId: user.id}});
    const token = await fetchLinkToken(host, {groupId});
    for (const endpoint of [endpoints.getGroup, endpoints.acceptInvitation, endpoints.joinPlan])
      statuses.push((await user.call(endpoint, {params: {...params, token}})).status);
  }

  expect(statuses).toEqual([404, 200, 200, 404, 404, 403]);
});

it('omits a deleted account from blockedIds, as from the list', async () => {
  const [blocker, blocked] = await createTestUsers(server, 2);
  await blockUser(blocker, blocked);
  const {version} = await blocker.fetchBody(endpoints.getCurrentUser);

  await blocked.fetchBody(endpoints.deleteAccount);

  expect(await blocker.fetchBody(endpoints.getCurrentUser)).toMatchObject({
    blockedIds: [],
    version: version + 1,
  });
  expect(await fetchAllPages(blocker, endpoints.listBlockedUsers)).toEqual([]);
});

it("hides a third party's plan from one user while the other is going", async () => {
  const [host, blocker, blocked] = await createTestUsers(server, 3);
  const params = {planId: (await createTestPlan(host, {attendees: [blocker]})).id};
  await blockUser(blocker, blocked);

  expect((await blocked.call(endpoints.joinPlan, {params})).status).toBe(404);
  await blocker.fetchBody(endpoints.leavePlan, {params});
  expect((await blocked.call(endpoints.joinPlan, {params})).status).toBe(200);
  expect((await blocker.call(endpoints.joinPlan, {params})).status).toBe(404);
});

it("keeps both users in a third party's plan with a true count, hidden from each other", async () => {
  const [host, blocker, blocked] = await createTestUsers(server, 3);
  const {id: planId} = await createTestPlan(host, {attendees: [blocker, blocked]});
  await postMessage(blocker, planId, 'First');
  await postMessage(blocked, planId, 'Second');

  await blockUser(blocker, blocked);

  for (const user of [blocker, blocked]) {
    expect((await getPlan(user, planId)).body).toMatchObject({
      goingCount: 3,
      rsvpState: 'going',
      attendees: [{id: host.id}, {id: user.id}],
    });
    expect((await user.fetchBody(endpoints.listMessages, {params: {planId}})).items).toMatchObject([
      {systemEvent: {type: 'attendee_joined', params: {user: {id: user.id}}}},
      {senderId: user.id},
    ]);
  }
});

it('sends resync to the sockets of both users on a block and on an unblock', async () => {
  const [blocker, blocked] = await createTestUsers(server, 2);
  const sockets = [await blocker.connectSocket(), await blocked.connectSocket()];

  for (const endpoint of [endpoints.blockUser, endpoints.unblockUser]) {
    const resyncEvents = sockets.map(
      socket => new Promise<void>(resolve => socket.once('resync', resolve)),
    );
    await blocker.fetchBody(endpoint, {params: {userId: blocked.id}});
    await expect(Promise.all(resyncEvents)).resolves.toHaveLength(2);
  }
});

it('never leaves a user going whose join raced the host blocking them', async () => {
  const [host, ...users] = await createTestUsers(server, 21);
  const {id: planId} = await createTestPlan(host);

  for (const user of users) {
    const [, {status}] = await Promise.all([
      blockUser(host, user),
      user.call(endpoints.joinPlan, {params: {planId}}),
    ]);
    expect([200, 404]).toContain(status);
  }

  expect((await getPlan(host, planId)).body.goingCount).toBe(1);
});

it('applies both of two concurrent mutual blocks', async () => {
  const [first, second] = await createTestUsers(server, 2);
  const firstPlan = await createTestPlan(first, {attendees: [second]});
  const secondPlan = await createTestPlan(second, {attendees: [first]});

  await Promise.all([blockUser(first, second), blockUser(second, first)]);

  expect((await getPlan(first, firstPlan.id)).body.goingCount).toBe(1);
  expect((await getPlan(second, secondPlan.id)).body.goingCount).toBe(1);
});
