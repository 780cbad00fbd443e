import {pipeline} from 'node:stream/promises';
import type pg from 'pg';
import {from as copyFrom} from 'pg-copy-streams';

const CHUNK_LENGTH = 64 * 1024;
const SPECIAL_CHARACTER_PATTERN = /[\\\t\n\r]/g;

export type CopyRow = (string | number | null)[];

function encodeValue(value: CopyRow[number]): string | number {
  if (value === null) return '\\N';
  return typeof value === 'string' ? value.replace(SPECIAL_CHARACTER_PATTERN, '\\$&') : value;
}

function* encodeRows(rows: Iterable<CopyRow>): Generator<string> {
  let chunk = '';
  for (const row of rows) {
    chunk += `${row.map(encodeValue).join('\t')}\n`;
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

/** Replaces the content of a table. `client` must be inside a transaction. */
export async function replaceTableRows(
  client: pg.PoolClient,
  tableName: string,
  columnNames: string[],
  rows: Iterable<CopyRow>,
): Promise<void> {
  await client.query(`truncate ${tableName}`);
  // FREEZE sets the visibility map, so that index-only scans work before the first vacuum.
  const statement = `copy ${tableName} (${columnNames.join(', ')}) from stdin with (freeze)`;
  await pipeline(encodeRows(rows), client.query(copyFrom(statement)));
}
