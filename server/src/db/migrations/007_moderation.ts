import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table blocks (
      blocker_id uuid not null references users on delete cascade,
      blocked_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (blocker_id, blocked_id),
      check (blocker_id <> blocked_id)
    );
    create index blocks_blocked_index on blocks (blocked_id, blocker_id);

    create table reports (
      id uuid primary key default gen_random_uuid(),
      reporter_id uuid references users on delete set null,
      target_type text not null check (target_type in ('user', 'plan', 'message')),
      target_id uuid not null,
      target_user_id uuid references users on delete cascade,
      reason text not null,
      snapshot jsonb not null,
      media_ids uuid[] not null default '{}',
      created_at timestamptz not null,
      resolved_at timestamptz
    );
    create index reports_queue_index on reports (created_at, id) where resolved_at is null;
    create unique index reports_open_target_index on reports (target_id, reporter_id, md5(reason))
      where resolved_at is null;
    create index reports_media_index on reports using gin (media_ids);
    create index reports_reporter_index on reports (reporter_id);
    create index reports_target_user_index on reports (target_user_id);

    create table moderation_log (
      id uuid primary key default gen_random_uuid(),
      sequence_number integer generated always as identity unique,
      action text not null,
      moderator_id uuid references users on delete set null,
      target_type text not null,
      target_user_id uuid references users on delete set null,
      created_at timestamptz not null
    );
    create index moderation_log_moderator_index on moderation_log (moderator_id);
    create index moderation_log_target_user_index on moderation_log (target_user_id);
  `.execute(database);
}
