import {endpoints, getDistanceKm} from '@nowish/contract';
import fc from 'fast-check';
import {findPlanViews} from '../../src/modules/plans/planViews';
import {createGroupWithMembers} from '../moderation/moderationRequests';
import {createTestPlan, createTestUsers, setUpTestServer} from '../support';
import {
  generatePlace,
  getParams,
  getUserParams,
  joinPlan,
  requestJoin,
  searchPins,
  searchPlans,
  updatePlan,
} from './planRequests';

const server = setUpTestServer();

const ACTIONS = {
  join: ({user, plan}) => joinPlan(user, plan),
  leave: ({user, plan}) => user.call(endpoints.leavePlan, getParams(plan)),
  ask: ({user, plan}) => requestJoin(user, plan),
  subscribe: ({user, plan}) => user.call(endpoints.createCapacityAlert, getParams(plan)),
  remove: ({host, user, plan}) => host.call(endpoints.removeAttendee, getUserParams(plan, user)),
  block: ({user, otherUser}) => user.call(endpoints.blockUser, {params: {userId: otherUser.id}}),
  rename: ({otherUser, stepIndex}) =>
    otherUser.call(endpoints.updateCurrentUser, {body: {displayName: `Zoë "🎸" \\ ${stepIndex}`}}),
  hide: ({user}) => user.call(endpoints.updateCurrentUser, {body: {isHiddenFromPeople: true}}),
  restrict: ({host, plan, stepIndex}) =>
    updatePlan(host, plan, {audience: stepIndex % 3 ? 'approval' : 'invite'}),
  leaveGroup: ({user, groupId}) => user.call(endpoints.leaveGroup, {params: {groupId}}),
  renameGroup: ({host, groupId, stepIndex}) =>
    host.call(endpoints.renameGroup, {params: {groupId}, body: {name: `Team ${stepIndex}`}}),
};

it('gives each viewer the same plan in a cached search, an event and an uncached read', async () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom('join', ...Object.keys(ACTIONS)),
    fc.nat(2),
    fc.nat(3),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {minLength: 8, maxLength: 10}), async steps => {
      // The last two users, a member and an outsider, only view.
      const users = await createTestUsers(server, 6);
      const host = users[3];
      const {id: groupId} = await createGroupWithMembers(host, [users[1], users[4]]);
      const plan = await createTestPlan(host, {
        place: generatePlace(),
        groupId,
        attendees: [users[0]],
      });
      for (const [stepIndex, [name, userIndex, otherIndex]] of steps.entries()) {
        await ACTIONS[name]({
          host,
          plan,
          groupId,
          stepIndex,
          user: users[userIndex],
          otherUser: users[otherIndex],
        });

        const [views] = await findPlanViews({...server.context, now: server.clock.now()}, [
          plan.id,
        ]);
        for (const viewer of users) {
          const {items} = await viewer.fetchBody(endpoints.listPlansByIds, {query: {ids: plan.id}});
          const view = views.getView(viewer.id);
          expect(await searchPlans(viewer, plan.place)).toEqual(
            items.map(item => ({...item, distanceKm: getDistanceKm(plan.place, item.place)})),
          );
          expect(view?.plan).toEqual(items[0] && {...items[0], arrivalStatuses: {}});
          expect(await searchPins(viewer, plan.place)).toEqual(view ? [view.pin] : []);
        }
      }
    }),
    {seed: 1, numRuns: 7, endOnFailure: true},
  );
});

it('gives users who see the same thing the same view object', async () => {
  const [host, ...users] = await createTestUsers(server, 5);
  const plan = await createTestPlan(host, {attendees: users.slice(0, 2)});

  const [views] = await findPlanViews({...server.context, now: server.clock.now()}, [plan.id]);

  expect(new Set(users.map(user => views.getView(user.id))).size).toBe(2);
});

it.each([searchPlans, searchPins])(
  'accepts the extreme valid parameters in %p, which would fail its whole batch',
  async search => {
    const [host] = await createTestUsers(server, 1);
    const {id, place} = await createTestPlan(host, {place: generatePlace()});

    for (const query of [
      {startsFrom: '1970-01-01T00:00:00Z'},
      {startsBefore: '9999-12-31T23:59:59-14:00'},
      {radius: Number.MIN_VALUE},
    ])
      expect(await search(host, place, query)).toMatchObject([{id}]);
  },
);
