import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../db/database';
import {listCorrections, MIN_CORRECTED_LENGTH} from './corrections';
import {hasTermPrefix, hasWordPrefixes} from './searchConditions';
import {getSpellings, removeSpaces} from './spellings';

const MAX_COUNTED_PREFIX_COUNT = 6;
const BROAD_TERM_COUNT = 1500;

/** How a name matches a query, best first. */
export const MATCH_KINDS = {
  exactName: 0,
  wholeWords: 1,
  namePrefix: 2,
  wordPrefixes: 3,
  /** Only in another spelling, with other spaces, or with a typo corrected. */
  corrected: 4,
};

/** Selects the `NameTerm` rows that satisfy `condition`, in a way that an index on `term` serves. */
export type TermSource = (condition: RawBuilder<boolean>) => RawBuilder<unknown>;

export interface NameQuery {
  name: string;
  hasTypo: boolean;
}

export interface NameMatcher {
  searchText: string;
  /** The word of `searchText` with the fewest terms, so that "cafe z" does not read every café. */
  lookupWord: string;
  /** The query starts so many terms that a caller should read them in index order, and not sort. */
  isBroad: boolean;
  /**
   * Selects the matching terms, with `match_kind` and with `is_complete`, which is true
   * when the query reaches the end of the name. An entity can have several rows.
   */
  matches: RawBuilder<unknown>;
}

/** Counts the terms that start with each of `prefixes`, up to `maxCount`. */
async function countTerms(
  database: Database,
  source: TermSource,
  prefixes: string[],
  maxCount: number,
): Promise<Map<string, number>> {
  const {rows} = await sql<{prefix: string; termCount: number}>`
    select prefix, (
      select count(*)::integer from (${source(hasTermPrefix(sql`prefix`))} limit ${maxCount}) terms
    ) as term_count
    from unnest(${prefixes}::text[]) prefix
  `.execute(database);
  return new Map(rows.map(({prefix, termCount}) => [prefix, termCount]));
}

function buildMatchKind(searchText: string): RawBuilder<number> {
  return sql`case
    when search_name = ${searchText} then ${sql.lit(MATCH_KINDS.exactName)}
    when strpos(' ' || search_name || ' ', ${` ${searchText} `}) > 0 then ${sql.lit(MATCH_KINDS.wholeWords)}
    when starts_with(search_name, ${searchText}) then ${sql.lit(MATCH_KINDS.namePrefix)}
    when ${hasWordPrefixes(searchText)} then ${sql.lit(MATCH_KINDS.wordPrefixes)}
    else ${sql.lit(MATCH_KINDS.corrected)}
  end`;
}

/** Matches each spelling as a prefix whatever its spaces, and by its words in any order. */
async function createSpellingMatcher(
  database: Database,
  source: TermSource,
  spellings: [string, ...string[]],
): Promise<NameMatcher> {
  const [searchText] = spellings;
  const prefixes = [...new Set(spellings.map(removeSpaces))];
  const words = spellings.flatMap(spelling => spelling.split(' '));
  const countedPrefixes = new Set([
    removeSpaces(searchText),
    ...words.sort((first, second) => second.length - first.length),
  ]);
  const termCounts = await countTerms(
    database,
    source,
    [...countedPrefixes].slice(0, MAX_COUNTED_PREFIX_COUNT),
    BROAD_TERM_COUNT,
  );
  const getTermCount = (prefix: string): number => termCounts.get(prefix) ?? BROAD_TERM_COUNT;
  const getLookupWord = (spelling: string): string =>
    spelling
      .split(' ')
      .reduce((best, word) =>
        (getTermCount(word) - getTermCount(best) || best.length - word.length) < 0 ? word : best,
      );
  const allWords = sql<string>`search_name || ' ' || respelled_words`;
  const conditions = [
    ...prefixes.map(hasTermPrefix),
    ...spellings
      .filter(spelling => spelling.includes(' '))
      .map(
        spelling =>
          sql<boolean>`${hasTermPrefix(getLookupWord(spelling))} and ${hasWordPrefixes(spelling, allWords)}`,
      ),
  ];
  const scans = conditions.map(condition => sql`(${source(condition)})`);
  return {
    searchText,
    lookupWord: getLookupWord(searchText),
    isBroad: getTermCount(removeSpaces(searchText)) === BROAD_TERM_COUNT,
    matches: sql`
      select *, ${buildMatchKind(searchText)} as match_kind, term = any(${prefixes}) as is_complete
      from (${sql.join(scans, sql` union all `)}) terms`,
  };
}

/** Looks up each text that is one edit from the query, so the cost is independent of the table. */
async function createTypoMatcher(
  database: Database,
  source: TermSource,
  searchText: string,
): Promise<NameMatcher> {
  const characters = Array.from(removeSpaces(searchText));
  let corrections: string[] = [];
  if (characters.length >= MIN_CORRECTED_LENGTH) {
    const prefixes = characters.map((_character, index) => characters.slice(0, index + 1).join(''));
    const termCounts = await countTerms(database, source, prefixes, 1);
    corrections = listCorrections(characters, [...termCounts.values()].filter(Boolean).length);
  }
  return {
    searchText,
    lookupWord: searchText,
    isBroad: false,
    // OFFSET 0 keeps the subquery as one index scan per correction.
    matches: sql`
      select terms.*, ${sql.lit(MATCH_KINDS.corrected)} as match_kind, term = prefix as is_complete
      from unnest(${corrections}::text[]) prefix,
        lateral (${source(hasTermPrefix(sql`prefix`))} offset 0) terms`,
  };
}

/** Plans a search from the number of terms that the query's prefixes have in `source`. */
export function createNameMatcher(
  database: Database,
  source: TermSource,
  {name, hasTypo}: NameQuery,
): Promise<NameMatcher> {
  const spellings = getSpellings(name);
  return hasTypo
    ? createTypoMatcher(database, source, spellings[0])
    : createSpellingMatcher(database, source, spellings);
}
