import {randomInt, randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {LIMITS, MINUTE_MS, SECOND_MS, type ErrorReason, type Language} from '@nowish/contract';
import {NIL, v5 as createNameBasedUuid} from 'uuid';
import type {Config} from '../../config';
import type {OperationContext, PublicRequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import type {ChallengePurpose} from '../../db/tables/accounts';
import {ApiError, createFieldError} from '../../errors';
import {getTranslator} from '../../i18n';
import {createKeyedHash} from '../../keyedHash';
import {RecipientRejectedError, type Mail} from '../../mail/mailer';
import {
  deleteChallenges,
  findChallenge,
  findNewestOtherChallenge,
  insertChallenge,
  markChallengeUsed,
  recordCodeAttempt,
  type ChallengeRow,
} from './challengeQueries';
import {
  consumeCodeLimit,
  deleteCodeLimitCounters,
  getCodeLimitSubject,
  type CodeClient,
  type CodeLimitSubject,
} from './codeLimits';
import {toAsciiEmail} from './emailAddress';

const {length: CODE_LENGTH, validityMinutes, attemptCount} = LIMITS.signInCode;
/** A slower relay finishes after the response, which must precede the app's timeout. */
const MAIL_WAIT_MS = 12.5 * SECOND_MS;

interface ChallengeRequest extends CodeClient {
  email: string;
  purpose: ChallengePurpose;
  /** A repeated request with the same value returns its open challenge, and sends no mail. */
  clientId?: string;
  formValues?: Record<string, string>;
}

export type Challenge = ChallengeRow & {email: string};

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

function hashCode(config: Config, challengeId: string, code: string): string {
  return createKeyedHash(config.secretKey, 'challenge-code', challengeId, code);
}

function createCodeError(reason: ErrorReason | undefined): ApiError {
  return new ApiError('CODE_INVALID', {reason});
}

function buildCodeMail(
  email: string,
  purpose: ChallengePurpose,
  code: string,
  language: Language,
): Mail {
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

/** Deletes the challenge if the mail is not sent. */
async function sendCodeMail(
  context: PublicRequestContext,
  challenge: CodeLimitSubject & Pick<Challenge, 'id' | 'purpose'>,
  code: string,
): Promise<void> {
  const {database, mailer, logger, language} = context;
  let refundLimit;
  try {
    refundLimit = await consumeCodeLimit(context, 'codeRequest', challenge);
    await mailer.sendMail(buildCodeMail(challenge.email, challenge.purpose, code, language));
  } catch (error) {
    await deleteChallenges(database, {id: challenge.id});
    if (error instanceof RecipientRejectedError) {
      logger.warn({err: error}, 'SMTP server rejected a recipient');
      throw createFieldError('email', 'validation.email');
    }
    // Retries during an SMTP outage must not lock the address out once it is over.
    await refundLimit?.();
    throw error;
  }
}

/** Mails a code and returns the challenge id. It never reads whether `email` has an account. */
export async function startChallenge(
  context: PublicRequestContext,
  {purpose, formValues, clientId = randomUUID(), ...request}: ChallengeRequest,
): Promise<string> {
  const {config, database, logger, now} = context;
  const email = toAsciiEmail(request.email);
  const subject = getCodeLimitSubject(config, email, request);
  const id = createNameBasedUuid(
    createKeyedHash(config.secretKey, 'challenge-id', clientId, email, purpose),
    NIL,
  );
  const code = generateCode();
  const expiresAt = new Date(now.getTime() + validityMinutes * MINUTE_MS);
  const challenge = {...subject, id, purpose, formValues, expiresAt};
  if (!(await insertChallenge(database, {...challenge, codeHash: hashCode(config, id, code)}, now)))
    return id;

  const mailPromise = sendCodeMail(context, challenge, code);
  const isLate = await Promise.race([mailPromise, setTimeout(MAIL_WAIT_MS, true, {ref: false})]);
  if (isLate) mailPromise.catch((error: unknown) => logger.error({err: error}, 'Code mail failed'));
  return id;
}

/**
 * Recognises the code of the newest other mail to the same address. Comparing with all of them
 * would multiply the chance of a guess by their number.
 */
async function findMismatchReason(
  {config, database}: OperationContext,
  challenge: Challenge,
  code: string,
): Promise<ErrorReason | undefined> {
  const other = await findNewestOtherChallenge(database, challenge);
  if (!other || other.codeHash !== hashCode(config, other.id, code)) return undefined;
  return other.expiresAt > challenge.expiresAt ? 'codeFromLaterMail' : 'codeFromEarlierMail';
}

/**
 * Checks a code without consuming it. Call it outside a transaction, because a failure must stay
 * counted. Rejects with CODE_INVALID or RATE_LIMITED.
 */
export async function verifyChallenge(
  context: OperationContext,
  {challengeId, code}: {challengeId: string; code: string},
  allowedPurposes: readonly ChallengePurpose[],
): Promise<Challenge> {
  const {config, database, now} = context;
  const row = await findChallenge(database, challengeId);
  if (!row || !allowedPurposes.includes(row.purpose)) throw createCodeError('codeExpired');
  if (row.email === null) throw createCodeError('codeUsed');
  if (row.expiresAt <= now) throw createCodeError('codeExpired');
  if (row.failureCount >= attemptCount) throw createCodeError('codeAttemptsExhausted');
  const challenge = {...row, email: row.email};

  // Counted before the comparison, so that concurrent attempts cannot exceed the limit.
  const refundLimit = await consumeCodeLimit(context, 'codeFailure', challenge);
  const attempt = await recordCodeAttempt(database, row.id, hashCode(config, row.id, code));
  if (!attempt || attempt.failureCount >= attemptCount)
    throw createCodeError('codeAttemptsExhausted');
  if (!attempt.isCorrect) throw createCodeError(await findMismatchReason(context, challenge, code));
  await refundLimit();
  return challenge;
}

/** Makes a verified code single-use. Rejects with CODE_INVALID if another request used it first. */
export async function consumeChallenge(
  transaction: Transaction,
  challengeId: string,
): Promise<void> {
  if (!(await markChallengeUsed(transaction, challengeId))) throw createCodeError('codeUsed');
}

export function isCodeUsedError(error: unknown): boolean {
  return error instanceof ApiError && error.details.reason === 'codeUsed';
}

/** Erases `email` from challenges and rate-limit keys. */
export async function eraseEmailRecords(
  transaction: Transaction,
  config: Config,
  email: string,
): Promise<void> {
  await deleteChallenges(transaction, {email});
  await deleteCodeLimitCounters(transaction, config, email);
}
