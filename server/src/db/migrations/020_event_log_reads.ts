import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    truncate event_log;
    alter table event_log add id bigint generated always as identity;
    create index event_log_transaction_index on event_log (transaction_id);

    -- A NOTIFY here would hold a global lock during the commit's flush, which prevents group commit.
    create or replace function publish_event(event text) returns void language plpgsql as $$
    begin
      insert into event_log (payload) values (event);
    end $$;
  `.execute(database);
}
