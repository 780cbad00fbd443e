import {randomUUID} from 'node:crypto';
import {endpoints} from '@nowish/contract';
import {sql} from 'kysely';
import type pg from 'pg';
import {createTemporaryDatabase} from '../../../dev/launcher/databaseUrl';
import {createDatabase, type Database} from '../../src/db/database';
import {migrateSchema} from '../../src/migrateDatabase';
import {createMigrator} from '../../src/db/migrator';
import {createPool} from '../../src/db/pool';
import {setUpTestServer, startTestInstance, TestUser, waitForBlockedBackend} from '../support';

const server = setUpTestServer();
const [hostId, guestId] = [randomUUID(), randomUUID()];

let databaseUrl: string;
let pool: pg.Pool;
let database: Database;

async function insertReleasedRows() {
  const now = sql`${server.clock.now()}::timestamptz`;
  await sql`
    with new_city as (
      insert into cities values (1, 'Montevideo', null, 'UY', -34.9, -56.2, '6cb134', 'America/Montevideo', 1)
    ), new_users as (
      insert into users (id, email, display_name, created_at)
      values (${hostId}, 'host@example.com', 'Host', ${now}), (${guestId}, 'guest@example.com', 'Guest', ${now})
    ), new_plans as (
      insert into plans (
        pitch, start_at, is_live, cancelled_at, host_id, client_id, duration_min, going_count,
        category, lat, lng, geohash, place_name, time_zone, created_at, updated_at
      )
      select *, ${hostId}, gen_random_uuid(), 60, 2,
        'coffee', -34.9, -56.2, '6cb134', 'Café', 'America/Montevideo', ${now}, ${now}
      from (values
        ('Cancelled', ${now} + interval '2 days', false, ${now}),
        ('Live', ${now} + interval '1 day', true, null),
        ('Ended', ${now} - interval '1 day', false, null)
      ) plan
      returning id
    )
    insert into rsvps (plan_id, user_id, plan_version, state, changed_at)
    select *, 'going', ${now} from new_plans, unnest(${[hostId, guestId]}::uuid[]) with ordinality
  `.execute(database);
}

function readTables() {
  return Promise.all(
    (['cities', 'users', 'plans', 'rsvps'] as const).map(tableName =>
      database
        .selectFrom(tableName)
        .selectAll()
        .orderBy(sql`1, 2`)
        .execute(),
    ),
  );
}

beforeEach(async () => {
  // The global teardown drops every database with this prefix.
  databaseUrl = await createTemporaryDatabase(process.env.TEST_DATABASE_PREFIX!);
  pool = createPool(databaseUrl);
  database = createDatabase(pool);
  const {error} = await createMigrator(database).migrateTo('008_people');
  if (error) throw error as Error;
  await insertReleasedRows();
});

afterEach(() => pool.end());

it('does not deadlock with a transaction that reads RSVPs and then writes, as a join does', async () => {
  let migration: Promise<unknown> | undefined;

  await database.transaction().execute(async transaction => {
    await transaction.selectFrom('rsvps').selectAll().execute();
    migration = migrateSchema(pool).catch((error: unknown) => error);
    await waitForBlockedBackend(database);
    await transaction.updateTable('plans').set({goingCount: 2}).execute();
    await transaction.updateTable('rsvps').set({state: 'going'}).execute();
  });

  expect(await migration).toBeUndefined();
});

it('retains and serves the rows that were stored under 008_people', async () => {
  const storedRows = await readTables();

  await migrateSchema(pool);

  expect(await readTables()).toMatchObject(storedRows);
  const instance = await startTestInstance(server, {environment: {DATABASE_URL: databaseUrl}});
  try {
    const guest = new TestUser(instance, guestId, 'guest@example.com');
    expect((await guest.fetchBody(endpoints.listOwnPlans)).items).toMatchObject(
      ['Cancelled', 'Live', 'Ended'].map(pitch => ({
        pitch,
        attendees: [{id: hostId}, {id: guestId}],
      })),
    );
    expect(await guest.fetchBody(endpoints.getProfile, {params: {userId: hostId}})).toMatchObject({
      hostedCount: 1,
      sharedPlanCount: 1,
      upcomingPlans: [{pitch: 'Live'}],
    });
    expect(await guest.fetchBody(endpoints.listCountries)).toEqual({
      items: [{code: 'UY', name: 'Uruguay'}],
    });
  } finally {
    await instance.close();
  }
});
