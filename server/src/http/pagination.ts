import {timestampSchema, type Page} from '@nowish/contract';
import {z} from 'zod';
import {createFieldError} from '../errors';

/** The sort key of a list that is ordered by a timestamp, then an id. */
export const timestampCursorSchema = z.tuple([
  timestampSchema.transform(timestamp => new Date(timestamp)),
  z.guid(),
]);

/** Returns the sort key that `createPage` encoded, or undefined for the first page. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'validation.invalid');
  }
}

/** Builds a page from a query for `limit + 1` rows. The extra row shows that a next page exists. */
export function createPage<Row, Item>(
  rows: readonly Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
  serializeRow: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(row => serializeRow(row)),
    nextCursor:
      lastRow === undefined
        ? null
        : Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url'),
  };
}
