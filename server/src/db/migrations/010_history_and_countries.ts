import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- loadPlaceIndex refreshes it.
    create materialized view countries as select distinct country_code as code from cities;

    -- These let a query sort and count a user's past plans without reading either table.
    -- The predicate keeps the index out of every write to a live plan.
    create index plans_past_index on plans (id) include (host_id, start_at, end_at, cancelled_at)
      where not is_live;

    -- Dropping an index blocks reads until the commit, so its replacement is built first.
    create index rsvps_user_state_index on rsvps (user_id, plan_id) include (state);
    drop index rsvps_user_index;
  `.execute(database);
}
