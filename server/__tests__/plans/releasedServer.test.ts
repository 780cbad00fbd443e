import {setUpTestServer} from '../support';

const server = setUpTestServer();

describe('on the migrated database, a server without audiences', () => {
  it('cannot read the blocks, which each of its plan queries does', async () => {
    await expect(
      server.context.pool.query('select block.blocked_id from blocks block'),
    ).rejects.toMatchObject({code: '42P01'});
  });

  it('cannot insert a plan, whose audience it would ignore', async () => {
    await expect(
      server.context.pool.query(`
        insert into plans (
          client_id, pitch, category, duration_min, place_name, lat, lng, geohash, time_zone,
          start_at, created_at, updated_at
        ) values (
          gen_random_uuid(), 'Dinner at my place', 'other', 120, 'Home', 0, 0, 's00000000', 'Etc/GMT',
          now(), now(), now()
        )`),
    ).rejects.toMatchObject({code: '23502', column: 'audience'});
  });
});
