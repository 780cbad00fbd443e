import {randomUUID} from 'node:crypto';
import {endpoints, HOUR_MS, MINUTE_MS, OUTSIDER_FIELDS} from '@nowish/contract';
import fc from 'fast-check';
import {
  countByStatus,
  createTestPlan,
  createTestUsers,
  setUpTestServer,
  type TestUser,
} from '../support';
import {getIds, getParams} from './planRequests';

const server = setUpTestServer();
let host: TestUser;
let member: TestUser;
let otherMember: TestUser;

beforeEach(async () => {
  [host, member, otherMember] = await createTestUsers(server, 3);
});

function findRsvps(planId: string) {
  return server.database.selectFrom('rsvps').selectAll().where('planId', '=', planId).execute();
}

function removeAttendee(plan: {id: string}, user: {id: string}, caller = host) {
  return caller.call(endpoints.removeAttendee, {params: {planId: plan.id, userId: user.id}});
}

describe('join', () => {
  it('makes the plan full at capacity, and open again after a leave', async () => {
    const params = getParams(await createTestPlan(host, {capacity: 2}));

    expect(await member.fetchBody(endpoints.joinPlan, params)).toMatchObject({
      status: 'full',
      goingCount: 2,
      rsvpState: 'going',
    });
    expect(await otherMember.call(endpoints.joinPlan, params)).toMatchObject({
      status: 409,
      error: {code: 'PLAN_FULL', message: 'This plan just filled up'},
    });
    expect(await member.fetchBody(endpoints.leavePlan, params)).toMatchObject({
      status: 'open',
      goingCount: 1,
      rsvpState: 'left',
    });
  });

  it('returns 200 for exactly 9 of 200 concurrent joins when 9 seats are free', async () => {
    const plan = await createTestPlan(host, {capacity: 10});
    const users = await createTestUsers(server, 200);

    const responses = await Promise.all(
      users.map(user => user.call(endpoints.joinPlan, getParams(plan))),
    );

    expect(countByStatus(responses)).toEqual({200: 9, 409: 191});
    expect(await findRsvps(plan.id)).toHaveLength(10);
    expect((await host.fetchBody(endpoints.getPlan, getParams(plan))).goingCount).toBe(10);
  });

  it('keeps one RSVP row and a true count through a repeated join, leave and rejoin', async () => {
    const plan = await createTestPlan(host, {capacity: 2});

    for (const [endpoint, goingCount] of [
      [endpoints.joinPlan, 2],
      [endpoints.leavePlan, 1],
      [endpoints.joinPlan, 2],
    ] as const) {
      const plans = await Promise.all(
        [1, 2].map(() => member.fetchBody(endpoint, getParams(plan))),
      );
      expect(plans).toMatchObject([{goingCount}, {goingCount, version: plans[0].version}]);
    }

    expect(await findRsvps(plan.id)).toHaveLength(2);
  });

  it('accepts a started plan until it has no free seat', async () => {
    const params = getParams(await createTestPlan(host, {capacity: 2}));
    server.clock.advance(50 * MINUTE_MS);

    expect((await member.fetchBody(endpoints.joinPlan, params)).status).toBe('started');
    expect((await otherMember.call(endpoints.joinPlan, params)).status).toBe(409);
  });

  it('returns 410 for a cancelled plan, and from the instant that a plan ends', async () => {
    const cancelledPlan = await createTestPlan(host, {durationMin: 360});
    await host.fetchBody(endpoints.cancelPlan, getParams(cancelledPlan));
    const endedPlan = await createTestPlan(host, {durationMin: 30});
    server.clock.advance(HOUR_MS);

    for (const plan of [cancelledPlan, endedPlan]) {
      expect(await member.call(endpoints.joinPlan, getParams(plan))).toMatchObject({
        status: 410,
        error: {code: 'PLAN_CLOSED'},
      });
    }
  });

  it.each([randomUUID(), 'abc', '\u0000', 'a'.repeat(500)])(
    'returns 404 for an unknown id, case %#',
    async planId => {
      expect((await member.call(endpoints.joinPlan, {params: {planId}})).error?.code).toBe(
        'NOT_FOUND',
      );
    },
  );

  it('keeps goingCount equal to the going RSVPs and within capacity for any concurrent actions', async () => {
    const users = await createTestUsers(server, 5);
    const action = fc.record({
      type: fc.constantFrom('join', 'join', 'join', 'leave', 'remove', 'resize'),
      index: fc.nat(users.length - 1),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(action, {minLength: 10, maxLength: 20}), async actions => {
        const [planHost] = await createTestUsers(server, 1);
        const plan = await createTestPlan(planHost, {capacity: 4});
        const params = getParams(plan);

        const responses = await Promise.all(
          actions.map(({type, index}) => {
            if (type === 'join') return users[index].call(endpoints.joinPlan, params);
            if (type === 'leave') return users[index].call(endpoints.leavePlan, params);
            if (type === 'remove') return removeAttendee(plan, users[index], planHost);
            return planHost.call(endpoints.updatePlan, {...params, body: {capacity: index + 2}});
          }),
        );

        const {goingCount, capacity} = await planHost.fetchBody(endpoints.getPlan, params);
        expect(responses.filter(response => response.status >= 500)).toEqual([]);
        expect((await findRsvps(plan.id)).filter(rsvp => rsvp.state === 'going')).toHaveLength(
          goingCount,
        );
        expect(goingCount).toBeLessThanOrEqual(capacity!);
      }),
      {seed: 1, numRuns: 10},
    );
  });
});

describe('leave', () => {
  it('returns 403 HOST_CANNOT_LEAVE for the host', async () => {
    const response = await host.call(endpoints.leavePlan, getParams(await createTestPlan(host)));

    expect(response).toMatchObject({status: 403, error: {code: 'HOST_CANNOT_LEAVE'}});
  });

  it('changes nothing for a user who never joined', async () => {
    const plan = await createTestPlan(host);

    expect(await member.fetchBody(endpoints.leavePlan, getParams(plan))).toEqual({
      ...plan,
      ...OUTSIDER_FIELDS,
    });
  });
});

describe('remove', () => {
  it('frees the seat once, and rejects a rejoin even after a leave', async () => {
    const plan = await createTestPlan(host, {capacity: 2, attendees: [member]});

    await removeAttendee(plan, member);

    expect((await removeAttendee(plan, member)).body).toMatchObject({
      status: 'open',
      goingCount: 1,
    });
    expect((await member.call(endpoints.leavePlan, getParams(plan))).status).toBe(404);
    expect(await member.call(endpoints.joinPlan, getParams(plan))).toMatchObject({
      status: 403,
      error: {code: 'REMOVED_FROM_PLAN'},
    });
  });

  it('rejects a rejoin by a user who left before the removal', async () => {
    const plan = await createTestPlan(host, {attendees: [member]});
    await member.fetchBody(endpoints.leavePlan, getParams(plan));

    expect((await removeAttendee(plan, member)).body.goingCount).toBe(1);
    expect((await member.call(endpoints.joinPlan, getParams(plan))).status).toBe(403);
  });

  it('rejects a caller who is not the host, the host as the target, and a user without an RSVP', async () => {
    const plan = await createTestPlan(host, {attendees: [member]});

    expect((await removeAttendee(plan, host, member)).error?.code).toBe('NOT_HOST');
    expect((await removeAttendee(plan, host)).error?.code).toBe('HOST_CANNOT_LEAVE');
    expect((await removeAttendee(plan, otherMember)).error?.code).toBe('NOT_FOUND');
  });
});

describe('attendees', () => {
  it('lists 5 in a list, 50 in a single plan and all through pages, in join order', async () => {
    const attendees = await createTestUsers(server, 52);
    const expectedIds = getIds([host, ...attendees]);

    const plan = await createTestPlan(host, {attendees});
    const {
      items: [listedPlan],
    } = await host.fetchBody(endpoints.listOwnPlans);
    const firstPage = await member.fetchBody(endpoints.listAttendees, getParams(plan));
    const lastPage = await member.fetchBody(endpoints.listAttendees, {
      ...getParams(plan),
      query: {cursor: firstPage.nextCursor!},
    });

    expect(plan.goingCount).toBe(53);
    expect(getIds(listedPlan.attendees)).toEqual(expectedIds.slice(0, 5));
    expect(getIds(plan.attendees)).toEqual(expectedIds.slice(0, 50));
    expect(getIds([...firstPage.items, ...lastPage.items])).toEqual(expectedIds);
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('arrival status', () => {
  function setArrivalStatus(
    user: TestUser,
    plan: {id: string},
    arrivalStatus: 'arrived' | null = 'arrived',
  ) {
    return user.call(endpoints.setArrivalStatus, {...getParams(plan), body: {arrivalStatus}});
  }

  it('is accepted from 60 minutes before the start until the end', async () => {
    const plan = await createTestPlan(host, {startAt: server.clock.getTimestamp(HOUR_MS + 1)});
    expect((await setArrivalStatus(host, plan)).error?.code).toBe('ARRIVAL_WINDOW_NOT_OPEN');

    server.clock.advance(1);
    expect((await setArrivalStatus(host, plan)).body.version).toBe(plan.version + 1);

    server.clock.advance(3 * HOUR_MS);
    expect((await setArrivalStatus(host, plan)).error?.code).toBe('PLAN_CLOSED');
  });

  it('is set and seen by attendees only', async () => {
    const plan = await createTestPlan(host, {attendees: [member]});

    await setArrivalStatus(member, plan);

    expect((await setArrivalStatus(otherMember, plan)).error?.code).toBe('NOT_ATTENDEE');
    expect((await host.fetchBody(endpoints.getPlan, getParams(plan))).arrivalStatuses).toEqual({
      [member.id]: 'arrived',
    });
    expect(
      (await otherMember.fetchBody(endpoints.getPlan, getParams(plan))).arrivalStatuses,
    ).toEqual({});
  });

  it('is cleared by null, by leaving and by postponing the plan', async () => {
    const plan = await createTestPlan(host, {attendees: [member, otherMember]});
    await Promise.all([host, member, otherMember].map(user => setArrivalStatus(user, plan)));

    await setArrivalStatus(host, plan, null);
    await member.fetchBody(endpoints.leavePlan, getParams(plan));
    const rejoinedPlan = await member.fetchBody(endpoints.joinPlan, getParams(plan));
    const postponedPlan = await host.fetchBody(endpoints.updatePlan, {
      ...getParams(plan),
      body: {startAt: server.clock.getTimestamp(5 * HOUR_MS)},
    });

    expect(rejoinedPlan.arrivalStatuses).toEqual({[otherMember.id]: 'arrived'});
    expect(postponedPlan.arrivalStatuses).toEqual({});
  });

  it.each([
    [0, 'place', {name: 'Playa Pocitos', lat: -34.9139, lng: -56.1456}],
    [1, 'durationMin', 180],
    [1, 'pitch', 'Flat whites on the terrace'],
  ])(
    'remains for %i attendees after an edit of the %s',
    async (expectedCount, fieldName, value) => {
      const plan = await createTestPlan(host, {attendees: [member]});
      await setArrivalStatus(member, plan);

      const {arrivalStatuses} = await host.fetchBody(endpoints.updatePlan, {
        ...getParams(plan),
        body: {[fieldName]: value},
      });

      expect(Object.keys(arrivalStatuses)).toHaveLength(expectedCount);
    },
  );
});
