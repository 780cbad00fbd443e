import type {i18n as I18n} from 'i18next';
import type {RequestFailure} from '../types/RequestFailure';

export default class ApiError extends Error {
  constructor(readonly failure: RequestFailure) {
    super(`Request failed with code ${failure.code}`);
    this.name = 'ApiError';
  }
}

/** Creates the error of a request or a socket event that received no response. */
export function createTransportError(i18n: I18n, {isTimeout}: {isTimeout: boolean}): ApiError {
  return new ApiError(
    isTimeout
      ? {code: 'TIMEOUT', message: i18n.t('request.timeout')}
      : {code: 'NETWORK_ERROR', message: i18n.t('request.networkError')},
  );
}
