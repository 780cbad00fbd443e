import {sql, type Expression, type RawBuilder} from 'kysely';
import type {Database} from '../db/database';
import {listCorrections, MIN_CORRECTED_LENGTH} from './corrections';
import {hasTermPrefix, hasWordPrefixes, toWordPatterns} from './searchConditions';
import {getSpellings, removeSpaces, toSearchText} from './spellings';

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

/**
 * Selects the `NameTerm` rows that satisfy `condition`, in a way that an index on `term` serves.
 * Their terms start with `stem`, so a partitioned source can skip the partitions that lack it.
 */
export type TermSource = (
  condition: RawBuilder<boolean>,
  stem?: Expression<string | null>,
) => RawBuilder<unknown>;

export interface NameQuery {
  name: string;
  hasTypo: boolean;
}

/** The index ranges that a query reads. It is data, so that one prepared statement serves any query. */
export interface TermLookup {
  /** The query as typed. Without it, every match is a corrected one. */
  searchText?: string;
  searchPatterns?: string[];
  /** With `wordPatterns`, the prefix is one word of the query, and a name must have all of them. */
  scans: {prefixes: string[]; stem?: string; wordPatterns?: string[]}[];
}

export interface NameMatcher {
  searchText: string;
  /** The word of `searchText` with the fewest terms, so that "cafe z" does not read every café. */
  lookupWord: string;
  /** The query starts so many terms that a caller should read them in index order, and not sort. */
  isBroad: boolean;
  lookup: TermLookup;
}

export interface TermCount {
  prefix: string;
  termCount: number;
}

/** Counts the terms that start with each of `prefixes`, up to `maxCount`. */
export type TermCounter = (prefixes: string[], maxCount: number) => Promise<TermCount[]>;

/** The query of a `TermCounter`. */
export function buildTermCounts(
  source: TermSource,
  prefixes: string[] | Expression<string[]>,
  maxCount: number | Expression<number>,
): RawBuilder<TermCount> {
  return sql`
    select prefix, (
      select count(*)::integer from (${source(hasTermPrefix(sql`prefix`))} limit ${maxCount}) terms
    ) as term_count
    from unnest(${prefixes}::text[]) prefix`;
}

export function createTermCounter(database: Database, source: TermSource): TermCounter {
  return async (prefixes, maxCount) =>
    (await buildTermCounts(source, prefixes, maxCount).execute(database)).rows;
}

/**
 * Selects the terms that `lookup` matches, with `match_kind` and with `is_complete`, which is true
 * when the query reaches the end of the name. An entity can have several rows.
 */
export function buildMatches(
  source: TermSource,
  lookup: TermLookup | Expression<TermLookup>,
): RawBuilder<unknown> {
  const isInScan = sql<boolean>`${hasTermPrefix(sql`prefix`)} and (
    "wordPatterns" is null
    or ${hasWordPrefixes(sql`"wordPatterns"`, sql`search_name || ' ' || respelled_words`)}
  )`;
  // OFFSET 0 keeps one index scan per prefix, one pass per stem and one `match_kind` per term.
  return sql`
    select terms.*, term = prefix and "wordPatterns" is null as is_complete, case
      when search_name = "searchText" then ${sql.lit(MATCH_KINDS.exactName)}
      when strpos(' ' || search_name || ' ', ' ' || "searchText" || ' ') > 0
        then ${sql.lit(MATCH_KINDS.wholeWords)}
      when starts_with(search_name, "searchText") then ${sql.lit(MATCH_KINDS.namePrefix)}
      when ${hasWordPrefixes(sql`"searchPatterns"`)} then ${sql.lit(MATCH_KINDS.wordPrefixes)}
      else ${sql.lit(MATCH_KINDS.corrected)}
    end as match_kind
    from jsonb_to_record(${lookup}::jsonb) lookup ("searchText" text, "searchPatterns" text[], scans jsonb),
      jsonb_to_recordset(scans) scan (prefixes text[], stem text, "wordPatterns" text[]),
      lateral (
        select * from unnest(prefixes) prefix, lateral (${source(isInScan, sql`stem`)} offset 0) terms
        offset 0
      ) terms
    offset 0`;
}

/** Counts the terms of `name` as a whole and of its longest words. */
export function countNameTerms(countTerms: TermCounter, name: string): Promise<TermCount[]> {
  const spellings = getSpellings(name);
  const words = spellings.flatMap(spelling => spelling.split(' '));
  const prefixes = new Set([
    removeSpaces(spellings[0]),
    ...words.sort((first, second) => second.length - first.length),
  ]);
  return countTerms([...prefixes].slice(0, MAX_COUNTED_PREFIX_COUNT), BROAD_TERM_COUNT);
}

/**
 * Matches each spelling as a prefix whatever its spaces, and by its words in any order. Among words
 * that `termCounts` omits, the longest is looked up.
 */
export function createSpellingMatcher(name: string, termCounts: TermCount[]): NameMatcher {
  const spellings = getSpellings(name);
  const [searchText] = spellings;
  const getTermCount = (text: string): number =>
    termCounts.find(({prefix}) => prefix === text)?.termCount ?? BROAD_TERM_COUNT;
  const getLookupWord = (spelling: string): string =>
    spelling
      .split(' ')
      .reduce((best, word) =>
        (getTermCount(word) - getTermCount(best) || best.length - word.length) < 0 ? word : best,
      );
  const scans = [
    {prefixes: [...new Set(spellings.map(removeSpaces))]},
    ...spellings
      .filter(spelling => spelling.includes(' '))
      .map(spelling => ({
        prefixes: [getLookupWord(spelling)],
        wordPatterns: toWordPatterns(spelling),
      })),
  ];
  return {
    searchText,
    lookupWord: getLookupWord(searchText),
    isBroad: getTermCount(removeSpaces(searchText)) === BROAD_TERM_COUNT,
    lookup: {
      searchText,
      searchPatterns: toWordPatterns(searchText),
      scans: scans.filter(({prefixes}) => prefixes.some(prefix => getTermCount(prefix) > 0)),
    },
  };
}

/** Looks up each text that is one edit from the query, so the cost is independent of the table. */
export async function createTypoMatcher(
  countTerms: TermCounter,
  name: string,
): Promise<NameMatcher> {
  const searchText = toSearchText(name);
  const characters = Array.from(removeSpaces(searchText));
  let scans: TermLookup['scans'] = [];
  if (characters.length >= MIN_CORRECTED_LENGTH) {
    const prefixes = characters.map((_character, index) => characters.slice(0, index + 1).join(''));
    const termCounts = await countTerms(prefixes, 1);
    scans = listCorrections(characters, termCounts.filter(row => row.termCount > 0).length);
  }
  return {searchText, lookupWord: searchText, isBroad: false, lookup: {scans}};
}

/** Plans a search from the number of terms that the query's prefixes have. */
export async function createNameMatcher(
  countTerms: TermCounter,
  {name, hasTypo}: NameQuery,
): Promise<NameMatcher> {
  return hasTypo
    ? createTypoMatcher(countTerms, name)
    : createSpellingMatcher(name, await countNameTerms(countTerms, name));
}
