import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';

export interface TextOptions {
  isMultiline?: boolean;
}

const LINE_BREAK_PATTERN = /\r\n|[\r\n\u2028\u2029]/g;
// U+2800 (blank Braille pattern) renders as empty but has neither Unicode property.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Returns the stored form of `text`: NFC, trimmed, and empty when no character is visible. */
export function normalizeText(text: string, {isMultiline = false}: TextOptions = {}): string {
  if (!VISIBLE_CHARACTER_PATTERN.test(text)) return '';
  return text
    .replace(LINE_BREAK_PATTERN, isMultiline ? '\n' : ' ')
    .normalize('NFC')
    .trim();
}

/** Counts the graphemes of the normalised `text`. Counters and schemas both use this length. */
export function getTextLength(text: string): number {
  return countGraphemes(normalizeText(text));
}

export function getGraphemes(text: string): string[] {
  return Array.from(splitGraphemes(text));
}
