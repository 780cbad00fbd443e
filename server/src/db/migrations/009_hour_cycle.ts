import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users add column hour_cycle text not null default 'h23';
  `.execute(database);
}
