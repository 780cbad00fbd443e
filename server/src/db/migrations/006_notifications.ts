import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      type text not null,
      plan_id uuid not null references plans on delete cascade,
      actor_id uuid references users on delete cascade,
      created_at timestamptz not null,
      acknowledged_at timestamptz,
      read_at timestamptz,
      mail_due_at timestamptz
    );
    create index notifications_user_index on notifications (user_id, created_at, id);
    create index notifications_actor_index on notifications (actor_id) where actor_id is not null;
    create index notifications_mail_index on notifications (mail_due_at)
      where mail_due_at is not null;
    create unique index notifications_chat_index on notifications (user_id, plan_id)
      where type = 'chat_message';
  `.execute(database);
}
