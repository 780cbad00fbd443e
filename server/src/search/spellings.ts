import {foldSearchText} from '@nowish/contract';

// Keeps a term within a B-tree entry and a page cursor, however far NFKD expands a name.
const MAX_SEARCH_TEXT_BYTES = 280;
const ASCII_WORDS_PATTERN = /^[A-Za-z]+(?: [A-Za-z]+)*$/;

/** How people write a character that their keyboard lacks, or that they read as a word or a space. */
const TRANSCRIPTIONS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
  '&': ' and ',
  '+': ' and ',
  "'": ' ',
  '’': ' ',
  '´': ' ',
};
const TRANSCRIBED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(TRANSCRIPTIONS).join('')}]`, 'gi');

/** A conjunction is abbreviated to nothing, as "&" is when folded. */
const ABBREVIATIONS = new Map(
  Object.entries({
    '': ['and', 'y', 'e', 'et', 'und'],
    st: ['saint', 'sankt', 'sint', 'street'],
    ste: ['sainte'],
    sto: ['santo'],
    sta: ['santa'],
    ft: ['fort'],
    mt: ['mount'],
    cd: ['ciudad'],
    pto: ['puerto'],
    gral: ['general'],
    dr: ['doctor', 'doutor', 'drive'],
    av: ['avenue', 'avenida', 'ave', 'avda'],
    blvd: ['boulevard', 'bulevar', 'bvar'],
    rd: ['road'],
  }).flatMap(([abbreviation, words]) => words.map(word => [word, abbreviation])),
);

/** Returns the form in which names are indexed and queries are compared. */
export function toSearchText(text: string): string {
  // Most of the million names in the city index need only the case fold.
  const foldedText = ASCII_WORDS_PATTERN.test(text) ? text.toLowerCase() : foldSearchText(text);
  if (Buffer.byteLength(foldedText) <= MAX_SEARCH_TEXT_BYTES) return foldedText;
  const {read} = new TextEncoder().encodeInto(foldedText, new Uint8Array(MAX_SEARCH_TEXT_BYTES));
  return foldedText.slice(0, read).trimEnd();
}

export function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

function abbreviateWords(searchText: string): string {
  return searchText
    .split(' ')
    .map(word => ABBREVIATIONS.get(word) ?? word)
    .filter(Boolean)
    .join(' ');
}

/**
 * Returns the search text of `text`, followed by its other spellings. Names and queries are both
 * respelled, so "Müller" and "Mueller" find each other.
 */
export function getSpellings(text: string): [string, ...string[]] {
  const searchText = toSearchText(text);
  const transcription = toSearchText(
    text.replace(TRANSCRIBED_CHARACTER_PATTERN, match => TRANSCRIPTIONS[match.toLowerCase()] ?? ''),
  );
  // Alone, "santa" would become "sta", and match every name that starts with that.
  const abbreviation = searchText.includes(' ') ? abbreviateWords(searchText) : searchText;
  const otherSpellings = new Set([transcription, abbreviation]);
  return [searchText, ...[...otherSpellings].filter(other => other && other !== searchText)];
}
