import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Lets a query read a user's RSVPs without reading the table.
    create index rsvps_user_state_index on rsvps (user_id, plan_id) include (state);
  `.execute(database);
}
