import {endpoints, type Plan} from '@nowish/contract';
import {listNotifications} from '../notifications/notificationRequests';
import {
  countByStatus,
  createTestPlan,
  createTestUsers,
  setUpTestServer,
  startTestInstance,
  type TestUser,
} from '../support';
import {
  getAccessLevel,
  getErrorResponse,
  getFieldErrorResponse,
  getIds,
  getParams,
  getPlan,
  getUserParams,
  joinPlan,
  listSystemEventTypes,
  requestJoin,
  setBlocked,
} from './planRequests';

const server = setUpTestServer();
let host: TestUser;
let requester: TestUser;
let plan: Plan;

beforeEach(async () => {
  [host, requester] = await createTestUsers(server, 2);
  plan = await createTestPlan(host, {audience: 'approval', capacity: 4, maxGuestCount: 1});
});

function approveRequest(user: TestUser) {
  return host.call(endpoints.approveJoinRequest, getUserParams(plan, user));
}

async function listRequests() {
  return (await host.fetchBody(endpoints.listJoinRequests, getParams(plan))).items;
}

async function listWaitingPlanIds(user: TestUser) {
  return getIds((await user.fetchBody(endpoints.listOwnPlans, {query: {role: 'waiting'}})).items);
}

it('takes a requester and their guest from the request to their seats, once', async () => {
  expect(await joinPlan(requester, plan)).toMatchObject(getErrorResponse(403, 'APPROVAL_REQUIRED'));
  const request = {note: 'I can go in goal!', guestCount: 1};

  await requestJoin(requester, plan, request);
  const {body} = await requestJoin(requester, plan, request);

  expect(body).toMatchObject({hasJoinRequest: true, joinRequestCount: 0, accessLevel: 'summary'});
  expect(await listWaitingPlanIds(requester)).toEqual([plan.id]);
  expect((await getPlan(host, plan)).joinRequestCount).toBe(1);
  expect(await listRequests()).toMatchObject([
    {...request, user: {id: requester.id}, hostedCount: 0, joinedMonth: '2030-06'},
  ]);
  expect(await listNotifications(host)).toMatchObject([{type: 'join_requested'}]);

  await approveRequest(requester);

  expect((await approveRequest(requester)).body).toMatchObject({
    goingCount: 3,
    joinRequestCount: 0,
  });
  expect(await getPlan(requester, plan)).toMatchObject({
    accessLevel: 'full',
    guestCount: 1,
    hasJoinRequest: false,
  });
  expect(await listWaitingPlanIds(requester)).toEqual([]);
  expect(await listNotifications(requester)).toMatchObject([{type: 'join_approved'}]);
  expect(await listSystemEventTypes(host, plan)).toEqual(['attendee_joined']);
});

it('rejects a request from someone who can join directly, or with too many guests', async () => {
  expect((await requestJoin(host, plan)).status).toBe(400);
  expect((await requestJoin(requester, await createTestPlan(host))).status).toBe(400);
  expect(await requestJoin(requester, plan, {guestCount: 2})).toMatchObject(
    getFieldErrorResponse('guestCount'),
  );
});

it('treats a decline as a removal', async () => {
  await requestJoin(requester, plan);

  for (let count = 0; count < 2; count++)
    await host.fetchBody(endpoints.declineJoinRequest, getUserParams(plan, requester));

  expect(await getAccessLevel(requester, plan)).toBe('none');
  expect(await requestJoin(requester, plan)).toMatchObject(
    getErrorResponse(403, 'REMOVED_FROM_PLAN'),
  );
  expect(await listNotifications(requester)).toMatchObject([{type: 'removed_from_plan'}]);
  expect(await listSystemEventTypes(host, plan)).toEqual([]);
  expect(await getPlan(host, plan)).toMatchObject({canBecomePublic: true, joinRequestCount: 0});
});

it('returns 404 for a decision on a withdrawn request', async () => {
  await requestJoin(requester, plan);

  expect(
    (await requester.fetchBody(endpoints.withdrawJoinRequest, getParams(plan))).hasJoinRequest,
  ).toBe(false);

  expect((await approveRequest(requester)).status).toBe(404);
  expect(
    (await host.call(endpoints.declineJoinRequest, getUserParams(plan, requester))).status,
  ).toBe(404);
});

it('treats a request as withdrawn only while a block hides the plan', async () => {
  await requestJoin(requester, plan);
  await setBlocked(requester, host);

  expect(await listRequests()).toEqual([]);
  expect((await getPlan(host, plan)).joinRequestCount).toBe(0);
  expect(await listWaitingPlanIds(requester)).toEqual([]);
  expect((await approveRequest(requester)).status).toBe(404);

  await setBlocked(requester, host, false);
  expect((await approveRequest(requester)).status).toBe(200);
});

it('never overbooks under concurrent approvals on two instances, and keeps the other requests', async () => {
  const otherInstance = await startTestInstance(server);
  const devices = [host, host.createDevice(otherInstance)];
  const requesters = await createTestUsers(server, 10);
  for (const user of requesters) await requestJoin(user, plan);

  const responses = await Promise.all(
    requesters.map((user, index) =>
      devices[index % 2].call(endpoints.approveJoinRequest, getUserParams(plan, user)),
    ),
  ).finally(() => otherInstance.close());

  expect(countByStatus(responses)).toEqual({200: 3, 409: 7});
  expect(await getPlan(host, plan)).toMatchObject({goingCount: 4, joinRequestCount: 7});
  expect((await requestJoin(requester, plan)).status).toBe(200);
});

it.each(['host', 'requester'])(
  'never seats a requester whose approval races a block by the %s',
  async blockerRole => {
    for (const user of await createTestUsers(server, 8)) {
      await requestJoin(user, plan);

      await Promise.all([
        approveRequest(user),
        blockerRole === 'host' ? setBlocked(host, user) : setBlocked(user, host),
      ]);

      expect((await getPlan(host, plan)).goingCount).toBe(1);
    }
  },
);

it('approves only one of two requesters who have a block between them', async () => {
  const [blockedUser] = await createTestUsers(server, 1);
  await setBlocked(requester, blockedUser);
  for (const user of [requester, blockedUser]) await requestJoin(user, plan);

  const responses = await Promise.all([requester, blockedUser].map(approveRequest));

  expect(countByStatus(responses)).toEqual({200: 1, 404: 1});
});

it('tells those waiting of a cancellation, once each', async () => {
  const [subscriber] = await createTestUsers(server, 1);
  await requestJoin(requester, plan);
  for (const user of [requester, subscriber])
    await user.fetchBody(endpoints.createCapacityAlert, getParams(plan));

  await host.fetchBody(endpoints.cancelPlan, getParams(plan));

  for (const user of [requester, subscriber]) {
    expect(await listNotifications(user)).toMatchObject([{type: 'plan_cancelled'}]);
    expect(await listWaitingPlanIds(user)).toEqual([]);
  }
  expect((await requestJoin(subscriber, plan)).status).toBe(410);
  expect((await approveRequest(requester)).status).toBe(410);
});
