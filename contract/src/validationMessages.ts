import type {z} from 'zod';
import type en from './translations/en.json';

/** A translation key. Schemas set it as the issue message; the app and the server translate it. */
export type ValidationMessageKey = `validation.${keyof typeof en.validation}`;

export type ValidationTranslator = (
  key: ValidationMessageKey,
  values: Record<string, unknown>,
) => string;

export function withMessage(key: ValidationMessageKey): {error: ValidationMessageKey} {
  return {error: key};
}

export function isValidationMessageKey(message: string): message is ValidationMessageKey {
  return message.startsWith('validation.');
}

function translateIssue(issue: z.core.$ZodIssue, translate: ValidationTranslator): string {
  if (isValidationMessageKey(issue.message)) return translate(issue.message, {});
  if (issue.code === 'too_small') return translate('validation.tooSmall', {minimum: issue.minimum});
  if (issue.code === 'too_big') return translate('validation.tooBig', {maximum: issue.maximum});
  return translate('validation.invalid', {});
}

/** Returns the first user-facing message of each invalid field, keyed by dotted path. */
export function getFieldErrors(
  issues: readonly z.core.$ZodIssue[],
  translate: ValidationTranslator,
): Record<string, string> {
  const fieldErrors: Record<string, string> = {};
  for (const issue of issues) {
    fieldErrors[issue.path.join('.')] ??= translateIssue(issue, translate);
  }
  return fieldErrors;
}
