import {randomUUID} from 'node:crypto';
import {endpoints, type Plan} from '@nowish/contract';
import {ApiError} from '../../src/errors';
import {getChangedPlan} from '../../src/modules/plans/planDetail';
import {
  countByStatus,
  createTestPlan,
  createTestUsers,
  setUpTestServer,
  type TestUser,
} from '../support';
import {uploadTestPhoto} from '../support/testPhoto';
import {generatePlace, getParams, searchPins, searchPlans} from './planRequests';

const PLAN_ENDPOINTS = [
  endpoints.getPlan,
  endpoints.getPlanCalendar,
  endpoints.listAttendees,
  endpoints.joinPlan,
  endpoints.leavePlan,
  endpoints.updatePlan,
  endpoints.cancelPlan,
  endpoints.createCapacityAlert,
  endpoints.deleteCapacityAlert,
];
const server = setUpTestServer();
let host: TestUser;
let attendee: TestUser;
let viewer: TestUser;
let plan: Plan;

beforeEach(async () => {
  [host, attendee, viewer] = await createTestUsers(server, 3);
  plan = await createTestPlan(host, {place: generatePlace(), attendees: [attendee]});
});

async function expectPlanHidden() {
  expect(await searchPlans(viewer, plan.place)).toEqual([]);
  expect(await searchPins(viewer, plan.place)).toEqual([]);
  expect(await viewer.fetchBody(endpoints.listPlansByIds, {query: {ids: plan.id}})).toEqual({
    items: [],
  });
  for (const endpoint of PLAN_ENDPOINTS) {
    const {body} = await viewer.call(endpoint, getParams({id: randomUUID()}));
    expect(await viewer.call(endpoint, getParams(plan))).toMatchObject({status: 404, body});
  }
}

async function expectListedAttendees(expectedUsers: TestUser[], goingCount: number) {
  const attendees = expectedUsers.map(({id}) => ({id}));
  expect(await viewer.fetchBody(endpoints.getPlan, getParams(plan))).toMatchObject({
    attendees,
    goingCount,
  });
  expect(await searchPlans(viewer, plan.place)).toMatchObject([{attendees, goingCount}]);
  expect(await viewer.fetchBody(endpoints.listAttendees, getParams(plan))).toMatchObject({
    items: attendees,
  });
}

describe.each(['blocker', 'blocked user'])('when the viewer is the %s', role => {
  function createBlock(otherUser: TestUser) {
    const [blocker, blocked] = role === 'blocker' ? [viewer, otherUser] : [otherUser, viewer];
    return blocker.fetchBody(endpoints.blockUser, {params: {userId: blocked.id}});
  }

  it('hides a plan that the other user hosts', async () => {
    await createBlock(host);

    await expectPlanHidden();
  });

  it("hides an action's result after a block with the host, from that viewer of a batch only", async () => {
    await createBlock(host);
    const context = {...server.context, now: server.clock.now()};

    const results = await Promise.allSettled(
      [viewer, attendee].map(user => getChangedPlan({...context, userId: user.id}, plan.id)),
    );

    expect(results).toMatchObject([
      {reason: new ApiError('NOT_FOUND')},
      {value: {rsvpState: 'going'}},
    ]);
  });

  it('hides a plan only while the other user is going', async () => {
    await createBlock(attendee);
    await expectPlanHidden();

    await attendee.fetchBody(endpoints.leavePlan, getParams(plan));

    await expectListedAttendees([host], 1);
  });

  it('keeps a plan that both were going to, without the other user, until the viewer leaves', async () => {
    await viewer.fetchBody(endpoints.joinPlan, getParams(plan));
    await attendee.fetchBody(endpoints.setArrivalStatus, {
      ...getParams(plan),
      body: {arrivalStatus: 'arrived'},
    });

    await createBlock(attendee);

    await expectListedAttendees([host, viewer], 3);
    expect((await viewer.fetchBody(endpoints.getPlan, getParams(plan))).arrivalStatuses).toEqual(
      {},
    );
    expect((await viewer.fetchBody(endpoints.leavePlan, getParams(plan))).rsvpState).toBe('left');
    await expectPlanHidden();
  });

  it('admits only one of the two when both join concurrently', async () => {
    const [otherUser] = await createTestUsers(server, 1);
    await createBlock(otherUser);

    const responses = await Promise.all(
      [viewer, otherUser].map(user => user.call(endpoints.joinPlan, getParams(plan))),
    );

    expect(countByStatus(responses)).toEqual({200: 1, 404: 1});
  });
});

it('counts an attendee who is hidden from People, and lists them only to attendees', async () => {
  for (const user of [host, attendee]) {
    await user.fetchBody(endpoints.updateCurrentUser, {body: {isHiddenFromPeople: true}});
  }
  await expectListedAttendees([host], 2);

  await viewer.fetchBody(endpoints.joinPlan, getParams(plan));

  await expectListedAttendees([host, attendee, viewer], 3);
});

it('opens the plan of a deleted account as cancelled, without a host or a cover', async () => {
  const body = {coverUrl: await uploadTestPhoto(host)};
  await host.fetchBody(endpoints.updatePlan, {...getParams(plan), body});

  await host.fetchBody(endpoints.deleteAccount);

  expect(await attendee.fetchBody(endpoints.getPlan, getParams(plan))).toMatchObject({
    status: 'cancelled',
    hostId: null,
    host: null,
    coverUrl: null,
    goingCount: 1,
    attendees: [{id: attendee.id}],
  });
});
