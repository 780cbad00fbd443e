import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- rsvps_user_state_index replaces it.
    drop index rsvps_user_index;
  `.execute(database);
}
