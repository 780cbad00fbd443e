import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table user_search_terms (
      user_id uuid not null references users on delete cascade,
      min_query_length smallint not null,
      is_whole_name boolean not null generated always as (term = search_name) stored,
      term text collate "C" not null,
      search_name text collate "C" not null
    );
    -- Results are in index order, so a search reads one page however many names match.
    create index user_search_terms_index on user_search_terms (is_whole_name, term, user_id)
      include (min_query_length, search_name);
    create index user_search_terms_user_index on user_search_terms (user_id);
  `.execute(database);
}
