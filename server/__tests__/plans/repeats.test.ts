import {endpoints} from '@nowish/contract';
import {RATE_LIMITS, type RateLimitName} from '../../src/http/rateLimiter';
import {createGroupWithMembers} from '../moderation/moderationRequests';
import {
  buildPlanInput,
  createTestPlan,
  createTestUsers,
  setUpTestServer,
  type TestUser,
} from '../support';
import {getErrorResponse, getParams, requestJoin} from './planRequests';

const server = setUpTestServer();
let host: TestUser;
let member: TestUser;

beforeEach(async () => {
  [host, member] = await createTestUsers(server, 2);
});

async function consumeAllButOne(limitName: RateLimitName, user: TestUser) {
  for (let count = 1; count < RATE_LIMITS[limitName].points; count++)
    await server.context.rateLimiter.consume(limitName, user.id);
}

it('stores one row per distinct note, however often a user asks and withdraws', async () => {
  const plan = await createTestPlan(host, {audience: 'approval', maxGuestCount: 1});

  for (const note of [null, 'Hi!', null, 'Hi!', 'Please?']) {
    await requestJoin(member, plan, {note});
    await member.fetchBody(endpoints.withdrawJoinRequest, getParams(plan));
  }
  await requestJoin(member, plan, {note: 'Hi!', guestCount: 1});

  expect(
    await server.database
      .selectFrom('joinRequests')
      .select('note')
      .where('planId', '=', plan.id)
      .orderBy('note')
      .execute(),
  ).toEqual([{note: 'Hi!'}, {note: 'Please?'}, {note: null}]);
  expect((await host.fetchBody(endpoints.listJoinRequests, getParams(plan))).items).toMatchObject([
    {note: 'Hi!', guestCount: 1},
  ]);
});

it('returns 429 for a note past the daily limit, and still accepts a request without one', async () => {
  const plan = await createTestPlan(host, {audience: 'approval'});
  await consumeAllButOne('joinNote', member);

  expect((await requestJoin(member, plan, {note: 'Hi!'})).status).toBe(200);
  expect(await requestJoin(member, plan, {note: 'Please?'})).toMatchObject(
    getErrorResponse(429, 'RATE_LIMITED'),
  );
  expect((await requestJoin(member, plan)).status).toBe(200);
});

it('returns 429 for an inviting post past the daily limit, and still accepts a plain one', async () => {
  const {id: groupId} = await createGroupWithMembers(host, [member]);
  await consumeAllButOne('invitingPost', host);
  const plan = await createTestPlan(host, {groupId});
  await host.fetchBody(endpoints.cancelPlan, getParams(plan));

  const responses = await Promise.all(
    [{groupId}, {previousPlanId: plan.id}, {}].map(fields =>
      host.call(endpoints.createPlan, {body: buildPlanInput(server, fields)}),
    ),
  );

  expect(responses.map(({status}) => status)).toEqual([429, 429, 201]);
});
