import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table plans (
      id uuid primary key default gen_random_uuid(),
      lat double precision not null,
      lng double precision not null,
      start_at timestamptz(3) not null,
      end_at timestamptz not null generated always as (
        (start_at at time zone 'UTC' + duration_min * interval '1 minute') at time zone 'UTC'
      ) stored,
      duration_min integer not null,
      going_count integer not null default 0,
      category text not null check (category in ('coffee', 'nightlife', 'sports', 'other')),
      geohash text collate "C" not null,
      host_id uuid references users on delete set null,
      client_id uuid not null,
      pitch text not null,
      place_name text not null,
      is_approximate boolean not null default false,
      time_zone text not null,
      capacity integer,
      cover_media_id uuid references media on delete set null,
      is_live boolean not null default true,
      version integer not null default 0,
      calendar_sequence integer not null default 0,
      last_sequence_number integer not null default 0,
      cancelled_at timestamptz,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      unique (host_id, client_id),
      constraint plans_going_count_check check (going_count >= 0 and going_count <= capacity),
      constraint plans_cancelled_check check (cancelled_at is null or not is_live)
    ) with (fillfactor = 90);
    -- No index contains going_count, so that a join or a leave is a heap-only update.
    create index plans_live_geohash_index on plans (geohash, start_at) where is_live;
    create index plans_live_id_index on plans (id) where is_live;
    create index plans_live_host_index on plans (host_id) where is_live;
    create index plans_live_start_index on plans (start_at) where is_live;
    create index plans_cover_index on plans (cover_media_id) where cover_media_id is not null;

    create table rsvps (
      plan_id uuid not null references plans on delete cascade,
      user_id uuid not null references users on delete cascade,
      plan_version integer not null,
      state text not null check (state in ('going', 'left', 'removed')),
      arrival_status text check (arrival_status in ('on_my_way', 'running_late', 'arrived')),
      changed_at timestamptz not null,
      primary key (plan_id, user_id)
    );
    create index rsvps_join_order_index on rsvps (plan_id, plan_version, user_id)
      where state = 'going';
    create index rsvps_user_index on rsvps (user_id, plan_id);

    create table capacity_alerts (
      plan_id uuid not null references plans on delete cascade,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (plan_id, user_id)
    );
    create index capacity_alerts_user_index on capacity_alerts (user_id);
  `.execute(database);
}
