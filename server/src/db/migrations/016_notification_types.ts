import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table notifications
      drop constraint notifications_collapse_key,
      alter plan_id drop not null,
      alter plan_start_at drop not null,
      alter collapse_id drop expression,
      add group_id uuid references groups on delete cascade,
      add variant text,
      add published_status text not null default 'active',
      add alerted_at timestamptz,
      add repeat_count integer not null default 1,
      add is_throttled boolean not null default false;
    update notifications set
      alerted_at = created_at,
      collapse_id = md5(concat(type, plan_id, nullif(collapse_id, plan_id)))::uuid;
    alter table notifications
      alter alerted_at set not null,
      add constraint notifications_collapse_key
        unique nulls not distinct (plan_id, user_id, collapse_id);
    create index notifications_group_index on notifications (group_id) where group_id is not null;
    create index notifications_unread_index on notifications (user_id)
      where read_at is null and type <> 'chat_message';
    create index notifications_deferred_index on notifications (alerted_at)
      where is_throttled and type <> 'chat_message';

    alter table rsvps add is_confirmation_mailed boolean not null default false;

    create table chat_notification_delays (
      plan_id uuid primary key references plans on delete cascade,
      ends_at timestamptz not null
    );

    create table availability_periods (
      user_id uuid primary key references users on delete cascade,
      started_at timestamptz not null,
      ends_at timestamptz not null
    );
    create index availability_periods_expiry_index on availability_periods (ends_at);

    create table availabilities (
      user_id uuid primary key references users on delete cascade,
      categories text[] not null,
      lat double precision not null,
      lng double precision not null,
      ends_at timestamptz not null,
      is_matched boolean not null
    );
    create index availabilities_cell_index on availabilities (lat, lng, ends_at);
    create index availabilities_unmatched_index on availabilities (lat) where not is_matched;
    create index availabilities_expiry_index on availabilities (ends_at);

    create table availability_counts (
      lat double precision not null,
      lng double precision not null,
      categories text[] not null,
      user_count integer not null,
      primary key (lat, lng, categories)
    ) with (fillfactor = 50);

    create function update_availability_counts() returns trigger language plpgsql as $$
    begin
      -- The order prevents a deadlock between two users who make opposite changes.
      insert into availability_counts as stored
      select lat, lng, categories, sum(delta)
      from (values (old.lat, old.lng, old.categories, -1), (new.lat, new.lng, new.categories, 1))
        as change (lat, lng, categories, delta)
      where lat is not null
      group by lat, lng, categories order by lat, lng, categories
      on conflict (lat, lng, categories)
        do update set user_count = stored.user_count + excluded.user_count;
      delete from availability_counts
      where (lat, lng, categories, user_count) = (old.lat, old.lng, old.categories, 0);
      return null;
    end $$;
    create trigger availabilities_count_trigger
      after insert or delete or update of lat, lng, categories on availabilities
      for each row execute function update_availability_counts();
  `.execute(database);
}
