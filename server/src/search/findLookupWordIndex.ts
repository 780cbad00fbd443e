import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../db/database';

const MAX_PROBED_WORD_COUNT = 4;
const MAX_PROBED_TERM_COUNT = 3000;

/**
 * Returns the index of the word for which `selectTerms` has the fewest rows, so that a query such
 * as "maria z" or "cafe z" does not scan every María or every café.
 */
export async function findLookupWordIndex(
  database: Database,
  words: string[],
  selectTerms: (word: string) => RawBuilder<unknown>,
): Promise<number> {
  if (words.length === 1) return 0;
  const probes = words.slice(0, MAX_PROBED_WORD_COUNT).map(
    (word, index) => sql`
      select ${sql.lit(index)} as index, ${sql.lit(word.length)} as length, count(*) as term_count
      from (${selectTerms(word)} limit ${sql.lit(MAX_PROBED_TERM_COUNT)}) terms`,
  );
  const {rows} = await sql<{index: number}>`
    ${sql.join(probes, sql` union all `)} order by term_count, length desc, index limit 1
  `.execute(database);
  return rows[0]?.index ?? 0;
}
