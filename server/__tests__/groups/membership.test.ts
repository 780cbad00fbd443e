import {endpoints} from '@nowish/contract';
import fc from 'fast-check';
import {createGroupWithMembers} from '../moderation/moderationRequests';
import {getAccessLevel, getIds, getTokenParams} from '../plans/planRequests';
import {
  createTestPlan,
  createTestUsers,
  setUpTestServer,
  startTestInstance,
  type TestServer,
} from '../support';

const server = setUpTestServer();
let otherInstance: TestServer;

const ACTIONS = {
  async acceptLink({user, otherUser, params}) {
    const {status, body} = await otherUser.call(endpoints.createGroupLink, {params});
    return status === 200 ? user.call(endpoints.acceptInvitation, getTokenParams(body)) : {status};
  },
  leave: ({user, params}) => user.call(endpoints.leaveGroup, {params}),
  remove: ({user, params}) => user.call(endpoints.removeGroupMember, {params}),
  block: ({user, params}) => user.call(endpoints.blockUser, {params}),
  unblock: ({user, params}) => user.call(endpoints.unblockUser, {params}),
};

beforeEach(async () => {
  otherInstance = await startTestInstance(server);
});

afterEach(() => otherInstance.close());

it('keeps an owner among the members, and shows a plan to exactly them, on two instances', async () => {
  const stepArbitrary = fc
    .tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(3), fc.integer({min: 1, max: 3}))
    .map(([name, userIndex, offset]) => [name, userIndex, (userIndex + offset) % 4] as const);
  const finalRounds = [0, 1, 2, 3].map(index => [['leave', index, index] as const]);
  // The steps of one round run concurrently.
  const roundsArbitrary = fc.array(fc.array(stepArbitrary, {minLength: 3, maxLength: 5}), {
    minLength: 5,
    maxLength: 5,
  });
  const observedCounts = new Set<number>();

  await fc.assert(
    fc.asyncProperty(roundsArbitrary, async rounds => {
      const [host, ...accounts] = await createTestUsers(server, 5);
      const users = accounts.map((user, index) =>
        index % 2 ? user.createDevice(otherInstance) : user,
      );
      const {id: groupId} = await createGroupWithMembers(host, users);
      const plan = await createTestPlan(host, {groupId, audience: 'invite'});
      await host.fetchBody(endpoints.leaveGroup, {params: {groupId}});

      for (const steps of [...rounds, ...finalRounds]) {
        const responses = await Promise.all(
          steps.map(([name, userIndex, otherIndex]) =>
            ACTIONS[name]({
              user: users[userIndex],
              otherUser: users[otherIndex],
              params: {groupId, userId: users[otherIndex].id},
            }),
          ),
        );

        expect(responses.filter(({status}) => status >= 500)).toEqual([]);
        const views = await Promise.all(
          users.map(async user => ({
            id: user.id,
            group: (await user.fetchBody(endpoints.listOwnGroups)).items[0],
            accessLevel: await getAccessLevel(user, plan),
          })),
        );
        const members = views.filter(({group}) => group);
        for (const {group, accessLevel} of views) expect(accessLevel).toBe(group ? 'full' : 'none');
        for (const {group} of members) {
          expect(group.memberCount).toBe(members.length);
          expect(getIds(members)).toContain(group.ownerId);
        }
        observedCounts.add(members.length);
      }
    }),
    {seed: 16, numRuns: 6, unbiased: true, endOnFailure: true},
  );
  expect(observedCounts.size).toBeGreaterThanOrEqual(4);
});
