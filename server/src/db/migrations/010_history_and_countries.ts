import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- loadPlaceIndex refreshes it.
    create materialized view countries as select distinct country_code as code from cities;

    -- Lets a query sort and count a user's past plans without reading the table.
    -- The predicate keeps the index out of every write to a live plan.
    create index plans_past_index on plans (id) include (host_id, start_at, end_at, cancelled_at)
      where not is_live;
  `.execute(database);
}
