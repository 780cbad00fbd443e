import {randomUUID} from 'node:crypto';
import {DAY_MS, endpoints, getPlanEndMs, LIMITS} from '@nowish/contract';
import {sql} from 'kysely';
import {listNotifications} from '../notifications/notificationRequests';
import {
  generatePlace,
  getAccessLevel,
  getErrorResponse,
  getFieldErrorResponse,
  getIds,
  getParams,
  getPlan,
  getTokenParams,
  getUserParams,
  joinPlan,
  searchPlans,
  setBlocked,
  updatePlan,
} from '../plans/planRequests';
import {
  buildPlanInput,
  countByStatus,
  createTestPlan,
  createTestUsers,
  runJob,
  setUpTestServer,
  type TestUser,
} from '../support';

const server = setUpTestServer();
let owner: TestUser;
let member: TestUser;
let otherMember: TestUser;
let outsider: TestUser;

beforeEach(async () => {
  [owner, member, otherMember, outsider] = await createTestUsers(server, 4);
});

function createGroup(user: TestUser, fields = {}) {
  return user.call(endpoints.createGroup, {
    body: {clientId: randomUUID(), name: 'Thursday football', ...fields},
  });
}

describe('a group', () => {
  let groupId: string;
  let params: {groupId: string};
  let link;

  async function createGroupLink() {
    return getTokenParams(await owner.fetchBody(endpoints.createGroupLink, {params}));
  }

  function createGroupPlan(overrides = {}) {
    return createTestPlan(owner, {
      groupId,
      audience: 'invite',
      place: generatePlace(),
      ...overrides,
    });
  }

  beforeEach(async () => {
    groupId = (await createGroup(owner)).body.id;
    params = {groupId};
    link = await createGroupLink();
    for (const user of [member, otherMember])
      await user.fetchBody(endpoints.acceptInvitation, link);
  });

  it('grows by its link, and is hidden from outsiders', async () => {
    const group = {name: 'Thursday football', memberCount: 3};

    expect(await server.guest.fetchBody(endpoints.getInvitation, link)).toEqual({
      plan: null,
      group,
    });
    expect((await member.fetchBody(endpoints.acceptInvitation, link)).group).toMatchObject({
      ...group,
      ownerId: owner.id,
    });
    expect(getIds((await member.fetchBody(endpoints.listGroupMembers, {params})).items)).toEqual(
      getIds([owner, member, otherMember]),
    );
    expect(await listNotifications(owner, 'group_member_joined')).toHaveLength(2);
    for (const endpoint of [
      endpoints.getGroup,
      endpoints.listGroupMembers,
      endpoints.listGroupPlans,
      endpoints.joinGroup,
    ])
      expect((await outsider.call(endpoint, {params})).status).toBe(404);
    expect(
      (await outsider.call(endpoints.createPlan, {body: buildPlanInput(server, {groupId})})).status,
    ).toBe(404);
  });

  it('invites its unmuted members to a plan, which they join directly while strangers ask', async () => {
    await otherMember.fetchBody(endpoints.updateOwnGroup, {params, body: {isMuted: true}});

    const plan = await createGroupPlan({audience: 'approval'});
    await runJob(server, 'send-plan-invitations');

    expect(await listNotifications(member)).toMatchObject([
      {type: 'plan_invitation', planId: plan.id},
    ]);
    for (const user of [owner, otherMember])
      expect(await listNotifications(user, 'plan_invitation')).toEqual([]);
    expect(await searchPlans(outsider, plan.place)).toMatchObject([
      {accessLevel: 'summary', groupId: null, groupName: null},
    ]);
    expect(await searchPlans(member, plan.place)).toMatchObject([
      {accessLevel: 'full', groupId, groupName: 'Thursday football', isInvited: true},
    ]);
    expect(getIds((await member.fetchBody(endpoints.listGroupPlans, {params})).items)).toEqual([
      plan.id,
    ]);
    expect((await joinPlan(otherMember, plan)).body).toMatchObject({
      rsvpState: 'going',
      groupOffer: null,
    });
    expect(await joinPlan(outsider, plan)).toMatchObject(
      getErrorResponse(403, 'APPROVAL_REQUIRED'),
    );
    expect(await updatePlan(owner, plan, {groupId: null})).toMatchObject(
      getFieldErrorResponse('groupId'),
    );
  });

  it("ends a leaver's invitations, also to later weeks, and keeps their RSVPs", async () => {
    const attendedPlan = await createGroupPlan({attendees: [member]});
    const otherPlan = await createGroupPlan();

    await member.fetchBody(endpoints.leaveGroup, {params});

    expect(await getPlan(member, attendedPlan)).toMatchObject({rsvpState: 'going', groupId: null});
    expect(await getAccessLevel(member, otherPlan)).toBe('none');
    server.clock.advance(DAY_MS);
    expect(
      await getAccessLevel(member, await createGroupPlan({previousPlanId: attendedPlan.id})),
    ).toBe('none');
  });

  it('does not outrank a removal that previousPlanId carries over', async () => {
    const plan = await createGroupPlan({attendees: [member]});
    await owner.fetchBody(endpoints.removeAttendee, getUserParams(plan, member));
    await owner.fetchBody(endpoints.cancelPlan, getParams(plan));

    const successor = await createGroupPlan({previousPlanId: plan.id});
    await runJob(server, 'send-plan-invitations');

    expect(await getAccessLevel(member, successor)).toBe('none');
    expect(await listNotifications(member, 'plan_invitation')).toEqual([]);
  });

  it('lets only its owner rename it, reset its link and remove members', async () => {
    const request = {params: {groupId, userId: otherMember.id}};
    const body = {name: 'Friday football'};
    const expectedError = getErrorResponse(403, 'NOT_OWNER');

    expect(await member.call(endpoints.renameGroup, {params, body})).toMatchObject(expectedError);
    expect(await member.call(endpoints.resetGroupLink, request)).toMatchObject(expectedError);
    expect(await member.call(endpoints.removeGroupMember, request)).toMatchObject(expectedError);
    expect(await owner.fetchBody(endpoints.renameGroup, {params, body})).toMatchObject(body);
    await owner.fetchBody(endpoints.resetGroupLink, request);
    expect((await outsider.call(endpoints.acceptInvitation, link)).status).toBe(404);
  });

  it('resets its link on a removal, which unblocking lifts only if the block caused it', async () => {
    await owner.fetchBody(endpoints.removeGroupMember, {params: {groupId, userId: otherMember.id}});
    for (const user of [member, otherMember]) {
      await setBlocked(owner, user);
      await setBlocked(owner, user, false);
    }

    expect((await owner.fetchBody(endpoints.getGroup, {params})).memberCount).toBe(1);
    expect(await listNotifications(owner, 'group_link_reset')).toHaveLength(1);
    expect((await member.call(endpoints.acceptInvitation, link)).status).toBe(404);
    const newLink = await createGroupLink();
    for (const endpoint of [endpoints.getInvitation, endpoints.acceptInvitation]) {
      expect((await member.call(endpoint, newLink)).status).toBe(200);
      expect((await otherMember.call(endpoint, newLink)).status).toBe(404);
    }
  });

  it('excludes a member who left just before their removal, or whom a block had removed', async () => {
    await member.fetchBody(endpoints.leaveGroup, {params});
    await setBlocked(owner, otherMember);

    for (const userId of [member.id, otherMember.id, randomUUID()])
      await owner.fetchBody(endpoints.removeGroupMember, {params: {groupId, userId}});

    await setBlocked(owner, otherMember, false);
    const newLink = await createGroupLink();
    for (const user of [member, otherMember])
      expect((await user.call(endpoints.acceptInvitation, newLink)).status).toBe(404);
  });

  it('loses a member who blocks its owner, and only hides two other members from each other', async () => {
    await setBlocked(member, otherMember);
    expect((await member.fetchBody(endpoints.getGroup, {params})).memberCount).toBe(3);
    expect(
      getIds((await otherMember.fetchBody(endpoints.listGroupMembers, {params})).items),
    ).toEqual(getIds([owner, otherMember]));

    await setBlocked(member, owner);

    expect((await member.fetchBody(endpoints.listOwnGroups)).items).toEqual([]);
    expect((await member.call(endpoints.acceptInvitation, link)).status).toBe(404);
  });

  it('passes to its longest-standing member, and is deleted with the last one', async () => {
    const plan = await createTestPlan(otherMember, {groupId, audience: 'invite'});

    await owner.fetchBody(endpoints.deleteAccount);
    expect(await otherMember.fetchBody(endpoints.getGroup, {params})).toMatchObject({
      ownerId: member.id,
      memberCount: 2,
    });
    await Promise.all(
      [member, otherMember].map(user => user.fetchBody(endpoints.leaveGroup, {params})),
    );

    expect((await outsider.call(endpoints.getInvitation, link)).status).toBe(404);
    expect(await getPlan(otherMember, plan)).toMatchObject({status: 'open', groupId: null});
  });

  it('admits no more than its member limit under concurrent joins', async () => {
    await sql`
      with seeded as (
        insert into users (email, created_at)
        select gen_random_uuid() || '@example.com', now() from generate_series(5, ${LIMITS.group.memberCount}::integer)
        returning id
      )
      insert into group_members (group_id, user_id, joined_at) select ${groupId}, id, now() from seeded`.execute(
      server.database,
    );

    const responses = await Promise.all(
      (await createTestUsers(server, 4)).map(user => user.call(endpoints.acceptInvitation, link)),
    );

    expect(countByStatus(responses)).toEqual({200: 1, 403: 3});
    expect((await owner.fetchBody(endpoints.getGroup, {params})).memberCount).toBe(
      LIMITS.group.memberCount,
    );
  });
});

it('returns the same group for a repeated clientId, also at the limit of groups per user', async () => {
  const clientId = randomUUID();
  const {body} = await createGroup(owner, {clientId});
  for (let count = 1; count < LIMITS.group.countPerUser; count++) await createGroup(owner);

  expect(await createGroup(owner)).toMatchObject(getErrorResponse(403, 'GROUP_LIMIT_REACHED'));
  expect(await createGroup(owner, {clientId})).toMatchObject({status: 200, body});
});

describe('keeping the group of a plan', () => {
  let plan;

  beforeEach(async () => {
    plan = await createTestPlan(owner, {attendees: [member, otherMember]});
  });

  it('is offered to those who were going, for 7 days after the end', async () => {
    expect((await createGroup(member, {sourcePlanId: plan.id})).status).toBe(404);
    server.clock.setTime(getPlanEndMs(plan));
    expect((await createGroup(outsider, {sourcePlanId: plan.id})).status).toBe(404);

    const {body: group} = await createGroup(member, {sourcePlanId: plan.id});

    const params = {groupId: group.id};
    expect(await listNotifications(owner, 'group_invitation')).toMatchObject([params]);
    expect((await getPlan(owner, plan)).groupOffer).toEqual({
      ...params,
      groupName: group.name,
      isAccepted: false,
    });
    expect((await getPlan(outsider, plan)).groupOffer).toBeNull();
    expect((await outsider.call(endpoints.joinGroup, {params})).status).toBe(404);
    server.clock.advance(7 * DAY_MS - 1);
    expect(await owner.fetchBody(endpoints.joinGroup, {params})).toMatchObject({
      ownerId: member.id,
      memberCount: 2,
    });
    expect((await getPlan(owner, plan)).groupOffer).toMatchObject({isAccepted: true});
    server.clock.advance(1);
    expect((await otherMember.call(endpoints.joinGroup, {params})).status).toBe(404);
  });

  it('creates one group when several accept at once', async () => {
    server.clock.setTime(getPlanEndMs(plan));

    const responses = await Promise.all(
      [owner, member, otherMember].map(user => createGroup(user, {sourcePlanId: plan.id})),
    );

    expect(countByStatus(responses)).toEqual({200: 2, 201: 1});
    expect((await member.fetchBody(endpoints.listOwnGroups)).items).toMatchObject([
      {memberCount: 3},
    ]);
  });

  it('invites nobody again when the group is deleted and created anew', async () => {
    server.clock.setTime(getPlanEndMs(plan));
    const {body: group} = await createGroup(member, {sourcePlanId: plan.id});
    await member.fetchBody(endpoints.leaveGroup, {params: {groupId: group.id}});

    expect((await createGroup(member, {sourcePlanId: plan.id})).status).toBe(201);

    expect(await listNotifications(owner, 'group_invitation')).toEqual([]);
  });
});
