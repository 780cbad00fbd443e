import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {lockUsers} from '../../src/access/userLocks';
import type {Transaction} from '../../src/db/database';
import {createPipelinedQuery} from '../../src/db/pipeline';
import {defineStatement} from '../../src/db/statement';
import {runTransaction} from '../../src/db/transaction';
import {setUpTestServer, waitUntil} from '../support';

const server = setUpTestServer();
const UNIQUE_VIOLATION = {code: '23505'};

const insertNumber = defineStatement<{value: number}>(
  'insert_number',
  bind => sql`insert into numbers values (${bind('value')})`,
  {isPipelined: true},
);

async function findNumbers(database = server.database) {
  const {rows} = await sql<{value: number}>`select value from numbers order by 1`.execute(database);
  return rows.map(({value}) => value);
}

async function insertNumbers(transaction: Transaction, values: number[]) {
  for (const value of values) await insertNumber(transaction, {value});
}

beforeEach(() =>
  sql`create table if not exists numbers (value integer primary key); truncate numbers`.execute(
    server.database,
  ),
);

it('runs before the next statement, and is stored by the commit', async () => {
  const numbers = await runTransaction(server.database, async transaction => {
    await insertNumbers(transaction, [1, 2]);
    const earlierNumbers = await findNumbers(transaction);
    await insertNumbers(transaction, [3]);
    return earlierNumbers;
  });

  expect(numbers).toEqual([1, 2]);
  expect(await findNumbers()).toEqual([1, 2, 3]);
});

it.each([
  ['the commit', () => {}],
  ['the next statement', findNumbers],
])('rejects %s with its error, and stores nothing', async (_name, finishTransaction) => {
  const result = runTransaction(server.database, async transaction => {
    await insertNumbers(transaction, [1, 1, 2]);
    await finishTransaction(transaction);
  });

  await expect(result).rejects.toMatchObject(UNIQUE_VIOLATION);
  expect(await findNumbers()).toEqual([]);
});

it("keeps the callback's own error, and leaves the connection usable", async () => {
  const result = runTransaction(server.database, async transaction => {
    await insertNumbers(transaction, [1, 1]);
    throw new Error('Rolled back');
  });

  await expect(result).rejects.toThrow('Rolled back');
  await runTransaction(server.database, transaction => insertNumbers(transaction, [2]));
  expect(await findNumbers()).toEqual([2]);
});

it('waits for its result outside a transaction', async () => {
  await insertNumber(server.database, {value: 1});

  await expect(insertNumber(server.database, {value: 1})).rejects.toMatchObject(UNIQUE_VIOLATION);
});

it('repeats a transaction whose pipelined statement deadlocks', async () => {
  let attemptCount = 0;
  const lockUserIds = async (transaction: Transaction, [firstId, secondId]: string[]) => {
    await lockUsers(transaction, [firstId]);
    await findNumbers(transaction);
    attemptCount++;
    await waitUntil(() => attemptCount >= 2);
    await lockUsers(transaction, [secondId]);
  };
  const userIds = [randomUUID(), randomUUID()];

  await Promise.all(
    [userIds, userIds.toReversed()].map(ids =>
      runTransaction(server.database, transaction => lockUserIds(transaction, ids)),
    ),
  );

  expect(attemptCount).toBe(3);
});

it('runs the queries of one tick on one connection, and rejects only the one that fails', async () => {
  const runQuery = createPipelinedQuery(server.context.pool);
  const text = 'insert into numbers values ($1) returning pg_backend_pid() as pid';

  const outcomes = await Promise.allSettled(
    [1, 1, 2].map(value => runQuery({text, values: [value]})),
  );

  const [{value: firstResult}] = outcomes;
  expect(outcomes.slice(1)).toMatchObject([
    {reason: UNIQUE_VIOLATION},
    {value: {rows: firstResult.rows}},
  ]);
  expect(await findNumbers()).toEqual([1, 2]);
});
