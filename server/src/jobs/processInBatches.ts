import type {RawBuilder} from 'kysely';
import type {Database} from '../db/database';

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
