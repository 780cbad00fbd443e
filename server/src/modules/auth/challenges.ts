import {randomInt, randomUUID} from 'node:crypto';
import {LIMITS, MINUTE_MS, type Language} from '@nowish/contract';
import type {Config} from '../../config';
import type {OperationContext, PublicRequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import type {ChallengePurpose} from '../../db/tables/accounts';
import {ApiError, createFieldError} from '../../errors';
import {deleteRateLimitCounters} from '../../http/rateLimiter';
import {getTranslator} from '../../i18n';
import {createKeyedHash} from '../../keyedHash';
import {RecipientRejectedError, type Mail} from '../../mail/mailer';
import {
  deleteChallenge,
  deleteChallengesByEmail,
  findOpenChallenge,
  insertChallenge,
  recordCodeAttempt,
  type Challenge,
} from './challengeQueries';

const {length: CODE_LENGTH, validityMinutes: CODE_VALIDITY_MINUTES} = LIMITS.signInCode;

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

function hashCode(config: Config, challengeId: string, code: string): string {
  return createKeyedHash(config.secretKey, 'challenge-code', challengeId, code);
}

function getRateLimitKey(config: Config, email: string): string {
  return createKeyedHash(config.secretKey, 'rate-limit', email);
}

function buildCodeMail({email, purpose}: Challenge, code: string, language: Language): Mail {
  const t = getTranslator(language);
  const isDeletion = purpose === 'deleteAccount';
  return {
    to: email,
    language,
    subject: t(isDeletion ? 'codeMail.deletionSubject' : 'codeMail.signInSubject', {code}),
    heading: t(isDeletion ? 'codeMail.deletionHeading' : 'codeMail.signInHeading'),
    paragraphs: [t(isDeletion ? 'codeMail.deletionBody' : 'codeMail.signInBody')],
    code,
    footnote: t('codeMail.footnote'),
  };
}

/** Mails a code and returns the challenge id. It never reads whether `email` has an account. */
export async function startChallenge(
  context: PublicRequestContext,
  email: string,
  purpose: ChallengePurpose,
): Promise<string> {
  const {config, database, mailer, rateLimiter, logger, language, now} = context;
  const rateLimitKey = getRateLimitKey(config, email);
  await rateLimiter.consume('codeRequest', rateLimitKey);

  const challenge = {id: randomUUID(), email, purpose};
  const code = generateCode();
  try {
    await mailer.sendMail(buildCodeMail(challenge, code, language));
  } catch (error) {
    if (error instanceof RecipientRejectedError) {
      logger.warn({err: error}, 'SMTP server rejected a recipient');
      throw createFieldError('email', 'validation.email');
    }
    // Retries during an SMTP outage must not lock the address out once it is over.
    await rateLimiter.refund('codeRequest', rateLimitKey);
    throw error;
  }
  await insertChallenge(database, {
    ...challenge,
    codeHash: hashCode(config, challenge.id, code),
    expiresAt: new Date(now.getTime() + CODE_VALIDITY_MINUTES * MINUTE_MS),
  });
  return challenge.id;
}

/**
 * Checks a code without consuming it. Call it outside a transaction, because a failure must stay
 * counted. Rejects with CODE_INVALID or RATE_LIMITED.
 */
export async function verifyChallenge(
  {config, database, rateLimiter, now}: OperationContext,
  {challengeId, code}: {challengeId: string; code: string},
  allowedPurposes: readonly ChallengePurpose[],
): Promise<Challenge> {
  const challenge = await findOpenChallenge(database, challengeId, now);
  if (!challenge || !allowedPurposes.includes(challenge.purpose))
    throw new ApiError('CODE_INVALID');

  // Counted before the comparison, so that concurrent attempts cannot exceed the limit.
  const rateLimitKey = getRateLimitKey(config, challenge.email);
  await rateLimiter.consume('codeFailure', rateLimitKey);
  const codeHash = hashCode(config, challengeId, code);
  const {isCorrect} = await recordCodeAttempt(database, challengeId, codeHash);
  if (!isCorrect) throw new ApiError('CODE_INVALID');
  await rateLimiter.refund('codeFailure', rateLimitKey);
  return challenge;
}

/** Makes a verified code single-use. Rejects with CODE_INVALID if another request used it first. */
export async function consumeChallenge(
  transaction: Transaction,
  challengeId: string,
): Promise<void> {
  if (!(await deleteChallenge(transaction, challengeId))) throw new ApiError('CODE_INVALID');
}

/** Erases `email` from challenges and rate-limit keys. */
export async function eraseEmailRecords(
  transaction: Transaction,
  config: Config,
  email: string,
): Promise<void> {
  await deleteChallengesByEmail(transaction, email);
  await deleteRateLimitCounters(
    transaction,
    ['codeRequest', 'codeFailure'],
    getRateLimitKey(config, email),
  );
}
