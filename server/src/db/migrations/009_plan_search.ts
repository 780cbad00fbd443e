import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Orders the plans of a cell as the feed does. The position is a key, so that a scan skips the
    -- plans outside its bounding box without reading their rows.
    create index plans_live_cell_index on plans (left(geohash, 3), start_at, id, lat, lng)
      where is_live;
  `.execute(database);
}
