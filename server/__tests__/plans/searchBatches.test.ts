import {endpoints, nearbyPlansQuerySchema} from '@nowish/contract';
import fc from 'fast-check';
import {listNearbyPlans, listPlanPins} from '../../src/modules/plans/search';
import {createTestPlan, createTestUsers, setUpTestServer, type TestUser} from '../support';
import {generatePlace, getParams} from './planRequests';

const server = setUpTestServer();

// HTTP requests may arrive in separate turns of the event loop. These calls always share a batch.
async function runSearch(search, user: TestUser, {lat, lng}, query = {}) {
  const context = {...server.context, now: server.clock.now(), userId: user.id};
  const body = await search(
    context,
    nearbyPlansQuerySchema.parse({lat: String(lat), lng: String(lng), ...query}),
  );
  return JSON.parse(body.toString());
}

describe.each([
  ['plans', listNearbyPlans],
  ['pins', listPlanPins],
])('simultaneous searches for %s', (_name, search) => {
  it('give each viewer the result of a search on its own', async () => {
    const users = await createTestUsers(server, 5);
    const [host, hiddenAttendee, blocker, subscriber] = users;
    const places = [generatePlace(), generatePlace(), generatePlace()];
    const attendees = [hiddenAttendee];
    await createTestPlan(host, {place: places[0], attendees, category: 'sports'});
    await createTestPlan(blocker, {place: places[1]});
    const fullPlan = await createTestPlan(host, {place: places[0], attendees, capacity: 2});
    await hiddenAttendee.fetchBody(endpoints.updateCurrentUser, {body: {isHiddenFromPeople: true}});
    await blocker.fetchBody(endpoints.blockUser, {params: {userId: hiddenAttendee.id}});
    await subscriber.fetchBody(endpoints.createCapacityAlert, getParams(fullPlan));
    const callArbitrary = fc.tuple(
      fc.constantFrom(...users),
      fc.constantFrom(places[0], ...places),
      fc.constantFrom({}, {includeFull: 'true'}, {category: 'sports'}, {limit: '1'}),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(callArbitrary, {minLength: 2, maxLength: 12}), async calls => {
        const expectedResults = [];
        for (const call of calls) expectedResults.push(await runSearch(search, ...call));

        expect(await Promise.all(calls.map(call => runSearch(search, ...call)))).toEqual(
          expectedResults,
        );
      }),
      {seed: 1, numRuns: 40, endOnFailure: true},
    );
  });

  it('accept the earliest and latest valid timestamps', async () => {
    const [host] = await createTestUsers(server, 1);
    const {id, place} = await createTestPlan(host, {place: generatePlace()});
    const queries = [
      {},
      {startsFrom: '1970-01-01T00:00:00Z'},
      {startsBefore: '9999-12-31T23:59:59-14:00'},
    ];

    const results = await Promise.all(queries.map(query => runSearch(search, host, place, query)));

    expect(results).toMatchObject(queries.map(() => ({items: [{id}]})));
  });
});
