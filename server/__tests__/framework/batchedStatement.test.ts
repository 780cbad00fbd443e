import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {sql} from 'kysely';
import {defineBatchedStatement, MAX_OPEN_DURATION_MS} from '../../src/db/batchedStatement';
import {createDatabase} from '../../src/db/database';
import {createPool} from '../../src/db/pool';
import {setUpTestServer} from '../support';

const server = setUpTestServer();
const selectValue = defineBatchedStatement<{value: number}, {value: number; batchId: string}>(
  'select_test_value',
  {parameterTypes: {value: 'integer'}, maxBatchSize: 10},
  bind => sql`select ${bind('value')} as value, txid_current() as batch_id`,
);

afterEach(() => jest.restoreAllMocks());

/** Makes one call at each of `timesMs` while the pool is exhausted, and returns each one's batch. */
async function getBatchIndexes(timesMs: number[]) {
  const pool = createPool(server.environment.DATABASE_URL, {max: 1});
  const database = createDatabase(pool);
  const client = await pool.connect();
  const results = [];
  for (const [value, timeMs] of timesMs.entries()) {
    jest.spyOn(performance, 'now').mockReturnValue(timeMs);
    results.push(selectValue(database, {value}));
    await yieldToEventLoop();
  }
  client.release();
  const rows = (await Promise.all(results)).flat();
  await pool.end();

  expect(rows.map(row => row.value)).toEqual([...timesMs.keys()]);
  const batchIds = [...new Set(rows.map(row => row.batchId))];
  return rows.map(row => batchIds.indexOf(row.batchId));
}

it('adds calls to a batch that waits for a connection, in sizes that grow to maxBatchSize', async () => {
  const expectedIndexes = [2, 4, 6, 8, 10, 10, 1].flatMap((size, index) => Array(size).fill(index));

  expect(await getBatchIndexes([...expectedIndexes.keys()])).toEqual(expectedIndexes);
});

it('opens another batch once one has waited for MAX_OPEN_DURATION_MS', async () => {
  expect(await getBatchIndexes([0, MAX_OPEN_DURATION_MS])).toEqual([0, 1]);
});
