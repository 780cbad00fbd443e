import {endpoints, type Plan} from '@nowish/contract';
import {connectRecorder} from '../realtime/SocketRecorder';
import {createTestPlan, createTestUsers, setUpTestServer, type TestUser} from '../support';
import {generatePlace, getParams, getPlan, searchPlans} from './planRequests';

const server = setUpTestServer();
let host: TestUser;
let attendee: TestUser;
let subscribers: TestUser[];
let plan: Plan;

beforeEach(async () => {
  [host, attendee, ...subscribers] = await createTestUsers(server, 4);
  plan = await createTestPlan(host, {place: generatePlace(), capacity: 2, attendees: [attendee]});
  for (const user of subscribers)
    await user.fetchBody(endpoints.createCapacityAlert, getParams(plan));
});

function countAlerts() {
  return Promise.all(
    subscribers.map(async user => {
      const {items} = await user.fetchBody(endpoints.listNotifications);
      return items.filter(item => item.type === 'capacity_available').length;
    }),
  );
}

function updatePlan(body: object) {
  return host.fetchBody(endpoints.updatePlan, {...getParams(plan), body});
}

it.each([
  ['a leave', () => attendee.fetchBody(endpoints.leavePlan, getParams(plan))],
  [
    'a removal',
    () =>
      host.fetchBody(endpoints.removeAttendee, {params: {planId: plan.id, userId: attendee.id}}),
  ],
  ['a block', () => host.fetchBody(endpoints.blockUser, {params: {userId: attendee.id}})],
  ['a deletion', () => attendee.fetchBody(endpoints.deleteAccount)],
  ['a raised capacity', () => updatePlan({capacity: 3})],
  ['an unlimited capacity', () => updatePlan({capacity: null})],
])('notifies every subscriber and joins none when %s frees a seat', async (_name, freeSeat) => {
  await freeSeat();

  expect(await countAlerts()).toEqual([1, 1]);
  expect(await subscribers[0].fetchBody(endpoints.getPlan, getParams(plan))).toMatchObject({
    status: 'open',
    rsvpState: null,
  });
});

it('ends the subscription of the user who takes the seat and keeps the others', async () => {
  await attendee.fetchBody(endpoints.leavePlan, getParams(plan));

  expect(
    (await subscribers[0].fetchBody(endpoints.joinPlan, getParams(plan))).hasCapacityAlert,
  ).toBe(false);
  expect(
    (await subscribers[1].fetchBody(endpoints.getPlan, getParams(plan))).hasCapacityAlert,
  ).toBe(true);
});

it('reports the subscription in a nearby search, to the subscriber only', async () => {
  const searchFullPlans = (user: TestUser) => searchPlans(user, plan.place, {includeFull: true});

  expect(await searchFullPlans(subscribers[0])).toMatchObject([{hasCapacityAlert: true}]);
  expect(await searchFullPlans(attendee)).toMatchObject([{hasCapacityAlert: false}]);
});

it('skips a user who unsubscribed and one from whom a block now hides the plan', async () => {
  await subscribers[0].fetchBody(endpoints.deleteCapacityAlert, getParams(plan));
  await attendee.fetchBody(endpoints.blockUser, {params: {userId: subscribers[1].id}});

  await updatePlan({capacity: 3});

  expect(await countAlerts()).toEqual([0, 0]);
});

it('sends nothing for an edit that frees no seat or for a leave after cancellation', async () => {
  await updatePlan({category: 'sports'});
  await host.fetchBody(endpoints.cancelPlan, getParams(plan));
  await attendee.fetchBody(endpoints.leavePlan, getParams(plan));

  expect(await countAlerts()).toEqual([0, 0]);
});

it('rejects a subscription by a removed user or to a cancelled plan', async () => {
  await host.fetchBody(endpoints.removeAttendee, {params: {planId: plan.id, userId: attendee.id}});
  expect((await attendee.call(endpoints.createCapacityAlert, getParams(plan))).status).toBe(404);

  await host.fetchBody(endpoints.cancelPlan, getParams(plan));
  expect((await subscribers[0].call(endpoints.createCapacityAlert, getParams(plan))).status).toBe(
    410,
  );
});

it.each([
  ['deleteCapacityAlert', 'createCapacityAlert'],
  ['createCapacityAlert', 'deleteCapacityAlert'],
] as const)('updates a device that was offline during %s', async (name, previousName) => {
  const [user] = subscribers;
  await user.fetchBody(endpoints[previousName], getParams(plan));
  const {version, hasCapacityAlert} = await getPlan(user, plan);
  await user.fetchBody(endpoints[name], getParams(plan));

  const recorder = await connectRecorder(user.createDevice());
  await recorder.emitEvent('subscribe_plans', {planIds: [plan.id], versions: {[plan.id]: version}});

  const [{plans}] = await recorder.waitForEvents('plans_changed');
  expect(plans).toMatchObject([{hasCapacityAlert: !hasCapacityAlert}]);
  expect(plans[0].version).toBeGreaterThan(version);
});

it.each(['createCapacityAlert', 'deleteCapacityAlert'] as const)(
  'keeps the version when %s changes nothing',
  async name => {
    const [user] = subscribers;
    await user.fetchBody(endpoints[name], getParams(plan));
    const {version} = await getPlan(user, plan);

    await user.fetchBody(endpoints[name], getParams(plan));

    expect((await getPlan(user, plan)).version).toBe(version);
  },
);
