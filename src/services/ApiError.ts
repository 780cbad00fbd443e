import type {RequestFailure} from '../types/RequestFailure';

export default class ApiError extends Error {
  constructor(readonly failure: RequestFailure) {
    super(`Request failed with code ${failure.code}`);
    this.name = 'ApiError';
  }
}
