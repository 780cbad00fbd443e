import {DAY_MS, endpoints} from '@nowish/contract';
import {sql} from 'kysely';
import pg from 'pg';
import {runTransaction} from '../../src/db/transaction';
import {createGroupWithMembers} from '../moderation/moderationRequests';
import {createTestPlan, createTestUsers, setUpTestServer} from '../support';
import {generatePlace, getParams, searchPins, searchPlans} from './planRequests';

const server = setUpTestServer();

/** Includes the session lookup and the rate limit. */
async function countRoundTrips(sendRequest: () => Promise<unknown>) {
  const querySpy = jest.spyOn(pg.Client.prototype, 'query');
  try {
    await sendRequest();
    // The event listener's own client sends heartbeats.
    return querySpy.mock.contexts.filter(client => 'release' in client).length;
  } finally {
    querySpy.mockRestore();
  }
}

it('makes 8 database round trips for a join and 7 for a leave', async () => {
  const [host, member] = await createTestUsers(server, 2);
  // A leave shortly before the start would also notify the host.
  const request = getParams(
    await createTestPlan(host, {startAt: server.clock.getTimestamp(DAY_MS)}),
  );

  expect(await countRoundTrips(() => member.fetchBody(endpoints.joinPlan, request))).toBe(8);
  expect(await countRoundTrips(() => member.fetchBody(endpoints.leavePlan, request))).toBe(7);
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

it('rolls back a first statement that shared the round trip of BEGIN', async () => {
  const [user] = await createTestUsers(server, 1);

  const transaction = runTransaction(server.database, async database => {
    await sql`update users set bio = 'Uncommitted'`.execute(database);
    throw new Error('Rolled back');
  });

  await expect(transaction).rejects.toThrow('Rolled back');
  expect((await user.fetchBody(endpoints.getCurrentUser)).bio).toBeNull();
});
