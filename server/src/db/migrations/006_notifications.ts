import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      type text not null,
      plan_id uuid not null references plans on delete cascade,
      actor_id uuid references users on delete cascade,
      collapse_id uuid not null generated always as (
        case when type in ('plan_joined', 'attendee_left') then actor_id else plan_id end
      ) stored,
      message_sequence_number integer,
      plan_start_at timestamptz not null,
      created_at timestamptz not null,
      acknowledged_at timestamptz,
      read_at timestamptz,
      mail_due_at timestamptz,
      next_mail_allowed_at timestamptz,
      constraint notifications_collapse_key unique (plan_id, user_id, type, collapse_id)
    );
    create index notifications_user_index on notifications (user_id, created_at, id);
    create index notifications_retention_index on notifications (created_at);
    create index notifications_actor_index on notifications (actor_id) where actor_id is not null;
    create index notifications_mail_index on notifications ((type = 'nearby_plan'), mail_due_at)
      where mail_due_at is not null;

    create table chat_notification_outbox (
      plan_id uuid not null references plans on delete cascade,
      first_sequence_number integer not null,
      primary key (plan_id, first_sequence_number)
    );
  `.execute(database);
}
