import {DAY_MS, endpoints, getDistanceKm, getPlanEndMs, type Plan} from '@nowish/contract';
import {listNotifications} from '../notifications/notificationRequests';
import {
  createLink,
  getAccessLevel,
  getErrorResponse,
  getParams,
  getUserParams,
  joinPlan,
  setBlocked,
} from '../plans/planRequests';
import {createTestPlan, createTestUsers, setUpTestServer, type TestUser} from '../support';

const server = setUpTestServer({hasPlaceIndex: true});
let host: TestUser;
let friend: TestUser;
let otherFriend: TestUser;
let plan: Plan;
let link;

beforeEach(async () => {
  [host, friend, otherFriend] = await createTestUsers(server, 3);
  plan = await createTestPlan(host, {audience: 'invite', capacity: 2});
  link = await createLink(host, plan);
});

it('gives everyone going the same link, and nobody else', async () => {
  expect((await friend.fetchBody(endpoints.acceptInvitation, link)).plan).toMatchObject({
    rsvpState: 'going',
    accessLevel: 'full',
  });

  expect(link.params.token).toMatch(/^[A-Za-z\d]{22}$/);
  expect(await createLink(friend, plan)).toEqual(link);
  expect(await friend.call(endpoints.resetPlanLink, getParams(plan))).toMatchObject(
    getErrorResponse(403, 'NOT_HOST'),
  );
  expect(
    await friend.call(endpoints.createPlanLink, getParams(await createTestPlan(host))),
  ).toMatchObject(getErrorResponse(403, 'NOT_ATTENDEE'));
});

it('shows a member the summary, without granting access elsewhere', async () => {
  expect(await friend.fetchBody(endpoints.getInvitation, link)).toMatchObject({
    plan: {id: plan.id, accessLevel: 'summary'},
    group: null,
  });

  expect(await getAccessLevel(friend, plan)).toBe('none');
  expect((await joinPlan(friend, plan)).status).toBe(404);
});

it('shows only the town and the host without a session, for a public plan too', async () => {
  const place = {name: 'Playa Pocitos', lat: -34.9139, lng: -56.1456};
  const publicPlan = await createTestPlan(host, {place, attendees: [friend]});

  const invitation = await server.guest.fetchBody(
    endpoints.getInvitation,
    await createLink(friend, publicPlan),
  );

  expect(invitation.plan).toMatchObject({
    accessLevel: 'summary',
    place: {name: 'Montevideo'},
    goingCount: 2,
    attendees: [{id: host.id}],
  });
  expect(getDistanceKm(invitation.plan!.place, place)).toBeGreaterThan(2);
});

it('asks to join an approval plan', async () => {
  const approvalPlan = await createTestPlan(host, {audience: 'approval'});

  const result = await friend.fetchBody(endpoints.acceptInvitation, {
    ...(await createLink(host, approvalPlan)),
    body: {note: 'Hi!'},
  });

  expect(result.plan).toMatchObject({
    hasJoinRequest: true,
    rsvpState: null,
    accessLevel: 'summary',
  });
  expect(
    (await host.fetchBody(endpoints.listJoinRequests, getParams(approvalPlan))).items,
  ).toMatchObject([{note: 'Hi!'}]);
});

it('keeps the note and the guests of a request when the link is accepted again without input', async () => {
  const approvalPlan = await createTestPlan(host, {audience: 'approval', maxGuestCount: 1});
  const approvalLink = await createLink(host, approvalPlan);
  const body = {note: 'Hi!', guestCount: 1};
  await friend.fetchBody(endpoints.acceptInvitation, {...approvalLink, body});

  const result = await friend.fetchBody(endpoints.acceptInvitation, approvalLink);

  expect(result.plan).toMatchObject({hasJoinRequest: true});
  expect(
    (await host.fetchBody(endpoints.listJoinRequests, getParams(approvalPlan))).items,
  ).toMatchObject([body]);
});

it('sets a capacity alert by link without taking a free seat', async () => {
  await friend.fetchBody(endpoints.createInvitationCapacityAlert, link);

  expect(await friend.fetchBody(endpoints.getPlan, getParams(plan))).toMatchObject({
    accessLevel: 'summary',
    hasCapacityAlert: true,
    goingCount: 1,
  });
});

it('keeps summary access after a 409, until the link is reset', async () => {
  await friend.fetchBody(endpoints.acceptInvitation, link);

  expect((await otherFriend.call(endpoints.acceptInvitation, link)).status).toBe(409);
  await otherFriend.fetchBody(endpoints.createCapacityAlert, getParams(plan));
  await friend.fetchBody(endpoints.leavePlan, getParams(plan));
  expect(await listNotifications(otherFriend)).toMatchObject([{type: 'capacity_available'}]);

  await host.fetchBody(endpoints.resetPlanLink, getParams(plan));

  expect(await getAccessLevel(otherFriend, plan)).toBe('none');
  expect((await otherFriend.call(endpoints.getInvitation, link)).status).toBe(404);
  const newLink = await createLink(host, plan);
  expect((await otherFriend.fetchBody(endpoints.getInvitation, newLink)).plan).toMatchObject({
    hasCapacityAlert: false,
  });
});

it.each(['removal', 'block'])(
  'resets the link of an invite plan after a %s, and tells the host',
  async cause => {
    await friend.fetchBody(endpoints.acceptInvitation, link);

    await (cause === 'block'
      ? setBlocked(host, friend)
      : host.fetchBody(endpoints.removeAttendee, getUserParams(plan, friend)));

    expect((await otherFriend.call(endpoints.acceptInvitation, link)).status).toBe(404);
    expect(await listNotifications(host, 'plan_link_reset')).toHaveLength(1);
    const newLink = await createLink(host, plan);
    for (const endpoint of [endpoints.getInvitation, endpoints.acceptInvitation]) {
      expect((await friend.call(endpoint, newLink)).status).toBe(404);
      expect((await otherFriend.call(endpoint, newLink)).status).toBe(200);
    }
  },
);

it('shows an ended plan for 24 hours', async () => {
  server.clock.setTime(getPlanEndMs(plan) + DAY_MS - 1);
  expect((await friend.fetchBody(endpoints.getInvitation, link)).plan).toMatchObject({
    status: 'ended',
  });
  expect((await friend.call(endpoints.acceptInvitation, link)).status).toBe(410);

  server.clock.advance(1);

  for (const endpoint of [endpoints.getInvitation, endpoints.acceptInvitation])
    expect((await friend.call(endpoint, link)).status).toBe(404);
  expect(await getAccessLevel(friend, plan)).toBe('none');
});
