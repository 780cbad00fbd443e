import type pg from 'pg';
import {createTemporaryDatabase} from '../../../dev/launcher/databaseUrl';
import {createDatabase} from '../../src/db/database';
import {applyMigrations, createMigrator} from '../../src/db/migrator';
import {createPool} from '../../src/db/pool';

const RELEASED_PLAN_INSERT = `
  insert into plans (
    host_id, client_id, pitch, category, duration_min, place_name, lat, lng, geohash, time_zone,
    start_at, created_at, updated_at
  )
  select id, gen_random_uuid(), 'Dinner at my place', 'other', 120, 'Home', 1, 2, 's01', 'Etc/GMT',
    now(), now(), now()
  from users where email = 'host'`;

// The host blocked both users, but had removed one of them before.
const RELEASED_ROWS = `
  insert into users (email, created_at) select unnest(array['host', 'blocked', 'removed']), now();
  ${RELEASED_PLAN_INSERT};
  insert into blocks select host_id, users.id, now() from plans, users where email <> 'host';
  insert into rsvps (plan_id, user_id, plan_version, state, changed_at)
  select plans.id, users.id, 1, 'removed', now() - (email = 'removed')::integer * interval '1 minute'
  from plans, users where email <> 'host'`;

let pool: pg.Pool;

beforeAll(async () => {
  // The global teardown drops every database with this prefix.
  pool = createPool(await createTemporaryDatabase(process.env.TEST_DATABASE_PREFIX!));
  const database = createDatabase(pool);
  await createMigrator(database).migrateTo('012_drop_rsvp_user_index');
  await pool.query(RELEASED_ROWS);
  await applyMigrations(database);
});

afterAll(() => pool.end());

it('makes a stored plan public, and searchable at its exact place', async () => {
  const {rows} = await pool.query('select audience, search_lat, search_lng, was_joined from plans');

  expect(rows).toEqual([{audience: 'public', search_lat: 1, search_lng: 2, was_joined: true}]);
});

it('marks only the stored removal that a block caused', async () => {
  const {rows} = await pool.query(
    'select email from rsvps join users on users.id = user_id where is_removed_by_block',
  );

  expect(rows).toEqual([{email: 'blocked'}]);
});

describe('a server without audiences', () => {
  it('cannot read the blocks, as each of its access checks does', async () => {
    await expect(pool.query('select from blocks')).rejects.toMatchObject({code: '42P01'});
  });

  it('cannot look up an access token', async () => {
    await expect(pool.query('select token_hash from access_tokens')).rejects.toMatchObject({
      code: '42703',
    });
  });

  it('cannot insert a plan, whose audience it would ignore', async () => {
    await expect(pool.query(RELEASED_PLAN_INSERT)).rejects.toMatchObject({
      code: '23502',
      column: 'audience',
    });
  });
});
