import type {CurrentUserUpdate} from '@nowish/contract';
import {useId} from 'react';
import {api} from '../store/requests/api';
import type {RequestFailure} from '../types/RequestFailure';
import {useCloseOnSave} from './useCloseOnSave';
import {useCommand} from './useCommand';

export interface SaveAndClose {
  saveUpdate: (update: CurrentUserUpdate) => void;
  isSaved: boolean;
  isPending: boolean;
  failure: RequestFailure | undefined;
}

/** Saves an account update, then closes the screen. */
export function useSaveAndClose(): SaveAndClose {
  const {isSaved, markSaved} = useCloseOnSave();
  const {run, ...status} = useCommand(api.updateCurrentUser, {
    scope: useId(),
    failureDisplay: 'inline',
  });
  return {
    ...status,
    isSaved,
    saveUpdate: update => run(update, {onSuccess: markSaved}),
  };
}
