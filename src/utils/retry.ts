import {SECOND_MS} from '@nowish/contract';
import type {RequestFailure} from '../types/RequestFailure';

const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 15 * SECOND_MS;
export const MAX_OVERLOAD_RETRY_COUNT = 2;

const RETRYABLE_CODES = new Set<RequestFailure['code']>([
  'NETWORK_ERROR',
  'TIMEOUT',
  'UNEXPECTED_ERROR',
  'UNAUTHENTICATED',
  'RATE_LIMITED',
  'INTERNAL_ERROR',
  'SERVICE_UNAVAILABLE',
]);

/** Returns whether the same request can succeed later. */
export function isRetryableFailure({code}: Pick<RequestFailure, 'code'>): boolean {
  return RETRYABLE_CODES.has(code);
}

/** Returns an exponential delay with jitter; `retryCount` starts at 0. */
export function getBackoffDelayMs(retryCount: number): number {
  return Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** retryCount) * (0.5 + Math.random() / 2);
}

/** Returns one to two times `retryAfterMs`, so that rejected clients do not return together. */
export function getOverloadDelayMs(retryAfterMs: number): number {
  return Math.min(MAX_BACKOFF_MS, retryAfterMs) * (1 + Math.random());
}
