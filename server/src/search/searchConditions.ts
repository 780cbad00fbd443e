import {sql, type Expression, type RawBuilder} from 'kysely';
import {hasUnspacedScript} from './searchTerms';

const MAX_CODE_POINT = '\u{10FFFF}';

// These conditions apply to a table of `NameTerm` rows. They take text from `toSearchText` and use
// no LIKE pattern, so `%`, `_` and `\` are ordinary characters.

/** An index range condition. */
export function hasTermPrefix(prefix: string | Expression<string>): RawBuilder<boolean> {
  return sql`(term >= ${prefix} and term < ${prefix}::text || ${MAX_CODE_POINT})`;
}

/** True when every word of `searchText` starts a word of `name`, in any order. */
export function hasWordPrefixes(
  searchText: string,
  name: Expression<string> = sql`search_name`,
): RawBuilder<boolean> {
  const conditions = searchText
    .split(' ')
    .map(word => sql`strpos(' ' || ${name}, ${hasUnspacedScript(word) ? word : ` ${word}`}) > 0`);
  return sql`(${sql.join(conditions, sql` and `)})`;
}
