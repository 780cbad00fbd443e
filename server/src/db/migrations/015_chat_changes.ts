import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table plans
      add last_change_number integer not null default 0,
      add last_removal_change_number integer not null default 0;

    -- reply_to_message_id has no foreign key: the quote of an erased message shows as unavailable.
    alter table messages
      add reply_to_message_id uuid,
      add change_number integer not null default 0;
    create index messages_change_index on messages (plan_id, change_number) where change_number > 0;
    create index messages_conversation_index on messages (plan_id, sequence_number)
      where not (message_type = 'system' and sender_id is not null);

    alter table chat_states add version integer not null default 1;

    create table message_reactions (
      message_id uuid not null references messages on delete cascade,
      user_id uuid not null references users on delete cascade,
      emoji text not null,
      primary key (message_id, user_id)
    );
    create index message_reactions_user_index on message_reactions (user_id);

    create table deleted_messages (
      message_id uuid primary key references messages on delete cascade,
      text text,
      photo_media_id uuid references media on delete set null,
      deleted_at timestamptz not null
    );
    create index deleted_messages_retention_index on deleted_messages (deleted_at);
    create index deleted_messages_photo_index on deleted_messages (photo_media_id)
      where photo_media_id is not null;

    drop index media_owner_index;
    create index media_owner_index on media (owner_id, created_at);

    update users set bio = regexp_replace(bio, '\\n\\s*\\n', e'\\n\\n', 'g'), version = version + 1
    where bio ~ '\\n\\s+\\n';
  `.execute(database);
}
