import {createAction, type ActionCreatorWithPayload} from '@reduxjs/toolkit';
import type {Services} from '../../services/createServices';
import type {RequestFailure} from '../../types/RequestFailure';

interface RequestOptions {
  /** The queries that a success makes stale. Mounted ones refetch. */
  invalidates?: readonly {name: string}[];
}

export interface Request<Args = unknown, Result = unknown> extends RequestOptions {
  name: string;
  execute(services: Services, args: Args): Promise<Result>;
  succeeded: ActionCreatorWithPayload<{args: Args; result: Result}>;
  failed: ActionCreatorWithPayload<{args: Args; failure: RequestFailure}>;
}

export type RequestOutcome<Result> =
  | {status: 'succeeded'; result: Result}
  | {status: 'failed'; failure: RequestFailure}
  /** A newer request with the same key started, or the account was cleared. */
  | {status: 'superseded'};

/** Describes a call that `useQuery`, `useCommand` or `runRequest` can run. */
export function createRequest<Result, Args = void>(
  name: string,
  execute: (services: Services, args: Args) => Promise<Result>,
  options: RequestOptions = {},
): Request<Args, Result> {
  return {
    name,
    execute,
    succeeded: createAction<{args: Args; result: Result}>(`${name}/succeeded`),
    failed: createAction<{args: Args; failure: RequestFailure}>(`${name}/failed`),
    ...options,
  };
}
