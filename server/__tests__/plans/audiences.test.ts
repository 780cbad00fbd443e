import {
  DAY_MS,
  endpoints,
  getDistanceKm,
  getHiddenPlacePosition,
  type Audience,
} from '@nowish/contract';
import fc from 'fast-check';
import {listNotifications} from '../notifications/notificationRequests';
import {
  buildPlanInput,
  createTestPlan,
  createTestUsers,
  MONTEVIDEO,
  setUpTestServer,
  type TestUser,
} from '../support';
import {
  generatePlace,
  getAccessLevel,
  getErrorResponse,
  getFieldErrorResponse,
  getIds,
  getParams,
  getPlan,
  getUserParams,
  joinPlan,
  requestJoin,
  searchPins,
  searchPlans,
  setBlocked,
  updatePlan,
} from './planRequests';

const server = setUpTestServer({hasPlaceIndex: true});
let host: TestUser;
let attendee: TestUser;
let outsider: TestUser;

beforeEach(async () => {
  [host, attendee, outsider] = await createTestUsers(server, 3);
});

async function createPlan(audience: Audience, overrides = {}) {
  const plan = await createTestPlan(host, {
    place: generatePlace(),
    attendees: [attendee],
    ...overrides,
  });
  return (await updatePlan(host, plan, {audience})).body;
}

it.each([
  ['public', ['none', 'none', 'full', 'full', 'full']],
  ['approval', ['none', 'none', 'full', 'summary', 'summary']],
  ['invite', ['none', 'none', 'full', 'summary', 'none']],
] as const)(
  'gives the blocked, removed, going, left and other viewers of a %s plan %j',
  async (audience, expectedLevels) => {
    const [blockedUser, removedUser, formerAttendee] = await createTestUsers(server, 3);
    const plan = await createPlan(audience, {attendees: [attendee, removedUser, formerAttendee]});
    await setBlocked(attendee, blockedUser);
    await host.fetchBody(endpoints.removeAttendee, getUserParams(plan, removedUser));
    await formerAttendee.fetchBody(endpoints.leavePlan, getParams(plan));

    for (const [index, viewer] of [
      blockedUser,
      removedUser,
      attendee,
      formerAttendee,
      outsider,
    ].entries()) {
      const accessLevel = expectedLevels[index];
      const isHidden = accessLevel === 'none';
      expect(await getAccessLevel(viewer, plan)).toBe(accessLevel);
      expect(await searchPlans(viewer, plan.place)).toMatchObject(isHidden ? [] : [{accessLevel}]);
      expect(await searchPins(viewer, plan.place)).toMatchObject(
        isHidden ? [] : [{isPlaceHidden: accessLevel === 'summary'}],
      );
    }
    expect((await joinPlan(formerAttendee, plan)).status).toBe(200);
  },
);

it('shows summary access the cell centre, the area and the host, and no calendar', async () => {
  const plan = await createPlan('approval', {
    place: {name: 'Corner Café', ...MONTEVIDEO},
    details: 'Bring cash',
  });
  const cellCenter = getHiddenPlacePosition(MONTEVIDEO);

  const summary = await getPlan(outsider, plan);

  expect(summary).toMatchObject({
    details: 'Bring cash',
    goingCount: 2,
    attendees: [{id: host.id}],
    place: {...cellCenter, name: expect.stringMatching(/\w/), isApproximate: true},
  });
  const responses = [
    summary,
    await searchPlans(outsider, MONTEVIDEO),
    await outsider.fetchBody(endpoints.listAttendees, getParams(plan)),
  ];
  for (const hiddenValue of ['Corner Café', plan.place.geohash, attendee.id])
    expect(JSON.stringify(responses)).not.toContain(hiddenValue);
  expect(getDistanceKm((await searchPins(outsider, MONTEVIDEO))[0], cellCenter)).toBeLessThan(
    0.001,
  );
  for (const endpoint of [endpoints.getPlanCalendar, endpoints.getPlanCalendarLink])
    expect((await outsider.call(endpoint, getParams(plan))).status).toBe(404);
});

it('matches a plan that is not public by its cell centre, for an attendee too', async () => {
  const plan = await createPlan('approval');
  const cellCenter = getHiddenPlacePosition(plan.place);
  const query = {radius: 0.001};

  for (const viewer of [attendee, outsider]) {
    expect(await searchPlans(viewer, plan.place, query)).toEqual([]);
    expect(getIds(await searchPins(viewer, cellCenter, query))).toEqual([plan.id]);
  }
  expect(await searchPlans(outsider, cellCenter, query)).toMatchObject([{distanceKm: 0}]);
  expect(await searchPlans(attendee, cellCenter, query)).toMatchObject([
    {place: plan.place, distanceKm: getDistanceKm(cellCenter, plan.place)},
  ]);
});

it('stores the cell centre that getHiddenPlacePosition returns, also on cell boundaries', async () => {
  const plan = await createPlan('approval');
  const createCoordinateArbitrary = (max: number) =>
    fc.oneof(
      fc.integer({min: -max * 1e7, max: max * 1e7}).map(value => value / 1e7),
      fc.constantFrom(-max, -max / 2, 0, max / 4, max),
    );

  await fc.assert(
    fc.asyncProperty(
      createCoordinateArbitrary(90),
      createCoordinateArbitrary(180),
      async (lat, lng) => {
        const stored = await server.database
          .updateTable('plans')
          .set({lat, lng})
          .where('id', '=', plan.id)
          .returning(['searchLat as lat', 'searchLng as lng'])
          .executeTakeFirst();
        expect(stored).toEqual(getHiddenPlacePosition({lat, lng}));
      },
    ),
    {seed: 1, numRuns: 200},
  );
});

it('makes a plan public only if nobody else has ever joined', async () => {
  const joinedPlan = await createPlan('invite');
  const emptyPlan = await createPlan('invite', {attendees: []});
  await attendee.fetchBody(endpoints.deleteAccount);

  expect([joinedPlan, emptyPlan].map(plan => plan.canBecomePublic)).toEqual([false, true]);
  expect(await updatePlan(host, joinedPlan, {audience: 'public'})).toMatchObject(
    getFieldErrorResponse('audience'),
  );
  expect((await updatePlan(host, emptyPlan, {audience: 'public'})).status).toBe(200);
  expect(await getAccessLevel(outsider, emptyPlan)).toBe('full');
});

it('ends the request and the alert of a user who loses access', async () => {
  const plan = await createPlan('approval', {capacity: 2});
  await requestJoin(outsider, plan);
  await outsider.fetchBody(endpoints.createCapacityAlert, getParams(plan));

  await updatePlan(host, plan, {audience: 'invite'});
  const {body} = await updatePlan(host, plan, {audience: 'approval'});

  expect(body).toMatchObject({joinRequestCount: 0, goingCount: 2});
  expect(await getPlan(outsider, plan)).toMatchObject({
    hasJoinRequest: false,
    hasCapacityAlert: false,
  });
});

describe('a removal', () => {
  it('gives the same responses whether or not a block caused it', async () => {
    const plan = await createPlan('public', {attendees: [attendee, outsider]});
    await updatePlan(host, plan, {durationMin: 60});
    await host.fetchBody(endpoints.removeAttendee, getUserParams(plan, attendee));
    await setBlocked(host, outsider);

    for (const user of [attendee, outsider]) {
      expect(await joinPlan(user, plan)).toMatchObject(getErrorResponse(403, 'REMOVED_FROM_PLAN'));
      expect(await requestJoin(user, plan)).toMatchObject(
        getErrorResponse(403, 'REMOVED_FROM_PLAN'),
      );
      for (const endpoint of [
        endpoints.getPlan,
        endpoints.leavePlan,
        endpoints.createCapacityAlert,
        endpoints.listAttendees,
      ])
        expect((await user.call(endpoint, getParams(plan))).status).toBe(404);
      expect(await listNotifications(user)).toMatchObject([{type: 'removed_from_plan'}]);
    }
  });

  it('is lifted by unblocking only if the block caused it', async () => {
    const plan = await createPlan('approval', {attendees: [attendee, outsider]});
    await host.fetchBody(endpoints.removeAttendee, getUserParams(plan, outsider));

    for (const user of [attendee, outsider]) {
      await setBlocked(host, user);
      await setBlocked(host, user, false);
    }

    expect((await joinPlan(attendee, plan)).body).toMatchObject({
      rsvpState: 'going',
      goingCount: 2,
    });
    expect((await joinPlan(outsider, plan)).status).toBe(403);
  });
});

describe('a link from an account under 24 hours old', () => {
  const text = 'Tickets at https://example.org/buy';

  it.each([
    ['pitch', {pitch: text}],
    ['details', {details: text, audience: 'approval' as const}],
    ['place.name', {place: {name: 'www.example.org', ...MONTEVIDEO}}],
  ])('is rejected in the %s of a listed plan until then', async (fieldPath, fields) => {
    const postPlan = () => host.call(endpoints.createPlan, {body: buildPlanInput(server, fields)});

    expect(await postPlan()).toMatchObject(getFieldErrorResponse(fieldPath));
    expect(await updatePlan(host, await createPlan('public'), fields)).toMatchObject(
      getFieldErrorResponse(fieldPath),
    );
    server.clock.advance(DAY_MS);
    expect((await postPlan()).status).toBe(201);
  });

  it('is accepted in an invite plan, which then cannot be listed', async () => {
    const plan = await createTestPlan(host, {pitch: text, audience: 'invite'});

    expect(await updatePlan(host, plan, {audience: 'approval'})).toMatchObject(
      getFieldErrorResponse('pitch'),
    );
  });
});
