import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';

export interface TextOptions {
  isMultiline?: boolean;
}

const LINE_BREAK_PATTERN = /\r\n|[\r\n\u2028\u2029]/g;
// U+2800 (blank Braille pattern) renders as empty but has neither Unicode property.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;
const BLANK_LINES_PATTERN = /\n[\s\p{Default_Ignorable_Code_Point}\u2800]*\n/gu;
// Embeddings, overrides and isolates.
const BIDI_CONTROL_PATTERN = /[\u202a-\u202e\u2066-\u2069]/g;
// The Unicode blocks whose default direction is right to left, and the right-to-left mark.
const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** Replaces each run of lines that have no visible character with one empty line. */
function collapseBlankLines(text: string): string {
  return text.replace(BLANK_LINES_PATTERN, '\n\n');
}

/** Returns the stored form of `text`: NFC, trimmed, and empty when no character is visible. */
export function normalizeText(text: string, {isMultiline = false}: TextOptions = {}): string {
  if (!VISIBLE_CHARACTER_PATTERN.test(text)) return '';
  return collapseBlankLines(text.replace(LINE_BREAK_PATTERN, isMultiline ? '\n' : ' '))
    .normalize('NFC')
    .trim();
}

/** Counts the graphemes of the normalised `text`. Counters and schemas both use this length. */
export function getTextLength(text: string, options?: TextOptions): number {
  return countGraphemes(normalizeText(text, options));
}

export function getGraphemes(text: string): string[] {
  return Array.from(splitGraphemes(text));
}

/**
 * Prepares user text for insertion into a sentence, whose order it then cannot change. Text with
 * neither a right-to-left character nor a bidirectional control is returned unchanged.
 */
export function isolateText(text: string): string {
  const content = text.replace(BIDI_CONTROL_PATTERN, '');
  if (content === text && !RIGHT_TO_LEFT_PATTERN.test(text)) return text;
  // U+200E is for HTML's dir="auto", which takes a sentence's direction from inside an isolate too.
  return `\u200e\u2068${content}\u2069`;
}
