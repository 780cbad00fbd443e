import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sessions add column cookie_hash text collate "C";
    create unique index sessions_cookie_index on sessions (cookie_hash)
      where cookie_hash is not null;

    create table revoked_tokens (
      token_hash text collate "C" primary key,
      user_id uuid references users on delete set null,
      expires_at timestamptz not null
    );
    create index revoked_tokens_user_index on revoked_tokens (user_id);
    create index revoked_tokens_expiry_index on revoked_tokens (expires_at);

    alter table code_challenges
      alter column email drop not null,
      add column client_key text not null default '',
      add column is_known_device boolean not null default false,
      add column form_values jsonb;
  `.execute(database);
}
