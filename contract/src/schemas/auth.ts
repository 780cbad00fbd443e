import {z} from 'zod';
import {LIMITS} from '../limits';
import {withMessage} from '../validationMessages';
import {idSchema, opaqueStringSchema} from './common';
import {currentUserSchema} from './users';

const MAX_PASTED_CODE_LENGTH = 100;
// Zod's default pattern rejects `&` and `=` in the local part, and internationalised domains.
const EMAIL_PATTERN =
  /^[\w&'+=-]+(\.[\w&'+=-]+)*@([\p{L}\d][\p{L}\p{M}\d-]*\.)+(\p{L}[\p{L}\p{M}]+|xn--[a-z\d-]+)$/u;

/** Undoes what keyboards and contact cards add: full-width forms, curly apostrophes, direction marks. */
function normalizeEmail(email: string): string {
  return email
    .replace(/[‘’ʼ´]/g, "'")
    .normalize('NFKC')
    .replace(/。/g, '.')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

const emailIssue = {...withMessage('validation.email'), abort: true};
export const emailSchema = z
  .string(emailIssue)
  .trim()
  .max(LIMITS.emailMaxLength, emailIssue)
  .overwrite(normalizeEmail)
  .check(z.email({...emailIssue, pattern: EMAIL_PATTERN}));

/** Unicode encodes the digits of every script in consecutive runs from 0 to 9. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/** Converts the digits of any script and removes the spaces, dashes and invisible marks of a pasted code. */
export function normalizeSignInCode(code: string): string {
  return code
    .normalize('NFKC')
    .replace(/[\s\p{Dash}\p{Cf}]/gu, '')
    .replace(/\p{Nd}/gu, toAsciiDigit);
}

const codeIssue = withMessage('validation.signInCode');
export const signInCodeSchema = z
  .string(codeIssue)
  // NFKC takes quadratic time on a long run of combining marks.
  .max(MAX_PASTED_CODE_LENGTH, {...codeIssue, abort: true})
  .overwrite(normalizeSignInCode)
  .regex(new RegExp(`^\\d{${LIMITS.signInCode.length}}$`), codeIssue);

export const authIntentSchema = z.enum(['signUp', 'signIn']);
export type AuthIntent = z.infer<typeof authIntentSchema>;

export const authStartSchema = z.object({
  email: emailSchema,
  intent: authIntentSchema,
  deviceTokens: z
    .array(opaqueStringSchema)
    .max(LIMITS.signInCode.deviceTokenCount)
    .nullish()
    .describe(
      'From earlier sign-ins. One that belongs to `email` gives the device its own limits.',
    ),
});
export type AuthStart = z.infer<typeof authStartSchema>;

export const authVerificationSchema = z.object({
  challengeId: idSchema,
  code: signInCodeSchema,
  intent: authIntentSchema.nullish(),
});
export type AuthVerification = z.infer<typeof authVerificationSchema>;

export const sessionTokensSchema = z.object({accessToken: z.string(), refreshToken: z.string()});
export type SessionTokens = z.infer<typeof sessionTokensSchema>;

export const authResultSchema = sessionTokensSchema.extend({
  user: currentUserSchema,
  deviceToken: z
    .string()
    .nullish()
    .describe('For `deviceTokens` of later sign-ins. Null if the device was already known.'),
});
export type AuthResult = z.infer<typeof authResultSchema>;
