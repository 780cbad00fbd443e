import {foldSearchText} from '@nowish/contract';

// Keeps a term within a B-tree entry and a page cursor, however far NFKD expands a name.
const MAX_SEARCH_TEXT_BYTES = 280;
const ASCII_WORDS_PATTERN = /^[A-Za-z]+(?: [A-Za-z]+)*$/;
const UNSPACED_SCRIPTS = ['Han', 'Hira', 'Kana', 'Hang', 'Thai', 'Laoo', 'Khmr', 'Mymr', 'Tibt'];
const UNSPACED_CHARACTER = `[${UNSPACED_SCRIPTS.map(script => `\\p{sc=${script}}`).join('')}]`;
// A word starts after a space, at a letter or digit that follows a symbol ("🌸ava", "dj_ava"), and
// at or after each letter of a script that is written without spaces.
const WORD_START_PATTERN = new RegExp(
  `(?<= ).|(?:(?<=[^\\p{L}\\p{M}\\p{N}]|${UNSPACED_CHARACTER})|(?=${UNSPACED_CHARACTER}))[\\p{L}\\p{N}]`,
  'gu',
);
const UNSPACED_CHARACTER_PATTERN = new RegExp(UNSPACED_CHARACTER, 'u');

export function hasUnspacedScript(text: string): boolean {
  return UNSPACED_CHARACTER_PATTERN.test(text);
}

/** Returns the form in which names are indexed and queries are compared. */
export function toSearchText(text: string): string {
  // Most of the million names in the city index need only the case fold.
  const foldedText = ASCII_WORDS_PATTERN.test(text) ? text.toLowerCase() : foldSearchText(text);
  if (Buffer.byteLength(foldedText) <= MAX_SEARCH_TEXT_BYTES) return foldedText;
  const {read} = new TextEncoder().encodeInto(foldedText, new Uint8Array(MAX_SEARCH_TEXT_BYTES));
  return foldedText.slice(0, read).trimEnd();
}

/** Returns the suffix of `searchName` at each word start but the first: "a b c" gives "b c", "c". */
export function getWordSuffixes(searchName: string): string[] {
  const suffixes: string[] = [];
  let match: RegExpExecArray | null;
  // matchAll would clone the pattern for every name.
  while ((match = WORD_START_PATTERN.exec(searchName))) {
    if (match.index > 0) suffixes.push(searchName.slice(match.index));
  }
  return suffixes;
}

function getCommonPrefixLength(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first.charCodeAt(length) === second.charCodeAt(length)) length++;
  return length;
}

/**
 * Takes the terms of one entity, best first, and gives each the shortest query length (in UTF-16
 * code units) at which no better term matches too. A prefix scan that filters on `minQueryLength`
 * therefore returns each entity once, by its best term, with no GROUP BY. Terms that can never be
 * the best match are omitted.
 */
export function assignMinQueryLengths<Candidate extends {term: string}>(
  candidates: Candidate[],
): (Candidate & {minQueryLength: number})[] {
  const terms: (Candidate & {minQueryLength: number})[] = [];
  for (const candidate of candidates) {
    let sharedLength = 0;
    for (const {term} of terms) {
      sharedLength = Math.max(sharedLength, getCommonPrefixLength(candidate.term, term));
    }
    if (sharedLength < candidate.term.length) {
      terms.push(Object.assign(candidate, {minQueryLength: sharedLength + 1}));
    }
  }
  return terms;
}

export interface NameSearchTerm {
  term: string;
  /** The whole folded name of which `term` is a suffix. */
  searchName: string;
  minQueryLength: number;
}

/** Returns the terms that find an entity by a prefix of any word of any of its `names`. */
export function buildNameSearchTerms(names: string[]): NameSearchTerm[] {
  const searchNames = names.map(toSearchText);
  return assignMinQueryLengths([
    ...searchNames.map(searchName => ({term: searchName, searchName})),
    ...searchNames.flatMap(searchName =>
      getWordSuffixes(searchName)
        .sort()
        .map(term => ({term, searchName})),
    ),
  ]);
}
