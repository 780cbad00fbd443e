import {sql, type Expression, type RawBuilder} from 'kysely';
import {hasUnspacedScript} from './searchTerms';

const MAX_CODE_POINT = '\u{10FFFF}';

// These conditions apply to a table of `NameTerm` rows. They take text from `toSearchText`, in which
// `%`, `_` and `\` are ordinary characters.

/** An index range condition. */
export function hasTermPrefix(prefix: string | Expression<string | null>): RawBuilder<boolean> {
  return sql`(term >= ${prefix} and term < ${prefix}::text || ${sql.lit(MAX_CODE_POINT)})`;
}

/** Returns a LIKE pattern for each word of `searchText`, for `hasWordPrefixes`. */
export function toWordPatterns(searchText: string): string[] {
  return searchText
    .split(' ')
    .map(word => `%${hasUnspacedScript(word) ? '' : ' '}${word.replace(/[%_\\]/g, '\\$&')}%`);
}

/** True when the word of each of `wordPatterns` starts a word of `name`, in any order. */
export function hasWordPrefixes(
  wordPatterns: string[] | Expression<string[]>,
  name: Expression<string> = sql`search_name`,
): RawBuilder<boolean> {
  return sql`(' ' || ${name} like all(${wordPatterns}))`;
}
