import {pipeline} from 'node:stream/promises';
import {setImmediate} from 'node:timers/promises';
import type pg from 'pg';
import {from as copyFrom} from 'pg-copy-streams';

const RECORDS_PER_CHUNK = 1000;
const SPECIAL_CHARACTER_PATTERN = /[\\\t\n\r]/g;

export interface BulkTable<Item> {
  tableName: string;
  columnNames: string[];
  /** The definition of each secondary index, by name. */
  indexes: Record<string, string>;
  /** Returns the rows of `record` in the text format of COPY, each with its line feed. */
  formatRows: (record: Item) => string;
}

/** Encodes a text value in the text format of COPY. */
export function escapeCopyText(text: string | null): string {
  if (text === null) return '\\N';
  return text.replace(SPECIAL_CHARACTER_PATTERN, character => `\\${character}`);
}

async function* generateChunks<Item>(
  table: BulkTable<Item>,
  records: Item[],
): AsyncGenerator<string> {
  for (let index = 0; index < records.length; index += RECORDS_PER_CHUNK) {
    yield records
      .slice(index, index + RECORDS_PER_CHUNK)
      .map(table.formatRows)
      .join('');
    // Lets a concurrent load read its responses and start its next statement.
    await setImmediate();
  }
}

/** Replaces the rows of `table` and then builds its indexes, in one transaction. */
export async function bulkLoadTable<Item>(
  pool: pg.Pool,
  table: BulkTable<Item>,
  records: Item[],
): Promise<void> {
  const {tableName, columnNames, indexes} = table;
  const client = await pool.connect();
  try {
    await client.query(
      `begin; drop index if exists ${Object.keys(indexes).join()}; truncate ${tableName}`,
    );
    // FREEZE sets the visibility map, so that index-only scans work before the first vacuum.
    const copyStream = copyFrom(
      `copy ${tableName} (${columnNames.join()}) from stdin with (freeze)`,
    );
    await pipeline(generateChunks(table, records), client.query(copyStream));
    for (const [indexName, definition] of Object.entries(indexes)) {
      await client.query(`create index ${indexName} on ${tableName} ${definition}`);
    }
    await client.query(`analyze ${tableName}; commit`);
  } finally {
    // Destroying the connection rolls back a failed load.
    client.release(true);
  }
}
