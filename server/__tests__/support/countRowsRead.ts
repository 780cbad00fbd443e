import {sql} from 'kysely';
import type {Transaction} from '../../src/db/database';
import type {TestServer} from './testServer';

/** Counts the rows and index entries of `tableNames` that the statements of `runQueries` read. */
export async function countRowsRead(
  server: TestServer,
  tableNames: string[],
  runQueries: (transaction: Transaction) => Promise<unknown>,
) {
  const counterQuery = sql<{rowCount: number}>`
    select sum(pg_stat_get_xact_tuples_returned(relation_id))::integer as row_count from (
      select unnest(${tableNames}::regclass[])::oid as relation_id
      union all
      select indexrelid from pg_index where indrelid = any(${tableNames}::regclass[])
    ) relations`;
  await sql`analyze ${sql.join(tableNames.map(name => sql.table(name)))}`.execute(server.database);
  return server.database.transaction().execute(async transaction => {
    // The counters include earlier transactions whose statistics are not flushed yet.
    const readCounter = async () => (await counterQuery.execute(transaction)).rows[0].rowCount;
    const initialCount = await readCounter();
    await runQueries(transaction);
    return (await readCounter()) - initialCount;
  });
}
