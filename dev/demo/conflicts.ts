import type {ErrorCode} from '@nowish/contract';
import {ResponseError} from '../api/HttpClient';

/** The error codes that a developer's own plans, blocks and operator commands can cause. */
const CONFLICT_CODES: ErrorCode[] = ['HOST_LIMIT_REACHED', 'NOT_FOUND', 'NOT_MODERATOR'];

export function ignoreConflict(error: unknown): null {
  if (error instanceof ResponseError && CONFLICT_CODES.some(code => code === error.detail?.code))
    return null;
  throw error;
}
