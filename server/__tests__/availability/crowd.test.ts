import {CATEGORIES, HOUR_MS} from '@nowish/contract';
import {sql} from 'kysely';
import {getAvailabilityCell} from '../../src/modules/availability/counts';
import {
  beginAvailabilityChange,
  claimMatches,
  selectUnmatchedUserIds,
  upsertAvailability,
} from '../../src/modules/availability/queries';
import {createTestUser, MONTEVIDEO, setUpTestServer} from '../support';
import {countRowsRead} from '../support/countRowsRead';
import {getCounts, setAvailability} from './availabilityRequests';

const server = setUpTestServer();
const CROWD_SIZE = 2000;
const CELL = getAvailabilityCell(MONTEVIDEO);

beforeAll(() =>
  sql`
    with new_users as (
      insert into users (email, display_name, created_at)
      select number || '@example.com', 'Ava', now() from generate_series(1, ${CROWD_SIZE}) number
      returning id
    )
    insert into availabilities
    select id, '{coffee}', ${CELL.lat}, ${CELL.lng}, ${server.clock.getTimestamp(HOUR_MS)}, true
    from new_users`.execute(server.database),
);

it('writes one notification when a user joins a crowd of 2,000', async () => {
  const user = await createTestUser(server);

  await setAvailability(user);

  expect(await getCounts(user)).toMatchObject({totalCount: CROWD_SIZE});
  expect(await server.database.selectFrom('notifications').select('userId').execute()).toEqual([
    {userId: user.id},
  ]);
});

it('stores a newcomer and their match in one transaction', async () => {
  const user = await createTestUser(server);

  await setAvailability(user);

  const {rows} = await sql`
    select is_matched, users.xmin = notifications.xmin as is_same_transaction
    from users
    join availabilities on availabilities.user_id = users.id
    join notifications on notifications.user_id = users.id
    where users.id = ${user.id}`.execute(server.database);
  expect(rows).toEqual([{isMatched: true, isSameTransaction: true}]);
});

it('reads under 20 of their rows to store, count and match', async () => {
  const {id: userId} = await createTestUser(server);
  const now = server.clock.now();
  const endsAt = new Date(server.clock.getTimestamp(HOUR_MS));
  const availability = {...CELL, userId, categories: [...CATEGORIES], endsAt, now};

  const rowCount = await countRowsRead(server, ['availabilities'], async database => {
    const [{countRows}] = await beginAvailabilityChange(database, availability);
    expect(countRows).not.toEqual([]);
    await upsertAvailability(database, availability);
    await selectUnmatchedUserIds(database, availability);
    expect(await claimMatches(database, availability)).toMatchObject([{userId}]);
  });

  expect(rowCount).toBeLessThan(20);
});
