import {
  getFieldErrors,
  type ErrorCode,
  type ErrorDetail,
  type ErrorReason,
  type Language,
  type ValidationMessageKey,
} from '@nowish/contract';
import type {BaseLogger} from 'pino';
import type {z} from 'zod';
import {getTranslator} from './i18n';

// An array of 100,000 invalid items fits in one body, and each translation takes CPU time.
const MAX_REPORTED_ISSUE_COUNT = 50;

interface ApiErrorDetails {
  issues?: readonly z.core.$ZodIssue[];
  retryAfterSeconds?: number;
  reason?: ErrorReason;
  email?: string;
  /** Interpolated into the translated message. */
  messageValues?: Record<string, string>;
}

/** An expected failure. `errorCode` selects its HTTP status and its translated message. */
export class ApiError extends Error {
  constructor(
    readonly errorCode: ErrorCode,
    readonly details: ApiErrorDetails = {},
  ) {
    super(errorCode);
  }
}

/** A dependency is unreachable, timed out or is out of resources. Clients receive 503. */
export class DependencyUnavailableError extends Error {
  constructor(
    readonly dependency: string,
    cause: unknown,
  ) {
    // The AggregateError of a rejected dual-stack connection has a code and an empty message.
    const {message, code} = cause as NodeJS.ErrnoException;
    super(`${dependency} is unavailable: ${message || code}`, {cause});
  }
}

/** Creates a 400 VALIDATION_FAILED error for a rule that a schema cannot check. */
export function createFieldError(fieldPath: string, messageKey: ValidationMessageKey): ApiError {
  return new ApiError('VALIDATION_FAILED', {
    issues: [{code: 'custom', path: [fieldPath], message: messageKey}],
  });
}

/** Maps any thrown value to the error that the client receives, and logs unexpected ones. */
export function toApiError(error: unknown, logger: Pick<BaseLogger, 'error'>): ApiError {
  if (error instanceof ApiError) return error;
  const isUnavailable = error instanceof DependencyUnavailableError;
  logger.error({err: error}, isUnavailable ? 'Dependency unavailable' : 'Unhandled error');
  return new ApiError(isUnavailable ? 'SERVICE_UNAVAILABLE' : 'INTERNAL_ERROR');
}

/** Rounds up, so that a retry after the stated time succeeds. */
function formatWait(waitSeconds: number | undefined, language: Language): string {
  const formatter = new Intl.RelativeTimeFormat(language);
  const minutes = Math.ceil((waitSeconds ?? 1) / 60);
  return minutes > 60
    ? formatter.format(Math.ceil(minutes / 60), 'hour')
    : formatter.format(minutes, 'minute');
}

export function toErrorDetail({errorCode, details}: ApiError, language: Language): ErrorDetail {
  const t = getTranslator(language);
  const {reason, email, messageValues, retryAfterSeconds} = details;
  const wait = errorCode === 'RATE_LIMITED' ? formatWait(retryAfterSeconds, language) : undefined;
  return {
    code: errorCode,
    ...(reason && {reason}),
    ...(email && {email}),
    message: t(reason ? `errorReasons.${reason}` : `errors.${errorCode}`, {...messageValues, wait}),
    ...(details.issues && {
      fields: getFieldErrors(details.issues.slice(0, MAX_REPORTED_ISSUE_COUNT), t),
    }),
  };
}
