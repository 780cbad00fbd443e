import {endpoints} from '@nowish/contract';
import {
  createTestPlan,
  createTestUser,
  createTestUsers,
  MONTEVIDEO,
  runJob,
  setUpTestServer,
} from '../support';

const server = setUpTestServer();

/** Posts a plan that one person joins, by a new host unless `fields` names one. */
async function postPlan(name: string, {host, place, ...fields} = {}) {
  const [newHost, attendee] = await createTestUsers(server, 2);
  const plan = await createTestPlan(host ?? newHost, {
    place: {name, ...MONTEVIDEO, ...place},
    attendees: [attendee],
    ...fields,
  });
  return {host: host ?? newHost, params: {planId: plan.id}};
}

async function searchAfterIndexing(q: string) {
  await runJob(server, 'index-meeting-points');
  const user = await createTestUser(server);
  return (await user.fetchBody(endpoints.searchPlaces, {query: {...MONTEVIDEO, q}})).items;
}

it('adds a place once, when its third host uses it, however each wrote the name', async () => {
  await postPlan('Café Sol');
  await postPlan('cafe sol!', {place: {lat: MONTEVIDEO.lat + 0.0003}});
  expect(await searchAfterIndexing('sol')).toEqual([]);

  await postPlan('Café Sol');
  expect(await searchAfterIndexing('sol')).toMatchObject([
    {name: 'Café Sol', placeType: 'meetingPoint'},
  ]);

  await postPlan('CAFÉ SOL');
  expect(await searchAfterIndexing('sol')).toHaveLength(1);
});

it.each([
  ['nobody joined', 'Alpha', () => ({attendees: []})],
  ['is approximate', 'Bravo', () => ({place: {isApproximate: true}})],
  ['is 1 km away', 'Charlie', () => ({place: {lat: MONTEVIDEO.lat + 0.01}})],
  ['has the first host', 'Delta', host => ({host})],
])('does not count a third plan that %s', async (_description, name, getFields) => {
  const {host} = await postPlan(name);
  await postPlan(name);
  await postPlan(name, getFields(host));

  expect(await searchAfterIndexing(name)).toEqual([]);
});

it('ignores the name that the app generates for an unnamed pin', async () => {
  for (let count = 0; count < 3; count++) await postPlan('Cerca de Pocitos');

  expect(await searchAfterIndexing('pocitos')).toEqual([]);
});

it.each([
  ['stops being public', 'Echo', endpoints.updatePlan, {audience: 'invite'}],
  ['is renamed', 'Foxtrot', endpoints.updatePlan, {place: {...MONTEVIDEO, name: 'Elsewhere'}}],
  ['loses its host to a deletion', 'Golf', endpoints.deleteAccount, undefined],
])(
  'withdraws a place when one of only three plans %s',
  async (_description, name, endpoint, body) => {
    const plans = [];
    for (let count = 0; count < 4; count++) plans.push(await postPlan(name));
    const resultCounts = [(await searchAfterIndexing(name)).length];

    for (const {host, params} of plans.slice(0, 2)) {
      await host.fetchBody(endpoint, {params, body});
      resultCounts.push((await searchAfterIndexing(name)).length);
    }

    expect(resultCounts).toEqual([1, 1, 0]);
  },
);
