import {DAY_MS, endpoints} from '@nowish/contract';
import pg from 'pg';
import {createGroupWithMembers} from '../moderation/moderationRequests';
import {createTestPlan, createTestUsers, setUpTestServer} from '../support';
import {generatePlace, getParams, searchPins, searchPlans} from './planRequests';

const server = setUpTestServer();

/** Includes the session lookup and the rate limit, and no query that follows an unanswered one. */
async function countRoundTrips(sendRequest: () => Promise<unknown>) {
  const {query} = pg.Client.prototype;
  const latestQueries = new Map<pg.Client, unknown>();
  let roundTripCount = 0;
  const querySpy = jest.spyOn(pg.Client.prototype, 'query').mockImplementation(function (...args) {
    // The event listener has its own client.
    if ('release' in this && !latestQueries.get(this)) roundTripCount++;
    const result = query.apply(this, args);
    latestQueries.set(this, result);
    result?.then(() => latestQueries.get(this) === result && latestQueries.delete(this));
    return result;
  });
  try {
    await sendRequest();
    return roundTripCount;
  } finally {
    querySpy.mockRestore();
  }
}

it('makes 6 database round trips for a join or a leave', async () => {
  const [host, member] = await createTestUsers(server, 2);
  // A leave shortly before the start would also notify the host.
  const request = getParams(
    await createTestPlan(host, {startAt: server.clock.getTimestamp(DAY_MS)}),
  );

  expect(await countRoundTrips(() => member.fetchBody(endpoints.joinPlan, request))).toBe(6);
  expect(await countRoundTrips(() => member.fetchBody(endpoints.leavePlan, request))).toBe(6);
});

it.each([searchPlans, searchPins])(
  'reads a plan once for all outsiders and once for all group members in %p',
  async search => {
    const [host, ...viewers] = await createTestUsers(server, 5);
    const {id: groupId} = await createGroupWithMembers(host, viewers.slice(2));
    const place = generatePlace();
    await createTestPlan(host, {groupId, audience: 'approval', place});
    const counts: number[] = [];

    for (const viewer of viewers) counts.push(await countRoundTrips(() => search(viewer, place)));

    expect(counts).toEqual([3, 2, 3, 2]);
  },
);
