import type {ErrorCode, ErrorDetail} from '@nowish/contract';

/** A failed request or socket event. `message` is translated and written for the user. */
export interface RequestFailure extends Omit<ErrorDetail, 'code'> {
  code: ErrorCode | 'NETWORK_ERROR' | 'TIMEOUT' | 'UNEXPECTED_ERROR';
  retryAfterMs?: number;
}
