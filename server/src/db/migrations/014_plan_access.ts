import {sql, type Kysely, type RawBuilder} from 'kysely';

/** A coordinate of a public plan, or that of its geohash-6 cell's centre: 15 bits on each axis. */
function buildSearchCoordinate(column: string, rangeDegrees: number): RawBuilder<number> {
  const cellDegrees = sql`${sql.lit(rangeDegrees / 2 ** 15)}::float8`;
  return sql`case
    when audience = 'public' then ${sql.ref(column)}
    else (greatest(ceil(${sql.ref(column)} / ${cellDegrees}), 1 - 2 ^ 14) - 0.5) * ${cellDegrees}
  end`;
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A server without audiences would show every plan to everyone. All of its access checks read
    -- this table by its old name, so they fail.
    alter table blocks rename to user_blocks;
    -- Its list of recent people reads no blocks, so it must also be unable to authenticate anyone.
    alter table access_tokens rename token_hash to access_token_hash;

    create table groups (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      owner_id uuid not null references users,
      client_id uuid not null,
      source_plan_id uuid unique references plans on delete set null,
      version integer not null default 0,
      created_at timestamptz not null
    );
    create index groups_owner_index on groups (owner_id);

    create table group_members (
      group_id uuid not null references groups on delete cascade,
      user_id uuid not null references users on delete cascade,
      join_order integer generated always as identity,
      is_muted boolean not null default false,
      joined_at timestamptz not null,
      primary key (group_id, user_id)
    );
    create index group_members_user_index on group_members (user_id, group_id);

    create table group_removals (
      group_id uuid not null references groups on delete cascade,
      user_id uuid not null references users on delete cascade,
      blocker_id uuid references users on delete set null,
      primary key (group_id, user_id)
    );
    create index group_removals_user_index on group_removals (user_id);
    create index group_removals_blocker_index on group_removals (blocker_id);

    alter table plans
      add audience text not null default 'public' check (audience in ('public', 'approval', 'invite')),
      add area_name text not null default '',
      add details text,
      add minimum_count integer,
      add minimum_warning_at timestamptz,
      add max_guest_count integer not null default 0,
      add is_weekly boolean not null default false,
      add series_start_at timestamptz,
      add empty_plan_count integer not null default 0,
      add was_joined boolean not null default false,
      add has_successor boolean not null default false,
      add previous_plan_id uuid references plans on delete set null,
      add group_id uuid references groups on delete set null,
      add is_group_invitation_sent boolean not null default false,
      add pinned_message_id uuid references messages on delete set null;
    -- A server without audiences would ignore the field of a new plan, and store it as public.
    alter table plans alter audience drop default;
    drop index plans_live_cell_index;
    alter table plans
      add search_lat double precision not null
        generated always as (${buildSearchCoordinate('lat', 180)}) stored,
      add search_lng double precision not null
        generated always as (${buildSearchCoordinate('lng', 360)}) stored;
    update plans set was_joined = true
    where is_live and exists (select from rsvps where plan_id = plans.id and user_id <> host_id);
    create index plans_live_cell_index
      on plans (left(geohash, 3), start_at, id, search_lat, search_lng) where is_live;
    create unique index plans_previous_index on plans (previous_plan_id)
      where previous_plan_id is not null;
    create index plans_group_index on plans (group_id, start_at) where group_id is not null;
    create index plans_pinned_message_index on plans (pinned_message_id)
      where pinned_message_id is not null;
    create index plans_minimum_warning_index on plans (minimum_warning_at)
      where minimum_warning_at is not null;
    create index plans_series_end_index on plans (start_at) where is_weekly and not has_successor;

    alter table rsvps
      add guest_count integer not null default 0,
      add has_joined boolean not null default true,
      add is_removed_by_block boolean not null default false,
      add link_joined_at timestamptz,
      add constraint rsvps_guest_count_check check (guest_count = 0 or guest_count > 0 and state = 'going');
    -- A block and the removals that it causes have the same timestamp.
    update rsvps set is_removed_by_block = true
    from plans, user_blocks
    where state = 'removed' and plans.id = plan_id
      and (blocker_id, blocked_id, user_blocks.created_at) = (host_id, user_id, changed_at);

    create table join_requests (
      id uuid primary key default gen_random_uuid(),
      plan_id uuid not null references plans on delete cascade,
      user_id uuid not null references users on delete cascade,
      note text,
      guest_count integer not null,
      created_at timestamptz(3) not null,
      closed_at timestamptz
    );
    create unique index join_requests_pending_index on join_requests (plan_id, user_id)
      where closed_at is null;
    create index join_requests_plan_index on join_requests (plan_id);
    create index join_requests_user_index on join_requests (user_id, plan_id);

    create table plan_invitees (
      plan_id uuid not null references plans on delete cascade,
      user_id uuid not null references users on delete cascade,
      missed_count integer not null default 0,
      is_stopped boolean not null default false,
      primary key (plan_id, user_id)
    );
    create index plan_invitees_user_index on plan_invitees (user_id, plan_id);

    create table invitation_links (
      token text collate "C" primary key,
      plan_id uuid unique references plans on delete cascade,
      group_id uuid unique references groups on delete cascade,
      created_at timestamptz not null,
      check ((plan_id is null) <> (group_id is null))
    );

    -- The holders follow a link to the next plan of its series, and are deleted with it.
    create table link_holders (
      plan_id uuid not null references invitation_links (plan_id) on update cascade on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (plan_id, user_id)
    );
    create index link_holders_user_index on link_holders (user_id, plan_id);
  `.execute(database);
}
