import {z} from 'zod';

/** The HTTP status of each error code. Its user-facing message is the translation `errors.<code>`. */
export const ERROR_STATUSES = {
  VALIDATION_FAILED: 400,
  CODE_INVALID: 400,
  PHOTO_UNDECODABLE: 400,
  UNAUTHENTICATED: 401,
  ACCOUNT_SUSPENDED: 403,
  SIGN_UP_RESTRICTED: 403,
  ORIGIN_REJECTED: 403,
  PROFILE_INCOMPLETE: 403,
  HOST_LIMIT_REACHED: 403,
  HOST_CANNOT_LEAVE: 403,
  NOT_HOST: 403,
  NOT_ATTENDEE: 403,
  APPROVAL_REQUIRED: 403,
  NOT_OWNER: 403,
  GROUP_FULL: 403,
  GROUP_LIMIT_REACHED: 403,
  NOT_MODERATOR: 403,
  REMOVED_FROM_PLAN: 403,
  CHAT_READ_ONLY: 403,
  ARRIVAL_WINDOW_NOT_OPEN: 403,
  NOT_FOUND: 404,
  ACCOUNT_NOT_FOUND: 404,
  REPORT_RESOLVED: 404,
  PLAN_FULL: 409,
  PLAN_CLOSED: 410,
  PAYLOAD_TOO_LARGE: 413,
  PHOTO_TOO_LARGE: 413,
  UNSUPPORTED_MEDIA_TYPE: 415,
  PHOTO_TYPE_UNSUPPORTED: 415,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** Narrows CODE_INVALID and UNAUTHENTICATED. The message is then the translation `errorReasons.<reason>`. */
const errorReasonSchema = z.enum([
  'codeFromEarlierMail',
  'codeFromLaterMail',
  'codeAttemptsExhausted',
  'codeExpired',
  'codeUsed',
  'accountDeleted',
  'accountSuspended',
]);
export type ErrorReason = z.infer<typeof errorReasonSchema>;

const errorDetailSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  reason: errorReasonSchema.optional(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  email: z.string().optional().describe('With ACCOUNT_NOT_FOUND: the address in its stored form'),
});
export type ErrorDetail = z.infer<typeof errorDetailSchema>;

export const errorResponseSchema = z.object({error: errorDetailSchema});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
