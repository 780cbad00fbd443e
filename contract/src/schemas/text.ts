import {z} from 'zod';
import type {Range} from '../limits';
import {getGraphemes, getTextLength, normalizeText, type TextOptions} from '../rules/text';
import {withMessage, type ValidationMessageKey} from '../validationMessages';

// The longest emoji sequence has 15 UTF-16 code units. The cap rejects stacked combining marks.
const MAX_CODE_UNITS_PER_GRAPHEME = 32;
// The longest emoji sequence has 35 UTF-8 bytes. Prose in any script averages under 12 per grapheme.
const MAX_BYTES_PER_GRAPHEME = 36;
const MAX_FIELD_BYTES = 12_000;
// Control characters other than tab, line feed and carriage return, and lone surrogates.
const UNSUPPORTED_CHARACTER_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '.').length;
}

/** Creates a schema that normalises user text and limits its length in graphemes and in bytes. */
export function createTextSchema(
  {min, max}: Range,
  lengthMessageKey: ValidationMessageKey,
  options: TextOptions = {},
): z.ZodString {
  const lengthIssue = {...withMessage(lengthMessageKey), abort: true};
  const characterIssue = {...withMessage('validation.unsupportedCharacters'), abort: true};
  const maxByteCount = Math.min(max * MAX_BYTES_PER_GRAPHEME, MAX_FIELD_BYTES);
  return z
    .string(lengthIssue)
    .max(max * MAX_CODE_UNITS_PER_GRAPHEME, lengthIssue)
    .refine(text => !UNSUPPORTED_CHARACTER_PATTERN.test(text), characterIssue)
    .overwrite(text => normalizeText(text, options))
    .refine(
      text => getGraphemes(text).every(grapheme => grapheme.length <= MAX_CODE_UNITS_PER_GRAPHEME),
      characterIssue,
    )
    .refine(text => {
      const length = getTextLength(text, options);
      return length >= min && length <= max;
    }, lengthIssue)
    .refine(text => countUtf8Bytes(text) <= maxByteCount, withMessage('validation.textTooLarge'))
    .describe(
      `${min} to ${max} graphemes and at most ${maxByteCount} UTF-8 bytes, after trimming and NFC normalisation`,
    );
}
