import {CATEGORIES, endpoints, MINUTE_MS} from '@nowish/contract';
import {sql} from 'kysely';
import {createTestPlan, setUpTestServer} from '../../server/__tests__/support';
import {TestUser} from '../../server/__tests__/support/testUser';
import {findUserByEmail} from '../../server/src/modules/users/queries';
import {LIVE_PLANS} from '../demo/plans';
import {seedDemoData} from '../demo/seedDemoData';
import {getDemoEmail} from '../demo/testLogins';
import {MONTEVIDEO_POSITION} from '../fakes/FakeDevice';

jest.setTimeout(5 * MINUTE_MS);

const server = setUpTestServer({environment: {LOG_LEVEL: 'warn'}});

const LISTED_PLANS = LIVE_PLANS.filter(plan => plan.audience !== 'invite');

async function seedDatabase() {
  await seedDemoData(server.context.config, server.certificate.ca);
  server.clock.setTime(Date.now());
}

async function getDemoUser(personKey: string) {
  const email = getDemoEmail(personKey);
  return new TestUser(server, (await findUserByEmail(server.database, email))!.id, email);
}

async function listLivePlans() {
  const viewer = await getDemoUser('marian');
  const query = {...MONTEVIDEO_POSITION, includeFull: true};
  return (await viewer.fetchBody(endpoints.listNearbyPlans, {query})).items;
}

beforeAll(seedDatabase);

it('posts every demo plan with all of its attendees, in every category and state', async () => {
  const plans = await listLivePlans();

  expect(new Map(plans.map(plan => [plan.pitch, plan.goingCount]))).toEqual(
    new Map(
      LISTED_PLANS.map(({pitch, people, guestCounts = {}}) => [
        pitch,
        Object.values(guestCounts).reduce((sum, count) => sum + count, people.length),
      ]),
    ),
  );
  expect(new Set(plans.map(plan => plan.category))).toEqual(new Set(CATEGORIES));
  expect(new Set(plans.map(plan => plan.status))).toEqual(new Set(['open', 'full', 'started']));
});

it('gives the test logins unread chats, past plans and one waiting report', async () => {
  const [ava, moderator] = await Promise.all([getDemoUser('ava'), getDemoUser('ines')]);

  const chats = await ava.fetchBody(endpoints.listChats);
  const profile = await moderator.fetchBody(endpoints.getProfile, {params: {userId: ava.id}});
  const reports = await moderator.fetchBody(endpoints.listReports);

  expect(chats.items.some(chat => chat.unreadCount > 0)).toBe(true);
  expect(profile).toMatchObject({hostedCount: 2, attendedCount: 3});
  expect(reports.items).toHaveLength(1);
});

it('shows Ava each audience, a weekly game of her group, an offer, a rich chat and free people', async () => {
  const ava = await getDemoUser('ava');
  const query = {lat: MONTEVIDEO_POSITION.lat, lng: MONTEVIDEO_POSITION.lng};

  const plans = (await ava.fetchBody(endpoints.listChats)).items.map(chat => chat.plan);
  const nearbyPlans = (await ava.fetchBody(endpoints.listNearbyPlans, {query})).items;

  expect(plans.find(plan => plan.audience === 'approval')).toMatchObject({
    hostId: ava.id,
    joinRequestCount: 2,
  });
  expect(plans.some(plan => plan.audience === 'invite')).toBe(true);
  expect(plans.some(plan => plan.status === 'ended' && plan.groupOffer)).toBe(true);
  expect(
    plans.some(({pinnedMessage}) => pinnedMessage?.replyTo && pinnedMessage.reactions.length > 0),
  ).toBe(true);
  expect(nearbyPlans.find(plan => plan.isWeekly)).toMatchObject({
    groupName: 'Futsal regulars',
    isInvited: true,
    goingCount: 8,
    minimumCount: 10,
  });
  expect(await ava.fetchBody(endpoints.getAvailabilityCounts, {query})).toMatchObject({
    totalCount: 4,
  });
});

it('changes no plan while every demo plan is live', async () => {
  const expectedPlans = await listLivePlans();

  await seedDatabase();

  expect((await listLivePlans()).map(({id, version}) => [id, version])).toEqual(
    expectedPlans.map(({id, version}) => [id, version]),
  );
});

it('renews ended plans, and keeps the plans, edits, blocks and suspensions that a developer made', async () => {
  const {database} = server;
  const [ava, tom, lucia, emma] = await Promise.all(
    ['ava', 'tom', 'lucia', 'emma'].map(getDemoUser),
  );
  await database
    .updateTable('plans')
    .set({startAt: sql`start_at - interval '8 days'`})
    .execute();
  await database
    .updateTable('users')
    .set({suspendedAt: new Date()})
    .where('id', '=', emma.id)
    .execute();
  await ava.fetchBody(endpoints.updateCurrentUser, {body: {displayName: 'Renamed'}});
  await tom.fetchBody(endpoints.blockUser, {params: {userId: lucia.id}});
  const ownPlans = await Promise.all([ava, ava, ava].map(host => createTestPlan(host)));

  await seedDatabase();

  const plans = await listLivePlans();
  const renewablePlans = LISTED_PLANS.filter(({people}) => !['ava', 'emma'].includes(people[0]));
  expect(plans.map(plan => plan.pitch).sort()).toEqual(
    [...ownPlans, ...renewablePlans].map(plan => plan.pitch).sort(),
  );
  expect(await ava.fetchBody(endpoints.getCurrentUser)).toMatchObject({displayName: 'Renamed'});
  expect(await tom.fetchBody(endpoints.getCurrentUser)).toMatchObject({blockedIds: [lucia.id]});
});
