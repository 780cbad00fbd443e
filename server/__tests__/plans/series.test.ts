import {DAY_MS, endpoints, getPlanEndMs, HOUR_MS, type Plan} from '@nowish/contract';
import {createReport, resolveReport} from '../moderation/moderationRequests';
import {listNotifications} from '../notifications/notificationRequests';
import {
  buildPlanInput,
  createTestPlan,
  createTestUser,
  createTestUsers,
  runJob,
  setUpTestServer,
  startTestInstance,
  type TestUser,
} from '../support';
import {
  createLink,
  getAccessLevel,
  getFieldErrorResponse,
  getIds,
  getParams,
  getPlan,
  getUserParams,
  joinPlan,
  setBlocked,
  updatePlan,
} from './planRequests';

const BERLIN = {name: 'Tiergarten', lat: 52.514, lng: 13.35};
const server = setUpTestServer();
let host: TestUser;
let regular: TestUser;
let player: TestUser;

beforeEach(async () => {
  // Every test's sweeps would otherwise continue the series of the earlier ones.
  await server.database.updateTable('plans').set({isWeekly: false}).execute();
  [host, regular, player] = await createTestUsers(server, 3);
});

async function createWeeklyPlan(overrides = {}) {
  const plan = await createTestPlan(host, {
    isWeekly: true,
    attendees: [regular, player],
    ...overrides,
  });
  return (await updatePlan(host, plan, {audience: 'invite'})).body;
}

function findSuccessors(plan: Plan) {
  return server.database
    .selectFrom('plans')
    .select('id')
    .where('previousPlanId', '=', plan.id)
    .execute();
}

/** Runs the sweep at `timeMs`, and returns the plan's successor if it has one. */
async function runSweep(plan: Plan, timeMs = getPlanEndMs(plan)) {
  server.clock.setTime(timeMs);
  await runJob(server, 'post-weekly-plans');
  await runJob(server, 'send-plan-invitations');
  const [successor] = await findSuccessors(plan);
  return successor && getPlan(host, successor);
}

function cancelWeek(plan: Plan) {
  return host.fetchBody(endpoints.cancelPlan, {...getParams(plan), body: {isSeriesEnded: false}});
}

describe('a weekly plan', () => {
  it('is followed at its end by one with its latest settings, its people and its link', async () => {
    const settings = {
      details: '$150 each',
      capacity: 10,
      minimumCount: 8,
      maxGuestCount: 1,
      guestCount: 2,
      durationMin: 60,
    };
    const plan = (await updatePlan(host, await createWeeklyPlan(), settings)).body;
    const link = await createLink(host, plan);
    expect(await runSweep(plan, getPlanEndMs(plan) - 1)).toBeUndefined();

    const successor = await runSweep(plan);

    expect(successor).toMatchObject({
      ...settings,
      pitch: plan.pitch,
      place: plan.place,
      audience: 'invite',
      isWeekly: true,
      previousPlanId: plan.id,
      goingCount: 3,
    });
    expect(Date.parse(successor.startAt) - Date.parse(plan.startAt)).toBe(7 * DAY_MS);
    expect(await getPlan(player, successor)).toMatchObject({
      isInvited: true,
      accessLevel: 'full',
      rsvpState: null,
    });
    expect(await listNotifications(player, 'plan_invitation')).toMatchObject([
      {planId: successor.id},
    ]);
    expect(await createLink(host, successor)).toEqual(link);
    expect((await getPlan(host, plan)).hasSuccessor).toBe(true);
  });

  it.each([
    ['spring', ['2031-03-27T20:00+01:00', '2031-04-03T20:00+02:00']],
    ['autumn', ['2031-10-23T20:00+02:00', '2031-10-30T20:00+01:00']],
    [
      'a skipped hour',
      ['2032-03-21T02:30+01:00', '2032-03-28T03:30+02:00', '2032-04-04T02:30+02:00'],
    ],
    [
      'a repeated hour',
      ['2032-10-24T02:30+02:00', '2032-10-31T02:30+02:00', '2032-11-07T02:30+01:00'],
    ],
  ])('keeps its local time across %s', async (_name, [startAt, ...expectedStarts]) => {
    server.clock.setTime(Date.parse(startAt) - HOUR_MS);
    let plan = await createWeeklyPlan({startAt, place: BERLIN});

    for (const expectedStart of expectedStarts) {
      plan = await runSweep(plan);
      expect(plan.startAt).toBe(new Date(expectedStart).toISOString());
      expect(plan.utcOffsetMin).toBe(expectedStart.endsWith('+01:00') ? 60 : 120);
    }
  });

  it('waits until its successor is within the 7-day limit', async () => {
    server.clock.setTime('2033-10-27T19:00+02:00');
    const plan = await createWeeklyPlan({
      startAt: '2033-10-27T20:00+02:00',
      durationMin: 30,
      place: BERLIN,
    });

    expect(await runSweep(plan)).toBeUndefined();
    expect(await runSweep(plan, Date.parse('2033-10-27T21:00+02:00'))).toMatchObject({
      startAt: '2033-11-03T19:00:00.000Z',
    });
  });

  it.each([
    [0, 7],
    [1, 7],
    [10, 14],
  ])(
    'is continued once by two instances after %i days of downtime',
    async (downtimeDays, expectedDays) => {
      const otherInstance = await startTestInstance(server);
      const plan = await createWeeklyPlan();
      server.clock.setTime(getPlanEndMs(plan) + downtimeDays * DAY_MS);

      await Promise.all(
        [server, otherInstance, server, otherInstance].map(instance =>
          runJob(instance, 'post-weekly-plans'),
        ),
      );
      await otherInstance.close();

      const {items} = await host.fetchBody(endpoints.listOwnPlans);
      expect(
        items.map(({startAt}) => (Date.parse(startAt) - Date.parse(plan.startAt)) / DAY_MS),
      ).toEqual([expectedDays, 0]);
    },
  );

  it('continues after a cancellation of one week, and not after a plain one', async () => {
    const successor = await runSweep(await cancelWeek(await createWeeklyPlan()));
    expect(await getAccessLevel(player, successor)).toBe('full');

    await host.fetchBody(endpoints.cancelPlan, getParams(successor));

    expect(await runSweep(successor)).toBeUndefined();
  });

  it('can still be stopped after a cancellation of one week', async () => {
    const plan = await cancelWeek(await createWeeklyPlan());

    expect((await host.fetchBody(endpoints.cancelPlan, getParams(plan))).isWeekly).toBe(false);
    expect(await runSweep(plan)).toBeUndefined();
  });

  it('stops at the hosting limit, and tells the host', async () => {
    const plan = await createWeeklyPlan();
    server.clock.setTime(getPlanEndMs(plan));
    for (let count = 0; count < 3; count++) await createTestPlan(host);

    expect(await runSweep(plan)).toBeUndefined();

    expect(await listNotifications(host, 'series_stopped')).toMatchObject([{planId: plan.id}]);
    expect(await runSweep(plan, getPlanEndMs(plan) + DAY_MS)).toBeUndefined();
  });

  it('stops after two uncancelled plans in a row that nobody else joined, and tells the host', async () => {
    const firstEmptyPlan = await runSweep(await createWeeklyPlan());
    const cancelledPlan = await cancelWeek(await runSweep(firstEmptyPlan));
    const secondEmptyPlan = await runSweep(cancelledPlan);

    expect(await runSweep(secondEmptyPlan)).toBeUndefined();
    expect(await listNotifications(host, 'series_stopped')).toMatchObject([
      {planId: secondEmptyPlan.id},
    ]);
  });

  it.each(['deletion', 'suspend', 'remove_content'] as const)(
    'ends by %s between its end and the sweep',
    async cause => {
      const plan = await createWeeklyPlan();
      const reportId = await createReport(player, 'plan', plan.id);
      server.clock.setTime(getPlanEndMs(plan));

      if (cause === 'deletion') await host.fetchBody(endpoints.deleteAccount);
      else await resolveReport(await createTestUser(server, {isModerator: true}), reportId, cause);

      expect(await runSweep(plan)).toBeUndefined();
    },
  );
});

describe('an invitee', () => {
  it('is dropped after missing four plans in a row', async () => {
    let plan = await createWeeklyPlan();
    const levels: string[] = [];

    for (let weekCount = 0; weekCount < 5; weekCount++) {
      plan = await runSweep(plan);
      await joinPlan(regular, plan);
      levels.push(await getAccessLevel(player, plan));
    }

    expect(levels).toEqual(['full', 'full', 'full', 'full', 'none']);
  });

  it('can stop the invitations from an earlier plan, or while going', async () => {
    const plan = await createWeeklyPlan();
    const successor = await runSweep(plan);
    await joinPlan(regular, successor);

    await player.fetchBody(endpoints.stopPlanInvitations, getParams(plan));
    await player.fetchBody(endpoints.stopPlanInvitations, getParams(successor));
    await regular.fetchBody(endpoints.stopPlanInvitations, getParams(successor));

    expect(await getAccessLevel(player, successor)).toBe('none');
    expect((await getPlan(regular, successor)).rsvpState).toBe('going');
    const thirdPlan = await runSweep(successor);
    for (const user of [regular, player])
      expect(await getAccessLevel(user, thirdPlan)).toBe('none');
  });

  it('is listed to the host, who can remove them', async () => {
    const plan = await runSweep(await createWeeklyPlan());
    const listInviteeIds = async () =>
      getIds((await host.fetchBody(endpoints.listInvitees, getParams(plan))).items);
    expect(await listInviteeIds()).toEqual([regular.id, player.id].sort());

    await host.fetchBody(endpoints.removeInvitee, getUserParams(plan, player));

    expect(await listInviteeIds()).toEqual([regular.id]);
    expect(await getAccessLevel(player, plan)).toBe('none');
  });

  it('cannot rejoin an invite plan that they had left before the host removed them', async () => {
    const plan = await runSweep(await createWeeklyPlan());
    await player.fetchBody(endpoints.joinPlan, getParams(plan));
    await player.fetchBody(endpoints.leavePlan, getParams(plan));

    await host.fetchBody(endpoints.removeInvitee, getUserParams(plan, player));

    expect(await getAccessLevel(player, plan)).toBe('none');
    expect((await joinPlan(player, plan)).status).toBe(403);
  });

  it.each(['resetPlanLink', 'removeAttendee'] as const)(
    'cannot use the link of a series after %s on an earlier week',
    async endpointName => {
      const plan = await createWeeklyPlan();
      const link = await createLink(player, plan);
      await runSweep(await runSweep(plan));
      expect((await server.guest.call(endpoints.getInvitation, link)).status).toBe(200);

      await host.fetchBody(endpoints[endpointName], getUserParams(plan, player));

      expect((await player.call(endpoints.acceptInvitation, link)).status).toBe(404);
    },
  );

  it.each(['removeInvitee', 'blockUser'] as const)(
    'cannot use the link of an invite series after %s, which resets it once',
    async endpointName => {
      const plan = await createWeeklyPlan();
      const link = await createLink(player, plan);
      const successor = await runSweep(plan);
      const request = getUserParams(successor, player);

      await host.fetchBody(endpoints[endpointName], request);

      expect((await server.guest.call(endpoints.getInvitation, link)).status).toBe(404);
      expect(await listNotifications(host, 'plan_link_reset')).toHaveLength(1);
      const newLink = await createLink(host, successor);
      await host.fetchBody(endpoints[endpointName], request);
      await setBlocked(host, await createTestUser(server));
      expect(await createLink(host, successor)).toEqual(newLink);
    },
  );

  it('cannot carry the link into the next week when blocked after the end', async () => {
    const plan = await createWeeklyPlan();
    const link = await createLink(player, plan);
    server.clock.setTime(getPlanEndMs(plan));

    await setBlocked(host, player);

    expect(await createLink(host, await runSweep(plan))).not.toEqual(link);
  });
});

describe('a removal from an ended week', () => {
  function removePlayer(plan: Plan) {
    return host.fetchBody(endpoints.removeAttendee, getUserParams(plan, player));
  }

  it.each([
    ['are invited to', false],
    ['have joined', true],
  ])('bars the user from the public week that they %s, and from later ones', async (_, isGoing) => {
    const plan = await createTestPlan(host, {isWeekly: true, attendees: [regular, player]});
    const successor = await runSweep(plan);
    if (isGoing) await joinPlan(player, successor);

    await removePlayer(plan);

    expect((await joinPlan(player, successor)).status).toBe(403);
    expect((await getPlan(host, successor)).goingCount).toBe(1);
    expect(await getAccessLevel(player, await runSweep(successor))).toBe('none');
  });

  it('outlasts the block that first caused it', async () => {
    const plan = await createTestPlan(host, {isWeekly: true, attendees: [regular, player]});
    await setBlocked(host, player);
    const successor = await runSweep(plan);

    await removePlayer(plan);
    await setBlocked(host, player, false);

    expect(await getAccessLevel(player, successor)).toBe('none');
  });

  it('leaves the ids of later weeks out of the export', async () => {
    const plan = await createWeeklyPlan();
    await removePlayer(plan);
    const successor = await runSweep(plan);
    await player.call(endpoints.stopPlanInvitations, getParams(plan));

    const exportedData = await player.fetchBody(endpoints.exportAccount);

    expect(exportedData.rsvps).toMatchObject([{planId: plan.id, state: 'removed'}]);
    expect(JSON.stringify(exportedData)).not.toContain(successor.id);
  });
});

describe('previousPlanId', () => {
  function postAgain(user: TestUser, previousPlanId: string) {
    return user.call(endpoints.createPlan, {body: buildPlanInput(server, {previousPlanId})});
  }

  it('names a finished plan of the same host that has no successor', async () => {
    const plan = await createWeeklyPlan();
    const expectedError = getFieldErrorResponse('previousPlanId');
    expect(await postAgain(host, plan.id)).toMatchObject(expectedError);
    await cancelWeek(plan);

    expect(await postAgain(player, plan.id)).toMatchObject(expectedError);
    const {body} = await postAgain(host, plan.id);

    expect(await postAgain(host, plan.id)).toMatchObject(expectedError);
    expect(await updatePlan(host, body, {previousPlanId: null})).toMatchObject(expectedError);
    expect((await runSweep(plan)).id).toBe(body.id);
  });

  it('carries removals over, and is hidden from outsiders', async () => {
    const plan = await createWeeklyPlan();
    await host.fetchBody(endpoints.removeAttendee, getUserParams(plan, player));
    await cancelWeek(plan);

    const {body} = await postAgain(host, plan.id);

    expect(await getAccessLevel(player, body)).toBe('none');
    expect((await getPlan(await createTestUser(server), body)).previousPlanId).toBeNull();
  });
});
