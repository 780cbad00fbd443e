import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text unique,
      display_name text,
      photo_media_id uuid,
      is_hidden_from_people boolean not null default false,
      is_moderator boolean not null default false,
      suspended_at timestamptz,
      deletion_requested_at timestamptz,
      bio text,
      language text not null default 'en',
      hour_cycle text not null default 'h23',
      -- Not a foreign key, so that the bundled city index can be replaced as a whole.
      city_id integer,
      last_lat double precision,
      last_lng double precision,
      last_location_at timestamptz,
      notification_settings jsonb not null default
        '{"planJoined": true, "chatMessage": true, "planChanged": true, "planReminder": true, "email": true}',
      version integer not null default 0,
      created_at timestamptz not null,
      check ((email is null) = (deletion_requested_at is not null))
    );
    -- A page of plans looks up some 170 attendees, and a hash lookup reads one index page.
    create index users_id_hash_index on users using hash (id);
    create index users_deletion_index on users (deletion_requested_at)
      where deletion_requested_at is not null;

    create table nearby_alerts (
      user_id uuid primary key references users on delete cascade,
      categories text[] not null,
      radius_km double precision not null,
      lat double precision,
      lng double precision,
      geohash text collate "C",
      time_zone text
    );
    create index nearby_alerts_geohash_index on nearby_alerts (geohash);

    create table code_challenges (
      id uuid primary key,
      email text not null,
      purpose text not null check (purpose in ('signUp', 'signIn', 'deleteAccount')),
      code_hash text not null,
      failure_count integer not null default 0,
      expires_at timestamptz not null
    );
    create index code_challenges_email_index on code_challenges (email);

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      refresh_generation integer not null default 0,
      push_token text,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index sessions_user_index on sessions (user_id);
    create index sessions_expiry_index on sessions (expires_at);

    create table access_tokens (
      token_hash text collate "C" primary key,
      session_id uuid not null references sessions on delete cascade,
      expires_at timestamptz not null
    );
    create index access_tokens_session_index on access_tokens (session_id);
    create index access_tokens_expiry_index on access_tokens (expires_at);

    create table refresh_tokens (
      token_hash text collate "C" primary key,
      session_id uuid not null references sessions on delete cascade,
      generation integer not null,
      expires_at timestamptz not null
    );
    create index refresh_tokens_session_index on refresh_tokens (session_id);
    create index refresh_tokens_expiry_index on refresh_tokens (expires_at);

    -- rate-limiter-flexible defines the columns. No counter lasts over an hour, so none needs WAL.
    create unlogged table rate_limits (
      key varchar(255) collate "C" primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}
