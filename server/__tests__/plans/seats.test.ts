import {DAY_MS, endpoints, HOUR_MS} from '@nowish/contract';
import fc from 'fast-check';
import {listNotifications} from '../notifications/notificationRequests';
import {
  buildPlanInput,
  countByStatus,
  createTestPlan,
  createTestUsers,
  runJob,
  setUpTestServer,
  startTestInstance,
  type TestUser,
} from '../support';
import {
  getFieldErrorResponse,
  getIds,
  getParams,
  getPlan,
  getUserParams,
  joinPlan,
  listSystemEventTypes,
  requestJoin,
  updatePlan,
} from './planRequests';

const server = setUpTestServer();
let host: TestUser;
let player: TestUser;
let otherPlayer: TestUser;

beforeEach(async () => {
  [host, player, otherPlayer] = await createTestUsers(server, 3);
});

describe('guests', () => {
  it('take seats with their attendee, who can change their number and frees them all', async () => {
    const plan = await createTestPlan(host, {maxGuestCount: 2, capacity: 5});

    expect(await joinPlan(player, plan, {guestCount: 3})).toMatchObject(
      getFieldErrorResponse('guestCount'),
    );
    expect((await joinPlan(player, plan, {guestCount: 2})).body).toMatchObject({
      goingCount: 4,
      guestCount: 2,
    });
    expect((await joinPlan(player, plan)).body.guestCount).toBe(2);
    expect((await joinPlan(otherPlayer, plan, {guestCount: 1})).status).toBe(409);
    await joinPlan(otherPlayer, plan);
    expect((await joinPlan(player, plan, {guestCount: 1})).body).toMatchObject({
      goingCount: 4,
      attendees: [
        {id: host.id},
        {id: player.id, guestCount: 1},
        {id: otherPlayer.id, guestCount: 0},
      ],
    });
    expect(await player.fetchBody(endpoints.leavePlan, getParams(plan))).toMatchObject({
      goingCount: 2,
      guestCount: 0,
    });
    expect(await listSystemEventTypes(host, plan)).toEqual([
      'attendee_joined',
      'attendee_joined',
      'attendee_left',
    ]);
  });

  it('keep their seats when the host lowers maxGuestCount', async () => {
    const plan = await createTestPlan(host, {maxGuestCount: 3});
    await joinPlan(player, plan, {guestCount: 3});

    expect((await updatePlan(host, plan, {maxGuestCount: 0})).body.goingCount).toBe(5);
    expect((await joinPlan(player, plan, {guestCount: 2})).body.goingCount).toBe(4);
    expect((await joinPlan(player, plan, {guestCount: 3})).status).toBe(400);
  });

  it('of the host are limited only by the capacity, which one edit can change with them', async () => {
    const body = buildPlanInput(server, {guestCount: 4, capacity: 4});
    expect(await host.call(endpoints.createPlan, {body})).toMatchObject(
      getFieldErrorResponse('capacity'),
    );
    const plan = await createTestPlan(host, {guestCount: 3, capacity: 4});

    expect(plan).toMatchObject({goingCount: 4, status: 'full'});
    expect((await updatePlan(host, plan, {guestCount: 49, capacity: 50})).body.goingCount).toBe(50);
    expect((await updatePlan(host, plan, {guestCount: 1, capacity: 3})).body.goingCount).toBe(2);
    expect((await joinPlan(host, plan, {guestCount: 2})).body.goingCount).toBe(3);
  });

  it('never overbook when parties race on two instances', async () => {
    const otherInstance = await startTestInstance(server);
    try {
      const plan = await createTestPlan(host, {maxGuestCount: 2, capacity: 9});
      const devices = (await createTestUsers(server, 12)).map((user, index) =>
        index % 2 ? user.createDevice(otherInstance) : user,
      );

      const responses = await Promise.all(
        devices.map(device => joinPlan(device, plan, {guestCount: 2})),
      );

      expect(countByStatus(responses)).toEqual({200: 2, 409: 10});
      expect((await getPlan(host, plan)).goingCount).toBe(7);
    } finally {
      await otherInstance.close();
    }
  });
});

it('keeps goingCount equal to attendees plus guests through any sequence of changes', async () => {
  const actions = {
    join: (plan, user, guestCount) => joinPlan(user, plan, {guestCount}),
    approve: async (plan, user, guestCount) => {
      await requestJoin(user, plan, {guestCount});
      return host.call(endpoints.approveJoinRequest, getUserParams(plan, user));
    },
    changeHostGuests: (plan, _user, guestCount) => updatePlan(host, plan, {guestCount}),
    leave: (plan, user) => user.call(endpoints.leavePlan, getParams(plan)),
    remove: (plan, user) => host.call(endpoints.removeAttendee, getUserParams(plan, user)),
    block: (_plan, user) => host.call(endpoints.blockUser, {params: {userId: user.id}}),
    unblock: (_plan, user) => host.call(endpoints.unblockUser, {params: {userId: user.id}}),
    blockHost: (_plan, user) => user.call(endpoints.blockUser, {params: {userId: host.id}}),
    deleteAccount: (_plan, user) => user.call(endpoints.deleteAccount),
  };
  const stepArbitrary = fc.tuple(
    fc.constantFrom('join', 'join', 'approve', ...Object.keys(actions)),
    fc.nat(3),
    fc.nat(3),
  );
  // The steps of one round run concurrently.
  const roundsArbitrary = fc.array(fc.array(stepArbitrary, {minLength: 1, maxLength: 4}), {
    minLength: 8,
    maxLength: 10,
  });
  const observedCounts = new Set();

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('public' as const, 'approval' as const),
      roundsArbitrary,
      async (audience, rounds) => {
        const users = await createTestUsers(server, 5);
        host = users[4];
        const plan = await createTestPlan(host, {
          audience,
          capacity: 8,
          maxGuestCount: 3,
          minimumCount: 4,
        });
        for (const steps of rounds) {
          const responses = await Promise.all(
            steps.map(([name, userIndex, guestCount]) =>
              actions[name](plan, users[userIndex], guestCount),
            ),
          );

          expect(responses.filter(({status}) => status >= 500)).toEqual([]);
          const {goingCount, attendees} = await getPlan(host, plan);
          expect(goingCount).toBe(
            attendees.reduce((count, {guestCount}) => count + 1 + guestCount, 0),
          );
          observedCounts.add(goingCount);
        }
      },
    ),
    {seed: 16, numRuns: 15, endOnFailure: true},
  );
  expect(observedCounts).toEqual(new Set([1, 2, 3, 4, 5, 6, 7, 8]));
});

describe('minimumCount', () => {
  it('cannot exceed the capacity', async () => {
    const plan = await createTestPlan(host, {minimumCount: 4, capacity: 4});

    for (const update of [{capacity: 3}, {minimumCount: 5}, {minimumCount: 1}])
      expect(await updatePlan(host, plan, update)).toMatchObject(
        getFieldErrorResponse('minimumCount'),
      );
  });

  it('tells the attendees and the chat each time it is reached or lost', async () => {
    const plan = await createTestPlan(host, {minimumCount: 3, attendees: [player, otherPlayer]});
    expect(await listNotifications(player, 'minimum_reached')).toHaveLength(1);

    await otherPlayer.fetchBody(endpoints.leavePlan, getParams(plan));
    for (const user of [host, player])
      expect(await listNotifications(user, 'minimum_lost')).toHaveLength(1);
    await updatePlan(host, plan, {minimumCount: 2});

    const eventTypes = await listSystemEventTypes(host, plan);
    expect(eventTypes.filter(type => type.startsWith('minimum'))).toEqual([
      'minimum_reached',
      'minimum_lost',
      'minimum_reached',
    ]);
  });

  it("is not announced when the host's own guests reach it at posting", async () => {
    const plan = await createTestPlan(host, {minimumCount: 3, guestCount: 2});

    expect(await listNotifications(host)).toEqual([]);
    expect(await listSystemEventTypes(host, plan)).toEqual([]);
  });

  it('is not announced when one edit changes it together with the guests of the host', async () => {
    const plan = await createTestPlan(host, {minimumCount: 5, guestCount: 4});

    for (const guestCount of [2, 6]) {
      const {body} = await updatePlan(host, plan, {guestCount, minimumCount: guestCount + 1});
      expect(body.goingCount).toBe(guestCount + 1);
    }

    const eventTypes = await listSystemEventTypes(host, plan);
    expect(eventTypes.filter(type => type.startsWith('minimum'))).toEqual([]);
    expect(await listNotifications(host)).toEqual([]);
  });

  it('warns the host once, two hours before a plan that is still short', async () => {
    const startAt = server.clock.getTimestamp(DAY_MS);
    const shortPlan = await createTestPlan(host, {startAt, minimumCount: 3, attendees: [player]});
    await createTestPlan(host, {startAt, minimumCount: 2, attendees: [player]});
    async function listWarningsAfter(durationMs: number) {
      server.clock.advance(durationMs);
      await runJob(server, 'send-minimum-warnings');
      return listNotifications(host, 'minimum_not_reached');
    }

    expect(await listWarningsAfter(22 * HOUR_MS - 1)).toEqual([]);
    const warnings = await listWarningsAfter(1);

    expect(warnings).toMatchObject([{planId: shortPlan.id}]);
    expect(getIds(await listWarningsAfter(HOUR_MS))).toEqual(getIds(warnings));
    expect((await getPlan(host, shortPlan)).status).toBe('open');
  });
});

it('tells the host when an attendee deletes their account shortly before the start', async () => {
  await createTestPlan(host, {attendees: [player]});

  await player.fetchBody(endpoints.deleteAccount);

  expect(await listNotifications(host, 'attendee_left')).toHaveLength(1);
});
