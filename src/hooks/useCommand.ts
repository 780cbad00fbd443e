import {useCallback} from 'react';
import type {Request} from '../store/requests/createRequest';
import {
  commandRequested,
  type CommandCallbacks,
  type CommandInvocation,
} from '../store/requests/slice';
import type {RequestFailure} from '../types/RequestFailure';
import {useRequestEntry} from './useRequestEntry';
import {useAppDispatch} from './useStore';

interface CommandOptions extends Pick<CommandInvocation, 'failureDisplay'> {
  /** Separates concurrent uses of one request, such as a plan id. Hooks with equal scopes share a status. */
  scope?: string;
}

export interface Command<Args, Result> {
  /** Has no effect while the command is pending. */
  run: (args: Args, callbacks?: CommandCallbacks<Result>) => void;
  isPending: boolean;
  failure: RequestFailure | undefined;
}

export function useCommand<Args, Result>(
  request: Request<Args, Result>,
  {scope = '', failureDisplay}: CommandOptions = {},
): Command<Args, Result> {
  const dispatch = useAppDispatch();
  const key = `${request.name}#${scope}`;
  const entry = useRequestEntry(key);
  const run = useCallback<Command<Args, Result>['run']>(
    (args, callbacks) =>
      dispatch(
        commandRequested({request, args, key, failureDisplay, ...callbacks} as CommandInvocation),
      ),
    [dispatch, request, key, failureDisplay],
  );
  return {run, isPending: entry?.pendingId !== undefined, failure: entry?.failure};
}
