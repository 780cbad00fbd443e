import {DAY_MS, endpoints, HOUR_MS} from '@nowish/contract';
import {sql} from 'kysely';
import type {RequestContext} from '../../src/context';
import type {Transaction} from '../../src/db/database';
import {listSharedPlans} from '../../src/modules/people/service';
import {listOwnPlans} from '../../src/modules/plans/planLists';
import {withdrawFromLivePlans} from '../../src/modules/plans/userTransitions';
import {blockUser} from '../moderation/moderationRequests';
import {createTestPlan, createTestUsers, runJob, setUpTestServer, type TestUser} from '../support';
import {countRowsRead} from '../support/countRowsRead';
import {fetchAllPages} from '../support/fetchAllPages';

const server = setUpTestServer();

it('pages plans and chats by start, across live, ended and hidden plans', async () => {
  const [user, host, blockedHost] = await createTestUsers(server, 3);
  async function postPlan(planHost: TestUser, hourCount: number) {
    const startAt = server.clock.getTimestamp(hourCount * HOUR_MS);
    return (await createTestPlan(planHost, {attendees: [user], startAt})).id;
  }
  const livePlanId = await postPlan(host, 72);
  const latePlanId = await postPlan(host, 4);
  const earlyPlanId = await postPlan(host, 1);
  await postPlan(blockedHost, 2);
  await postPlan(blockedHost, 3);
  server.clock.advance(DAY_MS);
  await runJob(server, 'clear-live-flags');
  await blockUser(user, blockedHost);

  const plans = await fetchAllPages(user, endpoints.listOwnPlans, {limit: 1});
  const chats = await fetchAllPages(user, endpoints.listChats, {limit: 1});

  const expectedIds = [livePlanId, latePlanId, earlyPlanId];
  expect(plans.map(({id}) => id)).toEqual(expectedIds);
  expect(chats.map(({plan}) => plan.id)).toEqual(expectedIds);
  expect(await host.fetchBody(endpoints.getProfile, {params: {userId: user.id}})).toMatchObject({
    hostedCount: 0,
    attendedCount: 4,
    sharedPlanCount: 2,
  });
});

describe('a user with 2,000 past plans and 1 of 2,001 live plans', () => {
  let user: TestUser;
  let host: TestUser;

  beforeAll(async () => {
    [user, host] = await createTestUsers(server, 2);
    const {id: livePlanId} = await createTestPlan(host, {attendees: [user]});
    await sql`
      with new_plans as (
        insert into plans (
          id, client_id, is_live, start_at, duration_min, host_id, lat, lng, geohash, category,
          pitch, place_name, time_zone, created_at, updated_at, audience
        )
        select lpad(index::text, 32, id_padding)::uuid, gen_random_uuid(), period.is_live,
          start_at + start_offset::interval, duration_min, host_id, lat, lng, geohash, category,
          pitch, place_name, time_zone, created_at, updated_at, audience
        from plans, generate_series(1, 2000) index,
          (values ('0', false, '-1 year'), ('f', true, '1 day')) period (id_padding, is_live, start_offset)
        where id = ${livePlanId}
        returning id, is_live
      )
      insert into rsvps (plan_id, user_id, plan_version, state, changed_at)
      select new_plans.id, user_id, plan_version, state, changed_at
      from new_plans, rsvps where not is_live and plan_id = ${livePlanId}`.execute(server.database);
  });

  function createContext(database: Transaction) {
    return {
      ...server.context,
      database,
      userId: user.id,
      now: server.clock.now(),
    } as RequestContext;
  }

  it.each<[string, (transaction: Transaction) => Promise<unknown>]>([
    [
      'list upcoming plans',
      transaction => listOwnPlans(createContext(transaction), {period: 'upcoming', limit: 50}),
    ],
    ['list shared plans', transaction => listSharedPlans(createContext(transaction), host.id)],
    [
      'withdraw from live plans',
      transaction => withdrawFromLivePlans(transaction, user.id, server.clock.now()),
    ],
  ])('reads under 50 plans and RSVPs to %s', async (_name, runQueries) => {
    const rowCount = await countRowsRead(server, ['plans', 'rsvps'], runQueries);

    expect(rowCount).toBeGreaterThan(0);
    expect(rowCount).toBeLessThan(50);
  });
});
