import {getSpellings, removeSpaces} from './spellings';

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

export interface NameTerm {
  /** A spelling of the name from one of its words to its end, without spaces. */
  term: string;
  /** The whole folded name. */
  searchName: string;
  /** The words that only its other spellings have. */
  respelledWords: string;
}

/** Returns the terms that find `name` by a prefix of any word in any spelling, best first. */
export function buildNameTerms(name: string): (NameTerm & {isLaterWord: boolean})[] {
  const spellings = getSpellings(name);
  const [searchName] = spellings;
  const nameWords = searchName.split(' ');
  const respelledWords = [...new Set(spellings.flatMap(spelling => spelling.split(' ')))]
    .filter(word => !nameWords.includes(word))
    .join(' ');
  const wholeNames = spellings.map(removeSpaces);
  const suffixes = spellings.flatMap(getWordSuffixes).map(removeSpaces).sort();
  return [...new Set([...wholeNames, ...suffixes])]
    .filter(Boolean)
    .map(term => ({term, searchName, respelledWords, isLaterWord: !wholeNames.includes(term)}));
}

/**
 * Takes the terms of one entity, best first, and gives each the shortest query length (in UTF-16
 * code units) at which no better term matches too. A prefix scan that filters on `minQueryLength`
 * therefore returns each entity once, by its best term, with no GROUP BY.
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
    terms.push(Object.assign(candidate, {minQueryLength: sharedLength + 1}));
  }
  return terms;
}
