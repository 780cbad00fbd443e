import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../db/database';
import type {Tables} from '../db/tables';

const BATCH_SIZE = 1000;

/** Repeats an UPDATE or a DELETE until a batch is partial, so that no backlog hits the timeout. */
export async function processInBatches(
  database: Database,
  buildSql: (batchSize: number) => RawBuilder<unknown>,
): Promise<void> {
  let rowCount: number;
  do {
    const {numAffectedRows} = await buildSql(BATCH_SIZE).execute(database);
    rowCount = Number(numAffectedRows);
  } while (rowCount === BATCH_SIZE);
}

/** Deletes the rows that match `condition`. A locked row is left for the next run. */
export function deleteInBatches(
  database: Database,
  tableName: keyof Tables,
  condition: RawBuilder<unknown>,
): Promise<void> {
  const table = sql.table(tableName);
  return processInBatches(
    database,
    batchSize => sql`
      delete from ${table} where ctid = any(array(
        select ctid from ${table} where ${condition} limit ${batchSize} for update skip locked
      ))`,
  );
}
