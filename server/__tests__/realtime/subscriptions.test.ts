import {randomUUID} from 'node:crypto';
import {endpoints, RESYNC_SCOPES, type Coordinates} from '@nowish/contract';
import {RESYNC_LIMIT} from '../../src/realtime/resync';
import {blockUser} from '../chat/chatFixture';
import {generatePlace, getParams} from '../plans/planRequests';
import {
  createTestPlan,
  createTestUser,
  createTestUsers,
  setUpTestServer,
  waitUntil,
  type TestUser,
} from '../support';
import {connectRecorder, type SocketRecorder} from './SocketRecorder';

const server = setUpTestServer();

async function subscribeToArea({lat, lng}: Coordinates, radius = 10, user?: TestUser) {
  const recorder = await connectRecorder(user ?? (await createTestUser(server)));
  await recorder.emitEvent('subscribe_area', {lat, lng, radius});
  return recorder;
}

async function postPlanAt({lat, lng}: Coordinates) {
  return createTestPlan(await createTestUser(server), {place: {name: 'Café', lat, lng}});
}

function getChangedPlanIds(recorder: SocketRecorder) {
  return [...new Set(recorder.getPayloads('plans_changed').flatMap(payload => payload.planIds))];
}

function getUnavailablePlanIds(recorder: SocketRecorder) {
  return recorder.getPayloads('plans_changed').flatMap(payload => payload.unavailablePlanIds);
}

/** Changes are delivered in commit order, so every earlier change has then been delivered too. */
function waitForPlanChange(recorder: SocketRecorder, plan: {id: string}) {
  return waitUntil(() => getChangedPlanIds(recorder).includes(plan.id));
}

describe('subscribe_area', () => {
  it.each([
    ['the equator', {lat: 0.01, lng: 0}, 10, {lat: -0.0798, lng: 0}, {lat: -0.0801, lng: 0}],
    [
      'the antimeridian',
      {lat: -17, lng: 179.99},
      10,
      {lat: -17, lng: -179.95},
      {lat: -17, lng: -179.9},
    ],
    ['a pole', {lat: 89.6, lng: 0}, 100, {lat: 89.6, lng: 180}, {lat: 89.4, lng: 180}],
    ['a band of latitude', {lat: 40.99, lng: 5}, 100, {lat: 41.88, lng: 5}, {lat: 41.9, lng: 5}],
  ])(
    'reports only the plans within the radius, across %s',
    async (_name, center, radius, inside, outside) => {
      const recorder = await subscribeToArea(center, radius);

      await postPlanAt(outside);
      const plan = await postPlanAt(inside);

      await waitForPlanChange(recorder, plan);
      expect(getChangedPlanIds(recorder)).toEqual([plan.id]);
    },
  );

  it('replaces the previous area', async () => {
    const [previousPlace, place] = [generatePlace(), generatePlace()];
    const recorder = await subscribeToArea(previousPlace);
    await recorder.emitEvent('subscribe_area', place);

    await postPlanAt(previousPlace);
    const plan = await postPlanAt(place);

    await waitForPlanChange(recorder, plan);
    expect(getChangedPlanIds(recorder)).toEqual([plan.id]);
  });

  it('reports a join, a move out of the area, a move into it and a cancellation', async () => {
    const place = generatePlace();
    const [host, attendee] = await createTestUsers(server, 2);
    const recorder = await subscribeToArea(place);
    const plan = await createTestPlan(host, {place});
    await waitForPlanChange(recorder, plan);

    for (const changePlan of [
      () => attendee.fetchBody(endpoints.joinPlan, getParams(plan)),
      () =>
        host.fetchBody(endpoints.updatePlan, {
          ...getParams(plan),
          body: {place: {...place, lat: 50}},
        }),
      () => host.fetchBody(endpoints.updatePlan, {...getParams(plan), body: {place}}),
      () => host.fetchBody(endpoints.cancelPlan, getParams(plan)),
    ]) {
      recorder.events.length = 0;
      await changePlan();
      const {
        version,
        goingCount,
        cancelledAt,
        place: {lat},
      } = await host.fetchBody(endpoints.getPlan, getParams(plan));
      const pins = cancelledAt
        ? []
        : [{id: plan.id, version, goingCount, lat: expect.closeTo(lat, 4)}];
      expect(await recorder.waitForEvents('plans_changed')).toMatchObject([
        {planIds: [plan.id], pins, plans: [], unavailablePlanIds: []},
      ]);
    }
  });

  it('carries the pin that a search returns to each viewer', async () => {
    const place = generatePlace();
    const [host, outsider] = await createTestUsers(server, 2);
    const recorders = [
      await subscribeToArea(place, 10, host),
      await subscribeToArea(place, 10, outsider),
    ];

    const plan = await createTestPlan(host, {place, audience: 'approval'});

    for (const [index, user] of [host, outsider].entries()) {
      const {items} = await user.fetchBody(endpoints.listPlanPins, {query: place});
      expect(items).toMatchObject([{id: plan.id, isPlaceHidden: user === outsider}]);
      expect((await recorders[index].waitForEvents('plans_changed'))[0].pins).toEqual(items);
    }
  });

  it('withdraws a plan that becomes invite-only once, and only from those who saw it', async () => {
    const place = generatePlace();
    const [host, blockedUser] = await createTestUsers(server, 2);
    await blockUser(host, blockedUser);
    const recorders = [await subscribeToArea(place), await subscribeToArea(place, 10, blockedUser)];
    const plan = await createTestPlan(host, {place});
    await waitForPlanChange(recorders[0], plan);
    recorders[0].events.length = 0;

    for (const body of [{audience: 'invite' as const}, {capacity: 9}]) {
      await host.fetchBody(endpoints.updatePlan, {...getParams(plan), body});
      const laterPlan = await postPlanAt(place);
      for (const recorder of recorders) await waitForPlanChange(recorder, laterPlan);
    }

    expect(recorders.map(getUnavailablePlanIds)).toEqual([[plan.id], []]);
    expect(recorders.flatMap(getChangedPlanIds)).not.toContain(plan.id);
  });

  it('never names a plan that a block with its host or an attendee hides', async () => {
    const place = generatePlace();
    const [viewer, blockingHost, host, blockedAttendee] = await createTestUsers(server, 4);
    await blockUser(blockingHost, viewer);
    await blockUser(viewer, blockedAttendee);
    const attendedPlan = await createTestPlan(host, {place, attendees: [blockedAttendee]});
    const recorder = await subscribeToArea(place, 10, viewer);
    await recorder.emitEvent('subscribe_plans', {planIds: [attendedPlan.id]});

    await host.fetchBody(endpoints.updatePlan, {...getParams(attendedPlan), body: {capacity: 9}});
    await createTestPlan(blockingHost, {place});
    const visiblePlan = await postPlanAt(place);

    await waitForPlanChange(recorder, visiblePlan);
    expect(getChangedPlanIds(recorder)).toEqual([visiblePlan.id]);
  });
});

describe('an attendee who has a block with the subscriber', () => {
  it('withdraws the plan from that subscriber only by joining, and restores it by leaving', async () => {
    const place = generatePlace();
    const [viewer, attendee] = await createTestUsers(server, 2);
    await blockUser(attendee, viewer);
    const recorder = await subscribeToArea(place, 10, viewer);
    const otherAreaRecorder = await subscribeToArea(generatePlace(), 10, viewer);
    const otherUserRecorder = await subscribeToArea(place);
    const plan = await postPlanAt(place);
    await waitForPlanChange(recorder, plan);
    await waitForPlanChange(otherUserRecorder, plan);
    const recorders = [recorder, otherAreaRecorder, otherUserRecorder];
    for (const {events} of recorders) events.length = 0;

    await attendee.fetchBody(endpoints.joinPlan, getParams(plan));

    await waitForPlanChange(otherUserRecorder, plan);
    await Promise.all([recorder.flushEvents(), otherAreaRecorder.flushEvents()]);
    expect(recorders.map(getUnavailablePlanIds)).toEqual([[plan.id], [], []]);
    expect(recorders.map(getChangedPlanIds)).toEqual([[], [], [plan.id]]);

    await attendee.fetchBody(endpoints.leavePlan, getParams(plan));

    await waitForPlanChange(recorder, plan);
    expect(recorder.getPayloads('resync')).toEqual([]);
  });

  it('causes no event by posting a plan, or by joining one that is already hidden', async () => {
    const place = generatePlace();
    const [viewer, host, ...blockedUsers] = await createTestUsers(server, 4);
    for (const user of blockedUsers) await blockUser(user, viewer);
    const recorder = await subscribeToArea(place, 10, viewer);
    const hiddenPlan = await createTestPlan(host, {place, attendees: [blockedUsers[0]]});
    await waitForPlanChange(recorder, await postPlanAt(place));
    recorder.events.length = 0;

    await blockedUsers[1].fetchBody(endpoints.joinPlan, getParams(hiddenPlan));
    await createTestPlan(blockedUsers[1], {place});
    const visiblePlan = await postPlanAt(place);

    await waitForPlanChange(recorder, visiblePlan);
    expect(recorder.events).toMatchObject([
      {name: 'plans_changed', payload: {planIds: [visiblePlan.id], unavailablePlanIds: []}},
    ]);
  });
});

it('reports the plans of the latest subscribe_plans, regardless of the area', async () => {
  const [host, viewer] = await createTestUsers(server, 2);
  const plans = [await createTestPlan(host), await createTestPlan(host)];
  const recorder = await subscribeToArea(generatePlace(), 10, viewer);
  for (const plan of plans) await recorder.emitEvent('subscribe_plans', {planIds: [plan.id]});
  recorder.events.length = 0;

  for (const plan of plans) await host.fetchBody(endpoints.cancelPlan, getParams(plan));

  await waitForPlanChange(recorder, plans[1]);
  expect(getChangedPlanIds(recorder)).toEqual([plans[1].id]);
});

describe('subscribe_plans', () => {
  it('answers an outdated version with the plan, and a hidden plan like a missing one', async () => {
    const [host, viewer] = await createTestUsers(server, 2);
    const [currentPlan, outdatedPlan] = [await createTestPlan(host), await createTestPlan(host)];
    const unavailablePlanIds = [
      (await createTestPlan(host, {audience: 'invite'})).id,
      randomUUID(),
    ];
    const place = generatePlace();
    const recorder = await subscribeToArea(place, 10, viewer);
    await waitForPlanChange(recorder, await postPlanAt(place));
    recorder.events.length = 0;
    const versions = {
      [currentPlan.id]: currentPlan.version,
      [outdatedPlan.id]: outdatedPlan.version - 1,
      ...Object.fromEntries(unavailablePlanIds.map(planId => [planId, currentPlan.version])),
    };

    await recorder.emitEvent('subscribe_plans', {planIds: Object.keys(versions), versions});

    const plans = [await viewer.fetchBody(endpoints.getPlan, getParams(outdatedPlan))];
    expect(await recorder.waitForEvents('plans_changed')).toMatchObject([
      {plans, unavailablePlanIds},
    ]);
  });

  it('tells a removed attendee of the removal, and of no later change', async () => {
    const place = generatePlace();
    const [host, attendee] = await createTestUsers(server, 2);
    const plan = await createTestPlan(host, {place, attendees: [attendee]});
    const recorder = await subscribeToArea(place, 10, attendee);
    await recorder.emitEvent('subscribe_plans', {planIds: [plan.id], versions: {[plan.id]: 0}});
    await waitForPlanChange(recorder, plan);

    await host.fetchBody(endpoints.removeAttendee, {
      params: {planId: plan.id, userId: attendee.id},
    });
    expect(await recorder.waitForEvents('rsvp_changed')).toEqual([{planId: plan.id, plan: null}]);
    recorder.events.length = 0;
    await host.fetchBody(endpoints.updatePlan, {...getParams(plan), body: {capacity: 9}});

    await waitForPlanChange(recorder, await postPlanAt(place));
    expect(JSON.stringify(recorder.getPayloads('plans_changed'))).not.toContain(plan.id);
  });
});

it("reports a created and a deleted capacity alert to the user's devices only", async () => {
  const [user] = await createTestUsers(server, 1);
  const otherDevice = await connectRecorder(user.createDevice());
  const place = generatePlace();
  const subscriber = await subscribeToArea(place);
  const plan = await postPlanAt(place);
  await waitForPlanChange(subscriber, plan);
  subscriber.events.length = 0;

  for (const endpoint of [endpoints.createCapacityAlert, endpoints.deleteCapacityAlert]) {
    otherDevice.events.length = 0;
    await user.fetchBody(endpoint, getParams(plan));
    const laterPlan = await postPlanAt(place);

    await waitForPlanChange(subscriber, laterPlan);
    expect(getChangedPlanIds(subscriber)).not.toContain(plan.id);
    const hasCapacityAlert = endpoint === endpoints.createCapacityAlert;
    expect(await otherDevice.waitForEvents('plans_changed')).toMatchObject([
      {plans: [{id: plan.id, hasCapacityAlert}]},
    ]);
  }
});

it("emits current_user_changed and rsvp_changed to the user's other devices only", async () => {
  const [user, host] = await createTestUsers(server, 2);
  const plan = await createTestPlan(host);
  const otherDevice = await connectRecorder(user.createDevice());
  const hostRecorder = await connectRecorder(host);

  const updatedUser = await user.fetchBody(endpoints.updateCurrentUser, {
    body: {bio: 'New in town'},
  });
  const joinedPlan = await user.fetchBody(endpoints.joinPlan, getParams(plan));

  expect(await otherDevice.waitForEvents('rsvp_changed')).toEqual([
    {planId: plan.id, plan: joinedPlan},
  ]);
  expect(otherDevice.getPayloads('current_user_changed').at(-1)).toEqual({user: updatedUser});
  await hostRecorder.waitForEvents('notification');
  expect(hostRecorder.getPayloads('rsvp_changed')).toEqual([]);
  expect(hostRecorder.getPayloads('current_user_changed')).toEqual([]);
});

it('emits resync to both users of a block', async () => {
  const [blocker, blocked] = await createTestUsers(server, 2);
  const recorders = [await connectRecorder(blocker), await connectRecorder(blocked)];

  await blockUser(blocker, blocked);

  for (const recorder of recorders)
    expect(await recorder.waitForEvents('resync')).toMatchObject([{scopes: RESYNC_SCOPES}]);
});

it('emits only a burst of resyncs to the target of a block and unblock loop', async () => {
  const [blocker, target] = await createTestUsers(server, 2);
  const recorder = await connectRecorder(target);
  const params = {userId: target.id};

  for (let loopCount = 0; loopCount < 10; loopCount++) {
    await blocker.fetchBody(endpoints.blockUser, {params});
    await blocker.fetchBody(endpoints.unblockUser, {params});
  }

  await recorder.flushEvents();
  expect(recorder.getPayloads('resync')).toHaveLength(RESYNC_LIMIT.burstCount);
});
