import {useState} from 'react';
import type {Request} from '../store/requests/createRequest';
import type {RequestFailure} from '../types/RequestFailure';
import {useCommand, type Command} from './useCommand';

/** A command whose sheet shows its failure. A reopened sheet starts without the earlier one. */
export function useSheetCommand<Args, Result>(
  request: Request<Args, Result>,
  {isVisible, scope}: {isVisible: boolean; scope?: string},
): Command<Args, Result> {
  const command = useCommand(request, {scope, failureDisplay: 'inline'});
  const [staleFailure, setStaleFailure] = useState<RequestFailure>();
  if (!isVisible && command.failure !== staleFailure) setStaleFailure(command.failure);
  return isVisible && command.failure === staleFailure ? {...command, failure: undefined} : command;
}
