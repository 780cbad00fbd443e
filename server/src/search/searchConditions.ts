import {sql, type RawBuilder} from 'kysely';
import {hasUnspacedScript} from './searchTerms';

const MAX_CODE_POINT = '\u{10FFFF}';

// These conditions apply to a table of `NameSearchTerm` rows. They take text from `toSearchText`
// and use no LIKE pattern, so `%`, `_` and `\` are ordinary characters.

/** An index range condition that is true for the best term of each entity that matches `prefix`. */
export function isTermMatch(prefix: string): RawBuilder<boolean> {
  return sql`(
    term >= ${prefix} and term < ${prefix + MAX_CODE_POINT} and min_query_length <= ${prefix.length}
  )`;
}

/**
 * True for one term of each name in which every word of `searchText` starts a word, in any order.
 * `lookupWord` is the one of those words that selects the index range.
 */
export function isWordMatch(searchText: string, lookupWord: string): RawBuilder<boolean> {
  const otherWordConditions = searchText
    .split(' ')
    .filter(word => word !== lookupWord)
    .map(word =>
      hasUnspacedScript(word)
        ? sql`strpos(search_name, ${word}) > 0`
        : sql`(starts_with(search_name, ${word}) or strpos(search_name, ${` ${word}`}) > 0)`,
    );
  return sql`(${sql.join([isTermMatch(lookupWord), ...otherWordConditions], sql` and `)})`;
}
