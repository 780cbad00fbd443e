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
      target_user_id uuid references users on delete set null,
      reason text not null,
      snapshot jsonb not null,
      created_at timestamptz not null,
      resolved_at timestamptz
    );
    create index reports_queue_index on reports (created_at, id) where resolved_at is null;
    create index reports_reporter_index on reports (reporter_id);
    create index reports_target_user_index on reports (target_user_id);

    create table moderation_log (
      id uuid primary key default gen_random_uuid(),
      action text not null,
      moderator_id uuid references users on delete set null,
      target_type text not null,
      target_user_id uuid references users on delete set null,
      created_at timestamptz not null
    );
    create index moderation_log_order_index on moderation_log (created_at, id);
  `.execute(database);
}
