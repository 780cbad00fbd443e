import {z} from 'zod';
import type {Range} from '../limits';
import {getGraphemes, getTextLength, normalizeText, type TextOptions} from '../rules/text';
import {withMessage, type ValidationMessageKey} from '../validationMessages';

// The longest emoji sequence has 15 UTF-16 code units. The cap rejects stacked combining marks.
const MAX_CODE_UNITS_PER_GRAPHEME = 32;
// Control characters other than tab, line feed and carriage return, and lone surrogates.
const UNSUPPORTED_CHARACTER_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

/** Creates a schema that normalises user text and limits its length in graphemes. */
export function createTextSchema(
  {min, max}: Range,
  lengthMessageKey: ValidationMessageKey,
  options: TextOptions = {},
): z.ZodString {
  const lengthIssue = {...withMessage(lengthMessageKey), abort: true};
  const characterIssue = {...withMessage('validation.unsupportedCharacters'), abort: true};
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
      const length = getTextLength(text);
      return length >= min && length <= max;
    }, lengthIssue)
    .describe(`${min} to ${max} graphemes after trimming and NFC normalisation`);
}
