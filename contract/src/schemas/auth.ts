import {z} from 'zod';
import {LIMITS} from '../limits';
import {withMessage} from '../validationMessages';
import {idSchema} from './common';
import {currentUserSchema} from './users';

const MAX_PASTED_CODE_LENGTH = 100;
// Zod's default pattern rejects `&` and `=` in the local part, and a Punycode top-level domain.
const EMAIL_PATTERN =
  /^[\w&'+=-]+(\.[\w&'+=-]+)*@([a-zA-Z\d][a-zA-Z\d-]*\.)+([a-zA-Z]{2,}|xn--[a-z\d-]+)$/;

const emailIssue = {...withMessage('validation.email'), abort: true};
export const emailSchema = z
  .string(emailIssue)
  // An address that is copied from a contact card may carry invisible direction marks.
  .overwrite(email => email.replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .max(LIMITS.emailMaxLength, emailIssue)
  .check(z.email({...emailIssue, pattern: EMAIL_PATTERN}));

/** Converts full-width digits and removes the spaces, dashes and invisible marks of a pasted code. */
export function normalizeSignInCode(code: string): string {
  return code.normalize('NFKC').replace(/[\s\p{Dash}\p{Cf}]/gu, '');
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

export const authStartSchema = z.object({email: emailSchema, intent: authIntentSchema});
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
