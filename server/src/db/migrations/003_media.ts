import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table media (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid references users on delete set null,
      width integer not null,
      height integer not null,
      usage text check (usage in ('public', 'chat')),
      created_at timestamptz not null
    );
    create index media_owner_index on media (owner_id);

    alter table users add foreign key (photo_media_id) references media on delete set null;
    create index users_photo_index on users (photo_media_id) where photo_media_id is not null;
  `.execute(database);
}
