import type {RequestFailure} from '../types/RequestFailure';

/** Returns the most specific user-facing message: that of the first invalid field, if there is one. */
export function getFailureMessage({fields = {}, message}: RequestFailure): string {
  return Object.values(fields)[0] ?? message;
}
