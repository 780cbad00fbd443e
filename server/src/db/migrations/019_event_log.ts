import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A row without a payload is a listener's checkpoint.
    create unlogged table event_log (
      transaction_id xid8 not null default pg_current_xact_id(),
      published_at timestamptz not null default clock_timestamp(),
      payload text
    );

    -- NOTIFY drops a transaction's repeated payloads, so each delivered payload is unique.
    create function publish_event(event text) returns void language plpgsql as $$
    declare
      event_payload text := format('[%s,%s]', pg_current_xact_id(), event);
    begin
      insert into event_log (payload) values (event_payload);
      perform pg_notify('nowish_events', event_payload);
    end $$;
  `.execute(database);
}
