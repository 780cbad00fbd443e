import {endpoints} from '@nowish/contract';
import {
  blockUser,
  createReport,
  fetchLinkToken,
  resolveReport,
} from '../moderation/moderationRequests';
import {
  createTestPlan,
  createTestUser,
  createTestUsers,
  runJob,
  TestUser,
  type TestServer,
} from '../support';
import {createResources} from './validRequests';

class Guest extends TestUser {
  override async getAccessToken() {
    return '';
  }
}

/** Each user requests one while they still may, so that its use shows the access that they have now. */
async function fetchCalendarUrls(users: TestUser[], planId: string) {
  const urlsByUser = new Map<TestUser, string | undefined>();
  for (const user of users)
    urlsByUser.set(
      user,
      (await user.call(endpoints.getPlanCalendarLink, {params: {planId}})).body.url,
    );
  return urlsByUser;
}

async function createPublicFixture(server: TestServer, host: TestUser) {
  const moderator = await createTestUser(server, {isModerator: true});
  const noProfile = await createTestUser(server, {displayName: null});
  const [nonMember, ...attendees] = await createTestUsers(server, 7);
  const [attendee, left, removed, blocker, blocked, suspended] = attendees;
  const users = {
    noProfile,
    nonMember,
    attendee,
    left,
    removed,
    blocker,
    blocked,
    suspended,
    moderator,
    host,
  };
  const resources = await createResources(host, attendees, {audience: 'public'});
  const params = {planId: resources.plan.id, userId: removed.id};
  const calendarUrls = await fetchCalendarUrls(Object.values(users), params.planId);
  await runJob(server, 'write-chat-notifications');

  await left.fetchBody(endpoints.leavePlan, {params});
  await host.fetchBody(endpoints.removeAttendee, {params});
  await blockUser(blocker, host);
  await blockUser(host, blocked);
  await resolveReport(moderator, await createReport(attendee, 'user', suspended.id), 'suspend');
  return {resources, users, calendarUrls};
}

async function createPrivateFixture(server: TestServer, host: TestUser, audience: string) {
  const [nonMember, requester, declined, invited, linkHolder, groupMember, ...attendees] =
    await createTestUsers(server, 9);
  const [attendee, left, blocked] = attendees;
  const users = {
    nonMember,
    requester,
    declined,
    invited,
    linkHolder,
    groupMember,
    left,
    blocked,
    attendee,
    host,
  };
  const {id: previousPlanId} = await createTestPlan(host, {
    pitch: 'The previous plan',
    attendees: [invited],
  });
  await host.fetchBody(endpoints.cancelPlan, {params: {planId: previousPlanId}});
  const resources = await createResources(host, attendees, {audience: 'invite', previousPlanId});
  const params = {planId: resources.plan.id, userId: declined.id};
  const updatePlan = body => host.fetchBody(endpoints.updatePlan, {params, body});
  const groupToken = await fetchLinkToken(host, {groupId: resources.groupId});
  await groupMember.fetchBody(endpoints.acceptInvitation, {params: {token: groupToken}});
  const calendarUrls = await fetchCalendarUrls(Object.values(users), params.planId);
  await runJob(server, 'write-chat-notifications');

  await left.fetchBody(endpoints.leavePlan, {params});
  await blockUser(host, blocked);
  const {goingCount} = await updatePlan({audience: 'approval'});
  await declined.fetchBody(endpoints.createJoinRequest, {params});
  await host.fetchBody(endpoints.declineJoinRequest, {params});
  await updatePlan({audience: 'invite', capacity: goingCount});
  const token = await fetchLinkToken(host, params);
  expect((await linkHolder.call(endpoints.acceptInvitation, {params: {token}})).status).toBe(409);
  await updatePlan({audience: 'approval', capacity: null});
  await requester.fetchBody(endpoints.createJoinRequest, {params});
  await updatePlan({audience});
  return {resources: {...resources, requester, invitee: invited, token}, users, calendarUrls};
}

/** Creates a user for each role of the matrix rows with `audience`. */
export async function createMatrixFixture(server: TestServer, audience: string) {
  // Searches and the report queue then hold the rows of this fixture only.
  for (const table of ['plans', 'groups', 'users'] as const)
    await server.database.deleteFrom(table).execute();
  const host = await createTestUser(server, {displayName: 'Hana Quintero'});
  const createFixture = audience === 'public' ? createPublicFixture : createPrivateFixture;
  const fixture = await createFixture(server, host, audience);
  return {...fixture, audience, users: {guest: new Guest(server), ...fixture.users}};
}
