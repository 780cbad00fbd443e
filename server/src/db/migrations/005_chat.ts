import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table messages (
      id uuid primary key default gen_random_uuid(),
      plan_id uuid not null references plans on delete cascade,
      sequence_number integer not null,
      message_type text not null check (message_type in ('user', 'system', 'removed')),
      system_event jsonb,
      sender_id uuid references users on delete set null,
      client_id uuid,
      text text,
      photo_media_id uuid references media on delete set null,
      sent_at timestamptz not null,
      unique (plan_id, sequence_number),
      unique (sender_id, plan_id, client_id)
    );
    create index messages_photo_index on messages (photo_media_id) where photo_media_id is not null;

    create table chat_states (
      plan_id uuid not null references plans on delete cascade,
      user_id uuid not null references users on delete cascade,
      last_read_sequence_number integer not null default 0,
      is_muted boolean not null default false,
      primary key (plan_id, user_id)
    );
    create index chat_states_user_index on chat_states (user_id);

    create table chat_history_versions (
      plan_id uuid primary key references plans on delete cascade,
      version integer not null default 1
    );
  `.execute(database);
}
